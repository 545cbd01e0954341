import {defineErrors} from '@aisleworks/domain/common/errors.js';
import {createWorkerRunner} from '../../../workers/createWorkerRunner.js';

const RENDER_TIMEOUT_MS = 60_000;

const createRenderError = defineErrors({
  PDF_TIMEOUT: [503, 'The PDF took too long to create. Try again.'],
});

const runWorker = createWorkerRunner(new URL('./worker.js', import.meta.url), {
  queueLimits: {maxQueueLength: 50, maxWaitMs: RENDER_TIMEOUT_MS},
  createTimeoutError: () => createRenderError('PDF_TIMEOUT'),
  // Loading the fonts takes longer than most documents, which tend to be printed in series.
  idleTimeout: 30_000,
  // A thread that blocks in Atomics.wait would not collect its garbage between documents.
  atomics: 'disabled',
  resourceLimits: {maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 1536},
});

function runTask(name, input, options) {
  return runWorker(input, {name, timeoutMs: RENDER_TIMEOUT_MS, ...options});
}

/**
 * Resolves with the PDF of `document` as a Buffer. Layout is synchronous and takes seconds for
 * thousands of rows, so it runs in a worker thread, which `options.signal` and `options.timeoutMs` stop.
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
export async function renderDocument(document, options) {
  return Buffer.from(await runTask('default', document, options));
}

/** Resolves with one PDF in which each of `documents` starts on a new page, with its own page numbers. */
export async function renderDocuments(documents, options) {
  return Buffer.from(await runTask('renderMergedPdf', documents, options));
}

/** Resolves with the characters of `document` that no font covers. */
export function findUnprintableCharacters(document) {
  return runTask('listUnprintableGraphemes', document);
}
