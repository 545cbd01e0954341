import {sortBy} from 'es-toolkit';
import {getBalanceId, getLotId, getNaturalSortKey} from '../codes.js';
import {PICKABLE_BIN_KINDS} from '../masterData/bins.js';
import {createStockError, describeStock} from './errors.js';

/** Sorts after every real date, so that records without a date come last. */
export const MAX_DATE = '9999-12-31';

export function getBalanceQty(state, {itemId, binId, lotOrSerial}) {
  return (
    state.get('balances', getBalanceId({itemId, binId, lotOrSerial}))?.qty ?? 0
  );
}

export function isFleetUnit(state, stock) {
  return state.find('rentalUnits', 'lotId', getLotId(stock)).length > 0;
}

/** Returns the error code that blocks picking, issuing or shipping a lot or serial, or null. */
export function getStockRestriction(state, stock, today) {
  if (!stock.lotOrSerial) {
    return null;
  }
  const lot = state.get('lots', getLotId(stock));
  if (lot?.holdReason) {
    return 'LOT_HELD';
  }
  if (lot?.expiryDate && lot.expiryDate < today) {
    return 'LOT_EXPIRED';
  }
  return isFleetUnit(state, stock) ? 'FLEET_UNIT' : null;
}

export function assertStockUnrestricted(state, stock, today) {
  const code = getStockRestriction(state, stock, today);
  if (code) {
    const {holdReason, expiryDate} = state.get('lots', getLotId(stock)) ?? {};
    const item = state.get('items', stock.itemId);
    throw createStockError(code, {
      ...describeStock(item, stock.lotOrSerial),
      holdReason,
      expiryDate,
    });
  }
}

/**
 * Returns the balances of an item that can be picked or issued, each with `bin` and `expiryDate`:
 * first to expire first, then storage before receiving, then bins in natural order.
 */
export function listAvailableStock(state, itemId, today) {
  const balances = state
    .find('balances', 'itemId', itemId)
    .filter(balance => !getStockRestriction(state, balance, today))
    .map(balance => ({
      ...balance,
      bin: state.get('bins', balance.binId),
      expiryDate: state.get('lots', getLotId(balance))?.expiryDate ?? null,
    }))
    .filter(balance => PICKABLE_BIN_KINDS.includes(balance.bin.kind));
  return sortBy(balances, [
    balance => balance.expiryDate ?? MAX_DATE,
    balance => PICKABLE_BIN_KINDS.indexOf(balance.bin.kind),
    balance => getNaturalSortKey(balance.bin.code),
    balance => balance.lotOrSerial ?? '',
  ]);
}
