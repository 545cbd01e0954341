import {getStartOfDay} from '@aisleworks/domain/common/dates.js';
import {
  createRecordSchema,
  dateField,
  idField,
} from '@aisleworks/domain/common/fields.js';
import {
  BATCH_STATUSES,
  OPEN_BATCH_STATUSES,
  pickBatchRecord,
} from '@aisleworks/domain/features/batches/pickBatches.js';
import {keyBy} from 'es-toolkit';
import {z} from 'zod';
import {selectByKeys} from '../../database/bulk.js';
import {pickBatchRepository} from '../fulfilment/repository.js';
import {loadWarehouseScope} from '../warehouses/scope.js';
import {selectPendingOrders, selectPlannableOrders} from './repository.js';

const stopSchema = z.object({binId: idField});

export const plannedBatchSchema = z.object({
  id: idField,
  number: z.string(),
  status: z.enum(BATCH_STATUSES),
  orderIds: z.array(idField).describe('In the order of their totes'),
  stops: z.array(stopSchema).describe('In walking order'),
  distance: z
    .number()
    .describe('Metres, from packing along the stops and back'),
  singleOrderDistance: z
    .number()
    .describe('Metres, when each order is picked alone'),
});

export const pickBatchSchema = createRecordSchema(pickBatchRecord.inputSchema, {
  ...plannedBatchSchema.shape,
  orderCount: z.int(),
  assigneeId: idField.nullable(),
  pickerName: z.string().nullable(),
  stops: z.array(
    stopSchema.extend({
      isDone: z.boolean().describe('None of its orders is pending'),
      lines: z.array(
        z.object({orderId: idField, itemId: idField, qty: z.number()}),
      ),
    }),
  ),
  orders: z.array(
    z.object({
      id: idField,
      number: z.string(),
      customerName: z.string(),
      status: z.string(),
      dueDate: dateField.nullable(),
      toteNumber: z.int(),
      toteCode: z.string().nullable(),
      isPending: z.boolean(),
    }),
  ),
});

export function presentPlannedBatch({
  id,
  number,
  status,
  orderIds,
  stops,
  distance,
  singleOrderDistance,
}) {
  return {
    id,
    number,
    status,
    orderIds,
    stops: stops.map(({binId}) => ({binId})),
    distance,
    singleOrderDistance,
  };
}

export async function presentBatches(db, batches) {
  const ordersById = keyBy(
    await selectByKeys(
      db,
      `SELECT sales_orders.id, number, name AS customerName, status, dueDate, toteCode
       FROM sales_orders JOIN customers ON customers.id = customerId WHERE sales_orders.id IN (?)`,
      batches.flatMap(batch => batch.orderIds),
    ),
    order => order.id,
  );
  return batches.map(({pendingOrders, ...batch}) => {
    const pendingIds = new Set(pendingOrders.map(({orderId}) => orderId));
    return {
      ...batch,
      orderCount: batch.orderIds.length,
      stops: batch.stops.map(stop => ({
        ...stop,
        isDone: !stop.lines.some(line => pendingIds.has(line.orderId)),
      })),
      orders: batch.orderIds.map((id, index) => ({
        ...ordersById[id],
        toteNumber: index + 1,
        isPending: pendingIds.has(id),
      })),
    };
  });
}

const totalsSchema = z.object({
  count: z.int(),
  orderCount: z.int(),
  distance: z.number(),
  singleOrderDistance: z.number(),
});

export const batchSummarySchema = z.object({
  open: totalsSchema,
  completedToday: totalsSchema,
  dueOrderCount: z.int().describe('Pending orders that are due today or late'),
  plannableOrderCount: z.int(),
});

export async function loadBatchSummary(db, user, warehouseId) {
  const {timeZone, today} = await loadWarehouseScope(db, user, warehouseId);
  const loadTotals = modifyQuery =>
    pickBatchRepository.getTotals(db, {}, query =>
      query.where({warehouseId}).modify(modifyQuery),
    );
  const countRows = async query =>
    (await query.count({count: '*'}).first()).count;
  return {
    open: await loadTotals(query =>
      query.whereIn('status', OPEN_BATCH_STATUSES),
    ),
    completedToday: await loadTotals(query =>
      query
        .where({status: 'completed'})
        .where('finishedAt', '>=', getStartOfDay(today, timeZone)),
    ),
    dueOrderCount: await countRows(
      selectPendingOrders(db, warehouseId).where('dueDate', '<=', today),
    ),
    plannableOrderCount: await countRows(
      db.from(
        selectPlannableOrders(db, warehouseId).clearOrder().as('plannable'),
      ),
    ),
  };
}
