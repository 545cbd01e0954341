import assert from 'node:assert/strict';
import {test} from 'node:test';
import {range, sumBy} from 'es-toolkit';
import {createRandom} from '../../../dev/testing/createRandom.js';
import {
  buildPlannerInput,
  generateInstance,
} from '../../../dev/testing/pickingInstances.js';
import {
  findShortestPlan,
  findShortestWalk,
  measureWalk,
} from '../../../dev/testing/pickingReference.js';
import RouteEvaluator from './batching/RouteEvaluator.js';
import {planBatches} from './planBatches.js';
import {traceRoute} from './routing/distances.js';
import {planRoute} from './routing/planRoute.js';
import RandomGenerator from './routing/RandomGenerator.js';

const LAYOUT = {aisleSpacing: 3, aisleLength: 20, depotAisle: 1};

function assertClose(actual, expected, tolerance = 1e-4) {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `expected ${expected}, received ${actual}`,
  );
}

const buildStop = (aisle, position, code = `${aisle}-${position}`) => ({
  binId: code,
  code,
  aisle,
  position,
});

const drawLayout = random => ({
  ...LAYOUT,
  aisleSpacing: random.drawElement([0.5, 2.4, 15]),
  depotAisle: random.drawInteger(1, 7),
});

const drawStops = (random, stopCount) =>
  range(stopCount).map(() =>
    buildStop(random.drawInteger(1, 6), random.drawInteger(0, 40) / 2),
  );

for (const crossAisleCount of [0, 1, 3]) {
  test(`routes equal brute force with ${crossAisleCount} middle cross aisles`, () => {
    const random = createRandom(crossAisleCount);
    for (let index = 0; index < (crossAisleCount ? 60 : 400); index += 1) {
      const layout = {
        ...drawLayout(random),
        crossAislePositions: range(crossAisleCount).map(() =>
          random.drawInteger(1, 19),
        ),
      };
      const stops = drawStops(random, random.drawInteger(0, 8));

      const route = planRoute(layout, stops);

      assert.equal(route.stops.length, stops.length);
      assert.ok(stops.every(stop => route.stops.includes(stop)));
      assertClose(route.distance, measureWalk(layout, route.stops));
      assertClose(route.distance, findShortestWalk(layout, stops));
    }
  });
}

test('local search finds the shortest route through 12 stops in three blocks', () => {
  const random = createRandom('search');
  for (let index = 0; index < 5; index += 1) {
    const layout = {...drawLayout(random), crossAislePositions: [6, 13]};
    const stops = drawStops(random, 12);
    assertClose(
      planRoute(layout, stops).distance,
      findShortestWalk(layout, stops),
    );
  }
});

test('bins without a position come last in code order, and the drawn route follows the aisles', () => {
  const layout = {...LAYOUT, crossAislePositions: [10]};
  const {stops, distance} = planRoute(layout, [
    buildStop(null, null, 'YARD 10'),
    buildStop(2, 11),
    buildStop(null, null, 'YARD 9'),
    buildStop(1, 8),
  ]);

  assert.deepEqual(
    stops.map(stop => stop.code),
    ['1-8', '2-11', 'YARD 9', 'YARD 10'],
  );
  assert.equal(distance, 8 + 6 + 14);
  assert.deepEqual(
    traceRoute(layout, stops)
      .slice(3, 7)
      .map(({aisle, position}) => [aisle, position]),
    [
      [1, 8],
      [1, 10],
      [2, 10],
      [2, 11],
    ],
  );
});

