import {ENTITY_COLUMNS} from '@aisleworks/domain/features/exchange/entities.js';
import {XLSX_MEDIA_TYPE} from '@aisleworks/domain/features/exchange/importOptions.js';
import {MESSAGES} from '@aisleworks/domain/features/exchange/messages.js';
import {isNil, pickBy} from 'es-toolkit';
import {groupRows} from '../batches.js';
import {readCsv} from './readCsv.js';
import TableReader from './TableReader.js';
import {readXlsx} from './xlsx/readXlsx.js';

const SAMPLE_ROW_COUNT = 3;
const TOTALS_LABEL = /^(grand )?(totals?|sum):?$/i;

function isTotalsRow({rowNumber, ...columns}) {
  const values = Object.values(columns).filter(value => value !== null);
  const texts = values.filter(value => typeof value === 'string');
  return values.length > 1 && texts.length === 1 && TOTALS_LABEL.test(texts[0]);
}

async function applyFormat(format, rows, report) {
  const convertedRows = [];
  const getKey = row => row[format.groupColumn] ?? row.rowNumber;
  for await (const group of await groupRows(rows, getKey)) {
    format.convertGroup?.(group);
    for (const row of group) {
      const reason = format.getSkipReason(row, group);
      if (reason) {
        report.skipRow(row, reason);
      } else {
        convertedRows.push(row);
      }
    }
  }
  return convertedRows;
}

/** Resolves ambiguous cells, and leaves out image rows and a last row of totals. */
async function completeRows(reader, delimiter, report) {
  const rows = [];
  let imageRowCount = 0;
  for await (const row of reader.rows) {
    reader.cellParser.resolveAmbiguousCells(row, delimiter);
    const isLast = rows.length > 0 && rows.length === reader.rows.length - 1;
    if (reader.format?.isImageRow?.(row)) {
      imageRowCount += 1;
    } else if (isLast && isTotalsRow(row)) {
      report.skipRow(row, MESSAGES.totalsRow);
    } else {
      rows.push(row);
    }
  }
  return {rows, imageRowCount};
}

/** Returns the file's `layout`, its outside `format` if any, and the `rows` to import. */
export async function readRows({entity, content, mediaType, options}, report) {
  const reader = new TableReader(entity, options, report);
  const readFile = mediaType === XLSX_MEDIA_TYPE ? readXlsx : readCsv;
  const delimiter = await readFile(content, reader);
  reader.finishReading();
  const {format, layout} = reader;
  const completedRows = await completeRows(reader, delimiter, report);
  const rows = format
    ? await applyFormat(format, completedRows.rows, report)
    : completedRows.rows;

  const requiredColumns = Object.keys(
    pickBy(ENTITY_COLUMNS[entity], column => column.isRequired),
  );
  const sampleRows = [];
  for await (const row of rows) {
    for (const column of requiredColumns.filter(name => isNil(row[name]))) {
      report.addError(row, column, MESSAGES.required);
    }
    if (sampleRows.length < SAMPLE_ROW_COUNT) {
      sampleRows.push(row);
    }
  }
  return {...completedRows, layout, format, rows, sampleRows};
}
