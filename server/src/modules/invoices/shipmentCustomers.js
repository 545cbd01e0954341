import {selectByKeys} from '../../database/bulk.js';
import {createTransactionLoader} from '../../database/transactionStates.js';
import {readRow} from '../../records/rows.js';

/** Loads what a shipped order's invoice and e-mail need of its customer. */
export const loadShipmentCustomers = createTransactionLoader(
  async (trx, ids) => {
    const rows = await selectByKeys(
      trx,
      'SELECT id, name, address, email, emailsShipments FROM customers WHERE id IN (?)',
      ids,
    );
    return rows.map(row => readRow(row, {address: 'json'}));
  },
);
