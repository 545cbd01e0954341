import {partition, sortBy} from 'es-toolkit';
import {getNaturalSortKey} from '../../../common/codes.js';
import {indexRecords} from '../../../common/indexRecords.js';
import {hasPosition, listMiddleCrossAisles} from '../../warehouses/layout.js';
import {measureRoute} from './distances.js';
import {improveMultiBlockRoute} from './multiBlockRoute.js';
import {findSingleBlockRoute} from './singleBlockRoute.js';

/** The local search needs a distance matrix, which for more points would exceed 32 MB. */
const MAX_MATRIX_POINT_COUNT = 2000;

const sortByCode = stops =>
  sortBy(stops, [stop => getNaturalSortKey(stop.code)]);

/**
 * Returns `{stops, distance}`: the given `{code, aisle, position}` objects in walking order, and the
 * metres from the depot along them and back. Stops without a position come last, in code order.
 */
export function planRoute(layout, stops) {
  const [locatedStops, otherStops] = partition(stops, hasPosition);
  const stopsByPoint = indexRecords(
    locatedStops,
    ({aisle, position}) => `${aisle}|${position}`,
  );
  let points = findSingleBlockRoute(
    layout,
    [...stopsByPoint.values()].map(group => ({
      aisle: group[0].aisle,
      position: group[0].position,
      stops: group,
    })),
  );
  if (
    listMiddleCrossAisles(layout).length > 0 &&
    points.length <= MAX_MATRIX_POINT_COUNT
  ) {
    points = improveMultiBlockRoute(layout, points);
  }
  // Both directions are equally long. The one that starts at the lower aisle follows the bin codes.
  if (
    points.length > 1 &&
    sortBy([points[0], points.at(-1)], ['aisle', 'position'])[0] !== points[0]
  ) {
    points.reverse();
  }
  const route = [...points.map(point => point.stops), otherStops].flatMap(
    sortByCode,
  );
  return {stops: route, distance: measureRoute(layout, route)};
}
