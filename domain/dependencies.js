import {getBinStockId, getLotId} from './common/codes.js';
import {getSystemBin} from './ledger/bins.js';
import {listPalletCodes, listPalletContents} from './ledger/pallets.js';
import {findHandler} from './transactions.js';

/** Returns the ids of the order, pallets, bin stock and serials that `transaction` reads or writes. */
export function getDependencyKeys(state, transaction) {
  const defaultBinKind = findHandler(transaction)?.defaultBinKind;
  const defaultBinId = getSystemBin(
    state,
    transaction.warehouseId,
    defaultBinKind,
  )?.id;
  const lines = [
    ...(transaction.lines ?? []),
    ...listPalletContents(state, transaction.palletCode).map(balance => ({
      ...balance,
      toBinId: transaction.toBinId,
    })),
  ];
  const stockKeys = lines.flatMap(line => {
    if (state.get('items', line.itemId)?.tracking === 'serial') {
      return [getLotId(line)];
    }
    return [line.fromBinId, line.toBinId ?? defaultBinId, line.binId]
      .filter(Boolean)
      .map(binId => getBinStockId({...line, binId}));
  });
  const keys = [...stockKeys, ...listPalletCodes([transaction, ...lines])];
  return transaction.refId ? [transaction.refId, ...keys] : keys;
}

/**
 * Tracks the orders and balances of transactions that did not post, while a sequence of
 * transactions is processed in order, so that later ones on the same order or balance wait.
 */
export function createDependencyTracker(state) {
  const blockedKeys = new Set();
  return {
    blockDependents(transaction) {
      getDependencyKeys(state, transaction).forEach(key =>
        blockedKeys.add(key),
      );
    },
    isBlocked(transaction) {
      return (
        blockedKeys.size > 0 &&
        getDependencyKeys(state, transaction).some(key => blockedKeys.has(key))
      );
    },
  };
}
