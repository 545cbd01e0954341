/* eslint-disable no-bitwise */
import {sortBy, uniq} from 'es-toolkit';
import {indexRecords} from '../../../common/indexRecords.js';
import {getDepot, hasPosition} from '../../warehouses/layout.js';

export const WORD_SIZE = 32;
const SLOTS_PER_COLUMN = 2 * WORD_SIZE;

/** Lengths are scaled to integers such that no route exceeds this, which keeps all sums in 31 bits. */
export const MAX_ROUTE_LENGTH = 2 ** 27;

/**
 * Encodes the stops of `orders` as bit sets. A column is an aisle with a stop or the depot, and each of
 * its distinct positions is a slot; above 64 of them, neighbours share a slot. `masks` has two words per
 * column for each order, then for an empty order, then for the depot.
 */
export function buildPickGrid(layout, orders) {
  const points = [...orders, {stops: []}, {stops: [getDepot(layout)]}].flatMap(
    ({stops}, rowIndex) =>
      stops
        .filter(hasPosition)
        .map(({aisle, position}) => ({aisle, position, rowIndex})),
  );
  const columns = [
    ...indexRecords(
      sortBy(points, ['aisle', 'position']),
      point => point.aisle,
    ),
  ];
  const aisles = columns.map(([aisle]) => aisle);
  const scale =
    MAX_ROUTE_LENGTH /
    (4 * (aisles.at(-1) - aisles[0]) * layout.aisleSpacing +
      2 * aisles.length * layout.aisleLength);
  const wordCount = 2 * columns.length;
  const masks = new Int32Array((orders.length + 2) * wordCount);
  const slotPositions = new Int32Array(columns.length * SLOTS_PER_COLUMN);

  columns.forEach(([, columnPoints], columnIndex) => {
    const positions = uniq(columnPoints.map(point => point.position));
    const slotsPerPosition = Math.min(1, SLOTS_PER_COLUMN / positions.length);
    for (const {position, rowIndex} of columnPoints) {
      const slot =
        columnIndex * SLOTS_PER_COLUMN +
        Math.floor(positions.indexOf(position) * slotsPerPosition);
      slotPositions[slot] = Math.round(position * scale);
      masks[rowIndex * wordCount + Math.floor(slot / WORD_SIZE)] |=
        1 << (slot % WORD_SIZE);
    }
  });
  return {
    wordCount,
    masks,
    slotPositions,
    aisleLength: Math.round(layout.aisleLength * scale),
    columnWidths: Int32Array.from(aisles, (aisle, index) =>
      Math.round(
        index && (aisle - aisles[index - 1]) * layout.aisleSpacing * scale,
      ),
    ),
  };
}
