import {multiplyDecimals, sumDecimals} from '../../common/decimal.js';
import {MAX_DECIMAL_SUM} from '../../common/limits.js';

// A BOM graph is a Map from an item id to its lines: `[{componentItemId, qtyPer}]`.

/**
 * Searches depth first from `rootIds`, without recursion, so that depth is not limited by the stack.
 *
 * @returns `{cycle}`, a path of item ids that starts and ends with the same id, or else
 *   `{sortedIds}`, the reachable items with every component before its parents.
 */
export function sortBomGraph(graph, rootIds = graph.keys()) {
  const sortedIds = new Set();
  const pathIds = new Set();
  for (const rootId of rootIds) {
    const stack = sortedIds.has(rootId) ? [] : [{id: rootId, lineIndex: 0}];
    while (stack.length > 0) {
      const frame = stack.at(-1);
      const id = graph.get(frame.id)?.[frame.lineIndex]?.componentItemId;
      frame.lineIndex += 1;
      pathIds.add(frame.id);
      if (!id) {
        stack.pop();
        pathIds.delete(frame.id);
        sortedIds.add(frame.id);
      } else if (pathIds.has(id)) {
        const path = [...pathIds];
        return {cycle: [...path.slice(path.indexOf(id)), id]};
      } else if (!sortedIds.has(id)) {
        stack.push({id, lineIndex: 0});
      }
    }
  }
  return {sortedIds: [...sortedIds]};
}

/** Returns a Map of unit costs: `getLeafCost(id)` without a BOM, otherwise the components' sum. */
export function rollUpCosts(graph, sortedIds, getLeafCost) {
  const costsById = new Map();
  const getLineCost = line =>
    multiplyDecimals(costsById.get(line.componentItemId), line.qtyPer);
  for (const id of sortedIds) {
    const cost = graph.has(id)
      ? sumDecimals(graph.get(id), getLineCost)
      : getLeafCost(id);
    costsById.set(id, Math.min(cost, MAX_DECIMAL_SUM));
  }
  return costsById;
}
