import {warehouseRecord} from '@aisleworks/domain/features/warehouses/warehouses.js';
import Repository from '../../records/Repository.js';

export const warehouseRepository = new Repository(warehouseRecord, {
  searchColumns: ['name'],
  sortColumn: 'name',
  sorts: {name: {}, timeZone: {}},
});
