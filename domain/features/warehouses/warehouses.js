import {z} from 'zod';
import {isTimeZone} from '../../common/dates.js';
import {defineRecord} from '../../common/defineRecord.js';
import {
  codeField,
  createTextField,
  decimalField,
  idField,
  makeOptional,
  nameField,
} from '../../common/fields.js';
import {
  defineCode,
  defineNumber,
  defineText,
  makeRequired,
} from '../../common/importColumns.js';
import {CONTACT_FIELDS, DELETED_FIELD} from '../../common/sharedFields.js';
import {BIN_USAGES} from '../../ledger/bins.js';
import {batchLimitsSchema} from './batchLimits.js';
import {aisleField, layoutSchema, positionField} from './layout.js';

function defineCountInterval(defaultValue) {
  return {
    schema: z.int().min(1).max(3650).optional(),
    defaultValue,
    replica: true,
  };
}

export const warehouseRecord = defineRecord({
  collection: 'warehouses',
  label: 'warehouse',
  replicaPermission: 'lookup',
  fields: {
    name: {schema: nameField, replica: true},
    timeZone: {
      schema: createTextField(64).refine(
        isTimeZone,
        'Enter a time zone, such as Europe/Berlin.',
      ),
      replica: true,
    },
    address: CONTACT_FIELDS.address,
    approvalThreshold: {
      schema: decimalField.optional(),
      defaultValue: 500,
      replica: true,
    },
    countIntervalDaysA: defineCountInterval(30),
    countIntervalDaysB: defineCountInterval(90),
    countIntervalDaysC: defineCountInterval(180),
    layout: {schema: makeOptional(layoutSchema), type: 'json', replica: true},
    batchLimits: {
      schema: makeOptional(batchLimitsSchema),
      type: 'json',
      replica: true,
    },
  },
});

export const warehouseInputSchema = warehouseRecord.inputSchema;

export const binRecord = defineRecord({
  collection: 'bins',
  label: 'bin',
  isWarehouseScoped: true,
  replicaPermission: 'lookup',
  fields: {
    code: {
      schema: createTextField(64),
      replica: true,
      importColumn: makeRequired(defineCode('bin', 'bin code', 'location')),
    },
    barcode: {
      schema: makeOptional(codeField),
      replica: true,
      importColumn: defineCode(),
    },
    aisle: {
      schema: makeOptional(aisleField),
      replica: true,
      importColumn: defineCode('aisle number'),
    },
    position: {
      schema: makeOptional(positionField),
      replica: true,
      importColumn: defineNumber('position m'),
    },
    usage: {
      schema: z.enum(BIN_USAGES, 'Enter pick or bulk.').optional(),
      defaultValue: 'pick',
      replica: true,
      importColumn: defineText('used as'),
    },
    warehouseId: {schema: idField.optional(), replica: true},
    kind: {defaultValue: 'storage', replica: true},
    deleted: DELETED_FIELD,
  },
});

export const binInputSchema = binRecord.inputSchema;

/** The warehouses besides a device's own. Without any, the app does not offer transfers. */
export const otherWarehouseRecord = defineRecord({
  collection: 'otherWarehouses',
  feedKey: 'warehouses',
  label: 'warehouse',
  replicaPermission: 'manage',
  fields: {name: {replica: true}},
});
