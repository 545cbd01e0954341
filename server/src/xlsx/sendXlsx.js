import {serialize} from 'node:v8';
import {generateRowChunks, runExport} from '../exportLimits.js';
import {createWorkerRunner} from '../workers/createWorkerRunner.js';

const writeWorkbook = createWorkerRunner(
  new URL('./worker.js', import.meta.url),
  {idleTimeout: 0},
);

/**
 * Sends `rows`, an async iterable of arrays in the order of `columns` (`[{label, type}]`), as the attachment
 * `fileName` (ASCII, not user input). A string is written as text, never as a formula.
 */
export function sendXlsx(reply, {fileName, columns, rows}) {
  return runExport(reply, async signal => {
    // Passing the rows themselves to the worker would serialize all of them in one step.
    const pages = [];
    for await (const chunk of generateRowChunks(rows)) {
      signal.throwIfAborted();
      pages.push(serialize(chunk));
    }
    const workbook = await writeWorkbook({columns, pages}, {signal});
    return reply
      .type('application/vnd.openxmlformats-officedocument.spreadsheetml.sheet')
      .header('Content-Disposition', `attachment; filename="${fileName}"`)
      .send(Buffer.from(workbook));
  });
}
