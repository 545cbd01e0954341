import {union, uniq} from 'es-toolkit';
import {queryInChunks} from '../../database/bulk.js';
import {findTransactionsWithEntries} from '../ledger/transactions.js';
import {addReceivedStock} from './receivedStock.js';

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

function listReversedRefIds(state, transactions) {
  return transactions
    .filter(transaction => transaction.type === 'reversal')
    .map(transaction => state.get('stockTxns', transaction.refId)?.refId);
}

export default {
  /** Loads the shipments that customer returns are valued by, and what purchase orders received. */
  async loadRecords(trx, {state, transactions}) {
    const shipmentIds = await queryInChunks(
      listReturnRefIds(transactions, 'salesOrder'),
      ids =>
        trx('stock_txns')
          .where({type: 'shipment'})
          .whereIn('refId', ids)
          .pluck('id'),
    );
    const purchaseOrders = union(
      listReturnRefIds(transactions, 'purchaseOrder'),
      listReversedRefIds(state, transactions),
    ).flatMap(id => state.get('purchaseOrders', id) ?? []);
    return {
      stockTxns: await findTransactionsWithEntries(trx, shipmentIds),
      purchaseOrders: await addReceivedStock(trx, purchaseOrders),
    };
  },
};
