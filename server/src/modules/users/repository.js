import Repository from '../../records/Repository.js';

/** `kind` is `person`, or `apiKey` for the account behind an API key, which has no e-mail address. */
export const userRepository = new Repository({
  collection: 'users',
  table: 'users',
  label: 'user',
  columns: ['kind', 'email', 'name', 'role', 'warehouseId', 'active'],
  columnTypes: {active: 'boolean'},
  lookups: {warehouseName: ['warehouseId', 'warehouses', 'name']},
  searchColumns: ['email', 'name'],
  sortColumn: 'email',
});
