import {decimalField} from '../fields.js';
import {hasPermission} from '../roles.js';
import {createSalesError} from './errors.js';

export const discountField = decimalField.max(100);

export function getMaxDiscountPct(user) {
  return hasPermission(user, 'manage') ? 100 : 50;
}

export function assertDiscountAllowed(user, discountPct) {
  const maxDiscountPct = getMaxDiscountPct(user);
  if (discountPct > maxDiscountPct) {
    throw createSalesError('DISCOUNT_LIMIT', {
      field: 'discountPct',
      maxDiscountPct,
    });
  }
}
