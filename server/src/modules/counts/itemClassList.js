import {idField} from '@aisleworks/domain/common/fields.js';
import {COUNT_CLASSES} from '@aisleworks/domain/features/counts/itemClasses.js';
import {z} from 'zod';
import {
  createEnumFilter,
  defineFilters,
  ID_FILTER,
} from '../../records/filters.js';
import {applySearch} from '../../records/search.js';
import {fetchSortedPage} from '../../records/sorting.js';
import {fetchTotals} from '../../records/totals.js';

const {filterShape, applyFilters} = defineFilters({
  countClass: createEnumFilter(COUNT_CLASSES),
  itemId: ID_FILTER,
});

const ORDERS = {
  sorts: {movedValue: {}, sku: {sql: 'skuKey'}, itemName: {sql: 'name'}},
  keyColumns: ['itemId'],
  defaultOrder: {columns: ['itemId']},
};

function selectItemClasses(db, filters) {
  return db('item_classes')
    .join('items', 'items.id', 'itemId')
    .where({warehouseId: filters.warehouseId})
    .modify(applyFilters, filters)
    .modify(applySearch, ['sku', 'name'], filters.search);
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
  listRows: (db, filters) =>
    fetchSortedPage(
      db,
      selectItemClasses(db, filters).select(
        'itemId',
        'sku',
        'countClass',
        'movedValue',
        {itemName: 'name'},
      ),
      ORDERS,
      filters,
    ),
  sumRows: (db, filters) =>
    fetchTotals(db, selectItemClasses(db, filters), {movedValue: 'movedValue'}),
};
