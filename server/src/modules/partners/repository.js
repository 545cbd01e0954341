import Repository from '../../records/Repository.js';

function createPartnerRepository(table, label) {
  return new Repository({
    collection: table,
    table,
    label,
    columns: ['name', 'externalId', 'email', 'phone', 'address', 'deleted'],
    columnTypes: {address: 'json', deleted: 'boolean'},
    searchColumns: ['name', 'externalId', 'email'],
    sortColumn: 'name',
  });
}

export const customerRepository = createPartnerRepository(
  'customers',
  'customer',
);
export const supplierRepository = createPartnerRepository(
  'suppliers',
  'supplier',
);
