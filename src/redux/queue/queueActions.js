import {createError, defineErrors} from '@aisleworks/domain/common/errors.js';
import {
  MAX_JSON_BYTES,
  MAX_QUEUE_LENGTH,
} from '@aisleworks/domain/common/limits.js';
import {ORDER_COLLECTIONS} from '@aisleworks/domain/common/orderKinds.js';
import {getDependencyKeys} from '@aisleworks/domain/dependencies.js';
import {CLOCK_TOLERANCE_MS} from '@aisleworks/domain/ledger/observations.js';
import {
  evaluateStockTransaction,
  findHandler,
  parseStockTransaction,
} from '@aisleworks/domain/transactions.js';
import {pick} from 'es-toolkit';
import {v7 as createUuid} from 'uuid';
import {selectUser} from '../auth/authSlice.js';
import {getCorrectedTime, markSaved, markUnsaved} from '../syncSlice.js';
import {isUnseenRejection} from './queueDependencies.js';
import {
  addEntry,
  removeEntries,
  saveDraft,
  updateEntries,
} from './queueSlice.js';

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
  REPEATED_SERVER_ERROR: [
    500,
    'The server has failed on this action several times.',
  ],
  ALREADY_SENT: [
    409,
    'The server has just accepted this action, so it was not discarded.',
  ],
  DRAFT_IN_PROGRESS: [
    409,
    'Confirm or clear these scans first. Then edit the rejected action.',
  ],
  REOPENED_AS_DRAFT: [
    409,
    '{{reason}} Its author reopened the scans to correct them.',
  ],
});

