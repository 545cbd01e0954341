import {sortBy, unionBy, uniq} from 'es-toolkit';
import {getBalanceId, getLotId} from '../common/codes.js';
import {MAX_DATE} from '../common/dates.js';
import {addDecimals, subtractDecimals, sumDecimals} from '../common/decimal.js';
import {listStockBalances, summarizeBalances} from './balanceSummaries.js';
import {getBinSortKey, isBulkBin, PICKABLE_BIN_KINDS} from './bins.js';
import {createStockError, describeStock} from './errors.js';
import {listPalletizedBalances, mergePalletBalances} from './pallets.js';
import {shiftReservations} from './reservations.js';

export function getBalanceQty(state, balance) {
  return state.get('balances', getBalanceId(balance))?.qty ?? 0;
}

/** Returns the quantity of a lot on `stock.palletCode`, or without one in the whole bin. */
export function getLocationQty(state, stock) {
  return addDecimals(
    getBalanceQty(state, stock),
    stock.palletCode ? 0 : sumDecimals(listPalletizedBalances(state, stock)),
  );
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

/** Returns true for a balance that can be picked or issued. */
export function isUsableBalance(state, balance, today) {
  return (
    PICKABLE_BIN_KINDS.includes(state.get('bins', balance.binId)?.kind) &&
    !getStockRestriction(state, balance, today)
  );
}

function sortUsableStock(state, balances, today) {
  const usableStock = mergePalletBalances(balances)
    .filter(balance => isUsableBalance(state, balance, today))
    .map(balance => ({
      ...balance,
      bin: state.get('bins', balance.binId),
      expiryDate: state.get('lots', getLotId(balance))?.expiryDate ?? null,
    }));
  return sortBy(usableStock, [
    balance => balance.expiryDate ?? MAX_DATE,
    balance => PICKABLE_BIN_KINDS.indexOf(balance.bin.kind),
    balance => isBulkBin(balance.bin),
    balance => getBinSortKey(balance.bin),
    balance => balance.lotOrSerial ?? '',
  ]);
}

/**
 * Returns an item's stock that can be picked or issued, per lot and bin, each with `bin` and `expiryDate`:
 * first to expire first, then pick faces, bulk storage and receiving, then bins in natural order.
 */
export function listUsableStock(state, itemId, today) {
  return sortUsableStock(
    state,
    state.find('balances', 'itemId', itemId),
    today,
  );
}

/** `listUsableStock` over the result of `summarizeBalances`. */
export function summarizeUsableStock(state, itemId, today, separateStocks) {
  return sortUsableStock(
    state,
    summarizeBalances(state, 'itemId', itemId, separateStocks),
    today,
  );
}

function sumUsableBalances(state, {itemId, warehouseId}, today) {
  return sumDecimals(
    summarizeBalances(state, 'itemId', itemId).filter(
      balance =>
        isUsableBalance(state, balance, today) &&
        (!warehouseId ||
          state.get('bins', balance.binId).warehouseId === warehouseId),
    ),
  );
}

/**
 * Returns the quantity that `listUsableStock` lists. A replica holds one warehouse, and needs no `warehouseId`. The
 * server loads only the serials that it posts, and the stored `serialTotals`, to which the overlays' changes are added.
 */
export function getUsableQty(state, scope, today) {
  const qty = sumUsableBalances(state, scope, today);
  const totals = state.find('serialTotals', 'itemId', scope.itemId);
  if (totals.length === 0) {
    return qty;
  }
  const usableTotals = totals.filter(
    total =>
      total.warehouseId === scope.warehouseId &&
      total.usableThrough >= today &&
      PICKABLE_BIN_KINDS.includes(total.binKind),
  );
  return (
    sumDecimals(usableTotals) +
    qty -
    sumUsableBalances(state.root, scope, today)
  );
}

/**
 * Returns `availableQty`, the usable quantity less what is reserved for orders other than `refId`, and those
 * `reservations`. Stock that queued work added or removed is shifted first, as the server will shift it.
 */
export function getAvailability(state, {itemId, refId, warehouseId}, today) {
  const usableQty = getUsableQty(state, {itemId, warehouseId}, today);
  const storedReservations = state
    .find('reservations', 'itemId', itemId)
    .filter(
      reservation => !warehouseId || reservation.warehouseId === warehouseId,
    );
  const reservations = unionBy(
    shiftReservations(
      storedReservations,
      subtractDecimals(usableQty, sumDecimals(storedReservations)),
    ),
    storedReservations,
    ({id}) => id,
  ).filter(reservation => reservation.refId !== refId && reservation.qty > 0);
  return {
    availableQty: subtractDecimals(usableQty, sumDecimals(reservations)),
    reservations,
  };
}

export function getAvailableQty(state, demand, today) {
  return getAvailability(state, demand, today).availableQty;
}

/** Returns the refusal of a pick or issue beyond a `getAvailability` result. It names the last order in line. */
export function createReservedError({sku}, {availableQty, reservations}) {
  const {refNumber: number} = sortBy(reservations, ['sortKey']).at(-1);
  return createStockError('STOCK_RESERVED', {sku, number, availableQty});
}

/** Returns the ids of the bins of `binKinds` that hold an item, or one lot or serial of it. */
export function listStockedBinIds(state, stock, binKinds = PICKABLE_BIN_KINDS) {
  return uniq(listStockBalances(state, stock).map(({binId}) => binId)).filter(
    id => binKinds.includes(state.get('bins', id).kind),
  );
}
