import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {EVENT_TYPES} from '@aisleworks/domain/features/integrations/webhooks.js';
import {groupBy, pick} from 'es-toolkit';
import {Webhook} from 'standardwebhooks';
import {
  RECEIVER_ENVIRONMENT,
  startWebhookReceiver,
} from '../../../../../dev/fakes/webhookReceiver.js';
import {assertApiError} from '../../../../../dev/testing/assertApiError.js';
import {createProductionFixtures} from '../../../../../dev/testing/productionFixtures.js';
import {createRentalFixtures} from '../../../../../dev/testing/rentalFixtures.js';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';
import {createServer} from '../../../createServer.js';
import pruneFeedJob from '../../sync/jobs.js';
import {pruneDeliveries, sendDueDeliveries} from './deliveries.js';
import {fanOutEvents} from './fanOut.js';
import {sendDelivery} from './sendDelivery.js';

const backend = await createTestBackend({environment: RECEIVER_ENVIRONMENT});
const {db, config, manager, fixtures} = backend;
const secondApp = await createServer({config, db});
after(() => secondApp.close().then(backend.close));
const item = await fixtures.createItem({unitPrice: 5});
const createOrder = overrides =>
  fixtures.createSalesOrder([{itemId: item.id, qtyOrdered: 2}], overrides);

async function subscribeReceiver(
  context,
  eventTypes = ['salesOrder.statusChanged'],
) {
  const receiver = await startWebhookReceiver();
  const {id} = await manager.post('/webhooks', {
    name: 'Shop',
    url: receiver.url,
    eventTypes,
  });
  const path = `/webhooks/${id}`;
  context.after(() => manager.delete(path).finally(receiver.close));
  return Object.assign(receiver, await manager.get(`${path}/secret`), {
    path,
    listDeliveries: async () => (await manager.get(`${path}/deliveries`)).data,
  });
}

async function runDeliveryJob(app = backend.app) {
  await fanOutEvents(db);
  await sendDueDeliveries(app);
}

test('every event type arrives signed, once, with two servers running', async context => {
  await createOrder();
  const receiver = await subscribeReceiver(context, EVENT_TYPES);
  const quoteReceiver = await subscribeReceiver(context, [
    'quote.statusChanged',
  ]);
  const itemId = item.id;
  const bin = await fixtures.createBin();
  const purchase = await fixtures.createPurchaseOrder([
    {itemId, qtyOrdered: 9},
  ]);
  await manager.postTransaction({
    type: 'receipt',
    refId: purchase.id,
    itemId,
    toBinId: bin.id,
    qty: 9,
  });
  const order = await createOrder({externalId: 'shop-1'});
  await fixtures.shipOrder(order, [{itemId, fromBinId: bin.id, qty: 2}], {
    trackingNo: '1Z9',
  });
  await manager.post('/quotes', {
    customerId: order.customerId,
    lines: [{itemId, qty: 1}],
  });
  const production = createProductionFixtures(manager);
  await production.releaseBom(item, [[await fixtures.createItem(), 1]]);
  await production.releaseWorkOrder(item, 1);
  await manager.post('/transfer-orders', {
    toWarehouseId: (await fixtures.createWarehouse()).id,
    lines: [{itemId, qtyOrdered: 1}],
  });
  const rentals = createRentalFixtures(backend);
  const unit = await rentals.createUnit('Ü-1');
  await manager.postTransaction(
    rentals.buildCheckOut(unit, {id: order.customerId}),
  );
  await manager.postTransaction(
    rentals.buildCheckIn(unit, {needsRepair: true}),
  );
  await Promise.all([runDeliveryJob(), runDeliveryJob(secondApp)]);

  const events = groupBy(
    receiver.requests.map(({body, headers}) =>
      new Webhook(receiver.secret).verify(body, headers),
    ),
    event => event.type,
  );
  const listData = type => events[type].map(event => event.data);
  assert.deepEqual(Object.keys(events).sort(), EVENT_TYPES.toSorted());
  assert.deepEqual(
    listData('salesOrder.statusChanged')
      .map(data => data.status)
      .sort(),
    ['open', 'packed', 'packing', 'shipped'],
  );
  const [shipment] = listData('shipment.posted');
  assert.deepEqual(
    [shipment.order.externalId, shipment.trackingNo, shipment.lines[0].qty],
    ['shop-1', '1Z9', 2],
  );
  assert.deepEqual(
    listData('stock.changed').find(({id}) => id === shipment.id).items,
    [{itemId, sku: item.sku, onHand: 7}],
  );
  assert.equal(listData('rental.checkedIn')[0].lines[0].needsRepair, true);
  assert.equal(quoteReceiver.requests.length, 1);
});

