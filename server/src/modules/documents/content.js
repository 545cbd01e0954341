import {getAddressLines} from '@aisleworks/domain/common/address.js';
import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {calculateTotal} from '@aisleworks/domain/common/decimal.js';
import {
  formatDate,
  formatMoney,
  formatQty,
  formatUnitPrice,
} from '@aisleworks/domain/common/format.js';
import {
  calculateTotals,
  listTotalBreakdown,
} from '@aisleworks/domain/features/sales/totals.js';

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

export function formatLineQty(qty, {uom}) {
  return `${formatQty(qty)} ${uom}`;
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

/** Returns the `tables` and `totals` of `lines`, each with `qty` and `unitPrice`, under their document's terms. */
export function buildPricedLines(
  {company},
  lines,
  {discountPct = 0, priorValue} = {},
) {
  const document = {lines, discountPct, priorValue};
  const formatAmount = amount => formatMoney(amount, company.currency);
  const rows = lines.map((line, index) => [
    String(index + 1),
    [...buildItemCell(line), line.dueDate && `Due ${formatDate(line.dueDate)}`],
    formatLineQty(line.qty, line),
    formatUnitPrice(line.unitPrice, company.currency),
    formatAmount(calculateTotal([line])),
  ]);
  const getColumnWidth = (columnIndex, minWidth) =>
    Math.max(
      minWidth,
      ...rows.map(row => row[columnIndex].length * NUMBER_CHARACTER_WIDTH),
    );
  const columns = [
    POSITION_COLUMN,
    ITEM_COLUMN,
    createNumberColumn('Quantity'),
    createNumberColumn('Unit price', getColumnWidth(3, 70)),
    createNumberColumn('Amount', getColumnWidth(4, 84)),
  ];
  const labels = {
    subtotal: 'Subtotal',
    discount: `Discount ${formatQty(discountPct)}%`,
    rounding: 'Rounding',
  };
  return {
    tables: [{columns, rows}],
    totals: [
      ...listTotalBreakdown(document).map(({kind, amount}) => [
        labels[kind],
        formatAmount(amount),
      ]),
      ['Total before tax', formatAmount(calculateTotals(document).total)],
    ],
  };
}
