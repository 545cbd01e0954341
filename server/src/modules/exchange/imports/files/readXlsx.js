import {fork} from 'node:child_process';
import {
  createFileError,
  createImportError,
} from '@aisleworks/domain/features/exchange/messages.js';

const PARSER_URL = new URL('./xlsxProcess.js', import.meta.url);
const PARSER_HEAP_MEGABYTES = 192;
const PARSER_TIMEOUT_MS = 60_000;

/**
 * Passes `{sheet, sheets}` to `onWorkbook`, then all rows of that sheet to `onRows` in batches. The
 * sheet is `sheetName`, or else the best visible match for `entity`. The parser is synchronous and
 * allocates every cell up to the last used one, so it runs in a process with a bounded heap.
 */
export function readXlsx(content, {entity, sheetName, onWorkbook, onRows}) {
  const parser = fork(PARSER_URL, {
    execArgv: [`--max-old-space-size=${PARSER_HEAP_MEGABYTES}`],
    serialization: 'advanced',
    stdio: 'ignore',
    timeout: PARSER_TIMEOUT_MS,
  });
  return new Promise((resolve, reject) => {
    parser.on('message', ({workbook, rows, error: fileError}) => {
      try {
        if (fileError) {
          throw createFileError(fileError);
        }
        if (workbook) {
          onWorkbook(workbook);
        } else if (rows.length > 0) {
          onRows(rows);
        } else {
          resolve();
          return;
        }
        parser.send({});
      } catch (error) {
        reject(error);
      }
    });
    parser.on('error', reject);
    parser.on('exit', () => reject(createImportError('WORKBOOK_TOO_LARGE')));
    parser.send({content, entity, sheetName});
  }).finally(() => parser.kill());
}
