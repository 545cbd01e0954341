import {defineFields, defineRecord} from '../../common/defineRecord.js';
import {
  dateField,
  idField,
  makeOptional,
  quantityField,
} from '../../common/fields.js';
import {createItemLookups} from '../../common/sharedFields.js';
import {
  createPackLinesField,
  SALES_LINE_FIELDS,
} from '../pricing/pricingFields.js';
import {SALES_TERMS_FIELDS, salesOrderInputSchema} from './salesOrders.js';

export const OPEN_QUOTE_STATUSES = ['draft', 'sent', 'accepted'];
export const QUOTE_STATUSES = [...OPEN_QUOTE_STATUSES, 'rejected', 'converted'];

/** The statuses that allow each action. */
export const QUOTE_ACTIONS = {
  edit: [...OPEN_QUOTE_STATUSES, 'rejected'],
  send: ['draft'],
  accept: ['draft', 'sent'],
  reject: OPEN_QUOTE_STATUSES,
  convert: ['accepted'],
};

const lineFields = defineFields({
  id: {schema: idField.optional()},
  itemId: {schema: idField},
  qty: {schema: makeOptional(quantityField)},
  ...SALES_LINE_FIELDS,
  ...createItemLookups(),
  listPrice: {
    lookup: ['itemId', 'items', 'unitPrice'],
    permission: 'viewPrices',
  },
});

export const quoteRecord = defineRecord({
  collection: 'quotes',
  label: 'quote',
  numberPrefix: 'Q',
  isWarehouseScoped: true,
  fields: {
    number: {},
    revision: {},
    status: {},
    validUntil: {schema: makeOptional(dateField)},
    total: {permission: 'viewPrices'},
    ...SALES_TERMS_FIELDS,
    opportunityId: {},
    opportunityName: {lookup: ['opportunityId', 'opportunities', 'name']},
    opportunityExternalId: {
      lookup: ['opportunityId', 'opportunities', 'externalId'],
    },
    opportunityOwnerId: {lookup: ['opportunityId', 'opportunities', 'ownerId']},
    salesOrderId: {},
    salesOrderNumber: {lookup: ['salesOrderId', 'salesOrders', 'number']},
    lines: {
      schema: createPackLinesField(lineFields.inputSchema, 'qty'),
      child: lineFields,
    },
  },
});

export const quoteLineSchema = lineFields.inputSchema;
export const quoteInputSchema = quoteRecord.inputSchema;

/** The fields of the new sales order that can be given at conversion. */
export const conversionSchema = salesOrderInputSchema.pick({
  customerReference: true,
  dueDate: true,
});

/** Returns true when the customer has not answered by `validUntil`. */
export function isQuoteExpired({status, validUntil}, today) {
  return (
    QUOTE_ACTIONS.accept.includes(status) &&
    Boolean(validUntil) &&
    validUntil < today
  );
}
