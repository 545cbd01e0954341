import {maxBy, minBy, range, sortBy, sum} from 'es-toolkit';
import {indexRecords} from '../../../common/indexRecords.js';
import {getDepot} from '../../warehouses/layout.js';

// The dynamic program of Ratliff and Rosenthal (1983). A state says how the route joins an aisle to
// the next: once at each end (ODD), twice at one end (FRONT, BACK), or twice at both ends, which the
// aisles so far either connect (JOINED) or do not (SPLIT). A shortest route enters no empty aisle.
const [ODD, FRONT, BACK, JOINED, SPLIT] = range(5);
const CROSSING_COUNTS = [2, 2, 2, 4, 4];
const CONNECTED_STATES = [FRONT, BACK, JOINED];
const UNJOINED_STATES = [FRONT, BACK, SPLIT];

/** `[statesBefore, visitName, statesAfter]` */
const TRANSITIONS = [
  [[ODD], 'traversal', CONNECTED_STATES],
  [[...UNJOINED_STATES, JOINED], 'traversal', [ODD]],
  [[FRONT], 'frontReturn', [FRONT]],
  [[BACK], 'backReturn', [BACK]],
  [[ODD], 'shortestReturn', [ODD]],
  [[JOINED], 'shortestReturn', CONNECTED_STATES],
  [UNJOINED_STATES, 'shortestReturn', [SPLIT]],
  [UNJOINED_STATES, 'doubleTraversal', CONNECTED_STATES],
];

/** Returns the ways to visit an aisle's `nodes`: each segment but `skippedIndex` is walked `passCount` times. */
function buildVisits(nodes) {
  const lengths = nodes
    .slice(1)
    .map((node, index) => node.position - nodes[index].position);
  const buildVisit = (passCount, skippedIndex) => ({
    passCount,
    skippedIndex,
    distance: passCount * (sum(lengths) - (lengths[skippedIndex] ?? 0)),
  });
  return {
    traversal: buildVisit(1),
    doubleTraversal: buildVisit(2),
    frontReturn: buildVisit(2, lengths.length - 1),
    backReturn: buildVisit(2, 0),
    shortestReturn: buildVisit(
      2,
      maxBy(range(lengths.length), index => lengths[index]),
    ),
  };
}

/** Returns the last aisle's `{state, visit, previous}` of a shortest route through `columns`. */
function chooseVisits(columns, aisleSpacing) {
  let steps = [];
  for (const state of [FRONT, BACK]) {
    steps[state] = {state, distance: 0};
  }
  columns.forEach(({aisle, nodes}, index) => {
    const width = index && (aisle - columns[index - 1].aisle) * aisleSpacing;
    const visits = buildVisits(nodes);
    const nextSteps = [];
    for (const [statesBefore, visitName, statesAfter] of TRANSITIONS) {
      const visit = visits[visitName];
      for (const stateBefore of statesBefore) {
        const previous = steps[stateBefore];
        const distance =
          (previous?.distance ?? Infinity) +
          CROSSING_COUNTS[stateBefore] * width +
          visit.distance;
        for (const state of statesAfter) {
          if (distance < (nextSteps[state]?.distance ?? Infinity)) {
            nextSteps[state] = {state, distance, visit, previous};
          }
        }
      }
    }
    steps = nextSteps;
  });
  return minBy([steps[FRONT], steps[BACK]], step => step.distance);
}

/** Returns the route as a multigraph: a Map from each node to one neighbour per edge. */
function buildGraph(columns, lastStep) {
  const graph = new Map(
    columns.flatMap(({nodes}) => nodes.map(node => [node, []])),
  );
  function addEdges(from, to, edgeCount) {
    for (let index = 0; index < edgeCount; index += 1) {
      graph.get(from).push(to);
      graph.get(to).push(from);
    }
  }
  let step = lastStep;
  for (let index = columns.length - 1; index >= 0; index -= 1) {
    const {nodes} = columns[index];
    const {passCount, skippedIndex} = step.visit;
    nodes
      .slice(1)
      .forEach((node, segmentIndex) =>
        addEdges(
          nodes[segmentIndex],
          node,
          segmentIndex === skippedIndex ? 0 : passCount,
        ),
      );
    step = step.previous;
    if (index > 0) {
      const previousNodes = columns[index - 1].nodes;
      const edgeCount = step.state === ODD ? 1 : 2;
      addEdges(nodes[0], previousNodes[0], step.state === BACK ? 0 : edgeCount);
      addEdges(
        nodes.at(-1),
        previousNodes.at(-1),
        step.state === FRONT ? 0 : edgeCount,
      );
    }
  }
  return graph;
}

/** Hierholzer's algorithm, which removes the edges of `graph`. */
function findEulerCircuit(graph, start) {
  const circuit = [];
  const stack = [start];
  while (stack.length > 0) {
    const node = stack.at(-1);
    const neighbour = graph.get(node).pop();
    if (neighbour) {
      const reverseEdges = graph.get(neighbour);
      reverseEdges.splice(reverseEdges.indexOf(node), 1);
      stack.push(neighbour);
    } else {
      circuit.push(stack.pop());
    }
  }
  return circuit;
}

/** Returns `points` in the order of a shortest route that uses only the front and back cross aisles. */
export function findSingleBlockRoute(layout, points) {
  const depot = getDepot(layout);
  const pointsByAisle = indexRecords(
    sortBy([depot, ...points], ['aisle', 'position']),
    point => point.aisle,
  );
  const columns = [...pointsByAisle].map(([aisle, aislePoints]) => ({
    aisle,
    nodes: [{position: 0}, ...aislePoints, {position: layout.aisleLength}],
  }));
  const graph = buildGraph(columns, chooseVisits(columns, layout.aisleSpacing));
  const unvisitedPoints = new Set(points);
  return findEulerCircuit(graph, depot).filter(node =>
    unvisitedPoints.delete(node),
  );
}
