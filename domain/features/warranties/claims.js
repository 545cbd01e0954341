import {z} from 'zod';
import {defineFields, defineRecord} from '../../common/defineRecord.js';
import {
  codeField,
  createLinesField,
  dateField,
  idField,
  makeOptional,
  noteField,
} from '../../common/fields.js';
import {ORDER_KINDS} from '../../common/orderKinds.js';
import {createItemLookups} from '../../common/sharedFields.js';
import {stockLineSchema} from '../../ledger/schemas.js';
import {creditAmountField} from '../invoices/creditNotes.js';

/** The endings after which the company keeps the unit. */
export const SETTLED_STATUSES = ['replaced', 'credited'];
export const CLAIM_STATUSES = [
  'open',
  'repaired',
  ...SETTLED_STATUSES,
  'cancelled',
];
export const SOLD_UNIT_STATUSES = [
  'withCustomer',
  'returned',
  'resold',
  ...SETTLED_STATUSES,
];

const CUSTOMER_AND_ORDER_FIELDS = {
  customerId: {replica: false},
  customerName: {lookup: ['customerId', 'customers', 'name'], replica: false},
  salesOrderId: {replica: false},
  orderNumber: {
    lookup: ['salesOrderId', 'salesOrders', 'number'],
    replica: false,
  },
};

/** One delivery of a serial to a customer. A free replacement has the order, invoice and cover of the unit that it replaces. */
export const soldUnitRecord = defineRecord({
  collection: 'soldUnits',
  label: 'sold unit',
  fields: {
    txnId: {},
    warehouseId: {},
    itemId: {},
    ...createItemLookups(),
    serial: {},
    status: {},
    ...CUSTOMER_AND_ORDER_FIELDS,
    orderLineId: {},
    // The `sourceKey` of the invoice that charged for it.
    invoiceKey: {},
    replacedSerial: {},
    shippedAt: {type: 'timestamp'},
    warrantyStart: {},
    // Null until the item has a term.
    warrantyMonths: {},
  },
});

export const warrantyClaimRecord = defineRecord({
  ...ORDER_KINDS.warrantyClaim,
  replicaPermission: 'lookup',
  fields: {
    number: {replica: true},
    warehouseId: {schema: idField.optional(), replica: true},
    status: {defaultValue: 'open', replica: true},
    soldUnitId: {replica: false},
    itemId: {schema: idField, replica: true},
    ...createItemLookups(),
    serial: {schema: codeField, replica: true},
    ...CUSTOMER_AND_ORDER_FIELDS,
    note: {schema: makeOptional(noteField), replica: false},
    storageNote: {schema: makeOptional(codeField), replica: true},
    claimDate: {replica: false},
    warrantyEnd: {replica: false},
    isCovered: {type: 'boolean', replica: false},
    coverReason: {replica: false},
    checkoutId: {replica: false},
    loanSerial: {replica: false},
    resolution: {replica: false},
    replacementSerial: {replica: false},
    carrier: {replica: false},
    trackingNo: {replica: false},
    creditNoteId: {replica: false},
    creditNoteNumber: {
      lookup: ['creditNoteId', 'invoices', 'number'],
      replica: false,
    },
    issuedCost: {defaultValue: 0, permission: 'viewCosts'},
    closedAt: {type: 'timestamp', replica: false},
    lines: {
      child: defineFields({
        itemId: {},
        ...createItemLookups(),
        lotOrSerial: {type: 'optionalCode'},
        qty: {},
      }),
      defaultValue: [],
      replica: false,
    },
  },
});

export const claimInputSchema = warrantyClaimRecord.inputSchema;

export const getClaimSourceKey = claimId => `warrantyClaim:${claimId}`;

export const claimEndingSchema = z.object({
  resolution: makeOptional(noteField),
});

export const claimRepairSchema = claimEndingSchema.extend({
  // A line without `fromBinId` is a service.
  lines: createLinesField(
    stockLineSchema.extend({fromBinId: makeOptional(idField)}),
    0,
  ).default([]),
  labourAmount: makeOptional(creditAmountField),
});

export const replacementDetailsSchema = claimEndingSchema.extend({
  carrier: makeOptional(codeField),
  trackingNo: makeOptional(codeField),
});

export const claimReplacementSchema = replacementDetailsSchema.extend({
  serial: codeField,
});

export const claimCreditSchema = claimEndingSchema.extend({
  amount: makeOptional(creditAmountField.positive()),
});

export const claimLoanSchema = z.object({
  itemId: makeOptional(idField),
  serial: codeField,
  dueDate: dateField,
});

export const claimCoverSchema = z.object({
  isCovered: z.boolean(),
  coverReason: noteField,
});
