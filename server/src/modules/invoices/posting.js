import {issueOrDeferDocuments} from './deferral.js';
import {ORDER_ISSUER} from './postedDocuments.js';

const isInvoiced = ({type, refType, status}) =>
  ORDER_ISSUER.types.includes(type) &&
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
    await issueOrDeferDocuments(trx, ORDER_ISSUER, sources);
  },
};
