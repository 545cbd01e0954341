import {hash, randomUUID} from 'node:crypto';
import {defineErrors, DomainError} from '@aisleworks/domain/common/errors.js';
import {getUserName} from '@aisleworks/domain/common/users.js';
import {describeCharacters} from '@aisleworks/domain/features/documents/documents.js';
import {runInTransaction} from '../../database/transactions.js';
import {
  claimEmail,
  findEarlierRecipient,
  findLastEmail,
  setEmailState,
  waitForEmailState,
} from './emailLog.js';
import {loadDocument} from './loadDocument.js';
import {
  findUnprintableCharacters,
  renderDocument,
} from './pdf/renderDocument.js';
import {getPdfFileName} from './sendPdf.js';

/** Time beyond the mail timeout for storing the result. */
const LEASE_MARGIN_MS = 30_000;

const createEmailError = defineErrors({
  ALREADY_EMAILED: [409, '{{number}} has already been e-mailed to {{to}}.'],
  DOCUMENT_CHANGED: [
    409,
    '{{number}} has changed since you opened it. Check it before you send it.',
  ],
  // Not a 5xx, which clients repeat automatically.
  MAIL_UNCONFIRMED: [
    409,
    'The mail server received the e-mail but did not confirm it, so {{number}} may have reached {{to}}. Ask them before you send it again.',
  ],
  RECIPIENT_REQUIRED: [422, '{{name}} has no e-mail address. Enter one.'],
  RECIPIENT_REFUSED: [
    422,
    'The mail server refused the address {{to}}. Nothing was sent.',
  ],
  UNPRINTABLE_CHARACTERS: [
    422,
    'The PDF cannot show {{description}}. Nothing was sent.',
  ],
  MAIL_FAILED: [
    502,
    'The mail server did not accept the e-mail, so {{number}} was not sent.',
  ],
});

function loadPartner(db, {email}, record) {
  return email.partnerRepository.getById(db, record[email.partnerField]);
}

/** Returns what a sender must know before e-mailing the record `id` of a document `type`. */
export async function previewEmail(db, user, type, id) {
  const {record, document} = await loadDocument(db, user, type, id);
  return {
    to: (await loadPartner(db, type, record)).email,
    unprintableCharacters: await findUnprintableCharacters(document),
    lastEmail: await findLastEmail(db, id),
  };
}

async function getDefaultRecipient(db, type, record) {
  const {name, email} = await loadPartner(db, type, record);
  if (!email) {
    throw createEmailError('RECIPIENT_REQUIRED', {field: 'to', name});
  }
  return email;
}

async function assertSendable(
  {record, document},
  {version, allowsUnprintable},
) {
  if (version && version !== record.version) {
    throw createEmailError('DOCUMENT_CHANGED', {number: record.number});
  }
  const characters = allowsUnprintable
    ? []
    : await findUnprintableCharacters(document);
  if (characters.length > 0) {
    throw createEmailError('UNPRINTABLE_CHARACTERS', {
      characters,
      description: describeCharacters(characters),
    });
  }
}

async function buildMessage({user, document, to}, introduction) {
  const {company, title, number} = document;
  return {
    to,
    replyTo: user.email,
    subject: `${title} ${number} from ${company.name}`,
    text: [
      introduction ?? `Please find ${title.toLowerCase()} ${number} attached.`,
      '',
      getUserName(user),
      company.name,
    ].join('\n'),
    attachments: [
      {
        filename: getPdfFileName(document),
        content: await renderDocument(document),
      },
    ],
  };
}

/**
 * No lock is held while the mail server is awaited, so a record that was edited meanwhile stays a
 * draft: its content was not sent. So does one that a rule refuses, which must not read as unsent.
 */
async function issueSentDraft(db, {user, type, record}) {
  try {
    await runInTransaction(db, async trx => {
      const [currentRecord] = await type.repository.findByIds(
        trx,
        [record.id],
        {lock: true},
      );
      if (
        record.status === 'draft' &&
        currentRecord?.version === record.version
      ) {
        await type.email.issueDraft(trx, user, currentRecord);
      }
    });
  } catch (error) {
    if (!(error instanceof DomainError)) {
      throw error;
    }
  }
}

/** Sends `email` unless a concurrent request does, and returns its final state. */
async function sendEmail({db, config, mailer, log}, email, input) {
  const {requestHash, record, to} = email;
  await assertSendable(email, input);
  const message = await buildMessage(email, input.message);
  const isClaimed = await claimEmail(
    db,
    {requestHash, recordId: record.id, recipient: to},
    config.MAIL_TIMEOUT_MS + LEASE_MARGIN_MS,
  );
  if (!isClaimed) {
    return waitForEmailState(db, requestHash);
  }
  try {
    await mailer.sendMail(message);
  } catch (error) {
    log.error(
      {code: error.code, reason: error.message},
      'document e-mail failed',
    );
    const state = error.reason === 'unconfirmed' ? 'unconfirmed' : 'failed';
    await setEmailState(db, requestHash, state);
    if (error.reason === 'recipient') {
      throw createEmailError('RECIPIENT_REFUSED', {field: 'to', to});
    }
    return state;
  }
  await issueSentDraft(db, email).finally(() =>
    setEmailState(db, requestHash, 'sent'),
  );
  return 'sent';
}

/**
 * E-mails a document and then issues its record if that is a draft. A request that repeats
 * `input.id`, recipient and message gets the first one's result, unless that is a definite failure.
 */
export async function emailDocument(app, user, type, id, input) {
  const {db} = app;
  const {record, document} = await loadDocument(db, user, type, id);
  const earlierRecipient =
    input.isFirstOnly && (await findEarlierRecipient(db, record.id));
  if (earlierRecipient) {
    throw createEmailError('ALREADY_EMAILED', {
      number: record.number,
      to: earlierRecipient,
    });
  }
  const to = input.to ?? (await getDefaultRecipient(db, type, record));
  const requestHash = hash(
    'sha256',
    JSON.stringify([input.id ?? randomUUID(), record.id, to, input.message]),
  );
  let state = await waitForEmailState(db, requestHash);
  if (!state || state === 'failed') {
    state = await sendEmail(
      app,
      {requestHash, user, type, record, document, to},
      input,
    );
  }
  if (state !== 'sent') {
    throw createEmailError(
      state === 'failed' ? 'MAIL_FAILED' : 'MAIL_UNCONFIRMED',
      {number: record.number, to},
    );
  }
  const [{status} = record] = await type.repository.findByIds(db, [id]);
  return {to, status};
}
