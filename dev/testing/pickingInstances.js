import {
  getCapacity,
  getOrderLoad,
  mergeFirstFit,
} from '@aisleworks/domain/features/batches/batching/loads.js';
import {planRoute} from '@aisleworks/domain/features/batches/routing/planRoute.js';
import {pick, range, sumBy} from 'es-toolkit';
import {createRandom} from './createRandom.js';

// An instance is `{name, layout, orders}` and any of `maxQty`, `maxOrderCount` and `maxWeightKg`. An order
// is a list of `{aisle, position, qty}`.

const FAMILIES = {
  longOrders: {
    layout: {aisleSpacing: 5, aisleLength: 47, depotAisle: 1},
    aisleCount: 10,
    maxQty: 60,
    drawLineCount: random => random.drawInteger(5, 25),
  },
  shortAisles: {
    layout: {aisleSpacing: 2.4, aisleLength: 11, depotAisle: 1},
    aisleCount: 10,
    maxQty: 36,
    drawLineCount: random => random.drawInteger(2, 10),
  },
  webShop: {
    layout: {aisleSpacing: 3, aisleLength: 20, depotAisle: 1},
    aisleCount: 12,
    maxOrderCount: 12,
    drawLineCount: random => Number(random.drawKey({1: 78, 2: 15, 3: 5, 4: 2})),
  },
  threeBlocks: {
    layout: {
      aisleSpacing: 3,
      aisleLength: 90,
      depotAisle: 15,
      crossAislePositions: [30, 60],
    },
    aisleCount: 30,
    maxOrderCount: 8,
    drawLineCount: random => random.drawInteger(1, 5),
  },
};

export const INSTANCE_FAMILIES = Object.keys(FAMILIES);

export function generateInstance(family, orderCount, seed = 1) {
  const {aisleCount, drawLineCount, ...instance} = FAMILIES[family];
  const random = createRandom(`${family}:${seed}`);
  const orders = range(orderCount).map(() =>
    range(drawLineCount(random)).map(() => ({
      aisle: random.drawInteger(1, aisleCount),
      position: random.drawInteger(1, instance.layout.aisleLength - 1),
      qty: 1,
    })),
  );
  return {...instance, name: `${family}-${orderCount}`, orders};
}

/** Returns the input of `planBatches` for `instance`. An order's id is its index. */
export function buildPlannerInput(instance) {
  return {
    layout: instance.layout,
    limits: pick(instance, ['maxOrderCount', 'maxQty', 'maxWeightKg']),
    orders: instance.orders.map((lines, id) => ({
      id,
      qty: sumBy(lines, line => line.qty),
      stops: lines.map(({aisle, position}) => {
        const code = `${aisle}-${position}`;
        return {binId: code, code, aisle, position};
      }),
    })),
  };
}

/** Returns the total distance of filling batches in arrival order, each with its shortest route. */
export function measureFirstFit({layout, orders, limits}) {
  const batches = mergeFirstFit(
    orders.map(order => [{...order, load: getOrderLoad(order)}]),
    getCapacity(limits),
  );
  return sumBy(
    batches,
    batch =>
      planRoute(
        layout,
        batch.flatMap(order => order.stops),
      ).distance,
  );
}
