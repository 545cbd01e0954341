import {createLinesField, idField, makeOptional} from '../../common/fields.js';
import {
  createReferenceShape,
  createTransactionSchema,
  stockLineSchema,
} from '../../ledger/schemas.js';
import {assertTracking} from '../../ledger/tracking.js';
import WorkInProgress, {listProductLines} from './WorkInProgress.js';

/** The `return` of unused components from a work order to stock. */
export default {
  schema: createTransactionSchema('return', {
    ...createReferenceShape('workOrder'),
    lines: createLinesField(
      stockLineSchema.extend({toBinId: makeOptional(idField)}),
    ),
  }),
  permission: 'produce',
  category: 'consumption',
  defaultBinKind: 'receiving',
  listImpliedLines: listProductLines,

  applyEffects(posting, transaction) {
    const work = new WorkInProgress(posting, transaction);
    for (const {itemId, lotOrSerial, qty, ...line} of transaction.lines) {
      const stock = {itemId, lotOrSerial, qty};
      const toBinId = line.toBinId ?? posting.getSystemBin('receiving').id;
      assertTracking(posting.getItem(itemId), stock);
      posting.assertManualBin(toBinId);
      const totalCost = work.getReturnCost(stock);
      work.removeIssue(
        posting.moveStock({...stock, toBinId, totalCost}),
        totalCost,
      );
    }
    work.saveOrder();
  },
};
