import {createError} from '@aisleworks/domain/common/errors.js';
import {
  createRecordSchema,
  idField,
  timestampField,
} from '@aisleworks/domain/common/fields.js';
import {apiKeyInputSchema} from '@aisleworks/domain/features/integrations/apiKeys.js';
import {z} from 'zod';
import {runInTransaction} from '../../../database/transactions.js';
import {registerRecordRoutes} from '../../../records/recordRoutes.js';
import {API_KEY_KIND, apiKeyRepository} from './repository.js';
import {
  createApiKey,
  presentApiKeys,
  revokeApiKey,
  takeOverApiKey,
} from './service.js';

const apiKeySchema = createRecordSchema(apiKeyInputSchema, {
  warehouseName: z.string(),
  ownerId: idField.nullable(),
  ownerName: z.string().nullable(),
  active: z.boolean(),
  lastUsedAt: timestampField.nullable(),
});

export default function registerApiKeyRoutes(app) {
  registerRecordRoutes(app, {
    path: '/api-keys',
    repository: apiKeyRepository,
    readPermission: 'manage',
    writePermission: 'manage',
    inputSchema: apiKeyInputSchema,
    recordSchema: apiKeySchema,
    filterShape: {ownerId: idField.optional()},
    applyFilters: (query, {ownerId}) =>
      query.where({kind: API_KEY_KIND, ...(ownerId && {ownerId})}),
    assertAccess(user, {kind}) {
      if (kind !== API_KEY_KIND) {
        throw createError('NOT_FOUND', {label: apiKeyRepository.label});
      }
    },
    presentRecords: (db, user, apiKeys) => presentApiKeys(db, apiKeys),
    actions: {revoke: {run: revokeApiKey}, 'take-over': {run: takeOverApiKey}},
  });

  app.post('/api-keys', {
    config: {permission: 'manage'},
    schema: {
      summary: 'Create one API key; only this response contains its token',
      body: apiKeyInputSchema.extend({id: idField.optional()}),
      response: {201: apiKeySchema.extend({token: z.string()})},
    },
    async handler({user, body}, reply) {
      reply.code(201);
      return runInTransaction(app.db, trx => createApiKey(trx, user, body));
    },
  });
}
