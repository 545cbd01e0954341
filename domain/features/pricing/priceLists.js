import {maxBy} from 'es-toolkit';
import {z} from 'zod';
import {defineFields, defineRecord} from '../../common/defineRecord.js';
import {decimalField, idField, nameField} from '../../common/fields.js';
import {createItemLookups} from '../../common/sharedFields.js';

/** A list of this length still fits one request. */
export const MAX_PRICE_COUNT = 10_000;
export const PRICE_COUNT_MESSAGE = `A price list holds at most ${MAX_PRICE_COUNT} prices.`;

const priceFields = defineFields({
  id: {schema: idField.optional()},
  itemId: {schema: idField},
  minQty: {schema: decimalField.default(1)},
  unitPrice: {schema: decimalField, permission: 'viewPrices'},
  ...createItemLookups(),
});

export const listPriceSchema = priceFields.inputSchema;

export const getPriceBreakKey = ({itemId, minQty}) => `${itemId}|${minQty}`;

function checkDistinctBreaks(prices, context) {
  const keys = new Set();
  prices.map(getPriceBreakKey).forEach((key, index) => {
    if (keys.has(key)) {
      context.addIssue({
        code: 'custom',
        path: [index, 'minQty'],
        message: 'This item already has a price from this quantity.',
      });
    }
    keys.add(key);
  });
}

export const priceListRecord = defineRecord({
  collection: 'priceLists',
  label: 'price list',
  fields: {
    name: {schema: nameField},
    priceCount: {},
    prices: {
      schema: z
        .array(listPriceSchema)
        .max(MAX_PRICE_COUNT, PRICE_COUNT_MESSAGE)
        .superRefine(checkDistinctBreaks)
        .optional(),
      child: priceFields,
    },
  },
});

export const priceListInputSchema = priceListRecord.inputSchema;

/**
 * Returns the unit price of the highest of an item's `priceBreaks` that `qty` reaches, or else `itemPrice`.
 * A price from 1 also covers a fraction of a unit.
 */
export function getCustomerPrice({priceBreaks = [], itemPrice}, qty) {
  const priceBreak =
    maxBy(
      priceBreaks.filter(({minQty}) => minQty <= qty),
      ({minQty}) => minQty,
    ) ?? priceBreaks.find(({minQty}) => minQty === 1);
  return priceBreak?.unitPrice ?? itemPrice;
}
