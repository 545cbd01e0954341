import {pickBatchRecord} from '@aisleworks/domain/features/batches/pickBatches.js';
import Repository from '../../records/Repository.js';

export const pickBatchRepository = new Repository(pickBatchRecord, {
  derivedColumns: {orderCount: batch => batch.orderIds.length},
  children: {
    pendingOrders: {table: 'pick_batch_orders', parentColumn: 'batchId'},
  },
  searchColumns: ['number'],
  sortColumn: 'number',
  sorts: {number: {}},
  sums: {
    orderCount: 'orderCount',
    distance: 'distance',
    singleOrderDistance: 'singleOrderDistance',
  },
});
