import {createRecordSchema, idField} from '@aisleworks/domain/common/fields.js';
import {
  getInvoicedUntil,
  SUBSCRIPTION_STATUSES,
  subscriptionInputSchema,
} from '@aisleworks/domain/features/subscriptions/subscriptions.js';
import {z} from 'zod';
import {
  CODE_FILTER,
  createEnumFilter,
  createLineItemFilter,
  defineFilters,
  ID_FILTER,
} from '../../records/filters.js';
import {registerRecordRoutes} from '../../records/recordRoutes.js';
import {subscriptionRepository} from './repository.js';
import {
  cancelSubscription,
  createSubscription,
  updateSubscription,
  waiveDuePeriods,
} from './service.js';

export default function registerSubscriptionRoutes(app) {
  registerRecordRoutes(app, {
    path: '/subscriptions',
    repository: subscriptionRepository,
    readPermission: 'sell',
    writePermission: 'sell',
    inputSchema: subscriptionInputSchema,
    recordSchema: createRecordSchema(subscriptionInputSchema, {
      number: z.string(),
      status: z.enum(SUBSCRIPTION_STATUSES),
      customerName: z.string(),
      total: z.number(),
      nextBillingDate: z.string().nullable(),
      cancelDate: z.string().nullish(),
      invoicedUntil: z.string().nullable(),
      lines: z.array(
        z.looseObject({
          id: idField,
          itemId: idField,
          sku: z.string(),
          qty: z.number(),
          unitPrice: z.number(),
        }),
      ),
    }),
    ...defineFilters({
      status: createEnumFilter(SUBSCRIPTION_STATUSES),
      customerId: ID_FILTER,
      serial: CODE_FILTER,
      itemId: createLineItemFilter(subscriptionRepository),
    }),
    presentRecords: (db, user, subscriptions) =>
      subscriptions.map(subscription => ({
        ...subscription,
        invoicedUntil: getInvoicedUntil(subscription),
      })),
    createRecord: createSubscription,
    updateRecord: updateSubscription,
    actions: {cancel: {run: cancelSubscription}, waive: {run: waiveDuePeriods}},
  });
}
