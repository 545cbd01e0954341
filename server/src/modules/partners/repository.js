import {
  customerRecord,
  supplierRecord,
} from '@aisleworks/domain/features/partners/partners.js';
import Repository from '../../records/Repository.js';

const OPTIONS = {
  searchColumns: ['name', 'externalId', 'email'],
  sortColumn: 'name',
};

export const customerRepository = new Repository(customerRecord, OPTIONS);
export const supplierRepository = new Repository(supplierRecord, OPTIONS);