test('another server retries with backoff until the last attempt, and a resend keeps the id', async context => {
  const receiver = await subscribeReceiver(context);
  receiver.setStatus(500);
  await createOrder();
  await runDeliveryJob();
  const delaysMinutes = [];
  let [delivery] = await receiver.listDeliveries();
  while (delivery.status === 'pending') {
    const delayMs =
      Date.parse(delivery.nextAttemptAt) - Date.parse(delivery.lastAttemptAt);
    delaysMinutes.push(Math.round(delayMs / 6000) / 10);
    await db('webhook_deliveries').update({nextAttemptAt: new Date(0)});
    await runDeliveryJob(secondApp);
    [delivery] = await receiver.listDeliveries();
  }
  assert.deepEqual(delaysMinutes, [0.1, 0.5, 5, 30, 120, 300, 600, 1440, 1440]);
  assert.equal((await manager.get(receiver.path)).failedCount, 1);

  receiver.setStatus(204);
  const resent = await manager.post(
    `${receiver.path}/deliveries/${delivery.id}/resend`,
  );
  assert.equal(resent.status, 'delivered');
  assert.deepEqual(
    receiver.requests.map(({headers}) => headers['webhook-id']),
    Array(11).fill(delivery.id),
  );
});

test('a failed resend leaves a delivered event delivered, and schedules no retry', async context => {
  const receiver = await subscribeReceiver(context);
  await createOrder();
  await runDeliveryJob();
  const [{id}] = await receiver.listDeliveries();
  receiver.setStatus(500);

  await manager.post(`${receiver.path}/deliveries/${id}/resend`);

  const [{status, responseStatus, nextAttemptAt}] =
    await receiver.listDeliveries();
  assert.deepEqual(
    [status, responseStatus, nextAttemptAt],
    ['delivered', 500, null],
  );
});

test('a redirect is a failure, and 410 turns the webhook off', async context => {
  const receiver = await subscribeReceiver(context);
  receiver.setStatus(307, {location: `${receiver.url}/moved`});
  assert.deepEqual(
    pick(await manager.post(`${receiver.path}/test`), [
      'status',
      'responseStatus',
    ]),
    {status: 'failed', responseStatus: 307},
  );
  receiver.setStatus(410);
  for (let index = 0; index < 2; index += 1) {
    await createOrder();
    await runDeliveryJob();
  }
  assert.deepEqual(
    receiver.requests.map(request => request.path),
    ['/events', '/events'],
  );
  assert.equal((await manager.get(receiver.path)).active, false);
});

test('an endpoint that does not answer delays no other', async context => {
  const slowReceiver = await subscribeReceiver(context);
  const receiver = await subscribeReceiver(context);
  slowReceiver.sendResponse = () => {};
  await createOrder();
  const firstRun = runDeliveryJob();
  await Promise.all([
    slowReceiver.waitForRequests(1),
    receiver.waitForRequests(1),
  ]);
  await createOrder();
  while (receiver.requests.length < 2) {
    await runDeliveryJob(secondApp);
  }
  assert.equal(slowReceiver.requests.length, 1);
  slowReceiver.close();
  await firstRun;
});

