import {queryInChunks} from '../../../database/bulk.js';

/** Returns the opening stock entries of `itemIds` in all warehouses, each item's in posting order. */
export function findOpeningEntries(db, itemIds) {
  return queryInChunks(itemIds, ids =>
    db('ledger_entries')
      .select(
        'itemId',
        db.raw("NULLIF(lotOrSerial, '') AS lotOrSerial"),
        'warehouseId',
        'fromBinId',
        'toBinId',
        'qty',
        'unitCost',
      )
      .whereIn('itemId', ids)
      .where({category: 'opening'})
      .orderBy('id'),
  );
}

/** Returns the Set of those `itemIds` that have an entry other than opening stock. */
export async function findMovedItemIds(db, itemIds) {
  return new Set(
    await queryInChunks(itemIds, ids =>
      db('ledger_entries')
        .distinct()
        .whereIn('itemId', ids)
        .whereNot({category: 'opening'})
        .pluck('itemId'),
    ),
  );
}
