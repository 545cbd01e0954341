import {issueOrDeferDocuments} from './deferral.js';
import {lockInvoicingState} from './invoicingState.js';
import {ORDER_ISSUER} from './postedDocuments.js';
import {loadShipmentCustomers} from './shipmentCustomers.js';

const isInvoiced = ({type, refType, status}) =>
  ORDER_ISSUER.types.includes(type) &&
  refType === 'salesOrder' &&
  status === 'posted';

function buildSource(
  state,
  {storedTransaction: transaction, revisions, original},
) {
  const order = state.get('salesOrders', transaction.refId);
  return {
    transaction,
    order,
    items:
      transaction.type === 'shipment'
        ? order.lines.map(line => state.get('items', line.itemId))
        : null,
    user: revisions[0].user,
    originalNumber: original?.documentNumber,
  };
}

export default {
  async prefetchRecords(trx, {state, transactions}) {
    const customerIds = transactions.flatMap(
      ({type, refId}) =>
        (type === 'shipment' && state.get('salesOrders', refId)?.customerId) ||
        [],
    );
    if (customerIds.length > 0) {
      await Promise.all([
        lockInvoicingState(trx),
        loadShipmentCustomers(trx, customerIds),
      ]);
    }
  },

  writeRecords: (trx, {state, postings}) =>
    issueOrDeferDocuments(
      trx,
      ORDER_ISSUER,
      postings
        .filter(posting => isInvoiced(posting.storedTransaction))
        .map(posting => buildSource(state, posting)),
    ),
};
