import {groupBy, keyBy, memoize, partition, uniq} from 'es-toolkit';
import {addDays, getStartOfDay} from '../../common/dates.js';
import {prorateDecimal} from '../../common/decimal.js';
import {defineRecord} from '../../common/defineRecord.js';
import {memoizeByState} from '../../common/memoizeByState.js';
import {planRoute} from '../batches/routing/planRoute.js';
import {getWarehouseMap} from '../warehouses/warehouseMap.js';
import {isCountableBin, isInZone} from './countProgrammes.js';
import {COUNT_CLASSES, getIntervalField} from './itemClasses.js';

const DAY_MS = 24 * 3_600_000;

/** A longer walk ignores the middle cross aisles, whose search is too slow for a phone. */
const MAX_SEARCHED_STOP_COUNT = 100;

/**
 * A bin's last complete count, and the highest class of its items. Its id is the bin's. The first count
 * is due `phase`, a fraction of the class's interval, after `startDate`.
 */
export const countScheduleRecord = defineRecord({
  collection: 'countSchedules',
  label: 'count schedule',
  replicaPermission: 'lookup',
  fields: {
    countClass: {replica: true},
    startDate: {replica: true},
    phase: {replica: true},
    countedAt: {replica: true},
  },
});

/** Spreads the first counts of each class's `bins` evenly, in their order, so that neighbours share a day. */
export function scheduleFirstCounts(bins, startDate) {
  return Object.values(groupBy(bins, bin => bin.countClass)).flatMap(group =>
    group.map((bin, index) => ({
      ...bin,
      startDate,
      phase: prorateDecimal(index + 0.5, 1, group.length),
    })),
  );
}

const getDayStart = memoize(
  ([date, timeZone]) => getStartOfDay(date, timeZone).toISOString(),
  {getCacheKey: String},
);

/** Returns `isDue(schedule)` for the date `today`. */
function createCycleCheck(warehouse, today) {
  const cyclesByClass = Object.fromEntries(
    COUNT_CLASSES.map(countClass => {
      const dayCount = warehouse[getIntervalField(countClass)];
      return [
        countClass,
        {
          dayCount,
          cutoff: getDayStart([
            addDays(today, 1 - dayCount),
            warehouse.timeZone,
          ]),
        },
      ];
    }),
  );
  const getAgeDays = memoize(
    date => (Date.parse(today) - Date.parse(date)) / DAY_MS,
  );
  return ({countClass, countedAt, startDate, phase}) => {
    const cycle = cyclesByClass[countClass];
    return (
      cycle &&
      (countedAt
        ? countedAt < cycle.cutoff
        : getAgeDays(startDate) >= Math.floor(phase * cycle.dayCount))
    );
  };
}

export function getLastCountTime(state, binId) {
  return state.get('countSchedules', binId)?.countedAt ?? '';
}

/**
 * Returns the bins to count, unordered: `[{key, bin, cause, isUrgent, programme, countClass}]`. `cause` is
 * the kind of the exception that asks for it, `programme` or `cycle`. An empty bin is never due by its cycle.
 */
export const listDueBins = memoizeByState((state, today) => {
  const rowsByBinId = new Map();
  const addRow = (bin, fields) =>
    isCountableBin(bin) &&
    rowsByBinId.set(bin.id, {key: bin.id, bin, ...fields});
  const isDue = createCycleCheck(state.list('warehouses')[0], today);
  for (const {id, countClass} of state.list('countSchedules').filter(isDue)) {
    if (state.hasMatch('balances', 'binId', id)) {
      addRow(state.get('bins', id), {cause: 'cycle', countClass});
    }
  }
  for (const programme of state.list('countProgrammes')) {
    state
      .list('bins')
      .filter(
        bin =>
          isInZone(bin, programme.zone) &&
          getLastCountTime(state, bin.id) < programme.startedAt,
      )
      .forEach(bin => addRow(bin, {cause: 'programme', programme}));
  }
  for (const {kind, binId, movedAt} of state.list('stockExceptions')) {
    if (movedAt && getLastCountTime(state, binId) <= movedAt) {
      addRow(state.get('bins', binId), {cause: kind, isUrgent: true});
    }
  }
  return [...rowsByBinId.values()];
});

function planWalk(state, bins) {
  const {layout, locationsByBinId} = getWarehouseMap(state);
  return planRoute(
    bins.length > MAX_SEARCHED_STOP_COUNT
      ? {...layout, crossAislePositions: []}
      : layout,
    bins.map(({id, code}) => locationsByBinId.get(id) ?? {binId: id, code}),
  ).stops;
}

/** Returns `listDueBins` in walking order, urgent bins first. Today's counted bins keep the route from changing. */
export const listCountRoute = memoizeByState((state, today) => {
  const dayStart = getDayStart([today, state.list('warehouses')[0].timeZone]);
  const countedBins = state
    .list('countSchedules')
    .flatMap(
      ({id, countedAt}) =>
        (countedAt >= dayStart && state.get('bins', id)) || [],
    );
  const [urgentRows, otherRows] = partition(
    listDueBins(state, today),
    row => row.isUrgent,
  );

  function sortRows(rows, otherBins) {
    const rowsByBinId = keyBy(rows, row => row.key);
    const bins = uniq([...rows.map(row => row.bin), ...otherBins]);
    return rows.length > 1
      ? planWalk(state, bins).flatMap(({binId}) => rowsByBinId[binId] ?? [])
      : rows;
  }

  return [...sortRows(urgentRows, []), ...sortRows(otherRows, countedBins)];
});
