import {randomInt, randomUUID} from 'node:crypto';
import {createError} from '@aisleworks/domain/common/errors.js';
import {sendMonitoredMail} from './mailStatus.js';
import {consumeRateLimit, getWindowEnd} from './rateLimits.js';
import {hashSecret, issueToken, readSessionUser} from './tokens.js';

const CODE_LENGTH = 8;
const CODE_VALIDITY_MINUTES = 10;
const MAX_CODE_ATTEMPTS = 5;
const MAX_CODES_PER_ADDRESS = 10;
const MAX_REQUESTS_PER_IP = 1000;

export async function assertIpWithinLimit(trx, ip) {
  if (!(await consumeRateLimit(trx, `ip:${ip}`, MAX_REQUESTS_PER_IP))) {
    throw Object.assign(createError('RATE_LIMITED'), {
      retryAfterSeconds: Math.ceil((getWindowEnd() - Date.now()) / 1000),
    });
  }
}

function findActiveUser(db, email) {
  return db('users')
    .where({email, active: true})
    .first('id', 'email', 'name', 'role', 'additionalRoles', 'warehouseId');
}

/** Replaces the address's code and returns the new one, or null for an unknown or limited address. */
export async function createSignInCode(trx, email) {
  if (
    !(await findActiveUser(trx, email)) ||
    !(await consumeRateLimit(trx, `email:${email}`, MAX_CODES_PER_ADDRESS))
  ) {
    return null;
  }
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const salt = randomUUID();
  const expiresAt = new Date(Date.now() + CODE_VALIDITY_MINUTES * 60_000);
  await trx('sign_in_codes')
    .insert({
      email,
      salt,
      codeHash: hashSecret(salt + code),
      attemptCount: 0,
      expiresAt,
    })
    .onConflict('email')
    .merge();
  return code;
}

export function sendSignInCode(app, email, code) {
  return sendMonitoredMail(app, {
    to: email,
    subject: 'Your Aisleworks sign-in code',
    text: [
      `Your sign-in code is ${code}`,
      `It works once and expires in ${CODE_VALIDITY_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this message.\n',
    ].join('\n\n'),
  });
}

/** Returns `{token, user}`, or null for a wrong code. It does not throw, so the attempt is committed. */
export async function redeemSignInCode(trx, {email, code}) {
  const storedCode = await trx('sign_in_codes')
    .where({email})
    .forUpdate()
    .first();
  await trx('sign_in_codes').where({email}).increment('attemptCount');
  const isValid =
    storedCode?.attemptCount < MAX_CODE_ATTEMPTS &&
    storedCode.expiresAt > new Date() &&
    storedCode.codeHash === hashSecret(storedCode.salt + code);
  // The lock keeps a concurrent change of address from missing the new token when it revokes all.
  const user = isValid && (await findActiveUser(trx, email).forShare());
  if (!user) {
    return null;
  }
  await trx('sign_in_codes').where({email}).delete();
  return {token: await issueToken(trx, user.id), user: readSessionUser(user)};
}
