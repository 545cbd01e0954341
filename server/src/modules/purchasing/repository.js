import {
  calculateTotalCost,
  getNextDueDate,
  PURCHASE_ORDER_STATUSES,
  purchaseOrderRecord,
} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import Repository from '../../records/Repository.js';
import {createEnumSort} from '../../records/sorting.js';

export const purchaseOrderRepository = new Repository(purchaseOrderRecord, {
  derivedColumns: {
    totalCost: order => calculateTotalCost(order.lines),
    lineCount: order => order.lines.length,
    nextDueDate: order => getNextDueDate(order) ?? null,
  },
  children: {
    lines: {
      table: 'purchase_order_lines',
      parentColumn: 'orderId',
      historyLabel: 'sku',
    },
  },
  searchColumns: ['number', 'supplierName'],
  sorts: {
    number: {},
    supplierName: {isIndexed: true},
    status: createEnumSort('status', PURCHASE_ORDER_STATUSES),
    nextDueDate: {isNullable: true},
    createdAt: {},
    lineCount: {},
    totalCost: {},
  },
  sums: {totalCost: 'totalCost'},
  listPlannedLines: order => order.lines,
});

/** Restricts `query` to the orders that have an outstanding line due before `date`. */
export function whereLineDueBefore(query, date) {
  query.where('nextDueDate', '<', date);
}
