import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {range} from 'es-toolkit';
import {createRandom} from '../../../dev/testing/createRandom.js';
import {createTestWarehouse} from '../../../dev/testing/createTestWarehouse.js';
import {
  drawArrivals,
  getTime,
  postStep,
  readStock,
} from '../../../dev/testing/shuffledWork.js';

const SCENARIO_COUNT = 1000;
const lotOrSerial = 'SN-1';
const customerId = randomUUID();

/** Returns random `steps` of work on a unit that starts in bin A, and the `finalBin`. A rental's `inputs` are queued on one device. */
function drawScenario(random, {bins, items}) {
  const line = {itemId: items.UNIT.id, lotOrSerial};
  const steps = [];
  let bin = bins.A;
  for (let stepCount = random.drawInteger(2, 6); steps.length < stepCount;) {
    const kind = random.drawKey({move: 1, rental: 1, count: 1});
    const nextBin = random.drawElement(
      [bins.A, bins.B, bins.C].filter(
        other => kind === 'rental' || other !== bin,
      ),
    );
    const [fromBinId, toBinId, checkoutId] = [bin.id, nextBin.id, randomUUID()];
    const inputs = {
      move: [
        {type: 'transfer', lines: [{...line, qty: 1, fromBinId, toBinId}]},
      ],
      rental: [
        {
          type: 'rentalOut',
          id: checkoutId,
          customerId,
          dueDate: '2027-02-01',
          lines: [line],
        },
        {
          type: 'rentalIn',
          conditionNote: 'Good',
          lines: [{...line, toBinId, checkoutId}],
        },
      ],
      count: [
        {
          type: 'count',
          lines: [{...line, binId: bin.id, expectedQty: 1, countedQty: 1}],
        },
      ],
    }[kind];
    bin = kind === 'count' ? bin : nextBin;
    steps.push({
      name: `${steps.length}: ${kind} ${bin.code}`,
      index: steps.length,
      inputs,
    });
  }
  return {steps, finalBin: bin};
}

function createFleet() {
  const warehouse = createTestWarehouse({UNIT: {tracking: 'serial'}});
  const itemId = warehouse.items.UNIT.id;
  warehouse.addStock('UNIT', 'A', 1, lotOrSerial);
  warehouse.putRecord('customers', {id: customerId, name: 'Customer'});
  warehouse.putRecord('rentalUnits', {
    id: randomUUID(),
    warehouseId: warehouse.context.warehouseId,
    itemId,
    serial: lotOrSerial,
    state: 'available',
  });
  return warehouse;
}

/** Posts `actions`, and repeats the refused ones while any of them posts. Returns those that stay refused. */
function postWithRetries(context, actions) {
  const refusedActions = actions.filter(action => postStep(context, action));
  return refusedActions.length < actions.length
    ? postWithRetries(context, refusedActions)
    : refusedActions;
}

test('shuffled moves, rentals and counts of a unit all post, leave it in its last bin and book no variance', () => {
  for (const seed of range(SCENARIO_COUNT)) {
    const random = createRandom(seed);
    const warehouse = createFleet();
    const {context} = warehouse;
    const {steps, finalBin} = drawScenario(random, warehouse);
    const arrivals = drawArrivals(random, steps);

    const refusedActions = postWithRetries(
      context,
      arrivals.flatMap(({index, inputs}) =>
        inputs.map((input, offset) => ({
          input,
          time: getTime(2 * index + offset + 2),
        })),
      ),
    );

    const scenario = arrivals.map(({name}) => name).join(', ');
    const countEntries = context.state
      .list('ledgerEntries')
      .filter(({category}) => category === 'count');
    assert.deepEqual(
      {[scenario]: [refusedActions, readStock(context.state), countEntries]},
      {[scenario]: [[], {[finalBin.code]: 1}, []]},
    );
  }
});
