import {addDecimals} from '@aisleworks/domain/common/decimal.js';
import {indexRecords} from '@aisleworks/domain/common/indexRecords.js';
import {skipSupply} from '@aisleworks/domain/features/reservations/promises.js';
import {
  getQtyWaiting,
  getReservationId,
  LAST_SORT_KEY,
} from '@aisleworks/domain/ledger/reservations.js';
import {keyBy, sortBy} from 'es-toolkit';
import {queryInChunks} from '../../database/bulk.js';
import {runSql} from '../../database/runSql.js';
import {
  findOrderReservations,
  findReservationsByKey,
} from '../ledger/queries/reservations.js';
import {listWarehouseScopes} from '../warehouses/scope.js';
import {listArrivals} from './arrivals.js';
import {loadItemFigures} from './itemFigures.js';

const POSITIONS_PER_STATEMENT = 200;

/** Returns, for each of `positions`, the quantity that the orders ahead wait for. Each queue is read once. */
async function sumWaitingQty(db, warehouseId, positions) {
  const ranges = sortBy(positions, ['itemId', 'sortKey']).map(
    (position, index, sorted) => ({
      position,
      previous:
        sorted[index - 1]?.itemId === position.itemId && sorted[index - 1],
    }),
  );
  const rows = await queryInChunks(
    ranges.entries(),
    part =>
      runSql(
        db,
        part
          .map(
            ([
              index,
            ]) => `SELECT ${index} AS rangeIndex, SUM(qtyNeeded - qty) AS qty FROM reservations
              WHERE itemId = ? AND warehouseId = ? AND sortKey >= ? AND sortKey < ?`,
          )
          .join(' UNION ALL '),
        part.flatMap(([, {position, previous}]) => [
          position.itemId,
          warehouseId,
          previous ? previous.sortKey : '',
          position.sortKey,
        ]),
      ),
    POSITIONS_PER_STATEMENT,
  );

  const qtyByPosition = new Map();
  for (const {rangeIndex, qty} of sortBy(rows, ['rangeIndex'])) {
    const {position, previous} = ranges[rangeIndex];
    qtyByPosition.set(
      position,
      addDecimals(qtyByPosition.get(previous) ?? 0, qty ?? 0),
    );
  }
  return qtyByPosition;
}

/**
 * Returns `getSupply(position)` for `positions` (`[{itemId, sortKey}]`) in the queues of one warehouse: the
 * arrivals, as `[{date, qty}]`, that the orders ahead do not wait for.
 */
async function loadSupply(db, scope, positions) {
  const arrivalsByItemId = indexRecords(
    await listArrivals(db, scope, new Set(positions.map(({itemId}) => itemId))),
    arrival => arrival.itemId,
  );
  const aheadQtyByPosition = await sumWaitingQty(
    db,
    scope.warehouseId,
    positions.filter(({itemId}) => arrivalsByItemId.has(itemId)),
  );
  return position =>
    aheadQtyByPosition.has(position)
      ? skipSupply(
          arrivalsByItemId.get(position.itemId),
          aheadQtyByPosition.get(position),
        ).map(({date, qty}) => ({date, qty}))
      : [];
}

/**
 * Returns `getOutlook(order, itemId)` for `listLinePromises`, for what stored `orders` have still to take.
 * It also has `qtyWithdrawn` and the warehouse's `today`. A caller that has the orders' reservations passes them.
 */
export async function loadOrderOutlooks(db, orders, knownReservations) {
  const [reservations, scopes] = await Promise.all([
    knownReservations ??
      findReservationsByKey(
        db,
        'refId',
        orders.map(order => order.id),
      ),
    orders.length > 0 ? listWarehouseScopes(db) : [],
  ]);
  const reservationsById = keyBy(reservations, ({id}) => id);
  const scopesById = {};
  for (const scope of scopes) {
    const positions = reservations.filter(
      row => row.warehouseId === scope.warehouseId && getQtyWaiting(row) > 0,
    );
    scopesById[scope.warehouseId] = {
      ...scope,
      getSupply: await loadSupply(db, scope, positions),
    };
  }

  return ({id: refId, warehouseId}, itemId) => {
    const reservation = reservationsById[getReservationId({refId, itemId})];
    const {today, getSupply} = scopesById[warehouseId];
    return {
      today,
      qtyNow: reservation?.qty ?? 0,
      qtyWithdrawn: reservation?.qtyWithdrawn ?? 0,
      supply: getSupply(reservation),
    };
  };
}

/** Returns each item's figures, and its outlook for a document that is being edited: the order `refId`, or a new one. */
export async function listItemOutlooks(db, scope, {itemIds, refId}) {
  const [getFigures, reservationsById] = await Promise.all([
    loadItemFigures(db, scope, itemIds),
    findOrderReservations(
      db,
      refId ? itemIds.map(itemId => ({refId, itemId})) : [],
    ),
  ]);
  const positions = itemIds.map(itemId => {
    const reservation = reservationsById.get(getReservationId({refId, itemId}));
    return reservation?.warehouseId === scope.warehouseId
      ? reservation
      : {itemId, sortKey: LAST_SORT_KEY, qty: 0};
  });
  const getSupply = await loadSupply(db, scope, positions);
  return positions.map(position => {
    const figures = getFigures(position.itemId);
    return {
      itemId: position.itemId,
      ...figures,
      qtyNow: addDecimals(figures.availableQty, position.qty),
      supply: getSupply(position),
    };
  });
}
