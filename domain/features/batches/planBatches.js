import {
  minBy,
  partition,
  round,
  sortBy,
  sumBy,
  uniqBy,
  without,
} from 'es-toolkit';
import {indexRecords} from '../../common/indexRecords.js';
import {formBatches} from './batching/formBatches.js';
import {
  getCapacity,
  getOrderLoad,
  getUtilization,
  sumLoads,
} from './batching/loads.js';
import {planRoute} from './routing/planRoute.js';
import RandomGenerator from './routing/RandomGenerator.js';

// The search is bounded by a count of operations (batching/RouteEvaluator.js), never by a clock. It grows
// with the pairs of orders up to `BASE_WORK`, about a second, and from 400 orders with their number.
const WORK_PER_ORDER_PAIR = 300_000;
const BASE_WORK = 250_000_000;
const BASE_ORDER_COUNT = 400;
const MAX_WORK = 8 * BASE_WORK;

// A group, `{indexes, stops, load}`, is one or more orders that stay in one batch.

function getWorkPerOrder(orderCount) {
  const linearWork = BASE_WORK * Math.max(1, orderCount / BASE_ORDER_COUNT);
  return (
    Math.min(WORK_PER_ORDER_PAIR * orderCount ** 2, linearWork, MAX_WORK) /
    orderCount
  );
}

function mergeGroups(groups) {
  return {
    indexes: groups
      .flatMap(group => group.indexes)
      .sort((left, right) => left - right),
    stops: groups.flatMap(group => group.stops),
    load: sumLoads(groups),
  };
}

const sortByFirstOrder = groups => sortBy(groups, [group => group.indexes[0]]);

/**
 * Returns one group per batch, in picking order, for `tiers` of descending urgency. Only the last batch
 * of a tier takes orders of the next one, and is then the first batch of that tier.
 */
function batchTiers(tiers, options) {
  const getShare = group => getUtilization(group.load, options.capacity);
  const plannedBatches = [];
  for (const tier of tiers) {
    const carriedBatches = plannedBatches.splice(-1);
    const [oversizedGroups, groups] = partition(
      [...carriedBatches, ...tier],
      group => getShare(group) > 1,
    );
    const batches = sortByFirstOrder([
      ...oversizedGroups,
      ...formBatches(groups, options).map(mergeGroups),
    ]);
    const emptiestBatch =
      tier !== tiers.at(-1) &&
      minBy(batches.slice(carriedBatches.length).reverse(), getShare);
    plannedBatches.push(
      ...(emptiestBatch
        ? [...without(batches, emptiestBatch), emptiestBatch]
        : batches),
    );
  }
  return plannedBatches;
}

function assertLimits(limits) {
  for (const [name, value] of Object.entries(limits)) {
    if (!((value ?? Infinity) > 0)) {
      throw new RangeError(
        `limits.${name} must be positive or absent, received ${value}`,
      );
    }
  }
}

/**
 * Groups orders into pick batches with short routes. Equal input gives equal output.
 *
 * - `layout`: as from `buildWarehouseMap`.
 * - `orders`: `[{id, stops, qty, weightKg, urgency}]`, oldest first. A stop is `{binId, code, aisle,
 *   position}`. No order is in a later batch than one with a lower `urgency`, which defaults to 0.
 * - `limits`: any of `{maxOrderCount, maxQty, maxWeightKg}` per batch.
 *
 * Returns `[{orderIds, stops, distance, singleOrderDistance, exceedsLimits}]` in picking order. `stops`
 * has each bin once, in walking order. `singleOrderDistance` is the sum of the orders' own routes.
 * An order that `exceedsLimits` by itself is alone in its batch.
 */
export function planBatches({layout, orders, limits = {}, seed = 1}) {
  assertLimits(limits);
  const capacity = getCapacity(limits);
  const getUrgency = order => order.urgency ?? 0;
  const sortedOrders = sortBy(orders, [order => -getUrgency(order)]);
  const tiers = indexRecords(
    sortedOrders.map((order, index) => ({
      indexes: [index],
      stops: order.stops,
      load: getOrderLoad(order),
    })),
    group => getUrgency(sortedOrders[group.indexes[0]]),
  );
  const routeStops = stops =>
    planRoute(
      layout,
      uniqBy(stops, stop => stop.binId),
    );
  return batchTiers([...tiers.values()], {
    layout,
    capacity,
    random: new RandomGenerator(seed),
    workPerOrder: getWorkPerOrder(orders.length),
  }).map(({indexes, stops, load}) => ({
    orderIds: indexes.map(index => sortedOrders[index].id),
    ...routeStops(stops),
    singleOrderDistance: round(
      sumBy(indexes, index => routeStops(sortedOrders[index].stops).distance),
      4,
    ),
    exceedsLimits: getUtilization(load, capacity) > 1,
  }));
}
