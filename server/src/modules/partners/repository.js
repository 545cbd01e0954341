import {
  customerRecord,
  supplierRecord,
} from '@aisleworks/domain/features/partners/partners.js';
import Repository from '../../records/Repository.js';

const OPTIONS = {
  searchColumns: ['name', 'externalId', 'email'],
  sortColumn: 'name',
  sorts: {
    name: {},
    externalId: {isNullable: true},
    email: {isNullable: true},
    'address.city': {
      sql: "JSON_VALUE(address, '$.city') COLLATE utf8mb4_unicode_ci",
      isNullable: true,
    },
    createdAt: {},
  },
};

export const customerRepository = new Repository(customerRecord, OPTIONS);
export const supplierRepository = new Repository(supplierRecord, OPTIONS);
