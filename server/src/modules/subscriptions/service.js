import {foldCase} from '@aisleworks/domain/common/codes.js';
import {calculateTotal} from '@aisleworks/domain/common/decimal.js';
import {assertStatus} from '@aisleworks/domain/common/errors.js';
import {createRentalError} from '@aisleworks/domain/features/rentals/errors.js';
import {assertTotalInRange} from '@aisleworks/domain/features/sales/totals.js';
import {
  createSubscriptionError,
  getNextBillingDate,
  SCHEDULE_FIELDS,
  subscriptionRecord,
} from '@aisleworks/domain/features/subscriptions/subscriptions.js';
import {compact, uniqBy} from 'es-toolkit';
import {
  allocateDocumentNumber,
  loadReference,
} from '../../records/references.js';
import {createRecord, updateRecord} from '../../records/saveRecords.js';
import {buildItemLines} from '../items/lines.js';
import {customerRepository} from '../partners/repository.js';
import {loadSalesPricing} from '../pricing/service.js';
import {loadWarehouseScope} from '../warehouses/scope.js';
import {subscriptionRepository} from './repository.js';

/** Returns the stored spelling and the item of `serial`. `serialItemId` decides between items that share it. */
async function resolveSerial(trx, {serial, serialItemId}) {
  if (!serial) {
    return {serial: null, serialItemId: null, serialItemName: null};
  }
  const matches = await trx('lots')
    .join('items', 'items.id', 'itemId')
    .select({
      serial: 'lotOrSerial',
      serialItemId: 'itemId',
      serialItemName: 'name',
    })
    .where({tracking: 'serial', foldedCode: foldCase(serial)})
    .where(serialItemId ? {itemId: serialItemId} : {});
  const details = {field: 'serial', serial};
  if (matches.length === 0) {
    throw createSubscriptionError('UNKNOWN_SUBSCRIPTION_SERIAL', details);
  }
  if (uniqBy(matches, match => match.serialItemId).length > 1) {
    throw createRentalError('AMBIGUOUS_SERIAL', details);
  }
  return matches[0];
}

async function buildSubscription(trx, before, changes) {
  const input = {...subscriptionRecord.defaults, ...before, ...changes};
  const customer = await loadReference(
    trx,
    customerRepository,
    input.customerId,
    'customerId',
    {
      allowDeleted: input.customerId === before?.customerId,
    },
  );
  const {getUnitPrice} = await loadSalesPricing(
    trx,
    input.lines.map(line => line.itemId),
    compact([customer.priceListId]),
  );
  const lines = await buildItemLines(trx, subscriptionRepository, {
    lines: input.lines,
    previousLines: before?.lines,
    allowsServices: true,
    getDefaults: (line, item, previousLine) => ({
      unitPrice:
        line.unitPrice ??
        previousLine?.unitPrice ??
        getUnitPrice(customer, line),
    }),
  });
  assertTotalInRange(lines);
  return {
    ...input,
    ...(await resolveSerial(trx, changes.serial ? changes : input)),
    customerName: customer.name,
    lines,
    total: calculateTotal(lines),
    nextBillingDate: getNextBillingDate(input),
  };
}

export async function createSubscription(trx, user, input) {
  return createRecord(trx, user, subscriptionRepository, {
    ...(await buildSubscription(trx, null, input)),
    number: await allocateDocumentNumber(trx, subscriptionRepository),
  });
}

/** Changed lines apply from the next period that is invoiced. */
export async function updateSubscription(trx, user, subscription, changes) {
  assertStatus(subscription, ['active']);
  const field = SCHEDULE_FIELDS.find(
    name => name in changes && changes[name] !== subscription[name],
  );
  if (field && subscription.billedPeriodCount > 0) {
    throw createSubscriptionError('SUBSCRIPTION_BILLED', {
      field,
      number: subscription.number,
    });
  }
  return updateRecord(
    trx,
    user,
    subscriptionRepository,
    subscription,
    await buildSubscription(trx, subscription, changes),
  );
}

/** The periods that have started by the warehouse's today stay due. */
export async function cancelSubscription(trx, user, subscription) {
  assertStatus(subscription, ['active']);
  const {today: cancelDate} = await loadWarehouseScope(
    trx,
    user,
    subscription.warehouseId,
  );
  return updateRecord(trx, user, subscriptionRepository, subscription, {
    status: 'cancelled',
    cancelDate,
    nextBillingDate: getNextBillingDate({...subscription, cancelDate}),
  });
}

/** Excludes the remaining periods of the cancelled `subscription` from billing runs. */
export function waiveDuePeriods(trx, user, subscription) {
  assertStatus(subscription, ['cancelled']);
  return updateRecord(trx, user, subscriptionRepository, subscription, {
    nextBillingDate: null,
  });
}
