import {z} from 'zod';
import {
  addressField,
  codeField,
  createLinesField,
  dateField,
  decimalField,
  documentNumberField,
  idField,
  makeOptional,
  noteField,
  quantityField,
} from '../fields.js';

export const UNSHIPPED_STATUSES = ['open', 'picking', 'packing', 'packed'];
export const SALES_ORDER_STATUSES = [
  ...UNSHIPPED_STATUSES,
  'shipped',
  'cancelled',
];

/** The statuses that allow each action or transaction type. */
export const SALES_ORDER_ACTIONS = {
  edit: ['open'],
  cancel: UNSHIPPED_STATUSES,
  pick: ['open', 'picking'],
  unpick: ['picking', 'packing', 'cancelled'],
  pack: ['packing'],
  unpack: ['packing', 'packed', 'cancelled'],
  shipment: ['packed'],
};

export const salesOrderLineSchema = z.object({
  itemId: idField,
  qtyOrdered: quantityField,
  unitPrice: makeOptional(decimalField),
});

export const salesOrderInputSchema = z.object({
  number: makeOptional(documentNumberField),
  customerId: idField,
  warehouseId: idField.optional(),
  externalId: makeOptional(codeField),
  customerReference: makeOptional(codeField),
  dueDate: makeOptional(dateField),
  shipTo: makeOptional(addressField),
  discountPct: decimalField.max(100).optional(),
  note: makeOptional(noteField),
  lines: createLinesField(salesOrderLineSchema),
});
