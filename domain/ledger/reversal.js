import {noteField} from '../common/fields.js';
import {createStockError} from './errors.js';
import {createReferenceShape, createTransactionSchema} from './schemas.js';

/** Returns the handler that reverses a posted transaction, given `findHandler(original)`. */
export function createReversalHandler(findHandler) {
  return {
    schema: createTransactionSchema('reversal', {
      ...createReferenceShape('stockTxn'),
      reason: noteField,
    }),
    permission: 'manage',

    listImpliedLines: (state, {refId}) =>
      state.get('stockTxns', refId)?.entries ?? [],

    applyEffects(posting, transaction) {
      const original = posting.getWarehouseRecord(
        'stockTxns',
        transaction.refId,
        'stock action',
      );
      const originalHandler = findHandler(original);
      if (original.status !== 'posted' || !originalHandler?.isReversible) {
        throw createStockError('NOT_REVERSIBLE');
      }
      if (original.reversedById) {
        throw createStockError('ALREADY_REVERSED');
      }
      for (const entry of [...original.entries].reverse()) {
        posting.moveStock({
          ...entry,
          fromBinId: entry.toBinId,
          toBinId: entry.fromBinId,
          totalCost: Math.abs(entry.valueChange),
        });
      }
      originalHandler.reverseEffects?.(posting, original);
      posting.state.put('stockTxns', {
        ...original,
        reversedById: transaction.id,
      });
    },
  };
}
