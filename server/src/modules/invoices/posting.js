import {insertRows} from '../../database/bulk.js';
import {isPauseOpen, listPauses} from './pauses.js';
import {issuePostedDocuments} from './postedDocuments.js';

const isInvoiced = ({type, refType, status}) =>
  ['shipment', 'return'].includes(type) &&
  refType === 'salesOrder' &&
  status === 'posted';

export default {
  async writeRecords(trx, {state, postings}) {
    const sources = postings
      .filter(posting => isInvoiced(posting.storedTransaction))
      .map(({storedTransaction: transaction, revisions, original}) => ({
        transaction,
        order: state.get('salesOrders', transaction.refId),
        user: revisions[0].user,
        originalNumber: original?.documentNumber,
      }));
    if (sources.length === 0) {
      return;
    }
    if ((await listPauses(trx)).some(isPauseOpen)) {
      await insertRows(
        trx,
        'deferred_invoices',
        sources.map(({transaction, originalNumber}) => ({
          txnId: transaction.id,
          originalNumber,
        })),
      );
    } else {
      await issuePostedDocuments(trx, sources);
    }
  },
};
