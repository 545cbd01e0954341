import {
  dateField,
  idField,
  timestampField,
} from '@aisleworks/domain/common/fields.js';
import {RECONCILIATION_SIGNS} from '@aisleworks/domain/features/lots/reconciliation.js';
import {RENTAL_TYPES} from '@aisleworks/domain/features/rentals/units.js';
import {mapValues} from 'es-toolkit';
import {z} from 'zod';
import {lotSchema, namedLotSchema} from '../schemas.js';

const positionShape = {
  direction: z.enum(['origin', 'forward', 'backward']),
  level: z.int(),
};

const customerShape = {customerId: idField, customerName: z.string()};

const orderedLotSchema = namedLotSchema.extend({
  ...customerShape,
  salesOrderId: idField,
  number: z.string(),
  status: z.string(),
  qty: z.number(),
  cartons: z.array(z.object({number: z.string(), qty: z.number()})),
});

const ROW_SCHEMAS = {
  lots: lotSchema.extend({
    ...positionShape,
    ...mapValues(RECONCILIATION_SIGNS, () => z.number()),
    qtyOnHand: z.number(),
    qtyUnaccounted: z.number(),
  }),
  receipts: namedLotSchema.extend({
    purchaseOrderId: idField,
    number: z.string(),
    supplierId: idField,
    supplierName: z.string(),
    receivedAt: timestampField,
    qty: z.number(),
    qtyReturned: z.number(),
  }),
  workOrders: z.object({
    ...positionShape,
    id: idField,
    number: z.string(),
    status: z.string(),
    itemId: idField,
    sku: z.string(),
    qtyUntracked: z.number(),
  }),
  shipments: orderedLotSchema.extend({
    shippedAt: timestampField,
    salesOrderId: idField.nullable(),
    warrantyClaimId: idField
      .optional()
      .describe('In place of `salesOrderId`, for a part or a replacement'),
    carrier: z.string().nullable(),
    trackingNo: z.string().nullable(),
    qtyReturned: z.number(),
    qtyAtCustomer: z.number(),
  }),
  stagedOrders: orderedLotSchema,
  rentals: namedLotSchema.extend({
    ...customerShape,
    rentalType: z.enum(RENTAL_TYPES),
    dueDate: dateField,
  }),
  balances: namedLotSchema.extend({
    warehouseId: idField.nullable().describe('Null for stock in transit'),
    warehouseName: z.string().nullable(),
    binId: idField,
    binCode: z.string(),
    palletCode: z.string().nullable(),
    holdReason: z.string().nullable(),
    qty: z.number(),
  }),
};

export const traceSchema = z.object(
  mapValues(ROW_SCHEMAS, schema => z.array(schema.loose())),
);
