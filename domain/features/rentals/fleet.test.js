import assert from 'node:assert/strict';
import process from 'node:process';
import {test} from 'node:test';
import {range} from 'es-toolkit';
import fc from 'fast-check';
import {
  timeArbitrary,
  timeZoneArbitrary,
} from '../../../dev/testing/calendarCases.js';
import {addDays, countCalendarDays, getDateInZone} from '../../common/dates.js';
import {
  assignFleetUnits,
  checkFleetAvailability,
  findNewShortageDay,
} from './fleet.js';
import {buildFleetTimeline, TIMELINE_DAY_COUNT} from './timeline.js';

const HORIZON_DAY_COUNT = 120;

const scenarioArbitrary = fc.record({
  time: timeArbitrary,
  warehouseZone: timeZoneArbitrary,
  processZone: timeZoneArbitrary,
  turnaroundDays: fc.nat(2),
  units: fc.array(
    fc.record({
      state: fc.constantFrom('available', 'available', 'rented', 'repair'),
      dueOffset: fc.integer({min: -2, max: 20}),
      returnOffset: fc.integer({min: -4, max: 0}),
    }),
    {minLength: 1, maxLength: 5},
  ),
  requests: fc.array(
    fc.record({
      startOffset: fc.nat(30),
      dayCount: fc.integer({min: 1, max: 12}),
      qty: fc.integer({min: 1, max: 3}),
    }),
    {minLength: 5, maxLength: 12},
  ),
});

/** The model: whether `unit` is at hand `offset` days from today. */
function isUnitFree({state, dueOffset, returnOffset}, offset, turnaroundDays) {
  if (state === 'available') {
    return turnaroundDays === 0 || offset > returnOffset + turnaroundDays;
  }
  return (
    state === 'rented' && dueOffset >= 0 && offset > dueOffset + turnaroundDays
  );
}

function checkScenario({
  time,
  warehouseZone,
  processZone,
  turnaroundDays,
  units,
  requests,
}) {
  process.env.TZ = processZone;
  const today = getDateInZone(time, warehouseZone);
  assert.equal(
    today,
    new Date(time).toLocaleDateString('en-CA', {timeZone: warehouseZone}),
  );
  const getDates = (startOffset, dayCount) => ({
    startDate: addDays(today, startOffset),
    endDate: addDays(today, startOffset + dayCount - 1),
  });
  const expectedFreeQtys = range(HORIZON_DAY_COUNT).map(
    offset =>
      units.filter(unit => isUnitFree(unit, offset, turnaroundDays)).length,
  );
  let fleet = {
    today,
    demands: [],
    units: units.map(({state, dueOffset, returnOffset}) => ({
      state,
      turnaroundDays,
      dueDate: addDays(today, dueOffset),
      returnDate: addDays(today, returnOffset),
    })),
  };

  for (const {startOffset, dayCount, qty} of requests) {
    const listOffsets = firstOffset =>
      range(firstOffset, firstOffset + dayCount + turnaroundDays);
    const countFree = firstOffset =>
      Math.min(
        ...listOffsets(firstOffset).map(offset => expectedFreeQtys[offset]),
      );
    const freeOffset = range(startOffset, 80).find(
      offset => countFree(offset) >= qty,
    );
    const dates = getDates(startOffset, dayCount);
    assert.equal(countCalendarDays(dates.startDate, dates.endDate), dayCount);
    assert.deepEqual(checkFleetAvailability([{fleet, qty}], dates), {
      freeQtys: [countFree(startOffset)],
      freeDates:
        freeOffset === undefined ? null : getDates(freeOffset, dayCount),
    });
    const changedFleet = {
      ...fleet,
      demands: [...fleet.demands, {...dates, qty}],
    };
    const isAccepted = findNewShortageDay(fleet, changedFleet) === undefined;
    assert.equal(isAccepted, freeOffset === startOffset);
    if (isAccepted) {
      fleet = changedFleet;
      listOffsets(startOffset).forEach(
        offset => (expectedFreeQtys[offset] -= qty),
      );
    }
  }

  const timeline = buildFleetTimeline(fleet, today);
  assert.deepEqual(
    timeline.freeQtys,
    expectedFreeQtys.slice(0, TIMELINE_DAY_COUNT),
  );
  timeline.freeQtys.forEach((freeQty, offset) => {
    const date = addDays(today, offset);
    const barCounts = timeline.units.map(
      ({bars}) =>
        bars.filter(bar => bar.startDate <= date && date <= bar.endDate).length,
    );
    assert.deepEqual(
      barCounts.sort(),
      range(units.length).map(index => Number(index >= freeQty)),
    );
  });

  const hasShortDemand = other =>
    assignFleetUnits(other).some(demand => demand.shortQty > 0);
  assert.equal(hasShortDemand(fleet), false);
  assert.equal(
    hasShortDemand({
      ...fleet,
      units: fleet.units.with(0, {state: 'repair', turnaroundDays}),
    }),
    expectedFreeQtys.some(
      (freeQty, offset) =>
        freeQty === 0 && isUnitFree(units[0], offset, turnaroundDays),
    ),
  );
}

test('a booking is accepted exactly when a day-by-day count has room, in any time zone', () => {
  fc.assert(fc.property(scenarioArbitrary, checkScenario), {
    seed: 21,
    numRuns: 400,
  });
});
