import {intersection} from 'es-toolkit';
import {z} from 'zod';
import {defineErrors} from '../../common/errors.js';
import {hasPermission, listRoles} from '../../common/roles.js';

export const BADGE_PREFIX = 'AWB';
/** Crockford's base 32. */
export const BADGE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 100 random bits, so that a digest of the code cannot be reversed by search. */
export const BADGE_SECRET_LENGTH = 20;
export const MAX_PIN_ATTEMPTS = 5;
export const OFFLINE_VALIDITY_DAYS = 7;

/** The only roles that a badge session can have. */
const BADGE_ROLES = ['operator', 'production', 'rental', 'supervisor'];

// A sled may send an AIM symbology identifier first.
const BADGE_PATTERN = new RegExp(
  `^(?:][A-Z]\\w)?(${BADGE_PREFIX}[${BADGE_ALPHABET}]{${BADGE_SECRET_LENGTH}})$`,
);

export const pinSchema = z.object({
  pin: z.string().regex(/^\d{4,8}$/, 'Enter 4 to 8 digits.'),
});

export const createBadgeError = defineErrors({
  WRONG_PIN: [400, 'That PIN is wrong. Attempts left: {{remainingCount}}.'],
  DEVICE_NOT_ENROLLED: [
    403,
    'Badges do not work on this device. Ask a manager to enrol it.',
  ],
  BADGE_NOT_VALID: [403, 'This badge is not valid here. Ask a manager.'],
  BADGE_LOCKED: [
    403,
    'This badge is locked after too many wrong PINs. Ask a manager to unlock it.',
  ],
  BADGE_LOCKED_OFFLINE: [
    403,
    'Too many wrong PINs. This badge now needs a connection to sign in.',
  ],
  BADGE_NEEDS_CONNECTION: [
    403,
    `Connect to sign in. Offline, a badge works for ${OFFLINE_VALIDITY_DAYS} days after it was last used online on this device.`,
  ],
  SUPERVISOR_REQUIRED: [
    403,
    'This needs the badge of a supervisor or a manager.',
  ],
  BADGE_REVOKED: [
    403,
    'The badge, its user or the device was revoked before this was sent.',
  ],
  BADGE_NOT_ISSUABLE: [
    409,
    'Only active users who work in the warehouse can have a badge.',
  ],
  ATTEMPT_NOT_STORED: [
    507,
    'This device could not save the sign-in. Free some storage and try again.',
  ],
});

/** Returns the error of the wrong PIN number `attemptCount`, which is `lockedCode` from the last allowed one on. */
export function createPinError(attemptCount, lockedCode) {
  const remainingCount = MAX_PIN_ATTEMPTS - attemptCount;
  return remainingCount > 0
    ? createBadgeError('WRONG_PIN', {field: 'pin', remainingCount})
    : createBadgeError(lockedCode);
}

/** Returns the badge code in a scanned `value`, or undefined. */
export function parseBadgeCode(value) {
  return BADGE_PATTERN.exec(value.trim().toUpperCase())?.[1];
}

function listBadgeRoles(account) {
  return hasPermission(account, 'manage')
    ? BADGE_ROLES
    : intersection(listRoles(account), BADGE_ROLES);
}

export function canHoldBadge(account) {
  return Boolean(account.active) && listBadgeRoles(account).length > 0;
}

/** Returns the user that the badge `badgeId` of `account` signs in on a device of `warehouseId`, or null. */
export function buildBadgeUser(account, {badgeId, warehouseId}) {
  const {id, email, name} = account;
  const [role, ...additionalRoles] = listBadgeRoles(account);
  return canHoldBadge(account) &&
    (account.warehouseId === warehouseId || hasPermission(account, 'manage'))
    ? {id, email, name, role, additionalRoles, warehouseId, badgeId}
    : null;
}

/** Returns the user whose roles select the replica. All badge sessions of a device share one. */
export function getReplicaUser(user) {
  const [role, ...additionalRoles] = BADGE_ROLES;
  return user.badgeId ? {...user, role, additionalRoles} : user;
}
