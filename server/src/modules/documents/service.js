import {defineErrors} from '@aisleworks/domain/common/errors.js';
import {resolveWarehouseId} from '@aisleworks/domain/common/roles.js';
import {getUserName} from '@aisleworks/domain/common/users.js';
import {runInSnapshot, runInTransaction} from '../../database/connection.js';
import {getCompany} from '../company/repository.js';
import {warehouseRepository} from '../warehouses/repository.js';
import {renderDocument} from './pdf/renderDocument.js';
import {getPdfFileName} from './sendPdf.js';

const createDocumentError = defineErrors({
  DOCUMENT_CHANGED: [
    409,
    '{{number}} has changed since you opened it. Check it before you send it.',
  ],
  RECIPIENT_REQUIRED: [422, '{{name}} has no e-mail address. Enter one.'],
  RECIPIENT_REFUSED: [
    422,
    'The mail server refused the address {{to}}. Nothing was sent.',
  ],
  MAIL_FAILED: [
    502,
    'The mail server did not accept the e-mail, so {{number}} was not sent.',
  ],
});

/** Returns the record `id` of a document `type` (documentTypes.js), and its document for `renderDocument`. */
export function loadDocument(db, user, type, id, options) {
  return runInSnapshot(db, async trx => {
    const record = await type.repository.getById(trx, id);
    const warehouse = await warehouseRepository.getById(
      trx,
      resolveWarehouseId(user, record.warehouseId),
    );
    const company = await getCompany(trx);
    const content = await type.buildContent(
      {db: trx, company, warehouse},
      record,
      options,
    );
    return {record, document: {company, number: record.number, ...content}};
  });
}

async function getPartnerEmail(db, {partnerRepository, partnerField}, record) {
  const {name, email} = await partnerRepository.getById(
    db,
    record[partnerField],
  );
  if (!email) {
    throw createDocumentError('RECIPIENT_REQUIRED', {field: 'to', name});
  }
  return email;
}

async function sendDocument({mailer, log}, user, document, {to, message}) {
  const {company, title, number} = document;
  const content = await renderDocument(document);
  const introduction =
    message ?? `Please find ${title.toLowerCase()} ${number} attached.`;
  try {
    await mailer.sendMail({
      to,
      replyTo: user.email,
      subject: `${title} ${number} from ${company.name}`,
      text: [introduction, '', getUserName(user), company.name].join('\n'),
      attachments: [{filename: getPdfFileName(document), content}],
    });
  } catch (error) {
    log.error(
      {code: error.code, reason: error.message},
      'document e-mail failed',
    );
    throw error.command === 'RCPT TO' && error.responseCode >= 500
      ? createDocumentError('RECIPIENT_REFUSED', {field: 'to', to})
      : createDocumentError('MAIL_FAILED', {number});
  }
}

/**
 * E-mails a document and then issues its record if that is a draft. No lock is held while the mail
 * server is awaited, so a record that was edited meanwhile stays a draft: its content was not sent.
 */
export async function emailDocument(app, user, type, id, input) {
  const {db} = app;
  const {record, document} = await loadDocument(db, user, type, id);
  if (input.version && input.version !== record.version) {
    throw createDocumentError('DOCUMENT_CHANGED', {number: record.number});
  }
  const to = input.to ?? (await getPartnerEmail(db, type.email, record));
  await sendDocument(app, user, document, {to, message: input.message});
  const {status} = await runInTransaction(db, async trx => {
    const [currentRecord] = await type.repository.findByIds(trx, [id], {
      lock: true,
    });
    return record.status === 'draft' &&
      currentRecord?.version === record.version
      ? type.email.issueDraft(trx, user, currentRecord)
      : (currentRecord ?? record);
  });
  return {to, status};
}
