import Repository from '../../records/Repository.js';
import {LINE_ITEM_LOOKUPS} from '../../records/rows.js';

export const purchaseOrderRepository = new Repository({
  collection: 'purchaseOrders',
  table: 'purchase_orders',
  label: 'purchase order',
  numberPrefix: 'PO',
  isWarehouseScoped: true,
  columns: ['number', 'warehouseId', 'supplierId', 'status', 'note'],
  lookups: {supplierName: ['supplierId', 'suppliers', 'name']},
  children: {
    lines: {
      table: 'purchase_order_lines',
      parentColumn: 'orderId',
      columns: [
        'id',
        'itemId',
        'qtyOrdered',
        'qtyReceived',
        'dueDate',
        'unitCost',
      ],
      lookups: LINE_ITEM_LOOKUPS,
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
