import {
  SALES_ORDER_STATUSES,
  salesOrderRecord,
} from '@aisleworks/domain/features/sales/salesOrders.js';
import {calculateDocumentTotal} from '@aisleworks/domain/features/sales/totals.js';
import Repository from '../../../records/Repository.js';
import {createEnumSort} from '../../../records/sorting.js';
import {updateBatchProgress} from '../../fulfilment/batchProgress.js';
import {createDemandWriter} from '../../ledger/queries/allocation.js';

const writeDemands = createDemandWriter(salesOrderRecord);

export const salesOrderRepository = new Repository(salesOrderRecord, {
  derivedColumns: {
    total: calculateDocumentTotal,
    lineCount: order => order.lines.length,
  },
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
  sorts: {
    number: {},
    customerName: {isIndexed: true},
    customerReference: {isNullable: true},
    status: createEnumSort('status', SALES_ORDER_STATUSES),
    dueDate: {isNullable: true},
    createdAt: {},
    shippedAt: {isNullable: true},
    lineCount: {},
    total: {},
  },
  sums: {total: 'total'},
  async beforeWrite(trx, revisions) {
    await writeDemands(trx, revisions);
    await updateBatchProgress(trx, revisions);
  },
  listPlannedLines: order => order.lines,
});
