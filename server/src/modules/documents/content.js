import {getAddressLines} from '@aisleworks/domain/common/address.js';
import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {addDecimals} from '@aisleworks/domain/common/decimal.js';
import {
  formatDate,
  formatMoney,
  formatQty,
  formatUnitPrice,
  getMoneyScale,
} from '@aisleworks/domain/common/format.js';
import {
  formatLineQty,
  formatPriceUnit,
} from '@aisleworks/domain/common/packs.js';
import {
  calculateTotals,
  formatTaxRate,
  listTotalRows,
} from '@aisleworks/domain/features/sales/totals.js';
import {isEqual, isNotNil} from 'es-toolkit';

// Parts that several documents share. A document builder receives `{db, company, warehouse}` and its
// record, and returns the data that pdf/renderDocument.js describes.

/** The width of a digit in points. pdfmake splits a number that is wider than its column. */
const NUMBER_CHARACTER_WIDTH = 5.4;

export const POSITION_COLUMN = {label: '#', width: 24};
export const ITEM_COLUMN = {label: 'Item'};

export function createNumberColumn(label, width = 70) {
  return {label, width, alignment: 'right'};
}

export function buildItemCell({itemName, sku}) {
  return [itemName, sku];
}

export function formatWarehouseDate({warehouse}, timestamp) {
  return timestamp && formatDate(getDateInZone(timestamp, warehouse.timeZone));
}

export function buildAddress(label, name, address) {
  return {
    label,
    lines: [name, ...getAddressLines(address).filter(line => line !== name)],
  };
}

export function buildBillingAddresses({customerName, billTo, shipTo}) {
  const billingAddress = buildAddress('Customer', customerName, billTo);
  const shippingAddress = buildAddress('Ship to', customerName, shipTo);
  return shipTo && !isEqual(billingAddress.lines, shippingAddress.lines)
    ? [billingAddress, shippingAddress]
    : [billingAddress];
}

/** Returns a quantity column that is wide enough for the packs of `lines`. */
export function createLineQtyColumn(label, lines) {
  return createNumberColumn(
    label,
    lines.some(line => line.packQty) ? 92 : undefined,
  );
}

export function buildPaymentDetail({paymentDays}) {
  return [
    'Payment terms',
    isNotNil(paymentDays) &&
      (paymentDays > 0 ? `Net ${paymentDays}` : 'Due on receipt'),
  ];
}

/** Returns the `tables` and `totals` of a priced document (see `calculateTotals`), without the lines that charge no quantity. */
export function buildPricedLines(
  {company},
  document,
  totals = calculateTotals(document),
) {
  const lines = totals.lines.filter(line => line.qty > 0);
  const formatAmount = amount => formatMoney(amount, company.currency);
  const formatPrice = line =>
    formatUnitPrice(line.packPrice ?? line.unitPrice, company.currency);
  const rows = lines.map((line, index) => [
    String(index + 1),
    [
      ...buildItemCell(line),
      line.isAllowance && 'Price reduction',
      line.dueDate && `Due ${formatDate(line.dueDate)}`,
      line.lineDiscountPct &&
        `${formatQty(line.lineDiscountPct)}% off ${formatUnitPrice(line.grossPrice, company.currency)}`,
    ],
    formatLineQty(line.qty, line),
    line.packQty
      ? [formatPrice(line), `per ${formatPriceUnit(line)}`]
      : formatPrice(line),
    formatAmount(line.amount),
  ]);
  const getColumnWidth = (formatLine, minWidth) =>
    Math.max(
      minWidth,
      ...lines.map(line => formatLine(line).length * NUMBER_CHARACTER_WIDTH),
    );
  const columns = [
    POSITION_COLUMN,
    ITEM_COLUMN,
    createLineQtyColumn('Quantity', lines),
    createNumberColumn('Unit price', getColumnWidth(formatPrice, 70)),
    createNumberColumn(
      'Amount',
      getColumnWidth(line => formatAmount(line.amount), 84),
    ),
  ];
  const labels = {
    subtotal: 'Subtotal',
    discount: `Discount ${formatQty(document.discountPct ?? 0)}%`,
    rounding: 'Rounding',
    freight: 'Freight',
    totalBeforeTax: 'Total before tax',
    grandTotal: 'Total',
  };
  const describeTax = tax =>
    tax.taxableAmount === addDecimals(totals.total, totals.freightAmount)
      ? formatTaxRate(tax)
      : `${formatTaxRate(tax)} on ${formatAmount(tax.taxableAmount)}`;
  return {
    tables: [{columns, rows}],
    totals: listTotalRows(totals, getMoneyScale(company.currency)).map(
      ({kind, amount, tax}) => [
        tax ? describeTax(tax) : labels[kind],
        formatAmount(amount),
      ],
    ),
  };
}
