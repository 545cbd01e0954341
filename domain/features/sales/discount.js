import {decimalField} from '../../common/fields.js';
import {hasPermission} from '../../common/roles.js';
import {createSalesError} from './errors.js';
import {getLinePricing} from './totals.js';

export const discountField = decimalField.max(100);

export function getMaxDiscountPct(user) {
  return hasPermission(user, 'manage') ? 100 : 50;
}

/** Returns true when no line is new, or has a higher quantity or a lower price than in `approvedLines`. */
function areLinesApproved(lines, approvedLines) {
  const pricingsById = new Map(
    approvedLines.map(line => [line.id, getLinePricing(line)]),
  );
  return lines.every(line => {
    const {qty, unitPrice} = getLinePricing(line);
    const approved = pricingsById.get(line.id);
    return approved && qty <= approved.qty && unitPrice >= approved.unitPrice;
  });
}

/** A discount that `before`, the stored quote or order, grants may be kept for the same customer and goods. */
export function assertDiscountAllowed(
  user,
  before,
  {customerId, discountPct, lines},
) {
  const maxDiscountPct = getMaxDiscountPct(user);
  const isKept =
    discountPct === before?.discountPct &&
    customerId === before.customerId &&
    areLinesApproved(lines, before.lines);
  if (discountPct > maxDiscountPct && !isKept) {
    throw createSalesError('DISCOUNT_LIMIT', {
      field: 'discountPct',
      maxDiscountPct,
    });
  }
}
