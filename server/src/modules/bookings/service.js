import {assertStatus} from '@aisleworks/domain/common/errors.js';
import {
  assertBookingDates,
  EDITABLE_BOOKING_STATUSES,
  getBookedRates,
  getBookingStatus,
  listBookingDemands,
  mergeBookingLines,
  PICK_UP_STATUSES,
  priceBooking,
  rentalBookingRecord,
} from '@aisleworks/domain/features/rentals/bookings.js';
import {
  assignFleetUnits,
  sumShortQtys,
} from '@aisleworks/domain/features/rentals/fleet.js';
import {assertTotalInRange} from '@aisleworks/domain/features/sales/totals.js';
import {groupBy, uniq} from 'es-toolkit';
import {
  allocateDocumentNumber,
  loadReference,
} from '../../records/references.js';
import {createRecord, updateRecord} from '../../records/saveRecords.js';
import {buildItemLines} from '../items/lines.js';
import {ensureItemsLocked} from '../ledger/queries/lockItems.js';
import {customerRepository} from '../partners/repository.js';
import {loadFleets} from '../rentals/fleets.js';
import {rentalBookingRepository} from '../rentals/repository.js';
import {loadWarehouseScope} from '../warehouses/scope.js';
import {assertBookingCovered} from './availability.js';

async function buildBooking(trx, user, before, changes) {
  const input = {...rentalBookingRecord.defaults, ...before, ...changes};
  const scope = await loadWarehouseScope(trx, user, input.warehouseId);
  assertBookingDates(input, scope.today);
  const customer = await loadReference(
    trx,
    customerRepository,
    input.customerId,
    'customerId',
    {
      allowDeleted: input.customerId === before?.customerId,
    },
  );
  await ensureItemsLocked(
    trx,
    input.lines.map(line => line.itemId),
  );
  const lines = await buildItemLines(trx, rentalBookingRepository, {
    lines: input.lines,
    previousLines: before?.lines,
    getDefaults: (line, item) => ({
      qtyPickedUp: 0,
      qtyReturned: 0,
      ...getBookedRates(item, before),
    }),
  });
  const booking = priceBooking({
    ...input,
    customerName: customer.name,
    lines: mergeBookingLines(lines),
  });
  await assertBookingCovered(trx, scope, booking);
  assertTotalInRange([{qty: 1, unitPrice: booking.total}]);
  return booking;
}

export async function createBooking(trx, user, input) {
  return createRecord(trx, user, rentalBookingRepository, {
    ...(await buildBooking(trx, user, null, input)),
    number: await allocateDocumentNumber(trx, rentalBookingRepository),
  });
}

export async function updateBooking(trx, user, booking, changes) {
  assertStatus(booking, EDITABLE_BOOKING_STATUSES);
  return updateRecord(
    trx,
    user,
    rentalBookingRepository,
    booking,
    await buildBooking(trx, user, booking, changes),
  );
}

/** Releases the units that have not been picked up. */
export function cancelBooking(trx, user, booking) {
  assertStatus(booking, PICK_UP_STATUSES);
  return updateRecord(trx, user, rentalBookingRepository, booking, {
    isCancelled: true,
    status: getBookingStatus({...booking, isCancelled: true}),
  });
}

/** Returns a Map from booking id to the number of units that the fleet lacks for it. */
async function loadShortQtys(db, user, bookings) {
  const demands = bookings.flatMap(listBookingDemands);
  if (demands.length === 0) {
    return new Map();
  }
  const fleets = await loadFleets(
    db,
    await loadWarehouseScope(db, user, demands[0].warehouseId),
    uniq(demands.map(demand => demand.itemId)),
    {
      lastDate: demands
        .map(demand => demand.startDate)
        .sort()
        .at(-1),
    },
  );
  return sumShortQtys(Object.values(fleets).flatMap(assignFleetUnits));
}

/** Adds the amounts, `shortQty` and `invoices` to `bookings`, which belong to one warehouse. */
export async function presentBookings(db, user, bookings) {
  const shortQtys = await loadShortQtys(db, user, bookings);
  const invoicesByBookingId = groupBy(
    await db('invoices')
      .select(
        'id',
        'sourceId',
        'kind',
        'number',
        'periodStart',
        'periodEnd',
        'grandTotal',
      )
      .whereIn(
        'sourceId',
        bookings.map(({id}) => id),
      )
      .orderBy('id'),
    invoice => invoice.sourceId,
  );
  return bookings.map(booking => ({
    ...priceBooking(booking),
    shortQty: shortQtys.get(booking.id) ?? 0,
    invoices: invoicesByBookingId[booking.id] ?? [],
  }));
}
