import {createTimestampFilters, defineFilters} from '../../records/filters.js';
import {CUSTOMER_USAGES, SUPPLIER_USAGES} from '../../records/openWork.js';
import {registerRecordRoutes} from '../../records/recordRoutes.js';
import {assertUnique} from '../../records/references.js';
import {
  createRecord,
  deleteRecord,
  updateRecord,
} from '../../records/saveRecords.js';
import {loadPricingNames} from '../pricing/service.js';
import {customerRepository, supplierRepository} from './repository.js';

const UNIQUE_EXTERNAL_ID = {field: 'externalId', label: 'The external ID'};

function registerPartnerCollection(app, repository, permission, usages) {
  registerRecordRoutes(app, {
    path: `/${repository.table}`,
    repository,
    readPermission: permission,
    writePermission: permission,
    inputSchema: repository.inputSchema,
    usages,
    ...defineFilters(createTimestampFilters('created', 'createdAt')),
    async createRecord(trx, user, input) {
      await assertUnique(trx, repository, input, UNIQUE_EXTERNAL_ID);
      return createRecord(trx, user, repository, {
        ...input,
        ...(await loadPricingNames(trx, input)),
      });
    },
    async updateRecord(trx, user, partner, changes) {
      await assertUnique(
        trx,
        repository,
        {...partner, ...changes},
        UNIQUE_EXTERNAL_ID,
      );
      return updateRecord(trx, user, repository, partner, {
        ...changes,
        ...(await loadPricingNames(trx, {...partner, ...changes})),
      });
    },
    deleteRecord: (trx, user, partner) =>
      deleteRecord(trx, user, repository, partner),
  });
}

export default function registerPartnerRoutes(app) {
  registerPartnerCollection(
    app,
    customerRepository,
    'editCustomers',
    CUSTOMER_USAGES,
  );
  registerPartnerCollection(
    app,
    supplierRepository,
    'purchase',
    SUPPLIER_USAGES,
  );
}