test('an attempt connects to the checked address, ignores the response body and times out', async context => {
  const receiver = await subscribeReceiver(context);
  const sendAttempt = options =>
    sendDelivery(
      {
        secret: receiver.secret,
        url: receiver.url.replace('127.0.0.1', 'hooks.test'),
      },
      {id: 'message', body: '{}'},
      {
        allowedAddresses: ['127.0.0.1'],
        lookup: async () => [{address: '127.0.0.1', family: 4}],
        ...options,
      },
    );
  receiver.sendResponse = response => response.write('This body never ends');
  assert.deepEqual(await sendAttempt({allowedAddresses: []}), {
    failureReason: 'addressRefused',
  });
  assert.equal(receiver.requests.length, 0);
  assert.deepEqual(await sendAttempt(), {responseStatus: 200});
  receiver.sendResponse = () => {};
  assert.deepEqual(await sendAttempt({timeoutMs: 100}), {
    failureReason: 'timeout',
  });
});

test('an unlisted loopback target is refused on save and on delivery', async context => {
  const {url, path, requests} = await subscribeReceiver(context);
  const [allowedAddress] = config.WEBHOOK_ALLOWED_ADDRESSES.splice(0);
  context.after(() => config.WEBHOOK_ALLOWED_ADDRESSES.push(allowedAddress));
  const input = {name: 'Shop', url, eventTypes: EVENT_TYPES, version: 1};
  for (const route of [
    ['POST', '/webhooks'],
    ['PATCH', path],
  ]) {
    await assertApiError(
      manager.request(...route, input),
      422,
      'WEBHOOK_ADDRESS_REFUSED',
    );
    for (const invalidUrl of [
      'shop',
      'http://[',
      url.replace('http', 'ftp'),
      url.replace('//', '//user:password@'),
    ]) {
      await assertApiError(
        manager.request(...route, {...input, url: invalidUrl}),
        422,
        'INVALID_VALUES',
      );
    }
  }
  assert.equal(
    (await manager.post(`${path}/test`)).failureReason,
    'addressRefused',
  );
  assert.deepEqual(requests, []);
});

test('the secret is for managers, stays out of history and can be replaced', async context => {
  const {path, secret: oldSecret, requests} = await subscribeReceiver(context);
  const sales = await backend.signIn('sales');
  await assertApiError(
    sales.request('GET', `${path}/secret`),
    403,
    'MANAGER_ONLY',
  );
  const {secret} = await manager.post(`${path}/rotate-secret`);
  const webhook = await manager.patch(path, {name: 'Store', version: 1});
  assert.doesNotMatch(
    JSON.stringify([webhook, await db('record_history')]),
    /whsec_/,
  );
  await manager.post(`${path}/test`);
  const [{body, headers}] = requests;
  assert.equal(new Webhook(secret).verify(body, headers).type, 'webhook.test');
  assert.throws(() => new Webhook(oldSecret).verify(body, headers));
});

test('only old deliveries are pruned', async context => {
  const receiver = await subscribeReceiver(context);
  await manager.post(`${receiver.path}/test`);
  await db('webhook_deliveries').update({createdAt: new Date(0)});
  const {id} = await manager.post(`${receiver.path}/test`);
  await pruneDeliveries(db);
  assert.deepEqual(
    (await receiver.listDeliveries()).map(delivery => delivery.id),
    [id],
  );
});

test('events outlive the feed’s retention until they are queued', async context => {
  const receiver = await subscribeReceiver(context);
  await createOrder();
  await createOrder();
  context.mock.timers.enable({
    apis: ['Date'],
    now: Date.now() + 15 * 86_400_000,
  });
  await pruneFeedJob.run({db});
  context.mock.timers.reset();
  await fanOutEvents(db);
  assert.equal((await receiver.listDeliveries()).length, 2);
});
