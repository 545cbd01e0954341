import {
  createImportError,
  MESSAGES,
} from '@aisleworks/domain/features/exchange/messages.js';
import {identity, keyBy, partition} from 'es-toolkit';
import {queryInChunks} from '../../../database/bulk.js';
import {mapInSlices} from '../../../mapInSlices.js';
import {saveRecords} from '../../../records/saveRecords.js';
import {
  generateBatches,
  generatePreparedBatches,
  ROWS_PER_WRITE,
} from './batches.js';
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

/** Yields the `creations`, `updates` and `unchangedCount` of each batch of `entries`. */
async function* generateCheckedBatches(
  entries,
  context,
  definition,
  onProgress,
) {
  const {report} = context;
  const checkUniqueness = createUniquenessCheck(context, definition);
  for await (const [batch, planEntry] of generatePreparedBatches(
    entries,
    definition.prepareBatch,
    onProgress,
  )) {
    const revisions = [];
    let unchangedCount = 0;
    await mapInSlices(batch, entry => {
      const {row, before, values} = planEntry(entry) || {};
      if (!values || !report.isAccepted(row)) {
        return;
      }
      const changes = before ? pickChanges(before, values) : values;
      report.reviseSample(row, before, changes);
      if (before && Object.keys(changes).length === 0) {
        unchangedCount += 1;
      } else {
        revisions.push({row, before, changes});
      }
    });
    await checkUniqueness(revisions);
    await definition.checkRevisions?.(revisions);
    const [updates, creations] = partition(
      revisions.filter(({row}) => report.isAccepted(row)),
      ({before}) => before,
    );
    yield {
      creations: creations.map(({changes}) => changes),
      updates: updates.map(({before: {id, version}, changes}) => ({
        id,
        version,
        ...changes,
      })),
      unchangedCount,
    };
  }
}

/**
 * Plans the import of versioned records, one for each of `entries`. `definition` has:
 * - `repository`, and optionally the `uniqueField` that no two records may share.
 * - `prepareBatch(entries)`: loads what a batch refers to and returns `planEntry(entry)`, which
 *   returns `{row, before, values}`, or nothing for a refused entry. Undefined values are left alone.
 * - `checkRevisions([{row, before, changes}])`: reports conflicts of a batch's changed records.
 * - `isInsertOnly`: saving a new record only inserts rows and locks no item. MySQL then stores new records
 *   while later ones are checked, except in a partial import, which may have to plan again.
 * - `sortUpdates(updates)`: resolves with the order in which stored records are locked.
 * - `postWrites(trx, writes)`: applies some writes as stock transactions, and returns the others.
 * - `verifyWrites(trx, writes)`: repeats, under the lock, a check that versions do not cover.
 */
export async function planRecords(entries, context, definition) {
  const {trx, user, report, options} = context;
  const {repository, isInsertOnly, sortUpdates = identity} = definition;
  const createsEarly = trx && isInsertOnly && !options.partial;
  const counts = {createdCount: 0, updatedCount: 0, unchangedCount: 0};
  const creations = [];
  const updates = [];
  let phase;

  for await (const batch of generateCheckedBatches(
    entries,
    context,
    definition,
    fraction => context.onProgress(fraction, phase),
  )) {
    counts.createdCount += batch.creations.length;
    counts.updatedCount += batch.updates.length;
    counts.unchangedCount += batch.unchangedCount;
    // Nothing is written of a dry run, or of a plan with errors.
    if (!trx || report.errorsByRow.size > 0) {
      continue;
    }
    updates.push(...batch.updates);
    if (createsEarly && batch.creations.length > 0) {
      phase = 'saving';
      await writeBatch(trx, user, repository, batch.creations);
    } else {
      creations.push(...batch.creations);
    }
  }

  return {
    counts,
    async writeRecords(onProgress) {
      // Scans wait for the locks on stored records, so those are taken last.
      for await (const writes of generateBatches(
        [...creations, ...(await sortUpdates(updates))],
        onProgress,
        ROWS_PER_WRITE,
      )) {
        const recordWrites =
          (await definition.postWrites?.(trx, writes)) ?? writes;
        await writeBatch(trx, user, repository, recordWrites);
        await definition.verifyWrites?.(trx, writes);
      }
    },
  };
}
