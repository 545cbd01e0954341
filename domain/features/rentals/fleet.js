import {mapValues, pick, sortBy, uniq} from 'es-toolkit';
import {getLotId} from '../../common/codes.js';
import {
  getDateOfDay,
  getDayNumber,
  getLaterDate,
  MAX_DATE,
} from '../../common/dates.js';
import {getLotRestriction} from '../../ledger/availability.js';
import {sumQtyBy} from '../../ledger/lines.js';
import {listBookingDemands} from './bookings.js';
import {createRentalError} from './errors.js';
import {isUnitOut, isUnitOverdue} from './units.js';

// A fleet is one item in one warehouse: `{today, units, demands}`. A unit that is held or expired has
// `isRestricted`. A demand is `{bookingId, number, startDate, endDate, qty}`, for units not yet picked up.
// A "day" is a result of `getDayNumber`.

export const getTurnaroundDays = ({units}) => units[0]?.turnaroundDays ?? 0;

/** Returns the first day on which `unit` can go out. Nobody knows that for one that is overdue or in repair. */
export function getUnitFreeDay(unit, today) {
  if (
    unit.state === 'repair' ||
    unit.isRestricted ||
    isUnitOverdue(unit, today)
  ) {
    return Infinity;
  }
  const turnaroundDays = unit.turnaroundDays ?? 0;
  const lastDate = isUnitOut(unit)
    ? unit.dueDate
    : turnaroundDays > 0 && unit.returnDate;
  return Math.max(
    getDayNumber(today),
    lastDate ? getDayNumber(lastDate) + turnaroundDays + 1 : -Infinity,
  );
}

/** Returns the days, from today on, that a booking with these dates occupies a unit. */
export function getOccupiedDays(fleet, {startDate, endDate}) {
  return {
    firstDay: getDayNumber(getLaterDate(startDate, fleet.today)),
    lastDay: getDayNumber(endDate) + getTurnaroundDays(fleet),
  };
}

const listCurrentDemands = ({demands, today}) =>
  demands.filter(demand => demand.endDate >= today);

/** Returns the free units as a step function: `[{day, freeQty}]` from today on. A shortage is negative. */
export function buildFreeSteps(fleet) {
  const changesByDay = new Map([[getDayNumber(fleet.today), 0]]);
  const addChange = (day, qty) =>
    changesByDay.set(day, (changesByDay.get(day) ?? 0) + qty);
  fleet.units.forEach(unit => addChange(getUnitFreeDay(unit, fleet.today), 1));
  changesByDay.delete(Infinity);
  for (const demand of listCurrentDemands(fleet)) {
    const {firstDay, lastDay} = getOccupiedDays(fleet, demand);
    addChange(firstDay, -demand.qty);
    addChange(lastDay + 1, demand.qty);
  }
  let freeQty = 0;
  return [...changesByDay]
    .sort(([leftDay], [rightDay]) => leftDay - rightDay)
    .map(([day, change]) => ({day, freeQty: (freeQty += change)}));
}

/** Returns the lowest value of `steps` from `firstDay`, which is not before today, to `lastDay`. */
export function getLowestFreeQty(steps, {firstDay, lastDay = firstDay}) {
  let lowestQty;
  for (const {day, freeQty} of steps) {
    if (day > lastDay) {
      break;
    }
    lowestQty = day <= firstDay ? freeQty : Math.min(lowestQty, freeQty);
  }
  return lowestQty;
}

/** Returns the first day on which `changedFleet` lacks more units than `fleet` does, or undefined. */
export function findNewShortageDay(fleet, changedFleet) {
  const changedSteps = buildFreeSteps(changedFleet);
  if (changedSteps.every(step => step.freeQty >= 0)) {
    return undefined;
  }
  const steps = buildFreeSteps(fleet);
  return sortBy([...steps, ...changedSteps], ['day']).find(
    ({day: firstDay}) =>
      getLowestFreeQty(changedSteps, {firstDay}) <
      Math.min(0, getLowestFreeQty(steps, {firstDay})),
  )?.day;
}

/** Returns a DomainError that names the booking which a change of the units of `sku` leaves short, or null. */
export function getOverbookingError(fleet, changedFleet, sku) {
  const day = findNewShortageDay(fleet, changedFleet);
  if (day === undefined) {
    return null;
  }
  const {bookingId, number, startDate} = sortBy(
    listCurrentDemands(changedFleet),
    ['startDate'],
  ).findLast(demand => {
    const {firstDay, lastDay} = getOccupiedDays(changedFleet, demand);
    return firstDay <= day && day <= lastDay;
  });
  return createRentalError('FLEET_BOOKED', {sku, bookingId, number, startDate});
}

