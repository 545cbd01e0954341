import {z} from 'zod';
import {
  createLinesField,
  documentNumberField,
  idField,
  makeOptional,
  quantityField,
} from '../fields.js';
import {SALES_ORDER_ACTIONS} from '../sales/salesOrders.js';
import {describeStock} from '../stock/errors.js';
import {
  createReferenceShape,
  createTransactionSchema,
  stockLineSchema,
} from '../stock/schemas.js';
import {createFulfilmentError} from './errors.js';
import {
  assertStaged,
  getCartonNumber,
  listUnpackedStock,
  summarizeStock,
} from './staging.js';

export const cartonSchema = z.object({
  id: idField,
  number: makeOptional(documentNumberField),
  weightKg: quantityField.max(100_000),
  labelPrinted: z.boolean().optional(),
});

/** Returns the order's cartons after `lines` are added to `carton`, which may be new. */
function fillCarton(order, carton, lines) {
  const existing = order.cartons.find(({id}) => id === carton.id);
  if (!existing && lines.length === 0) {
    throw createFulfilmentError('UNKNOWN_CARTON', {number: order.number});
  }
  const filled = {
    id: carton.id,
    number: existing?.number ?? carton.number ?? getCartonNumber(carton.id),
    weightKg: carton.weightKg,
    labelPrinted: carton.labelPrinted ?? existing?.labelPrinted ?? false,
    lines: summarizeStock([...(existing?.lines ?? []), ...lines]),
  };
  return existing
    ? order.cartons.map(other => (other === existing ? filled : other))
    : [...order.cartons, filled];
}

export default {
  schema: createTransactionSchema('pack', {
    ...createReferenceShape('salesOrder'),
    carton: cartonSchema.optional(),
    lines: createLinesField(stockLineSchema, 0).default([]),
    completesStage: z.boolean().default(false),
  }).refine(
    ({carton, lines, completesStage}) =>
      carton || (completesStage && lines.length === 0),
    {
      path: ['carton'],
      error: 'This is required.',
    },
  ),
  permission: 'fulfil',

  listImpliedLines: (state, {refId, completesStage}) =>
    (completesStage && state.get('salesOrders', refId)?.allocations) || [],

  apply(posting, transaction) {
    const order = {...posting.getOrder(transaction, SALES_ORDER_ACTIONS.pack)};
    if (transaction.carton) {
      assertStaged(posting, order, transaction.lines);
      order.cartons = fillCarton(order, transaction.carton, transaction.lines);
    }
    if (transaction.completesStage) {
      const [unpacked] = listUnpackedStock(order);
      if (unpacked) {
        throw createFulfilmentError('PACK_INCOMPLETE', {
          ...describeStock(
            posting.getItem(unpacked.itemId),
            unpacked.lotOrSerial,
          ),
          qty: unpacked.qty,
        });
      }
      order.status = 'packed';
    }
    posting.state.put('salesOrders', order);
  },
};
