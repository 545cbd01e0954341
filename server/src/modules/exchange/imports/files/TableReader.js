import {MAX_IMPORT_ROW_COUNT} from '@aisleworks/domain/common/limits.js';
import CellParser from '@aisleworks/domain/features/exchange/CellParser.js';
import {
  HEADER_SEARCH_ROW_COUNT,
  mapColumns,
  MAX_COLUMN_COUNT,
  scoreHeader,
} from '@aisleworks/domain/features/exchange/columnMapping.js';
import {IMPORT_COLUMNS} from '@aisleworks/domain/features/exchange/entities.js';
import {IMPORT_FORMATS} from '@aisleworks/domain/features/exchange/importFormats.js';
import {
  createFileError,
  createImportError,
  MESSAGES,
} from '@aisleworks/domain/features/exchange/messages.js';
import {keyBy, maxBy, omit} from 'es-toolkit';
import {cleanCell, getCellText, isFilled} from './cells.js';

const MAX_SHEET_ROW_COUNT = 1_048_576;
const MAX_DISPLAY_LENGTH = 100;
const MAX_FOOTER_ROW_COUNT = 6;
const CODE_FENCE = /^(`{3,}|~{3,})\w*$/;

const formatCell = cell => getCellText(cell).slice(0, MAX_DISPLAY_LENGTH);
const formatCells = cells =>
  Array.from(cells.slice(0, MAX_COLUMN_COUNT), formatCell);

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

  /** Those of `rows` whose fields do not line up with the header. They only tell which record is incomplete. */
  malformedRows = new Set();

  /** The cells of the last of `rows`, which may be totals and a footer. */
  trailingCells = [];

  /** The cells of each row, kept only with `options.includeRefusedFile`. */
  cellsByRow = new Map();

  constructor(entity, options, report) {
    this.entity = entity;
    this.options = options;
    this.report = report;
    this.cellParser = new CellParser(options, {
      onError: this.addCellError.bind(this),
      onWarning: report.addWarning.bind(report),
    });
  }

  addCellError(row, column, error, question) {
    if (IMPORT_COLUMNS[this.entity][column]?.isComparedOnly) {
      this.report.addWarning(row, MESSAGES.uncomparedTotal(error), column);
    } else if (!this.malformedRows.has(row)) {
      this.report.addError(row, column, error, question);
    }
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
    if (this.columns) {
      this.addDataRow({rowNumber, cells});
      return;
    }
    if (cells.findLastIndex(isFilled) >= MAX_COLUMN_COUNT) {
      throw createFileError(MESSAGES.tooManyColumns(MAX_COLUMN_COUNT));
    }
    this.leadingRows.push({rowNumber, cells});
    if (
      this.leadingRows.length ===
      HEADER_SEARCH_ROW_COUNT + (this.options.headerRow ?? 0)
    ) {
      this.readLeadingRows();
    }
  }

  finishReading() {
    if (!this.columns) {
      this.readLeadingRows();
    }
  }

  getHeaderRow() {
    const {entity, leadingRows} = this;
    const {headerRow: rowNumber} = this.options;
    const headerRow = rowNumber
      ? leadingRows.find(row => row.rowNumber === rowNumber)
      : maxBy(leadingRows, ({cells}) =>
          scoreHeader(entity, formatCells(cells)),
        );
    if (!headerRow) {
      throw createFileError(
        rowNumber ? MESSAGES.emptyHeaderRow : MESSAGES.emptyFile,
        rowNumber,
      );
    }
    return headerRow;
  }

  readLeadingRows() {
    const {entity, leadingRows, report} = this;
    const headerRow = this.getHeaderRow();
    const dataRows = leadingRows.slice(leadingRows.indexOf(headerRow) + 1);
    const {formatName, headers, mapping, errors} = mapColumns(
      entity,
      formatCells(headerRow.cells),
      this.options,
    );
    this.headerCells = headerRow.cells;
    this.lastHeaderIndex = headerRow.cells.findLastIndex(isFilled);
    this.format = IMPORT_FORMATS[formatName];
    report.skipsConflicts = Boolean(this.format);
    report.layout = {
      ...this.sheetNames,
      format: formatName,
      headerRow: headerRow.rowNumber,
      leadingRows: leadingRows.map(({rowNumber, cells}) => ({
        row: rowNumber,
        text: formatCell(cells.filter(isFilled).map(formatCell).join(', ')),
      })),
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
    report.assertValid();
    this.columns = Object.entries(mapping).map(([name, header]) => ({
      name,
      header,
      index: headers.indexOf(header),
      type:
        IMPORT_COLUMNS[entity][name]?.type ??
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
      cells.length > this.headerCells.length ||
      cells.findLastIndex(isFilled) > this.lastHeaderIndex
    ) {
      this.report.addError(row, null, MESSAGES.extraField);
      this.malformedRows.add(row);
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
    this.trailingCells.push(cells);
    if (this.trailingCells.length > MAX_FOOTER_ROW_COUNT) {
      this.trailingCells.shift();
    }
    if (this.options.includeRefusedFile) {
      this.cellsByRow.set(rowNumber, cells);
    }
  }

  /** Returns the parsed `options.fixedValues`. An invalid one refuses the file, at its header row. */
  readFixedValues(delimiter) {
    const {entity, options, report, cellParser} = this;
    const row = {rowNumber: report.layout.headerRow};
    for (const [column, cell] of Object.entries(options.fixedValues ?? {})) {
      cellParser.parseCell(
        row,
        column,
        IMPORT_COLUMNS[entity][column].type,
        cell,
      );
    }
    cellParser.resolveAmbiguousCells(row, delimiter);
    if (!report.isAccepted(row)) {
      report.assertValid();
    }
    return omit(row, ['rowNumber']);
  }

  /** Returns the file as text: its `headers`, and `getTexts(rowNumber)` for the cells of a row. */
  getSource() {
    const columnsByIndex = keyBy(this.columns, column => column.index);
    const listTexts = cells =>
      Array.from(cells, (cell, index) =>
        getCellText(cell, columnsByIndex[index]?.type),
      );
    return {
      headers: listTexts(this.headerCells),
      getTexts: rowNumber => listTexts(this.cellsByRow.get(rowNumber)),
    };
  }
}
