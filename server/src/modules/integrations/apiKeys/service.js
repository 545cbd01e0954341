import {createError} from '@aisleworks/domain/common/errors.js';
import {getUserName} from '@aisleworks/domain/common/users.js';
import {
  assertPerson,
  losesApiKeys,
} from '@aisleworks/domain/features/integrations/apiKeys.js';
import {keyBy} from 'es-toolkit';
import {loadReference} from '../../../records/references.js';
import {createRecord, updateRecord} from '../../../records/saveRecords.js';
import {issueToken} from '../../auth/tokens.js';
import {warehouseRepository} from '../../warehouses/repository.js';
import {API_KEY_KIND, apiKeyRepository} from './repository.js';

/** Returns the fields that make `user` a key's owner. The lock serializes this with their deactivation. */
async function lockOwner(trx, user) {
  assertPerson(user);
  const account = await trx('users').where({id: user.id}).forShare().first();
  if (!account || losesApiKeys(user, account)) {
    throw createError('MANAGER_ONLY');
  }
  return {ownerId: account.id, ownerName: getUserName(account)};
}

/** Returns the new key with its `token`, which cannot be read again. */
export async function createApiKey(trx, user, input) {
  const owner = await lockOwner(trx, user);
  const warehouse = await loadReference(
    trx,
    warehouseRepository,
    input.warehouseId ?? user.warehouseId,
    'warehouseId',
  );
  const apiKey = await createRecord(trx, user, apiKeyRepository, {
    ...input,
    ...owner,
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
  assertPerson(user);
  if (apiKey.active) {
    await updateRecord(trx, user, apiKeyRepository, apiKey, {active: false});
  }
}

export async function takeOverApiKey(trx, user, apiKey) {
  const owner = await lockOwner(trx, user);
  if (apiKey.ownerId !== owner.ownerId) {
    await updateRecord(trx, user, apiKeyRepository, apiKey, owner);
  }
}

export async function revokeOwnedApiKeys(trx, user, ownerId) {
  const apiKeys = await apiKeyRepository.findByColumn(
    trx,
    'ownerId',
    [ownerId],
    {lock: true},
  );
  for (const apiKey of apiKeys.filter(({active}) => active)) {
    await revokeApiKey(trx, user, apiKey);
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
