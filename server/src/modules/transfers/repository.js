import {
  TRANSFER_STATUSES,
  transferOrderRecord,
} from '@aisleworks/domain/features/transfers/transferOrders.js';
import Repository from '../../records/Repository.js';
import {createEnumSort} from '../../records/sorting.js';
import {createDemandWriter} from '../ledger/queries/allocation.js';

export const transferOrderRepository = new Repository(transferOrderRecord, {
  children: {
    lines: {
      table: 'transfer_order_lines',
      parentColumn: 'orderId',
      historyLabel: 'sku',
    },
    sentStock: {table: 'transfer_order_stock', parentColumn: 'orderId'},
  },
  searchColumns: ['number', 'warehouseName', 'toWarehouseName'],
  beforeWrite: createDemandWriter(transferOrderRecord),
  sorts: {
    number: {},
    warehouseName: {},
    toWarehouseName: {},
    status: createEnumSort('status', TRANSFER_STATUSES),
    dueDate: {isNullable: true},
    createdAt: {},
  },
  listPlannedLines: order => order.lines,
});

/** Returns `[{warehouseId, qty}]`: the item's order lines in transit, each with its destination. */
export function listInboundTransit(db, itemId) {
  return db('transfer_order_lines')
    .join('transfer_orders', 'transfer_orders.id', 'orderId')
    .select({warehouseId: 'toWarehouseId', qty: 'qtyInTransit'})
    .where({itemId})
    .where('qtyInTransit', '>', 0);
}
