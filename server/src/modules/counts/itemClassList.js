import {idField} from '@aisleworks/domain/common/fields.js';
import {COUNT_CLASSES} from '@aisleworks/domain/features/counts/itemClasses.js';
import {pick} from 'es-toolkit';
import {z} from 'zod';
import {
  createEnumFilter,
  defineFilters,
  ID_FILTER,
} from '../../records/filters.js';
import {replacePageKeys} from '../../records/paging.js';
import {LINE_ITEM_LOOKUPS, selectColumns} from '../../records/rows.js';
import {applySearch, buildIdMatch, hasFewRows} from '../../records/search.js';
import {createParentSort, fetchSortedPage} from '../../records/sorting.js';
import {fetchTotals} from '../../records/totals.js';

const {filterShape, applyFilters} = defineFilters({
  countClass: createEnumFilter(COUNT_CLASSES),
  itemId: ID_FILTER,
});

const CLASS_VIEW = {
  table: 'item_classes',
  columns: ['itemId', 'countClass', 'movedValue'],
  lookups: pick(LINE_ITEM_LOOKUPS, ['sku', 'itemName']),
};

const SEARCH_COLUMNS = ['sku', 'name'];

/**
 * Reads the items in the order of `column`, and searches them before it looks up their class. An item has
 * one row, so its own `keyColumns` complete the order, which then needs no page bound.
 */
const createItemOrder = (column, keyColumns) => ({
  ...createParentSort(
    'item_classes',
    'itemId',
    `SELECT id AS sortId, ${column} AS sortValue, ${SEARCH_COLUMNS} FROM items`,
  ),
  isIndexed: false,
  keyColumns,
});

const SORTS = {
  movedValue: {},
  sku: createItemOrder('skuKey', []),
  itemName: createItemOrder('name', ['sortId']),
};

const ORDERS = {
  sorts: {...SORTS, itemId: createItemOrder('id', [])},
  keyColumns: ['itemId'],
};

const DEFAULT_SORT = {name: 'itemId', direction: 'asc'};

function selectMatchingItems(db, {search}) {
  return db('items').select('id').modify(applySearch, SEARCH_COLUMNS, search);
}

function selectItemClasses(db, filters) {
  return db('item_classes')
    .where({warehouseId: filters.warehouseId})
    .modify(applyFilters, filters);
}

async function listItemClasses(db, filters) {
  const {search, sort = DEFAULT_SORT} = filters;
  const query = selectItemClasses(db, filters).select('itemId');
  const match =
    search && (await buildIdMatch('itemId', selectMatchingItems(db, filters)));
  const isSelective = match?.isSelective || (await hasFewRows(query));
  if (match) {
    query.modify(
      match.isSelective || sort.name === 'movedValue'
        ? match.applyCondition
        : () => applySearch(query, SEARCH_COLUMNS, search),
    );
  }
  const page = await fetchSortedPage(db, query, ORDERS, {
    ...filters,
    sort,
    isSelective,
  });
  const getItemId = row => row.itemId;
  const rows = await selectColumns(db, CLASS_VIEW)
    .where({warehouseId: filters.warehouseId})
    .whereIn('itemId', page.data.map(getItemId));
  return replacePageKeys(page, rows, getItemId);
}

export const ITEM_CLASS_LIST = {
  summary: 'List the stocked or moved items with their count class',
  permission: 'supervise',
  queryShape: filterShape,
  sortNames: Object.keys(SORTS),
  recordSchema: z.object({
    itemId: idField,
    sku: z.string(),
    itemName: z.string(),
    countClass: z.enum(COUNT_CLASSES),
    movedValue: z.number().optional(),
  }),
  listRows: listItemClasses,
  sumRows: (db, filters) =>
    fetchTotals(
      db,
      selectItemClasses(db, filters).modify(
        query =>
          filters.search &&
          query.whereIn('itemId', selectMatchingItems(db, filters)),
      ),
      {movedValue: 'movedValue'},
    ),
};
