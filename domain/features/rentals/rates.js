import {mapValues} from 'es-toolkit';
import {z} from 'zod';
import {
  addDecimals,
  MONEY_SCALE,
  multiplyDecimals,
} from '../../common/decimal.js';
import {makeOptional} from '../../common/fields.js';
import {defineNumber} from '../../common/importColumns.js';
import {FREIGHT_FIELD} from '../pricing/pricingFields.js';

export const RENTAL_PERIOD_DAY_COUNT = 28;

/** The days that each rate covers. Each count divides the next, which `findCheapestPrice` relies on. */
const DAY_COUNTS_BY_RATE = {
  dayRate: 1,
  weekRate: 7,
  monthRate: RENTAL_PERIOD_DAY_COUNT,
};
export const RATE_FIELDS = Object.keys(DAY_COUNTS_BY_RATE);

export const rentalAmountField = makeOptional(FREIGHT_FIELD.schema.unwrap());

/** The rental fields of an item. A rate of null or 0 is not offered. */
export const RENTAL_ITEM_FIELDS = {
  ...mapValues(DAY_COUNTS_BY_RATE, () => ({
    schema: rentalAmountField,
    defaultValue: null,
    permission: 'viewRentalRates',
    importColumn: defineNumber(),
  })),
  turnaroundDays: {
    schema: makeOptional(z.int().min(0).max(365)),
    defaultValue: null,
    replica: false,
    importColumn: defineNumber(),
  },
};

export function hasRentalRates(record) {
  return RATE_FIELDS.some(field => record?.[field] > 0);
}

function findCheapestPrice(rates, fields, dayCount) {
  if (dayCount <= 0 || fields.length === 0) {
    return 0;
  }
  const field = fields.at(-1);
  const shorterFields = fields.slice(0, -1);
  const quotient = dayCount / DAY_COUNTS_BY_RATE[field];
  const periodCounts = [
    Math.ceil(quotient),
    ...(shorterFields.length > 0 ? [Math.floor(quotient), 0] : []),
  ];
  return Math.min(
    ...periodCounts.map(periodCount =>
      addDecimals(
        multiplyDecimals(periodCount, rates[field], MONEY_SCALE),
        findCheapestPrice(
          rates,
          shorterFields,
          dayCount - periodCount * DAY_COUNTS_BY_RATE[field],
        ),
      ),
    ),
  );
}

/** Returns the price of the cheapest combination of `rates` that covers `dayCount` days, or 0 without rates. */
export function calculateRentalPrice(rates, dayCount) {
  return findCheapestPrice(
    rates,
    RATE_FIELDS.filter(field => rates[field] > 0),
    dayCount,
  );
}
