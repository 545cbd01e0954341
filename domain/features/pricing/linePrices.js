import {isNil, pick} from 'es-toolkit';
import {
  MONEY_SCALE,
  multiplyDecimals,
  prorateDecimal,
  subtractDecimals,
} from '../../common/decimal.js';

// `fieldNames` are the names that one kind of line has for its quantity and prices, and that of the item's default pack.

export const ORDER_LINE_NAMES = {
  qty: 'qtyOrdered',
  unitPrice: 'unitPrice',
  packPrice: 'packPrice',
  defaultPack: 'salesPackName',
};
export const QUOTE_LINE_NAMES = {...ORDER_LINE_NAMES, qty: 'qty'};
export const PURCHASE_LINE_NAMES = {
  qty: 'qtyOrdered',
  unitPrice: 'unitCost',
  packPrice: 'packCost',
  defaultPack: 'purchasePackName',
};
export const TRANSFER_LINE_NAMES = pick(PURCHASE_LINE_NAMES, [
  'qty',
  'defaultPack',
]);

export function getNetPriceField(line, fieldNames) {
  return line.packQty ? fieldNames.packPrice : fieldNames.unitPrice;
}

/** Returns the name of the price from which the line's other prices follow. */
export function getEnteredPriceField(line, fieldNames) {
  return isNil(line.grossPrice)
    ? getNetPriceField(line, fieldNames)
    : 'grossPrice';
}

/** Returns every price of a line from `enteredPrice`, which is per pack if there is one, and before the line's discount. */
export function buildLinePrices(
  enteredPrice,
  {packQty, lineDiscountPct},
  fieldNames,
) {
  const netPrice = lineDiscountPct
    ? prorateDecimal(enteredPrice, subtractDecimals(100, lineDiscountPct), 100)
    : enteredPrice;
  return {
    grossPrice: lineDiscountPct ? enteredPrice : null,
    [fieldNames.packPrice]: packQty ? netPrice : null,
    [fieldNames.unitPrice]: packQty
      ? prorateDecimal(netPrice, 1, packQty)
      : netPrice,
  };
}

/** Returns the price of a pack, in whole cents when `unitPrice` is their rounded share: 24 at 0.4167 are 10.00. */
export function getDefaultPrice(unitPrice, packQty) {
  if (!packQty) {
    return unitPrice;
  }
  const roundedPrice = multiplyDecimals(unitPrice, packQty, MONEY_SCALE);
  return prorateDecimal(roundedPrice, 1, packQty) === unitPrice
    ? roundedPrice
    : multiplyDecimals(unitPrice, packQty);
}
