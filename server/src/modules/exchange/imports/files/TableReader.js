import {MAX_IMPORT_ROW_COUNT} from '@aisleworks/domain/common/limits.js';
import CellParser from '@aisleworks/domain/features/exchange/CellParser.js';
import {
  HEADER_SEARCH_ROW_COUNT,
  mapColumns,
  scoreHeader,
} from '@aisleworks/domain/features/exchange/columnMapping.js';
import {ENTITY_COLUMNS} from '@aisleworks/domain/features/exchange/entities.js';
import {IMPORT_FORMATS} from '@aisleworks/domain/features/exchange/importFormats.js';
import {
  createFileError,
  createImportError,
  MESSAGES,
} from '@aisleworks/domain/features/exchange/messages.js';
import {formatCode} from '@aisleworks/domain/features/exchange/numberFormats.js';
import {maxBy} from 'es-toolkit';
import {unescapeFormula} from '../../../../csv/formulaEscaping.js';
import PackedList from '../PackedList.js';

const MAX_COLUMN_COUNT = 500;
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
    return formatCell(formatCode(cell) ?? cell.number);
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
  rows = new PackedList();
  leadingRows = [];
  rowNumber = 0;

  constructor(entity, options, report) {
    this.entity = entity;
    this.options = options;
    this.report = report;
    this.cellParser = new CellParser(options, report.addError.bind(report));
  }

  /** The layout names the `sheet` and all `sheets` when there is a choice. */
  setWorkbook(workbook) {
    this.workbook = workbook.sheets.length > 1 ? workbook : null;
  }

  addRows(cellRows) {
    for (const cells of cellRows.map(row => (isFenceRow(row) ? [] : row))) {
      if (this.layout) {
        this.addDataRow(cells);
      } else if (this.leadingRows.push(cells) === HEADER_SEARCH_ROW_COUNT) {
        this.readLeadingRows();
      }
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
        cells => cells.findLastIndex(isFilled) >= MAX_COLUMN_COUNT,
      )
    ) {
      throw createFileError(MESSAGES.tooManyColumns(MAX_COLUMN_COUNT));
    }
    const formatCells = cells =>
      cells.slice(0, MAX_COLUMN_COUNT).map(formatCell);
    const headerCells = maxBy(
      leadingRows.filter(cells => cells.some(isFilled)),
      cells => scoreHeader(entity, formatCells(cells)),
    );
    if (!headerCells) {
      throw createFileError(MESSAGES.emptyFile);
    }
    this.rowNumber = leadingRows.indexOf(headerCells) + 1;
    this.fieldCount = headerCells.length;
    this.lastHeaderIndex = headerCells.findLastIndex(isFilled);
    const dataRows = leadingRows.slice(this.rowNumber);
    const {formatName, headers, mapping, errors} = mapColumns(
      entity,
      formatCells(headerCells),
      this.options.mapping,
    );
    this.format = IMPORT_FORMATS[formatName];
    this.layout = {
      ...this.workbook,
      format: formatName,
      headerRow: this.rowNumber,
      mapping,
      headers: headers
        .map((name, index) => ({
          name,
          sample: formatCell(
            dataRows.map(cells => cells[index]).find(isFilled),
          ),
        }))
        .filter(header => header.name),
    };
    for (const {column, error} of errors) {
      report.addError({rowNumber: this.rowNumber}, column, error);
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
    this.addRows(dataRows);
  }

  addDataRow(cells) {
    this.rowNumber += 1;
    const lastFilledIndex = cells.findLastIndex(isFilled);
    if (lastFilledIndex < 0 && this.rowNumber <= MAX_SHEET_ROW_COUNT) {
      return;
    }
    if (this.rows.length === MAX_IMPORT_ROW_COUNT || lastFilledIndex < 0) {
      throw createImportError('TOO_MANY_ROWS');
    }
    const row = {rowNumber: this.rowNumber};

    if (
      cells.length > this.fieldCount ||
      lastFilledIndex > this.lastHeaderIndex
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
