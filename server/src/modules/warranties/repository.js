import {
  CLAIM_STATUSES,
  soldUnitRecord,
  warrantyClaimRecord,
} from '@aisleworks/domain/features/warranties/claims.js';
import {queryInChunks} from '../../database/bulk.js';
import Repository from '../../records/Repository.js';
import {createEnumSort} from '../../records/sorting.js';
import {getLotKey} from '../ledger/queries/balances.js';

/** `serial` compares exactly, and a search ignores letter case. */
const derivedColumns = {serialText: record => record.serial};

export const warrantyClaimRepository = new Repository(warrantyClaimRecord, {
  children: {lines: {table: 'warranty_claim_lines', parentColumn: 'claimId'}},
  derivedColumns,
  searchColumns: ['number', 'serialText', 'sku', 'itemName', 'customerName'],
  sorts: {
    number: {},
    serial: {},
    itemName: {},
    customerName: {},
    status: createEnumSort('status', CLAIM_STATUSES),
    claimDate: {},
    createdAt: {},
  },
});

/** Writers hold the item's lock, so at most one row of a serial is `withCustomer`. */
export const soldUnitRepository = new Repository(soldUnitRecord, {
  omitsMetadata: true,
  derivedColumns,
  searchColumns: ['serialText', 'sku', 'itemName', 'customerName'],
  sorts: {shippedAt: {}, serial: {}},
});

/** Returns the claims on the serials `stocks`, `[{itemId, lotOrSerial}]`, in all warehouses. */
export function findSerialClaims(db, stocks) {
  return queryInChunks(stocks.map(getLotKey), keys =>
    warrantyClaimRepository.findWhere(db, query =>
      query.whereIn(['itemId', 'serial'], keys),
    ),
  );
}

/** Gives `status` to the units that customers hold of the serials `stocks`. */
export function endOwnerships(trx, stocks, status) {
  return queryInChunks(stocks.map(getLotKey), keys =>
    trx(soldUnitRepository.table)
      .whereIn(['itemId', 'serial'], keys)
      .where({status: 'withCustomer'})
      .update({status}),
  );
}

/** Returns `[{id, checkoutId, dueDate}]`: the fleet units that are still out on the loans of `claims`. */
export function findLoanedUnits(db, claims) {
  return queryInChunks(
    claims
      .filter(claim => claim.checkoutId)
      .map(claim => [claim.loanSerial, claim.checkoutId]),
    keys =>
      db('rental_units')
        .select('id', 'checkoutId', 'dueDate')
        .whereIn(['serial', 'checkoutId'], keys)
        .where({state: 'loaned'}),
  );
}
