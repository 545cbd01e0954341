import dayjs from 'dayjs';
import {pick} from 'es-toolkit';
import {addDays} from '../../common/dates.js';
import {
  calculateTotal,
  hasScale,
  MONEY_SCALE,
  prorateDecimal,
  splitDecimal,
  subtractDecimals,
  sumDecimals,
} from '../../common/decimal.js';

// A document is `{number, reference, date, paymentDays, partner, isCredit, discountPct, freightAmount, taxCodeId,
// taxes, lines}`. A line has `sku`, `name`, `taxCodeId`, `netAmount` and what `getLineValue` reads. Amounts are positive.

const QUICKBOOKS_RATE_SCALE = 7;
/** The import asks which of the company's tax codes each name stands for. */
const QUICKBOOKS_UNTAXED_CODE = 'No tax';

function formatDates({date, paymentDays}, options) {
  return [date, addDays(date, paymentDays ?? options.paymentDays)].map(day =>
    dayjs(day).format(options.dateFormat),
  );
}

const getTaxName = ({tax}) => tax?.accountingName ?? tax?.name;
const describeItem = ({sku, name}) => (sku ? `${name} (${sku})` : name);
const describeLine = (line, {discountPct}) =>
  line.sku
    ? `${line.qty} x ${describeItem(line)} at ${line.unitPrice}${discountPct ? ` less ${discountPct}%` : ''}`
    : line.name;

/** Returns the lines, and one for any freight, each with its `discountPct`, any `tax`, and its share of that as `taxAmount`. */
function listAccountingLines(document) {
  const {discountPct, freightAmount, taxCodeId} = document;
  const lines = document.lines.map(line => ({...line, discountPct}));
  if (freightAmount > 0) {
    lines.push({
      name: 'Freight',
      qty: 1,
      unitPrice: freightAmount,
      netAmount: freightAmount,
      discountPct: 0,
      taxCodeId,
    });
  }
  for (const tax of document.taxes) {
    const taxedLines = lines.filter(line => line.taxCodeId === tax.taxCodeId);
    const weights = taxedLines.map(line => line.netAmount);
    splitDecimal(
      tax.taxAmount,
      weights.some(Boolean) ? weights : weights.map(() => 1),
      tax.scale ?? MONEY_SCALE,
    ).forEach((taxAmount, index) =>
      Object.assign(taxedLines[index], {tax, taxAmount}),
    );
  }
  return lines;
}

/** Xero computes each line's amount itself, so a last line carries the rounding difference. */
function listXeroLines(document) {
  const lines = listAccountingLines(document).map(line => {
    const {discountPct} = line;
    const amount = calculateTotal([line], discountPct);
    // A price or discount that an import might round to 2 digits goes into the description.
    return hasScale(line.unitPrice, MONEY_SCALE) &&
      hasScale(discountPct, MONEY_SCALE) &&
      amount === calculateTotal([pick(line, ['qty', 'unitPrice'])], discountPct)
      ? {
          ...line,
          amount,
          description: describeItem(line),
          discountPct: discountPct || null,
        }
      : {
          ...line,
          amount,
          discountPct: null,
          description: describeLine(line, document),
          qty: 1,
          unitPrice: amount,
        };
  });
  const difference = subtractDecimals(
    sumDecimals(lines, line => line.netAmount),
    sumDecimals(lines, line => line.amount),
  );
  return difference === 0
    ? lines
    : [
        ...lines,
        {description: 'Rounding', qty: 1, unitPrice: difference, taxAmount: 0},
      ];
}

export function buildXeroRows(document, options) {
  const {name, email, address} = document.partner;
  const [date, dueDate] = formatDates(document, options);
  const applySign = amount => (document.isCredit && amount ? -amount : amount);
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
    '*UnitAmount': applySign(line.unitPrice),
    Discount: line.discountPct,
    '*AccountCode': options.accountCode,
    '*TaxType': getTaxName(line) ?? options.taxType,
    TaxAmount: applySign(line.taxAmount),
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
    '*ItemTaxCode': getTaxName(line) ?? QUICKBOOKS_UNTAXED_CODE,
    ItemTaxAmount: line.taxAmount ?? 0,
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
