import {creditReturns} from './creditNotes.js';
import {invoiceShippedOrders} from './service.js';

function listSalesPostings(postings, type) {
  return postings
    .filter(
      ({storedTransaction: transaction}) =>
        transaction.type === type &&
        transaction.refType === 'salesOrder' &&
        transaction.status === 'posted',
    )
    .map(({storedTransaction, revisions}) => ({
      transaction: storedTransaction,
      user: revisions[0].user,
    }));
}

export default {
  async writeRecords(trx, {state, postings}) {
    await invoiceShippedOrders(
      trx,
      listSalesPostings(postings, 'shipment').map(({transaction, user}) => ({
        order: state.get('salesOrders', transaction.refId),
        user,
      })),
    );
    await creditReturns(trx, listSalesPostings(postings, 'return'));
  },
};
