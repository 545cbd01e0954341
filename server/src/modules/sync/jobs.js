import {pruneChanges, sequenceChanges} from '../../records/changeFeed.js';

const FEED_RETENTION_MS = 14 * 24 * 3_600_000;

export default {
  name: 'pruneChangeFeed',
  intervalMs: 3_600_000,
  async run({db}) {
    await sequenceChanges(db);
    await pruneChanges(db, new Date(Date.now() - FEED_RETENTION_MS));
  },
};
