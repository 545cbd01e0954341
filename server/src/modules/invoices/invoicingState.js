import {memoizeByTransaction} from '../../database/transactionStates.js';
import {lockCompany} from '../company/repository.js';
import {getFirstOpenDate} from '../rollups/closedPeriods.js';
import {listWarehouseScopes} from '../warehouses/scope.js';
import {listPauses} from './pauses.js';

/**
 * Resolves with the `{pauses, company, firstOpenDate, scopes}` that every invoice and credit note depends on.
 * No other transaction changes the first three until this one ends, which must lock its documents' items, and
 * make its own changes to them, before the first call.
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
