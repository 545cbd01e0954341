import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import {defineErrors} from '@aisleworks/domain/common/errors.js';
import {Mutex} from 'es-toolkit';

const IDLE_TIMEOUT_MS = 5 * 60_000;
const RENDER_TIMEOUT_MS = 60_000;

// V8 keeps more garbage under higher limits, and by default derives them from the machine's memory.
const SHARED_WORKER_LIMITS = {
  maxYoungGenerationSizeMb: 3,
  maxOldGenerationSizeMb: 256,
};
const TEMPORARY_WORKER_LIMITS = {
  maxYoungGenerationSizeMb: 6,
  maxOldGenerationSizeMb: 1536,
};
const MAX_SHORT_JSON_LENGTH = 50_000;

const createRenderError = defineErrors({
  PDF_TIMEOUT: [503, 'The PDF took too long to create. Try again.'],
});

const mutex = new Mutex();
let worker = null;
let idleTimer;

function stopWorker() {
  worker?.terminate();
  worker = null;
}

async function renderInWorker(document, resourceLimits, signal) {
  worker ??= new Worker(new URL('./worker.js', import.meta.url), {
    resourceLimits,
  });
  worker.ref();
  worker.postMessage(document);
  const [bytes] = await once(worker, 'message', {signal});
  worker.unref();
  return Buffer.from(bytes);
}

async function renderInSmallestWorker(document, signal) {
  if (JSON.stringify(document).length <= MAX_SHORT_JSON_LENGTH) {
    try {
      return await renderInWorker(document, SHARED_WORKER_LIMITS, signal);
    } catch (error) {
      // The length of a document does not bound the memory of its layout.
      if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') {
        throw error;
      }
    }
  }
  stopWorker();
  return renderInWorker(document, TEMPORARY_WORKER_LIMITS, signal).finally(
    stopWorker,
  );
}

/**
 * Resolves with the PDF of `document` as a Buffer. Layout is synchronous and takes seconds for
 * thousands of rows, so it runs in a worker thread. Short documents share one, and a long document
 * gets its own. After `timeoutMs`, not counting the wait for earlier documents, it is terminated.
 *
 * A document is plain data, and every value in it is printed as text:
 * - `company`, `title`, `number`, and `barcode`, by default the number.
 * - `addresses`: `[{label, lines}]`, at most two.
 * - `details` and `totals`: `[[label, value]]`. Empty details are omitted.
 * - `tables`: `[{title, columns: [{label, width, alignment}], rows}]`. Columns without a `width` in
 *   points share the rest. A cell is a string, or `[text, ...captions]`.
 * - `note`; `signatures`: the labels of lines to sign on.
 */
export async function renderDocument(
  document,
  {timeoutMs = RENDER_TIMEOUT_MS} = {},
) {
  await mutex.acquire();
  clearTimeout(idleTimer);
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    return await renderInSmallestWorker(document, signal);
  } catch (error) {
    stopWorker();
    throw signal.aborted ? createRenderError('PDF_TIMEOUT') : error;
  } finally {
    idleTimer = setTimeout(stopWorker, IDLE_TIMEOUT_MS).unref();
    mutex.release();
  }
}
