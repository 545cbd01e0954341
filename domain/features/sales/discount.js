import Big from 'big.js';
import {multiplyDecimals} from '../../common/decimal.js';
import {decimalField} from '../../common/fields.js';
import {hasPermission} from '../../common/roles.js';
import {
  getDefaultPrice,
  getEnteredPriceField,
  ORDER_LINE_NAMES,
} from '../pricing/linePrices.js';
import {createSalesError} from './errors.js';
import {getLinePricing, getUnitValue} from './totals.js';

export const discountField = decimalField.max(100);

export function getMaxDiscountPct(user) {
  return hasPermission(user, 'manage') ? 100 : 50;
}

/** Returns a test for lines that `before` has for the same customer, with at least their quantity and at most their price. */
function createApprovalCheck(before, {customerId}) {
  const approvedLines = customerId === before?.customerId ? before.lines : [];
  const pricingsById = new Map(
    approvedLines.map(line => [line.id, getLinePricing(line)]),
  );

  return line => {
    const pricing = getLinePricing(line);
    const approved = pricingsById.get(line.id);
    return (
      approved &&
      pricing.qty <= approved.qty &&
      getUnitValue(pricing).gte(getUnitValue(approved))
    );
  };
}

/** Returns true when the line's price, less `discountPct`, is more than `maxDiscountPct` below `customerPrice`. */
function exceedsReduction(line, {customerPrice, discountPct, maxDiscountPct}) {
  const referencePrice = Math.min(
    getDefaultPrice(customerPrice, line.packQty),
    multiplyDecimals(customerPrice, line.packQty ?? 1),
  );
  const reducePrice = (price, pct) => Big(100).minus(pct).times(price);
  return reducePrice(line.packPrice ?? line.unitPrice, discountPct).lt(
    reducePrice(referencePrice, maxDiscountPct),
  );
}

/**
 * Limits `discountPct` and, except for an API key, each line's whole reduction from `getCustomerUnitPrice(line)`.
 * What `before`, the stored quote or order, grants may be kept for the same customer and goods.
 */
export function assertDiscountAllowed(
  user,
  before,
  document,
  getCustomerUnitPrice,
) {
  const {discountPct = 0, lines} = document;
  const maxDiscountPct = getMaxDiscountPct(user);
  const isApproved = createApprovalCheck(before, document);
  const isKept = discountPct === before?.discountPct && lines.every(isApproved);
  if (discountPct > maxDiscountPct && !isKept) {
    throw createSalesError('DISCOUNT_LIMIT', {
      field: 'discountPct',
      maxDiscountPct,
    });
  }
  if (user.kind === 'apiKey') {
    return;
  }
  // A smaller quantity can lose its quantity break, which deepens the reduction of an unchanged price.
  const isReductionKept = line =>
    isApproved(line) &&
    discountPct <= before.discountPct &&
    getCustomerUnitPrice(line) <=
      getCustomerUnitPrice(before.lines.find(({id}) => id === line.id));
  const index = lines.findIndex(
    line =>
      exceedsReduction(line, {
        customerPrice: getCustomerUnitPrice(line),
        discountPct,
        maxDiscountPct,
      }) && !isReductionKept(line),
  );
  if (index >= 0) {
    throw createSalesError('DISCOUNT_LIMIT', {
      field: `lines.${index}.${getEnteredPriceField(lines[index], ORDER_LINE_NAMES)}`,
      sku: lines[index].sku,
      maxDiscountPct,
    });
  }
}
