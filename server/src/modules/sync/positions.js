import {z} from 'zod';
import {selectByKeys} from '../../database/bulk.js';
import {decodeCursor} from '../../records/paging.js';
import {getRecentCutoff} from '../../records/replicaSource.js';

// A feed row's timestamp distinguishes it from a row that reuses its sequence number after the
// database was restored from a backup.
const feedPositionSchema = z.object({
  sequenceNumber: z.int(),
  createdAt: z.number(),
});
const progressSchema = z.object({
  stepIndex: z.int().min(0),
  afterId: z.string().optional(),
});

const positionSchema = z
  .object({
    scope: z.string(),
    loadedAt: z.number(),
    // The last feed row that was read completely.
    feed: feedPositionSchema,
    // Present until the full load has read every collection.
    load: progressSchema.optional(),
    // Present while the changes of the feed rows up to `end` span several pages.
    delta: progressSchema.extend({end: feedPositionSchema}).optional(),
  })
  .nullable()
  .catch(null);

/** Returns the position of `cursor`, or null when it belongs to another `scope` or is too old. */
export function decodePosition(cursor, scope) {
  const position = cursor && decodeCursor(cursor, positionSchema);
  // Finished records age out without a feed row, so an old replica is reloaded to drop them.
  return position?.scope === scope && position.loadedAt >= getRecentCutoff()
    ? position
    : null;
}

export function toFeedPosition({sequenceNumber, createdAt}) {
  return {sequenceNumber, createdAt: createdAt.getTime()};
}

/** Returns `isInFeed(position)`, which is true for those of `positions` whose feed row still exists. */
export async function loadFeedCheck(trx, positions) {
  const rows = await selectByKeys(
    trx,
    'SELECT sequenceNumber, createdAt FROM change_feed WHERE sequenceNumber IN (?)',
    new Set(positions.map(({feed}) => feed.sequenceNumber)),
  );
  const timesByNumber = new Map(
    rows.map(row => [row.sequenceNumber, row.createdAt.getTime()]),
  );
  return ({feed}) => timesByNumber.get(feed.sequenceNumber) === feed.createdAt;
}

export async function createStartPosition(trx, scope) {
  const lastRow = await trx('change_feed')
    .orderBy('sequenceNumber', 'desc')
    .first('sequenceNumber', 'createdAt');
  return {
    scope,
    loadedAt: Date.now(),
    feed: toFeedPosition(lastRow),
    load: {stepIndex: 0},
  };
}
