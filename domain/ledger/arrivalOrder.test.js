import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {pickBy, sortBy, sumBy} from 'es-toolkit';
import {createRandom} from '../../dev/testing/createRandom.js';
import {createTestWarehouse} from '../../dev/testing/createTestWarehouse.js';
import {
  evaluateStockTransaction,
  parseStockTransaction,
} from '../transactions.js';

const SCENARIO_COUNT = 500;
const INITIAL_QTY = 100;
const palletCode = 'P';

const getTime = minuteCount =>
  new Date(Date.UTC(2027, 0, 1, 0, minuteCount)).toISOString();

/** Returns random `steps` of work on a pallet that starts in bin A, and the `expectedStock` after them. */
function drawScenario(random, {bins, items}) {
  const itemId = items.PART.id;
  const route = [bins.A, bins.B, bins.C];
  const steps = [];
  let [palletQty, takenQty] = [INITIAL_QTY, 0];
  for (let stepCount = random.drawInteger(2, 6); steps.length < stepCount;) {
    const [bin, nextBin] = route;
    const line = {itemId, ...(random.drawBoolean() && {palletCode})};
    const source = `${bin.code}${line.palletCode ?? ''}`;
    const kind = random.drawKey({take: 2, count: 2, move: nextBin ? 1 : 0});
    if (kind === 'move') {
      route.shift();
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

/** Posts queued work on a state with the whole history, as the server has it. Returns the refusal, if any. */
function postStep({state, user, warehouseId}, {input, time}) {
  const transaction = parseStockTransaction({
    ...input,
    id: randomUUID(),
    warehouseId,
    createdAt: time,
    replicaPosition: {
      deviceId: randomUUID(),
      sequenceNumber: 0,
      time: getTime(0),
    },
  });
  const {error, changes, entries, countCorrections} = evaluateStockTransaction(
    state,
    transaction,
    {user, now: getTime(60), hasHistory: true, isQueued: true},
  );
  if (!error) {
    state.applyChanges(changes);
    for (const entry of [...entries, ...countCorrections]) {
      state.put('ledgerEntries', {...entry, id: randomUUID()});
    }
  }
  return error;
}

/** Shuffles `steps`, except that the pallet's moves keep their order. */
function drawArrivals(random, steps) {
  const isMove = ({input}) => input.type === 'palletMove';
  const moves = steps.filter(isMove);
  return sortBy(
    steps.map(step => ({...step, sortKey: random.drawInteger(0, 1e6)})),
    ['sortKey'],
  ).map(step => (isMove(step) ? moves.shift() : step));
}

function readStock(state) {
  return Object.fromEntries(
    state
      .list('balances')
      .map(balance => [
        state.get('bins', balance.binId).code + (balance.palletCode ?? ''),
        balance.qty,
      ]),
  );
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

test('shuffled work on a pallet gives the physical stock and variances, or rarely asks for a recount', () => {
  let recountCount = 0;
  for (let seed = 0; seed < SCENARIO_COUNT; seed += 1) {
    const random = createRandom(seed);
    const warehouse = createTestWarehouse({PART: {}});
    const {context, bins, items} = warehouse;
    const {state} = context;
    const {steps, expectedStock} = drawScenario(random, warehouse);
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

    if (state.list('stockExceptions').some(({kind}) => kind === 'recount')) {
      recountCount += 1;
      continue;
    }
    const storedCounts = steps.filter(({time}) =>
      state.list('observations').some(({occurredAt}) => occurredAt === time),
    );
    const scenario = arrivals
      .map(({index, name}) => `${index}: ${name}`)
      .join(', ');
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
  assert.ok(
    recountCount < 0.1 * SCENARIO_COUNT,
    `recountCount must be below 10% of ${SCENARIO_COUNT}, received ${recountCount}`,
  );
});
