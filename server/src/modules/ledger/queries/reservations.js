import {reservationRecord} from '@aisleworks/domain/ledger/records.js';
import {getReservationId} from '@aisleworks/domain/ledger/reservations.js';
import {difference, partition} from 'es-toolkit';
import {
  deleteRowsByKey,
  insertRows,
  selectByKeys,
} from '../../../database/bulk.js';
import {memoizeByTransaction} from '../../../database/transactionStates.js';
import {publishChanges} from '../../../records/changeFeed.js';
import {
  buildRow,
  describeColumns,
  selectColumns,
} from '../../../records/rows.js';

export const RESERVATION_TABLE = {
  table: 'reservations',
  ...describeColumns(reservationRecord),
};
export const RESERVATION_KEY_COLUMNS = ['refId', 'itemId'];

const getReservationKey = ({refId, itemId}) => [refId, itemId];

const readReservation = row => ({id: getReservationId(row), ...row});

export async function findReservations(db, modifyQuery) {
  const rows = await selectColumns(db, RESERVATION_TABLE).modify(modifyQuery);
  return rows.map(readReservation);
}

/** Returns the reservations for which `keySql`, a column or a row of columns, is one of `keys`. */
export async function findReservationsByKey(db, keySql, keys) {
  const rows = await selectByKeys(
    db,
    `SELECT ${RESERVATION_TABLE.columns} FROM reservations WHERE (${keySql}) IN (?)`,
    keys,
  );
  return rows.map(readReservation);
}

/** Returns a Map, by id, of the reservations of `demands`: `[{refId, itemId}]`. */
export async function findOrderReservations(db, demands) {
  const reservations = await findReservationsByKey(
    db,
    RESERVATION_KEY_COLUMNS,
    demands.map(getReservationKey),
  );
  return new Map(
    reservations.map(reservation => [reservation.id, reservation]),
  );
}

/** Returns a Map, by id, of the reservations that `trx` has read or written under their items' locks. */
export const getLockedReservations = memoizeByTransaction(() => new Map());

/** Adds the reservations of `demands`, whose items are locked, to `getLockedReservations`, and returns those. */
export async function loadLockedReservations(trx, demands) {
  const reservationsById = getLockedReservations(trx);
  const loadedById = await findOrderReservations(
    trx,
    demands.filter(demand => !reservationsById.has(getReservationId(demand))),
  );
  loadedById.forEach((reservation, id) =>
    reservationsById.set(id, reservation),
  );
  return reservationsById;
}

/** Stores and publishes `reservations`, whose items are locked. One that needs nothing is deleted. */
export async function writeReservations(trx, reservations) {
  const {table, columns} = RESERVATION_TABLE;
  const [updates, deletions] = partition(
    reservations,
    ({qtyNeeded}) => qtyNeeded > 0,
  );
  const rows = updates.map(update => buildRow(update, RESERVATION_TABLE));
  const reservationsById = getLockedReservations(trx);
  rows.forEach(row =>
    reservationsById.set(getReservationId(row), readReservation(row)),
  );
  deletions.forEach(row => reservationsById.delete(getReservationId(row)));
  await insertRows(
    trx,
    table,
    rows,
    difference(columns, RESERVATION_KEY_COLUMNS),
  );
  await deleteRowsByKey(
    trx,
    table,
    RESERVATION_KEY_COLUMNS,
    deletions.map(getReservationKey),
  );
  await publishChanges(
    trx,
    reservations.flatMap(({warehouseId, ...key}) => [
      {
        warehouseId,
        collection: reservationRecord.collection,
        id: getReservationId(key),
      },
      // Late work asks whether any reservation of its item has changed.
      {warehouseId, collection: 'reservedItems', id: key.itemId},
    ]),
  );
}
