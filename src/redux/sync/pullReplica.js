import {
  getProtocolError,
  PROTOCOL_VERSION,
} from '@aisleworks/domain/common/protocol.js';
import {
  clamp,
  compact,
  difference,
  isEqual,
  keyBy,
  pick,
  uniq,
} from 'es-toolkit';
import {ApiError} from '../../services/http/httpClient.js';
import {
  selectReplicaScope,
  selectWarehouse,
  updateUser,
} from '../auth/authSlice.js';
import {removeEntries, updateEntries} from '../queue/queueSlice.js';
import {updateSyncStatus} from '../syncSlice.js';
import {getEntryChanges} from './interpretResults.js';
import {sendSyncRequest} from './resendLostWork.js';

const USER_FIELDS = [
  'id',
  'email',
  'name',
  'role',
  'additionalRoles',
  'badgeId',
  'warehouseId',
];

/** Returns the ids of the orders that queued transactions and drafts refer to. A draft's key ends with that id. */
function listReferencedIds({entries, drafts}) {
  return uniq(
    compact([
      ...entries.map(entry => entry.transaction.refId),
      ...Object.keys(drafts).map(draftKey => draftKey.split('|').at(-1)),
    ]),
  );
}

/** Reads pages until the server has no more. Only all of them together are a consistent state. */
async function downloadPages({dispatch, readClock}, session, request) {
  const download = {reset: false, segments: [], cursor: request.cursor};
  let loadedRecordCount = 0;
  for (;;) {
    const sentAt = readClock();
    const page = await dispatch(
      sendSyncRequest('/sync', {...request, cursor: download.cursor}, session),
    );
    // A server of the first protocol version states none, and ignores the app's.
    const protocolError = getProtocolError({
      appVersion: PROTOCOL_VERSION,
      serverVersion: page.protocolVersion ?? 1,
    });
    if (protocolError) {
      throw new ApiError({
        status: protocolError.status,
        ...protocolError.toJSON(),
      });
    }
    if (page.reset) {
      Object.assign(download, {reset: true, segments: []});
    }
    const changes = Object.values(page.changes);
    if (changes.length > 0) {
      download.segments.push(page.changes);
    }
    download.cursor = page.nextCursor;
    if (!page.hasMore) {
      return {
        ...download,
        results: page.results,
        position: page.position,
        // The server read its clock between the request and the response.
        offsetRangeMs: [readClock(), sentAt].map(
          time => Date.parse(page.position.time) - time,
        ),
        user: pick(page.user, USER_FIELDS),
      };
    }
    loadedRecordCount += changes.reduce(
      (count, {records}) => count + records.length,
      0,
    );
    dispatch(updateSyncStatus({loadedRecordCount}));
  }
}

/**
 * Updates the entries that the server had accepted. A declined one becomes rejected. One that the
 * server no longer has, because its database was restored from a backup, is sent again. A rejected
 * one awaits approval when a delayed attempt has reached the approvals.
 */
function reconcileAcceptedEntries(serverUrl, results) {
  return (dispatch, getState) => {
    const resultsById = keyBy(results, result => result.id);
    const changesById = {};
    for (const entry of getState().queue.entries) {
      const {id} = entry.transaction;
      const result = resultsById[id];
      const wasAccepted =
        entry.serverUrl === serverUrl &&
        ['awaitingApproval', 'synced'].includes(entry.syncState);
      const isOutdated = wasAccepted
        ? !result || result.status > 202
        : entry.syncState === 'rejected' && result?.status === 202;
      if (isOutdated) {
        changesById[id] = result
          ? getEntryChanges(result)
          : {syncState: 'pending'};
      }
    }
    if (Object.keys(changesById).length > 0) {
      dispatch(updateEntries(changesById));
    }
  };
}

/**
 * Brings the replica up to date and removes the queue entries whose effects it now holds. It must
 * not overlap with `pushQueue`: a transaction posted meanwhile would be missing from `results`.
 */
export function pullReplica() {
  return async (
    dispatch,
    getState,
    {replica, platform, flushSlice, readClock, getPostedLog},
  ) => {
    const {auth: session, queue} = getState();
    const entries = queue.entries.filter(
      entry => entry.serverUrl === session.serverUrl,
    );
    const isSameServer = replica
      .getSnapshot()
      .scope?.startsWith(`${session.serverUrl}|`);
    const {results, user, position, offsetRangeMs, ...download} =
      await downloadPages({dispatch, readClock}, session, {
        cursor: isSameServer ? replica.getCursor() : undefined,
        deviceId: getState().sync.deviceId,
        deviceName: platform.deviceName,
        transactionIds: entries.map(entry => entry.transaction.id),
        unacknowledgedIds: entries
          .filter(entry => entry.syncState !== 'synced')
          .map(entry => entry.transaction.id),
      });
    // The commit replaces the ids that keep entries of an outdated stored queue out of the overlay.
    if (replica.getSnapshot().postedIds.size > 0) {
      await flushSlice('queue');
    }
    const {auth} = getState();
    if (
      auth.token !== session.token ||
      auth.selectedWarehouseId !== session.selectedWarehouseId
    ) {
      return;
    }
    if (!isEqual(user, auth.user)) {
      dispatch(updateUser(user));
    }
    const postedIds = results
      .filter(result => result.status === 200)
      .map(result => result.id);
    await replica.commitSegments({
      ...download,
      scope: selectReplicaScope(getState()),
      postedIds,
      neededIds: listReferencedIds(getState().queue),
    });
    // Another manager may have deleted the warehouse that this device was switched to.
    if (
      auth.selectedWarehouseId &&
      !replica.getSnapshot().store.hasRecords('warehouses')
    ) {
      dispatch(selectWarehouse(null));
    }
    if (postedIds.length > 0) {
      // A posted entry that was discarded stays until managers are told, because its work may be entered again.
      const discardedIds = getState()
        .queue.entries.filter(entry => entry.syncState === 'discarded')
        .map(entry => entry.transaction.id);
      dispatch(removeEntries(difference(postedIds, discardedIds)));
    }
    dispatch(reconcileAcceptedEntries(session.serverUrl, results));
    dispatch(
      updateSyncStatus({
        position,
        clockOffsetMs: clamp(getState().sync.clockOffsetMs, ...offsetRangeMs),
        lastSyncedAt: position.time,
        loadedRecordCount: 0,
      }),
    );
    await getPostedLog(session.serverUrl).removeExpired(position.time);
  };
}
