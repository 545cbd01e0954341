import {
  assertBookingDates,
  getBookedRates,
  listBookingDemands,
  mergeBookingLines,
  priceBooking,
} from '@aisleworks/domain/features/rentals/bookings.js';
import {createRentalError} from '@aisleworks/domain/features/rentals/errors.js';
import {
  checkFleetAvailability,
  findNewShortageDay,
} from '@aisleworks/domain/features/rentals/fleet.js';
import {pick} from 'es-toolkit';
import {loadReferences} from '../../records/references.js';
import {itemRepository} from '../items/repository.js';
import {loadFleets} from '../rentals/fleets.js';
import {rentalBookingRepository} from '../rentals/repository.js';

const listItemIds = booking => booking.lines.map(line => line.itemId);

function omitBooking(fleet, bookingId) {
  return {
    ...fleet,
    demands: fleet.demands.filter(demand => demand.bookingId !== bookingId),
  };
}

function checkBooking(fleets, booking) {
  return checkFleetAvailability(
    booking.lines.map(({itemId, qty}) => ({
      fleet: omitBooking(fleets[itemId], booking.id),
      qty,
    })),
    booking,
  );
}

/** Throws a 409 when `booking`, whose items are locked, adds to a shortage. An endangered one can therefore be edited. */
export async function assertBookingCovered(trx, scope, booking) {
  const fleets = await loadFleets(trx, scope, listItemIds(booking));
  const shortIndex = listBookingDemands(booking).findIndex(demand => {
    const fleet = fleets[demand.itemId];
    const demands = [...omitBooking(fleet, booking.id).demands, demand];
    return findNewShortageDay(fleet, {...fleet, demands}) !== undefined;
  });
  if (shortIndex >= 0) {
    const {freeQtys, freeDates} = checkBooking(fleets, booking);
    throw createRentalError(
      freeDates ? 'FLEET_UNAVAILABLE' : 'FLEET_TOO_SMALL',
      {
        ...pick(booking.lines[shortIndex], ['itemId', 'sku']),
        freeQty: freeQtys[shortIndex],
        freeStartDate: freeDates?.startDate ?? null,
        freeEndDate: freeDates?.endDate ?? null,
      },
    );
  }
}

/** Returns the free units, the price and the first free dates of a booking that is not stored. */
export async function quoteBooking(
  db,
  scope,
  {itemIds, quantities = [], bookingId, startDate, endDate},
) {
  assertBookingDates({startDate, endDate}, scope.today);
  const getItem = await loadReferences(db, itemRepository, itemIds);
  const [storedBooking] = await rentalBookingRepository.findWhere(db, query =>
    query.where({id: bookingId ?? '', warehouseId: scope.warehouseId}),
  );
  const lines = mergeBookingLines(
    itemIds.map((itemId, index) => ({itemId, qty: quantities[index] ?? 1})),
  ).map(line => {
    const item = getItem(line.itemId, 'itemIds', {allowDeleted: true});
    return {...line, sku: item.sku, ...getBookedRates(item, storedBooking)};
  });
  const booking = priceBooking({id: bookingId, startDate, endDate, lines});
  const {freeQtys, freeDates} = checkBooking(
    await loadFleets(db, scope, itemIds),
    booking,
  );
  return {
    ...pick(booking, ['dayCount', 'total']),
    lines: booking.lines.map((line, index) => ({
      ...line,
      freeQty: freeQtys[index],
    })),
    isAvailable: freeDates?.startDate === startDate,
    freeDates,
  };
}
