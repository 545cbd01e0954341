import {isNil, pick} from 'es-toolkit';
import {addDays} from '../../common/dates.js';
import {subtractDecimals} from '../../common/decimal.js';
import {defineFields, defineRecord} from '../../common/defineRecord.js';
import {calculateTotals} from '../sales/totals.js';

export const INVOICE_KINDS = ['invoice', 'creditNote'];
export const INVOICE_NUMBER_PREFIXES = {invoice: 'INV', creditNote: 'CN'};
export const INVOICE_AMOUNT_FIELDS = [
  'total',
  'freightAmount',
  'taxAmount',
  'grandTotal',
];

const SERIES_NUMBER_PATTERN = new RegExp(
  `^(${Object.values(INVOICE_NUMBER_PREFIXES).join('|')})-\\d+$`,
  'i',
);

const lineFields = defineFields({
  // A credit note's line has the id of the line that it credits.
  id: {},
  itemId: {},
  sku: {},
  description: {},
  uom: {},
  qty: {},
  unitPrice: {},
  packName: {},
  packQty: {},
  packPrice: {},
  grossPrice: {},
  lineDiscountPct: {},
  taxCodeId: {},
  // A credit of an amount. Its `qty` of 1 stands for no goods.
  isAllowance: {type: 'boolean'},
  amount: {},
  netAmount: {},
});

/** An invoice or a credit note. It never changes, so it copies names and amounts. All amounts are positive. */
export const invoiceRecord = defineRecord({
  collection: 'invoices',
  label: 'invoice',
  numberPrefix: INVOICE_NUMBER_PREFIXES.invoice,
  isWarehouseScoped: true,
  fields: {
    kind: {},
    number: {},
    warehouseId: {},
    sourceKey: {},
    sourceType: {},
    sourceId: {},
    sourceNumber: {},
    creditedInvoiceId: {},
    creditedInvoiceNumber: {},
    customerId: {},
    customerName: {},
    customerReference: {},
    billTo: {type: 'json'},
    shipTo: {type: 'json'},
    // The day of the work. `invoiceDate` is later when that day was closed.
    occurredOn: {},
    invoiceDate: {},
    paymentDays: {},
    dueDate: {},
    periodStart: {},
    periodEnd: {},
    note: {},
    discountPct: {},
    // The tax code of the freight.
    taxCodeId: {},
    taxes: {type: 'jsonList'},
    total: {},
    freightAmount: {},
    taxAmount: {},
    grandTotal: {},
    exportId: {},
    lines: {child: lineFields},
  },
});

/** Returns `value`, negated for a credit note. */
export function applyKindSign({kind}, value) {
  return kind === 'creditNote' ? subtractDecimals(0, value) : value;
}

export function getInvoiceDueDate({invoiceDate, paymentDays}) {
  return isNil(paymentDays) ? null : addDays(invoiceDate, paymentDays);
}

export const getOrderSourceKey = orderId => `salesOrder:${orderId}`;
export const getReturnSourceKey = txnId => `return:${txnId}`;
export const getCheckInSourceKey = (txnId, sourceId) =>
  `rentalReturn:${txnId}:${sourceId}`;

/** Returns the lines and amounts of the invoice for a priced `document` (see `calculateTotals`). */
export function calculateInvoiceAmounts(document) {
  const totals = calculateTotals(document);
  const {taxCodeId = null, discountPct = 0} = document;
  return {
    ...pick(totals, [...INVOICE_AMOUNT_FIELDS, 'taxes']),
    taxCodeId,
    discountPct,
    lines: totals.lines
      .filter(line => line.qty > 0)
      .map(line => ({
        ...pick(line, Object.keys(lineFields.fields)),
        description: line.description ?? line.itemName,
        taxCodeId: line.taxCodeId ?? taxCodeId,
      })),
  };
}

/** Returns the invoice of a shipped `order`. It has the order's number, unless a series does or could. */
export function buildOrderInvoice(order, {hasInvoiceSeries}) {
  return {
    ...pick(order, [
      'warehouseId',
      'customerId',
      'customerReference',
      'shipTo',
      'paymentDays',
    ]),
    ...calculateInvoiceAmounts(order),
    number:
      hasInvoiceSeries || SERIES_NUMBER_PATTERN.test(order.number)
        ? null
        : order.number,
    sourceKey: getOrderSourceKey(order.id),
    sourceType: 'salesOrder',
    sourceId: order.id,
    sourceNumber: order.number,
    occurredAt: order.shippedAt,
  };
}
