import {createError} from '@aisleworks/domain/common/errors.js';
import {
  getStateAfterAttempt,
  TEST_EVENT_TYPE,
} from '@aisleworks/domain/features/integrations/webhooks.js';
import {pickBy} from 'es-toolkit';
import {runWithLease} from '../../../database/leases.js';
import {runInTransaction} from '../../../database/transactions.js';
import {fetchPage} from '../../../records/paging.js';
import {updateRecord} from '../../../records/saveRecords.js';
import {
  buildDeliveryRow,
  findEndpoint,
  webhookRepository,
} from './repository.js';
import {deliverySchema} from './schemas.js';
import {sendDelivery} from './sendDelivery.js';

const HTTP_GONE = 410;
const MAX_CONCURRENT_REQUESTS = 8;
const MAX_RUN_DURATION_MS = 5000;
const LOG_RETENTION_MS = 30 * 24 * 3_600_000;
const PRUNE_BATCH_SIZE = 5000;

function deactivateWebhook(db, {id, url}) {
  return runInTransaction(db, async trx => {
    const [webhook] = await webhookRepository.findByIds(trx, [id], {
      lock: true,
    });
    if (webhook?.active && webhook.url === url) {
      await updateRecord(trx, null, webhookRepository, webhook, {
        active: false,
      });
    }
  });
}

/** Sends `delivery`, then records the outcome, so that a crash in between causes a repeat. */
async function attemptDelivery({db, config}, endpoint, delivery) {
  const {responseStatus = null, failureReason = null} = await sendDelivery(
    endpoint,
    delivery,
    {
      allowedAddresses: config.WEBHOOK_ALLOWED_ADDRESSES,
    },
  );
  const changes = {
    ...getStateAfterAttempt(delivery, responseStatus, Date.now()),
    lastAttemptAt: new Date(),
    responseStatus,
    failureReason,
  };
  // A failure does not overwrite the outcome of a concurrent resend.
  const {id, attemptCount} = delivery;
  await db('webhook_deliveries')
    .where(changes.status === 'delivered' ? {id} : {id, attemptCount})
    .update(changes);
  if (responseStatus === HTTP_GONE) {
    await deactivateWebhook(db, endpoint);
  }
  return {...delivery, ...changes};
}

function selectDueDeliveries(db, webhookId) {
  return db('webhook_deliveries')
    .where('webhookId', webhookId)
    .where('nextAttemptAt', '<=', new Date());
}

async function deliverToWebhook(app, webhookId) {
  const deadline = Date.now() + MAX_RUN_DURATION_MS;
  while (Date.now() < deadline) {
    const endpoint = await findEndpoint(app.db, webhookId);
    const deliveries = await selectDueDeliveries(app.db, webhookId)
      .orderBy(['nextAttemptAt', 'id'])
      .limit(MAX_CONCURRENT_REQUESTS);
    if (!endpoint?.active || deliveries.length === 0) {
      return;
    }
    await Promise.all(
      deliveries.map(delivery => attemptDelivery(app, endpoint, delivery)),
    );
  }
}

/** Sends what is due. Each webhook has its own lease, so a slow one delays no other. */
export async function sendDueDeliveries(app) {
  const {db} = app;
  const webhookIds = await db('webhooks').where({active: true}).pluck('id');
  await Promise.all(
    webhookIds.map(async id => {
      if (await selectDueDeliveries(db, id).first('id')) {
        await runWithLease(db, `webhook:${id}`, () =>
          deliverToWebhook(app, id),
        );
      }
    }),
  );
}

export async function getDelivery(db, webhookId, id) {
  const delivery = await db('webhook_deliveries')
    .where({id, webhookId})
    .first();
  if (!delivery) {
    throw createError('NOT_FOUND', {label: 'delivery'});
  }
  return delivery;
}

export async function resendDelivery(app, endpoint, deliveryId) {
  return attemptDelivery(
    app,
    endpoint,
    await getDelivery(app.db, endpoint.id, deliveryId),
  );
}

export async function sendTestDelivery(app, endpoint) {
  const event = {
    type: TEST_EVENT_TYPE,
    timestamp: new Date(),
    data: {webhookId: endpoint.id},
  };
  // Stored as failed until the attempt says otherwise, so that the job does not send it too.
  const delivery = {
    ...buildDeliveryRow(endpoint.id, event),
    status: 'failed',
    nextAttemptAt: null,
  };
  await app.db('webhook_deliveries').insert(delivery);
  return attemptDelivery(app, endpoint, delivery);
}

export function listDeliveries(db, webhookId, {status, ...pageQuery}) {
  return fetchPage(
    db('webhook_deliveries')
      .select(Object.keys(deliverySchema.shape))
      .where(pickBy({webhookId, status}, Boolean)),
    {columns: ['id'], direction: 'desc'},
    pageQuery,
  );
}

export async function pruneDeliveries(db) {
  let deletedCount;
  do {
    [{affectedRows: deletedCount}] = await db.raw(
      'DELETE FROM webhook_deliveries WHERE createdAt < ? ORDER BY createdAt, id LIMIT ?',
      [new Date(Date.now() - LOG_RETENTION_MS), PRUNE_BATCH_SIZE],
    );
  } while (deletedCount === PRUNE_BATCH_SIZE);
}
