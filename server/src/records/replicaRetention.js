import {workOrderRecord} from '@aisleworks/domain/features/production/workOrders.js';
import {purchaseOrderRecord} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {salesOrderRecord} from '@aisleworks/domain/features/sales/salesOrders.js';
import {
  OPEN_TRANSFER_STATUSES,
  TRANSFER_STATUSES,
  transferOrderRecord,
} from '@aisleworks/domain/features/transfers/transferOrders.js';
import {difference} from 'es-toolkit';
import {buildKeywordList} from '../database/runSql.js';
import {getTableName} from './rows.js';

const sumChildrenSql = (table, bytesSql) =>
  `(SELECT COALESCE(SUM(${bytesSql}), 0) FROM ${table} FORCE INDEX (PRIMARY) WHERE orderId = finished.id)`;

/**
 * By collection, the finished orders that replicas hold: those with `statuses` whose `timeColumn` is recent, newest first, up
 * to `maxByteCount` per warehouse. `bytesSql` estimates the JSON of the order `finished`, and `indexName` orders them by time.
 */
export const RETENTIONS = {
  salesOrders: {
    definition: salesOrderRecord,
    statuses: ['shipped'],
    timeColumn: 'shippedAt',
    indexName: 'sales_orders_invoices',
    maxByteCount: 4_000_000,
    bytesSql: `850 + 120 * lineCount + ${sumChildrenSql('sales_order_picked_stock', 220)}`,
  },
  purchaseOrders: {
    definition: purchaseOrderRecord,
    statuses: ['received', 'closed'],
    timeColumn: 'updatedAt',
    indexName: 'purchase_orders_changes',
    maxByteCount: 2_000_000,
    bytesSql: `250 + ${sumChildrenSql(
      'purchase_order_lines',
      "150 + 130 * (SELECT IF(tracking = 'serial', qtyReceived, 1) FROM items FORCE INDEX (PRIMARY) WHERE items.id = itemId)",
    )}`,
  },
  workOrders: {
    definition: workOrderRecord,
    statuses: ['completed'],
    timeColumn: 'updatedAt',
    indexName: 'work_orders_changes',
    maxByteCount: 500_000,
    bytesSql: `500 + ${sumChildrenSql('work_order_issues', 250)}`,
  },
  transferOrders: {
    definition: transferOrderRecord,
    statuses: difference(TRANSFER_STATUSES, OPEN_TRANSFER_STATUSES),
    timeColumn: 'updatedAt',
    indexName: 'transfer_orders_changes',
    maxByteCount: 500_000,
    bytesSql: `500 + ${sumChildrenSql('transfer_order_stock', 350)}`,
  },
};

/** Returns the condition that a row of `collection` is a finished order that replicas hold. It binds `:cutoff` to `getRecentCutoff()`. */
export function buildRetainedSql(collection) {
  const {statuses, timeColumn} = RETENTIONS[collection];
  const table = getTableName(collection);
  return `(status IN (${buildKeywordList(statuses)}) AND (
    ${timeColumn} > :cutoff AND (
      SELECT 1 FROM replica_cutoffs AS cutoffs FORCE INDEX (PRIMARY)
      WHERE collection = '${collection}' AND cutoffs.warehouseId = ${table}.warehouseId AND evictedThrough >= ${timeColumn}) IS NULL
    OR (SELECT 1 FROM replica_pins FORCE INDEX (PRIMARY) WHERE recordId = ${table}.id AND pinnedAt > :cutoff)))`;
}
