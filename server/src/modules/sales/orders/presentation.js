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
import {keyBy, mapValues} from 'es-toolkit';
import {z} from 'zod';
import {selectByKeys} from '../../../database/bulk.js';
import {mapInSlices} from '../../../mapInSlices.js';
import {getLockedReservations} from '../../ledger/queries/reservations.js';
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

const LINK_COLUMNS = {
  quoteNumber: 'quotes.number',
  backorderOfNumber: 'original.number',
  backorderId: 'backorder.id',
  backorderNumber: 'backorder.number',
  batchId: 'batch.id',
  batchNumber: 'batch.number',
  shipmentEmailState: 'email.state',
};

const NO_LINKS = mapValues(LINK_COLUMNS, () => null);

const LINKS_SQL = `SELECT orders.id, ${Object.entries(LINK_COLUMNS).map(([name, sql]) => `${sql} AS ${name}`)}
  FROM sales_orders AS orders
  LEFT JOIN quotes ON quotes.id = orders.quoteId
  LEFT JOIN sales_orders AS original ON original.id = orders.backorderOfId
  LEFT JOIN sales_orders AS backorder ON backorder.backorderOfId = orders.id
  LEFT JOIN pick_batch_orders AS membership ON membership.orderId = orders.id
  LEFT JOIN pick_batches AS batch ON batch.id = membership.batchId
  LEFT JOIN shipment_emails AS email ON email.orderId = orders.id
  WHERE orders.id IN (?)`;

function presentOrder(promisedOrder, links) {
  return addFields(addDocumentTotals(promisedOrder), {
    allocations: promisedOrder.pickedStock,
    putBacks: listPutBacks(promisedOrder),
    lineCount: promisedOrder.lines.length,
    ...links,
  });
}

/** Adds the totals, the promises and the references to each order's quote, batch, original order and backorder. */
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
    presentOrder(order, linksById[order.id]),
  );
}

/** `presentSalesOrders` for the orders that `trx` has entered and allocated. Nothing refers to them yet. */
export async function presentNewSalesOrders(trx, orders) {
  const reservations = [...getLockedReservations(trx).values()];
  return mapInSlices(await addPromises(trx, orders, reservations), order =>
    presentOrder(order, NO_LINKS),
  );
}
