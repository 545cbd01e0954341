import {keyBy} from 'es-toolkit';
import {loadReference} from '../../../records/references.js';
import {createRecord, updateRecord} from '../../../records/saveRecords.js';
import {issueToken} from '../../auth/tokens.js';
import {warehouseRepository} from '../../warehouses/repository.js';
import {API_KEY_KIND, apiKeyRepository} from './repository.js';

/** Returns the new key with its `token`, which cannot be read again. */
export async function createApiKey(trx, user, input) {
  const warehouse = await loadReference(
    trx,
    warehouseRepository,
    input.warehouseId ?? user.warehouseId,
    'warehouseId',
  );
  const apiKey = await createRecord(trx, user, apiKeyRepository, {
    ...input,
    kind: API_KEY_KIND,
    warehouseId: warehouse.id,
    warehouseName: warehouse.name,
    active: true,
  });
  const token = await issueToken(trx, apiKey.id, {lastUsedAt: null});
  return {...apiKey, lastUsedAt: null, token};
}

/** The token's row is kept for its last use. No route makes a revoked key active again. */
export async function revokeApiKey(trx, user, apiKey) {
  if (apiKey.active) {
    await updateRecord(trx, user, apiKeyRepository, apiKey, {active: false});
  }
}

/** Adds `lastUsedAt`. A key that deleted its own token through /auth/logout is not active. */
export async function presentApiKeys(db, apiKeys) {
  const tokens = await db('auth_tokens')
    .select('userId', 'lastUsedAt')
    .whereIn(
      'userId',
      apiKeys.map(apiKey => apiKey.id),
    );
  const tokensByKeyId = keyBy(tokens, token => token.userId);
  return apiKeys.map(apiKey => ({
    ...apiKey,
    active: apiKey.active && apiKey.id in tokensByKeyId,
    lastUsedAt: tokensByKeyId[apiKey.id]?.lastUsedAt ?? null,
  }));
}
