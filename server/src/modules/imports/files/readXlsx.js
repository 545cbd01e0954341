import {fork} from 'node:child_process';
import {
  createFileError,
  createImportError,
  MESSAGES,
} from '@aisleworks/domain/exchange/messages.js';

const PARSER_URL = new URL('./xlsxProcess.js', import.meta.url);
const PARSER_HEAP_MEGABYTES = 192;
const PARSER_TIMEOUT_MS = 60_000;

/**
 * Passes all rows of the workbook's first sheet to `onRows` in batches. The parser is synchronous and
 * allocates every cell up to the last used one, so it runs in a process with a bounded heap.
 */
export function readXlsx(content, {onRows}) {
  const parser = fork(PARSER_URL, {
    execArgv: [`--max-old-space-size=${PARSER_HEAP_MEGABYTES}`],
    serialization: 'advanced',
    stdio: 'ignore',
    timeout: PARSER_TIMEOUT_MS,
  });
  return new Promise((resolve, reject) => {
    parser.on('message', ({rows, isUnreadable}) => {
      try {
        if (isUnreadable) {
          throw createFileError(MESSAGES.unreadableWorkbook);
        }
        if (rows.length === 0) {
          resolve();
          return;
        }
        onRows(rows);
        parser.send({});
      } catch (error) {
        reject(error);
      }
    });
    parser.on('error', reject);
    parser.on('exit', () => reject(createImportError('WORKBOOK_TOO_LARGE')));
    parser.send({content});
  }).finally(() => parser.kill());
}
