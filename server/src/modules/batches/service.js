import {assertStatus} from '@aisleworks/domain/common/errors.js';
import {
  assertPermission,
  hasPermission,
  resolveWarehouseId,
} from '@aisleworks/domain/common/roles.js';
import {createBatchError} from '@aisleworks/domain/features/batches/errors.js';
import {
  findTakeoverError,
  OPEN_BATCH_STATUSES,
  PICKABLE_BATCH_STATUSES,
} from '@aisleworks/domain/features/batches/pickBatches.js';
import {
  buildClaim,
  buildClaimId,
  buildRelease,
  getClaimId,
} from '@aisleworks/domain/features/fulfilment/claims.js';
import {loadReference} from '../../records/references.js';
import {saveRecords, updateRecord} from '../../records/saveRecords.js';
import {userRepository} from '../company/users/repository.js';
import {pickBatchRepository} from '../fulfilment/repository.js';
import {salesOrderRepository} from '../sales/orders/repository.js';

const NO_CLAIM = {status: 'ready', pickerName: null, claimId: null};

/** Returns the locked `batch` and its pending `orders`, which are locked first, as a posting locks them. */
export async function lockBatch(trx, user, id) {
  const {warehouseId, pendingOrders} = await pickBatchRepository.getById(
    trx,
    id,
  );
  resolveWarehouseId(user, warehouseId);
  const orders = await salesOrderRepository.findByIds(
    trx,
    pendingOrders.map(({orderId}) => orderId),
    {lock: true},
  );
  const batch = await pickBatchRepository.getById(trx, id, {lock: true});
  const pendingIds = new Set(batch.pendingOrders.map(({orderId}) => orderId));
  return {batch, orders: orders.filter(order => pendingIds.has(order.id))};
}

/** Saves the batch, and then gives its orders the same claim, so that they stay in it. */
async function updateBatch(trx, user, {batch, orders}, changes) {
  const savedBatch = await updateRecord(
    trx,
    user,
    pickBatchRepository,
    batch,
    changes,
  );
  const {status, pickerName} = savedBatch;
  const claimId = getClaimId(savedBatch);
  const revisions = orders
    .filter(order => getClaimId(order) !== claimId)
    .map(before => ({
      before,
      after: {
        ...before,
        ...(claimId ? {status, pickerName, claimId} : buildRelease(before)),
      },
      user,
    }));
  await saveRecords(trx, salesOrderRepository, revisions);
}

export async function claimBatch(trx, user, locked, {deviceId, takesOver}) {
  const {batch} = locked;
  assertStatus(batch, PICKABLE_BATCH_STATUSES);
  const claim = buildClaim(user, deviceId);
  const error = findTakeoverError(batch, user, claim.claimId);
  if (error && !takesOver) {
    throw error;
  }
  if (getClaimId(batch) !== claim.claimId) {
    await updateBatch(trx, user, locked, {
      ...claim,
      assigneeId: batch.assigneeId === user.id ? user.id : null,
    });
  }
}

/** Makes a batch ready: a draft for its assignee, if any, and otherwise for all. A device releases only its own claim. */
export async function releaseBatch(trx, user, locked, {deviceId}) {
  const {batch} = locked;
  if (getClaimId(batch) !== buildClaimId(user, deviceId)) {
    if (deviceId) {
      return;
    }
    assertPermission(user, 'supervise');
  }
  assertStatus(batch, OPEN_BATCH_STATUSES);
  await updateBatch(trx, user, locked, {
    ...NO_CLAIM,
    assigneeId: batch.status === 'draft' ? batch.assigneeId : null,
  });
}

/** Keeps a batch that is not being picked for one picker, or with a null `assigneeId` for none. */
export async function assignBatch(trx, user, locked, {assigneeId}) {
  const {batch} = locked;
  assertStatus(batch, ['draft', 'ready']);
  const assignee =
    assigneeId &&
    (await loadReference(trx, userRepository, assigneeId, 'assigneeId'));
  if (
    assignee &&
    !(
      assignee.active &&
      hasPermission(
        assignee,
        assignee.warehouseId === batch.warehouseId ? 'fulfil' : 'manage',
      )
    )
  ) {
    throw createBatchError('INVALID_PICKER', {field: 'assigneeId'});
  }
  await updateBatch(trx, user, locked, {assigneeId});
}

/** Cancels a batch. Its pending orders are open again. */
export async function cancelBatch(trx, user, locked) {
  assertStatus(locked.batch, OPEN_BATCH_STATUSES);
  await updateBatch(trx, user, locked, {
    status: 'cancelled',
    pendingOrders: [],
    finishedAt: new Date().toISOString(),
  });
}
