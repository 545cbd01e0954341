import {dateField, idField} from '@aisleworks/domain/common/fields.js';
import {SUPPLY_TYPES} from '@aisleworks/domain/features/planning/shortfall.js';
import {WORK_ORDER_STATUSES} from '@aisleworks/domain/features/production/workOrders.js';
import {z} from 'zod';

export const shortfallRowSchema = z.looseObject({
  itemId: idField,
  sku: z.string(),
  name: z.string(),
  uom: z.string(),
  reorderPoint: z.number(),
  onHand: z.number(),
  openPoQty: z.number(),
  openWoQty: z.number(),
  openSoQty: z.number(),
  projectedQty: z.number(),
  shortfall: z.number(),
  draftPoQty: z.number(),
  draftWoQty: z.number(),
  transferInQty: z.number(),
  transferOutQty: z.number(),
  maxQty: z.number().nullable(),
  minOrderQty: z.number().nullable(),
  orderMultiple: z.number().nullable(),
  neededQty: z
    .number()
    .describe('`suggestedQty` before the minimum order and the multiple'),
  suggestedQty: z.number(),
  suggestedTransfer: z
    .object({warehouseId: idField, warehouseName: z.string(), qty: z.number()})
    .nullable(),
  supplyType: z.enum(SUPPLY_TYPES),
  needsSupplier: z.boolean(),
  supplierId: idField.nullable(),
  supplierName: z.string().nullable(),
});

export const demandSchema = z.object({
  id: idField,
  qty: z.number(),
  needByDate: dateField,
  parentItemId: idField,
  parentSku: z.string(),
  workOrderId: idField.nullable(),
  number: z.string().nullable(),
  status: z.enum(['suggested', ...WORK_ORDER_STATUSES]),
});

export const requirementRowSchema = shortfallRowSchema.extend({
  componentDemandQty: z.number(),
  needByDate: dateField,
  orderByDate: dateField,
  demandCount: z.int(),
  demands: z.array(demandSchema),
});

export const countsSchema = z.object({
  buy: z.int(),
  make: z.int(),
  draftable: z.int(),
});

const draftListSchema = z.array(z.object({id: idField, number: z.string()}));

export const draftResultSchema = z.object({
  purchaseOrders: draftListSchema,
  workOrders: draftListSchema,
  withoutSupplierCount: z.int(),
});

export const transferResultSchema = z.object({transferOrders: draftListSchema});
