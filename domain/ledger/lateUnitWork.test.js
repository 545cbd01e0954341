import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {range, without} from 'es-toolkit';
import {createRandom} from '../../dev/testing/createRandom.js';
import {createTestWarehouse} from '../../dev/testing/createTestWarehouse.js';
import {
  drawArrivals,
  getTime,
  postStep,
  readStock,
} from '../../dev/testing/shuffledWork.js';

const SCENARIO_COUNT = 1000;
const BIN_CODES = ['A', 'B', 'C'];
const lotOrSerial = 'SN-1';
const customerId = randomUUID();

/** Returns a warehouse with a serial in bin A, and builders of its transactions, which take bin codes. */
function createUnit({isEnrolled = true} = {}) {
  const warehouse = createTestWarehouse({UNIT: {tracking: 'serial'}});
  const {context, bins, items} = warehouse;
  const line = {itemId: items.UNIT.id, lotOrSerial};
  warehouse.addStock('UNIT', 'A', 1, lotOrSerial);
  warehouse.putRecord('customers', {id: customerId, name: 'Customer'});
  const enrolUnit = () =>
    warehouse.putRecord('rentalUnits', {
      id: randomUUID(),
      warehouseId: context.warehouseId,
      itemId: line.itemId,
      serial: lotOrSerial,
      state: 'available',
    });
  if (isEnrolled) {
    enrolUnit();
  }
  return {
    context,
    enrolUnit,
    postAt: (minuteCount, input) =>
      assert.ifError(postStep(context, {input, time: getTime(minuteCount)})),
    buildMove: (fromCode, toCode, fields) => ({
      type: 'transfer',
      lines: [
        {
          ...line,
          qty: 1,
          fromBinId: bins[fromCode].id,
          toBinId: bins[toCode].id,
          ...fields,
        },
      ],
    }),
    buildPalletMove: code => ({
      type: 'palletMove',
      palletCode: 'P',
      toBinId: bins[code].id,
    }),
    buildCount: (code, countedQty = 1) => ({
      type: 'count',
      lines: [{...line, binId: bins[code].id, expectedQty: 1, countedQty}],
    }),
    /** Returns a check-out, and the check-in into the bin `code`. */
    buildRental: (code, checkoutId = randomUUID()) => [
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
        lines: [{...line, toBinId: bins[code].id, checkoutId}],
      },
    ],
  };
}

const listCountEntries = ({state}) =>
  state.list('ledgerEntries').filter(({category}) => category === 'count');

/** Returns random `steps` of work on `unit`, and the code of its final bin. A rental's `inputs` are queued on one device. */
function drawScenario(random, unit) {
  const steps = [];
  let code = 'A';
  for (const index of range(random.drawInteger(2, 6))) {
    const kind = random.drawKey({move: 1, rental: 1, count: 1});
    const nextCode = {
      move: random.drawElement(without(BIN_CODES, code)),
      rental: random.drawElement(BIN_CODES),
      count: code,
    }[kind];
    const inputs = {
      move: [unit.buildMove(code, nextCode)],
      rental: unit.buildRental(nextCode),
      count: [unit.buildCount(code)],
    }[kind];
    steps.push({name: `${index}: ${kind} ${nextCode}`, index, inputs});
    code = nextCode;
  }
  return {steps, finalCode: code};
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
    const unit = createUnit();
    const {context} = unit;
    const {steps, finalCode} = drawScenario(random, unit);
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
    assert.deepEqual(
      {
        [scenario]: [
          refusedActions,
          readStock(context.state),
          listCountEntries(context),
        ],
      },
      {[scenario]: [[], {[finalCode]: 1}, []]},
    );
  }
});

test('a late check-out of a unit that a count has since seen posts, and is reported', () => {
  const {context, postAt, buildCount, buildRental} = createUnit();
  postAt(2, buildCount('A'));

  postAt(1, buildRental('A')[0]);

  assert.deepEqual(
    [
      readStock(context.state),
      context.state
        .list('stockExceptions')
        .map(({kind, details}) => [kind, details.code]),
    ],
    [{'AT-CUSTOMER': 1}, [['lateWork', 'COUNTED_SINCE']]],
  );
});

test('a late count of a unit that has moved since is stored without a variance', () => {
  const {context, postAt, buildCount, buildRental} = createUnit();
  postAt(3, buildRental('A')[0]);

  postAt(2, buildCount('B'));

  assert.deepEqual(
    [context.state.list('observations').length, listCountEntries(context)],
    [1, []],
  );
});

test('a unit that was loaded before a count of its bin moves with its pallet', () => {
  const {context, postAt, buildCount, buildMove, buildPalletMove} =
    createUnit();
  postAt(2, buildCount('A'));

  postAt(1, buildMove('A', 'A', {toPalletCode: 'P'}));
  postAt(3, buildPalletMove('B'));

  assert.deepEqual(readStock(context.state), {BP: 1});
});

test('a unit that was taken off its pallet does not follow its later move', () => {
  const {context, postAt, buildMove, buildPalletMove} = createUnit();
  postAt(1, buildMove('A', 'A', {toPalletCode: 'P'}));
  postAt(3, buildPalletMove('B'));

  postAt(2, buildMove('A', 'C', {palletCode: 'P'}));

  assert.deepEqual(readStock(context.state), {C: 1});
});

test('a late move corrects the counts that lost and found a serial before it joined the fleet', () => {
  const {context, postAt, enrolUnit, buildCount, buildMove} = createUnit({
    isEnrolled: false,
  });
  postAt(2, buildCount('A', 0));
  postAt(3, buildCount('B'));
  enrolUnit();

  postAt(1, buildMove('A', 'B'));

  const varianceSigns = listCountEntries(context).map(
    ({fromBinId, toBinId}) =>
      `${toBinId ? '+' : '-'}${context.state.get('bins', toBinId ?? fromBinId).code}`,
  );
  assert.deepEqual(
    [readStock(context.state), varianceSigns.sort()],
    [{B: 1}, ['+A', '+B', '-A', '-B']],
  );
});
