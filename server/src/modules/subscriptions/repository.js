import {subscriptionRecord} from '@aisleworks/domain/features/subscriptions/subscriptions.js';
import Repository from '../../records/Repository.js';

export const subscriptionRepository = new Repository(subscriptionRecord, {
  children: {
    lines: {
      table: 'subscription_lines',
      parentColumn: 'subscriptionId',
      historyLabel: 'sku',
    },
  },
  searchColumns: ['number', 'customerName', 'serial'],
  sorts: {
    number: {},
    customerName: {},
    status: {},
    startDate: {},
    intervalMonths: {},
    nextBillingDate: {isNullable: true},
    total: {},
    createdAt: {},
  },
});
