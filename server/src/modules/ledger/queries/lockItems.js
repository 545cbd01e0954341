import {itemRecord} from '@aisleworks/domain/features/items/items.js';
import {uniq} from 'es-toolkit';
import {queryInChunks} from '../../../database/bulk.js';
import {lockRows} from '../../../database/rowLocks.js';
import {runSql} from '../../../database/runSql.js';
import {memoizeByTransaction} from '../../../database/transactionStates.js';
import {createReader} from '../../../records/rows.js';

const ITEM_READER = createReader(itemRecord);

/** By the id of each item that a transaction has locked, whether it has lots or serials. */
const getTrackingFlags = memoizeByTransaction(() => new Map());

export function isLockedItemTracked(trx, itemId) {
  return getTrackingFlags(trx).get(itemId);
}

const selectItems = (db, ids, lockSql = '') =>
  runSql(
    db,
    `SELECT ${ITEM_READER.columnsSql} FROM items WHERE id IN (?) ${lockSql}`,
    [ids],
  );

/** Returns items without their lookups and barcodes. */
export async function findItems(db, itemIds) {
  const rows = await queryInChunks(uniq(itemIds), ids => selectItems(db, ids));
  return rows.map(ITEM_READER.readRecord);
}

/** `findItems`, locking them in id order. Every writer of an item's stock, lots or rental units holds this lock. */
export async function lockItems(trx, itemIds) {
  const rows = await queryInChunks(uniq(itemIds).sort(), ids =>
    lockRows(trx, 'items', ids, lockSql => selectItems(trx, ids, lockSql)),
  );
  // On a pool, the locks have ended with their statement.
  if (trx.isTransaction) {
    const trackingFlags = getTrackingFlags(trx);
    rows.forEach(({id, tracking}) =>
      trackingFlags.set(id, tracking !== 'none'),
    );
  }
  return rows.map(ITEM_READER.readRecord);
}

/** `lockItems` for those of `itemIds` that `trx` has not locked yet. */
export async function ensureItemsLocked(trx, itemIds) {
  await lockItems(
    trx,
    itemIds.filter(id => !getTrackingFlags(trx).has(id)),
  );
}
