import Repository from '../../records/Repository.js';

export const warehouseRepository = new Repository({
  collection: 'warehouses',
  table: 'warehouses',
  label: 'warehouse',
  columns: ['name', 'timeZone', 'address'],
  columnTypes: {address: 'json'},
  searchColumns: ['name'],
  sortColumn: 'name',
});
