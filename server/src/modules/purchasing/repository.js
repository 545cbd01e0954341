import {purchaseOrderRecord} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import Repository from '../../records/Repository.js';

export const purchaseOrderRepository = new Repository(purchaseOrderRecord, {
  children: {
    lines: {
      table: 'purchase_order_lines',
      parentColumn: 'orderId',
      historyLabel: 'sku',
    },
  },
  searchColumns: ['number', 'supplierName'],
  listPlannedLines: order => order.lines,
});

/** Restricts `query` to the orders that have an outstanding line due before `date`. */
export function whereLineDueBefore(query, date) {
  // A scalar subquery, because a semi-join is planned as a scan of every order's lines.
  query.whereRaw(
    `(SELECT MIN(dueDate) FROM purchase_order_lines
      WHERE orderId = purchase_orders.id AND qtyReceived < qtyOrdered) < ?`,
    [date],
  );
}
