import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {deserialize} from 'node:v8';
import {createImportError} from '@aisleworks/domain/features/exchange/messages.js';
import {once} from 'es-toolkit';
import {Piscina} from 'piscina';

const PARSER_TIMEOUT_MS = 60_000;

const getParserPool = once(
  () =>
    new Piscina({
      filename: new URL('./worker.js', import.meta.url).href,
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: 30_000,
      resourceLimits: {maxOldGenerationSizeMb: 192},
    }),
);

async function runParser(task) {
  const signal = AbortSignal.timeout(PARSER_TIMEOUT_MS);
  try {
    return await getParserPool().run(task, {signal});
  } catch (error) {
    throw signal.aborted || error.code === 'ERR_WORKER_OUT_OF_MEMORY'
      ? createImportError('WORKBOOK_TOO_LARGE')
      : error;
  }
}

/** Passes the sheet `options.sheet`, or else the best visible match for the entity, to the TableReader `reader`. */
export async function readXlsx(content, reader) {
  const {failure, sheetNames, columnCount, pages} = await runParser({
    content,
    entity: reader.entity,
    sheetName: reader.options.sheet,
  });
  if (failure) {
    throw createImportError(failure.code, failure.details);
  }
  reader.setSheetNames(sheetNames);
  for (const page of pages) {
    for (const [rowNumber, cells] of deserialize(page)) {
      // A workbook omits a row's last empty cells, which clear values as other empty cells do.
      cells.length = columnCount;
      reader.addRow(rowNumber, cells);
    }
    await yieldToEventLoop();
  }
}
