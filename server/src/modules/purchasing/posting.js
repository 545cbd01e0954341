import {compact} from 'es-toolkit';
import {supplierRepository} from '../partners/repository.js';
import {binRepository} from '../warehouses/bins/repository.js';
import {purchaseOrderRepository} from './repository.js';

/** Loads the suppliers of deliveries without an order, and the bins to which corrected goods may have moved. */
async function loadRecords(trx, {state, transactions}) {
  const entries = transactions.some(({type}) => type === 'receiptCorrection')
    ? state.list('ledgerEntries')
    : [];
  return {
    suppliers: await supplierRepository.findByIds(
      trx,
      compact(transactions.map(transaction => transaction.supplierId)),
    ),
    bins: await binRepository.findByIds(
      trx,
      compact(entries.map(entry => entry.toBinId)),
    ),
  };
}

export default {repository: purchaseOrderRepository, loadRecords};
