import {addDays} from '@aisleworks/domain/common/dates.js';
import {createError} from '@aisleworks/domain/common/errors.js';
import {createUserNameLookup} from '@aisleworks/domain/common/users.js';
import {EXPIRY_WARNING_DAY_COUNT} from '@aisleworks/domain/features/lots/lots.js';
import {queryInChunks} from '../../database/bulk.js';
import {applyKeyset, fetchPage} from '../../records/paging.js';
import {LINE_ITEM_LOOKUPS, selectColumns} from '../../records/rows.js';
import {applySearch} from '../../records/search.js';
import {
  applyLotSearch,
  getLotKey,
  LOT_KEY_COLUMNS,
} from '../ledger/queries/balances.js';
import {selectLotQty, selectStockedLots} from '../ledger/queries/subqueries.js';

const LOT_VIEW = {
  table: 'lots',
  columns: [...LOT_KEY_COLUMNS, 'expiryDate', 'holdReason', 'heldAt'],
  lookups: {
    ...LINE_ITEM_LOOKUPS,
    tracking: ['itemId', 'items', 'tracking'],
    heldByName: createUserNameLookup('heldById'),
  },
};

const KEY_ORDER = ['lots.lotOrSerial', 'lots.itemId'];

/** Each filter restricts a query on `lots`, given `{db, warehouseId, today}`, and has its own order. */
export const LOT_FILTERS = {
  all: {applyFilter() {}, order: {columns: KEY_ORDER}},
  expiring: {
    applyFilter: (query, {db, warehouseId, today}) =>
      query
        .where('expiryDate', '<=', addDays(today, EXPIRY_WARNING_DAY_COUNT))
        // A semijoin can start from the balances, and so skip the used-up lots of past years.
        .whereIn(LOT_KEY_COLUMNS, selectStockedLots(db, warehouseId)),
    order: {columns: ['lots.expiryDate', ...KEY_ORDER]},
  },
  held: {
    applyFilter: query => query.whereNotNull('heldAt'),
    order: {columns: ['lots.heldAt', ...KEY_ORDER], direction: 'desc'},
  },
};

/** Returns the lots of `[{itemId, lotOrSerial}]`, with their item's names and their hold. */
export function findDescribedLots(db, stocks) {
  return queryInChunks(stocks.map(getLotKey), keys =>
    selectColumns(db, LOT_VIEW).whereIn(LOT_KEY_COLUMNS, keys),
  );
}

/** Returns the described lot, or throws a 404. */
export async function getDescribedLot(db, stock) {
  const [lot] = await findDescribedLots(db, [stock]);
  if (!lot) {
    throw createError('NOT_FOUND', {label: 'lot or serial number'});
  }
  return lot;
}

/** Returns the condition that `search` matches a lot's code, or its item's SKU or name. */
async function buildSearchCondition(db, search) {
  // Items are matched first, because a subquery per lot would keep the condition off the index.
  const itemIds = await db('items')
    .whereNot({tracking: 'none'})
    .modify(applySearch, ['sku', 'name'], search)
    .pluck('id');
  return query =>
    query
      .whereIn('itemId', itemIds)
      .orWhere(codeMatch => applyLotSearch(codeMatch, 'lots', search));
}

export async function listLots(
  db,
  {filter, itemId, warehouseId, today, ...pageQuery},
) {
  const {applyFilter, order} = LOT_FILTERS[filter];
  // The keys are selected first, so that a search scans an index instead of whole rows.
  const keyQuery = db('lots')
    .select(LOT_KEY_COLUMNS)
    .where(itemId ? {itemId} : {})
    .modify(applyFilter, {db, warehouseId, today});
  if (pageQuery.search) {
    keyQuery.where(await buildSearchCondition(db, pageQuery.search));
  }
  const page = await fetchPage(keyQuery, order, pageQuery);
  const data = await selectColumns(db, LOT_VIEW)
    .select(selectLotQty(db, warehouseId).as('qtyOnHand'))
    .whereIn(LOT_KEY_COLUMNS, page.data.map(getLotKey))
    .modify(applyKeyset, order);
  return {...page, data};
}
