import {randomInt, scrypt, timingSafeEqual} from 'node:crypto';
import {promisify} from 'node:util';
import {createError} from '@aisleworks/domain/common/errors.js';
import {assertPerson} from '@aisleworks/domain/features/integrations/apiKeys.js';
import {
  BADGE_ALPHABET,
  BADGE_PREFIX,
  BADGE_SECRET_LENGTH,
  buildBadgeUser,
  canHoldBadge,
  createBadgeError,
  createPinError,
  MAX_PIN_ATTEMPTS,
} from '@aisleworks/domain/features/sharedDevices/badges.js';
import {v7 as createUuid} from 'uuid';
import {runInTransaction} from '../../database/transactions.js';
import {
  hashSecret,
  issueToken,
  readSessionUser,
  revokeBadge,
} from '../auth/tokens.js';
import {authenticateDevice} from './enrolments.js';

const PIN_HASH_BYTE_COUNT = 32;

/** The salt is the badge's code, which is not stored, so a copy of the database does not allow a search for PINs. */
function hashPin({code, pin}) {
  return promisify(scrypt)(pin, code, PIN_HASH_BYTE_COUNT);
}

function generateBadgeCode() {
  const characters = Array.from(
    {length: BADGE_SECRET_LENGTH},
    () => BADGE_ALPHABET[randomInt(BADGE_ALPHABET.length)],
  );
  return BADGE_PREFIX + characters.join('');
}

/** Replaces the badge of the user `userId`. */
export async function storeBadge(trx, userId, {code, pin}) {
  const pinHash = (await hashPin({code, pin})).toString('hex');
  await revokeBadge(trx, userId);
  await trx('badges').insert({
    id: createUuid(),
    userId,
    codeHash: hashSecret(code),
    pinHash,
    attemptCount: 0,
    issuedAt: new Date(),
  });
}

/** Gives the user `userId` a new badge, and returns its code, which cannot be read again. */
export async function issueBadge(trx, manager, userId, pin) {
  assertPerson(manager);
  const account = await trx('users')
    .where({id: userId, kind: 'person'})
    .forUpdate()
    .first();
  if (!account) {
    throw createError('NOT_FOUND', {label: 'user'});
  }
  if (!canHoldBadge(readSessionUser(account))) {
    throw createBadgeError('BADGE_NOT_ISSUABLE');
  }
  const code = generateBadgeCode();
  await storeBadge(trx, userId, {code, pin});
  return code;
}

export async function findUserBadge(db, userId) {
  const badge = await db('badges').where({userId}).first();
  return badge
    ? {
        issuedAt: badge.issuedAt.toISOString(),
        isLocked: badge.attemptCount >= MAX_PIN_ATTEMPTS,
      }
    : null;
}

export async function unlockBadge(db, manager, userId) {
  assertPerson(manager);
  await db('badges').where({userId}).update({attemptCount: 0});
}

/** Returns `{user, isLocked}` for those of `badgeIds` that are valid on the device of `enrolment`. */
export async function listValidBadges(db, {warehouseId}, badgeIds) {
  const rows = await db('badges')
    .join('users', 'users.id', 'userId')
    .whereIn('badges.id', badgeIds)
    .select('users.*', 'attemptCount', {badgeId: 'badges.id'});
  return rows
    .map(({badgeId, attemptCount, ...account}) => ({
      user: buildBadgeUser(readSessionUser(account), {badgeId, warehouseId}),
      isLocked: attemptCount >= MAX_PIN_ATTEMPTS,
    }))
    .filter(({user}) => user);
}

/** Returns `{user}` or `{error}`. It does not throw, so the attempt is committed. The lock serializes attempts. */
async function attemptPin(trx, enrolment, {code, pin}) {
  const badge = await trx('badges')
    .where({codeHash: hashSecret(code)})
    .forUpdate()
    .first();
  const [validBadge] = badge
    ? await listValidBadges(trx, enrolment, [badge.id])
    : [];
  if (!validBadge || validBadge.isLocked) {
    return {
      error: createBadgeError(validBadge ? 'BADGE_LOCKED' : 'BADGE_NOT_VALID'),
    };
  }
  const isCorrect = timingSafeEqual(
    await hashPin({code, pin}),
    Buffer.from(badge.pinHash, 'hex'),
  );
  const attemptCount = isCorrect ? 0 : badge.attemptCount + 1;
  await trx('badges').where({id: badge.id}).update({attemptCount});
  return isCorrect
    ? {user: validBadge.user}
    : {error: createPinError(attemptCount, 'BADGE_LOCKED')};
}

/** Returns `{user, enrolment}` for a badge and PIN on an enrolled device, or throws. */
export async function authenticateBadge(db, {deviceToken, ...credentials}) {
  const enrolment = await authenticateDevice(db, deviceToken);
  const {user, error} = await runInTransaction(db, trx =>
    attemptPin(trx, enrolment, credentials),
  );
  if (error) {
    throw error;
  }
  return {user, enrolment};
}

/** Starts a badge session. It renews `previousToken` when that belongs to the same badge and device. */
export async function createBadgeSession(db, {previousToken, ...credentials}) {
  const {user, enrolment} = await authenticateBadge(db, credentials);
  const origin = {badgeId: user.badgeId, enrolmentId: enrolment.id};
  const now = new Date();
  const isRenewed =
    previousToken &&
    (await db('auth_tokens')
      .where({...origin, tokenHash: hashSecret(previousToken)})
      .update({createdAt: now, lastUsedAt: now})) > 0;
  return {
    token: isRenewed ? previousToken : await issueToken(db, user.id, origin),
    user,
    signedInAt: now.toISOString(),
  };
}
