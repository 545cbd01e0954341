import {createRecoveryError} from '@aisleworks/domain/features/recovery/recovery.js';
import {difference} from 'es-toolkit';
import {createBatchLoader} from '../../../database/batching.js';
import {queryInChunks} from '../../../database/bulk.js';
import {findTransactionStatuses} from '../queries/transactions.js';

/** Returns those of `ids` that are neither posted nor resent after a restore. */
export async function findMissingIds(db, ids) {
  const rows = await findTransactionStatuses(db, ids);
  const unpostedIds = difference(
    ids,
    rows.filter(({status}) => status === 'posted').map(({id}) => id),
  );
  return difference(
    unpostedIds,
    await queryInChunks(unpostedIds, part =>
      db('resent_txns').whereIn('id', part).pluck('id'),
    ),
  );
}

/** Returns `assertCheckpoint(checkpointIds)`. A posted transaction is never deleted, so only a restore can remove one. */
export function createCheckpointGuard(db) {
  const hasMissingId = createBatchLoader(async idLists => {
    const missingIds = new Set(await findMissingIds(db, idLists.flat()));
    return idLists.map(ids => ids.some(id => missingIds.has(id)));
  });
  return async (checkpointIds = []) => {
    if (checkpointIds.length > 0 && (await hasMissingId(checkpointIds))) {
      throw createRecoveryError('DATABASE_RESTORED');
    }
  };
}
