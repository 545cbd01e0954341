import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {createRecordSchema, idField} from '@aisleworks/domain/common/fields.js';
import {addPackCount} from '@aisleworks/domain/common/packs.js';
import {
  OPEN_TRANSFER_STATUSES,
  TRANSFER_STATUSES,
  transferOrderInputSchema,
} from '@aisleworks/domain/features/transfers/transferOrders.js';
import {z} from 'zod';
import {
  createDateFilters,
  createEnumFilter,
  createLineItemFilter,
  createTimestampFilters,
  defineFilters,
  DUE_BEFORE_FILTER,
} from '../../records/filters.js';
import {registerRecordRoutes} from '../../records/recordRoutes.js';
import {transferOrderRepository} from './repository.js';
import {
  cancelTransferOrder,
  createTransferOrder,
  updateTransferOrder,
} from './service.js';

const PROGRESS_SHAPE = {
  itemId: idField,
  qtySent: z.number(),
  qtyInTransit: z.number(),
  qtyReceived: z.number(),
};

const WAREHOUSE_COLUMNS = {outbound: 'warehouseId', inbound: 'toWarehouseId'};

const addTotals = order => ({
  ...order,
  lines: order.lines.map(addPackCount),
  qtyOrdered: sumDecimals(order.lines, line => line.qtyOrdered),
  qtyInTransit: sumDecimals(order.lines, line => line.qtyInTransit),
});

export default function registerTransferOrderRoutes(app) {
  registerRecordRoutes(app, {
    path: transferOrderRepository.path,
    repository: transferOrderRepository,
    readPermission: 'transfer',
    writePermission: 'manage',
    inputSchema: transferOrderInputSchema,
    recordSchema: createRecordSchema(transferOrderInputSchema, {
      status: z.enum(TRANSFER_STATUSES),
      isCancelled: z.boolean(),
      qtyOrdered: z.number(),
      qtyInTransit: z.number(),
      warehouseName: z.string(),
      toWarehouseName: z.string(),
      lines: z.array(
        z.looseObject({
          ...PROGRESS_SHAPE,
          id: idField,
          sku: z.string(),
          qtyOrdered: z.number(),
          qtyToSend: z.number(),
        }),
      ),
      sentStock: z.array(
        z.looseObject({
          ...PROGRESS_SHAPE,
          lotOrSerial: z.string().nullable(),
          palletCode: z.string().nullable(),
          qtyReturned: z.number(),
          qtyWrittenOff: z.number(),
        }),
      ),
    }),
    ...defineFilters({
      status: createEnumFilter(TRANSFER_STATUSES, {
        open: OPEN_TRANSFER_STATUSES,
      }),
      direction: {
        schema: z.enum(Object.keys(WAREHOUSE_COLUMNS)),
        applyFilter: (query, direction, name, {warehouseId}) =>
          query.where(WAREHOUSE_COLUMNS[direction], warehouseId),
      },
      itemId: createLineItemFilter(transferOrderRepository),
      dueBefore: DUE_BEFORE_FILTER,
      ...createDateFilters('due', 'dueDate'),
      ...createTimestampFilters('created', 'createdAt'),
    }),
    presentRecords: (db, user, orders) => orders.map(addTotals),
    createRecord: createTransferOrder,
    updateRecord: updateTransferOrder,
    actions: {cancel: {run: cancelTransferOrder}},
  });
}
