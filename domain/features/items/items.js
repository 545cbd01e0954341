import {z} from 'zod';
import {defineFields, defineRecord} from '../../common/defineRecord.js';
import {
  codeField,
  createTextField,
  decimalField,
  idField,
  makeOptional,
  nameField,
  noteField,
  packNameField,
  quantityField,
} from '../../common/fields.js';
import {
  defineCode,
  defineNumber,
  defineText,
  makeRequired,
} from '../../common/importColumns.js';
import {DELETED_FIELD} from '../../common/sharedFields.js';
import {createTaxCodeFields} from '../pricing/taxCodes.js';
import {RENTAL_ITEM_FIELDS} from '../rentals/rates.js';
import {MAX_BARCODE_COUNT, packsField} from './itemRules.js';

export const TRACKING_MODES = ['none', 'lot', 'serial'];

const ITEM_KINDS = ['stock', 'service'];

const barcodeFields = defineFields({
  barcode: {schema: codeField, replica: true},
  packQty: {schema: quantityField.default(1), replica: true},
});

/** A quantity that shapes suggested orders. Null and 0 mean that it does not apply. */
const definePlanningQty = (...aliases) => ({
  schema: makeOptional(decimalField),
  defaultValue: null,
  replica: false,
  importColumn: defineNumber(...aliases),
});
const DEFAULT_PACK_FIELD = {
  schema: makeOptional(packNameField),
  defaultValue: null,
  replica: true,
  importColumn: defineText(),
};

export const itemRecord = defineRecord({
  collection: 'items',
  label: 'item',
  replicaPermission: 'lookup',
  fields: {
    sku: {
      schema: codeField,
      replica: true,
      importColumn: makeRequired(
        defineCode(
          'item code',
          'item number',
          'item no',
          'part number',
          'part no',
          'product code',
        ),
      ),
    },
    name: {
      schema: nameField,
      replica: true,
      importColumn: defineText(
        'item name',
        'product name',
        'title',
        'description',
      ),
    },
    uom: {
      schema: createTextField(16).optional(),
      defaultValue: 'EA',
      replica: true,
      importColumn: defineText('unit', 'unit of measure'),
    },
    category: {
      schema: makeOptional(createTextField(64)),
      defaultValue: null,
      replica: false,
      importColumn: defineText(
        'item category',
        'product category',
        'item group',
      ),
    },
    description: {
      schema: makeOptional(noteField),
      defaultValue: null,
      replica: false,
      importColumn: {
        ...defineText('long description'),
        sharesHeaderWith: 'name',
      },
    },
    weightKg: {
      schema: makeOptional(decimalField),
      defaultValue: null,
      replica: true,
      importColumn: defineNumber('weight kg'),
    },
    reorderPoint: {
      schema: decimalField.optional(),
      defaultValue: 0,
      replica: true,
      importColumn: defineNumber('reorder level', 'minimum stock'),
    },
    maxQty: definePlanningQty('maximum stock', 'order up to'),
    minOrderQty: definePlanningQty('minimum order', 'minimum order qty', 'moq'),
    orderMultiple: definePlanningQty(),
    // The standard cost: the default of purchase order lines and of opening stock.
    unitCost: {
      schema: decimalField.optional(),
      defaultValue: 0,
      permission: 'viewCosts',
      importColumn: defineNumber('cost'),
    },
    unitPrice: {
      schema: decimalField.optional(),
      defaultValue: 0,
      permission: 'viewPrices',
      importColumn: defineNumber('price', 'sales price', 'unit price'),
    },
    leadTimeDays: {
      schema: z.int().min(0).max(3650).optional(),
      defaultValue: 0,
      replica: false,
      importColumn: defineNumber('lead time'),
    },
    supplierId: {
      schema: makeOptional(idField),
      defaultValue: null,
      replica: false,
    },
    supplierName: {
      lookup: ['supplierId', 'suppliers', 'name'],
      replica: false,
      importColumn: {
        ...defineText('supplier name', 'vendor'),
        name: 'supplier',
      },
    },
    supplierCode: {
      schema: makeOptional(codeField),
      defaultValue: null,
      replica: true,
      importColumn: defineCode('supplier sku', 'vendor code', 'vendor sku'),
    },
    barcode: {
      schema: makeOptional(codeField),
      replica: true,
      importColumn: defineCode('ean', 'upc', 'gtin'),
    },
    barcodes: {
      schema: z
        .array(barcodeFields.inputSchema)
        .max(
          MAX_BARCODE_COUNT,
          `Use at most ${MAX_BARCODE_COUNT} extra barcodes.`,
        )
        .optional(),
      child: barcodeFields,
      defaultValue: [],
      replica: true,
      importColumn: {...defineCode('barcodes'), name: 'extraBarcodes'},
    },
    tracking: {
      schema: z.enum(TRACKING_MODES).optional(),
      defaultValue: 'none',
      replica: true,
      importColumn: defineText(),
    },
    rfidEpc: {
      schema: makeOptional(codeField.toUpperCase()),
      defaultValue: null,
      replica: true,
      importColumn: defineCode('rfid', 'epc'),
    },
    kind: {
      schema: z.enum(ITEM_KINDS).optional(),
      defaultValue: 'stock',
      replica: true,
      importColumn: defineText(),
    },
    packs: {
      schema: packsField.optional(),
      type: 'jsonList',
      defaultValue: [],
      replica: true,
      importColumn: defineText(),
    },
    purchasePackName: DEFAULT_PACK_FIELD,
    salesPackName: DEFAULT_PACK_FIELD,
    ...createTaxCodeFields({replica: true}),
    ...RENTAL_ITEM_FIELDS,
    warrantyMonths: {
      schema: makeOptional(z.int().min(0).max(600)),
      defaultValue: null,
      replica: false,
      importColumn: defineNumber('warranty term'),
    },
    photoUpdatedAt: {type: 'timestamp', defaultValue: null, replica: true},
    currentRevision: {defaultValue: 0, replica: true},
    averageCost: {isComputed: true, permission: 'viewCosts'},
    deleted: DELETED_FIELD,
  },
});

export const itemInputSchema = itemRecord.inputSchema;
