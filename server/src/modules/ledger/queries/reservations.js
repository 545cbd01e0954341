import {reservationRecord} from '@aisleworks/domain/ledger/records.js';
import {partition} from 'es-toolkit';
import {deleteRowsByKey, insertRows} from '../../../database/bulk.js';
import {publishChanges} from '../../../records/changeFeed.js';
import {
  buildRow,
  describeColumns,
  selectColumns,
} from '../../../records/rows.js';

const RESERVATION_TABLE = {
  table: 'reservations',
  columns: ['id', ...describeColumns(reservationRecord).columns],
};

export function findReservations(db, modifyQuery) {
  return selectColumns(db, RESERVATION_TABLE).modify(modifyQuery);
}

/** Stores and publishes `reservations`, whose items are locked. One whose `qty` is 0 is deleted. */
export async function writeReservations(trx, reservations) {
  const [updates, deletions] = partition(reservations, ({qty}) => qty > 0);
  await insertRows(
    trx,
    RESERVATION_TABLE.table,
    updates.map(reservation => buildRow(reservation, RESERVATION_TABLE)),
    RESERVATION_TABLE.columns.slice(1),
  );
  await deleteRowsByKey(
    trx,
    RESERVATION_TABLE.table,
    ['id'],
    deletions.map(({id}) => [id]),
  );
  await publishChanges(
    trx,
    reservations.map(({warehouseId, id}) => ({
      warehouseId,
      collection: reservationRecord.collection,
      id,
    })),
  );
}
