// `short_items` indexes each warehouse's shortfall list, as of the change feed position and the date
// in `short_item_cursors`. It is a cache: deleting a cursor makes the next refresh rebuild it.
import {foldCase, parseLotId} from '@aisleworks/domain/common/codes.js';
import {
  calculateShortfall,
  isDraftable,
} from '@aisleworks/domain/features/planning/shortfall.js';
import {memoize, Mutex} from 'es-toolkit';
import {insertRows, queryInChunks} from '../../database/bulk.js';
import {runInTransaction} from '../../database/transactions.js';
import {
  getLastSequenceNumber,
  readChangedIds,
  sequenceChanges,
} from '../../records/changeFeed.js';
import {selectShortPositions} from './repository.js';

/** About 50,000 ids. With more, one query over all items is faster than a query per chunk. */
const MAX_INCREMENTAL_FEED_BYTES = 2_000_000;

async function lockCursor(trx, warehouseId) {
  await trx('short_item_cursors')
    .insert({warehouseId})
    .onConflict('warehouseId')
    .merge(['warehouseId']);
  return trx('short_item_cursors').where({warehouseId}).first();
}

/** Returns the items whose position can differ between two cursors, or null when any item's can. */
async function listAffectedItemIds(trx, previousCursor, nextCursor) {
  if (previousCursor.sequenceNumber === null) {
    return null;
  }
  const applyRange = query =>
    query
      .where('sequenceNumber', '>', previousCursor.sequenceNumber)
      .where('sequenceNumber', '<=', nextCursor.sequenceNumber);
  const isPruned = !(await trx('change_feed')
    .where({sequenceNumber: previousCursor.sequenceNumber})
    .first('id'));
  const {byteCount} = await trx('change_feed')
    .modify(applyRange)
    .first(trx.raw('SUM(LENGTH(changedIds)) AS byteCount'));
  if (isPruned || byteCount > MAX_INCREMENTAL_FEED_BYTES) {
    return null;
  }
  const getChangedIds = await readChangedIds(trx, applyRange);
  // A deletion can make another warehouse the first, in which every item's reorder point applies.
  if (getChangedIds('warehouses').size > 0) {
    return null;
  }
  const [earlierDate, laterDate] = [
    previousCursor.today,
    nextCursor.today,
  ].sort();
  return new Set([
    ...getChangedIds('plannedItems'),
    ...[...getChangedIds('balances'), ...getChangedIds('lots')].map(
      id => parseLotId(id).itemId,
    ),
    ...(await queryInChunks(getChangedIds('suppliers'), ids =>
      trx('items').whereIn('supplierId', ids).pluck('id'),
    )),
    ...(await trx('lots')
      .where('expiryDate', '>=', earlierDate)
      .where('expiryDate', '<', laterDate)
      .pluck('itemId')),
  ]);
}

/** Replaces the rows of `itemIds`, by default of all items. */
async function recalculateItems(trx, scope, itemIds) {
  const {warehouseId} = scope;
  const positions = await trx
    .from(selectShortPositions(trx, scope, itemIds).as('short'))
    .joinRaw('STRAIGHT_JOIN items ON items.id = itemId')
    .select('short.*', 'name', 'barcode');
  await trx('short_items')
    .where({warehouseId})
    .modify(query => itemIds && query.whereIn('itemId', itemIds))
    .delete();
  const rows = positions.map(position => {
    const {itemId, sku, name, barcode} = position;
    const row = calculateShortfall(position);
    return {
      warehouseId,
      itemId,
      sortKey: foldCase(sku),
      sku,
      name,
      barcode,
      supplyType: row.supplyType,
      shortfall: row.shortfall,
      suggestedQty: row.suggestedQty,
      isDraftable: isDraftable(row),
    };
  });
  await insertRows(trx, 'short_items', rows);
}

async function applyFeedChanges(db, scope) {
  const {warehouseId, today} = scope;
  await sequenceChanges(db);
  await runInTransaction(db, async trx => {
    const previousCursor = await lockCursor(trx, warehouseId);
    const nextCursor = {
      sequenceNumber: await getLastSequenceNumber(trx),
      today,
    };
    const itemIds = await listAffectedItemIds(trx, previousCursor, nextCursor);
    await (itemIds
      ? queryInChunks(itemIds, ids => recalculateItems(trx, scope, ids))
      : recalculateItems(trx, scope));
    await trx('short_item_cursors').where({warehouseId}).update(nextCursor);
  });
}

/** Callers wait here instead of for the cursor's row lock, where each would hold a connection. */
const getWarehouseMutex = memoize(() => new Mutex());

/** Applies every change that was committed before this call to the `short_items` of `scope`. */
export async function refreshShortItems(db, scope) {
  const mutex = getWarehouseMutex(scope.warehouseId);
  await mutex.acquire();
  try {
    await applyFeedChanges(db, scope);
  } finally {
    mutex.release();
  }
}

export function selectShortItems(db, {warehouseId}) {
  return db('short_items').where({warehouseId});
}