export function getJsonByteLength(value) {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Returns the corrected time, after that of the previous entry even when the clock has been set back or corrected. */
function getNextTimestamp(reduxState, deviceTime) {
  const {createdAt, replicaPosition} =
    reduxState.queue.entries.at(-1)?.transaction ?? {};
  const time = Date.parse(getCorrectedTime(reduxState, deviceTime));
  const earliestTime = Date.parse(createdAt) + 1;
  const followsPrevious =
    replicaPosition &&
    (replicaPosition.time === reduxState.sync.position?.time ||
      earliestTime - time < CLOCK_TOLERANCE_MS);
  return new Date(
    followsPrevious ? Math.max(time, earliestTime) : time,
  ).toISOString();
}

/** `workTime` replaces the `createdAt` and `replicaPosition` of the validated transaction. */
function buildEntry(reduxState, state, input, {deviceTime, workTime}) {
  const {entries} = reduxState.queue;
  const user = selectUser(reduxState);
  const {deviceId, position} = reduxState.sync;
  const now = getNextTimestamp(reduxState, deviceTime);
  const transaction = parseStockTransaction({
    id: createUuid(),
    ...input,
    ...findHandler(input)?.getPreconditions?.(state, input),
    warehouseId: user.warehouseId,
    createdAt: now,
    replicaPosition: position && {deviceId, ...position},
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
  return {
    transaction: {...transaction, ...workTime},
    user,
    serverUrl: reduxState.auth.serverUrl,
    refNumber:
      orderCollection && state.get(orderCollection, transaction.refId)?.number,
    dependencyKeys: getDependencyKeys(state, transaction),
    syncState: 'pending',
    needsApproval,
  };
}

/** Returns the `updateEntries` changes with which the entries behind `correction`, such as a shipment, accept its goods. */
function restatePreconditions(reduxState, state, correction) {
  const {refId} = correction.transaction;
  const changesById = {};
  for (const {transaction: original, user, syncState} of reduxState.queue
    .entries) {
    const preconditions =
      original.refId === refId &&
      ['pending', 'rejected'].includes(syncState) &&
      findHandler(original).getPreconditions?.(state, original);
    const transaction = {...original, ...preconditions};
    if (
      preconditions &&
      !evaluateStockTransaction(state, transaction, {
        user,
        now: original.createdAt,
      }).error
    ) {
      changesById[original.id] = {transaction};
    }
  }
  return changesById;
}

/**
 * Validates transactions against the device's state, queues them and resolves with their entries once they
 * are in device storage. The draft under `draftKey` is removed, or replaced by `remainingDraft`, in the same
 * write. When it rejects, nothing is queued and the draft remains. `route` is the `[screen, params]` that edits
 * the draft; `source` names another draft and route for correcting a rejection.
 */
export function confirmTransactions(
  inputs,
  {draftKey, route, remainingDraft, source} = {},
) {
  return async (
    dispatch,
    getState,
    {getWarehouseState, flushSlice, syncEngine, readClock},
  ) => {
    const draft = getState().queue.drafts[draftKey];
    const entries = [];
    const listIds = () => entries.map(entry => entry.transaction.id);
    try {
      for (const input of inputs) {
        const entry = {
          ...buildEntry(getState(), getWarehouseState(getState()), input, {
            deviceTime: readClock(),
            workTime: draft?.origin?.workTime,
          }),
          ...(draft && {source: source ?? {draftKey, draft, route}}),
        };
        entries.push(entry);
        dispatch(markUnsaved(entry.transaction.id));
        dispatch(addEntry({entry, draftKey, remainingDraft}));
        if (draft?.origin) {
          const state = getWarehouseState(getState());
          dispatch(
            updateEntries(restatePreconditions(getState(), state, entry)),
          );
        }
      }
      await flushSlice('queue').catch(() => {
        throw createQueueError('STORAGE_WRITE_FAILED');
      });
    } catch (error) {
      if (entries.length > 0) {
        dispatch(removeEntries(listIds()));
        dispatch(saveDraft({draftKey, draft}));
      }
      throw error;
    } finally {
      listIds().forEach(id => dispatch(markSaved(id)));
    }
    syncEngine.requestSync();
    return entries;
  };
}

export function confirmTransaction(input, options) {
  return async dispatch =>
    (await dispatch(confirmTransactions([input], options)))[0];
}

/** Sends a rejected entry again under the same id. `overrides` may set the over-receipt flags. */
export function retryEntry({transaction}, overrides) {
  return (dispatch, getState, {syncEngine}) => {
    dispatch(
      updateEntries({
        [transaction.id]: {
          syncState: 'pending',
          rejection: null,

          transaction: {...transaction, ...overrides},
        },
      }),
    );
    syncEngine.requestSync();
  };
}

/** Discards an entry and queues its report for managers. The entries that waited for it are sent again. */
export function discardEntry({transaction: {id}}, discardedById) {
  return (dispatch, getState, {syncEngine}) => {
    dispatch(updateEntries({[id]: {syncState: 'discarded', discardedById}}));
    syncEngine.requestSync();
  };
}

/** Discards a rejected entry and restores its draft under a new id, in one storage write. */
export function reopenEntry(entry) {
  return (dispatch, getState) => {
    const {draftKey, draft, route} = entry.source;
    if (getState().queue.drafts[draftKey]?.lines.length > 0) {
      throw createQueueError('DRAFT_IN_PROGRESS');
    }
    const rejection = createQueueError('REOPENED_AS_DRAFT', {
      reason: entry.rejection.error,
    }).toJSON();
    dispatch(updateEntries({[entry.transaction.id]: {rejection}}));
    dispatch(discardEntry(entry, entry.user.id));
    const newId = createUuid();
    for (const other of getState().queue.entries) {
      const transaction = findHandler(other.transaction).replaceReference?.(
        other.transaction,
        entry.transaction.id,
        newId,
      );
      if (transaction) {
        dispatch(updateEntries({[transaction.id]: {transaction}}));
      }
    }
    const newDraft = findHandler(entry.transaction).reopenDraft?.(draft);
    const origin = {
      type: entry.transaction.type,
      refNumber: entry.refNumber,
      route,
      // The goods moved then, so a count since then already includes them.
      workTime: newDraft
        ? null
        : pick(entry.transaction, ['createdAt', 'replicaPosition']),
    };
    dispatch(
      saveDraft({
        draftKey,
        draft: {
          ...(newDraft ?? draft),
          id: newId,
          origin,
        },
      }),
    );
  };
}

export function markRejectionsSeen(entries) {
  return (dispatch, getState) => {
    for (const {transaction, rejection} of entries.filter(entry =>
      isUnseenRejection(entry, getState().auth.user),
    )) {
      dispatch(
        updateEntries({
          [transaction.id]: {rejection: {...rejection, isSeen: true}},
        }),
      );
    }
  };
}
