import {memoizeByState} from '../../common/memoizeByState.js';
import {listRoles} from '../../common/roles.js';

export const hasFleet = state => state.hasRecords('rentalUnits');

export const hasStorageBins = memoizeByState(state =>
  state.list('bins').some(bin => bin.kind === 'storage' && !bin.deleted),
);

/** Only a manager's replica holds the other warehouses. */
export const hasOtherWarehouses = state => state.hasRecords('otherWarehouses');

/** A feature is in use from its first record on, and always for a user with its `role`. */
const OPTIONAL_FEATURES = {
  production: {
    hasRecords: state => state.hasIndexKeys('items', 'productId'),
    role: 'production',
  },
  rentals: {hasRecords: hasFleet, role: 'rental'},
  lots: {hasRecords: state => state.hasRecords('lots')},
  warehouses: {hasRecords: hasOtherWarehouses, role: 'accountant'},
};

/** Returns the names of the optional features that are in use for `user`, whose replica is `state`. */
export function listUsedFeatures(state, user) {
  const roles = listRoles(user);
  return Object.entries(OPTIONAL_FEATURES)
    .filter(
      ([, {hasRecords, role}]) => roles.includes(role) || hasRecords(state),
    )
    .map(([name]) => name);
}
