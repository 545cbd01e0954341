import {getLotId} from '@aisleworks/domain/common/codes.js';
import {insertRows} from '../database/bulk.js';
import {publishChanges} from './changeFeed.js';
import {getRecentCutoff} from './replicaSource.js';

/** Restricts `query` to the finished orders that replicas hold: recently changed or pinned. */
export function whereRecentOrPinned(query) {
  const cutoff = getRecentCutoff();
  query
    .where('updatedAt', '>', cutoff)
    .orWhereIn('id', pins =>
      pins
        .select('recordId')
        .from('replica_pins')
        .where('pinnedAt', '>', cutoff),
    );
}

/** Replicates an old order again, so that its return is validated and queued like any other. */
export async function pinOrder(
  trx,
  {collection},
  {id, warehouseId, pickedStock = []},
) {
  await insertRows(
    trx,
    'replica_pins',
    [{recordId: id, pinnedAt: new Date()}],
    ['pinnedAt'],
  );
  await publishChanges(trx, [
    {warehouseId, collection, id},
    ...pickedStock
      .filter(stock => stock.lotOrSerial)
      .map(stock => ({warehouseId, collection: 'lots', id: getLotId(stock)})),
  ]);
}
