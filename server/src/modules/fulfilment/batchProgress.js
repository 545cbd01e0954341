import {
  isBatchable,
  staysInBatch,
} from '@aisleworks/domain/features/batches/pickBatches.js';
import {getClaimId} from '@aisleworks/domain/features/fulfilment/claims.js';
import {keyBy} from 'es-toolkit';
import {selectByKeys} from '../../database/bulk.js';
import {createTransactionLoader} from '../../database/transactionStates.js';
import {saveRecords} from '../../records/saveRecords.js';
import {pickBatchRepository} from './repository.js';

/** Loads the `batchId` of locked orders. */
export const loadBatchMemberships = createTransactionLoader((trx, orderIds) =>
  selectByKeys(
    trx,
    'SELECT orderId AS id, batchId FROM pick_batch_orders WHERE orderId IN (?)',
    orderIds,
  ),
);

function mayLeaveBatch({before, after}) {
  return (
    before &&
    isBatchable(before) &&
    (!isBatchable(after) || getClaimId(before) !== getClaimId(after))
  );
}

/**
 * Takes the sales orders of `revisions` out of the batches that can no longer pick them, and completes
 * a batch that has none left. Batches are locked after orders and items.
 */
export async function updateBatchProgress(trx, revisions) {
  const ordersById = keyBy(
    revisions.filter(mayLeaveBatch).map(revision => revision.after),
    order => order.id,
  );
  const orderIds = Object.keys(ordersById);
  const memberships = await loadBatchMemberships(trx, orderIds);
  const batchIds = orderIds.flatMap(id => memberships.get(id)?.batchId ?? []);
  if (batchIds.length === 0) {
    return;
  }
  const batches = await pickBatchRepository.findByIds(trx, batchIds, {
    lock: true,
  });
  const batchRevisions = batches.flatMap(before => {
    const pendingOrders = before.pendingOrders.filter(
      ({orderId}) =>
        !ordersById[orderId] || staysInBatch(ordersById[orderId], before),
    );
    const completion = pendingOrders.length === 0 && {
      status: 'completed',
      finishedAt: new Date().toISOString(),
    };
    return pendingOrders.length < before.pendingOrders.length
      ? {before, after: {...before, pendingOrders, ...completion}}
      : [];
  });
  await saveRecords(trx, pickBatchRepository, batchRevisions);
}
