import {warehouseRecord} from '@aisleworks/domain/features/warehouses/warehouses.js';
import Repository from '../../records/Repository.js';
import {createTotalsInitializer} from '../ledger/queries/stockTotals.js';

export const warehouseRepository = new Repository(warehouseRecord, {
  searchColumns: ['name'],
  sortColumn: 'name',
  sorts: {name: {}, timeZone: {}},
  beforeWrite: createTotalsInitializer('warehouses'),
});
