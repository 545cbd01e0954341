import {createError} from '@aisleworks/domain/common/errors.js';
import {indexRecords} from '@aisleworks/domain/common/indexRecords.js';
import {MAX_BULK_RECORD_COUNT} from '@aisleworks/domain/common/limits.js';
import {createBatchError} from '@aisleworks/domain/features/batches/errors.js';
import {measureRoute} from '@aisleworks/domain/features/batches/routing/distances.js';
import {
  DEFAULT_BATCH_LIMITS,
  hasBatchLimit,
} from '@aisleworks/domain/features/warehouses/batchLimits.js';
import {chunk, difference, omit} from 'es-toolkit';
import {createLimiter} from '../../createLimiter.js';
import {queryInChunks} from '../../database/bulk.js';
import {lockCounter, setCounter} from '../../database/counters.js';
import {runInSnapshot, runInTransaction} from '../../database/transactions.js';
import {allocateDocumentNumbers} from '../../records/references.js';
import {saveRecords} from '../../records/saveRecords.js';
import {pickBatchRepository} from '../fulfilment/repository.js';
import {warehouseRepository} from '../warehouses/repository.js';
import {loadPlan} from './loadPlan.js';
import {runPlanner} from './runPlanner.js';

const BATCHES_PER_WRITE = 25;

/** Each plan of a process sees the bins that the previous one assigned. Between processes, a counter checks that. */
export const runWithPlanLock = createLimiter({
  concurrency: 1,
  maxQueueLength: 500,
});

const getCounterName = warehouseId => `plans:${warehouseId}`;

async function assertOrdersExist(db, warehouseId, orderIds = []) {
  const [id] = difference(
    orderIds,
    await queryInChunks(orderIds, ids =>
      db('sales_orders').where({warehouseId}).whereIn('id', ids).pluck('id'),
    ),
  );
  if (id) {
    throw createError('UNKNOWN_REFERENCE', {
      field: 'orderIds',
      label: 'sales order in this warehouse',
      id,
    });
  }
}

/** Locks the orders, and returns the ids of those that nobody has started, held or cancelled during the planning. */
async function lockOpenOrders(trx, orderIds) {
  const rows = await queryInChunks([...orderIds].sort(), ids =>
    trx('sales_orders')
      .whereIn('id', ids)
      .orderBy('id')
      .forUpdate()
      .select('id', 'status', 'isHeld'),
  );
  return new Set(
    rows.filter(row => row.status === 'open' && !row.isHeld).map(row => row.id),
  );
}

function buildBatch(
  {layout, linesByOrderId},
  {orderIds, stops, singleOrderDistance},
) {
  const linesByBinId = indexRecords(
    orderIds.flatMap(id => linesByOrderId.get(id)),
    line => line.binId,
  );
  const route = stops.filter(({binId}) => linesByBinId.has(binId));
  return {
    orderIds,
    pendingOrders: orderIds.map(orderId => ({orderId})),
    stops: route.map(({binId}) => ({
      binId,
      lines: linesByBinId.get(binId).map(line => omit(line, ['binId'])),
    })),
    distance: measureRoute(layout, route),
    singleOrderDistance,
  };
}

async function storeBatches(
  trx,
  user,
  {plan, plannedBatches, planCount, ...fields},
) {
  const counterName = getCounterName(fields.warehouseId);
  if ((await lockCounter(trx, counterName)) !== planCount) {
    throw createBatchError('PLAN_CONFLICT');
  }
  await setCounter(trx, counterName, planCount + 1);
  const openIds = await lockOpenOrders(trx, plan.linesByOrderId.keys());
  const remainingBatches = plannedBatches
    .map(batch => ({
      ...batch,
      orderIds: batch.orderIds.filter(id => openIds.has(id)),
    }))
    .filter(batch => batch.orderIds.length > 0);
  const batches = [];
  for (const part of chunk(remainingBatches, BATCHES_PER_WRITE)) {
    const numbers = await allocateDocumentNumbers(
      trx,
      pickBatchRepository,
      part.length,
    );
    const revisions = part.map((batch, index) => ({
      before: null,
      after: {...fields, number: numbers[index], ...buildBatch(plan, batch)},
      user,
    }));
    batches.push(...(await saveRecords(trx, pickBatchRepository, revisions)));
  }
  return batches;
}

/**
 * Plans and stores batches, and returns them in picking order. The caller holds the plan lock. No database
 * lock is held while the planner runs. Without any of `limits`, those of the warehouse apply.
 * Aborting `signal` stops the planner, and nothing is stored.
 */
export async function createBatches(
  db,
  user,
  {warehouseId, orderIds, maxCount = MAX_BULK_RECORD_COUNT, isDraft, ...limits},
  {signal} = {},
) {
  const warehouse = await warehouseRepository.getById(db, warehouseId);
  await assertOrdersExist(db, warehouseId, orderIds);
  const planCount = await lockCounter(db, getCounterName(warehouseId));
  const plan = await runInSnapshot(db, trx =>
    loadPlan(trx, warehouse, {orderIds, maxCount}),
  );
  if (plan.orders.length === 0) {
    return [];
  }
  const plannedBatches = await runPlanner(
    {
      layout: plan.layout,
      orders: plan.orders,
      limits: hasBatchLimit(limits)
        ? limits
        : (warehouse.batchLimits ?? DEFAULT_BATCH_LIMITS),
    },
    {signal},
  );
  return runInTransaction(db, trx =>
    storeBatches(trx, user, {
      plan,
      plannedBatches,
      planCount,
      warehouseId,
      status: isDraft ? 'draft' : 'ready',
    }),
  );
}
