import {deserialize} from 'node:v8';
import {createImportError} from '@aisleworks/domain/features/exchange/messages.js';
import {createWorkerRunner} from '../../../../../workers/createWorkerRunner.js';
import {yieldToDevices} from '../../../../../yieldToDevices.js';

const PARSER_TIMEOUT_MS = 60_000;

const createSizeError = () => createImportError('WORKBOOK_TOO_LARGE');

const runWorker = createWorkerRunner(new URL('./worker.js', import.meta.url), {
  createTimeoutError: createSizeError,
  // The import that follows needs the parser's memory.
  idleTimeout: 500,
  resourceLimits: {maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 192},
});

function runParser(task) {
  return runWorker(task, {timeoutMs: PARSER_TIMEOUT_MS}).catch(error => {
    throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? createSizeError() : error;
  });
}

/** Passes the sheet `options.sheet`, or else the best visible match for the entity, to the TableReader `reader`. */
export async function readXlsx(path, reader) {
  const {sheetNames, columnCount, pages} = await runParser({
    path,
    entity: reader.entity,
    sheetName: reader.options.sheet,
  });
  reader.setSheetNames(sheetNames);
  while (pages.length > 0) {
    for (const [rowNumber, cells] of deserialize(pages.shift())) {
      // A workbook omits a row's last empty cells, which clear values as other empty cells do.
      cells.length = columnCount;
      reader.addRow(rowNumber, cells);
    }
    await yieldToDevices();
  }
}
