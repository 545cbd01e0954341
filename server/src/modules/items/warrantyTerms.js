import {isNil} from 'es-toolkit';

/** Gives the term that an item gets in `revisions` to its serials that were shipped while it had none. */
export async function fillWarrantyTerms(trx, revisions) {
  for (const {before, after} of revisions) {
    if (
      before &&
      isNil(before.warrantyMonths) &&
      !isNil(after.warrantyMonths) &&
      after.tracking === 'serial'
    ) {
      await trx('sold_units')
        .where({itemId: after.id, warrantyMonths: null})
        .update({warrantyMonths: after.warrantyMonths});
    }
  }
}
