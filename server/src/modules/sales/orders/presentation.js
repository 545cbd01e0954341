import {addFields} from '@aisleworks/domain/common/addFields.js';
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
import {selectByKeys} from '../../../database/bulk.js';
import {mapInSlices} from '../../../mapInSlices.js';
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

const LINKS_SQL = `SELECT orders.id, quotes.number AS quoteNumber, original.number AS backorderOfNumber,
    backorder.id AS backorderId, backorder.number AS backorderNumber, batch.id AS batchId,
    batch.number AS batchNumber, email.state AS shipmentEmailState
  FROM sales_orders AS orders
  LEFT JOIN quotes ON quotes.id = orders.quoteId
  LEFT JOIN sales_orders AS original ON original.id = orders.backorderOfId
  LEFT JOIN sales_orders AS backorder ON backorder.backorderOfId = orders.id
  LEFT JOIN pick_batch_orders AS membership ON membership.orderId = orders.id
  LEFT JOIN pick_batches AS batch ON batch.id = membership.batchId
  LEFT JOIN shipment_emails AS email ON email.orderId = orders.id
  WHERE orders.id IN (?)`;

/** Adds the totals and the references to each order's quote, original order and backorder. */
export async function presentSalesOrders(db, orders) {
  const [links, promisedOrders] = await Promise.all([
    selectByKeys(
      db,
      LINKS_SQL,
      orders.map(order => order.id),
    ),
    addPromises(db, orders),
  ]);
  const linksById = keyBy(links, link => link.id);
  return mapInSlices(promisedOrders, order =>
    addFields(addDocumentTotals(order), {
      ...linksById[order.id],
      allocations: order.pickedStock,
      putBacks: listPutBacks(order),

      lineCount: order.lines.length,
    }),
  );
}
