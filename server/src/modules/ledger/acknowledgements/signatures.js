// An acknowledgement is `<key id>.<claims as base64url JSON>.<HMAC-SHA256 of the first two parts>`.
import {createHmac, timingSafeEqual} from 'node:crypto';
import {attempt} from 'es-toolkit';
import {runSql} from '../../../database/runSql.js';

export async function loadSigningKey(db) {
  const [key] = await runSql(
    db,
    'SELECT id, secret FROM acknowledgement_keys LIMIT 1',
  );
  return key;
}

function appendSignature(key, encodedClaims) {
  const message = `${key.id}.${encodedClaims}`;
  return `${message}.${createHmac('sha256', key.secret).update(message).digest('base64url')}`;
}

export function signClaims(key, claims) {
  return appendSignature(
    key,
    Buffer.from(JSON.stringify(claims)).toString('base64url'),
  );
}

/** Returns `{claims, isGenuine, hasUnknownKey}`. Unless `isGenuine`, `claims` is untrusted input. */
export function verifyAcknowledgement(key, acknowledgement) {
  const [keyId, encodedClaims = ''] = acknowledgement.split('.');
  const actualBytes = Buffer.from(acknowledgement);
  const expectedBytes = Buffer.from(appendSignature(key, encodedClaims));
  const [, claims] = attempt(() =>
    JSON.parse(Buffer.from(encodedClaims, 'base64url')),
  );
  return {
    claims,
    isGenuine:
      actualBytes.length === expectedBytes.length &&
      timingSafeEqual(actualBytes, expectedBytes),
    hasUnknownKey: keyId !== key.id,
  };
}
