import {createTransport} from 'nodemailer';
import {LOOPBACK_HOSTS} from './config.js';

const CONNECTION_TIMEOUT_MS = 10_000;

export const MAIL_FAILURE_REASONS = [
  'connection',
  'tls',
  'authentication',
  'recipient',
  'refused',
  'unconfirmed',
];

export const TEST_MESSAGE = {
  subject: 'Aisleworks test mail',
  text: 'Aisleworks can send mail through this server.\n',
};

/** `reason` is one of MAIL_FAILURE_REASONS. Only an `unconfirmed` message may have been delivered. */
export class MailError extends Error {
  constructor(reason, cause) {
    const hint =
      reason === 'tls'
        ? ' SMTP_URL needs a server with TLS and a trusted certificate; see docs/deployment.md.'
        : '';
    super(`Mail failed (${reason}): ${cause.message}.${hint}`, {cause});
    this.name = 'MailError';
    this.code = cause.code;
    this.reason = reason;
  }
}

function getFailureReason(
  {code, command, message, responseCode},
  isTransmitted,
) {
  if (isTransmitted && !responseCode) {
    return 'unconfirmed';
  }
  if (
    code === 'ETLS' ||
    (code === 'ESOCKET' && /certificate|SSL/.test(message))
  ) {
    return 'tls';
  }
  if (code === 'EAUTH') {
    return 'authentication';
  }
  if (command === 'RCPT TO' && responseCode >= 500) {
    return 'recipient';
  }
  return responseCode ? 'refused' : 'connection';
}

/** Adds the default options that the query of `smtpUrl` does not set. */
function buildTransportUrl(smtpUrl) {
  const url = new URL(smtpUrl);
  const defaults = {
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    requireTLS:
      !LOOPBACK_HOSTS.includes(url.hostname) &&
      url.searchParams.get('ignoreTLS') !== 'true',
  };
  for (const [option, value] of Object.entries(defaults)) {
    url.searchParams.set(option, url.searchParams.get(option) ?? value);
  }
  return url.href;
}

/** Returns `{sendMail(message)}`, which settles within MAIL_TIMEOUT_MS and rejects with a MailError. */
export function createMailer({SMTP_URL, MAIL_FROM, MAIL_TIMEOUT_MS}) {
  const url = buildTransportUrl(SMTP_URL);
  return {
    async sendMail(message) {
      const transport = createTransport(url, {from: MAIL_FROM});
      let isTransmitted = false;
      // The message stream is read only after the server has accepted the DATA command.
      transport.use('stream', (mail, done) => {
        mail.message.processFunc(stream =>
          stream.once('end', () => {
            isTransmitted = true;
          }),
        );
        done();
      });
      try {
        await transport.sendMail({
          ...message,
          signal: AbortSignal.timeout(MAIL_TIMEOUT_MS),
        });
      } catch (error) {
        throw new MailError(getFailureReason(error, isTransmitted), error);
      }
    },
  };
}
