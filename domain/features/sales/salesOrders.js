import {z} from 'zod';
import {defineFields, defineRecord} from '../../common/defineRecord.js';
import {
  addressField,
  codeField,
  dateField,
  documentNumberField,
  idField,
  makeOptional,
  noteField,
  quantityField,
} from '../../common/fields.js';
import {ORDER_KINDS} from '../../common/orderKinds.js';
import {createItemLookups, STOCK_FIELDS} from '../../common/sharedFields.js';
import {RESERVING_FIELDS} from '../../ledger/reservations.js';
import {
  createPackLinesField,
  DOCUMENT_TAX_FIELDS,
  FREIGHT_FIELD,
  PAYMENT_DAYS_FIELD,
  SALES_LINE_FIELDS,
} from '../pricing/pricingFields.js';
import {discountField} from './discount.js';
import {isStockLine} from './services.js';

export const UNSHIPPED_STATUSES = ['open', 'picking', 'packing', 'packed'];
export const SALES_ORDER_STATUSES = [
  ...UNSHIPPED_STATUSES,
  'shipped',
  'cancelled',
];

/** The statuses that allow each action or transaction type. */
export const SALES_ORDER_ACTIONS = {
  edit: UNSHIPPED_STATUSES,
  // By an import or another system, which cannot see what the warehouse has done.
  replace: ['open'],
  cancel: UNSHIPPED_STATUSES,
  complete: ['open'],
  hold: UNSHIPPED_STATUSES,
  prioritize: UNSHIPPED_STATUSES,
  pick: ['open', 'picking'],
  unpick: ['picking', 'packing', 'cancelled'],
  pack: ['packing'],
  unpack: ['picking', 'packing', 'packed', 'cancelled'],
  shipment: ['packed'],
};

const lineFields = defineFields({
  id: {schema: idField.optional(), replica: true},
  itemId: {schema: idField, replica: true},
  qtyOrdered: {schema: makeOptional(quantityField), replica: true},
  qtyPicked: {replica: true},
  ...SALES_LINE_FIELDS,
  shortReason: {replica: false},
  ...createItemLookups(),
});

/** The fields that a quote and a sales order share, and that conversion carries over. */
export const SALES_TERMS_FIELDS = {
  warehouseId: {schema: idField.optional(), replica: true},
  customerId: {schema: idField, replica: true},
  customerName: {lookup: ['customerId', 'customers', 'name'], replica: true},
  customerReference: {schema: makeOptional(codeField), replica: true},
  shipTo: {schema: makeOptional(addressField), type: 'json', replica: true},
  discountPct: {
    schema: discountField.optional(),
    defaultValue: 0,
    permission: 'viewPrices',
  },
  freightAmount: FREIGHT_FIELD,
  paymentDays: PAYMENT_DAYS_FIELD,
  ...DOCUMENT_TAX_FIELDS,
  note: {schema: makeOptional(noteField), replica: true},
};

export const salesOrderRecord = defineRecord({
  ...ORDER_KINDS.salesOrder,
  replicaPermission: 'fulfil',
  listDemands: ({status, lines}) =>
    UNSHIPPED_STATUSES.includes(status)
      ? lines.filter(isStockLine).map(({itemId, qtyOrdered, qtyPicked}) => ({
          itemId,
          qtyRequired: qtyOrdered,
          qtyTaken: qtyPicked,
        }))
      : [],
  fields: {
    number: {schema: makeOptional(documentNumberField), replica: true},
    externalId: {schema: makeOptional(codeField), replica: false},
    status: {defaultValue: 'open', replica: true},
    ...SALES_TERMS_FIELDS,
    dueDate: {schema: makeOptional(dateField), replica: true},
    shipComplete: {
      schema: z.boolean().optional(),
      type: 'boolean',
      defaultValue: false,
      replica: true,
    },
    isHeld: {type: 'boolean', defaultValue: false, replica: true},
    holdReason: {defaultValue: null, replica: true},
    isPrioritized: {type: 'boolean', defaultValue: false, replica: true},
    ...RESERVING_FIELDS,
    quoteId: {replica: false},
    backorderOfId: {replica: true},
    // What the earlier orders of a backorder's chain shipped: an exact sum before discount, as a string.
    priorValue: {defaultValue: null, permission: 'viewPrices'},
    priorTaxBases: {type: 'json', permission: 'viewPrices'},
    pickerName: {replica: true},
    claimId: {replica: true},
    toteCode: {replica: true},
    carrier: {replica: true},
    trackingNo: {replica: true},
    shippedAt: {type: 'timestamp', replica: true},
    lines: {
      schema: createPackLinesField(lineFields.inputSchema, 'qtyOrdered'),
      child: lineFields,
      replica: true,
    },
    // In the staging bin until the order ships; afterwards, what was shipped.
    pickedStock: {
      child: defineFields({...STOCK_FIELDS, fromBinId: {replica: true}}),
      defaultValue: [],
      replica: true,
    },
    returns: {
      child: defineFields(STOCK_FIELDS),
      defaultValue: [],
      replica: true,
    },
    cartons: {
      child: defineFields({
        id: {replica: true},
        number: {replica: true},
        weightKg: {replica: true},
        trackingNo: {replica: true},
        labelPrinted: {type: 'boolean', replica: true},
        lines: {type: 'json', replica: true},
      }),
      defaultValue: [],
      replica: true,
    },
    total: {isComputed: true, permission: 'viewPrices'},
  },
});

export const salesOrderLineSchema = lineFields.inputSchema;
export const salesOrderInputSchema = salesOrderRecord.inputSchema;
