import {AMENDING_TYPES} from '@aisleworks/domain/ledger/records.js';
import {union, uniq} from 'es-toolkit';
import {addReceivedStock} from '../ledger/queries/receivedStock.js';
import {
  findOrderTransactions,
  findTransactionsWithEntries,
} from '../ledger/queries/transactions.js';

function listReturnRefIds(transactions, refType) {
  return uniq(
    transactions
      .filter(
        transaction =>
          transaction.type === 'return' && transaction.refType === refType,
      )
      .map(transaction => transaction.refId),
  );
}

function listAmendedRefIds(state, transactions) {
  return transactions
    .filter(transaction => AMENDING_TYPES.includes(transaction.type))
    .map(transaction => state.get('stockTxns', transaction.refId)?.refId);
}

export default {
  /** Loads the shipments that customer returns are valued by, and what purchase orders received. */
  async loadRecords(trx, {state, transactions}) {
    const shipments = await findOrderTransactions(
      trx,
      listReturnRefIds(transactions, 'salesOrder'),
      {type: 'shipment'},
    );
    const purchaseOrders = union(
      listReturnRefIds(transactions, 'purchaseOrder'),
      listAmendedRefIds(state, transactions),
    ).flatMap(id => state.get('purchaseOrders', id) ?? []);
    return {
      stockTxns: await findTransactionsWithEntries(
        trx,
        shipments.map(({id}) => id),
      ),
      purchaseOrders: await addReceivedStock(trx, purchaseOrders),
    };
  },
};
