import {calculateTotal, getRemainder} from '../../common/decimal.js';
import {defineFields, defineRecord} from '../../common/defineRecord.js';
import {
  dateField,
  decimalField,
  documentNumberField,
  idField,
  makeOptional,
  noteField,
  quantityField,
} from '../../common/fields.js';
import {ORDER_KINDS} from '../../common/orderKinds.js';
import {createItemLookups} from '../../common/sharedFields.js';
import {
  createPackLinesField,
  FREIGHT_FIELD,
  LINE_PACK_FIELDS,
  PAYMENT_DAYS_FIELD,
} from '../pricing/pricingFields.js';
import {getLinePricing} from '../sales/totals.js';

export const PURCHASE_ORDER_STATUSES = [
  'draft',
  'open',
  'partial',
  'received',
  'closed',
];
export const OPEN_PURCHASE_ORDER_STATUSES = ['open', 'partial'];
export const RECEIVABLE_STATUSES = [
  ...OPEN_PURCHASE_ORDER_STATUSES,
  'received',
];

/** The statuses that allow each action. */
export const PURCHASE_ORDER_ACTIONS = {
  edit: ['draft', ...OPEN_PURCHASE_ORDER_STATUSES],
  // By an import.
  replace: ['draft', 'open'],
  delete: ['draft'],
  open: ['draft'],
  close: RECEIVABLE_STATUSES,
};

const lineFields = defineFields({
  id: {schema: idField.optional(), replica: true},
  itemId: {schema: idField, replica: true},
  qtyOrdered: {schema: makeOptional(quantityField), replica: true},
  qtyReceived: {replica: true},
  dueDate: {schema: makeOptional(dateField), replica: true},
  unitCost: {schema: makeOptional(decimalField), permission: 'viewCosts'},
  ...LINE_PACK_FIELDS,
  packCost: {schema: makeOptional(decimalField), permission: 'viewCosts'},
  // See receivedCost.js.
  costRemainder: {type: 'amount', permission: 'viewCosts'},
  ...createItemLookups(),
});

export const purchaseOrderRecord = defineRecord({
  ...ORDER_KINDS.purchaseOrder,
  replicaPermission: 'receive',
  fields: {
    number: {schema: makeOptional(documentNumberField), replica: true},
    warehouseId: {schema: idField.optional(), replica: true},
    supplierId: {schema: idField, replica: true},
    supplierName: {lookup: ['supplierId', 'suppliers', 'name'], replica: true},
    status: {replica: true},
    freightAmount: FREIGHT_FIELD,
    paymentDays: PAYMENT_DAYS_FIELD,
    note: {schema: makeOptional(noteField), replica: true},
    lines: {
      schema: createPackLinesField(lineFields.inputSchema, 'qtyOrdered'),
      child: lineFields,
      replica: true,
    },
    totalCost: {isComputed: true, permission: 'viewCosts'},
    createdAt: {type: 'timestamp', replica: true},
  },
});

export const purchaseOrderLineSchema = lineFields.inputSchema;
export const purchaseOrderInputSchema = purchaseOrderRecord.inputSchema;

/** Returns `order` with the status that its received quantities imply. A closed order stays closed. */
export function updateReceiptStatus(order) {
  if (order.status === 'closed') {
    return order;
  }
  if (order.lines.every(line => line.qtyReceived >= line.qtyOrdered)) {
    return {...order, status: 'received'};
  }
  return {
    ...order,
    status: order.lines.some(line => line.qtyReceived > 0) ? 'partial' : 'open',
  };
}

export function calculateTotalCost(lines) {
  return calculateTotal(lines.map(getLinePricing));
}

export function getQtyToReceive(line) {
  return getRemainder(line.qtyOrdered, line.qtyReceived);
}

/** Returns the earliest due date of the `lines` that are not received in full. */
export function getNextDueDate({lines}) {
  return lines
    .flatMap(line => (line.qtyReceived < line.qtyOrdered && line.dueDate) || [])
    .sort()[0];
}
