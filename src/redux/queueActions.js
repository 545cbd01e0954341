import {createError, defineErrors} from '@aisleworks/domain/errors.js';
import {MAX_JSON_BYTES, MAX_QUEUE_LENGTH} from '@aisleworks/domain/limits.js';
import {getDependencyKeys} from '@aisleworks/domain/stock/dependencies.js';
import {evaluateStockTransaction} from '@aisleworks/domain/stock/evaluateStockTransaction.js';
import {ORDER_COLLECTIONS} from '@aisleworks/domain/stock/schemas.js';
import {parseStockTransaction} from '@aisleworks/domain/stock/transactionTypes.js';
import {v7 as createUuid} from 'uuid';
import {selectUser} from './authSlice.js';
import {findBlockedIds, isUndecided} from './queueDependencies.js';
import {
  addEntry,
  removeEntries,
  saveDraft,
  updateEntries,
} from './queueSlice.js';
import {markSaved, markUnsaved} from './syncSlice.js';

export const createQueueError = defineErrors({
  QUEUE_FULL: [
    413,
    'This device already holds {{limit}} unsent actions. Connect to send them first.',
  ],
  TRANSACTION_TOO_LARGE: [
    413,
    'This action has more lines than the server accepts. Discard it and confirm it in smaller parts.',
  ],
  STORAGE_WRITE_FAILED: [
    507,
    'This device could not save the action. Free some storage and confirm again.',
  ],
  DEPENDENCY_DISCARDED: [
    424,
    'An earlier action on the same order or stock was discarded. Check that this one is still right.',
  ],
});

export function getJsonByteLength(value) {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

function buildEntry(reduxState, state, input) {
  const {entries} = reduxState.queue;
  const user = selectUser(reduxState);
  const now = new Date().toISOString();
  const transaction = parseStockTransaction({
    id: createUuid(),
    ...input,
    warehouseId: user.warehouseId,
    createdAt: now,
  });
  if (entries.length >= MAX_QUEUE_LENGTH) {
    throw createQueueError('QUEUE_FULL', {limit: MAX_QUEUE_LENGTH});
  }
  if (getJsonByteLength(transaction) > MAX_JSON_BYTES * 0.99) {
    throw createError('TOO_LARGE', {limit: '2 MB'});
  }
  const {error, needsApproval} = evaluateStockTransaction(state, transaction, {
    user,
    now,
  });
  if (error) {
    throw error;
  }
  const orderCollection = ORDER_COLLECTIONS[transaction.refType];
  const entry = {
    transaction,
    user,
    serverUrl: reduxState.auth.serverUrl,
    refNumber:
      orderCollection && state.get(orderCollection, transaction.refId).number,
    dependencyKeys: getDependencyKeys(state, transaction),
    syncState: 'pending',
    needsApproval,
  };
  const blockedIds = findBlockedIds(
    [...entries, entry],
    other =>
      isUndecided(other) ||
      (other.needsApproval && other.syncState === 'pending'),
  );
  return {...entry, isConfirmedWhileBlocked: blockedIds.has(transaction.id)};
}

/**
 * Validates a transaction against the device's state, queues it and resolves with its entry once it
 * is in device storage. The draft under `draftKey` is removed in the same write. When it rejects,
 * nothing is queued and the draft remains.
 */
export function confirmTransaction(input, {draftKey} = {}) {
  return async (
    dispatch,
    getState,
    {getWarehouseState, flushSlice, syncEngine},
  ) => {
    const draft = getState().queue.drafts[draftKey];
    const entry = buildEntry(getState(), getWarehouseState(getState()), input);
    const {id} = entry.transaction;
    dispatch(markUnsaved(id));
    dispatch(addEntry({entry, draftKey}));
    try {
      await flushSlice('queue');
    } catch {
      dispatch(removeEntries([id]));
      dispatch(saveDraft({draftKey, draft}));
      throw createQueueError('STORAGE_WRITE_FAILED');
    } finally {
      dispatch(markSaved(id));
    }
    syncEngine.requestSync();
    return entry;
  };
}

/** Sends a rejected entry again under the same id. `overrides` may set the over-receipt flags. */
export function retryEntry({transaction}, overrides) {
  return (dispatch, getState, {syncEngine}) => {
    dispatch(
      updateEntries({
        [transaction.id]: {
          syncState: 'pending',
          rejection: null,
          isRetry: true,
          transaction: {...transaction, ...overrides},
        },
      }),
    );
    syncEngine.requestSync();
  };
}

/**
 * Discards an entry and queues its report for managers. Entries that were validated against its
 * effects become rejected, so that they cannot take other stock without a decision.
 */
export function discardEntry({transaction: {id}}, discardedById) {
  return (dispatch, getState, {syncEngine}) => {
    const entries = getState().queue.entries.filter(
      entry => entry.transaction.id === id || !entry.isConfirmedWhileBlocked,
    );
    const dependentIds = findBlockedIds(
      entries,
      entry => entry.transaction.id === id,
    );
    const rejection = createQueueError('DEPENDENCY_DISCARDED').toJSON();
    dispatch(
      updateEntries({
        ...Object.fromEntries(
          [...dependentIds].map(dependentId => [
            dependentId,
            {syncState: 'rejected', rejection},
          ]),
        ),
        [id]: {syncState: 'discarded', discardedById},
      }),
    );
    syncEngine.requestSync();
  };
}
