/* eslint-disable no-bitwise */
import {minBy, range, sumBy} from 'es-toolkit';
import {getDepot} from '../../warehouses/layout.js';
import {measureDistance} from './distances.js';
import RandomGenerator from './RandomGenerator.js';

// A tour is a list of indexes into the distance `matrix` that starts and ends with 0, the depot.

const MAX_EXACT_POINT_COUNT = 10;
const MAX_SEGMENT_LENGTH = 3;
const MAX_PASS_COUNT = 20;
const MIN_IMPROVEMENT = 1e-7;

/** Divided by the size of the matrix, the number of restarts of the local search. */
const PERTURBATION_BUDGET = 10_000;

/** The Held-Karp dynamic program. */
function findExactTour(matrix) {
  const nodeCount = matrix.length;
  const fullSet = (1 << (nodeCount - 1)) - 1;
  // Per set of unvisited nodes and current node: the distance that remains, and the node to visit next.
  const distances = new Float64Array((fullSet + 1) * nodeCount).fill(Infinity);
  const successors = new Uint8Array(distances.length);
  distances.set(matrix[0]);
  for (let set = 1; set <= fullSet; set += 1) {
    for (let next = 1; next < nodeCount; next += 1) {
      const bit = 1 << (next - 1);
      if (set & bit) {
        const remainder = distances[(set ^ bit) * nodeCount + next];
        for (let node = 0; node < nodeCount; node += 1) {
          const distance = matrix[next][node] + remainder;
          if (distance < distances[set * nodeCount + node]) {
            distances[set * nodeCount + node] = distance;
            successors[set * nodeCount + node] = next;
          }
        }
      }
    }
  }
  const tour = [0];
  for (let set = fullSet; set > 0; set ^= 1 << (tour.at(-1) - 1)) {
    tour.push(successors[set * nodeCount + tour.at(-1)]);
  }
  return [...tour, 0];
}

/** One pass of 2-opt. Returns whether it shortened `tour`. */
function reverseSegments(matrix, tour) {
  let isImproved = false;
  for (let start = 1; start < tour.length - 2; start += 1) {
    for (let end = start + 1; end < tour.length - 1; end += 1) {
      const beforeRow = matrix[tour[start - 1]];
      const afterRow = matrix[tour[end + 1]];
      const gain =
        beforeRow[tour[start]] +
        afterRow[tour[end]] -
        beforeRow[tour[end]] -
        afterRow[tour[start]];
      if (gain > MIN_IMPROVEMENT) {
        const segment = tour.slice(start, end + 1).reverse();
        tour.splice(start, segment.length, ...segment);
        isImproved = true;
      }
    }
  }
  return isImproved;
}

/** Moves the nodes from `start` to `end` to the first edge where that shortens `tour`, if there is one. */
function relocateSegment(matrix, tour, start, end) {
  const firstRow = matrix[tour[start]];
  const lastRow = matrix[tour[end]];
  const removalGain =
    firstRow[tour[start - 1]] +
    lastRow[tour[end + 1]] -
    matrix[tour[start - 1]][tour[end + 1]];
  for (let index = 1; index < tour.length; index += 1) {
    const from = tour[index - 1];
    const to = tour[index];
    const forwardDistance = firstRow[from] + lastRow[to];
    const reverseDistance = lastRow[from] + firstRow[to];
    const gain =
      removalGain +
      matrix[from][to] -
      Math.min(forwardDistance, reverseDistance);
    if (gain > MIN_IMPROVEMENT && (index < start || index > end + 1)) {
      const segment = tour.splice(start, end - start + 1);
      tour.splice(
        index < start ? index : index - segment.length,
        0,
        ...(reverseDistance < forwardDistance ? segment.reverse() : segment),
      );
      return true;
    }
  }
  return false;
}

/** One pass of Or-opt. Returns whether it shortened `tour`. */
function relocateSegments(matrix, tour) {
  let isImproved = false;
  for (let length = 1; length <= MAX_SEGMENT_LENGTH; length += 1) {
    for (let start = 1; start + length < tour.length; start += 1) {
      isImproved =
        relocateSegment(matrix, tour, start, start + length - 1) || isImproved;
    }
  }
  return isImproved;
}

function improveTour(matrix, tour) {
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
    if (!reverseSegments(matrix, tour) && !relocateSegments(matrix, tour)) {
      break;
    }
  }
  return tour;
}

/** Returns `tour` with two adjacent segments exchanged: a double bridge. */
function perturbTour(tour, random) {
  const [start, middle, end] = range(3)
    .map(() => 1 + random.drawIndex(tour.length - 1))
    .sort((left, right) => left - right);
  return tour
    .slice(0, start)
    .concat(
      tour.slice(middle, end),
      tour.slice(start, middle),
      tour.slice(end),
    );
}

/** Iterated local search, starting from the nodes in index order. */
function searchTour(matrix) {
  const random = new RandomGenerator(matrix.length);
  const indexes = range(matrix.length);
  const measureTour = tour =>
    sumBy(indexes, index => matrix[tour[index]][tour[index + 1]]);
  let bestTour = improveTour(matrix, [...indexes, 0]);
  const restartCount = Math.floor(PERTURBATION_BUDGET / matrix.length ** 2);
  for (let index = 0; index < restartCount; index += 1) {
    bestTour = minBy(
      [improveTour(matrix, perturbTour(bestTour, random)), bestTour],
      measureTour,
    );
  }
  return bestTour;
}

/** Returns `points` reordered for the middle cross aisles: never longer, and shortest for up to 10 points. */
export function improveMultiBlockRoute(layout, points) {
  const nodes = [getDepot(layout), ...points];
  const matrix = nodes.map(
    from =>
      new Float64Array(nodes.map(to => measureDistance(layout, from, to))),
  );
  const tour =
    points.length <= MAX_EXACT_POINT_COUNT
      ? findExactTour(matrix)
      : searchTour(matrix);
  return tour.slice(1, -1).map(index => nodes[index]);
}
