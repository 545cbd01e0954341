import {z} from 'zod';
import {
  defineFilters,
  ID_FILTER,
  ITEM_CATEGORY_FILTER,
} from '../../../records/filters.js';
import {replacePageKeys} from '../../../records/paging.js';
import {
  applySearch,
  listFewIds,
  listSearchWords,
} from '../../../records/search.js';
import {
  createItemSort,
  createParentSort,
  fetchSortedPage,
} from '../../../records/sorting.js';
import {fetchTotals} from '../../../records/totals.js';
import {
  BALANCE_KEY_COLUMNS,
  balanceSchema,
  findDescribedBalances,
  getBalanceKey,
} from './balances.js';

const MAX_SELECTIVE_BIN_COUNT = 100;
const TABLE_SQL = 'stock_balances AS balance';
const KEY_COLUMNS = BALANCE_KEY_COLUMNS.map(column => `balance.${column}`);

const SORTS = {
  binCode: createParentSort(
    TABLE_SQL,
    'binId',
    'SELECT id AS sortId, sortKey AS sortValue FROM bins WHERE warehouseId = :warehouseId',
  ),
  sku: createItemSort(TABLE_SQL, 'skuKey'),
  qty: {},
};

const {filterShape, applyFilters} = defineFilters({
  itemId: ID_FILTER,
  binId: ID_FILTER,
  category: ITEM_CATEGORY_FILTER,
});

/** Bins, lots and items are matched first, so that the balances of a few matches are found by index. */
async function buildWordMatch(db, {warehouseId, itemId}, word) {
  const itemQuery = db('items')
    .select('id')
    .modify(applySearch, ['sku', 'name'], word);
  const [binIds, lotItemIds, itemIds] = await Promise.all([
    db('bins')
      .where({warehouseId})
      .modify(applySearch, ['code'], word)
      .pluck('id'),
    listFewIds(
      db('lots')
        .select({id: 'itemId'})
        .modify(applySearch, ['lotOrSerial'], word),
    ),
    // Within one item, a match of its name would select every balance.
    itemId ? [] : listFewIds(itemQuery),
  ]);
  return {
    isSelective:
      Boolean(lotItemIds && itemIds) &&
      binIds.length <= MAX_SELECTIVE_BIN_COUNT,
    applyCondition: match =>
      match
        .where(lotItems => lotItemIds && lotItems.whereIn('itemId', lotItemIds))
        .modify(applySearch, ['balance.lotOrSerial'], word)
        .orWhereIn('binId', binIds)
        .orWhereIn('itemId', itemIds ?? itemQuery),
  };
}

/** Returns `{query, isSelective}` for the balances that match `filters`. */
async function prepareList(db, filters) {
  const matches = await Promise.all(
    listSearchWords(filters.search).map(word =>
      buildWordMatch(db, filters, word),
    ),
  );
  const query = db
    .fromRaw(TABLE_SQL)
    .where('balance.warehouseId', filters.warehouseId)
    .modify(applyFilters, filters);
  matches.forEach(match => query.where(match.applyCondition));
  return {
    query,
    isSelective:
      Object.keys(filterShape).some(name => filters[name]) ||
      matches.some(match => match.isSelective),
  };
}

export const BALANCE_LIST = {
  summary: 'List balances',
  permission: 'lookup',
  queryShape: filterShape,
  sortNames: Object.keys(SORTS),
  recordSchema: balanceSchema.extend({
    sku: z.string(),
    itemName: z.string(),
    uom: z.string(),
    category: z.string().nullable(),
    palletCode: z.string().nullable(),
    holdReason: z.string().nullable(),
  }),
  async listRows(db, filters) {
    const {query, isSelective} = await prepareList(db, filters);
    const page = await fetchSortedPage(
      db,
      query.select(KEY_COLUMNS),
      {
        sorts: SORTS,
        keyColumns: KEY_COLUMNS,
        defaultOrder: {columns: KEY_COLUMNS},
      },
      {...filters, isSelective},
    );
    return replacePageKeys(
      page,
      await findDescribedBalances(db, page.data),
      balance => JSON.stringify(getBalanceKey(balance)),
    );
  },
  async sumRows(db, filters) {
    const {query} = await prepareList(db, filters);
    return fetchTotals(db, query, {qty: 'qty'});
  },
};
