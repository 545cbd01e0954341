import {ENTITY_COLUMNS} from '@aisleworks/domain/features/exchange/entities.js';
import {XLSX_MEDIA_TYPE} from '@aisleworks/domain/features/exchange/importOptions.js';
import {MESSAGES} from '@aisleworks/domain/features/exchange/messages.js';
import {isNil, partition, pickBy} from 'es-toolkit';
import {generateBatches, groupRows} from '../batches.js';
import {readCsv} from './readCsv.js';
import TableReader from './TableReader.js';
import {skipTotalsRows} from './totalsRow.js';
import {readXlsx} from './xlsx/readXlsx.js';

async function applyFormat(format, rows, report) {
  const getKey = row => row[format.groupColumn] ?? row.rowNumber;
  for await (const groups of generateBatches(await groupRows(rows, getKey))) {
    for (const group of groups) {
      format.convertGroup?.(group);
      for (const row of group) {
        const reason = format.getSkipReason(row, group);
        if (reason) {
          report.skipRow(row, reason);
        }
      }
      if (group.some(row => report.isSkipped(row))) {
        group.forEach(row => Object.assign(row, {hasSkippedRows: true}));
      }
    }
  }
  return rows.filter(row => !report.isSkipped(row));
}

async function checkRequiredColumns(entity, rows, report) {
  const columns = Object.keys(
    pickBy(ENTITY_COLUMNS[entity], column => column.isRequired),
  );
  for await (const batch of generateBatches(rows)) {
    for (const column of columns) {
      const {alternative} = ENTITY_COLUMNS[entity][column];
      for (const row of batch.filter(values =>
        isNil(values[column] ?? values[alternative]),
      )) {
        report.addError(row, column, MESSAGES.required);
      }
    }
  }
}

/**
 * Reads a file into `report`. Returns the `rows` to import; `allRows`, with the skipped and
 * malformed ones; its outside `format`, if any; and its `source` text.
 */
export async function readRows({entity, path, mediaType, options}, report) {
  const reader = new TableReader(entity, options, report);
  const readFile = mediaType === XLSX_MEDIA_TYPE ? readXlsx : readCsv;
  const delimiter = await readFile(path, reader);
  reader.finishReading();
  const {format, cellParser, malformedRows, rows: allRows} = reader;
  const fixedValues = reader.readFixedValues(delimiter);
  for await (const batch of generateBatches(allRows)) {
    for (const row of batch) {
      cellParser.resolveAmbiguousCells(row, delimiter);
      Object.assign(row, fixedValues);
    }
  }
  skipTotalsRows(reader);
  const [imageRows, dataRows] = partition(
    allRows.filter(row => !malformedRows.has(row)),
    row => format?.isImageRow?.(row),
  );
  const rows = format ? await applyFormat(format, dataRows, report) : dataRows;
  await checkRequiredColumns(entity, rows, report);
  return {
    report,
    rows,
    allRows,
    format,
    imageRowCount: imageRows.length,
    source: {...reader.getSource(), delimiter: delimiter?.[0]},
  };
}
