import {foldCase} from '@aisleworks/domain/common/codes.js';
import RecordStore from '@aisleworks/domain/common/RecordStore.js';
import {listUnreturnedShipments} from '@aisleworks/domain/features/serials/shippedSerials.js';
import {uniq} from 'es-toolkit';
import {queryInChunks} from '../../database/bulk.js';
import {findLotFlows} from '../ledger/queries/lotFlows.js';
import {salesOrderRepository} from '../sales/orders/repository.js';

/** Returns the sales orders that shipped any of `lots`, except those that `state` already holds. */
export async function findShippingOrders(db, lots, state) {
  const flows = await findLotFlows(db, lots);
  const orderIds = flows
    .filter(
      ({category, refId}) =>
        category === 'sale' && !state?.get('salesOrders', refId),
    )
    .map(flow => flow.refId);
  return salesOrderRepository.findByIds(db, uniq(orderIds));
}

/** Returns every serial ever recorded as one of `codes`, with the `orderNumber` that a customer holds it on. */
export async function findSerials(db, codes) {
  const serials = await queryInChunks(uniq(codes.map(foldCase)), part =>
    db('lots')
      .select('itemId', 'lotOrSerial')
      .join('items', 'items.id', 'itemId')
      .where({tracking: 'serial'})
      .whereIn('foldedCode', part),
  );
  const state = RecordStore.from({
    salesOrders: await findShippingOrders(db, serials),
  });
  return serials.map(serial => ({
    ...serial,
    orderNumber:
      listUnreturnedShipments(state, serial.lotOrSerial).find(
        ({itemId}) => itemId === serial.itemId,
      )?.orderNumber ?? null,
  }));
}
