import {defineErrors} from '../../common/errors.js';
import {MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT} from '../../common/limits.js';

const MAX_QUOTED_LENGTH = 60;
const SIZE_LIMIT = `${MAX_IMPORT_BYTES / 1024 / 1024} MB`;

export const createImportError = defineErrors({
  IMPORT_CONFLICT: [
    409,
    'Someone changed these records during the import, so nothing was imported. Try again.',
  ],
  FILE_TOO_LARGE: [
    413,
    `The file is larger than ${SIZE_LIMIT}. Split it into smaller files.`,
  ],
  TOO_MANY_ROWS: [
    413,
    `The file has more than ${MAX_IMPORT_ROW_COUNT.toLocaleString('en-US')} rows. Split it into smaller files.`,
  ],
  WORKBOOK_TOO_LARGE: [
    413,
    `The workbook expands to more than ${SIZE_LIMIT}. Save the sheet as CSV UTF-8, or split it.`,
  ],
  INVALID_IMPORT: [422, '{{summary}}'],
  TOO_MANY_IMPORTS: [
    429,
    'The server is busy with other imports, so nothing was imported. Try again in a minute.',
  ],
});

/** Returns the 422 for `errors`: `[{row, column, error}]`, where `row` and `column` may be null. */
export function createInvalidImportError(errors, details) {
  const errorCount = details?.errorCount ?? errors.length;
  const remainder = errorCount > 1 ? ` (${errorCount} problems in all.)` : '';
  return createImportError('INVALID_IMPORT', {
    summary: formatRowError(errors[0]) + remainder,
    errors,
    errorCount,
    ...details,
  });
}

export function createFileError(error, row = null, details) {
  return createInvalidImportError([{row, column: null, error}], details);
}

export function formatRowError({row, column, error}) {
  return row
    ? `Row ${row}${column ? `, column ${column}` : ''}: ${error}`
    : error;
}

function quoteValue(value) {
  const text = String(value);
  return `“${text.slice(0, MAX_QUOTED_LENGTH)}${text.length > MAX_QUOTED_LENGTH ? '…' : ''}”`;
}

function formatAmount(amount) {
  return amount.toLocaleString('en-US', {
    minimumFractionDigits: 2,
    maximumFractionDigits: 4,
  });
}

