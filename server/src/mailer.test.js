import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import {SMTPServer} from 'smtp-server';
import {createMailer} from './mailer.js';

// This machine, under an address that is not in LOOPBACK_HOSTS. macOS does not configure it.
const REMOTE_HOST = '127.0.0.2';
const skip = process.platform === 'darwin';

/** Returns `sendMail(query, timeoutMs)` to a new SMTP server, and the passwords that reached it. */
async function startServer(context, host, options) {
  const passwords = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 10,
    onAuth({username, password}, session, done) {
      passwords.push(password);
      done(null, {user: username});
    },
    onData: (stream, session, done) => stream.on('end', done).resume(),
    ...options,
  });
  // A client that refuses the certificate resets its connection.
  server.on('error', () => {});
  await once(server.listen(0, host), 'listening');
  context.after(() => new Promise(resolve => server.close(resolve)));
  const sendMail = (query = '', timeoutMs = 20_000) =>
    createMailer({
      SMTP_URL: `smtp://app:secret@${host}:${server.server.address().port}${query}`,
      MAIL_FROM: 'app@aisleworks.test',
      MAIL_TIMEOUT_MS: timeoutMs,
    }).sendMail({to: 'user@aisleworks.test', text: 'Code'});
  return {passwords, sendMail};
}

test(
  'a remote server without STARTTLS gets no password, unless the URL allows it',
  {skip},
  async context => {
    const {passwords, sendMail} = await startServer(context, REMOTE_HOST);
    await assert.rejects(sendMail(), {reason: 'tls'});
    assert.deepEqual(passwords, []);
    await sendMail('?requireTLS=false');
    assert.deepEqual(passwords, ['secret']);
  },
);

test(
  'a remote server with an untrusted certificate gets no password',
  {skip},
  async context => {
    const {passwords, sendMail} = await startServer(context, REMOTE_HOST, {
      disabledCommands: [],
    });
    await assert.rejects(sendMail(), {reason: 'tls'});
    assert.deepEqual(passwords, []);
    await sendMail('?tls.rejectUnauthorized=false');
    assert.deepEqual(passwords, ['secret']);
  },
);

test('a refusal is classified by the step that the server refused', async context => {
  const refuseStep = (...args) =>
    args.at(-1)(Object.assign(new Error('Refused'), {responseCode: 550}));
  for (const [reason, options] of [
    ['authentication', {onAuth: refuseStep}],
    ['recipient', {onRcptTo: refuseStep}],
    [
      'refused',
      {
        onData: (stream, session, done) =>
          stream.on('end', () => refuseStep(done)).resume(),
      },
    ],
  ]) {
    const {sendMail} = await startServer(context, '127.0.0.1', options);
    await assert.rejects(sendMail(), {reason});
  }
});

test('a timeout before the message is transmitted is a definite failure', async context => {
  const {sendMail} = await startServer(context, '127.0.0.1', {onRcptTo() {}});
  await assert.rejects(sendMail('', 400), {reason: 'connection'});
});
