import {z} from 'zod';
import {defineRecord} from '../../common/defineRecord.js';
import {
  addressField,
  codeField,
  createTextField,
  idField,
  makeOptional,
  nameField,
} from '../../common/fields.js';
import {
  defineCode,
  defineText,
  makeRequired,
} from '../../common/importColumns.js';
import {
  CONTACT_FIELDS,
  DELETED_FIELD,
  EMAILS_SHIPMENTS_FIELD,
} from '../../common/sharedFields.js';
import {PAYMENT_DAYS_FIELD} from '../pricing/pricingFields.js';
import {createTaxCodeFields} from '../pricing/taxCodes.js';

const fields = {
  externalId: {
    schema: makeOptional(codeField),
    replica: false,
    importColumn: defineCode('id', 'code', 'account number'),
  },
  name: {
    schema: nameField,
    replica: true,
    importColumn: makeRequired(
      defineText('company', 'customer', 'supplier', 'vendor'),
    ),
  },
  ...CONTACT_FIELDS,
  paymentDays: PAYMENT_DAYS_FIELD,
  deleted: DELETED_FIELD,
};

const MAX_LIST_LENGTH = 50;

const shipToSchema = z.object({
  label: createTextField(80),
  address: addressField.refine(address => address.line1, {
    path: ['line1'],
    message: 'Enter the street.',
  }),
});

const contactSchema = z.object({
  name: nameField,
  jobTitle: makeOptional(nameField),
  email: CONTACT_FIELDS.email.schema,
  phone: CONTACT_FIELDS.phone.schema,
});

function defineListField(entrySchema) {
  return {
    schema: z
      .array(entrySchema)
      .max(MAX_LIST_LENGTH, `Use at most ${MAX_LIST_LENGTH}.`)
      .optional(),
    type: 'jsonList',
    replica: false,
  };
}

export const customerRecord = defineRecord({
  collection: 'customers',
  label: 'customer',
  replicaPermission: 'rent',
  fields: {
    ...fields,
    ...createTaxCodeFields({replica: false}),
    isTaxExempt: {
      schema: z.boolean().optional(),
      type: 'boolean',
      replica: false,
      importColumn: defineText('tax exempt'),
    },
    priceListId: {schema: makeOptional(idField), permission: 'viewPrices'},
    priceListName: {
      lookup: ['priceListId', 'priceLists', 'name'],
      permission: 'viewPrices',
      importColumn: {...defineText(), name: 'priceList'},
    },
    shipToAddresses: defineListField(shipToSchema),
    contacts: defineListField(contactSchema),
    emailsShipments: EMAILS_SHIPMENTS_FIELD,
  },
});

export const supplierRecord = defineRecord({
  collection: 'suppliers',
  label: 'supplier',
  replicaPermission: 'receive',
  fields,
});

export const customerInputSchema = customerRecord.inputSchema;

/** The fields that customers and suppliers share. */
export const partnerInputSchema = supplierRecord.inputSchema;
