import {z} from 'zod';
import {isTimeZone} from '../dates.js';
import {
  addressField,
  codeField,
  createTextField,
  decimalField,
  emailField,
  idField,
  makeOptional,
  nameField,
  quantityField,
} from '../fields.js';
import {ROLES} from '../roles.js';

export const TRACKING_MODES = ['none', 'lot', 'serial'];

const contactShape = {
  email: makeOptional(emailField),
  phone: makeOptional(createTextField(40)),
  address: makeOptional(addressField),
};

export const companyInputSchema = z.object({
  name: nameField,
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Enter a three-letter code, such as USD.'),
  ...contactShape,
});

export const warehouseInputSchema = z.object({
  name: nameField,
  timeZone: createTextField(64).refine(
    isTimeZone,
    'Enter a time zone, such as Europe/Berlin.',
  ),
  address: contactShape.address,
});

export const userInputSchema = z.object({
  email: emailField,
  name: makeOptional(nameField),
  role: z.enum(ROLES),
  warehouseId: idField.optional(),
  active: z.boolean().optional(),
});

export const itemInputSchema = z.object({
  sku: codeField,
  name: nameField,
  barcode: makeOptional(codeField),
  barcodes: z
    .array(z.object({barcode: codeField, packQty: quantityField.default(1)}))
    .max(50, 'Use at most 50 extra barcodes.')
    .optional(),
  rfidEpc: makeOptional(codeField.toUpperCase()),
  uom: createTextField(16).optional(),
  tracking: z.enum(TRACKING_MODES).optional(),
  reorderPoint: decimalField.optional(),
  unitCost: decimalField.optional(),
  unitPrice: decimalField.optional(),
  supplierId: makeOptional(idField),
  leadTimeDays: z.int().min(0).max(3650).optional(),
});

export const binInputSchema = z.object({
  code: createTextField(64),
  barcode: makeOptional(codeField),
  warehouseId: idField.optional(),
});

/** A customer or a supplier. */
export const partnerInputSchema = z.object({
  name: nameField,
  externalId: makeOptional(codeField),
  ...contactShape,
});
