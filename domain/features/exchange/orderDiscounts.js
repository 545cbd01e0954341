import Big from 'big.js';
import {isNotNil, uniq} from 'es-toolkit';
import {
  calculateTotal,
  multiplyDecimals,
  prorateDecimal,
  subtractDecimals,
} from '../../common/decimal.js';
import {MESSAGES} from './messages.js';

// The discount column of an order file holds percentages or amounts (its `unit`), of lines or of
// whole orders (its `scope`). An order stores at most one percentage; the rest become net prices.
// A cell with a percent or currency sign has its own unit, `row.discountPctUnit`.

const UNITLESS_HEADER = /^((line|item|order) ?)?disc(ount|\.)?$/i;
const AMOUNT_HEADER = /amount|value/i;
const LINE_HEADER = /line|item/i;
const ORDER_HEADER = /order|entity/i;

const listDiscounts = rows =>
  uniq(rows.map(row => row.discountPct).filter(isNotNil));

function detectUnit(header) {
  if (UNITLESS_HEADER.test(header)) {
    return undefined;
  }
  return AMOUNT_HEADER.test(header) ? 'amount' : 'percent';
}

function detectScope(header, orders) {
  if (ORDER_HEADER.test(header) && !LINE_HEADER.test(header)) {
    return 'order';
  }
  return LINE_HEADER.test(header) ||
    orders.some(rows => listDiscounts(rows).length > 1)
    ? 'line'
    : undefined;
}

/** Returns the `{unit, scope}` of the file whose rows are grouped in `orders`. Each is undefined when nothing decides it. */
export function getDiscountConvention(
  orders,
  {header = '', discountUnit, discountScope},
) {
  return {
    unit: discountUnit ?? detectUnit(header),
    scope: discountScope ?? detectScope(header, orders),
  };
}

/** Returns the unit price that remains when `amount` is taken off a line of `qty`. */
export function deductLineAmount(unitPrice, qty, amount) {
  return prorateDecimal(Big(unitPrice).times(qty).minus(amount), 1, qty);
}

/** Returns the discount of each of `lines` as a net price. */
function listNetPrices(lines, onError) {
  return lines.map(({row, qty, unitPrice, discount, unit}) => {
    if (!discount) {
      return undefined;
    }
    const limit = unit === 'percent' ? 100 : multiplyDecimals(qty, unitPrice);
    if (discount < 0 || discount > limit) {
      onError(row, MESSAGES.discountOutOfRange(limit));
      return undefined;
    }
    return unit === 'percent'
      ? prorateDecimal(unitPrice, subtractDecimals(100, discount), 100)
      : deductLineAmount(unitPrice, qty, discount);
  });
}

/**
 * Resolves the discounts of one order's `lines`: `[{row, qty, unitPrice}]`. Problems go to
 * `onError(row, message, question)`. Without `hasOrderDiscount`, the order stores net prices only.
 *
 * @returns `{discountPct, netPrices}`. Undefined means that the file does not set the value.
 */
export function resolveDiscounts(
  lines,
  {unit: defaultUnit, scope, hasOrderDiscount, onError},
) {
  const rows = lines.map(line => line.row);
  const discounts = listDiscounts(rows);
  const discountedRow = rows.find(row => row.discountPct);
  if (!discountedRow) {
    return {discountPct: discounts[0]};
  }
  const discount = discountedRow.discountPct;
  const getUnit = row => row.discountPctUnit ?? defaultUnit;
  const unit = getUnit(discountedRow);
  const hasSameDiscount = row =>
    row.discountPct === discount && getUnit(row) === unit;
  const isUniformPercentage = unit === 'percent' && rows.every(hasSameDiscount);
  const unitlessRow = rows.find(row => row.discountPct && !getUnit(row));
  if (unitlessRow) {
    onError(
      unitlessRow,
      MESSAGES.discountUnit(unitlessRow.discountPct),
      'discountUnit',
    );
    return {};
  }
  if (!scope && !isUniformPercentage && rows.length > 1) {
    onError(discountedRow, MESSAGES.discountScope(discount), 'discountScope');
    return {};
  }
  if (scope !== 'order' && !isUniformPercentage) {
    const discountedLines = lines.map(line => ({
      ...line,
      discount: line.row.discountPct,
      unit: getUnit(line.row),
    }));
    return {
      discountPct: 0,
      netPrices: listNetPrices(discountedLines, onError),
    };
  }
  const conflictingRow = rows.find(
    row => isNotNil(row.discountPct) && !hasSameDiscount(row),
  );
  const limit = unit === 'percent' ? 100 : calculateTotal(lines);
  if (conflictingRow) {
    onError(conflictingRow, MESSAGES.inconsistent(discountedRow.rowNumber));
    return {};
  }
  if (discount < 0 || discount > limit) {
    onError(discountedRow, MESSAGES.discountOutOfRange(limit));
    return {};
  }
  return hasOrderDiscount
    ? {discountPct: prorateDecimal(discount, 100, limit)}
    : {
        netPrices: lines.map(({unitPrice}) =>
          prorateDecimal(unitPrice, subtractDecimals(limit, discount), limit),
        ),
      };
}
