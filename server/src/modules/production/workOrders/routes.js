import {createRecordSchema, idField} from '@aisleworks/domain/common/fields.js';
import {scrapLineSchema} from '@aisleworks/domain/features/production/scrap.js';
import {
  OPEN_WORK_ORDER_STATUSES,
  WORK_ORDER_STATUSES,
  workOrderInputSchema,
} from '@aisleworks/domain/features/production/workOrders.js';
import {z} from 'zod';
import {
  createDateFilters,
  createEnumFilter,
  createTimestampFilters,
  defineFilters,
  DUE_BEFORE_FILTER,
  ID_FILTER,
  ITEM_CATEGORY_FILTER,
} from '../../../records/filters.js';
import {registerRecordRoutes} from '../../../records/recordRoutes.js';
import {workOrderRepository} from './repository.js';
import {
  createWorkOrder,
  deleteWorkOrder,
  presentWorkOrders,
  releaseWorkOrder,
  unreleaseWorkOrder,
  updateWorkOrder,
} from './service.js';

const componentSchema = z.looseObject({
  itemId: idField,
  sku: z.string(),
  qtyPer: z.number(),
  qtyRequired: z.number(),
  qtyIssued: z.number(),
  qtyRemaining: z.number(),
});

export default function registerWorkOrderRoutes(app) {
  registerRecordRoutes(app, {
    path: '/work-orders',
    repository: workOrderRepository,
    readPermission: 'produce',
    writePermission: 'manage',
    inputSchema: workOrderInputSchema,
    recordSchema: createRecordSchema(workOrderInputSchema, {
      status: z.enum(WORK_ORDER_STATUSES),
      sku: z.string(),
      itemName: z.string(),
      bomRevisionId: idField.nullable(),
      revision: z.int().nullable(),
      qtyCompleted: z.number(),
      issuedCost: z.number().optional(),
      outputCost: z.number().optional(),
      components: z.array(componentSchema),
      scrapLines: z.array(scrapLineSchema.loose()),
    }),
    ...defineFilters({
      status: createEnumFilter(WORK_ORDER_STATUSES, {
        open: OPEN_WORK_ORDER_STATUSES,
      }),
      itemId: ID_FILTER,
      category: ITEM_CATEGORY_FILTER,
      dueBefore: DUE_BEFORE_FILTER,
      ...createDateFilters('due', 'dueDate'),
      ...createTimestampFilters('created', 'createdAt'),
    }),
    presentRecords: presentWorkOrders,
    createRecord: createWorkOrder,
    updateRecord: updateWorkOrder,
    deleteRecord: deleteWorkOrder,
    actions: {
      release: {run: releaseWorkOrder},
      unrelease: {run: unreleaseWorkOrder},
    },
  });
}
