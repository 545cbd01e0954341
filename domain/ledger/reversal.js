import {groupBy, memoize, sortBy} from 'es-toolkit';
import {getBalanceId} from '../common/codes.js';
import {sumDecimals} from '../common/decimal.js';
import {noteField} from '../common/fields.js';
import {getSideKey} from './balanceHistory.js';
import {buildVarianceMovement} from './countCorrections.js';
import {changeStockValue, getEntryCost} from './entries.js';
import {createStockError} from './errors.js';
import {mergeLines} from './lines.js';
import {findPalletBinId, keepsPallet} from './pallets.js';
import {createReferenceShape, createTransactionSchema} from './schemas.js';
import {replayWithoutMistakes} from './valuation.js';

/** A count's entries and their corrections are reversed as their sum per balance, losses first. */
function mergeCountEntries(entries) {
  const movements = Object.values(
    groupBy(entries, entry =>
      getBalanceId(getSideKey(entry, entry.toBinId ? 'to' : 'from')),
    ),
  ).map(group => ({
    ...buildVarianceMovement(
      getSideKey(group[0], group[0].toBinId ? 'to' : 'from'),
      sumDecimals(group, entry => (entry.toBinId ? entry.qty : -entry.qty)),
    ),
    category: 'count',
    valueChange: sumDecimals(group, getEntryCost),
    priceVariance: 0,
  }));
  return sortBy(
    movements.filter(({qty}) => qty > 0),
    [movement => Boolean(movement.toBinId)],
  );
}

/** Stock returns to its bin loose when the pallet that it was taken from has left that bin. */
function getRestoredPalletCode(
  state,
  {fromBinId, fromPalletCode, toPalletCode},
) {
  return fromPalletCode === toPalletCode ||
    (findPalletBinId(state, fromPalletCode) ?? fromBinId) === fromBinId
    ? fromPalletCode
    : null;
}

/** Returns true for the entries of a pallet move that arrived out of order, which changed no balance. */
function isRoundTrip(entries) {
  const listChanges = entry => [
    {...getSideKey(entry, 'from'), qty: -entry.qty},
    {...getSideKey(entry, 'to'), qty: entry.qty},
  ];
  return (
    entries.every(keepsPallet) &&
    mergeLines(entries.flatMap(listChanges), getBalanceId).length === 0
  );
}

function reverseEntries(posting, original) {
  if (isRoundTrip(original.entries)) {
    return;
  }
  const entries =
    original.type === 'count'
      ? mergeCountEntries([
          ...original.entries,
          ...(original.correctionEntries ?? []),
        ])
      : original.entries;
  const getRemainingAverage = memoize(itemId =>
    replayWithoutMistakes(posting.state, itemId, original.id),
  );
  for (const entry of [...entries].reverse()) {
    if (entry.qty === 0) {
      changeStockValue(posting, {
        ...entry,
        valueChange: -entry.valueChange,
        priceVariance: -entry.priceVariance,
      });
      continue;
    }
    posting.moveStock({
      ...entry,
      fromBinId: entry.toBinId,
      fromPalletCode: entry.toPalletCode,
      toBinId: entry.fromBinId,
      toPalletCode: getRestoredPalletCode(posting.state, entry),
      totalCost: Math.abs(getEntryCost(entry)),
      remainingAverage:
        !entry.fromBinId &&
        posting.hasHistory &&
        getRemainingAverage(entry.itemId),
      // The movement never happened, so a count since then already shows the stock without it.
      observedAfter: original.occurredAt,
    });
  }
}

/** Returns the handler that reverses a posted transaction, given `findHandler(original)`. */
export function createReversalHandler(findHandler) {
  return {
    schema: createTransactionSchema('reversal', {
      ...createReferenceShape('stockTxn'),
      reason: noteField,
    }),
    permission: 'manage',
    readsValueHistory: true,

    listImpliedLines(state, {refId}) {
      const original = state.get('stockTxns', refId);
      return original
        ? [
            ...original.entries,
            ...(original.payload.lines ?? []),
            ...((findHandler(original)?.isReversible &&
              findHandler(original).listImpliedLines?.(state, original)) ||
              []),
          ]
        : [];
    },

    applyEffects(posting, transaction) {
      const original = posting.getWarehouseRecord(
        'stockTxns',
        transaction.refId,
        'stock action',
      );
      const originalHandler = findHandler(original);
      if (
        original.status !== 'posted' ||
        original.refType === 'stockTxn' ||
        !originalHandler?.isReversible
      ) {
        throw createStockError('NOT_REVERSIBLE');
      }
      if (original.reversedById) {
        throw createStockError('ALREADY_REVERSED');
      }
      if (
        original.entries.some(({id}) =>
          posting.state.get('entryCorrections', id),
        )
      ) {
        throw createStockError('ALREADY_CORRECTED');
      }
      reverseEntries(posting, original);
      posting.state
        .find('observations', 'txnId', original.id)
        .forEach(({id}) => posting.state.delete('observations', id));
      originalHandler.reverseEffects?.(posting, original);
      posting.state.put('stockTxns', {
        ...original,
        reversedById: transaction.id,
      });
    },
  };
}
