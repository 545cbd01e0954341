import {idField} from '@aisleworks/domain/common/fields.js';
import {ENTRY_CATEGORIES} from '@aisleworks/domain/ledger/records.js';
import {z} from 'zod';
import {
  createEnumFilter,
  createTimestampFilters,
  defineFilters,
  ID_FILTER,
} from '../../../records/filters.js';
import {replacePageKeys} from '../../../records/paging.js';
import {LINE_ITEM_LOOKUPS, selectColumns} from '../../../records/rows.js';
import {buildRecordSearch} from '../../../records/search.js';
import {fetchSortedPage} from '../../../records/sorting.js';
import {fetchTotals} from '../../../records/totals.js';
import {ledgerEntrySchema} from '../schemas.js';
import {describeEntries, HISTORY_VIEW} from './itemHistory.js';

const MOVEMENT_VIEW = {
  ...HISTORY_VIEW,
  lookups: {...HISTORY_VIEW.lookups, ...LINE_ITEM_LOOKUPS},
  searchColumns: ['sku', 'itemName'],
};

// Any other sort, and sums over more than one item, would read the whole ledger.
const ORDERS = {
  sorts: {occurredAt: {}},
  keyColumns: ['id'],
  defaultOrder: {columns: ['occurredAt', 'id'], direction: 'desc'},
};
const ITEM_SUMS = {
  qtyChange: 'qty * ((fromWarehouseId IS NULL) - (toWarehouseId IS NULL))',
  valueChange: 'valueChange',
};

const {filterShape, applyFilters} = defineFilters({
  itemId: ID_FILTER,
  binId: {
    schema: idField,
    applyFilter: (query, binId) =>
      query.where(side =>
        side.where({fromBinId: binId}).orWhere({toBinId: binId}),
      ),
  },
  category: createEnumFilter(ENTRY_CATEGORIES),
  userId: ID_FILTER,
  ...createTimestampFilters('occurred', 'occurredAt'),
});

async function buildListFilter(db, filters) {
  const applyItemSearch = await buildRecordSearch(
    db,
    MOVEMENT_VIEW,
    filters.search,
  );
  return query =>
    query
      .where({warehouseId: filters.warehouseId})
      .modify(applyFilters, filters)
      .modify(applyItemSearch);
}

export async function findMovements(db, entryIds) {
  return describeEntries(
    db,
    await selectColumns(db, MOVEMENT_VIEW).whereIn('id', entryIds),
  );
}

export const MOVEMENT_LIST = {
  summary: 'List the ledger entries of all items, newest first',
  permission: 'audit',
  queryShape: filterShape,
  sortNames: Object.keys(ORDERS.sorts),
  recordSchema: ledgerEntrySchema.omit({balanceAfter: true}).extend({
    sku: z.string(),
    itemName: z.string(),
    uom: z.string(),
    valueChange: z.number(),
  }),
  async listRows(db, filters) {
    const page = await fetchSortedPage(
      db,
      db('ledger_entries')
        .select('id')
        .modify(await buildListFilter(db, filters)),
      ORDERS,
      filters,
    );
    return replacePageKeys(
      page,
      await findMovements(
        db,
        page.data.map(row => row.id),
      ),
    );
  },
  sumRows: async (db, filters) =>
    fetchTotals(
      db,
      db('ledger_entries').modify(await buildListFilter(db, filters)),
      filters.itemId && ITEM_SUMS,
    ),
};
