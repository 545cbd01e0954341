import {inRange} from 'es-toolkit';
import {z} from 'zod';
import {normalizePalletCode} from './codes.js';
import {hasScale, QUANTITY_SCALE} from './decimal.js';
import {MAX_DECIMAL, MAX_ID_LIST_LENGTH, MAX_LINE_COUNT} from './limits.js';

export const REQUIRED_MESSAGE = 'This is required.';

function describeIssue(issue) {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return REQUIRED_MESSAGE;
  }
  if (
    issue.code === 'invalid_type' &&
    ['number', 'int'].includes(issue.expected)
  ) {
    return issue.expected === 'int'
      ? 'Enter a whole number.'
      : 'Enter a number.';
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return `Use at most ${issue.maximum} characters.`;
  }
  if (issue.code === 'too_big' && issue.origin === 'number') {
    return `Enter ${issue.maximum} or less.`;
  }
  if (issue.code === 'too_small' && issue.origin === 'number') {
    return issue.inclusive
      ? `Enter ${issue.minimum} or more.`
      : `Enter more than ${issue.minimum}.`;
  }
  return undefined;
}

z.config({customError: describeIssue});

const MAX_CODE_LENGTH = 128;

export const idField = z.guid().toLowerCase();

/** Ids separated by commas, in a query string. */
export const idListField = z
  .string()
  .transform(list => list.split(','))
  .pipe(
    z
      .array(idField)
      .max(MAX_ID_LIST_LENGTH, `Name at most ${MAX_ID_LIST_LENGTH} items.`),
  );

export const versionField = z.int().positive();

export const dateField = z.iso
  .date('Enter a valid date, like 2028-03-30.')
  .refine(
    date => date >= '1900' && date < '3000',
    'Enter a date between 1900 and 2999.',
  );

export const timestampField = z.iso
  .datetime({offset: true})
  .refine(
    timestamp => inRange(new Date(timestamp).getUTCFullYear(), 1900, 3000),
    'Enter a time between 1900 and 2999.',
  );

/** A trimmed, non-empty string. Unpaired surrogates are refused because UTF-8 cannot store them. */
export function createTextField(maxLength) {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine(
      text => !/\p{Surrogate}/u.test(text),
      'This contains a damaged character.',
    );
}

export const codeField = createTextField(MAX_CODE_LENGTH);
export const palletCodeField = codeField
  .overwrite(normalizePalletCode)
  .max(MAX_CODE_LENGTH);
export const nameField = createTextField(255);
export const noteField = createTextField(1000);
export const packNameField = createTextField(40);
export const documentNumberField = createTextField(40);

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter a valid e-mail address.'));

/** A non-negative exact decimal: price, cost or balance. */
export const decimalField = z
  .number()
  .min(0)
  .max(MAX_DECIMAL)
  .refine(
    value => hasScale(value, QUANTITY_SCALE),
    `Use at most ${QUANTITY_SCALE} decimal places.`,
  );

export const quantityField = decimalField.positive();

/** Accepts an absent value, and reads null or a blank string as null. */
export function makeOptional(field) {
  return z
    .preprocess(
      value =>
        typeof value === 'string' && value.trim() === '' ? null : value,
      field.nullable(),
    )
    .optional();
}

export function createLinesField(lineSchema, minCount = 1) {
  return z
    .array(lineSchema)
    .min(minCount, 'Add at least one line.')
    .max(MAX_LINE_COUNT, `Use at most ${MAX_LINE_COUNT} lines.`);
}

const addressPartField = makeOptional(nameField);

/** A postal address. A plain string is read as `line1`. */
export const addressField = z.preprocess(
  value => (typeof value === 'string' ? {line1: value} : value),
  z.object({
    name: addressPartField,
    line1: addressPartField,
    line2: addressPartField,
    city: addressPartField,
    region: addressPartField,
    postalCode: addressPartField,
    country: addressPartField,
  }),
);

/**
 * Returns the PATCH body for `inputSchema`: every field optional, plus the edited `version` and an `editId`.
 * `inputSchema` must declare no top-level defaults, because zod would apply them to absent fields.
 */
export function createPatchSchema(inputSchema) {
  return inputSchema
    .partial()
    .extend({version: versionField, editId: idField.optional()});
}

/** Returns the response schema of a stored record: the input fields, metadata and `shape`. */
export function createRecordSchema(inputSchema, shape = {}) {
  return z.looseObject({
    ...inputSchema.shape,
    id: idField,
    version: versionField,
    createdAt: timestampField,
    updatedAt: timestampField,
    ...shape,
  });
}
