import {hash, randomBytes} from 'node:crypto';
import {createBatchLoader} from '../../database/batching.js';
import {runSql} from '../../database/runSql.js';
import {readRow} from '../../records/rows.js';

const TOKEN_IDLE_TIMEOUT_MS = 30 * 24 * 3_600_000;
const TOKEN_MAX_AGE_MS = 90 * 24 * 3_600_000;
const LAST_USE_RESOLUTION_MS = 60_000;

export function hashSecret(secret) {
  return hash('sha256', secret);
}

export async function issueToken(trx, userId, {lastUsedAt = new Date()} = {}) {
  const token = randomBytes(32).toString('base64url');
  await trx('auth_tokens').insert({
    tokenHash: hashSecret(token),
    userId,
    createdAt: new Date(),
    lastUsedAt,
  });
  return token;
}

/** Converts columns of `users` to the user of a session. */
export function readSessionUser(row) {
  return readRow(row, {additionalRoles: 'jsonList'});
}

async function findTokenUsers(db, tokenHashes) {
  const rows = await runSql(
    db,
    `SELECT tokenHash, auth_tokens.createdAt, lastUsedAt, users.id, kind, email, name, role, additionalRoles, warehouseId
     FROM auth_tokens JOIN users ON users.id = userId WHERE tokenHash IN (?) AND active`,
    [tokenHashes],
  );
  const rowsByHash = new Map(rows.map(row => [row.tokenHash, row]));
  return tokenHashes.map(tokenHash => rowsByHash.get(tokenHash));
}

/**
 * Returns `authenticateToken(token)`, which resolves to the active user that `token` belongs to, or
 * to null. Concurrent calls share a query and nothing is cached. API keys do not expire.
 */
export function createAuthenticator(db) {
  const findTokenUser = createBatchLoader(hashes => findTokenUsers(db, hashes));
  return async token => {
    const row = await findTokenUser(hashSecret(token));
    if (!row) {
      return null;
    }
    const {tokenHash, createdAt, lastUsedAt, ...user} = row;
    const idleMs = Date.now() - (lastUsedAt ?? 0);
    const isExpired =
      idleMs > TOKEN_IDLE_TIMEOUT_MS ||
      Date.now() - createdAt > TOKEN_MAX_AGE_MS;
    if (user.kind === 'person' && isExpired) {
      return null;
    }
    if (idleMs > LAST_USE_RESOLUTION_MS) {
      await db('auth_tokens')
        .where({tokenHash})
        .update({lastUsedAt: new Date()});
    }
    return readSessionUser(user);
  };
}

export async function revokeToken(db, token) {
  await db('auth_tokens')
    .where({tokenHash: hashSecret(token)})
    .delete();
}

export async function revokeUserTokens(trx, userId) {
  await trx('auth_tokens').where({userId}).delete();
}

export async function deleteExpiredTokens(db) {
  await db('auth_tokens')
    .where(query =>
      query
        .where('lastUsedAt', '<', new Date(Date.now() - TOKEN_IDLE_TIMEOUT_MS))
        .orWhere('createdAt', '<', new Date(Date.now() - TOKEN_MAX_AGE_MS)),
    )
    .whereIn('userId', db('users').where({kind: 'person'}).select('id'))
    .delete();
}