test('the evaluator gives the shortest route after any exchange of orders', () => {
  const random = createRandom('evaluator');
  for (let index = 0; index < 100; index += 1) {
    const layout = drawLayout(random);
    const orders = range(7).map(() => ({
      stops: drawStops(random, random.drawInteger(0, 6)),
    }));
    // An unused order fills both words of two aisles' slots.
    orders.push({
      stops: range(41).flatMap(slot => [
        buildStop(2, slot / 2),
        buildStop(5, slot / 2),
      ]),
    });
    orders[1].stops.push(...orders[0].stops);
    orders[2].stops.push(...orders[0].stops.slice(0, 1));
    const evaluator = new RouteEvaluator(
      layout,
      orders,
      1,
      new RandomGenerator(index),
    );
    evaluator.setMembers(0, range(5));

    assertClose(
      (evaluator.measureExchange(0, 0, 1, 5, 6) / evaluator.grid.aisleLength) *
        layout.aisleLength,
      planRoute(
        layout,
        orders.slice(2, 7).flatMap(order => order.stops),
      ).distance,
      0.01,
    );
  }
});

test('batches equal the best of all partitions on small instances', () => {
  for (const [family, maxQty] of [
    ['longOrders', 30],
    ['longOrders', 45],
    ['shortAisles', 24],
  ]) {
    const input = buildPlannerInput({...generateInstance(family, 9), maxQty});
    const measureBatch = orders =>
      planRoute(
        input.layout,
        orders.flatMap(order => order.stops),
      ).distance;

    assertClose(
      sumBy(planBatches(input), batch => batch.distance),
      findShortestPlan(input.orders, maxQty, measureBatch),
    );
  }
});

test('every order is in one batch, within the limits, and never after a less urgent one', () => {
  const random = createRandom('limits');
  for (let index = 0; index < 15; index += 1) {
    const limits = {
      maxOrderCount: random.drawInteger(1, 4),
      maxQty: 10,
      maxWeightKg: random.drawElement([null, 8]),
    };
    const orders = range(7).map(id => ({
      id,
      stops: drawStops(random, random.drawInteger(0, 3)),
      qty: random.drawElement([1, 2, 3, 6, 11]),
      weightKg: random.drawInteger(0, 5),
      urgency: random.drawInteger(0, 2),
    }));

    const batches = planBatches({layout: LAYOUT, orders, limits});

    const plannedIds = batches.flatMap(batch => batch.orderIds);
    const urgencies = plannedIds.map(id => orders[id].urgency);
    assert.deepEqual(plannedIds.toSorted(), range(7));
    assert.deepEqual(urgencies, urgencies.toSorted().reverse());
    for (const {
      orderIds,
      stops,
      distance,
      singleOrderDistance,
      exceedsLimits,
    } of batches) {
      const members = orderIds.map(id => orders[id]);
      assert.equal(
        exceedsLimits,
        sumBy(members, order => order.qty) > limits.maxQty,
      );
      assert.ok(members.length <= (exceedsLimits ? 1 : limits.maxOrderCount));
      assert.ok(
        sumBy(members, order => order.weightKg) <=
          (limits.maxWeightKg ?? Infinity),
      );
      assert.deepEqual(
        stops.map(stop => stop.binId).sort(),
        [
          ...new Set(
            members.flatMap(order => order.stops.map(stop => stop.binId)),
          ),
        ].sort(),
      );
      assertClose(distance, measureWalk(LAYOUT, stops));
      assertClose(
        singleOrderDistance,
        sumBy(members, order => findShortestWalk(LAYOUT, order.stops)),
      );
    }
  }
});

test('decimal loads fill a limit exactly, and orders without positions are grouped by bin code', () => {
  const orders = ['YARD 2', 'SHED 1', 'YARD 1', 'SHED 2', 'SHED 3'].map(id => ({
    id,
    qty: 0.1,
    stops: [buildStop(null, null, id)],
  }));

  assert.deepEqual(
    planBatches({layout: LAYOUT, orders, limits: {maxQty: 0.3}}).map(
      batch => batch.orderIds,
    ),
    [
      ['YARD 2', 'YARD 1'],
      ['SHED 1', 'SHED 2', 'SHED 3'],
    ],
  );
  assert.equal(planBatches({layout: LAYOUT, orders}).length, 1);
  assert.deepEqual(planBatches({layout: LAYOUT, orders: []}), []);
});
