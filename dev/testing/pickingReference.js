/* eslint-disable no-bitwise */
import {memoize} from 'es-toolkit';

// Exhaustive searches that share no code with the batch planner, whose tests compare it with them.

function getDistance(
  {aisleSpacing, aisleLength, crossAislePositions = []},
  from,
  to,
) {
  const detours = [0, aisleLength, ...crossAislePositions].map(
    position =>
      Math.abs(from.position - position) + Math.abs(to.position - position),
  );
  return from.aisle === to.aisle
    ? Math.abs(from.position - to.position)
    : Math.abs(from.aisle - to.aisle) * aisleSpacing + Math.min(...detours);
}

/** Returns the distance from the depot along `stops` and back. */
export function measureWalk(layout, stops) {
  const depot = {aisle: layout.depotAisle, position: 0};
  return [...stops, depot].reduce(
    (distance, stop, index) =>
      distance + getDistance(layout, stops[index - 1] ?? depot, stop),
    0,
  );
}

/** Returns the smallest `measureWalk` of all permutations of `stops`. */
export function findShortestWalk(layout, stops) {
  const nodes = [...stops, {aisle: layout.depotAisle, position: 0}];
  const listRemainders = memoize(unvisitedSet =>
    nodes.map(from =>
      unvisitedSet === 0
        ? getDistance(layout, from, nodes.at(-1))
        : Math.min(
            ...stops.map((stop, index) =>
              unvisitedSet & (1 << index)
                ? getDistance(layout, from, stop) +
                  listRemainders(unvisitedSet ^ (1 << index))[index]
                : Infinity,
            ),
          ),
    ),
  );
  return listRemainders((1 << stops.length) - 1).at(-1);
}

/** Returns the smallest sum of `measureBatch(orders)` of all partitions of `orders` within `maxQty`. */
export function findShortestPlan(orders, maxQty, measureBatch) {
  const listOrders = set => orders.filter((order, index) => set & (1 << index));
  const measureSet = memoize(set => measureBatch(listOrders(set)));
  function extendBatch(set, batchSet, lastIndex, previousQty) {
    const qty = previousQty + orders[lastIndex].qty;
    if (qty > maxQty) {
      return Infinity;
    }
    let distance = measureSet(batchSet) + solveSet(set ^ batchSet);
    for (let index = 0; index < lastIndex; index += 1) {
      if (set & (1 << index)) {
        distance = Math.min(
          distance,
          extendBatch(set, batchSet | (1 << index), index, qty),
        );
      }
    }
    return distance;
  }
  const solveSet = memoize(set => {
    const index = 31 - Math.clz32(set);
    return set && extendBatch(set, 1 << index, index, 0);
  });
  return solveSet((1 << orders.length) - 1);
}
