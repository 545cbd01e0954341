import assert from 'node:assert/strict';
import {test} from 'node:test';
import {pickBy, range, sumBy} from 'es-toolkit';
import {createRandom} from '../../dev/testing/createRandom.js';
import {createTestWarehouse} from '../../dev/testing/createTestWarehouse.js';
import {
  drawArrivals,
  getTime,
  postStep,
  readStock,
} from '../../dev/testing/shuffledWork.js';

const SCENARIO_COUNT = 500;
const INITIAL_QTY = 100;
const palletCode = 'P';

/** Returns random `steps` of work on a pallet that starts in bin A, and the `expectedStock` after them. */
function drawScenario(random, {bins, items}, {countsFormerBins}) {
  const itemId = items.PART.id;
  const route = random.drawBoolean()
    ? [bins.A, bins.B, bins.C]
    : [bins.A, bins.B, bins.A, bins.C];
  const steps = [];
  let formerBin;
  let [palletQty, takenQty] = [INITIAL_QTY, 0];
  for (let stepCount = random.drawInteger(2, 6); steps.length < stepCount;) {
    const [bin, nextBin] = route;
    const line = {itemId, ...(random.drawBoolean() && {palletCode})};
    const source = `${bin.code}${line.palletCode ?? ''}`;
    const kind = random.drawKey({
      take: 2,
      count: 2,
      countFormerBin: countsFormerBins && formerBin ? 2 : 0,
      move: nextBin ? 2 : 0,
    });
    if (kind === 'move') {
      formerBin = route.shift();
      steps.push({
        name: `move to ${nextBin.code}`,
        input: {
          type: 'palletMove',
          palletCode,
          fromBinId: bin.id,
          toBinId: nextBin.id,
        },
      });
    } else if (kind === 'take') {
      const qty = random.drawInteger(2, 9);
      palletQty -= qty;
      takenQty += qty;
      steps.push({
        name: `take from ${source}`,
        input: {
          type: 'transfer',
          lines: [
            {...line, qty, fromBinId: bin.id, toBinId: bins.RECEIVING.id},
          ],
        },
      });
    } else if (kind === 'countFormerBin') {
      steps.push({
        name: `count empty ${formerBin.code}`,
        input: {
          type: 'count',
          lines: [{itemId, binId: formerBin.id, expectedQty: 0, countedQty: 0}],
        },
      });
    } else {
      palletQty -= random.drawInteger(0, 1);
      steps.push({
        name: `count ${source}`,
        totalVariance: palletQty + takenQty - INITIAL_QTY,
        input: {
          type: 'count',
          lines: [
            {...line, binId: bin.id, expectedQty: 0, countedQty: palletQty},
          ],
        },
      });
    }
  }
  return {
    steps: steps.map((step, index) => ({
      ...step,
      index,
      time: getTime(index + 2),
    })),
    expectedStock: pickBy(
      {[route[0].code + palletCode]: palletQty, RECEIVING: takenQty},
      qty => qty > 0,
    ),
  };
}

function sumVariancesUntil(state, time) {
  return sumBy(
    state
      .list('ledgerEntries')
      .filter(
        entry =>
          entry.category === 'count' &&
          (entry.originalOccurredAt ?? entry.occurredAt) <= time,
      ),
    ({toBinId, qty}) => (toBinId ? qty : -qty),
  );
}

/** Posts a random scenario in a random order, and repeats what is refused. */
function runScenario(seed, options = {}) {
  const random = createRandom(seed);
  const warehouse = createTestWarehouse({PART: {}});
  const {context, bins, items} = warehouse;
  const {state} = context;
  const {steps, expectedStock} = drawScenario(random, warehouse, options);
  const arrivals = drawArrivals(random, steps);
  const line = {
    itemId: items.PART.id,
    toBinId: bins.A.id,
    palletCode,
    qty: INITIAL_QTY,
  };
  postStep(context, {
    time: getTime(1),
    input: {type: 'adjust', reason: 'Found', lines: [line]},
  });
  const retryErrorCodes = arrivals
    .filter(step => postStep(context, step))
    .flatMap(step => postStep(context, step)?.code ?? []);
  return {
    state,
    steps,
    expectedStock,
    retryErrorCodes,
    hasRecount: state
      .list('stockExceptions')
      .some(({kind}) => kind === 'recount'),
    scenario: arrivals.map(({index, name}) => `${index}: ${name}`).join(', '),
  };
}

function assertMostlyExact(exactResults, minShare) {
  assert.ok(
    exactResults.length > minShare * SCENARIO_COUNT,
    `More than ${minShare} of ${SCENARIO_COUNT} scenarios must need no recount, received ${exactResults.length}`,
  );
}

test('shuffled work on a pallet gives the physical stock and variances, or rarely asks for a recount', () => {
  const results = range(SCENARIO_COUNT)
    .map(seed => runScenario(seed))
    .filter(({hasRecount}) => !hasRecount);
  assertMostlyExact(results, 0.85);
  for (const {
    state,
    steps,
    scenario,
    expectedStock,
    retryErrorCodes,
  } of results) {
    const storedCounts = steps.filter(({time}) =>
      state.list('observations').some(({occurredAt}) => occurredAt === time),
    );
    assert.deepEqual(
      {
        [scenario]: [
          retryErrorCodes,
          readStock(state),
          storedCounts.map(({time}) => sumVariancesUntil(state, time)),
        ],
      },
      {
        [scenario]: [
          [],
          expectedStock,
          storedCounts.map(step => step.totalVariance),
        ],
      },
    );
  }
});

test('with counts of the bins that the pallet has left, the stock is right unless a recount or refusal says so', () => {
  const results = range(SCENARIO_COUNT)
    .map(seed => runScenario(seed, {countsFormerBins: true}))
    .filter(
      result => !result.hasRecount && result.retryErrorCodes.length === 0,
    );
  assertMostlyExact(results, 0.7);
  for (const {state, scenario, expectedStock} of results) {
    assert.deepEqual(
      {[scenario]: readStock(state)},
      {[scenario]: expectedStock},
    );
  }
});
