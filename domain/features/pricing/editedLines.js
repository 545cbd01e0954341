import {containsValues} from '../../common/containsValues.js';
import {multiplyDecimals, prorateDecimal} from '../../common/decimal.js';
import {decimalField} from '../../common/fields.js';
import {getPackCount} from '../../common/packs.js';
import {
  buildLinePrices,
  getDefaultPrice,
  getEnteredPriceField,
} from './linePrices.js';

// A line in an editor has the fields of a stored one, of which the user types the quantity and one price. Those can
// hold any text. While `followsDefault`, the price is `defaultPrice`, and changes with the quantity and the customer.

const isAmount = value => decimalField.safeParse(value).success;

export function getEnteredQtyField(line, fieldNames) {
  return line.packQty ? 'packCount' : fieldNames.qty;
}

function deriveQty(line, fieldNames) {
  const {packQty, packCount, [fieldNames.qty]: qty} = line;
  if (!packQty || (isAmount(qty) && getPackCount(qty, packQty) === packCount)) {
    return {};
  }
  return {
    [fieldNames.qty]: isAmount(packCount)
      ? multiplyDecimals(packCount, packQty)
      : null,
  };
}

function deriveDefaultPrice(line, fieldNames, {getUnitPrice, isLoading}) {
  const field = getEnteredPriceField(line, fieldNames);
  if (!line.followsDefault) {
    return {};
  }
  if (line[field] !== line.defaultPrice) {
    return {followsDefault: false, isPricePending: false};
  }
  if (isLoading) {
    return {isPricePending: true};
  }
  const unitPrice = getUnitPrice(line, line[fieldNames.qty]);
  const defaultPrice = unitPrice && getDefaultPrice(unitPrice, line.packQty);
  return {isPricePending: false, defaultPrice, [field]: defaultPrice};
}

function derivePrices(line, fieldNames) {
  const {packQty, lineDiscountPct} = line;
  const field = getEnteredPriceField(line, fieldNames);
  if (!isAmount(line[field])) {
    return field === fieldNames.unitPrice ? {} : {[fieldNames.unitPrice]: null};
  }
  const hasDiscount = isAmount(lineDiscountPct) && lineDiscountPct <= 100;
  return buildLinePrices(
    line[field],
    {packQty, lineDiscountPct: hasDiscount && lineDiscountPct},
    fieldNames,
  );
}

/**
 * Returns `line` with the values that follow from the typed ones, or `line` itself when it has them.
 * `pricing` is `{getUnitPrice(line, qty), isLoading}`.
 */
export function deriveEditedLine(line, fieldNames, pricing) {
  return [deriveQty, deriveDefaultPrice, derivePrices].reduce(
    (current, deriveValues) => {
      const values = deriveValues(current, fieldNames, pricing);
      return containsValues(current, values)
        ? current
        : {...current, ...values};
    },
    line,
  );
}

/** Returns the fields of a line with `count` of `pack`, or of single units without one. */
export function buildPackValues(count, pack, fieldNames) {
  return pack
    ? {
        packName: pack.name,
        packQty: pack.qty,
        packCount: count,
        [fieldNames.qty]: null,
      }
    : {packName: null, packQty: null, packCount: null, [fieldNames.qty]: count};
}

/** Returns `line` in another pack. It keeps the typed quantity, and the price of a unit. */
export function changeLinePack(line, pack, fieldNames) {
  const oldPrice = line[getEnteredPriceField(line, fieldNames)];
  const price = isAmount(oldPrice)
    ? prorateDecimal(oldPrice, pack?.qty ?? 1, line.packQty ?? 1)
    : oldPrice;
  const packLine = {
    ...line,
    ...buildPackValues(
      line[getEnteredQtyField(line, fieldNames)],
      pack,
      fieldNames,
    ),
  };
  if (!fieldNames.unitPrice) {
    return packLine;
  }
  return {
    ...packLine,
    defaultPrice: price,
    [getEnteredPriceField(packLine, fieldNames)]: price,
  };
}
