import {ENTITY_COLUMNS} from '@aisleworks/domain/exchange/entities.js';
import {XLSX_MEDIA_TYPE} from '@aisleworks/domain/exchange/importOptions.js';
import {MESSAGES} from '@aisleworks/domain/exchange/messages.js';
import {groupRows} from '../batches.js';
import {readCsv} from './readCsv.js';
import {readXlsx} from './readXlsx.js';
import TableReader from './TableReader.js';

const TOTALS_LABEL = /^(grand )?(totals?|sum):?$/i;

function isTotalsRow({rowNumber, ...columns}) {
  const values = Object.values(columns).filter(value => value !== null);
  const texts = values.filter(value => typeof value === 'string');
  return values.length > 1 && texts.length === 1 && TOTALS_LABEL.test(texts[0]);
}

function applyFormat(format, rows, report) {
  const getKey = row => row[format.groupColumn] ?? row.rowNumber;
  for (const group of groupRows(rows, getKey)) {
    format.convertGroup?.(group);
    for (const row of group) {
      const reason = format.getSkipReason(row, group);
      if (reason) {
        report.skipRow(row, reason);
      }
    }
  }
}

/** Returns the file's `layout`, its outside `format` if any, and the `rows` to import. */
export async function readRows({entity, content, mediaType, options}, report) {
  const reader = new TableReader(entity, options, report);
  const readFile = mediaType === XLSX_MEDIA_TYPE ? readXlsx : readCsv;
  reader.finishReading(
    await readFile(content, {entity, onRows: rows => reader.addRows(rows)}),
  );
  const {format, layout} = reader;
  const dataRows = reader.rows.filter(
    row => !row.isMalformed && !format?.isImageRow?.(row),
  );
  if (format) {
    applyFormat(format, dataRows, report);
  } else if (dataRows.length > 1 && isTotalsRow(dataRows.at(-1))) {
    report.skipRow(dataRows.at(-1), MESSAGES.totalsRow);
  }
  const rows = dataRows.filter(row => !report.isSkipped(row));
  for (const [column, {isRequired}] of Object.entries(ENTITY_COLUMNS[entity])) {
    for (const row of isRequired ? rows : []) {
      if ((row[column] ?? null) === null) {
        report.addError(row, column, MESSAGES.required);
      }
    }
  }
  return {
    layout,
    format,
    rows,
    imageRowCount: reader.rows.length - dataRows.length,
  };
}
