import {once} from 'es-toolkit';
import {findBarcodeConflicts, lockBarcodes} from '../../../records/barcodes.js';

function listBarcodes({barcode, barcodes = []}) {
  return [barcode, ...barcodes.map(extra => extra.barcode)];
}

/**
 * Returns a `checkRevisions` for the barcodes of items or bins. A barcode counts as taken even when
 * another row frees it, because the unique keys are checked row by row.
 */
export function createBarcodeCheck({db, trx, report}) {
  const claimBarcode = report.createDuplicateCheck('barcode');
  const lockOnce = once(() => trx && lockBarcodes(trx));
  return async revisions => {
    const claims = [];
    for (const {row, before, changes} of revisions) {
      if (before && !changes.barcode && !changes.barcodes) {
        continue;
      }
      const record = before ? {...before, ...changes} : changes;
      const storedBarcodes = before ? listBarcodes(before) : [];
      listBarcodes(record).forEach((barcode, index, barcodes) => {
        const column = index === 0 ? 'barcode' : 'extraBarcodes';
        const isKept =
          storedBarcodes.includes(barcode) &&
          barcodes.indexOf(barcode) === index;
        if (!isKept && claimBarcode(row, column, barcode)) {
          claims.push({row, column, barcode, warehouseId: record.warehouseId});
        }
      });
    }
    if (claims.length > 0) {
      await lockOnce();
    }
    const conflicts = await findBarcodeConflicts(db, claims);
    for (const {record: claim, error} of conflicts) {
      report.addConflict(claim.row, claim.column, error.message);
    }
  };
}
