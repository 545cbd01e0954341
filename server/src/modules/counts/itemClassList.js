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
import {applySearch, hasFewRows, listFewIds} from '../../records/search.js';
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

const ORDERS = {
  sorts: {
    movedValue: {},
    sku: createItemSort('item_classes', 'skuKey'),
    itemName: createItemSort('item_classes', 'name'),
  },
  keyColumns: ['itemId'],
  defaultOrder: {columns: ['itemId']},
};

/** Items are matched first, in an index, so that a search does not read the item of every row. */
async function buildListFilter(db, filters) {
  const itemQuery = db('items')
    .select('id')
    .modify(applySearch, ['sku', 'name'], filters.search);
  const itemIds =
    filters.search && ((await listFewIds(itemQuery)) ?? itemQuery);
  return query =>
    query
      .where({warehouseId: filters.warehouseId})
      .where(match => itemIds && match.whereIn('itemId', itemIds))
      .modify(applyFilters, filters);
}

async function listItemClasses(db, filters) {
  const query = db('item_classes')
    .select('itemId')
    .modify(await buildListFilter(db, filters));
  const isSelective = filters.sort && (await hasFewRows(query));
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
  sumRows: async (db, filters) =>
    fetchTotals(
      db,
      db('item_classes').modify(await buildListFilter(db, filters)),
      {movedValue: 'movedValue'},
    ),
};
