import Repository from '../../records/Repository.js';
import {LINE_ITEM_LOOKUPS} from '../../records/rows.js';

/** `components` is copied from the BOM on release. `issues` is the issued stock, net of returns. */
export const workOrderRepository = new Repository({
  collection: 'workOrders',
  table: 'work_orders',
  label: 'work order',
  numberPrefix: 'WO',
  isWarehouseScoped: true,
  columns: [
    'number',
    'warehouseId',
    'itemId',
    'bomRevisionId',
    'status',
    'qtyPlanned',
    'qtyCompleted',
    'dueDate',
    'note',
    'issuedCost',
    'outputCost',
  ],
  lookups: {
    ...LINE_ITEM_LOOKUPS,
    revision: ['bomRevisionId', 'bom_revisions', 'revision'],
  },
  children: {
    components: {
      table: 'work_order_components',
      parentColumn: 'orderId',
      columns: ['itemId', 'qtyPer', 'qtyRequired', 'qtyIssued'],
      lookups: LINE_ITEM_LOOKUPS,
      historyLabel: 'sku',
    },
    issues: {
      table: 'work_order_issues',
      parentColumn: 'orderId',
      columns: ['itemId', 'lotOrSerial', 'fromBinId', 'qty', 'issuedCost'],
      columnTypes: {lotOrSerial: 'lot'},
    },
  },
  searchColumns: ['number', 'sku', 'itemName'],
  listPlannedLines: order => [order],
});
