import {createLinesField, idField, makeOptional} from '../fields.js';
import {
  createReferenceShape,
  createTransactionSchema,
  stockLineSchema,
} from '../stock/schemas.js';
import {assertTracking} from '../stock/tracking.js';
import WorkInProgress from './WorkInProgress.js';

/** The `return` of unused components from a work order to stock. */
export default {
  schema: createTransactionSchema('return', {
    ...createReferenceShape('workOrder'),
    lines: createLinesField(
      stockLineSchema.extend({toBinId: makeOptional(idField)}),
    ),
  }),
  permission: 'produce',
  defaultBinKind: 'receiving',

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
