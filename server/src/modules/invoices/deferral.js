// An issuer, `{types, listItemLines(source), issueDocuments(trx, sources)}`, issues the invoices and credit notes of
// posted transactions of `types`. A source is `{transaction, user, order, items, originalNumber, details}`, where
// `items` are the order's, already locked, and `details` is the issuer's own JSON. The last four are optional.
import {insertRows} from '../../database/bulk.js';
import {lockInvoicingState} from './invoicingState.js';
import {isPauseOpen} from './pauses.js';

/** Issues the documents of `sources`, or during a pause stores the sources for `resumeInvoicing`. */
export async function issueOrDeferDocuments(trx, issuer, sources) {
  if (sources.length === 0) {
    return;
  }
  const {pauses} = await lockInvoicingState(trx);
  if (!pauses.some(isPauseOpen)) {
    await issuer.issueDocuments(trx, sources);
    return;
  }
  await insertRows(
    trx,
    'deferred_invoices',
    sources.map(({transaction, originalNumber, details}) => ({
      txnId: transaction.id,
      originalNumber,
      details: JSON.stringify(details),
    })),
  );
}
