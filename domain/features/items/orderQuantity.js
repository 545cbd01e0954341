import {defineErrors} from '../../common/errors.js';

const createQuantityError = defineErrors({
  FRACTIONAL_SERIAL_QUANTITY: [
    422,
    '{{sku}} is tracked by serial number, so enter a whole number.',
  ],
});

/** Throws a 422 for `field` when `qty` of the item could never be received, picked or made in full. */
export function assertOrderQuantity({sku, tracking}, qty, field) {
  if (tracking === 'serial' && !Number.isInteger(qty)) {
    throw createQuantityError('FRACTIONAL_SERIAL_QUANTITY', {field, sku});
  }
}

/** Returns the name of the quantity field of an order, quote or opportunity line. */
export function getQtyField(line) {
  return 'qtyOrdered' in line ? 'qtyOrdered' : 'qty';
}
