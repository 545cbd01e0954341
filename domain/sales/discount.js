import {defineErrors} from '../errors.js';
import {hasPermission} from '../roles.js';

const createDiscountError = defineErrors({
  DISCOUNT_LIMIT: [
    403,
    'Only a manager can give more than {{maxDiscountPct}}% discount.',
  ],
});

export function getMaxDiscountPct(user) {
  return hasPermission(user, 'manage') ? 100 : 50;
}

export function assertDiscountAllowed(user, discountPct) {
  const maxDiscountPct = getMaxDiscountPct(user);
  if (discountPct > maxDiscountPct) {
    throw createDiscountError('DISCOUNT_LIMIT', {
      field: 'discountPct',
      maxDiscountPct,
    });
  }
}
