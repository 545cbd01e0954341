import {idField} from '@aisleworks/domain/common/fields.js';
import {COUNT_CLASSES} from '@aisleworks/domain/features/counts/itemClasses.js';
import {noop, pick} from 'es-toolkit';
import {z} from 'zod';
import {
  createEnumFilter,
  defineFilters,
  ID_FILTER,
} from '../../records/filters.js';
import {replacePageKeys} from '../../records/paging.js';
import {LINE_ITEM_LOOKUPS, selectColumns} from '../../records/rows.js';
import {applySearch, buildIdMatch, hasFewRows} from '../../records/search.js';
import {createItemSort, fetchSortedPage} from '../../records/sorting.js';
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

/** An item has one row, so its own `keyColumns` complete the order, which then needs no page bound. */
const createSort = (column, keyColumns) => ({
  ...createItemSort('item_classes', column),
  isIndexed: false,
  keyColumns,
});

const ORDERS = {
  sorts: {
    movedValue: {},
    sku: createSort('skuKey', []),
    itemName: createSort('name', ['sortId']),
  },
  keyColumns: ['itemId'],
  defaultOrder: {columns: ['itemId']},
};

/** Items are matched first, in an index, so that a search does not read the item of every row. */
function buildItemMatch(db, {search}) {
  const itemQuery = db('items')
    .select('id')
    .modify(applySearch, ['sku', 'name'], search);
  return search ? buildIdMatch('itemId', itemQuery) : {applyCondition: noop};
}

function selectItemClasses(db, filters) {
  return db('item_classes')
    .where({warehouseId: filters.warehouseId})
    .modify(applyFilters, filters);
}

async function listItemClasses(db, filters) {
  const query = selectItemClasses(db, filters).select('itemId');
  const match = await buildItemMatch(db, filters);
  const isSelective =
    match.isSelective || (filters.sort && (await hasFewRows(query)));
  query.modify(match.applyCondition);
  const page = await fetchSortedPage(db, query, ORDERS, {
    ...filters,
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
  sortNames: Object.keys(ORDERS.sorts),
  recordSchema: z.object({
    itemId: idField,
    sku: z.string(),
    itemName: z.string(),
    countClass: z.enum(COUNT_CLASSES),
    movedValue: z.number().optional(),
  }),
  listRows: listItemClasses,
  async sumRows(db, filters) {
    const {applyCondition} = await buildItemMatch(db, filters);
    return fetchTotals(
      db,
      selectItemClasses(db, filters).modify(applyCondition),
      {movedValue: 'movedValue'},
    );
  },
};
