import {isNil} from 'es-toolkit';
import {z} from 'zod';
import {hasScale, MONEY_SCALE} from '../../common/decimal.js';
import {
  createLinesField,
  decimalField,
  makeOptional,
  packNameField,
  quantityField,
  REQUIRED_MESSAGE,
} from '../../common/fields.js';
import {defineNumber} from '../../common/importColumns.js';

/** A line keeps the size that its pack had. Its quantity is always in base units. */
export const LINE_PACK_FIELDS = {
  packName: {schema: makeOptional(packNameField), replica: true},
  packQty: {schema: makeOptional(quantityField), replica: true},
  packCount: {schema: makeOptional(quantityField), isComputed: true},
};

/** `unitPrice` and `packPrice` are net of `lineDiscountPct`. `grossPrice` is the price before it, per pack if there is one. */
export const SALES_LINE_FIELDS = {
  ...LINE_PACK_FIELDS,
  unitPrice: {schema: makeOptional(decimalField), permission: 'viewPrices'},
  packPrice: {schema: makeOptional(decimalField), permission: 'viewPrices'},
  grossPrice: {schema: makeOptional(decimalField), permission: 'viewPrices'},
  lineDiscountPct: {
    schema: makeOptional(decimalField.max(100)),
    permission: 'viewPrices',
  },
  isService: {type: 'boolean', replica: true},
  taxCodeId: {replica: false},
};

export const FREIGHT_FIELD = {
  schema: decimalField
    .refine(
      value => hasScale(value, MONEY_SCALE),
      `Use at most ${MONEY_SCALE} decimal places.`,
    )
    .optional(),
  type: 'amount',
  defaultValue: 0,
  permission: 'viewPrices',
};

export const PAYMENT_DAYS_FIELD = {
  schema: makeOptional(z.int().min(0).max(365)),
  replica: false,
  importColumn: defineNumber('days to pay'),
};

/** See taxes.js. */
export const DOCUMENT_TAX_FIELDS = {
  taxCodeId: {replica: false},
  taxRates: {type: 'jsonList', permission: 'viewPrices'},
  taxes: {isComputed: true, permission: 'viewPrices'},
  taxAmount: {isComputed: true, permission: 'viewPrices'},
  grandTotal: {isComputed: true, permission: 'viewPrices'},
};

/** Returns the schema of lines that have `qtyField`, `packCount` or both. */
export function createPackLinesField(lineSchema, qtyField) {
  return createLinesField(
    lineSchema.superRefine((line, context) => {
      if (isNil(line[qtyField] ?? line.packCount)) {
        context.addIssue({
          code: 'custom',
          path: [line.packName ? 'packCount' : qtyField],
          message: REQUIRED_MESSAGE,
        });
      }
    }),
  );
}

/** Returns a document's payment terms after `changes`. A new `partner` brings its own. */
export function getPaymentDays({before, changes, partner, isSamePartner}) {
  const {paymentDays = (isSamePartner ? before : partner).paymentDays} =
    changes;
  return paymentDays;
}
