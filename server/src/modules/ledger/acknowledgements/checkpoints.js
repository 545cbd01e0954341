import {createRecoveryError} from '@aisleworks/domain/features/recovery/recovery.js';
import {difference} from 'es-toolkit';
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

/** A posted transaction is never deleted, so only a restore can remove one of a device's `checkpointIds`. */
export async function assertCheckpoint(db, checkpointIds = []) {
  if ((await findMissingIds(db, checkpointIds)).length > 0) {
    throw createRecoveryError('DATABASE_RESTORED');
  }
}
