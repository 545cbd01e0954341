import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {indexRecords} from '@aisleworks/domain/common/indexRecords.js';
import {
  getQtyWaiting,
  NORMAL_PRIORITY_KEY,
  shiftReservations,
} from '@aisleworks/domain/ledger/reservations.js';
import {pick} from 'es-toolkit';
import {requestAllocation} from '../ledger/queries/allocation.js';
import {planShifts} from '../ledger/queries/queueShifts.js';
import {
  findReservations,
  writeReservations,
} from '../ledger/queries/reservations.js';

/**
 * Returns `{gains, losses}`: the reservations of the order `refId` and of others, each with `qtyChange`, after
 * it takes the unpicked stock that it lacks from orders of normal priority, newest first.
 */
export async function planPriority(db, refId) {
  const reservations = await findReservations(db, query =>
    query.where({refId}),
  );
  const losses = await planShifts(
    db,
    reservations.map(reservation => ({
      ...pick(reservation, ['warehouseId', 'itemId']),
      qtyChange: -getQtyWaiting(reservation),
      afterKey: NORMAL_PRIORITY_KEY,
      excludedRefId: refId,
    })),
  );
  const lossesByItemId = indexRecords(losses, loss => loss.itemId);
  const gains = reservations.flatMap(reservation =>
    shiftReservations(
      [reservation],
      sumDecimals(
        lossesByItemId.get(reservation.itemId) ?? [],
        loss => -loss.qtyChange,
      ),
    ),
  );
  return {gains, losses};
}

/** Applies `planPriority` for a locked `order`. */
export async function takePriorityStock(trx, order) {
  await requestAllocation(
    trx,
    order.lines.map(line => line.itemId),
  );
  const {gains, losses} = await planPriority(trx, order.id);
  await writeReservations(trx, [...gains, ...losses]);
}
