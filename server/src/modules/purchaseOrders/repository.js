import Repository from '../../records/Repository.js';
import {LINE_ITEM_LOOKUPS} from '../../records/rows.js';

export const purchaseOrderRepository = new Repository({
  collection: 'purchaseOrders',
  table: 'purchase_orders',
  label: 'purchase order',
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
});
