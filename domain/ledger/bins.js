import {memoize} from 'es-toolkit';
import {getNaturalSortKey} from '../common/codes.js';
import {createStockError} from './errors.js';

/** The code of the bin that every warehouse has for each kind other than `storage`. */
export const SYSTEM_BIN_CODES = {
  receiving: 'RECEIVING',
  staging: 'STAGING',
  quarantine: 'QUARANTINE',
  atCustomer: 'AT-CUSTOMER',
};

/**
 * Holds the stock of all transfer orders that is between warehouses. It belongs to no warehouse, so no
 * warehouse's lists, sums or replicas contain it or its balances. The first transfer order stores its row.
 */
export const TRANSIT_BIN = {
  id: '00000000-0000-8000-8000-000000000001',
  warehouseId: null,
  kind: 'transit',
  code: 'IN-TRANSIT',
};

export const BIN_KINDS = [
  'storage',
  ...Object.keys(SYSTEM_BIN_CODES),
  'transit',
];

/** Kinds whose stock can be picked, issued or checked out. */
export const PICKABLE_BIN_KINDS = ['storage', 'receiving'];

/** Kinds that users can count, adjust and move stock into or out of. */
export const MANUAL_BIN_KINDS = [...PICKABLE_BIN_KINDS, 'quarantine'];

/** A storage bin is a pick face, or bulk storage that replenishes the pick faces. */
export const BIN_USAGES = ['pick', 'bulk'];

export function isBulkBin({kind, usage}) {
  return kind === 'storage' && usage === 'bulk';
}

export function getSystemBin(state, warehouseId, kind) {
  return state.find('bins', 'systemKind', `${warehouseId}|${kind}`)[0];
}

export function assertManualBin(bin) {
  if (!MANUAL_BIN_KINDS.includes(bin.kind)) {
    throw createStockError('BIN_NOT_MANUAL', {binCode: bin.code});
  }
}

export const getBinSortKey = memoize(bin => getNaturalSortKey(bin.code), {
  cache: new WeakMap(),
});
