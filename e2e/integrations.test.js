import assert from 'node:assert/strict';
import {test} from 'node:test';
import {Webhook} from 'standardwebhooks';
import {
  RECEIVER_ENVIRONMENT,
  startWebhookReceiver,
} from '../dev/fakes/webhookReceiver.js';
import {createApiClient} from '../dev/testing/apiClient.js';
import {startSuite} from './support/startSuite.js';

const suite = await startSuite({environment: RECEIVER_ENVIRONMENT});

async function openIntegrations() {
  const app = await suite.openApp('manager', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await app.openTile('Manage');
  await app.pressCard('Integrations');
  return app;
}

async function copyValue(app, label) {
  await app.pressButton(`Copy ${label}`);
  await app.waitForText('Copied');
  return app.page.evaluate(() => navigator.clipboard.readText());
}

test('a manager creates, copies and revokes an API key', async () => {
  const app = await openIntegrations();
  await app.captureScreenshots('integrations');
  await app.pressCard('API keys');
  await app.pressButton('New API key');
  await app.fillField('Name', 'Web shop');
  await app.captureScreenshots('key-form');
  await app.pressButton('Create key');
  const client = createApiClient(suite.app, {
    token: await copyValue(app, 'API key'),
  });
  await app.captureScreenshots('key-created');
  assert.equal((await client.request('GET', '/quotes')).status, 200);
  await app.pressButton('Done');
  await app.captureScreenshots('keys');
  await app.pressButton('Revoke');
  await app.waitForText('Revoke Web shop?');
  await app.pressButton('Revoke');
  await app.waitForText('Web shop revoked');
  assert.equal((await client.request('GET', '/quotes')).status, 401);
});

test('a manager adds a webhook, tests it, resends a failure and deletes it', async context => {
  const receiver = await startWebhookReceiver();
  context.after(receiver.close);
  const app = await openIntegrations();
  await app.pressCard('Webhooks');
  await app.pressButton('New webhook');
  await app.fillField('Name', 'Web shop');
  await app.fillField('Web address', receiver.url);
  await app.pressButton('Save');
  await app.waitForText('Choose at least one event.');
  await app.captureScreenshots('webhook-form');
  await app.pressButton('Sales order status', 'checkbox');
  await app.pressButton('Save');
  await app.pressButton('Signing secret');
  const verifier = new Webhook(await copyValue(app, 'Signing secret'));
  await app.captureScreenshots('webhook-secret');
  await app.pressButton('Close');

  const item = await suite.fixtures.createItem();
  const order = await suite.fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 1},
  ]);
  await receiver.waitForRequests(1);
  const [{body, headers}] = receiver.requests;
  assert.equal(verifier.verify(body, headers).data.number, order.number);

  receiver.setStatus(503);
  await app.pressButton('Send test');
  await app.waitForQuantity('Failed', 1);
  await app.captureScreenshots('webhook');
  await app.pressCard('The receiver answered 503');
  receiver.setStatus(202);
  await app.pressButton('Resend');
  await app.waitForText('The receiver answered 202');
  await app.captureScreenshots('webhook-delivery');

  await app.pressButton('Back');
  await app.pressButton('Edit');
  await app.pressButton('Delete');
  await app.waitForText('Delete Web shop?');
  await app.pressButton('Delete');
  await app.waitForText('No webhooks yet');
});

test('the API reference runs a request and loads nothing from another host', async () => {
  const app = await openIntegrations();
  await app.page.evaluate(() => navigator.serviceWorker.ready);
  const browserContext = app.page.context();
  const origins = new Set();
  browserContext.on('request', request =>
    origins.add(new URL(request.url()).origin),
  );
  const pendingPage = browserContext.waitForEvent('page');
  await app.pressCard('API reference');
  const page = await pendingPage;
  await page.getByRole('button', {name: 'Authorize'}).click();
  await page.getByRole('textbox').fill(suite.manager.token);
  await page.keyboard.press('Enter');
  await page.getByText('Close', {exact: true}).click();
  await page.getByRole('link', {name: 'api-keys'}).click();
  await page
    .getByRole('button', {name: /^GET .*api-keys/})
    .first()
    .click();
  await page.getByRole('button', {name: 'Try it out'}).click();
  const response = page.waitForResponse('**/api/api-keys*');
  await page.getByRole('button', {name: 'Execute'}).click();
  assert.equal((await response).status(), 200);
  assert.deepEqual([...origins], [suite.url]);
});
