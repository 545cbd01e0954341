import {z} from 'zod';
import {defineRecord} from '../../common/defineRecord.js';
import {idField, nameField} from '../../common/fields.js';

export const DEFAULT_IDLE_MINUTES = 5;
const MAX_IDLE_MINUTES = 240;

/** A manager's permission for one device to accept the badges of one warehouse. */
export const deviceEnrolmentRecord = defineRecord({
  collection: 'deviceEnrolments',
  label: 'shared device',
  isWarehouseScoped: true,
  fields: {
    name: {schema: nameField},
    warehouseId: {schema: idField.optional()},
    idleMinutes: {
      schema: z
        .int()
        .min(1)
        .max(MAX_IDLE_MINUTES)
        .default(DEFAULT_IDLE_MINUTES),
    },
    active: {type: 'boolean'},
  },
});
