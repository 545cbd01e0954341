// Compares the recorded stock with the physical model. This file imports nothing of the product.
import assert from 'node:assert/strict';
import {groupBy, sumBy, union} from 'es-toolkit';
import {getStockKey} from './PhysicalModel.js';

/** Devices cannot order a count and a movement that are closer than 2 s by their own clocks. */
const OVERLAP_MARGIN_MS = 3000;

function countPostings({transactionsById}, {txnIds}) {
  return txnIds.filter(id => transactionsById.get(id)?.status === 'posted')
    .length;
}

/** Returns true for an `event` of another action that clocks cannot order with `count`. */
function overlapsCount(event, {id, startTime, endTime}) {
  return (
    event.time > Math.min(startTime, endTime) - OVERLAP_MARGIN_MS &&
    event.time < Math.max(startTime, endTime) + OVERLAP_MARGIN_MS &&
    (event.countId ?? event.movement.txnIds[0]) !== id
  );
}

/** Returns `{id, index, startTime, endTime, variance}` for each count of `key` that the server kept, in its order. */
function listStoredCounts({actions, model}, records, key) {
  const timeline = model.timelines.get(key) ?? [];
  return (records.countsByKey[key] ?? []).map(({txnId, variance}) => {
    const {id, time} = actions.get(records.getActionId(txnId));
    const index = timeline.findIndex(({countId}) => countId === id);
    assert.ok(
      index >= 0,
      `Count ${id} has a line for ${key} that nobody counted`,
    );
    return {
      id,
      index,
      startTime: timeline[index].time,
      endTime: time,
      variance,
    };
  });
}

/**
 * Returns the values of recorded less physical quantity that open items account for, each with the
 * exact quantity of its own movement: one after the last stored count that did not post exactly once,
 * and one that an open request to recount this balance names, which that count may have misplaced. When the
 * count posted last, after its approval, the request names the count in place of the overlapping movement.
 */
function listExcusedDifferences(records, key, timeline, lastCount) {
  const needsRecount = id => records.openRecountKeys.has(`${id}|${key}`);
  let differences = [0];
  for (const [index, event] of timeline.entries()) {
    const {movement, qtyChange} = event;
    const {txnIds = [], causeId} = movement ?? {};
    const isAfterCount = index >= (lastCount?.index ?? 0);
    if (
      isAfterCount &&
      [...txnIds, causeId].some(id => records.openTxnIds.has(id))
    ) {
      const error = (countPostings(records, movement) - 1) * qtyChange;
      differences = differences.map(qty => qty + error);
    }
    if (
      txnIds.some(needsRecount) ||
      (movement &&
        needsRecount(lastCount?.id) &&
        overlapsCount(event, lastCount))
    ) {
      differences = differences.flatMap(qty => [
        qty,
        isAfterCount ? qty - qtyChange : qty + qtyChange,
      ]);
    }
  }
  return differences;
}

function describeEvents({actions}, records, events) {
  return events
    .map(({time, qtyChange, movement, countId}) => {
      const ids = movement?.txnIds ?? [countId];
      const outcomes = ids.map(
        id => `${id} ${records.transactionsById.get(id)?.status ?? 'unposted'}`,
      );
      return `${new Date(time).toISOString()} ${actions.get(ids[0])?.type ?? 'no action'} ${qtyChange ?? ''} ${outcomes}`;
    })
    .join('\n');
}

/** Checks that `recordedRows` equal the model, except by what open items account for. Returns the counts of balances. */
export function verifyBalances(simulation, records, recordedRows) {
  const {timelines} = simulation.model;
  const rowsByKey = groupBy(recordedRows, row =>
    getStockKey(row.location, row),
  );
  const balanceCounts = {equal: 0, excused: 0, wrong: 0};
  for (const key of union([...timelines.keys()], Object.keys(rowsByKey))) {
    const timeline = timelines.get(key) ?? [];
    const physicalQty = sumBy(timeline, event => event.qtyChange ?? 0);
    const recordedQty = sumBy(rowsByKey[key] ?? [], row => Number(row.qty));
    if (recordedQty === physicalQty) {
      balanceCounts.equal += physicalQty > 0 ? 1 : 0;
      continue;
    }
    const lastCount = listStoredCounts(simulation, records, key).at(-1);
    if (
      [
        ...listExcusedDifferences(records, key, timeline, lastCount),
        records.uncertainQtyByKey.get(key),
      ].includes(recordedQty - physicalQty)
    ) {
      balanceCounts.excused += 1;
      continue;
    }
    balanceCounts.wrong += 1;
    simulation.violations.push(
      `${key} is recorded as ${recordedQty} and is physically ${physicalQty}:\n${describeEvents(simulation, records, timeline.slice(-12))}`,
    );
  }
  return balanceCounts;
}

/** Sums the movements of `events` for which a recount of `key` was requested, such as a serial's that left a bin during its count. */
function sumUncertainQty({recountKeys}, key, events) {
  return sumBy(events, ({movement, qtyChange}) =>
    movement?.txnIds.some(id => recountKeys.has(`${id}|${key}`))
      ? qtyChange
      : 0,
  );
}

/**
 * A count would hide an earlier error from `verifyBalances`. This checks that each one booked, with its
 * corrections, exactly what was stolen since the previous one. It skips a line when a movement in between
 * did not post exactly once, when anything overlaps either count, or when it booked exactly the movements for
 * which its recount was requested. Returns the counts of lines.
 */
export function verifyVariances(simulation, records) {
  const lineCounts = {equal: 0, skipped: 0, wrong: 0};
  for (const key of Object.keys(records.countsByKey)) {
    const timeline = simulation.model.timelines.get(key);
    let previousCount = {index: 0};
    for (const count of listStoredCounts(simulation, records, key)) {
      count.isOverlapped = timeline.some(event => overlapsCount(event, count));
      const events = timeline.slice(previousCount.index, count.index + 1);
      if (
        count.isOverlapped ||
        previousCount.isOverlapped ||
        events.some(
          ({movement}) =>
            movement &&
            !movement.isLoss &&
            countPostings(records, movement) !== 1,
        )
      ) {
        lineCounts.skipped += 1;
      } else {
        const expectedVariance = sumBy(events, event =>
          event.movement?.isLoss ? event.qtyChange : 0,
        );
        if (count.variance === expectedVariance) {
          lineCounts.equal += 1;
        } else if (
          count.variance ===
          expectedVariance + sumUncertainQty(records, key, events)
        ) {
          lineCounts.skipped += 1;
        } else {
          lineCounts.wrong += 1;
          simulation.violations.push(
            `Count ${count.id} of ${key} booked ${count.variance}, expected ${expectedVariance}:\n${describeEvents(simulation, records, events)}`,
          );
        }
      }
      previousCount = count;
    }
  }
  return lineCounts;
}
