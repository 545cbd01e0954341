import {isNil, isNotNil, pick} from 'es-toolkit';
import {foldCase} from '../../common/codes.js';
import {multiplyDecimals} from '../../common/decimal.js';
import {decimalField, quantityField} from '../../common/fields.js';
import {findPack, getPackCount} from '../../common/packs.js';
import {createPricingError} from './errors.js';
import {
  buildLinePrices,
  getDefaultPrice,
  getEnteredPriceField,
  getNetPriceField,
} from './linePrices.js';

// A line can state its quantity and its price in several ways, and a client may send back a stored line with
// one of them changed. A value that differs from the stored line therefore wins over one that repeats it.

function resolvePack(input, {item, storedLine, fieldNames}) {
  const needsPack = isNotNil(input.packCount ?? input[fieldNames.packPrice]);
  const namedPack =
    input.packName === undefined ? storedLine?.packName : input.packName;
  const packName =
    namedPack ?? (needsPack ? item[fieldNames.defaultPack] : null);
  const details = {field: 'packName', sku: item.sku, packName};
  if (!packName) {
    if (needsPack) {
      throw createPricingError('PACK_REQUIRED', details);
    }
    return {packName: null, packQty: null};
  }
  if (
    foldCase(packName) === foldCase(storedLine?.packName ?? '') &&
    (input.packQty ?? storedLine.packQty) === storedLine.packQty
  ) {
    return pick(storedLine, ['packName', 'packQty']);
  }
  const pack = findPack(item, packName);
  if (!pack) {
    throw createPricingError('UNKNOWN_PACK', details);
  }
  if ((input.packQty ?? pack.qty) !== pack.qty) {
    throw createPricingError('PACK_MISMATCH', {...details, packQty: pack.qty});
  }
  return {packName: pack.name, packQty: pack.qty};
}

function resolveQty(input, pack, {item, storedLine, fieldNames}) {
  const {[fieldNames.qty]: qty, packCount} = input;
  const storedQty = storedLine?.[fieldNames.qty];
  const matchesPackCount = value =>
    isNotNil(value) && getPackCount(value, pack.packQty) === packCount;
  if (
    isNil(packCount) ||
    matchesPackCount(qty) ||
    matchesPackCount(storedQty)
  ) {
    return qty ?? storedQty;
  }
  if (isNotNil(qty) && qty !== storedQty) {
    throw createPricingError('PACK_MISMATCH', {
      field: 'packCount',
      sku: item.sku,
      ...pack,
    });
  }
  return multiplyDecimals(packCount, pack.packQty);
}

/** Returns `{enteredPrice, lineDiscountPct}` for an `input` that changes no price of `storedLine`. */
function keepStoredPrice(input, {storedLine, fieldNames}) {
  const {lineDiscountPct = storedLine.lineDiscountPct} = input;
  const getField =
    lineDiscountPct || isNotNil(input.grossPrice)
      ? getEnteredPriceField
      : getNetPriceField;
  return {
    enteredPrice: storedLine[getField(storedLine, fieldNames)],
    lineDiscountPct,
  };
}

/** Beside a `grossPrice`, the other prices are net, so one that does not follow from it replaces the discount. */
function readChangedPrice(input, field, packQty, fieldNames) {
  const {grossPrice, lineDiscountPct} = input;
  const enteredPrice =
    field === fieldNames.unitPrice && packQty
      ? multiplyDecimals(input[field], packQty)
      : input[field];
  if (field === 'grossPrice' || isNil(grossPrice)) {
    return {enteredPrice, lineDiscountPct};
  }
  const prices = buildLinePrices(
    grossPrice,
    {packQty, lineDiscountPct},
    fieldNames,
  );
  return prices[field] === input[field]
    ? {enteredPrice: grossPrice, lineDiscountPct}
    : {enteredPrice};
}

function resolvePrices(input, {packQty, qty}, context) {
  const {item, storedLine, fieldNames, getUnitPrice, keepsPrice} = context;
  const givenFields = [
    'grossPrice',
    fieldNames.packPrice,
    fieldNames.unitPrice,
  ].filter(field => isNotNil(input[field]));
  const [changedField, ...otherChangedFields] = givenFields.filter(
    field => input[field] !== storedLine?.[field],
  );

  function selectPrice() {
    if (changedField) {
      return readChangedPrice(input, changedField, packQty, fieldNames);
    }
    return storedLine && (keepsPrice || givenFields.length > 0)
      ? keepStoredPrice(input, context)
      : {
          enteredPrice: getDefaultPrice(getUnitPrice(qty), packQty),
          lineDiscountPct: input.lineDiscountPct,
        };
  }

  const {enteredPrice, lineDiscountPct} = selectPrice();
  const prices = buildLinePrices(
    enteredPrice,
    {packQty, lineDiscountPct},
    fieldNames,
  );
  const expectedPrices = isNil(input.grossPrice)
    ? buildLinePrices(enteredPrice, {packQty}, fieldNames)
    : prices;
  const field = otherChangedFields.find(
    name => input[name] !== expectedPrices[name],
  );
  if (field) {
    throw createPricingError('PRICE_MISMATCH', {field, sku: item.sku});
  }
  return {...prices, lineDiscountPct: lineDiscountPct || null};
}

/** A pack's size can take a valid input out of the range of the values that follow from it. */
function assertStorable(line, field, schema, values) {
  for (const value of values) {
    if (!schema.safeParse(value).success) {
      throw createPricingError('PACK_OUT_OF_RANGE', {
        field,
        packQty: line.packQty,
      });
    }
  }
}

/** The values of a stored line in a pack of another size do not apply. */
function buildPackContext(context, packQty) {
  return (context.storedLine?.packQty ?? null) === packQty
    ? context
    : {...context, storedLine: undefined};
}

/** `resolvePricedLine` without the prices. */
export function resolvePackedLine(input, context) {
  const pack = resolvePack(input, context);
  const qty = resolveQty(input, pack, buildPackContext(context, pack.packQty));
  if (pack.packQty) {
    assertStorable(pack, 'packCount', quantityField, [
      qty,
      getPackCount(qty, pack.packQty),
    ]);
  }
  return {...pack, [context.fieldNames.qty]: qty};
}

/**
 * Returns the pack, quantity and prices to store for the line `input`, or throws a 422 whose `field` is one of the line's.
 * `context` has `item`, `fieldNames` (linePrices.js), the default `getUnitPrice(qty)` and any `storedLine`. With
 * `keepsPrice`, an input without a price keeps the stored one.
 */
export function resolvePricedLine(input, context) {
  const {fieldNames} = context;
  const packedLine = resolvePackedLine(input, context);
  const {packQty, [fieldNames.qty]: qty} = packedLine;
  const line = {
    ...packedLine,
    ...resolvePrices(input, {packQty, qty}, buildPackContext(context, packQty)),
  };
  if (packQty) {
    assertStorable(line, fieldNames.packPrice, decimalField, [
      line[fieldNames.unitPrice],
      line[getEnteredPriceField(line, fieldNames)],
    ]);
  }
  return line;
}
