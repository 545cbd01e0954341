import {queryInChunks} from '../../../database/bulk.js';
import {getLotKey, LOT_KEY_COLUMNS} from './balances.js';

// Every query starts from the keys of lots or orders that the trace has reached, so its cost
// follows the size of the result. The index hints keep a long key list from becoming a table scan.

const FLOW_KEY_COLUMNS = [
  'itemId',
  'lotOrSerial',
  'category',
  'refType',
  'refId',
].map(column => `entry.${column}`);

/** Selects flows (domain/features/lots/reconciliation.js). A reversal and its original cancel, so both are omitted. */
function selectFlows(db, indexName) {
  return db
    .select(FLOW_KEY_COLUMNS)
    .select(
      db.raw(
        'SUM(IF(toBinId IS NULL, -qty, qty)) AS qtyChange, MIN(entry.occurredAt) AS occurredAt',
      ),
    )
    .fromRaw(
      'ledger_entries AS entry FORCE INDEX (??) STRAIGHT_JOIN stock_txns AS txn ON txn.id = entry.txnId',
      [indexName],
    )
    .whereRaw('(fromBinId IS NULL OR toBinId IS NULL)')
    .whereNot('entry.type', 'reversal')
    .whereNull('txn.reversedById')
    .groupBy(FLOW_KEY_COLUMNS);
}

export function findLotFlows(db, lots) {
  return queryInChunks(lots.map(getLotKey), keys =>
    selectFlows(db, 'ledger_entries_lot').whereIn(LOT_KEY_COLUMNS, keys),
  );
}

/** Returns the flows of `categories` on the work orders. `lotOrSerial` is '' for untracked items. */
export function findWorkOrderFlows(db, workOrderIds, categories) {
  return queryInChunks(workOrderIds, ids =>
    selectFlows(db, 'ledger_entries_ref')
      .whereIn('entry.refId', ids)
      .whereIn('category', categories),
  );
}

export function findLocatedBalances(db, lots) {
  return queryInChunks(lots.map(getLotKey), keys =>
    db
      .select(...LOT_KEY_COLUMNS, 'binId', 'qty', 'bins.warehouseId', {
        palletCode: db.raw("NULLIF(palletCode, '')"),
        binCode: 'bins.code',
        binKind: 'bins.kind',
        warehouseName: 'warehouses.name',
      })
      .fromRaw(
        `stock_balances FORCE INDEX (PRIMARY)
         STRAIGHT_JOIN bins ON bins.id = binId
         LEFT JOIN warehouses ON warehouses.id = bins.warehouseId`,
      )
      .whereIn(LOT_KEY_COLUMNS, keys),
  );
}

/** Returns the ids of the unshipped sales orders for which any of `lots` was picked. */
export function findPickingOrderIds(db, lots) {
  return queryInChunks(lots.map(getLotKey), keys =>
    db
      .distinct()
      .pluck('refId')
      .fromRaw(
        'ledger_entries FORCE INDEX (ledger_entries_lot) STRAIGHT_JOIN sales_orders ON sales_orders.id = refId',
      )
      .whereIn(LOT_KEY_COLUMNS, keys)
      .where({type: 'pick'})
      .whereNot({status: 'shipped'}),
  );
}
