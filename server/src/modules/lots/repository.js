import {getLotId} from '@aisleworks/domain/common/codes.js';
import {addDays} from '@aisleworks/domain/common/dates.js';
import {createError} from '@aisleworks/domain/common/errors.js';
import {createUserNameLookup} from '@aisleworks/domain/common/users.js';
import {EXPIRY_WARNING_DAY_COUNT} from '@aisleworks/domain/features/lots/lots.js';
import {z} from 'zod';
import {queryInChunks} from '../../database/bulk.js';
import {
  createDateFilters,
  defineFilters,
  ID_FILTER,
  ITEM_CATEGORY_FILTER,
} from '../../records/filters.js';
import {replacePageKeys} from '../../records/paging.js';
import {LINE_ITEM_LOOKUPS, selectColumns} from '../../records/rows.js';
import {applySearch, hasFewRows} from '../../records/search.js';
import {createItemSort, fetchSortedPage} from '../../records/sorting.js';
import {fetchTotals} from '../../records/totals.js';
import {getLotKey, LOT_KEY_COLUMNS} from '../ledger/queries/balances.js';
import {selectLotQty, selectStockedLots} from '../ledger/queries/subqueries.js';
import {lotSchema} from './schemas.js';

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
      .orWhere(codeMatch =>
        applySearch(codeMatch, ['lots.lotOrSerial'], search),
      );
}

const SORTS = {
  lotOrSerial: {},
  sku: createItemSort('lots', 'skuKey'),
  itemName: createItemSort('lots', 'name'),
  expiryDate: {isNullable: true},
  heldAt: {isNullable: true},
};

const {filterShape, applyFilters} = defineFilters({
  itemId: ID_FILTER,
  category: ITEM_CATEGORY_FILTER,
  ...createDateFilters('expiry', 'expiryDate'),
});

async function buildListFilter(db, filters) {
  const condition = filters.search
    ? await buildSearchCondition(db, filters.search)
    : {};
  return query =>
    query
      .where(condition)
      .modify(applyFilters, filters)
      .modify(LOT_FILTERS[filters.filter].applyFilter, {...filters, db});
}

async function listLots(db, filters) {
  // The keys are selected first, so that a search scans an index instead of whole rows.
  const query = db('lots')
    .select(LOT_KEY_COLUMNS)
    .modify(await buildListFilter(db, filters));
  const isSelective = filters.sort && (await hasFewRows(query));
  const page = await fetchSortedPage(
    db,
    query,
    {
      sorts: SORTS,
      keyColumns: KEY_ORDER,
      defaultOrder: LOT_FILTERS[filters.filter].order,
    },
    {...filters, isSelective},
  );
  const lots = await selectColumns(db, LOT_VIEW)
    .select(selectLotQty(db, filters.warehouseId).as('qtyOnHand'))
    .whereIn(LOT_KEY_COLUMNS, page.data.map(getLotKey));
  return replacePageKeys(page, lots, getLotId);
}

export const LOT_LIST = {
  summary: 'List lots and serials',
  queryShape: {
    ...filterShape,
    filter: z.enum(Object.keys(LOT_FILTERS)).default('all'),
  },
  sortNames: Object.keys(SORTS),
  recordSchema: lotSchema.extend({qtyOnHand: z.number()}),
  listRows: listLots,
  sumRows: async (db, filters) =>
    fetchTotals(db, db('lots').modify(await buildListFilter(db, filters))),
};
