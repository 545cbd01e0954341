import {chunk} from 'es-toolkit';
import {billSource} from './billSource.js';
import {invoiceSource} from './invoiceSource.js';
import {journalSource} from './journalSource.js';

export const DOCUMENTS_PER_QUERY = 100;

/**
 * The documents of each family. A header is `{date, amount, lineCount, partnerId, isCredit, hasTax}`, with a
 * signed `amount` before tax. A source has:
 * - `listPending(db, through)`: `{headers, markExported(exportId)}` for what no export has taken, oldest first.
 * - `loadDocuments(db, headers)`: the input of a format's `buildRows`.
 * - Optional: `partnerRepository`, `listDateRange(db, scope, dateRange)`, and `refreshData(db)`, which must
 *   precede `listPending` outside its transaction.
 * - Optional `summarizePending(db)`: the `summarizeHeaders` of all pending documents, without loading them.
 */
export const DOCUMENT_SOURCES = {
  invoices: invoiceSource,
  bills: billSource,
  journal: journalSource,
};

export async function* generateAccountingRows(db, format, headers, options) {
  for (const part of chunk(headers, DOCUMENTS_PER_QUERY)) {
    for (const document of await DOCUMENT_SOURCES[format.family].loadDocuments(
      db,
      part,
    )) {
      yield* format.buildRows(document, options);
    }
  }
}
