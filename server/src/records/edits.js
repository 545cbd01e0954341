import {createError} from '@aisleworks/domain/common/errors.js';
import {idField} from '@aisleworks/domain/common/fields.js';

// An edit is `{version, editId}`: the version that it starts from, 0 for a create, and an optional
// client-made id. A client whose response was lost learns from that id whether its edit was applied.

export const CREATION_SHAPE = {
  id: idField.optional(),
  editId: idField.optional(),
};

function selectHistoryAfter(db, {collection}, record, version = 0) {
  return db('record_history')
    .where({collection, recordId: record.id})
    .where('version', '>', version);
}

/** Marks the versions of `record` that the edit has just written. */
export async function storeEditId(trx, repository, record, {version, editId}) {
  if (editId) {
    await selectHistoryAfter(trx, repository, record, version).update({editId});
  }
}

/** For an edit with an `editId`, `details.editIds` lists the edits applied since its version, oldest first. */
export async function createStaleVersionError(
  db,
  repository,
  record,
  {version, editId},
) {
  return createError('STALE_VERSION', {
    label: repository.label,
    currentVersion: record.version,
    editIds:
      editId &&
      (await selectHistoryAfter(db, repository, record, version)
        .whereNotNull('editId')
        .orderBy('version')
        .pluck('editId')),
  });
}
