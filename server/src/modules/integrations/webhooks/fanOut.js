import {chunk} from 'es-toolkit';
import {insertRows} from '../../../database/bulk.js';
import {lockCounter, setCounter} from '../../../database/counters.js';
import {runInTransaction} from '../../../database/transactions.js';
import {
  getLastSequenceNumber,
  sequenceChanges,
} from '../../../records/changeFeed.js';
import {buildPublicEvents} from './events.js';
import {buildDeliveryRow, webhookRepository} from './repository.js';

const POSITION_COUNTER = 'webhookFeedPosition';
const FEED_ROWS_PER_BATCH = 25;

// Keeps a statement below MariaDB's default max_allowed_packet of 16 MB.
const MAX_STATEMENT_LENGTH = 4_000_000;

async function insertDeliveries(trx, webhook, events) {
  const rows = events
    .filter(
      ({type, timestamp}) =>
        webhook.eventTypes.includes(type) && timestamp >= webhook.createdAt,
    )
    .map(event => buildDeliveryRow(webhook.id, event));
  const maxBodyLength = rows.reduce(
    (length, row) => Math.max(length, row.body.length),
    1,
  );
  for (const part of chunk(
    rows,
    Math.ceil(MAX_STATEMENT_LENGTH / maxBodyLength),
  )) {
    await insertRows(trx, 'webhook_deliveries', part);
  }
}

function listFeedEvents({events, warehouseId, createdAt}) {
  const timestamp = createdAt.toISOString();
  return JSON.parse(events).map(event => ({...event, warehouseId, timestamp}));
}

/** Returns true when the feed may have more rows. */
async function fanOutBatch(trx) {
  const position = await lockCounter(trx, POSITION_COUNTER);
  const lastNumber = await getLastSequenceNumber(trx);
  if (lastNumber <= position) {
    return false;
  }
  // The shared lock keeps a webhook from being deleted before its deliveries are inserted.
  const webhooks = await webhookRepository.findWhere(trx, query =>
    query.where({active: true}).forShare(),
  );
  const feedRows =
    webhooks.length === 0
      ? []
      : await trx('change_feed')
          .select('sequenceNumber', 'warehouseId', 'events', 'createdAt')
          .whereBetween('sequenceNumber', [position + 1, lastNumber])
          .whereNotNull('events')
          .orderBy('sequenceNumber')
          .limit(FEED_ROWS_PER_BATCH);
  const events = await buildPublicEvents(trx, feedRows.flatMap(listFeedEvents));
  for (const webhook of webhooks) {
    await insertDeliveries(trx, webhook, events);
  }
  const hasMore = feedRows.length === FEED_ROWS_PER_BATCH;
  await setCounter(
    trx,
    POSITION_COUNTER,
    hasMore ? feedRows.at(-1).sequenceNumber : lastNumber,
  );
  return hasMore;
}

/**
 * Queues a delivery for each new event and each active webhook that subscribes to it. Deliveries
 * commit together with the feed position, so an event is queued exactly once.
 */
export async function fanOutEvents(db) {
  await sequenceChanges(db);
  let hasMore = true;
  while (hasMore) {
    hasMore = await runInTransaction(db, fanOutBatch);
  }
}
