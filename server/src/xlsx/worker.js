import {deserialize} from 'node:v8';
import {clamp} from 'es-toolkit';
import writeExcelFile from 'write-excel-file/node';

const DATE_FORMATS = {date: 'yyyy-mm-dd', timestamp: 'yyyy-mm-dd hh:mm'};
const MEASURED_ROW_COUNT = 200;

/** A price shows up to 4 fraction digits, and any other amount those of the currency. */
function getMoneyFormat(type, fractionDigitCount) {
  return type === 'price'
    ? '#,##0.00##'
    : `#,##${(0).toFixed(fractionDigitCount)}`;
}

function buildCell(value, {type, fractionDigitCount}) {
  const format = DATE_FORMATS[type];
  // The library writes a Date's UTC fields, and `value` is already local time.
  const date = format && value && new Date(`${value}Z`);
  if (date && !Number.isNaN(date.getTime())) {
    return {value: date, format};
  }
  return ['money', 'price'].includes(type) && typeof value === 'number'
    ? {value, format: getMoneyFormat(type, fractionDigitCount)}
    : value;
}

function measureColumn({label}, index, rows) {
  const lengths = rows
    .slice(0, MEASURED_ROW_COUNT)
    .map(row => String(row[index] ?? '').length);
  return {width: clamp(Math.max(label.length, ...lengths) + 3, 12, 60)};
}

export default function writeWorkbook({columns, pages}) {
  const rows = pages.flatMap(page => deserialize(page));
  return writeExcelFile(
    [
      columns.map(({label}) => ({value: label, fontWeight: 'bold'})),
      ...rows.map(row =>
        row.map((value, index) => buildCell(value, columns[index])),
      ),
    ],
    {
      columns: columns.map((column, index) =>
        measureColumn(column, index, rows),
      ),
      stickyRowsCount: 1,
    },
  ).toBuffer();
}
