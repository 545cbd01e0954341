import {createBatchError} from '@aisleworks/domain/features/batches/errors.js';
import {
  findTakeoverError,
  getUrgency,
  PICKABLE_BATCH_STATUSES,
  sortBatchQueue,
} from '@aisleworks/domain/features/batches/pickBatches.js';
import {buildClaimId} from '@aisleworks/domain/features/fulfilment/claims.js';
import {runInTransaction} from '../../database/transactions.js';
import {loadWarehouseScope} from '../warehouses/scope.js';
import {createBatches, runWithPlanLock} from './planning.js';
import {findClaimableBatches, selectPlannableOrders} from './repository.js';
import {claimBatch, lockBatch} from './service.js';

/** How many of the most urgent orders a picker's request plans. The other batches wait for the next pickers. */
const MAX_PLANNED_ORDER_COUNT = 200;

/** Claims the first of `batches` that nobody else has taken since they were read, and returns its id. */
async function claimFirstBatch(db, user, batches, {deviceId, claimId}) {
  for (const {id} of batches) {
    const isClaimed = await runInTransaction(db, async trx => {
      const locked = await lockBatch(trx, user, id);
      const isFree =
        PICKABLE_BATCH_STATUSES.includes(locked.batch.status) &&
        !findTakeoverError(locked.batch, user, claimId);
      if (isFree) {
        await claimBatch(trx, user, locked, {deviceId});
      }
      return isFree;
    });
    if (isClaimed) {
      return id;
    }
  }
  return null;
}

/**
 * Claims the picker's own batch or else the most urgent one, and returns its id. Orders in no batch are planned
 * first when there is no batch, or when one of them is more urgent.
 */
export async function claimNextBatch(db, user, {deviceId, excludedIds = []}) {
  const {warehouseId, today} = await loadWarehouseScope(db, user);
  const picker = {deviceId, claimId: buildClaimId(user, deviceId), excludedIds};

  async function loadQueue() {
    const rows = await findClaimableBatches(db, user, picker);
    return sortBatchQueue(
      rows.map(row => ({...row, urgency: getUrgency(row, today)})),
    );
  }

  async function claimPlannedBatch() {
    const order = await selectPlannableOrders(db, warehouseId).first();
    const minUrgency = order ? getUrgency(order, today) : 0;
    const batches = (await loadQueue()).filter(
      batch =>
        batch.status === 'picking' ||
        batch.assigneeId ||
        batch.urgency >= minUrgency,
    );
    return claimFirstBatch(db, user, batches, picker);
  }

  async function claimNewBatch() {
    try {
      await createBatches(db, user, {
        warehouseId,
        maxCount: MAX_PLANNED_ORDER_COUNT,
      });
    } catch (error) {
      // After a conflict, another process has planned the batches.
      if (error.code !== 'PLAN_CONFLICT') {
        throw error;
      }
    }
    return claimFirstBatch(db, user, await loadQueue(), picker);
  }

  const id =
    (await claimPlannedBatch()) ??
    (await runWithPlanLock(
      async () => (await claimPlannedBatch()) ?? claimNewBatch(),
    ));
  if (!id) {
    throw createBatchError('NO_BATCH');
  }
  return id;
}
