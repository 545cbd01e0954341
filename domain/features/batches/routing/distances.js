import {round, sumBy} from 'es-toolkit';
import {getDepot, hasPosition} from '../../warehouses/layout.js';

/** Returns the position at which a shortest walk between two points leaves the first one's aisle. */
function findTurnPosition({aisleLength, crossAislePositions = []}, from, to) {
  if (from.aisle === to.aisle) {
    return from.position;
  }
  const midpoint = (from.position + to.position) / 2;
  let turnPosition = midpoint <= aisleLength / 2 ? 0 : aisleLength;
  for (const position of crossAislePositions) {
    if (Math.abs(position - midpoint) < Math.abs(turnPosition - midpoint)) {
      turnPosition = position;
    }
  }
  return turnPosition;
}

/** Returns the metres between two `{aisle, position}` points, along aisles and cross aisles. */
export function measureDistance(layout, from, to) {
  const turnPosition = findTurnPosition(layout, from, to);
  return (
    Math.abs(from.position - turnPosition) +
    Math.abs(from.aisle - to.aisle) * layout.aisleSpacing +
    Math.abs(to.position - turnPosition)
  );
}

function listLegs(layout, stops) {
  const points = [getDepot(layout), ...stops.filter(hasPosition)];
  return points.map((point, index) => [
    point,
    points[(index + 1) % points.length],
  ]);
}

/** Returns the metres from the depot along `stops` and back. A stop without a position adds nothing. */
export function measureRoute(layout, stops) {
  return round(
    sumBy(listLegs(layout, stops), ([from, to]) =>
      measureDistance(layout, from, to),
    ),
    4,
  );
}

/** Returns the `{aisle, position}` vertices of the polyline that `measureRoute` measures. */
export function traceRoute(layout, stops) {
  const vertices = listLegs(layout, stops).flatMap(([from, to]) => {
    const position = findTurnPosition(layout, from, to);
    return [{aisle: from.aisle, position}, {aisle: to.aisle, position}, to];
  });
  return [getDepot(layout), ...vertices];
}
