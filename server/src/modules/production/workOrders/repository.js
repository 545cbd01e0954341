import {
  WORK_ORDER_STATUSES,
  workOrderRecord,
} from '@aisleworks/domain/features/production/workOrders.js';
import Repository from '../../../records/Repository.js';
import {createEnumSort} from '../../../records/sorting.js';
import {createDemandWriter} from '../../ledger/queries/allocation.js';

export const workOrderRepository = new Repository(workOrderRecord, {
  children: {
    components: {
      table: 'work_order_components',
      parentColumn: 'orderId',
      historyLabel: 'sku',
    },
    issues: {table: 'work_order_issues', parentColumn: 'orderId'},
    scrapLines: {
      table: 'work_order_scrap_lines',
      parentColumn: 'orderId',
      historyLabel: 'sku',
    },
  },
  searchColumns: ['number', 'sku', 'itemName'],
  beforeWrite: createDemandWriter(workOrderRecord),
  sorts: {
    number: {},
    sku: {},
    itemName: {},
    status: createEnumSort('status', WORK_ORDER_STATUSES),
    dueDate: {isNullable: true},
    createdAt: {},
    qtyPlanned: {},
    qtyCompleted: {},
  },
  sums: {qtyPlanned: 'qtyPlanned', qtyCompleted: 'qtyCompleted'},
  listPlannedLines: order => [order],
});
