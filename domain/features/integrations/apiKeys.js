import {z} from 'zod';
import {defineErrors} from '../../common/errors.js';
import {idField, nameField} from '../../common/fields.js';
import {
  additionalRolesField,
  hasPermission,
  ROLES,
} from '../../common/roles.js';

export const apiKeyInputSchema = z.object({
  name: nameField,
  role: z.enum(ROLES),
  additionalRoles: additionalRolesField,
  warehouseId: idField.optional(),
});

const createApiKeyError = defineErrors({
  PERSON_REQUIRED: [403, 'An API key cannot do this. Sign in as a manager.'],
});

/** Throws a 403 for an API key, which must not create access that outlives it. */
export function assertPerson(user) {
  if (user.kind === 'apiKey') {
    throw createApiKeyError('PERSON_REQUIRED');
  }
}

/** Returns true when a change deactivates or demotes `account`, whose API keys are then revoked. */
export function losesApiKeys(account, changedAccount) {
  return (
    !changedAccount.active ||
    (hasPermission(account, 'manage') &&
      !hasPermission(changedAccount, 'manage'))
  );
}
