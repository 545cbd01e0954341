import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertApiError} from '../../../../dev/testing/assertApiError.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import {createMailer} from '../../mailer.js';

const {app, config, db, manager, fixtures, mailbox, close} =
  await createTestBackend({environment: {LOG_LEVEL: 'silent'}});
after(close);
const item = await fixtures.createItem({unitPrice: 50});

/** Creates a draft quote. Each `sendRequest(overrides)` e-mails it under the same request id. */
async function prepareEmail(overrides) {
  const to = `${crypto.randomUUID()}@example.test`;
  const {id, version} = await manager.post('/quotes', {
    customerId: (await fixtures.createCustomer({email: to})).id,
    lines: [{itemId: item.id, qty: 2}],
    ...overrides,
  });
  const path = `/quotes/${id}/email`;
  const body = {id: crypto.randomUUID(), version};
  return {
    to,
    sendRequest: changes =>
      manager.request('POST', path, {...body, ...changes}),
    readPreview: () => manager.get(path),
    countMessages: () =>
      mailbox.messages.filter(message => message.to === to).length,
  };
}

test('a repeated request reports the first message; another id or text sends a new one', async () => {
  const {to, sendRequest, countMessages} = await prepareEmail();
  const responses = [
    ...(await Promise.all([sendRequest(), sendRequest()])),
    await sendRequest(),
  ];
  assert.deepEqual(
    responses.map(({body}) => body),
    Array(3).fill({to, status: 'sent'}),
  );
  assert.equal(countMessages(), 1);

  await sendRequest({version: undefined, message: 'Corrected'});
  await sendRequest({version: undefined, id: crypto.randomUUID()});
  assert.equal(countMessages(), 3);
});

test('a retry while the mail server is slow waits for the first result', async () => {
  const {to, sendRequest, readPreview, countMessages} = await prepareEmail();
  const confirmMessage = mailbox.deferNextConfirmation();
  const arrival = mailbox.waitForMessage(to);
  const firstResponse = sendRequest();
  await arrival;
  const secondResponse = sendRequest();
  assert.equal((await readPreview()).lastEmail.state, 'sending');

  confirmMessage();

  for (const {body} of await Promise.all([firstResponse, secondResponse])) {
    assert.deepEqual(body, {to, status: 'sent'});
  }
  assert.equal((await readPreview()).lastEmail.state, 'sent');
  assert.equal(countMessages(), 1);
});

test('a message that the mail server never confirms is neither called unsent nor repeated', async context => {
  const {sendRequest, readPreview, countMessages} = await prepareEmail();
  context.mock.method(
    app.mailer,
    'sendMail',
    createMailer({...config, MAIL_TIMEOUT_MS: 3000}).sendMail,
  );
  mailbox.deferNextConfirmation();
  await assertApiError(sendRequest(), 409, 'MAIL_UNCONFIRMED');
  await assertApiError(sendRequest(), 409, 'MAIL_UNCONFIRMED');
  assert.equal((await readPreview()).lastEmail.state, 'unconfirmed');
  assert.equal(countMessages(), 1);
});

test('a message whose server process ended while sending is unconfirmed', async () => {
  const {to, sendRequest, countMessages} = await prepareEmail();
  await sendRequest();
  await db('document_emails')
    .where({recipient: to})
    .update({state: 'sending', leaseExpiresAt: new Date(0)});
  await assertApiError(sendRequest(), 409, 'MAIL_UNCONFIRMED');
  assert.equal(countMessages(), 1);
});

test('a definite failure is sent by its retry', async context => {
  const {sendRequest, countMessages} = await prepareEmail();
  context.mock.method(
    app.mailer,
    'sendMail',
    () => Promise.reject(new Error('Connection refused')),
    {times: 1},
  );
  await assertApiError(sendRequest(), 502, 'MAIL_FAILED');
  assert.equal((await sendRequest()).body.status, 'sent');
  assert.equal(countMessages(), 1);
});

test('a character without a font is named before anything is sent', async () => {
  const {sendRequest, readPreview, countMessages} = await prepareEmail({
    note: '上海 ⌀12 ሀ',
  });
  assert.deepEqual((await readPreview()).unprintableCharacters, ['ሀ']);
  const {error} = await assertApiError(
    sendRequest(),
    422,
    'UNPRINTABLE_CHARACTERS',
  );
  assert.match(error, /ሀ \(U\+1200\)/);
  assert.equal(countMessages(), 0);
  await sendRequest({allowsUnprintable: true});
  assert.equal(countMessages(), 1);
});
