import {MAX_IMPORT_ROW_COUNT} from '@aisleworks/domain/common/limits.js';
import CellParser from '@aisleworks/domain/features/exchange/CellParser.js';
import {
  HEADER_SEARCH_ROW_COUNT,
  mapColumns,
  MAX_COLUMN_COUNT,
  scoreHeader,
} from '@aisleworks/domain/features/exchange/columnMapping.js';
import {ENTITY_COLUMNS} from '@aisleworks/domain/features/exchange/entities.js';
import {IMPORT_FORMATS} from '@aisleworks/domain/features/exchange/importFormats.js';
import {
  createFileError,
  createImportError,
  MESSAGES,
} from '@aisleworks/domain/features/exchange/messages.js';
import {maxBy} from 'es-toolkit';
import {unescapeFormula} from '../../../../csv/formulaEscaping.js';

const MAX_SHEET_ROW_COUNT = 1_048_576;
const MAX_DISPLAY_LENGTH = 100;
const CODE_FENCE = /^(`{3,}|~{3,})\w*$/;

function cleanCell(cell) {
  return typeof cell === 'number' || cell instanceof Date || cell?.format
    ? cell
    : unescapeFormula(String(cell ?? '').trim());
}

function formatCell(cell) {
  if (cell?.format) {
    return formatCell(cell.text ?? cell.number);
  }
  const text =
    cell instanceof Date ? cell.toJSON()?.slice(0, 10) : cleanCell(cell);
  return String(text).slice(0, MAX_DISPLAY_LENGTH);
}

const isFilled = cell => cleanCell(cell) !== '';

/** A table that was copied from a chat or a Markdown page is enclosed in code fences. */
function isFenceRow(cells) {
  return (
    CODE_FENCE.test(cleanCell(cells[0])) && cells.findLastIndex(isFilled) === 0
  );
}

/**
 * Finds a sheet's header and converts the rows below it to `rows`: `{rowNumber, [column]: value}`.
 * A value is undefined when the file lacks the column, and null when the cell is empty. In an
 * outside product's export an empty cell is undefined too, so that it never erases a stored value.
 */
export default class TableReader {
  rows = [];
  leadingRows = [];

  constructor(entity, options, report) {
    this.entity = entity;
    this.options = options;
    this.report = report;
    this.cellParser = new CellParser(options, report.addError.bind(report));
  }

  /** The layout names the `sheet` and all `sheets` when there is a choice. */
  setSheetNames(sheetNames) {
    this.sheetNames = sheetNames.sheets.length > 1 ? sheetNames : null;
  }

  addRow(rowNumber, cells) {
    if (rowNumber > MAX_SHEET_ROW_COUNT) {
      throw createImportError('TOO_MANY_ROWS');
    }
    if (!cells.some(isFilled) || isFenceRow(cells)) {
      return;
    }
    if (this.layout) {
      this.addDataRow({rowNumber, cells});
    } else if (
      this.leadingRows.push({rowNumber, cells}) === HEADER_SEARCH_ROW_COUNT
    ) {
      this.readLeadingRows();
    }
  }

  finishReading() {
    if (!this.layout) {
      this.readLeadingRows();
    }
  }

  readLeadingRows() {
    const {entity, leadingRows, report} = this;
    if (
      leadingRows.some(
        ({cells}) => cells.findLastIndex(isFilled) >= MAX_COLUMN_COUNT,
      )
    ) {
      throw createFileError(MESSAGES.tooManyColumns(MAX_COLUMN_COUNT));
    }
    const formatCells = cells =>
      Array.from(cells.slice(0, MAX_COLUMN_COUNT), formatCell);
    const headerRow = maxBy(leadingRows, ({cells}) =>
      scoreHeader(entity, formatCells(cells)),
    );
    if (!headerRow) {
      throw createFileError(MESSAGES.emptyFile);
    }
    const headerCells = headerRow.cells;
    this.fieldCount = headerCells.length;
    this.lastHeaderIndex = headerCells.findLastIndex(isFilled);
    const dataRows = leadingRows.slice(leadingRows.indexOf(headerRow) + 1);
    const {formatName, headers, mapping, errors} = mapColumns(
      entity,
      formatCells(headerCells),
      this.options.mapping,
    );
    this.format = IMPORT_FORMATS[formatName];
    this.layout = {
      ...this.sheetNames,
      format: formatName,
      headerRow: headerRow.rowNumber,
      mapping,
      headers: headers
        .map((name, index) => ({
          name,
          sample: formatCell(
            dataRows.map(({cells}) => cells[index]).find(isFilled),
          ),
        }))
        .filter(header => header.name),
    };
    for (const {column, error} of errors) {
      report.addError(headerRow, column, error);
    }
    report.assertValid(this.layout);
    this.columns = Object.entries(mapping).map(([name, header]) => ({
      name,
      index: headers.indexOf(header),
      type:
        ENTITY_COLUMNS[entity][name]?.type ??
        this.format.extraColumnTypes?.[name] ??
        'text',
    }));
    dataRows.forEach(row => this.addDataRow(row));
  }

  addDataRow({rowNumber, cells}) {
    if (this.rows.length === MAX_IMPORT_ROW_COUNT) {
      throw createImportError('TOO_MANY_ROWS');
    }
    const row = {rowNumber};
    if (
      cells.length > this.fieldCount ||
      cells.findLastIndex(isFilled) > this.lastHeaderIndex
    ) {
      this.report.addError(row, null, MESSAGES.extraField);
      return;
    }
    for (const {name, index, type} of this.columns) {
      const cell = cleanCell(cells[index]);
      if (cell !== '') {
        this.cellParser.parseCell(row, name, type, cell);
      } else if (!this.format && index < cells.length) {
        row[name] = null;
      }
    }
    this.rows.push(row);
  }
}
