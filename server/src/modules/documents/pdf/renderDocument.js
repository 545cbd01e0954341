import {defineErrors} from '@aisleworks/domain/common/errors.js';
import {Mutex} from 'es-toolkit';
import {Piscina} from 'piscina';

const RENDER_TIMEOUT_MS = 60_000;

const createRenderError = defineErrors({
  PDF_TIMEOUT: [503, 'The PDF took too long to create. Try again.'],
});

const pool = new Piscina({
  filename: new URL('./worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 5 * 60_000,
  // A thread that blocks in Atomics.wait would not collect its garbage between documents.
  atomics: 'disabled',
  resourceLimits: {maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 1536},
});

// Tasks wait here instead of in the pool, so that a slow document does not use up their timeout.
const mutex = new Mutex();

async function runTask(name, document, timeoutMs = RENDER_TIMEOUT_MS) {
  await mutex.acquire();
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    return await pool.run(document, {name, signal});
  } catch (error) {
    throw signal.aborted ? createRenderError('PDF_TIMEOUT') : error;
  } finally {
    mutex.release();
  }
}

/**
 * Resolves with the PDF of `document` as a Buffer. Layout is synchronous and takes seconds for
 * thousands of rows, so it runs in a worker thread, which is replaced after `timeoutMs`.
 *
 * A document is plain data, and every value in it is printed as text:
 * - `company`, `title`, `number`, and `barcode`, by default the number.
 * - `logo`: the one exception, a JPEG or PNG data URL.
 * - `addresses`: `[{label, lines}]`, at most two.
 * - `details` and `totals`: `[[label, value]]`. Empty details are omitted.
 * - `tables`: `[{title, columns: [{label, width, alignment}], rows}]`. Columns without a `width` in
 *   points share the rest. A cell is a string, or `[text, ...captions]`.
 * - `note`; `signatures`: the labels of lines to sign on.
 */
export async function renderDocument(document, {timeoutMs} = {}) {
  return Buffer.from(await runTask('default', document, timeoutMs));
}

/** Resolves with one PDF in which each of `documents` starts on a new page, with its own page numbers. */
export async function renderDocuments(documents) {
  return Buffer.from(await runTask('renderMergedPdf', documents));
}

/** Resolves with the characters of `document` that no font covers. */
export function findUnprintableCharacters(document) {
  return runTask('listUnprintableGraphemes', document);
}
