import {partition, sortBy} from 'es-toolkit';
import {addDays} from '../../common/dates.js';
import {memoizeByState} from '../../common/memoizeByState.js';
import {PICK_UP_STATUSES} from './bookings.js';
import {assignFleetUnits, readFleet, sumShortQtys} from './fleet.js';
import {TIMELINE_DAY_COUNT} from './timeline.js';
import {isUnitOut} from './units.js';

/** Returns the demands for `itemId` that start within the timeline's first page and lack units. */
export const listEndangeredDemands = memoizeByState((state, itemId, today) => {
  const [booking] = state.find('rentalBookings', 'itemId', itemId);
  if (!booking) {
    return [];
  }
  const fleet = readFleet(state, {
    itemId,
    warehouseId: booking.warehouseId,
    today,
    lastDate: addDays(today, TIMELINE_DAY_COUNT - 1),
  });
  return assignFleetUnits(fleet).filter(demand => demand.shortQty > 0);
});

/** Returns a replica's `endangeredBookings` and `pickUps`, each with its `shortQty`, and the units that are due back. */
export const planRentalDay = memoizeByState((state, today) => {
  const shortQtys = sumShortQtys(
    state
      .listIndexKeys('rentalBookings', 'itemId')
      .flatMap(itemId => listEndangeredDemands(state, itemId, today)),
  );
  const isPickUp = ({status, startDate, endDate}) =>
    startDate <= today && today <= endDate && PICK_UP_STATUSES.includes(status);
  const bookings = state
    .list('rentalBookings')
    .filter(booking => isPickUp(booking) || shortQtys.has(booking.id))
    .map(booking => ({...booking, shortQty: shortQtys.get(booking.id) ?? 0}));
  const [pickUps, endangeredBookings] = partition(
    sortBy(bookings, ['startDate', 'number']),
    isPickUp,
  );
  return {
    pickUps,
    endangeredBookings,
    dueUnits: sortBy(
      state
        .list('rentalUnits')
        .filter(unit => isUnitOut(unit) && unit.dueDate <= today),
      ['dueDate', 'serial'],
    ),
  };
});
