import {createError} from './errors.js';

export const ROLES = ['operator', 'production', 'sales', 'rental', 'manager'];

/** The roles that hold each permission besides `manager`, which holds all of them. */
const PERMISSION_ROLES = {
  lookup: ['operator', 'production', 'sales', 'rental'],
  receive: ['operator'],
  fulfil: ['operator'],
  transfer: ['operator'],
  moveStock: ['operator', 'production'],
  produce: ['production'],
  sell: ['sales'],
  rent: ['rental'],
  editCustomers: ['sales', 'rental'],
  viewSalesOrders: ['operator', 'sales'],
  viewAllWarehouses: ['sales'],
  viewPrices: ['sales'],
  viewCosts: [],
  viewReports: ['sales'],
  account: [],
  supervise: [],
  manage: [],
};

export function hasPermission(user, permission) {
  const roles = PERMISSION_ROLES[permission];
  if (!roles) {
    throw new RangeError(
      `permission must be a key of PERMISSION_ROLES, received ${permission}`,
    );
  }
  return user.role === 'manager' || roles.includes(user.role);
}

export function assertPermission(user, permission) {
  if (!hasPermission(user, permission)) {
    throw createError(
      PERMISSION_ROLES[permission].length === 0 ? 'MANAGER_ONLY' : 'FORBIDDEN',
    );
  }
}

/** Returns `warehouseId`, by default the user's own. Throws a 403 when the user may not use it. */
export function resolveWarehouseId(user, warehouseId) {
  if (
    warehouseId &&
    warehouseId !== user.warehouseId &&
    !hasPermission(user, 'manage')
  ) {
    throw createError('OTHER_WAREHOUSE');
  }
  return warehouseId ?? user.warehouseId;
}
