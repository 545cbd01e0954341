import {
  createReferenceShape,
  createTransactionSchema,
} from '../../ledger/schemas.js';
import TransferProgress from './TransferProgress.js';

/**
 * Returns the reversible handler of a `type` that is posted in the `warehouseField` of its transfer order.
 * `moveLines(progress, transaction)` moves the stock through a TransferProgress.
 */
export function defineTransferHandler({
  type,
  shape,
  warehouseField,
  moveLines,
  ...handler
}) {
  return {
    schema: createTransactionSchema(type, {
      ...createReferenceShape('transferOrder'),
      ...shape,
    }),
    permission: 'transfer',
    category: 'move',
    isReversible: true,
    applyEffects(posting, transaction) {
      const progress = new TransferProgress(
        posting,
        transaction,
        warehouseField,
      );
      moveLines(progress, transaction);
      progress.saveOrder();
    },
    reverseEffects(posting, original) {
      const progress = new TransferProgress(posting, original, warehouseField);
      original.entries.forEach(entry => progress.applyEntry(entry, -1));
      progress.saveOrder();
    },
    ...handler,
  };
}
