import {decimalField} from '../../common/fields.js';
import {hasPermission} from '../../common/roles.js';
import {createSalesError} from './errors.js';

export const discountField = decimalField.max(100);

export function getMaxDiscountPct(user) {
  return hasPermission(user, 'manage') ? 100 : 50;
}

/** A discount that `before`, the stored quote or order, already grants to the same customer may be kept. */
export function assertDiscountAllowed(user, before, {customerId, discountPct}) {
  const maxDiscountPct = getMaxDiscountPct(user);
  const isKept =
    discountPct === before?.discountPct && customerId === before.customerId;
  if (discountPct > maxDiscountPct && !isKept) {
    throw createSalesError('DISCOUNT_LIMIT', {
      field: 'discountPct',
      maxDiscountPct,
    });
  }
}
