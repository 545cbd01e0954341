import dayjs from 'dayjs';
import {pick} from 'es-toolkit';
import {addDays} from '../../common/dates.js';
import {
  calculateTotal,
  hasScale,
  MONEY_SCALE,
  prorateDecimal,
  subtractDecimals,
  sumDecimals,
} from '../../common/decimal.js';
import {calculateTotals} from '../sales/totals.js';
import {getDocumentTotal} from './accountingAmounts.js';

const QUICKBOOKS_RATE_SCALE = 7;

function formatDates({date, paymentDays}, options) {
  return [date, addDays(date, paymentDays ?? options.paymentDays)].map(day =>
    dayjs(day).format(options.dateFormat),
  );
}

const describeItem = ({sku, name}) => (sku ? `${name} (${sku})` : name);
const describeLine = (line, {discountPct}) =>
  line.sku
    ? `${line.qty} x ${describeItem(line)} at ${line.unitPrice}${discountPct ? ` less ${discountPct}%` : ''}`
    : line.name;

/** Returns the lines, and one for any freight, each with the `discountPct` that applies and its `netAmount`. */
function listAccountingLines(document) {
  const {lines, freightAmount} = calculateTotals(document);
  return [
    ...lines.map(line => ({...line, discountPct: document.discountPct})),
    ...(freightAmount > 0
      ? [
          {
            name: 'Freight',
            qty: 1,
            unitPrice: freightAmount,
            netAmount: freightAmount,
            discountPct: 0,
          },
        ]
      : []),
  ];
}

function getTaxType({taxCodeId, taxRates}, line) {
  return taxRates?.find(
    rate => rate.taxCodeId === (line.taxCodeId ?? taxCodeId),
  )?.accountingName;
}

/** Xero computes each line's amount itself, so a last line carries the rounding difference. */
function listXeroLines(document) {
  const lines = listAccountingLines(document).map(line => {
    const {discountPct, taxCodeId} = line;
    const amount = calculateTotal([line], discountPct);
    // A price or discount that an import might round to 2 digits goes into the description.
    return hasScale(line.unitPrice, MONEY_SCALE) &&
      hasScale(discountPct, MONEY_SCALE) &&
      amount === calculateTotal([pick(line, ['qty', 'unitPrice'])], discountPct)
      ? {
          amount,
          taxCodeId,
          description: describeItem(line),
          qty: line.qty,
          unitPrice: line.unitPrice,
          discountPct: discountPct || null,
        }
      : {
          amount,
          taxCodeId,
          description: describeLine(line, document),
          qty: 1,
          unitPrice: amount,
        };
  });
  const difference = subtractDecimals(
    getDocumentTotal(document),
    sumDecimals(lines, line => line.amount),
  );
  return difference === 0
    ? lines
    : [...lines, {description: 'Rounding', qty: 1, unitPrice: difference}];
}

export function buildXeroRows(document, options) {
  const {name, email, address} = document.partner;
  const [date, dueDate] = formatDates(document, options);
  return listXeroLines(document).map(line => ({
    '*ContactName': name,
    EmailAddress: email,
    POAddressLine1: address?.line1,
    POAddressLine2: address?.line2,
    POCity: address?.city,
    PORegion: address?.region,
    POPostalCode: address?.postalCode,
    POCountry: address?.country,
    '*InvoiceNumber': document.number,
    Reference: document.reference,
    '*InvoiceDate': date,
    '*DueDate': dueDate,
    '*Description': line.description,
    Description: line.description,
    '*Quantity': line.qty,
    '*UnitAmount': line.unitPrice,
    Discount: line.discountPct,
    '*AccountCode': options.accountCode,
    '*TaxType': getTaxType(document, line) ?? options.taxType,
    Currency: options.currency,
  }));
}

export function buildQuickBooksInvoiceRows(document, options) {
  const [date, dueDate] = formatDates(document, options);
  return listAccountingLines(document).map(line => ({
    '*InvoiceNo': document.number,
    '*Customer': document.partner.name,
    '*InvoiceDate': date,
    '*DueDate': dueDate,
    Memo: document.reference,
    'Item(Product/Service)': options.productName ?? line.sku ?? line.name,
    ItemDescription: describeItem(line),
    ItemQuantity: line.qty,
    ItemRate: prorateDecimal(
      line.netAmount,
      1,
      line.qty,
      QUICKBOOKS_RATE_SCALE,
    ),
    '*ItemAmount': line.netAmount,
  }));
}

export function buildQuickBooksBillRows(document, options) {
  const [date, dueDate] = formatDates(document, options);
  return listAccountingLines(document).map(line => ({
    '*BillNo': document.number,
    '*Supplier': document.partner.name,
    '*BillDate': date,
    '*DueDate': dueDate,
    Memo: document.reference,
    '*Account': options.accountName,
    LineDescription: describeLine(line, document),
    '*LineAmount': line.netAmount,
    Currency: options.currency,
  }));
}
