import {readFile} from 'node:fs/promises';
import {serialize} from 'node:v8';
import {DomainError} from '@aisleworks/domain/common/errors.js';
import {
  HEADER_SEARCH_ROW_COUNT,
  MAX_COLUMN_COUNT,
  selectSheet,
} from '@aisleworks/domain/features/exchange/columnMapping.js';
import {
  createFileError,
  MESSAGES,
} from '@aisleworks/domain/features/exchange/messages.js';
import {buildFailure} from '../../../../../workers/failures.js';
import {openWorkbook, readSheet} from './workbook.js';

const ROWS_PER_PAGE = 200;

/** Returns the sheets that have data, each with its first `rows`. */
async function listFilledSheets(workbook) {
  const sheets = [];
  for (const sheet of workbook.sheets) {
    const rows = [];
    await readSheet(workbook, sheet, {
      onRow: (rowNumber, cells) => rows.push(cells),
      isDone: () => rows.length >= HEADER_SEARCH_ROW_COUNT,
    });
    if (rows.length > 0) {
      sheets.push({...sheet, rows});
    }
  }
  return sheets;
}

function getSheet(sheets, {entity, sheetName}) {
  const visibleSheets = sheets.filter(({isHidden}) => !isHidden);
  const sheet = sheetName
    ? sheets.find(({name}) => name === sheetName)
    : selectSheet(entity, visibleSheets);
  if (sheet) {
    return sheet;
  }
  if (sheetName) {
    throw createFileError(MESSAGES.missingSheet(sheetName));
  }
  throw createFileError(
    sheets.length > 0 ? MESSAGES.hiddenSheets : MESSAGES.emptyFile,
  );
}

async function readWorkbook({path, ...selection}) {
  const workbook = await openWorkbook(await readFile(path));
  const sheets = await listFilledSheets(workbook);
  const sheet = getSheet(sheets, selection);
  const pages = [];
  const rows = [];
  let columnCount = 0;
  await readSheet(workbook, sheet, {
    onRow(rowNumber, cells) {
      columnCount = Math.max(columnCount, cells.length);
      if (rows.push([rowNumber, cells]) === ROWS_PER_PAGE) {
        pages.push(serialize(rows.splice(0)));
      }
    },
  });
  if (columnCount > MAX_COLUMN_COUNT) {
    throw createFileError(MESSAGES.tooManyColumns(MAX_COLUMN_COUNT));
  }
  return {
    sheetNames: {
      sheet: sheet.name,
      sheets: sheets.map(({name}) => name),
      hiddenSheets: sheets
        .filter(({isHidden}) => isHidden)
        .map(({name}) => name),
    },
    columnCount,
    pages: [...pages, serialize(rows)],
  };
}

/** The task of readXlsx.js. Rows are returned as serialized pages, which the caller decodes between other work. */
export default function runTask(task) {
  return readWorkbook(task).catch(error =>
    buildFailure(
      error instanceof DomainError
        ? error
        : createFileError(MESSAGES.unreadableWorkbook),
    ),
  );
}
