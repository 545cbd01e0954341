import {z} from 'zod';
import {defineRecord} from '../../common/defineRecord.js';
import {createTextField, nameField} from '../../common/fields.js';

export const EVENT_TYPES = [
  'salesOrder.statusChanged',
  'purchaseOrder.statusChanged',
  'workOrder.statusChanged',
  'transferOrder.statusChanged',
  'quote.statusChanged',
  'receipt.posted',
  'shipment.posted',
  'stock.changed',
  'rental.checkedOut',
  'rental.checkedIn',
];
export const TEST_EVENT_TYPE = 'webhook.test';

export const DELIVERY_STATUSES = ['pending', 'delivered', 'failed'];

/** Why an attempt got no HTTP response. */
export const FAILURE_REASONS = [
  'addressRefused',
  'hostNotFound',
  'connectionFailed',
  'timeout',
];

/** The delay after each failed attempt: 5 s, 30 s, 5 min, 30 min, 2 h, 5 h, 10 h, 24 h, 24 h. */
const RETRY_DELAYS_SECONDS = [
  5, 30, 300, 1800, 7200, 18_000, 36_000, 86_400, 86_400,
];

const URL_MESSAGE = 'Enter a full address that starts with https://.';

export const webhookRecord = defineRecord({
  collection: 'webhooks',
  label: 'webhook',
  fields: {
    name: {schema: nameField},
    url: {
      schema: createTextField(2000)
        .regex(/^https?:\/\/[^\s/\\]\S*$/i, URL_MESSAGE)
        .refine(
          url => !/^\w+:\/\/[^/?#]*@/.test(url),
          'Leave the user name and password out of the address.',
        )
        .pipe(z.url(URL_MESSAGE)),
    },
    eventTypes: {
      type: 'json',
      schema: z
        .array(z.enum(EVENT_TYPES))
        .min(1, 'Choose at least one event.')
        .max(EVENT_TYPES.length),
    },
    active: {schema: z.boolean().optional(), type: 'boolean'},
  },
});

export const webhookInputSchema = webhookRecord.inputSchema;

export function isSuccessStatus(responseStatus) {
  return responseStatus >= 200 && responseStatus < 300;
}

/**
 * Returns a delivery's new state after an attempt that ended at `nowMs` with `responseStatus`.
 * A failed resend does not undo an earlier success.
 */
export function getStateAfterAttempt(delivery, responseStatus, nowMs) {
  const attemptCount = delivery.attemptCount + 1;
  if (delivery.status === 'delivered' || isSuccessStatus(responseStatus)) {
    return {status: 'delivered', attemptCount, nextAttemptAt: null};
  }
  const delaySeconds =
    delivery.eventType !== TEST_EVENT_TYPE &&
    RETRY_DELAYS_SECONDS[delivery.attemptCount];
  return {
    status: delaySeconds ? 'pending' : 'failed',
    attemptCount,
    nextAttemptAt: delaySeconds ? new Date(nowMs + delaySeconds * 1000) : null,
  };
}
