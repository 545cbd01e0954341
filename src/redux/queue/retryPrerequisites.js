import {evaluateStockTransaction} from '@aisleworks/domain/transactions.js';
import {intersection, takeWhile} from 'es-toolkit';
import {findBlockedIds, isOverlaid, isUndecided} from './queueDependencies.js';

/** A count states the stock at its position in the queue, so nothing may pass it in either direction. */
const isCount = entry => entry.transaction.type === 'count';

/** Returns the entries after `entries[index]` that may be sent before it. */
function listMovableEntries(entries, index) {
  const retriedEntry = entries[index];
  const isInRetriedSequence = entry =>
    entry === retriedEntry ||
    (entry.rejection?.code === 'DEPENDENCY_DISCARDED' &&
      intersection(entry.dependencyKeys, retriedEntry.dependencyKeys).length >
        0);
  const blockedIds = findBlockedIds(entries);
  const otherwiseBlockedIds = findBlockedIds(
    entries,
    entry => isUndecided(entry) && !isInRetriedSequence(entry),
  );
  const isWaiting = entry =>
    isUndecided(entry) || blockedIds.has(entry.transaction.id);
  return takeWhile(
    entries.slice(index),
    entry => !(isCount(entry) && isWaiting(entry)),
  ).filter(
    entry =>
      entry !== retriedEntry &&
      isOverlaid(entry, blockedIds) &&
      !otherwiseBlockedIds.has(entry.transaction.id),
  );
}

/**
 * Returns the later entries that must be sent before the retry of the rejected entry `id`, such as a
 * corrected receipt that waits behind its own put-away. They were validated without its effects. The
 * result is empty unless the entry is invalid at its position and valid after them.
 */
export function listRetryPrerequisites(reduxState, getWarehouseState, id) {
  const {entries} = reduxState.queue;
  const index = entries.findIndex(entry => entry.transaction.id === id);
  if (index === -1) {
    return [];
  }
  const {transaction, user} = entries[index];
  const candidates = listMovableEntries(entries, index);

  function isValidAfter(laterEntries) {
    const state = getWarehouseState({
      ...reduxState,
      queue: {entries: [...entries.slice(0, index), ...laterEntries]},
    });
    const context = {user, now: transaction.createdAt};
    return (
      state && !evaluateStockTransaction(state, transaction, context).error
    );
  }

  return candidates.length > 0 && !isValidAfter([]) && isValidAfter(candidates)
    ? candidates
    : [];
}
