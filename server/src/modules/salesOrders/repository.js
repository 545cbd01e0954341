import Repository from '../../records/Repository.js';
import {LINE_ITEM_LOOKUPS} from '../../records/rows.js';

export const salesOrderRepository = new Repository({
  collection: 'salesOrders',
  table: 'sales_orders',
  label: 'sales order',
  isWarehouseScoped: true,
  columns: [
    'number',
    'warehouseId',
    'customerId',
    'quoteId',
    'backorderOfId',
    'externalId',
    'status',
    'customerReference',
    'dueDate',
    'shipTo',
    'discountPct',
    'note',
    'pickerName',
    'carrier',
    'trackingNo',
    'shippedAt',
  ],
  columnTypes: {shipTo: 'json', shippedAt: 'timestamp'},
  lookups: {customerName: ['customerId', 'customers', 'name']},
  children: {
    lines: {
      table: 'sales_order_lines',
      parentColumn: 'orderId',
      columns: [
        'id',
        'itemId',
        'qtyOrdered',
        'qtyPicked',
        'unitPrice',
        'shortReason',
      ],
      lookups: LINE_ITEM_LOOKUPS,
      historyLabel: 'sku',
    },
    allocations: {
      table: 'sales_order_allocations',
      parentColumn: 'orderId',
      columns: ['itemId', 'lotOrSerial', 'fromBinId', 'qty'],
      columnTypes: {lotOrSerial: 'lot'},
    },
    returns: {
      table: 'sales_order_returns',
      parentColumn: 'orderId',
      columns: ['itemId', 'lotOrSerial', 'qty'],
      columnTypes: {lotOrSerial: 'lot'},
    },
    cartons: {
      table: 'cartons',
      parentColumn: 'orderId',
      columns: ['id', 'number', 'weightKg', 'labelPrinted', 'lines'],
      columnTypes: {labelPrinted: 'boolean', lines: 'json'},
    },
  },
  searchColumns: ['number', 'customerName', 'customerReference', 'trackingNo'],
});
