import {randomBytes} from 'node:crypto';
import {createError, defineErrors} from '@aisleworks/domain/common/errors.js';
import {insertRows} from '../../../database/bulk.js';
import {createRecord} from '../../../records/saveRecords.js';
import {findEndpoint, webhookRepository} from './repository.js';
import {resolveTarget} from './targets.js';

const createWebhookError = defineErrors({
  WEBHOOK_ADDRESS_REFUSED: [
    422,
    'This address is on a private network. Use a public one, or ask the server’s administrator to allow it.',
  ],
});

/** A host that does not resolve yet is accepted, because every attempt checks it again. */
export async function assertTargetAllowed(url, allowedAddresses) {
  const {failureReason} = await resolveTarget(url, allowedAddresses);
  if (failureReason === 'addressRefused') {
    throw createWebhookError('WEBHOOK_ADDRESS_REFUSED', {field: 'url'});
  }
}

export async function getEndpoint(db, id) {
  const endpoint = await findEndpoint(db, id);
  if (!endpoint) {
    throw createError('NOT_FOUND', {label: webhookRepository.label});
  }
  return endpoint;
}

/** Stores a new signing secret in place of any earlier one, and returns `{secret}`. */
export async function generateSecret(db, webhookId) {
  const secret = `whsec_${randomBytes(32).toString('base64')}`;
  await insertRows(db, 'webhook_secrets', [{webhookId, secret}], ['secret']);
  return {secret};
}

export async function createWebhook(trx, user, input) {
  const webhook = await createRecord(trx, user, webhookRepository, {
    active: true,
    ...input,
  });
  await generateSecret(trx, webhook.id);
  return webhook;
}

export async function addDeliveryCounts(db, webhooks) {
  const rows = await db('webhook_deliveries')
    .select('webhookId', 'status')
    .count({deliveryCount: '*'})
    .whereIn(
      'webhookId',
      webhooks.map(webhook => webhook.id),
    )
    .whereIn('status', ['pending', 'failed'])
    .groupBy('webhookId', 'status');
  const counts = new Map(
    rows.map(row => [row.webhookId + row.status, row.deliveryCount]),
  );
  return webhooks.map(webhook => ({
    ...webhook,
    pendingCount: counts.get(`${webhook.id}pending`) ?? 0,
    failedCount: counts.get(`${webhook.id}failed`) ?? 0,
  }));
}
