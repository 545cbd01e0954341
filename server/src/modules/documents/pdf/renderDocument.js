import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import {Mutex} from 'es-toolkit';

const IDLE_TIMEOUT_MS = 5 * 60_000;

const mutex = new Mutex();
let worker = null;
let idleTimer;

function stopWorker() {
  worker?.terminate();
  worker = null;
}

/**
 * Resolves with the PDF of `document` as a Buffer. Layout is synchronous and takes seconds for
 * thousands of rows, so it runs in a worker thread that starts on first use.
 *
 * A document is plain data, and every value in it is printed as text:
 * - `company`, `title`, `number`, and `barcode`, by default the number.
 * - `addresses`: `[{label, lines}]`, at most two.
 * - `details` and `totals`: `[[label, value]]`. Empty details are omitted.
 * - `tables`: `[{title, columns: [{label, width, alignment}], rows}]`. Columns without a `width` in
 *   points share the rest. A cell is a string, or `[text, ...captions]`.
 * - `note`; `signatures`: the labels of lines to sign on.
 */
export async function renderDocument(document) {
  await mutex.acquire();
  clearTimeout(idleTimer);
  try {
    worker ??= new Worker(new URL('./worker.js', import.meta.url));
    worker.ref();
    worker.postMessage(document);
    const [bytes] = await once(worker, 'message');
    worker.unref();
    idleTimer = setTimeout(stopWorker, IDLE_TIMEOUT_MS).unref();
    return Buffer.from(bytes);
  } catch (error) {
    stopWorker();
    throw error;
  } finally {
    mutex.release();
  }
}