/**
 * Checks `requests`, `[{fleet, qty}]`, for `dates`. Returns the `freeQtys` in the order of `requests`, and
 * `freeDates`: the first range of the same length, not before `dates`, that covers all of them, or null.
 */
export function checkFleetAvailability(requests, dates) {
  const checks = requests.map(({fleet, qty}) => ({
    qty,
    steps: buildFreeSteps(fleet),
    ...getOccupiedDays(fleet, dates),
  }));
  const startDay = getDayNumber(dates.startDate);
  const getFreeQty = ({steps, firstDay, lastDay}, offset) =>
    getLowestFreeQty(steps, {
      firstDay: Math.max(firstDay, startDay + offset),
      lastDay: lastDay + offset,
    });
  // A range first becomes free on a day on which a step begins.
  const laterOffsets = checks
    .flatMap(({steps}) => steps.map(({day}) => day - startDay))
    .filter(offset => offset > 0);
  const freeOffset = uniq([0, ...laterOffsets])
    .sort((left, right) => left - right)
    .find(offset =>
      checks.every(check => getFreeQty(check, offset) >= check.qty),
    );
  return {
    freeQtys: checks.map(check => Math.max(0, getFreeQty(check, 0))),
    freeDates:
      freeOffset === undefined
        ? null
        : mapValues(pick(dates, ['startDate', 'endDate']), date =>
            getDateOfDay(getDayNumber(date) + freeOffset),
          ),
  };
}

/**
 * Gives units to the demands in the order of their start, and returns each demand with its `units` and
 * `shortQty`. This is a plan: the check-out may scan any available unit.
 */
export function assignFleetUnits(fleet) {
  const unitsByFreeDay = new Map();
  const releaseUnit = (unit, day) =>
    unitsByFreeDay.has(day)
      ? unitsByFreeDay.get(day).push(unit)
      : unitsByFreeDay.set(day, [unit]);
  [...fleet.units]
    .reverse()
    .forEach(unit => releaseUnit(unit, getUnitFreeDay(unit, fleet.today)));
  const freeUnits = [];
  let day = getDayNumber(fleet.today);
  return sortBy(listCurrentDemands(fleet), ['startDate', 'number']).map(
    demand => {
      const {firstDay, lastDay} = getOccupiedDays(fleet, demand);
      for (; day <= firstDay; day += 1) {
        unitsByFreeDay.get(day)?.forEach(unit => freeUnits.push(unit));
      }
      const units = freeUnits.splice(-demand.qty);
      units.forEach(unit => releaseUnit(unit, lastDay + 1));
      return {...demand, units, shortQty: demand.qty - units.length};
    },
  );
}

/** Returns a Map from booking id to the units that its `assignedDemands` lack, for those that lack any. */
export function sumShortQtys(assignedDemands) {
  return sumQtyBy(
    assignedDemands.flatMap(({bookingId, shortQty}) =>
      shortQty > 0 ? {bookingId, qty: shortQty} : [],
    ),
    shortage => shortage.bookingId,
  );
}

export function hasItemBookings(state, itemId) {
  return state.find('rentalBookings', 'itemId', itemId).length > 0;
}

/** Returns the fleet of `itemId` in `warehouseId` from a RecordStore. `lastDate` omits the bookings that start later. */
export function readFleet(
  state,
  {itemId, warehouseId, today, lastDate = MAX_DATE},
) {
  const findRecords = collection =>
    state
      .find(collection, 'itemId', itemId)
      .filter(record => record.warehouseId === warehouseId);
  const isRestricted = ({serial}) =>
    Boolean(
      getLotRestriction(
        state.get('lots', getLotId({itemId, lotOrSerial: serial})),
        today,
      ),
    );
  return {
    today,
    units: findRecords('rentalUnits').map(unit =>
      isRestricted(unit) ? {...unit, isRestricted: true} : unit,
    ),
    demands: findRecords('rentalBookings')
      .filter(booking => booking.startDate <= lastDate)
      .flatMap(listBookingDemands)
      .filter(demand => demand.itemId === itemId),
  };
}
