import Big from 'big.js';

// Decimals travel as numbers with at most 15 significant digits, which doubles represent without
// loss. All arithmetic on them goes through this module.

export const QUANTITY_SCALE = 4;
export const MONEY_SCALE = 2;
/** Above the scale of any exact product, and below the 20 digits at which Big cuts a pack's quotient. */
const QUOTIENT_SCALE = 15;

export function addDecimals(left, right) {
  return Number.isInteger(left) && Number.isInteger(right)
    ? left + right
    : Big(left).plus(right).toNumber();
}

export function subtractDecimals(left, right) {
  return addDecimals(left, -right);
}

/** Returns `left - right`, or 0 when that is negative. */
export function getRemainder(left, right) {
  return Math.max(0, subtractDecimals(left, right));
}

export function sumDecimals(records, getValue = record => record.qty) {
  const values = records.map(record => getValue(record));
  return values.every(Number.isInteger)
    ? values.reduce((sum, value) => sum + value, 0)
    : values.reduce((sum, value) => sum.plus(value), Big(0)).toNumber();
}

/** Returns `left * right`, rounded half up to `scale` fraction digits. */
export function multiplyDecimals(left, right, scale = QUANTITY_SCALE) {
  return prorateDecimal(left, right, 1, scale);
}

/** Returns `value * numerator / denominator`, rounded once, half up, to `scale` fraction digits. */
export function prorateDecimal(
  value,
  numerator,
  denominator,
  scale = QUANTITY_SCALE,
) {
  if (value === 0) {
    return 0;
  }
  const product = value * numerator;
  if (
    [value, numerator, denominator, product].every(Number.isSafeInteger) &&
    product % denominator === 0
  ) {
    return product / denominator;
  }
  return Big(value)
    .times(numerator)
    .div(denominator)
    .round(scale, Big.roundHalfUp)
    .toNumber();
}

/** Returns the smallest multiple of `step` that is not below `value`. */
export function roundUpToMultiple(value, step) {
  return Big(value).div(step).round(0, Big.roundUp).times(step).toNumber();
}

/** Returns the sum of each of `fields` over `records`. */
export function sumFields(records, fields) {
  return Object.fromEntries(
    fields.map(field => [field, sumDecimals(records, record => record[field])]),
  );
}

/** Splits `value` in proportion to `weights`. The running total is rounded, so the shares add up to `value`. */
export function splitDecimal(value, weights, scale = QUANTITY_SCALE) {
  const totalWeight = weights.reduce((sum, weight) => sum.plus(weight), Big(0));
  let runningWeight = Big(0);
  let runningValue = 0;
  return weights.map(weight => {
    const previousValue = runningValue;
    runningWeight = runningWeight.plus(weight);
    runningValue = prorateDecimal(value, runningWeight, totalWeight, scale);
    return subtractDecimals(runningValue, previousValue);
  });
}

export function hasScale(value, scale) {
  const factor = 10 ** scale;
  return (
    Number.isInteger(value) || Math.round(value * factor) / factor === value
  );
}

/** Returns the exact `value` less `discountPct`, rounded once, half up, to 2 digits. */
export function applyDiscount(value, discountPct) {
  const amount = discountPct
    ? Big(100).minus(discountPct).times(0.01).times(value)
    : Big(value);
  return amount
    .round(QUOTIENT_SCALE, Big.roundHalfUp)
    .round(MONEY_SCALE, Big.roundHalfUp)
    .toNumber();
}

/** Returns what `value` adds to the rounded total of `priorValue`, so that successive parts add up to their whole. */
export function roundIncrement(priorValue, value, discountPct) {
  return Number(priorValue) === 0
    ? applyDiscount(value, discountPct)
    : subtractDecimals(
        applyDiscount(Big(priorValue).plus(value), discountPct),
        applyDiscount(priorValue, discountPct),
      );
}

/** Returns the unrounded value of a line, as a Big. With a `packPrice` or a stated `value`, `unitPrice` is only approximate. */
export function getLineValue({qty, unitPrice, packQty, packPrice, value}) {
  return packQty && packPrice
    ? Big(qty).times(packPrice).div(packQty)
    : Big(value ?? Big(qty).times(unitPrice));
}

/** Returns `priorValue` plus the unrounded values of `lines`, as a Big. */
export function sumLineValues(lines, priorValue = 0) {
  return lines.reduce(
    (sum, line) => sum.plus(getLineValue(line)),
    Big(priorValue),
  );
}

/** Returns the value of `lines` less `discountPct`, rounded as by `roundIncrement`. */
export function calculateTotal(lines, discountPct = 0, priorValue = 0) {
  return roundIncrement(priorValue, sumLineValues(lines), discountPct);
}
