import {pruneChanges} from '../../records/changeFeed.js';
import {fanOutEvents} from '../integrations/webhooks/fanOut.js';

const FEED_RETENTION_MS = 14 * 24 * 3_600_000;

export default {
  name: 'pruneChangeFeed',
  intervalMs: 3_600_000,
  async run({db}) {
    // Webhook events are queued first, so that a failing fan-out also stops the pruning.
    await fanOutEvents(db);
    await pruneChanges(db, new Date(Date.now() - FEED_RETENTION_MS));
  },
};
