import {getLotId} from '../../common/codes.js';
import {sumDecimals} from '../../common/decimal.js';
import {indexRecords} from '../../common/indexRecords.js';
import {memoizeByState} from '../../common/memoizeByState.js';
import {getStockRestriction} from '../../ledger/availability.js';
import {summarizeBalances} from '../../ledger/balanceSummaries.js';
import {getSystemBin} from '../../ledger/bins.js';

/** A replica holds the bins of one warehouse. */
export function getReceivingBin(state) {
  return state
    .list('warehouses')
    .map(({id}) => getSystemBin(state, id, 'receiving'))
    .find(Boolean);
}

function getLoadKey(state, balance) {
  const isSerial = state.get('items', balance.itemId).tracking === 'serial';
  return balance.palletCode ?? (isSerial ? balance.itemId : getLotId(balance));
}

/**
 * Returns what waits in the receiving bin: `[{key, palletCode, itemId, lotOrSerial, qty, balances}]`. A load is a
 * pallet, a loose lot, or an item's loose serials. `itemId` and `lotOrSerial` are null where it has several.
 */
export const listWaitingLoads = memoizeByState(state => {
  const balancesByKey = indexRecords(
    summarizeBalances(state, 'binId', getReceivingBin(state)?.id),
    balance => getLoadKey(state, balance),
  );
  return Array.from(balancesByKey, ([key, balances]) => {
    const [{itemId, lotOrSerial, palletCode, otherSerialCount}] = balances;
    return {
      key,
      palletCode,
      itemId: balances.every(other => other.itemId === itemId) ? itemId : null,
      lotOrSerial:
        balances.length === 1 && !otherSerialCount ? lotOrSerial : null,
      qty: sumDecimals(balances),
      balances,
    };
  });
});

/** Returns true when orders need more of an item than its storage bins can supply. */
export function isItemAwaited(state, itemId, today) {
  const neededQty = sumDecimals(
    state.find('reservations', 'itemId', itemId),
    reservation => reservation.qtyNeeded,
  );
  return (
    neededQty > 0 &&
    neededQty >
      sumDecimals(
        summarizeBalances(state, 'itemId', itemId).filter(
          balance =>
            state.get('bins', balance.binId).kind === 'storage' &&
            !getStockRestriction(state, balance, today),
        ),
      )
  );
}
