import {reservationRecord} from '@aisleworks/domain/ledger/records.js';
import {getReservationId} from '@aisleworks/domain/ledger/reservations.js';
import {difference, partition} from 'es-toolkit';
import {
  deleteRowsByKey,
  insertRows,
  queryInChunks,
} from '../../../database/bulk.js';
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

export async function findReservations(db, modifyQuery) {
  const rows = await selectColumns(db, RESERVATION_TABLE).modify(modifyQuery);
  return rows.map(row => ({id: getReservationId(row), ...row}));
}

/** Returns a Map, by id, of the reservations of `demands`: `[{refId, itemId}]`. */
export async function findOrderReservations(db, demands) {
  const reservations = await queryInChunks(
    demands.map(getReservationKey),
    keys =>
      findReservations(db, query =>
        query.whereIn(RESERVATION_KEY_COLUMNS, keys),
      ),
  );
  return new Map(
    reservations.map(reservation => [reservation.id, reservation]),
  );
}

/** Stores and publishes `reservations`, whose items are locked. One that needs nothing is deleted. */
export async function writeReservations(trx, reservations) {
  const {table, columns} = RESERVATION_TABLE;
  const [updates, deletions] = partition(
    reservations,
    ({qtyNeeded}) => qtyNeeded > 0,
  );
  await insertRows(
    trx,
    table,
    updates.map(reservation => buildRow(reservation, RESERVATION_TABLE)),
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
