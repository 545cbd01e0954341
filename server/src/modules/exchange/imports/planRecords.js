import {
  createImportError,
  MESSAGES,
} from '@aisleworks/domain/features/exchange/messages.js';
import {keyBy} from 'es-toolkit';
import {queryInChunks} from '../../../database/bulk.js';
import {saveRecords} from '../../../records/saveRecords.js';
import {generateBatches} from './batches.js';
import {pickChanges} from './changes.js';

function createUniquenessCheck({db, report}, {repository, uniqueField}) {
  const claimValue = report.createDuplicateCheck('value');
  return async revisions => {
    const claims = revisions.filter(({changes}) => changes[uniqueField]);
    const takenValues = new Set(
      await queryInChunks(
        claims.map(({changes}) => changes[uniqueField]),
        values =>
          db(repository.table).whereIn(uniqueField, values).pluck(uniqueField),
      ),
    );
    for (const {row, changes} of claims) {
      const value = changes[uniqueField];
      if (claimValue(row, uniqueField, value) && takenValues.has(value)) {
        report.addConflict(row, uniqueField, MESSAGES.taken(value));
      }
    }
  };
}

/** `writes` holds new records, and `{id, version, ...changes}` for stored ones. */
async function writeBatch(trx, user, repository, writes) {
  const storedIds = writes.filter(write => write.version).map(({id}) => id);
  const lockedById = keyBy(
    await repository.findByIds(trx, storedIds, {lock: true}),
    record => record.id,
  );
  const revisions = writes.map(write => {
    const before = lockedById[write.id] ?? null;
    if (before?.version !== write.version) {
      throw createImportError('IMPORT_CONFLICT');
    }
    return {before, after: before ? {...before, ...write} : write, user};
  });
  await saveRecords(trx, repository, revisions);
}

/**
 * Plans the import of versioned records, one for each of `entries`. `definition` has:
 * - `repository`, and optionally the `uniqueField` that no two records may share.
 * - `prepareBatch(entries)`: loads what a batch refers to and returns `planEntry(entry)`, which
 *   returns `{row, before, values}`, or nothing for a refused entry. Undefined values are left alone.
 * - `checkRevisions([{row, before, changes}])`: reports conflicts of a batch's changed records.
 * - `postWrites(trx, writes)`: applies some writes as stock transactions, and returns the others.
 * - `verifyWrites(trx, writes)`: repeats, under the lock, a check that versions do not cover.
 */
export async function planRecords(entries, context, definition) {
  const {user, report} = context;
  const checkUniqueness = createUniquenessCheck(context, definition);
  const creations = [];
  const updates = [];
  let unchangedCount = 0;

  for await (const batch of generateBatches(entries, context.onProgress)) {
    const planEntry = await definition.prepareBatch(batch);
    const revisions = [];
    for (const entry of batch) {
      const {row, before, values} = planEntry(entry) || {};
      if (!values || !report.isAccepted(row)) {
        continue;
      }
      const changes = before ? pickChanges(before, values) : values;
      report.reviseSample(row, before, changes);
      if (before && Object.keys(changes).length === 0) {
        unchangedCount += 1;
      } else {
        revisions.push({row, before, changes});
      }
    }
    await checkUniqueness(revisions);
    await definition.checkRevisions?.(revisions);
    for (const {before, changes} of revisions.filter(({row}) =>
      report.isAccepted(row),
    )) {
      if (before) {
        updates.push({id: before.id, version: before.version, ...changes});
      } else {
        creations.push(changes);
      }
    }
  }

  return {
    counts: {
      createdCount: creations.length,
      updatedCount: updates.length,
      unchangedCount,
    },
    async writeRecords(trx, onProgress) {
      // Scans wait for the locks on stored records, so those are taken last.
      for await (const writes of generateBatches(
        [...creations, ...updates],
        onProgress,
      )) {
        const recordWrites =
          (await definition.postWrites?.(trx, writes)) ?? writes;
        await writeBatch(trx, user, definition.repository, recordWrites);
        await definition.verifyWrites?.(trx, writes);
      }
    },
  };
}
