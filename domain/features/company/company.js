import {uniq} from 'es-toolkit';
import {z} from 'zod';
import {defineRecord} from '../../common/defineRecord.js';
import {
  emailField,
  idField,
  makeOptional,
  nameField,
} from '../../common/fields.js';
import {additionalRolesField, ROLES} from '../../common/roles.js';
import {
  CONTACT_FIELDS,
  EMAILS_SHIPMENTS_FIELD,
} from '../../common/sharedFields.js';

const MAX_REASON_COUNT = 20;
const MAX_REASON_LENGTH = 40;

/** The reasons that the app offers for an adjustment. Null selects its built-in ones. */
const REASONS_FIELD = {
  schema: makeOptional(
    z
      .array(z.string())
      .max(MAX_REASON_COUNT, `Use at most ${MAX_REASON_COUNT} reasons.`)
      .refine(
        reasons => reasons.every(reason => reason.length <= MAX_REASON_LENGTH),
        `Use at most ${MAX_REASON_LENGTH} characters for each reason.`,
      )
      .refine(
        reasons => uniq(reasons).length === reasons.length,
        'List each reason once.',
      )
      .pipe(z.array(nameField)),
  ),
  type: 'json',
  replica: true,
};

export const companyRecord = defineRecord({
  collection: 'companies',
  label: 'company',
  replicaPermission: 'lookup',
  fields: {
    name: {schema: nameField, replica: true},
    currency: {
      schema: z
        .string()
        .trim()
        .toUpperCase()
        .regex(/^[A-Z]{3}$/, 'Enter a three-letter code, such as USD.'),
      replica: true,
    },
    hasSoldSerials: {type: 'boolean', replica: true},
    stockAdditionReasons: REASONS_FIELD,
    stockRemovalReasons: REASONS_FIELD,
    ...CONTACT_FIELDS,
    taxNumber: {schema: makeOptional(nameField), replica: false},
    emailsShipments: EMAILS_SHIPMENTS_FIELD,
    hasInvoiceSeries: {
      schema: z.boolean().optional(),
      type: 'boolean',
      replica: false,
    },
  },
});

export const companyInputSchema = companyRecord.inputSchema;

export const userRecord = defineRecord({
  collection: 'users',
  label: 'user',
  fields: {
    // `person`, or `apiKey` for the account behind an API key, which has no e-mail address.
    kind: {},
    email: {schema: makeOptional(emailField)},
    name: {schema: makeOptional(nameField)},
    role: {schema: z.enum(ROLES)},
    additionalRoles: {schema: additionalRolesField, type: 'jsonList'},
    warehouseId: {schema: idField.optional()},
    warehouseName: {lookup: ['warehouseId', 'warehouses', 'name']},
    active: {schema: z.boolean().optional(), type: 'boolean'},
  },
});

export const userInputSchema = userRecord.inputSchema;
