import {webhookRecord} from '@aisleworks/domain/features/integrations/webhooks.js';
import {v7 as createUuid} from 'uuid';
import Repository from '../../../records/Repository.js';

/** The signing secret has its own table, so that it reaches neither responses nor history. */
export const webhookRepository = new Repository(webhookRecord, {
  searchColumns: ['name', 'url'],
});

/** Returns `{id, url, active, secret}`, or undefined when the webhook has been deleted. */
export function findEndpoint(db, id) {
  return db('webhooks')
    .join('webhook_secrets', 'webhookId', 'id')
    .where({id})
    .first('id', 'url', 'active', 'secret');
}

/** The body is stored as text, so that every attempt sends the same bytes. */
export function buildDeliveryRow(webhookId, {type, timestamp, data}) {
  const now = new Date();
  return {
    id: createUuid(),
    webhookId,
    eventType: type,
    body: JSON.stringify({type, timestamp, data}),
    status: 'pending',
    attemptCount: 0,
    createdAt: now,
    nextAttemptAt: now,
  };
}
