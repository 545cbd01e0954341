import {itemRecord} from '@aisleworks/domain/features/items/items.js';
import {memoize, uniq} from 'es-toolkit';
import {selectByKeys} from '../../../database/bulk.js';
import {createReader} from '../../../records/rows.js';

const ITEM_READER = createReader(itemRecord);

const getLockedIds = memoize(() => new Set(), {cache: new WeakMap()});

/** Locks items in id order. Every writer of an item's stock, lots or rental units holds this lock. */
export async function lockItems(trx, itemIds) {
  const rows = await selectByKeys(
    trx,
    `SELECT ${ITEM_READER.columnsSql} FROM items WHERE id IN (?) ORDER BY id FOR UPDATE`,
    uniq(itemIds).sort(),
  );
  rows.forEach(({id}) => getLockedIds(trx).add(id));
  return rows.map(ITEM_READER.readRecord);
}

/** `lockItems` for those of `itemIds` that `trx` has not locked yet. */
export async function ensureItemsLocked(trx, itemIds) {
  await lockItems(
    trx,
    itemIds.filter(id => !getLockedIds(trx).has(id)),
  );
}
