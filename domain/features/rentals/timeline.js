import {pick, range} from 'es-toolkit';
import {getDateOfDay, getDayNumber} from '../../common/dates.js';
import {
  assignFleetUnits,
  buildFreeSteps,
  getLowestFreeQty,
  getOccupiedDays,
  getTurnaroundDays,
  getUnitFreeDay,
} from './fleet.js';
import {isUnitOverdue} from './units.js';

export const TIMELINE_DAY_COUNT = 28;

export const TIMELINE_BAR_KINDS = [
  'booked',
  'rented',
  'loaned',
  'overdue',
  'repair',
  'restricted',
  'turnaround',
  'short',
];

function getStateBarKind(unit, today) {
  if (isUnitOverdue(unit, today)) {
    return 'overdue';
  }
  return unit.isRestricted ? 'restricted' : unit.state;
}

/**
 * Returns TIMELINE_DAY_COUNT days of `fleet` from `firstDate`, which is not before today: the `freeQtys` per day,
 * the `units` with their `bars`, and `shortBars` for the bookings that lack units. A bar's dates are cut to those days.
 */
export function buildFleetTimeline(fleet, firstDate) {
  const {today} = fleet;
  const windowStart = getDayNumber(firstDate);
  const windowEnd = windowStart + TIMELINE_DAY_COUNT - 1;

  function listBars(kind, firstDay, lastDay, fields) {
    const days = [
      Math.max(firstDay, windowStart),
      Math.min(lastDay, windowEnd),
    ];
    return days[0] <= days[1]
      ? [
          {
            kind,
            startDate: getDateOfDay(days[0]),
            endDate: getDateOfDay(days[1]),
            ...fields,
          },
        ]
      : [];
  }

  function listStateBars(unit) {
    const lastDay = getUnitFreeDay(unit, today) - 1;
    const lastUsedDay = lastDay - getTurnaroundDays(fleet);
    const kind = getStateBarKind(unit, today);
    return kind === 'available'
      ? listBars('turnaround', windowStart, lastDay)
      : [
          ...listBars(
            kind,
            windowStart,
            lastUsedDay,
            pick(unit, ['customerName']),
          ),
          ...listBars('turnaround', lastUsedDay + 1, lastDay),
        ];
  }

  const barsByUnit = new Map(
    fleet.units.map(unit => [unit, listStateBars(unit)]),
  );
  const shortBars = [];
  for (const {units, shortQty, ...demand} of assignFleetUnits(fleet)) {
    const {firstDay, lastDay} = getOccupiedDays(fleet, demand);
    const endDay = getDayNumber(demand.endDate);
    const fields = pick(demand, ['bookingId', 'number', 'customerName']);
    const bars = [
      ...listBars('booked', firstDay, endDay, fields),
      ...listBars('turnaround', endDay + 1, lastDay),
    ];
    units.forEach(unit => barsByUnit.get(unit).push(...bars));
    if (shortQty > 0) {
      shortBars.push(
        ...listBars('short', firstDay, endDay, {...fields, shortQty}),
      );
    }
  }
  const steps = buildFreeSteps(fleet);
  return {
    freeQtys: range(windowStart, windowEnd + 1).map(firstDay =>
      getLowestFreeQty(steps, {firstDay}),
    ),
    units: [...barsByUnit].map(([{id, serial}, bars]) => ({id, serial, bars})),
    shortBars,
  };
}
