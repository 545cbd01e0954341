import {createRecordSchema, idField} from '@aisleworks/domain/common/fields.js';
import {cartonSchema} from '@aisleworks/domain/features/fulfilment/pack.js';
import {listPutBacks} from '@aisleworks/domain/features/fulfilment/putBacks.js';
import {
  SALES_ORDER_STATUSES,
  salesOrderInputSchema,
  salesOrderLineSchema,
} from '@aisleworks/domain/features/sales/salesOrders.js';
import {addDocumentTotals} from '@aisleworks/domain/features/sales/totals.js';
import {
  outboundLineSchema,
  stockLineSchema,
} from '@aisleworks/domain/ledger/schemas.js';
import {keyBy} from 'es-toolkit';
import {z} from 'zod';
import {DOCUMENT_TOTALS_SHAPE} from '../totalsShape.js';
import {
  addPromises,
  LINE_PROMISE_SHAPE,
  ORDER_PROMISE_SHAPE,
} from './promises.js';

export const salesOrderSchema = createRecordSchema(salesOrderInputSchema, {
  number: z.string(),
  status: z.enum(SALES_ORDER_STATUSES),
  customerName: z.string(),
  quoteId: idField.nullable(),
  quoteNumber: z.string().nullable(),
  backorderOfId: idField.nullable(),
  backorderOfNumber: z.string().nullable(),
  backorderId: idField.nullable(),
  backorderNumber: z.string().nullable(),
  batchId: idField.nullable().describe('The batch that has still to pick it'),
  batchNumber: z.string().nullable(),
  toteCode: z.string().nullable(),
  shipmentEmailState: z
    .enum(['pending', 'sent', 'failed', 'unconfirmed'])
    .nullable(),
  carrier: z.string().nullable(),
  trackingNo: z.string().nullable(),
  ...DOCUMENT_TOTALS_SHAPE,
  isHeld: z.boolean(),
  holdReason: z.string().nullable(),
  isPrioritized: z.boolean(),
  ...ORDER_PROMISE_SHAPE,
  lines: z.array(
    salesOrderLineSchema
      .extend({
        id: idField,
        sku: z.string(),
        qtyOrdered: z.number(),
        qtyPicked: z.number(),
        isService: z.boolean(),
        ...LINE_PROMISE_SHAPE,
      })
      .loose(),
  ),
  pickedStock: z.array(outboundLineSchema),
  allocations: z.array(outboundLineSchema).describe('The same as pickedStock'),
  putBacks: z
    .array(z.object({itemId: idField, qty: z.number()}))
    .describe('Picked stock that no line needs since an amendment'),
  returns: z.array(stockLineSchema),
  cartons: z.array(
    cartonSchema.extend({
      trackingNo: z.string().nullable(),
      lines: z.array(stockLineSchema),
    }),
  ),
});

/** Adds the totals and the references to each order's quote, original order and backorder. */
export async function presentSalesOrders(db, orders) {
  const links = await db('sales_orders')
    .leftJoin('quotes', 'quotes.id', 'sales_orders.quoteId')
    .leftJoin(
      {original: 'sales_orders'},
      'original.id',
      'sales_orders.backorderOfId',
    )
    .leftJoin(
      {backorder: 'sales_orders'},
      'backorder.backorderOfId',
      'sales_orders.id',
    )
    .leftJoin(
      {member: 'pick_batch_orders'},
      'member.orderId',
      'sales_orders.id',
    )
    .leftJoin({batch: 'pick_batches'}, 'batch.id', 'member.batchId')
    .leftJoin({email: 'shipment_emails'}, 'email.orderId', 'sales_orders.id')
    .whereIn(
      'sales_orders.id',
      orders.map(order => order.id),
    )
    .select({
      id: 'sales_orders.id',
      quoteNumber: 'quotes.number',
      backorderOfNumber: 'original.number',
      backorderId: 'backorder.id',
      backorderNumber: 'backorder.number',
      batchId: 'batch.id',
      batchNumber: 'batch.number',
      shipmentEmailState: 'email.state',
    });
  const linksById = keyBy(links, link => link.id);
  return (await addPromises(db, orders)).map(order => ({
    ...addDocumentTotals(order),
    ...linksById[order.id],
    allocations: order.pickedStock,
    putBacks: listPutBacks(order),

    lineCount: order.lines.length,
  }));
}
