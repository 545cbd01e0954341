import {parseBalanceId, parseLotId} from '@aisleworks/domain/common/codes.js';
import {narrowToReplica} from '@aisleworks/domain/common/defineRecord.js';
import {
  balanceRecord,
  lotRecord,
  reservationRecord,
} from '@aisleworks/domain/ledger/records.js';
import {buildRetainedSql} from '../../records/replicaRetention.js';
import {forceIndexes, getRecentCutoff} from '../../records/replicaSource.js';
import {
  BALANCE_KEY_COLUMNS,
  findBalances,
  findLots,
  getBalanceKey,
  getLotKey,
  LOT_KEY_COLUMNS,
} from './queries/balances.js';
import {
  findReservations,
  RESERVATION_KEY_COLUMNS,
} from './queries/reservations.js';

const buildLotCondition = table =>
  `${table}.itemId = lots.itemId AND ${table}.lotOrSerial = lots.lotOrSerial`;

// A lot without stock is kept while it is on hold, which its work orders' output inherits, while it is in
// transit to the warehouse, and while it has an expiry date and can come back from a replicated order.
const IS_REPLICATED_SQL = `(holdReason IS NOT NULL
  OR (SELECT 1 FROM stock_balances AS balance FORCE INDEX (PRIMARY)
    WHERE ${buildLotCondition('balance')} AND warehouseId = :warehouseId LIMIT 1)
  OR (SELECT 1 FROM transfer_order_stock AS stock FORCE INDEX (itemId)
    STRAIGHT_JOIN transfer_orders FORCE INDEX (PRIMARY) ON id = orderId
    WHERE ${buildLotCondition('stock')} AND qtyInTransit > 0 AND toWarehouseId = :warehouseId LIMIT 1)
  OR expiryDate IS NOT NULL AND (
    (SELECT 1 FROM sales_order_picked_stock AS stock FORCE INDEX (sales_order_picked_stock_lot)
      STRAIGHT_JOIN sales_orders FORCE INDEX (PRIMARY) ON id = orderId
      WHERE ${buildLotCondition('stock')} AND warehouseId = :warehouseId AND ${buildRetainedSql('salesOrders')} LIMIT 1)
    OR (SELECT 1 FROM work_order_issues AS issue FORCE INDEX (work_order_issues_lot)
      STRAIGHT_JOIN work_orders FORCE INDEX (PRIMARY) ON id = orderId
      WHERE ${buildLotCondition('issue')} AND warehouseId = :warehouseId AND status <> 'completed' LIMIT 1)))`;

export default [
  ({warehouseId}) => ({
    definition: balanceRecord,
    keyColumns: BALANCE_KEY_COLUMNS,
    getKey: id => getBalanceKey(parseBalanceId(id)),
    findRecords: (db, modifyQuery) =>
      findBalances(db, query =>
        forceIndexes(query, 'stock_balances')
          .where({warehouseId})
          .modify(modifyQuery),
      ),
  }),
  ({warehouseId}) => ({
    definition: lotRecord,
    keyColumns: LOT_KEY_COLUMNS,
    getKey: id => getLotKey(parseLotId(id)),
    findRecords: (db, modifyQuery) =>
      findLots(db, query =>
        forceIndexes(query, 'lots')
          .whereRaw(IS_REPLICATED_SQL, {warehouseId, cutoff: getRecentCutoff()})
          .modify(modifyQuery),
      ),
  }),
  ({warehouseId}) => ({
    definition: narrowToReplica(reservationRecord),
    keyColumns: RESERVATION_KEY_COLUMNS,
    getKey: id => id.split('|'),
    findRecords: (db, modifyQuery) =>
      findReservations(db, query =>
        forceIndexes(query, 'reservations')
          .where({warehouseId})
          .modify(modifyQuery),
      ),
  }),
];
