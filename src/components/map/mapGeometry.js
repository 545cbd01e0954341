import {indexRecords} from '@aisleworks/domain/common/indexRecords.js';
import {hasPosition} from '@aisleworks/domain/features/warehouses/layout.js';
import {clamp, sortBy} from 'es-toolkit';

// All lengths are in pixels. The front cross aisle is at the bottom, and aisles without bins take no room.

export const MARKER_SIZE = 22;
const TOP_MARGIN = 44;
const BOTTOM_MARGIN = 46;
const SIDE_MARGIN = 14;
const RACK_GAP = 5;
const RACK_RADIUS = 3;
const MIN_COLUMN_WIDTH = 48;
const MAX_COLUMN_WIDTH = 96;
const NAME_CHARACTER_WIDTH = 8;

/** Returns the bins of each bay, by aisle, from the front. */
function groupBays(locationsByBinId) {
  const locations = sortBy([...locationsByBinId.values()].filter(hasPosition), [
    'position',
  ]);
  return [...indexRecords(locations, ({aisle}) => aisle).values()].map(
    aisleLocations => [
      ...indexRecords(aisleLocations, ({position}) => position).values(),
    ],
  );
}

/** Returns the median distance in metres between adjacent bays, if there are any. */
function getBayPitch(baysByAisle) {
  const gaps = baysByAisle
    .flatMap(bays =>
      bays
        .slice(1)
        .map(([{position}], index) => position - bays[index][0].position),
    )
    .sort((left, right) => left - right);
  return gaps[Math.floor((gaps.length - 1) / 2)];
}

/** Returns the SVG path of a rectangle with rounded corners. */
function buildRackPath(x, y, width, height) {
  const radius = Math.min(RACK_RADIUS, height / 2);
  const buildCorner = (xSign, ySign) =>
    `a${radius} ${radius} 0 0 1 ${xSign * radius} ${ySign * radius}`;
  return [
    `M${x + radius} ${y}`,
    `H${x + width - radius}${buildCorner(1, 1)}`,
    `V${y + height - radius}${buildCorner(-1, 1)}`,
    `H${x + radius}${buildCorner(-1, -1)}`,
    `V${y + radius}${buildCorner(1, -1)}z`,
  ].join('');
}

/** Returns the size of the drawing of a `buildWarehouseMap` result, its scales, and an SVG path of the racks per usage. */
export function buildMapGeometry(
  {layout, aisles, locationsByBinId},
  availableWidth,
) {
  const baysByAisle = groupBays(locationsByBinId);
  const bayCount =
    layout.aisleLength / (getBayPitch(baysByAisle) ?? layout.aisleLength);
  const aisleHeight = clamp(bayCount * 36, 160, 520);
  const bayHeight = clamp(aisleHeight / bayCount - RACK_GAP, 1, 36);
  const nameLength = Math.max(...aisles.map(({name}) => name.length));
  const columnWidth = clamp(
    Math.max(
      (availableWidth - 2 * SIDE_MARGIN) / aisles.length,
      (nameLength + 1) * NAME_CHARACTER_WIDTH,
    ),
    MIN_COLUMN_WIDTH,
    MAX_COLUMN_WIDTH,
  );
  const indexesByAisle = new Map(
    aisles.map(({aisle}, index) => [aisle, index]),
  );
  const getX = aisle =>
    SIDE_MARGIN + (indexesByAisle.get(aisle) + 0.5) * columnWidth;
  const getY = position =>
    TOP_MARGIN + aisleHeight * (1 - position / layout.aisleLength);

  // A bay with both usages shows one on each side of the aisle.
  const rackPaths = {pick: '', bulk: ''};
  const rackWidth = columnWidth * 0.22;
  for (const bins of baysByAisle.flat()) {
    const [{aisle, position}] = bins;
    const usages = bins.map(bin => bin.usage).sort();
    for (const [side, usage] of [
      [-1, usages.at(-1)],
      [1, usages[0]],
    ]) {
      const x =
        getX(aisle) +
        (side * (columnWidth - RACK_GAP - rackWidth) - rackWidth) / 2;
      rackPaths[usage] += buildRackPath(
        x,
        getY(position) - bayHeight / 2,
        rackWidth,
        bayHeight,
      );
    }
  }
  return {
    width: aisles.length * columnWidth + 2 * SIDE_MARGIN,
    height: TOP_MARGIN + aisleHeight + BOTTOM_MARGIN,
    columnWidth,
    getX,
    getY,
    rackPaths,
  };
}

/** Returns `[{x, y, label, isDone}]` for the located `stops`. Consecutive stops that would overlap share a marker. */
export function listStopMarkers({getX, getY}, stops) {
  const markers = [];
  stops.forEach((stop, index) => {
    if (!hasPosition(stop)) {
      return;
    }
    const [x, y] = [getX(stop.aisle), getY(stop.position)];
    const previous = markers.at(-1);
    if (previous?.x === x && Math.abs(previous.y - y) < MARKER_SIZE) {
      previous.label = `${previous.firstNumber}–${index + 1}`;
      previous.isDone = previous.isDone && stop.isDone;
    } else {
      markers.push({
        x,
        y,
        firstNumber: index + 1,
        label: String(index + 1),
        isDone: stop.isDone,
      });
    }
  });
  return markers;
}
