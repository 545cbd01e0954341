import {salesOrderRecord} from '@aisleworks/domain/features/sales/salesOrders.js';
import Repository from '../../../records/Repository.js';

export const salesOrderRepository = new Repository(salesOrderRecord, {
  children: {
    lines: {
      table: 'sales_order_lines',
      parentColumn: 'orderId',
      historyLabel: 'sku',
    },
    pickedStock: {table: 'sales_order_picked_stock', parentColumn: 'orderId'},
    returns: {table: 'sales_order_returns', parentColumn: 'orderId'},
    cartons: {table: 'cartons', parentColumn: 'orderId'},
  },
  searchColumns: ['number', 'customerName', 'customerReference', 'trackingNo'],
  listPlannedLines: order => order.lines,
});
