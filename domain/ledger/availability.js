import {sortBy} from 'es-toolkit';
import {getBalanceId, getLotId, getNaturalSortKey} from '../common/codes.js';
import {MAX_DATE} from '../common/dates.js';
import {getRemainder, sumDecimals} from '../common/decimal.js';
import {PICKABLE_BIN_KINDS} from './bins.js';
import {createStockError, describeStock} from './errors.js';

export function getBalanceQty(state, balance) {
  return state.get('balances', getBalanceId(balance))?.qty ?? 0;
}

export function findFleetUnit(state, stock) {
  return state.find('rentalUnits', 'lotId', getLotId(stock))[0];
}

export function isFleetUnit(state, stock) {
  return Boolean(findFleetUnit(state, stock));
}

/** Returns the error code of a held or expired `lot`, or null. A lot is usable on its expiry date. */
export function getLotRestriction(lot, today) {
  if (lot?.holdReason) {
    return 'LOT_HELD';
  }
  return lot?.expiryDate && lot.expiryDate < today ? 'LOT_EXPIRED' : null;
}

/** Returns the error code that blocks picking, issuing or shipping a lot or serial, or null. */
export function getStockRestriction(state, stock, today) {
  if (!stock.lotOrSerial) {
    return null;
  }
  return (
    getLotRestriction(state.get('lots', getLotId(stock)), today) ??
    (isFleetUnit(state, stock) ? 'FLEET_UNIT' : null)
  );
}

/** Returns the DomainError for the restriction `code` of `stock`. */
export function createRestrictionError(state, stock, code) {
  const {holdReason, expiryDate} = state.get('lots', getLotId(stock)) ?? {};
  return createStockError(code, {
    ...describeStock(state.get('items', stock.itemId), stock.lotOrSerial),
    holdReason,
    expiryDate,
  });
}

/**
 * Returns the balances of an item that can be picked or issued, each with `bin` and `expiryDate`:
 * first to expire first, then storage before receiving, then bins in natural order.
 */
export function listUsableStock(state, itemId, today) {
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

/** Returns the usable quantity on hand, less what is reserved for orders other than `refId`. */
export function getAvailableQty(state, {itemId, refId}, today) {
  const reservations = state
    .find('reservations', 'itemId', itemId)
    .filter(reservation => reservation.refId !== refId);
  return getRemainder(
    sumDecimals(listUsableStock(state, itemId, today)),
    sumDecimals(reservations),
  );
}
