import {compact, uniq} from 'es-toolkit';
import {getBinStockId} from '../common/codes.js';
import {MANUAL_BIN_KINDS} from './bins.js';
import {createStockError} from './errors.js';
import {mergeLines} from './lines.js';

// A pallet is the set of balances that share a `palletCode`. It exists while it holds stock.

export function listPalletContents(state, palletCode) {
  return palletCode ? state.find('balances', 'palletCode', palletCode) : [];
}

/** Returns the distinct pallet codes that transactions, lines or entries name. */
export function listPalletCodes(records) {
  return uniq(
    compact(
      records.flatMap(record => [
        record.palletCode,
        record.fromPalletCode,
        record.toPalletCode,
      ]),
    ),
  );
}

/** Returns undefined for an empty pallet. */
export function findPalletBinId(state, palletCode) {
  return listPalletContents(state, palletCode)[0]?.binId;
}

/** Returns the balance `key` in the bin of its pallet, unless that pallet is empty or has left the warehouse. */
export function relocateToPallet(state, key) {
  const bin = state.get('bins', findPalletBinId(state, key.palletCode));
  return MANUAL_BIN_KINDS.includes(bin?.kind) &&
    bin.warehouseId === state.get('bins', key.binId)?.warehouseId
    ? {...key, binId: bin.id}
    : key;
}

/** Returns true for a movement or entry whose stock stays on its pallet. */
export function keepsPallet({fromPalletCode, toPalletCode}) {
  return Boolean(fromPalletCode) && fromPalletCode === toPalletCode;
}

/** Returns the balances of `{itemId, lotOrSerial, binId}` that are on pallets. */
export function listPalletizedBalances(state, stock) {
  return state.find('balances', 'palletizedStock', getBinStockId(stock));
}

/** Returns `balances` summed per lot and bin, without pallet codes. */
export function mergePalletBalances(balances) {
  return balances.some(balance => balance.palletCode)
    ? mergeLines(
        balances.map(balance => ({
          ...balance,
          id: getBinStockId(balance),
          palletCode: null,
        })),
        balance => balance.id,
      )
    : balances;
}

/** Checks that each pallet onto which the posting put stock is in one bin. */
export function assertPalletsInOneBin({state, entries, warehouse}) {
  const binIdsByPalletCode = new Map(
    entries
      .filter(entry => entry.toPalletCode && !entry.isRouteOnly)
      .map(entry => [entry.toPalletCode, entry.toBinId]),
  );
  for (const [palletCode, binId] of binIdsByPalletCode) {
    const otherBalance = listPalletContents(state, palletCode).find(
      balance => balance.binId !== binId,
    );
    if (otherBalance) {
      const bin = state.get('bins', otherBalance.binId);
      throw bin.warehouseId === warehouse.id
        ? createStockError('PALLET_IN_OTHER_BIN', {
            palletCode,
            binCode: bin.code,
          })
        : createStockError('PALLET_IN_OTHER_WAREHOUSE', {palletCode});
    }
  }
}
