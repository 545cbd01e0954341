import {z} from 'zod';
import {idField, nameField} from '../../common/fields.js';
import {ROLES} from '../../common/roles.js';

export const apiKeyInputSchema = z.object({
  name: nameField,
  role: z.enum(ROLES),
  warehouseId: idField.optional(),
});
