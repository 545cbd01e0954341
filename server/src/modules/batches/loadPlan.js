import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {indexRecords} from '@aisleworks/domain/common/indexRecords.js';
import {createBinAssigner} from '@aisleworks/domain/features/batches/assignedStock.js';
import {
  getUrgency,
  OPEN_BATCH_STATUSES,
} from '@aisleworks/domain/features/batches/pickBatches.js';
import {buildWarehouseMap} from '@aisleworks/domain/features/warehouses/warehouseMap.js';
import {sumBy} from 'es-toolkit';
import {queryInChunks, selectByKeys} from '../../database/bulk.js';
import {mapInSlices} from '../../mapInSlices.js';
import {pickBatchRepository} from '../fulfilment/repository.js';
import {findReservations} from '../ledger/queries/reservations.js';
import {binRepository} from '../warehouses/bins/repository.js';
import {loadPickableStock} from './loadPickableStock.js';
import {selectPlannableOrders} from './repository.js';

/** Other requests are served between chunks of this many orders. */
const ORDERS_PER_CHUNK = 200;

function findReservedStock(db, orderIds) {
  return queryInChunks(
    orderIds,
    ids =>
      findReservations(db, query =>
        query.whereIn('refId', ids).where('qty', '>', 0),
      ),
    ORDERS_PER_CHUNK,
  );
}

/** Returns `isFlagged({itemId, binId})`: a picker found the item short there, and nobody has checked the bin. */
async function loadShortFlags(db, warehouseId) {
  const rows = await db('stock_exceptions')
    .where({warehouseId, status: 'open', kind: 'shortPick'})
    .select('itemId', 'details');
  const keys = new Set(
    rows.map(({itemId, details}) => itemId + JSON.parse(details).binId),
  );
  return ({itemId, binId}) => keys.has(itemId + binId);
}

/** Returns the stock of `itemIds`, with the open batches and the reservations of their orders. */
async function loadAssignableStock(db, warehouseId, itemIds) {
  const state = await loadPickableStock(db, warehouseId, itemIds);
  const pickBatches = await pickBatchRepository.findWhere(db, query =>
    query.where({warehouseId}).whereIn('status', OPEN_BATCH_STATUSES),
  );
  const reservations = await findReservedStock(
    db,
    pickBatches.flatMap(batch =>
      batch.pendingOrders.map(({orderId}) => orderId),
    ),
  );
  state.putAll({pickBatches, reservations});
  return state;
}

/**
 * Returns the `layout` and `orders` for the planner, and the `linesByOrderId` that it assigned to bins. It takes
 * the first `maxCount` plannable orders, of `orderIds` if given.
 */
export async function loadPlan(db, warehouse, {orderIds, maxCount}) {
  const {id: warehouseId, timeZone} = warehouse;
  const today = getDateInZone(Date.now(), timeZone);
  const candidates = await selectPlannableOrders(db, warehouseId)
    .modify(query => orderIds && query.whereIn('id', orderIds))
    .limit(maxCount);
  const reservations = await findReservedStock(
    db,
    candidates.map(({id}) => id),
  );
  const reservationsByOrderId = indexRecords(reservations, ({refId}) => refId);
  const itemIds = new Set(reservations.map(({itemId}) => itemId));
  const items = await selectByKeys(
    db,
    'SELECT id, weightKg FROM items WHERE id IN (?)',
    itemIds,
  );
  const weightsByItemId = new Map(
    items.map(({id, weightKg}) => [id, weightKg ?? 0]),
  );
  const {layout, locationsByBinId} = buildWarehouseMap(
    await binRepository.findWhere(db, query => query.where({warehouseId})),
    warehouse.layout,
  );
  const assignBins = createBinAssigner(
    await loadAssignableStock(db, warehouseId, itemIds),
    today,
    await loadShortFlags(db, warehouseId),
  );

  const orders = [];
  const linesByOrderId = new Map();
  await mapInSlices(candidates, order => {
    const lines = reservationsByOrderId.get(order.id).flatMap(assignBins);
    if (
      lines.length > 0 &&
      (!order.shipComplete ||
        sumDecimals(lines) === sumDecimals(reservationsByOrderId.get(order.id)))
    ) {
      linesByOrderId.set(order.id, lines);
      orders.push({
        id: order.id,
        urgency: getUrgency(order, today),
        stops: lines.map(line => locationsByBinId.get(line.binId)),
        qty: sumDecimals(lines),
        weightKg: sumBy(
          lines,
          line => line.qty * weightsByItemId.get(line.itemId),
        ),
      });
    }
  });
  return {layout, orders, linesByOrderId};
}
