import {hash, randomBytes} from 'node:crypto';
import {
  buildBadgeUser,
  OFFLINE_VALIDITY_DAYS,
} from '@aisleworks/domain/features/sharedDevices/badges.js';
import {pick, uniq} from 'es-toolkit';
import {createBatchLoader} from '../../database/batching.js';
import {runSql} from '../../database/runSql.js';
import {readRow} from '../../records/rows.js';

const TOKEN_IDLE_TIMEOUT_MS = 30 * 24 * 3_600_000;
const TOKEN_MAX_AGE_MS = 90 * 24 * 3_600_000;
// Work from the last day of offline use can be uploaded for as long again.
const BADGE_TOKEN_MAX_AGE_MS = 2 * OFFLINE_VALIDITY_DAYS * 24 * 3_600_000;
const LAST_USE_RESOLUTION_MS = 60_000;

const USER_COLUMNS = [
  'id',
  'kind',
  'email',
  'name',
  'role',
  'additionalRoles',
  'warehouseId',
];

export function hashSecret(secret) {
  return hash('sha256', secret);
}

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

export async function issueToken(
  trx,
  userId,
  {lastUsedAt = new Date(), badgeId, enrolmentId} = {},
) {
  const token = generateToken();
  await trx('auth_tokens').insert({
    tokenHash: hashSecret(token),
    userId,
    createdAt: new Date(),
    lastUsedAt,
    badgeId,
    enrolmentId,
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
    `SELECT tokens.tokenHash, tokens.createdAt, lastUsedAt, users.id, kind, email, users.name, role,
       additionalRoles, users.warehouseId, users.active, badgeId, enrolments.warehouseId AS deviceWarehouseId,
       enrolments.active AND badges.id IS NOT NULL AS isBadgeAccepted
     FROM auth_tokens AS tokens JOIN users ON users.id = tokens.userId
     LEFT JOIN device_enrolments AS enrolments ON enrolments.id = enrolmentId
     LEFT JOIN badges ON badges.id = badgeId
     WHERE tokens.tokenHash IN (?) AND (users.active OR badgeId IS NOT NULL)`,
    [uniq(tokenHashes)],
  );
  const rowsByHash = new Map(rows.map(row => [row.tokenHash, row]));
  return tokenHashes.map(tokenHash => rowsByHash.get(tokenHash));
}

/** The user of an ended badge session has `isRevoked`, and serves only to identify the author of unsent work. */
function restrictToBadge(
  user,
  {active, createdAt, badgeId, isBadgeAccepted, deviceWarehouseId: warehouseId},
) {
  const isValid =
    isBadgeAccepted && Date.now() - createdAt <= BADGE_TOKEN_MAX_AGE_MS;
  return (
    (isValid && buildBadgeUser({...user, active}, {badgeId, warehouseId})) || {
      ...user,
      role: 'operator',
      additionalRoles: [],
      warehouseId,
      isRevoked: true,
    }
  );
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
    const {tokenHash, createdAt, lastUsedAt} = row;
    const user = readSessionUser(pick(row, USER_COLUMNS));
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
    return row.badgeId ? restrictToBadge(user, row) : user;
  };
}

export async function revokeToken(db, token) {
  await db('auth_tokens')
    .where({tokenHash: hashSecret(token)})
    .delete();
}

/** Ends the user's e-mail sessions. */
export async function revokeUserTokens(trx, userId) {
  await trx('auth_tokens').where({userId, badgeId: null}).delete();
}

/** Deletes the user's badge, which ends its sessions. */
export async function revokeBadge(trx, userId) {
  await trx('badges').where({userId}).delete();
}

/** Returns true while a shared device may hold unsent work of the user. */
export async function hasBadgeTokens(trx, userId) {
  return Boolean(
    await trx('auth_tokens')
      .where({userId})
      .whereNotNull('badgeId')
      .first('userId'),
  );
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
