import {mapValues} from 'es-toolkit';
import {z} from 'zod';
import {
  addressField,
  createTextField,
  emailField,
  makeOptional,
} from './fields.js';
import {defineCode, defineText} from './importColumns.js';

/** Returns the lookups that name the item of a line. Devices resolve it in their own replica. */
export function createItemLookups(foreignKey = 'itemId', replica = false) {
  return mapValues({sku: 'sku', itemName: 'name', uom: 'uom'}, field => ({
    lookup: [foreignKey, 'items', field],
    replica,
  }));
}

export const DELETED_FIELD = {
  type: 'boolean',
  defaultValue: false,
  replica: true,
};

/** On a customer, or on the company for all customers. */
export const EMAILS_SHIPMENTS_FIELD = {
  schema: z.boolean().optional(),
  type: 'boolean',
  defaultValue: false,
  replica: false,
};

export const CONTACT_FIELDS = {
  email: {
    schema: makeOptional(emailField),
    replica: false,
    importColumn: defineText('email address'),
  },
  phone: {
    schema: makeOptional(createTextField(40)),
    replica: false,
    importColumn: defineCode('telephone', 'phone number'),
  },
  address: {
    schema: makeOptional(addressField),
    type: 'json',
    replica: false,
    importColumn: {type: 'address'},
  },
};

/** The fields of a child that names a quantity of a lot. */
export const STOCK_FIELDS = {
  itemId: {replica: true},
  lotOrSerial: {type: 'optionalCode', replica: true},
  qty: {replica: true},
};