/** The reasons for which a file or a row is refused or skipped, and the warnings about imported rows. */
export const MESSAGES = {
  wrongEncoding: encoding =>
    `The file is not ${encoding.toUpperCase()} text. Choose its encoding, such as windows-1252 or utf-16le, or save it as “CSV UTF-8” or as XLSX.`,
  markedAsUtf8: 'The file is marked as UTF-8. Choose that encoding.',
  unreadableWorkbook:
    'The file is not a readable XLSX workbook. Save it again as XLSX without a password, or as CSV UTF-8.',
  missingSheet: name =>
    `The workbook has no sheet ${quoteValue(name)} with data.`,
  hiddenSheets: 'Only hidden sheets have data. Unhide the one to import.',
  emptyFile: 'The file is empty.',
  emptyHeaderRow: 'This row is empty, so it cannot hold the column names.',
  unbalancedQuote:
    'A quotation mark is not closed, or has text after it. Inside a quoted value, write it twice ("").',
  rowTooLong: 'This row is too long. Check for an unclosed quotation mark.',
  tooManyColumns: limit => `The file has more than ${limit} columns.`,
  missingColumn: name => `The file has no column ${quoteValue(name)}.`,
  missingRequiredColumn: name =>
    `The file has no column ${quoteValue(name)}. Choose the column that holds it, or one value for the whole file.`,
  repeatedHeader: header =>
    `More than one column is named ${quoteValue(header)}. Rename one, or choose which to use.`,
  extraField:
    'This row has more fields than the header. Put quotation marks around a value that contains the separator.',
  required: 'This is required.',
  spreadsheetError: value =>
    `${quoteValue(value)} is a spreadsheet error, not a value.`,
  controlCharacter: 'This contains an invisible control character. Retype it.',
  corruptedCode: value =>
    `A spreadsheet turned this code into the number ${quoteValue(value)}${/e/i.test(value) ? ' (scientific notation)' : ''}. Format the column as text and enter it again. If the code is right, put an apostrophe before it.`,
  formattedCode: ({number, format}) =>
    `This cell holds ${quoteValue(number)}, which its number format ${quoteValue(format)} may show as a different code. Format the column as text and enter it again.`,
  unexpectedDate:
    'A spreadsheet turned this value into a date. Format the column as text and enter it again.',
  invalidNumber: value => `${quoteValue(value)} is not a number.`,
  otherCurrency: (value, currency) =>
    `${quoteValue(value)} is not a number or an amount in ${currency}.`,
  assumedCurrency: (value, currency) =>
    `Amounts in ${quoteValue(value)} are stored as ${currency}, without conversion.`,
  otherUnit: ({sku, uom}, fileUom) =>
    `${sku} is kept in ${uom}, not in ${quoteValue(fileUom)}. Give this row in ${uom}.`,
  assumedUnit: ({sku, uom}, fileUom) =>
    `${sku} is kept in ${uom}. Quantities in ${quoteValue(fileUom)} are stored as ${uom}, without conversion.`,
  roundedNumber: (value, roundedValue) =>
    `Numbers are rounded to 4 decimals: ${value} becomes ${roundedValue}.`,
  ambiguousNumber: value =>
    `${quoteValue(value)} is ambiguous: the separator could mark decimals or thousands. Choose the decimal separator.`,
  invalidDate: value =>
    `${quoteValue(value)} is not a date. Write it like 2028-03-30.`,
  ambiguousDate: value =>
    `${quoteValue(value)} is ambiguous: the day or the month could come first. Choose the date order, or write it like 2028-03-30.`,
  invalidChoice: choices => `Enter one of: ${choices.join(', ')}.`,
  duplicate: (label, value, row) =>
    `Duplicate ${label}: ${quoteValue(value)} is already in row ${row}.`,
  taken: value => `${quoteValue(value)} is already in use.`,
  unknown: (label, value) => `There is no ${label} ${quoteValue(value)}.`,
  deleted: value => `${quoteValue(value)} has been deleted.`,
  ambiguousName: (label, name) =>
    `More than one ${label} is named ${quoteValue(name)}. Give its external ID.`,
  inconsistent: row =>
    `This differs from row ${row}, which belongs to the same record.`,
  otherWarehouse: number => `${number} belongs to another warehouse.`,
  notEditable: (name, status) =>
    `${name} is ${status} and differs from the file, so it cannot be changed.`,
  finishedOrder: status => `The order is already ${status}.`,
  partlyShipped:
    'Some of this order has shipped. To import the rest, enter the remaining quantities and clear the shipped ones.',
  unknownStatus: status =>
    `The status ${quoteValue(status)} is not known to mean open. Change it to “open” to import this.`,
  discountUnit: discount =>
    `The discount ${discount} could be a percentage or an amount. Choose the discount unit.`,
  discountScope: discount =>
    `The discount ${discount} could apply to this line or to the whole order. Choose the discount scope.`,
  discountOutOfRange: limit => `Enter a discount from 0 to ${limit}.`,
  fractionalDiscount: discount =>
    `The discount ${discount} is read as ${discount}%, which is less than one percent.`,
  netPrices: 'Discounts are taken off the unit prices, which are stored net.',
  totalDiffers: (name, fileTotal, total) =>
    `${name} totals ${formatAmount(fileTotal)} in the file and ${formatAmount(total)} here.`,
  sumDiffers: (header, fileTotal, sum) =>
    `The totals row has ${fileTotal} for ${quoteValue(header)}, but the rows add up to ${sum}.`,
  uncomparedTotal: error => `The file’s total is not compared. ${error}`,
  taxDiffers: (fileTax, tax) =>
    `Tax of ${formatAmount(fileTax)} is not imported${tax > 0 ? `; the tax codes here give ${formatAmount(tax)}` : ''}.`,
  packCountRequired:
    'Give the number of packs in the packCount column. The quantity column counts single units.',
  omittedRows: 'Some of its rows are skipped.',
  refundedOrder: (number, amount) =>
    `${number} has a refund of ${formatAmount(amount)}, and the file does not say for which line. Check what is still to ship.`,
  statusDiffers: (number, status) =>
    `${number} is ${status} here. An import does not close or cancel an order.`,
  notPacked: number =>
    `${number} is not packed. Pack it, then import the file again.`,
  cannotShip: number =>
    `${number} is on hold, or has goods that are on hold or expired.`,
  noCartonLeft: number =>
    `Earlier rows give every carton of ${number} a tracking number.`,
  shipsOrder: 'This order is packed, so the import ships it.',
  stockMoved: qty =>
    `This stock has been moved or counted, and is now ${qty}. Correct it with a count.`,
  otherStock: (sku, stock) =>
    `${sku} already has opening stock that this file does not list: ${stock}. Choose whether to keep or replace the other stock.`,
  otherStockMoved: stock =>
    `The earlier opening stock (${stock}) has been moved or counted, so it cannot be replaced. Correct it with a move or a count.`,
  otherStockRemoved: (sku, stock) =>
    `The earlier opening stock of ${sku} is removed: ${stock}.`,
  costKept: (sku, cost) =>
    `The cost of ${sku} stays ${formatAmount(cost)}, because the item has had other movements.`,
  zeroCost:
    'This stock has a cost of zero, so it adds nothing to the stock value. Give a unit cost here or on the item.',
  refusedRecord: row =>
    `It belongs to the same record as row ${row}, which has a problem.`,
  expiryDiffers:
    'This stock is already recorded with a different expiry date, or none.',
  checkoutDiffers: serial =>
    `${serial} is already in the fleet. Check it out, check it in or extend it in Rentals.`,
  totalsRow: 'This is a totals row.',
  belowTotals: 'It is below the totals, so it is read as the report’s footer.',
  footerRow: 'It has no account, so it is read as the report’s footer.',
  noSku: 'It has no SKU.',
  noTrackingNo: 'It has no tracking number.',
  fulfilledLine: 'This line is already fulfilled.',
  notStockItem: kind => `It is not a stock item (${kind}).`,
};
