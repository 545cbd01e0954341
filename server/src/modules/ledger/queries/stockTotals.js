// `stock_totals` has a row for every item and warehouse, also without stock, so that one index orders all items.
import {mergeLines} from '@aisleworks/domain/ledger/lines.js';
import {
  incrementRows,
  insertRows,
  queryInChunks,
  selectByKeys,
} from '../../../database/bulk.js';
import {runSql} from '../../../database/runSql.js';
import {runInTransaction} from '../../../database/transactions.js';

/** Inserts the missing totals of the rows `ids` of `table`, which is `items` or `warehouses`. */
export async function insertEmptyTotals(db, table, ids) {
  await queryInChunks(ids, part =>
    runSql(
      db,
      `INSERT IGNORE INTO stock_totals (itemId, warehouseId, qty)
       SELECT items.id, warehouses.id, 0 FROM items CROSS JOIN warehouses WHERE ??.id IN (?)`,
      [table, part],
    ),
  );
}

/** Returns the `beforeWrite` option of the repository of `table`, which leaves new records to `fillPendingTotals`. */
export function createTotalsInitializer(table) {
  return async (trx, revisions) => {
    const ids = revisions
      .filter(({before}) => !before)
      .map(({after}) => after.id);
    if (ids.length > 0) {
      await insertRows(trx, 'pending_totals', [
        {tableName: table, recordIds: JSON.stringify(ids)},
      ]);
    }
  };
}

/** Inserts the empty totals of the items and warehouses that were created since its last call. */
export async function fillPendingTotals(db) {
  for (const id of await db('pending_totals').pluck('id')) {
    await runInTransaction(db, async trx => {
      const row = await trx('pending_totals').where({id}).forUpdate().first();
      if (row) {
        await insertEmptyTotals(trx, row.tableName, JSON.parse(row.recordIds));
        await trx('pending_totals').where({id}).delete();
      }
    });
  }
}

/** Adds ledger `entries`, whose items are locked, to the totals. A move within a warehouse writes nothing. */
export async function updateStockTotals(trx, entries) {
  const changes = mergeLines(
    entries
      .filter(entry => entry.fromWarehouseId !== entry.toWarehouseId)
      .flatMap(({itemId, fromWarehouseId, toWarehouseId, qty}) => [
        {itemId, warehouseId: fromWarehouseId, qty: -qty},
        {itemId, warehouseId: toWarehouseId, qty},
      ])
      .filter(change => change.warehouseId),
    change => change.itemId + change.warehouseId,
  );
  await incrementRows(
    trx,
    'stock_totals',
    {keyColumns: ['itemId', 'warehouseId'], sumColumns: ['qty']},
    changes.map(({itemId, warehouseId, qty}) => [itemId, warehouseId, qty]),
  );
}

/** Returns `[{warehouseId, itemId, qty}]`. */
export function findStockTotals(db, itemIds) {
  return selectByKeys(
    db,
    'SELECT warehouseId, itemId, qty FROM stock_totals WHERE itemId IN (?)',
    itemIds,
  );
}

const TOTALS_SQL =
  '(SELECT itemId AS stockedId, qty AS stockedQty FROM stock_totals WHERE warehouseId = ?) AS stocked';

/** Sorts `items` by their quantity in the warehouse. Unless a filter is selective, the totals are read first. */
export const ON_HAND_SORT = {
  sql: 'stockedQty',
  keyColumns: ['stockedId'],
  refreshIndex: fillPendingTotals,
  applyJoin: (query, {warehouseId, search, category, supplierId, deleted}) =>
    search || category || supplierId || deleted
      ? query.joinRaw(`STRAIGHT_JOIN ${TOTALS_SQL} ON stockedId = items.id`, [
          warehouseId,
        ])
      : query.fromRaw(
          `${TOTALS_SQL} STRAIGHT_JOIN items ON items.id = stockedId`,
          [warehouseId],
        ),
};

/** Selects the warehouse's total quantity of the items whose ids `idQuery` selects. */
export function selectTotalOnHand(db, idQuery, {warehouseId}) {
  return db('stock_totals')
    .select(db.raw('COALESCE(SUM(qty), 0)'))
    .where({warehouseId})
    .whereIn('itemId', idQuery);
}
