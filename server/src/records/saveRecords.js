import {createError} from '@aisleworks/domain/errors.js';
import {extendRecord} from '@aisleworks/domain/extendRecord.js';
import {uniq, xorBy} from 'es-toolkit';
import {v7 as createUuid} from 'uuid';
import {insertRows} from '../database/bulk.js';
import {publishChanges} from './changeFeed.js';
import {buildHistoryRow} from './history.js';

function buildFeedChange({collection, isWarehouseScoped}, {before, after}) {
  const {id, number, status} = after;
  const previousStatus = before?.status ?? null;
  const hasNewStatus = status && status !== previousStatus;
  return {
    warehouseId: isWarehouseScoped ? after.warehouseId : null,
    collection,
    id,
    event: hasNewStatus
      ? {
          type: `${collection}.statusChanged`,
          data: {id, number, status, previousStatus},
        }
      : undefined,
  };
}

/** Names the items of the lines that a revision changed, or of all lines when the status changed. */
function listPlanningChanges({listPlannedLines}, {before, after}) {
  if (!listPlannedLines) {
    return [];
  }
  const oldLines = before ? listPlannedLines(before) : [];
  const newLines = listPlannedLines(after);
  const lines =
    before?.status === after.status
      ? xorBy(oldLines, newLines, line => JSON.stringify(line))
      : [...oldLines, ...newLines];
  return uniq(lines.map(line => line.itemId)).map(id => ({
    warehouseId: after.warehouseId,
    collection: 'plannedItems',
    id,
  }));
}

/**
 * The write path of every versioned record: sets versions and timestamps, and writes the rows, the
 * history and the change feed. `revisions` is `[{before, after, user}]`, in order, where `before`
 * is the locked record, or null for a new one. Returns the saved records.
 */
export async function saveRecords(trx, repository, revisions) {
  const now = new Date().toISOString();
  const netRevisionsById = new Map();
  const savedRevisions = revisions.map(({before, after, user}) => {
    const id = after.id ?? createUuid();
    const earlier = netRevisionsById.get(id);
    const previous = earlier?.after ?? before;
    const saved = extendRecord(after, {
      id,
      version: (previous?.version ?? 0) + 1,
      createdAt: previous?.createdAt ?? now,
      updatedAt: now,
    });
    netRevisionsById.set(id, {
      before: earlier ? earlier.before : before,
      after: saved,
    });
    return {before: previous, after: saved, user};
  });
  const netRevisions = [...netRevisionsById.values()];
  await repository.writeRevisions(trx, netRevisions);
  await insertRows(
    trx,
    'record_history',
    savedRevisions.map(revision => buildHistoryRow(repository, revision)),
  );
  await publishChanges(trx, [
    ...savedRevisions.map(revision => buildFeedChange(repository, revision)),
    ...netRevisions.flatMap(revision =>
      listPlanningChanges(repository, revision),
    ),
  ]);
  return savedRevisions.map(revision => revision.after);
}

export async function createRecord(trx, user, repository, record) {
  const [saved] = await saveRecords(trx, repository, [
    {before: null, after: record, user},
  ]);
  return saved;
}

export async function updateRecord(trx, user, repository, before, changes) {
  const [saved] = await saveRecords(trx, repository, [
    {before, after: {...before, ...changes}, user},
  ]);
  return saved;
}

/**
 * Deletes a locked record that no foreign key refers to. A referenced record is marked `deleted`
 * when its table has that column, and refused with `inUseError` otherwise.
 */
export async function deleteRecord(
  trx,
  user,
  repository,
  record,
  {inUseError} = {},
) {
  try {
    await trx(repository.table).where({id: record.id}).delete();
  } catch (error) {
    if (!error.code?.startsWith('ER_ROW_IS_REFERENCED')) {
      throw error;
    }
    if (!repository.columns.includes('deleted')) {
      throw inUseError ?? createError('RECORD_IN_USE');
    }
    await updateRecord(trx, user, repository, record, {deleted: true});
    return;
  }
  await trx('record_history')
    .where({collection: repository.collection, recordId: record.id})
    .delete();
  await publishChanges(trx, [
    buildFeedChange(repository, {before: record, after: record}),
    ...listPlanningChanges(repository, {after: record}),
  ]);
}
