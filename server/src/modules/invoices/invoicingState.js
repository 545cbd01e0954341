import {memoizeByTransaction} from '../../database/transactionStates.js';
import {getFirstOpenDate, lockCompany} from '../rollups/closedPeriods.js';
import {listWarehouseScopes} from '../warehouses/scope.js';
import {listPauses} from './pauses.js';

/**
 * Resolves with the `{pauses, company, firstOpenDate, scopes}` that every invoice and credit note depends on.
 * The first three stay as they are until the transaction ends. Its documents' items must be locked first.
 */
export const lockInvoicingState = memoizeByTransaction(async trx => {
  const [pauses, company, firstOpenDate, scopes] = await Promise.all([
    listPauses(trx),
    lockCompany(trx),
    getFirstOpenDate(trx),
    listWarehouseScopes(trx),
  ]);
  return {pauses, company, firstOpenDate, scopes};
});
