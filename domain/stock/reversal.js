import {noteField} from '../fields.js';
import {createStockError} from './errors.js';
import {createReferenceShape, createTransactionSchema} from './schemas.js';

/** Returns the handler that reverses posted transactions of `transactionTypes`. */
export function createReversalType(transactionTypes) {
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
      const originalType = transactionTypes[original.type];
      if (original.status !== 'posted' || !originalType?.isReversible) {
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
      originalType.reverseEffects?.(posting, original);
      posting.state.put('stockTxns', {
        ...original,
        reversedById: transaction.id,
      });
    },
  };
}
