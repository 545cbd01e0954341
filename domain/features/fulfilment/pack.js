import {z} from 'zod';
import {
  createLinesField,
  documentNumberField,
  idField,
  makeOptional,
  quantityField,
} from '../../common/fields.js';
import {describeStock} from '../../ledger/errors.js';
import {
  createReferenceShape,
  createTransactionSchema,
  stockLineSchema,
} from '../../ledger/schemas.js';
import {createFulfilmentError} from './errors.js';
import {getPackingOrder, saveUnshippedOrder} from './lateWork.js';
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
  const existingCarton = order.cartons.find(({id}) => id === carton.id);
  if (!existingCarton && lines.length === 0) {
    throw createFulfilmentError('UNKNOWN_CARTON', {number: order.number});
  }
  const filledCarton = {
    id: carton.id,
    number:
      existingCarton?.number ?? carton.number ?? getCartonNumber(carton.id),
    weightKg: carton.weightKg,
    labelPrinted: carton.labelPrinted ?? existingCarton?.labelPrinted ?? false,
    lines: summarizeStock([...(existingCarton?.lines ?? []), ...lines]),
  };
  return existingCarton
    ? order.cartons.map(other =>
        other === existingCarton ? filledCarton : other,
      )
    : [...order.cartons, filledCarton];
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
    (completesStage && state.get('salesOrders', refId)?.pickedStock) || [],

  applyEffects(posting, transaction) {
    if (transaction.printedCartonId) {
      markLabelPrinted(posting, transaction);
    }
    if (!transaction.carton && !transaction.completesStage) {
      return;
    }
    const order = {
      ...getPackingOrder(posting),
      status: 'packing',
    };
    if (transaction.carton) {
      assertStaged(posting, order, transaction.lines);
      order.cartons = fillCarton(order, transaction.carton, transaction.lines);
    }
    if (transaction.completesStage) {
      const [unpackedStock] = listUnpackedStock(order);
      if (unpackedStock) {
        throw createFulfilmentError('PACK_INCOMPLETE', {
          ...describeStock(
            posting.getItem(unpackedStock.itemId),
            unpackedStock.lotOrSerial,
          ),
          qty: unpackedStock.qty,
        });
      }
      order.status = 'packed';
    }
    saveUnshippedOrder(posting, order);
  },
};
