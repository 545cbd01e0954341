import Repository from '../../records/Repository.js';

export const warehouseRepository = new Repository({
  collection: 'warehouses',
  table: 'warehouses',
  label: 'warehouse',
  columns: ['name', 'timeZone'],
  searchColumns: ['name'],
  sortColumn: 'name',
});
