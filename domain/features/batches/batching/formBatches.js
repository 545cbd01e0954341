import {chunk, maxBy, minBy, sortBy} from 'es-toolkit';
import {getNaturalSortKey} from '../../../common/codes.js';
import {hasPosition} from '../../warehouses/layout.js';
import BatchAnnealer from './BatchAnnealer.js';
import {mergeFirstFit} from './loads.js';

/** More orders are searched in separate partitions, whose state fits the processor's cache. */
const MAX_PARTITION_SIZE = 600;

/** Sorts the orders that go farthest from the depot first, and those without positions last, by bin code. */
function sortBySimilarity({depotAisle}, orders) {
  const getOffset = stop => Math.abs(stop.aisle - depotAisle);
  const entries = orders.map(order => {
    const stops = sortBy(order.stops.filter(hasPosition), [
      stop => -stop.position,
    ]);
    if (stops.length === 0) {
      return {
        order,
        offset: -1,
        codeKey:
          order.stops.map(stop => getNaturalSortKey(stop.code)).sort()[0] ?? '',
      };
    }
    const farthestStop = maxBy(stops, getOffset);
    return {
      order,
      offset: getOffset(farthestStop),
      aisle: farthestStop.aisle,
      nearestAisle: minBy(stops, getOffset).aisle,
      position: farthestStop.position,
    };
  });
  return sortBy(entries, [
    entry => -entry.offset,
    'aisle',
    'nearestAisle',
    'position',
    'codeKey',
  ]).map(entry => entry.order);
}

/** Splits `orders` (`{stops, load}`, each within `capacity`) into lists with a short total route. */
export function formBatches(orders, {layout, capacity, random, workPerOrder}) {
  const initialBatches = mergeFirstFit(
    sortBySimilarity(layout, orders).map(order => [order]),
    capacity,
  );
  if (
    initialBatches.length <= 1 ||
    !orders.some(order => order.stops.some(hasPosition))
  ) {
    return initialBatches;
  }
  const partitionCount = Math.ceil(orders.length / MAX_PARTITION_SIZE);
  const batches = chunk(
    initialBatches,
    Math.ceil(initialBatches.length / partitionCount),
  ).flatMap(partition =>
    new BatchAnnealer(layout, partition, capacity, random).findBatches(
      workPerOrder * partition.flat().length,
    ),
  );
  // One route through the stops of two batches is never longer than their two routes.
  return mergeFirstFit(batches, capacity);
}
