import {TRANSACTION_TYPES} from '@aisleworks/domain/stock/transactionTypes.js';
import {compact, minBy, range} from 'es-toolkit';

/** Below this size, the statements of another commit cost more than its parallelism saves. */
const MIN_PARTITION_SIZE = 25;

function listRecordIds({id, refId, lines = []}) {
  return compact([id, refId, ...lines.map(line => line.itemId)]);
}

/** Returns `findRoot(request)`, which is equal for requests that records connect (union-find). */
function connectRequests(requests) {
  const parents = new Map();
  const findRoot = node =>
    parents.has(node) ? findRoot(parents.get(node)) : node;
  for (const request of requests) {
    for (const recordId of listRecordIds(request.transaction)) {
      const root = findRoot(recordId);
      if (root !== request) {
        parents.set(root, request);
      }
    }
  }
  return findRoot;
}

/**
 * Splits `requests` into at most `maxPartitionCount` lists that share no transaction id, order or
 * item, so that posting the lists concurrently gives the same results. Each keeps the original order.
 */
export function partitionRequests(requests, maxPartitionCount) {
  const partitionCount = Math.min(
    maxPartitionCount,
    Math.floor(requests.length / MIN_PARTITION_SIZE),
  );
  // The items of implied lines are unknown until their order is locked.
  const hasImpliedLines = ({transaction}) =>
    TRANSACTION_TYPES[transaction.type]?.listImpliedLines;
  if (partitionCount < 2 || requests.some(hasImpliedLines)) {
    return [requests];
  }
  const findRoot = connectRequests(requests);
  const partitions = range(partitionCount).map(() => []);
  const partitionsByRoot = new Map();
  for (const request of requests) {
    const root = findRoot(request);
    if (!partitionsByRoot.has(root)) {
      partitionsByRoot.set(
        root,
        minBy(partitions, ({length}) => length),
      );
    }
    partitionsByRoot.get(root).push(request);
  }
  return partitions.filter(({length}) => length > 0);
}
