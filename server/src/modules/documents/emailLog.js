// One row per e-mail request, in the state `sending`, `sent`, `failed` or `unconfirmed`.
import {setTimeout as delay} from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

/** A `sending` row whose lease has expired belongs to a process that ended before it knew the result. */
function getState({state, leaseExpiresAt}) {
  return state === 'sending' && leaseExpiresAt < new Date()
    ? 'unconfirmed'
    : state;
}

/** Returns true when the caller must send the message: the request is new, or has only failed. */
export async function claimEmail(
  db,
  {requestHash, recordId, recipient},
  leaseDurationMs,
) {
  const times = {
    startedAt: new Date(),
    leaseExpiresAt: new Date(Date.now() + leaseDurationMs),
  };
  await db('document_emails')
    .insert({requestHash, recordId, recipient, state: 'failed', ...times})
    .onConflict('requestHash')
    .ignore();
  const rowCount = await db('document_emails')
    .where({requestHash, state: 'failed'})
    .update({state: 'sending', ...times});
  return rowCount === 1;
}

export async function setEmailState(db, requestHash, state) {
  await db('document_emails').where({requestHash}).update({state});
}

/** Resolves with a request's state once it is not `sending`, or with undefined for a new request. */
export async function waitForEmailState(db, requestHash) {
  for (;;) {
    const email = await db('document_emails').where({requestHash}).first();
    const state = email && getState(email);
    if (state !== 'sending') {
      return state;
    }
    await delay(POLL_INTERVAL_MS);
  }
}

export async function findLastEmail(db, recordId) {
  const email = await db('document_emails')
    .where({recordId})
    .orderBy('startedAt', 'desc')
    .first();
  return email
    ? {to: email.recipient, state: getState(email), startedAt: email.startedAt}
    : null;
}

/** Returns the recipient of an e-mail of the record that was, or may have been, delivered. */
export async function findEarlierRecipient(db, recordId) {
  const email = await db('document_emails')
    .where({recordId})
    .whereNot({state: 'failed'})
    .first('recipient');
  return email?.recipient;
}
