import {multiplyDecimals} from '@aisleworks/domain/common/decimal.js';
import {formatDate} from '@aisleworks/domain/common/format.js';
import {
  countDuePeriods,
  getInvoicedUntil,
  getNextBillingDate,
  getSubscriptionPeriod,
} from '@aisleworks/domain/features/subscriptions/subscriptions.js';
import {compact, groupBy, memoize, pick} from 'es-toolkit';
import {saveRecords} from '../../records/saveRecords.js';
import {issueInvoices} from '../invoices/service.js';
import {lockItems} from '../ledger/queries/lockItems.js';
import {rentalUnitRepository} from '../rentals/repository.js';
import {applyUnitAction} from '../rentals/service.js';
import {subscriptionRepository} from '../subscriptions/repository.js';

const selectDueSubscriptions = (db, through) =>
  db('subscriptions').where('nextBillingDate', '<=', through);

function buildInvoiceDraft(subscription) {
  const {id, number, serial, billedPeriodCount} = subscription;
  const period = getSubscriptionPeriod(subscription, billedPeriodCount);
  const dates = `${formatDate(period.periodStart)} to ${formatDate(period.periodEnd)}`;
  return {
    ...pick(subscription, ['customerId', 'warehouseId', 'note']),
    ...period,
    sourceKey: `subscription:${id}:${period.periodStart}`,
    sourceType: 'subscription',
    sourceId: id,
    sourceNumber: number,
    lines: subscription.lines.map(line => ({
      ...pick(line, ['itemId', 'qty', 'unitPrice']),
      description: compact([
        line.itemName,
        serial && `serial ${serial}`,
        dates,
      ]).join(', '),
    })),
  };
}

function advancePeriod(subscription) {
  const billedPeriodCount = subscription.billedPeriodCount + 1;
  return {
    ...subscription,
    billedPeriodCount,
    nextBillingDate: getNextBillingDate({...subscription, billedPeriodCount}),
  };
}

/** Moves the `subscriptionEnd` of each subscribed fleet unit forward to its last invoiced day. */
async function renewUnits(trx, user, subscriptions) {
  await lockItems(
    trx,
    subscriptions.map(({serialItemId}) => serialItemId),
  );
  const subscriptionsByUnit = groupBy(
    subscriptions,
    ({serialItemId, serial}) => serialItemId + serial,
  );
  const units = await rentalUnitRepository.findByColumn(
    trx,
    'serial',
    subscriptions.map(({serial}) => serial),
  );
  const changes = units.flatMap(unit => {
    const subscriptionEnd = subscriptionsByUnit[unit.itemId + unit.serial]
      ?.map(getInvoicedUntil)
      .sort()
      .at(-1);
    return subscriptionEnd > (unit.subscriptionEnd ?? '')
      ? {unit, values: {subscriptionEnd}}
      : [];
  });
  await applyUnitAction(trx, user, 'renew', changes);
}

/** See service.js. */
export const SUBSCRIPTION_BILLING = {
  async listDueRows(db, through) {
    const subscriptions = await selectDueSubscriptions(db, through)
      .join('customers', 'customers.id', 'customerId')
      .select(
        'subscriptions.id',
        'number',
        'startDate',
        'intervalMonths',
        'billedPeriodCount',
        'nextBillingDate',
        'cancelDate',
        'total',
        {
          customerName: 'name',
        },
      );
    // Calendar arithmetic dominates, and many subscriptions share a schedule.
    const getDuePeriods = memoize(
      subscription => {
        const invoiceCount = countDuePeriods(subscription, through);
        const {periodEnd} = getSubscriptionPeriod(
          subscription,
          subscription.billedPeriodCount + invoiceCount - 1,
        );
        return {
          invoiceCount,
          periodStart: subscription.nextBillingDate,
          periodEnd,
        };
      },
      {
        getCacheKey: ({
          startDate,
          nextBillingDate,
          intervalMonths,
          cancelDate,
        }) => [startDate, nextBillingDate, intervalMonths, cancelDate].join(),
      },
    );
    return subscriptions.map(subscription => {
      const {id, number, customerName, total} = subscription;
      const periods = getDuePeriods(subscription);
      return {
        id,
        sourceType: 'subscription',
        sourceId: id,
        sourceNumber: number,
        customerName,
        ...periods,
        total: multiplyDecimals(total, periods.invoiceCount),
      };
    });
  },

  listDueIds: (db, through, limit) =>
    selectDueSubscriptions(db, through)
      .orderBy(['nextBillingDate', 'id'])
      .limit(limit)
      .pluck('id'),

  async invoiceNextPeriods(trx, user, ids, through) {
    const subscriptions = (
      await subscriptionRepository.findByIds(trx, ids, {lock: true})
    ).filter(
      ({nextBillingDate}) => nextBillingDate && nextBillingDate <= through,
    );
    const advancedSubscriptions = await saveRecords(
      trx,
      subscriptionRepository,
      subscriptions.map(before => ({
        before,
        after: advancePeriod(before),
        user,
      })),
    );
    await renewUnits(
      trx,
      user,
      advancedSubscriptions.filter(({serial}) => serial),
    );
    return issueInvoices(trx, user, subscriptions.map(buildInvoiceDraft));
  },
};
