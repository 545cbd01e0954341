import {uniq, without} from 'es-toolkit';
import {z} from 'zod';
import {createError} from './errors.js';

/** The roles that each take over a part of a manager's work. */
const DELEGATE_ROLES = ['supervisor', 'buyer', 'accountant'];

export const ROLES = [
  'operator',
  'production',
  'sales',
  'rental',
  ...DELEGATE_ROLES,
  'manager',
];

/** `manager` includes every other role, so it is only ever a user's `role`. */
export const ADDITIONAL_ROLES = without(ROLES, 'manager');

export const additionalRolesField = z
  .array(z.enum(ADDITIONAL_ROLES))
  .max(ADDITIONAL_ROLES.length)
  .optional();

/** The roles that hold each permission besides `manager`, which holds all of them. */
const PERMISSION_ROLES = {
  lookup: ADDITIONAL_ROLES,
  receive: ['operator'],
  fulfil: ['operator', 'supervisor'],
  transfer: ['operator'],
  moveStock: ['operator', 'production', 'supervisor'],
  produce: ['production'],
  sell: ['sales'],
  rent: ['rental'],
  handleClaims: ['sales', 'rental'],
  editCustomers: ['sales', 'rental'],
  purchase: ['buyer'],
  supervise: ['supervisor'],
  account: ['accountant'],
  viewBatches: ['operator', 'supervisor', 'accountant'],
  viewClaims: ['sales', 'rental', 'accountant'],
  viewCustomers: ['sales', 'rental', 'accountant'],
  viewProduction: ['production', 'buyer', 'accountant'],
  viewPurchaseOrders: ['operator', 'buyer', 'accountant'],
  viewPurchasing: ['buyer', 'accountant'],
  viewRentals: ['rental', 'accountant'],
  viewSales: ['sales', 'accountant'],
  viewSalesOrders: ['operator', 'sales', 'supervisor', 'accountant'],
  viewSupervision: ['supervisor', 'accountant'],
  viewTransfers: ['operator', 'buyer', 'accountant'],
  viewAllWarehouses: ['sales', 'buyer', 'accountant'],
  viewPrices: ['sales', 'accountant'],
  viewRentalRates: ['sales', 'rental', 'accountant'],
  viewCosts: ['buyer', 'accountant'],
  viewReports: ['sales', 'buyer', 'accountant'],
  // Reads and exports the ledger and the company's figures, in every warehouse.
  audit: ['accountant'],
  manage: [],
};

/** For a permission to do some work, the one that suffices to read the records of that work. */
const READ_PERMISSIONS = {
  receive: 'viewPurchaseOrders',
  fulfil: 'viewBatches',
  transfer: 'viewTransfers',
  produce: 'viewProduction',
  sell: 'viewSales',
  rent: 'viewRentals',
  handleClaims: 'viewClaims',
  editCustomers: 'viewCustomers',
  purchase: 'viewPurchasing',
  supervise: 'viewSupervision',
};

export function listRoles({role, additionalRoles}) {
  return role === 'manager' ? [role] : uniq([role, ...(additionalRoles ?? [])]);
}

/** Returns a string that is equal for users with the same roles. */
export function getRoleKey(user) {
  return listRoles(user).sort().join('+');
}

export function hasPermission(user, permission) {
  const roles = PERMISSION_ROLES[permission];
  if (!roles) {
    throw new RangeError(
      `permission must be a key of PERMISSION_ROLES, received ${permission}`,
    );
  }
  return (
    user.role === 'manager' ||
    listRoles(user).some(role => roles.includes(role))
  );
}

export function getReadPermission(permission) {
  return READ_PERMISSIONS[permission] ?? permission;
}

export function hasReadPermission(user, permission) {
  return hasPermission(user, getReadPermission(permission));
}

export function assertPermission(user, permission) {
  if (!hasPermission(user, permission)) {
    const isManagerWork = PERMISSION_ROLES[permission].every(role =>
      DELEGATE_ROLES.includes(role),
    );
    throw createError(isManagerWork ? 'MANAGER_ONLY' : 'FORBIDDEN');
  }
}

/** The server sets `isAuditing` for an accountant's request that reads, or that changes only accounting. */
export function canSpanWarehouses(user) {
  return hasPermission(user, 'manage') || Boolean(user.isAuditing);
}

/** Returns `warehouseId`, by default the user's own. Throws a 403 when the user may not use it. */
export function resolveWarehouseId(user, warehouseId) {
  if (
    warehouseId &&
    warehouseId !== user.warehouseId &&
    !canSpanWarehouses(user)
  ) {
    throw createError('OTHER_WAREHOUSE');
  }
  return warehouseId ?? user.warehouseId;
}
