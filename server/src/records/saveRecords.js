import {addFields} from '@aisleworks/domain/common/addFields.js';
import {createError} from '@aisleworks/domain/common/errors.js';
import {uniq, xorBy} from 'es-toolkit';
import {v7 as createUuid} from 'uuid';
import {publishChanges} from './changeFeed.js';
import {writeHistory} from './history.js';
import {listWarehouseIds} from './recordWarehouses.js';
import {listFeedKeys} from './replicatedChanges.js';

function listFeedChanges(repository, revision) {
  const {collection, isWarehouseScoped} = repository;
  const {id, number, status} = revision.after;
  const warehouseIds = isWarehouseScoped
    ? listWarehouseIds(repository, revision.after)
    : [null];
  const previousStatus = revision.before?.status ?? null;
  const changes = listFeedKeys(collection, revision).flatMap(key =>
    warehouseIds.map(warehouseId => ({warehouseId, collection: key, id})),
  );
  if (status && status !== previousStatus) {
    changes.push({
      warehouseId: warehouseIds[0],
      event: {
        type: `${collection}.statusChanged`,
        data: {id, number, status, previousStatus},
      },
    });
  }
  return changes;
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
    const earlierRevision = netRevisionsById.get(id);
    if (earlierRevision && !before) {
      throw createError('DUPLICATE_RECORD');
    }
    const previousRecord = earlierRevision?.after ?? before;
    const savedRecord = addFields(after, {
      id,
      version: (previousRecord?.version ?? 0) + 1,
      createdAt: previousRecord?.createdAt ?? now,
      updatedAt: now,
    });
    netRevisionsById.set(id, {
      before: earlierRevision ? earlierRevision.before : before,
      after: savedRecord,
    });
    return {
      before: previousRecord,
      after: savedRecord,
      user,
      hasGeneratedId: !after.id,
    };
  });
  const netRevisions = [...netRevisionsById.values()];
  await repository.beforeWrite?.(trx, netRevisions);
  await repository.writeRevisions(trx, netRevisions);
  await writeHistory(trx, repository, savedRevisions);
  await publishChanges(trx, [
    ...savedRevisions.flatMap(revision =>
      listFeedChanges(repository, revision),
    ),
    ...netRevisions.flatMap(revision =>
      listPlanningChanges(repository, revision),
    ),
  ]);
  return savedRevisions.map(revision => revision.after);
}

export async function createRecord(trx, user, repository, record) {
  const [savedRecord] = await saveRecords(trx, repository, [
    {before: null, after: record, user},
  ]);
  return savedRecord;
}

export async function updateRecord(trx, user, repository, before, changes) {
  const [savedRecord] = await saveRecords(trx, repository, [
    {before, after: {...before, ...changes}, user},
  ]);
  return savedRecord;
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
    {
      warehouseId: repository.isWarehouseScoped ? record.warehouseId : null,
      collection: repository.collection,
      id: record.id,
    },
    ...listPlanningChanges(repository, {after: record}),
  ]);
}
