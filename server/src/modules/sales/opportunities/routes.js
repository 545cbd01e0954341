import {createRecordSchema} from '@aisleworks/domain/common/fields.js';
import {hasPermission} from '@aisleworks/domain/common/roles.js';
import {
  assertOpportunityAccess,
  getOpportunityStatus,
  OPPORTUNITY_STATUSES,
  opportunityInputSchema,
  opportunityLineSchema,
} from '@aisleworks/domain/features/sales/opportunities.js';
import {z} from 'zod';
import {
  CODE_FILTER,
  createEnumFilter,
  createTimestampFilters,
  defineFilters,
  ID_FILTER,
} from '../../../records/filters.js';
import {registerRecordRoutes} from '../../../records/recordRoutes.js';
import {deleteRecord} from '../../../records/saveRecords.js';
import {opportunityRepository} from './repository.js';
import {createOpportunity, updateOpportunity} from './service.js';

const opportunitySchema = createRecordSchema(opportunityInputSchema, {
  status: z.enum(OPPORTUNITY_STATUSES),
  amount: z.number(),
  customerName: z.string(),
  ownerName: z.string().nullable(),
  lines: z.array(opportunityLineSchema.extend({sku: z.string()}).loose()),
});

const {filterShape, applyFilters} = defineFilters({
  status: createEnumFilter(OPPORTUNITY_STATUSES),
  customerId: ID_FILTER,
  ownerId: ID_FILTER,
  stage: CODE_FILTER,
  ...createTimestampFilters('created', 'createdAt'),
});

export default function registerOpportunityRoutes(app) {
  registerRecordRoutes(app, {
    path: '/opportunities',
    repository: opportunityRepository,
    readPermission: 'sell',
    writePermission: 'sell',
    inputSchema: opportunityInputSchema,
    recordSchema: opportunitySchema,
    filterShape,
    applyFilters(query, filters, user) {
      applyFilters(query, filters);
      if (!hasPermission(user, 'audit')) {
        query.where({ownerId: user.id});
      }
    },
    assertAccess: assertOpportunityAccess,
    presentRecords: (connection, user, records) =>
      records.map(record => ({
        ...record,
        status: getOpportunityStatus(record),
      })),
    createRecord: createOpportunity,
    updateRecord: updateOpportunity,
    deleteRecord: (trx, user, record) =>
      deleteRecord(trx, user, opportunityRepository, record),
  });
}
