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

const SCANNED_SORTS = ['customerReference', 'shippedAt', 'lineCount', 'total'];
const SELECTIVE_FILTERS = [
  'number',
  'customerId',
  'itemId',
  'isHeld',
  'isPrioritized',
  'isShort',
];

/** For these sorts and for totals, the optimizer would choose an index that needs a row lookup per order. */
function chooseListIndex(filters, sortName) {
  const scansAllOrders =
    (!sortName || SCANNED_SORTS.includes(sortName)) &&
    !SELECTIVE_FILTERS.some(name => filters[name]);
  return scansAllOrders ? 'sales_orders_list' : undefined;
}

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
    cartons: {
      table: 'cartons',
      parentColumn: 'orderId',
      searchColumn: 'trackingNo',
    },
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
  chooseListIndex,
  async beforeWrite(trx, revisions) {
    await writeDemands(trx, revisions);
    await updateBatchProgress(trx, revisions);
  },
  listPlannedLines: order => order.lines,
});
