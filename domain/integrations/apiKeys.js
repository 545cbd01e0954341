import {z} from 'zod';
import {idField, nameField} from '../fields.js';
import {ROLES} from '../roles.js';

export const apiKeyInputSchema = z.object({
  name: nameField,
  role: z.enum(ROLES),
  warehouseId: idField.optional(),
});
