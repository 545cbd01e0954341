import {getLotId} from '@aisleworks/domain/common/codes.js';
import {insertRows, selectByKeys} from '../database/bulk.js';
import {publishChanges} from './changeFeed.js';
import {listWarehouseIds} from './recordWarehouses.js';
import {RETENTIONS} from './replicaRetention.js';

/** Makes devices read the finished `orders` of `collection` again, and the lots that they hold for those. */
export async function republishOrders(trx, collection, orders) {
  const {definition} = RETENTIONS[collection];
  const lots = await selectByKeys(
    trx,
    `SELECT DISTINCT itemId, lotOrSerial FROM sales_order_picked_stock FORCE INDEX (PRIMARY)
     STRAIGHT_JOIN lots FORCE INDEX (PRIMARY) USING (itemId, lotOrSerial)
     WHERE orderId IN (?) AND expiryDate IS NOT NULL`,
    collection === 'salesOrders' ? orders.map(order => order.id) : [],
  );
  await publishChanges(trx, [
    ...orders.flatMap(order =>
      listWarehouseIds(definition, order).map(warehouseId => ({
        warehouseId,
        collection,
        id: order.id,
      })),
    ),
    ...lots.map(lot => ({collection: 'lots', id: getLotId(lot)})),
  ]);
}

/** Replicates an old order again, so that its return is validated and queued like any other. */
export async function pinOrder(trx, {collection}, order) {
  await insertRows(
    trx,
    'replica_pins',
    [{recordId: order.id, pinnedAt: new Date()}],
    ['pinnedAt'],
  );
  await republishOrders(trx, collection, [order]);
}
