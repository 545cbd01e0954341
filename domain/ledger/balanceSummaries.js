import {memoize, union} from 'es-toolkit';
import {parseLotId} from '../common/codes.js';
import {indexRecords} from '../common/indexRecords.js';
import {MAX_LISTED_SERIAL_COUNT} from '../common/limits.js';
import BalanceGroups from './BalanceGroups.js';
import {isSerialItem, listLotBalances} from './tracking.js';

const GROUPED_INDEX_NAMES = ['itemId', 'binId'];

function hasManyBalances({root}, indexName, key) {
  return (
    root.getCollection('balances').countRecords(indexName, key) >
    MAX_LISTED_SERIAL_COUNT
  );
}

/** Returns true for an item whose serials `summarizeBalances` sums. */
export function hasManySerials(state, itemId) {
  return (
    hasManyBalances(state, 'itemId', itemId) && isSerialItem(state, itemId)
  );
}

/** Returns a Map from an item's or bin's id to its BalanceGroups, which follow the changes of `store`. */
const getGroupCache = memoize(
  store => {
    const cache = new Map();
    const listGroups = balance =>
      GROUPED_INDEX_NAMES.flatMap(name => cache.get(balance?.[name]) ?? []);
    function replaceBalance(before, after) {
      listGroups(before).forEach(groups => groups.removeBalance(before));
      listGroups(after).forEach(groups => groups.addBalance(after));
    }
    function regroupLot(before, after) {
      const {itemId, serial, lotOrSerial = serial} = after ?? before;
      listLotBalances(store, {itemId, lotOrSerial}).forEach(balance =>
        replaceBalance(balance, balance),
      );
    }
    store.getCollection('balances').onChange = replaceBalance;
    store.getCollection('lots').onChange = regroupLot;
    store.getCollection('rentalUnits').onChange = regroupLot;
    return cache;
  },
  {cache: new WeakMap()},
);

function getBalanceGroups(store, indexName, key) {
  const cache = getGroupCache(store);
  if (!cache.has(key)) {
    cache.set(
      key,
      new BalanceGroups(store, store.find('balances', indexName, key)),
    );
  }
  return cache.get(key);
}

/** Groups the items and bins of `balances` in the root `store` now, so that no scan has to. */
export function prepareSummaries(store, balances) {
  for (const indexName of GROUPED_INDEX_NAMES) {
    for (const key of new Set(balances.map(balance => balance[indexName]))) {
      if (hasManyBalances(store, indexName, key)) {
        getBalanceGroups(store, indexName, key);
      }
    }
  }
}

/** Returns the ids of the balances of `stocks`, and of those whose group in the root may not hold for `state`. */
function listSeparateIds(state, stocks) {
  const units = state
    .listOverlayIds('rentalUnits')
    .flatMap(
      id =>
        state.get('rentalUnits', id) ?? state.root.get('rentalUnits', id) ?? [],
    )
    .map(({itemId, serial}) => ({itemId, lotOrSerial: serial}));
  return union(
    state.listOverlayIds('balances'),
    [...stocks, ...units, ...state.listOverlayIds('lots').map(parseLotId)]
      .flatMap(stock => listLotBalances(state, stock))
      .map(balance => balance.id),
  );
}

/** Returns the balances or the summary that stand for `group` without `excludedBalances`, which are its members. */
function summarizeGroup(state, {key, balances}, excludedBalances) {
  const results = [];
  const qty = balances.size - excludedBalances.size;
  for (const balance of balances) {
    if (!excludedBalances.has(balance)) {
      if (key && qty > 1 && hasManySerials(state, balance.itemId)) {
        return [{...balance, qty, otherSerialCount: qty - 1}];
      }
      results.push(balance);
    }
  }
  return results;
}

/**
 * Returns the balances of the item or bin `key`; `indexName` is `itemId` or `binId`. Where there are many, the serials
 * that share an item, location, expiry date and restriction are summed into the first, which gets `otherSerialCount`.
 * The cost is then independent of their number. The serials of `separateStocks` are never summed.
 */
export function summarizeBalances(state, indexName, key, separateStocks = []) {
  if (!hasManyBalances(state, indexName, key)) {
    return state.find('balances', indexName, key);
  }
  const {groupsByKey, groupsByBalance} = getBalanceGroups(
    state.root,
    indexName,
    key,
  );
  const separateIds = listSeparateIds(state, separateStocks);
  const findSeparateBalances = store =>
    separateIds
      .map(id => store.get('balances', id))
      .filter(balance => balance?.[indexName] === key);
  const excludedByGroup = indexRecords(
    findSeparateBalances(state.root),
    balance => groupsByBalance.get(balance),
  );
  return [...groupsByKey.values()]
    .flatMap(group =>
      summarizeGroup(state, group, new Set(excludedByGroup.get(group))),
    )
    .concat(findSeparateBalances(state));
}

/** Returns those of a draft's `lines` that `summarizeBalances` would sum, for use as its `separateStocks`. */
export function listSummedLines(state, lines) {
  return lines.filter(line => hasManySerials(state, line.itemId));
}

/** Returns the balances of `stock.lotOrSerial`, or without one the summarized balances of its item. */
export function listStockBalances(state, stock) {
  return stock.lotOrSerial
    ? listLotBalances(state, stock)
    : summarizeBalances(state, 'itemId', stock.itemId);
}
