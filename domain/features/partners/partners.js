import {defineRecord} from '../../common/defineRecord.js';
import {codeField, makeOptional, nameField} from '../../common/fields.js';
import {
  defineCode,
  defineText,
  makeRequired,
} from '../../common/importColumns.js';
import {CONTACT_FIELDS, DELETED_FIELD} from '../../common/sharedFields.js';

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
  deleted: DELETED_FIELD,
};

export const customerRecord = defineRecord({
  collection: 'customers',
  label: 'customer',
  replicaPermission: 'rent',
  fields,
});

export const supplierRecord = defineRecord({
  collection: 'suppliers',
  label: 'supplier',
  fields,
});

/** A customer or a supplier. */
export const partnerInputSchema = customerRecord.inputSchema;
