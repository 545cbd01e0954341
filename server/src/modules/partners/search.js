import {createSearchSource} from '../../records/searchSource.js';
import {customerRepository, supplierRepository} from './repository.js';

const columns = ['name', 'externalId', 'email'];

export default [
  createSearchSource({
    repository: customerRepository,
    permission: 'editCustomers',
    columns,
  }),
  createSearchSource({
    repository: supplierRepository,
    permission: 'purchase',
    columns,
  }),
];
