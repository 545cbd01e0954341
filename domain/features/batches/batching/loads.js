// A load is `[orderCount, qty, weight]`, and a capacity is the largest load of a batch. Quantities and
// weights are scaled to integers, so that their sums are exact.
export const DIMENSION_COUNT = 3;
const SCALE = 1e6;

export function getOrderLoad({qty, weightKg}) {
  return [1, Math.round(qty * SCALE), Math.round((weightKg ?? 0) * SCALE)];
}

export function getCapacity({maxOrderCount, maxQty, maxWeightKg}) {
  return [
    maxOrderCount ?? Infinity,
    Math.round((maxQty ?? Infinity) * SCALE),
    Math.round((maxWeightKg ?? Infinity) * SCALE),
  ];
}

function addLoads(left, right) {
  return left.map((value, dimension) => value + right[dimension]);
}

export function sumLoads(groups) {
  return groups.reduce((sum, {load}) => addLoads(sum, load), [0, 0, 0]);
}

/** Returns the share of `capacity` that `load` takes in its tightest dimension. */
export function getUtilization(load, capacity) {
  return Math.max(
    ...load.map((value, dimension) => value / capacity[dimension]),
  );
}

/** Returns `batches` (lists of `{load}`) with each one added to the first earlier one that has room for it. */
export function mergeFirstFit(batches, capacity) {
  const mergedBatches = [];
  for (const groups of batches) {
    const load = sumLoads(groups);
    const target = mergedBatches.find(batch =>
      capacity.every(
        (limit, dimension) => batch.load[dimension] + load[dimension] <= limit,
      ),
    );
    if (target) {
      target.groups.push(...groups);
      target.load = addLoads(target.load, load);
    } else {
      mergedBatches.push({groups: [...groups], load});
    }
  }
  return mergedBatches.map(batch => batch.groups);
}
