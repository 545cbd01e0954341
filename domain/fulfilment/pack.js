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

/** Accepts any order status and an unpacked carton, so that a late print never blocks the order's queue. */
function markLabelPrinted(posting, {refId, printedCartonId}) {
  const order = posting.getWarehouseRecord('salesOrders', refId, 'order');
  posting.state.put('salesOrders', {
    ...order,
    cartons: order.cartons.map(carton =>
      carton.id === printedCartonId ? {...carton, labelPrinted: true} : carton,
    ),
  });
}

export default {
  schema: createTransactionSchema('pack', {
    ...createReferenceShape('salesOrder'),
    carton: cartonSchema.optional(),
    lines: createLinesField(stockLineSchema, 0).default([]),
    completesStage: z.boolean().default(false),
    printedCartonId: idField.optional(),
  }).refine(
    ({carton, lines, completesStage, printedCartonId}) =>
      carton || ((completesStage || printedCartonId) && lines.length === 0),
    {
      path: ['carton'],
      error: 'This is required.',
    },
  ),
  permission: 'fulfil',

  listImpliedLines: (state, {refId, completesStage}) =>
    (completesStage && state.get('salesOrders', refId)?.allocations) || [],

  applyEffects(posting, transaction) {
    if (transaction.printedCartonId) {
      markLabelPrinted(posting, transaction);
    }
    if (!transaction.carton && !transaction.completesStage) {
      return;
    }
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
