import assert from 'node:assert/strict';
import {test} from 'node:test';
import {range, sumBy} from 'es-toolkit';
import {VIEWPORTS} from './support/AppDriver.js';
import {startSuite} from './support/startSuite.js';

const ORDER_COUNT = 60;
const DEVICE_COUNT = 4;
const MAX_INPUTS_PER_ORDER = 7;

const {openApp, manager, fixtures} = await startSuite();
const customer = await fixtures.createCustomer({
  name: 'Cedar Valley Irrigation',
  address: {line1: '1204 County Road 9', city: 'Waverly'},
});
const items = [];
for (const index of range(12)) {
  const item = await fixtures.createItem({weightKg: (index + 1) / 4});
  const bin = await fixtures.createBin({
    code: `${'ABCD'[index % 4]}-${10 + index}-1`,
  });
  await fixtures.addStock(item, bin, 100);
  items.push({...item, bin});
}

const createOrder = (orderItems, overrides) =>
  fixtures.createSalesOrder(
    orderItems.map(item => ({itemId: item.id, qtyOrdered: 1})),
    {customerId: customer.id, ...overrides},
  );

/** Returns a signed-in app whose `inputCount` is the number of its taps, scans and typed values since. */
async function openDevice(index) {
  const app = await openApp();
  await app.signIn('operator', {
    email: `picker${index}@aisleworks.test`,
    name: `Picker ${index}`,
  });
  app.inputCount = 0;
  for (const method of ['pressButton', 'pressCard', 'fillField', 'typeCodes']) {
    const sendInput = app[method].bind(app);
    app[method] = (...args) => {
      app.inputCount += method === 'typeCodes' ? args.length : 1;
      return sendInput(...args);
    };
  }
  return Object.assign(app, {index, toteCodes: []});
}

async function readPrompt(app, pattern) {
  return pattern.exec(await app.findText(pattern).innerText())[1];
}

/** Scans the item and the tote that the screen asks for. Resolves with false when the batch is finished. */
async function pickStep(app) {
  const sku = await readPrompt(
    app,
    /^(?:Scan (ITEM-\d+)|This batch is finished)$/,
  );
  if (!sku) {
    return false;
  }
  await app.typeCodes(sku);
  let toteCode = await readPrompt(app, /^Scan (?:tote (\S+)|an empty tote)$/);
  if (!toteCode) {
    toteCode = `TOTE-${app.index}0${app.toteCodes.length}`;
    app.toteCodes.push(toteCode);
  }
  await app.typeCodes(toteCode);
  return true;
}

async function shipTotes(app) {
  for (const toteCode of app.toteCodes.splice(0)) {
    await app.typeCodes(toteCode);
    await app.waitForText('Scan the tracking number');
    const number = await readPrompt(app, /^(SO-\d+)$/);
    const needsCarrier = await app.findText('Not set').isVisible();
    await app.typeCodes(`1Z-${number}`);
    if (needsCarrier) {
      await app.fillField('Carrier', 'UPS');
      await app.pressButton('Confirm shipment');
      await app.page.getByRole('dialog').waitFor({state: 'hidden'});
    }
    await app.waitForText(`${number} shipped`);
  }
}

async function pickAndShipBatch(app) {
  let hasSteps = true;
  while (hasSteps) {
    hasSteps = await pickStep(app);
  }
  await shipTotes(app);
}

/** Resolves with false when no order is left. */
async function startNextBatch(app) {
  await app.pressButton('Next batch');
  return Boolean(
    await readPrompt(
      app,
      /^(?:(Scan) ITEM-\d+|No order with stock is waiting for a batch\.)$/,
    ),
  );
}

test(`four devices, one of them offline, ship ${ORDER_COUNT} two-line orders in at most 7 inputs each`, async context => {
  const expectedShipments = [];
  for (const index of range(ORDER_COUNT)) {
    const orderItems = [
      items[index % 12],
      items[(index + 1 + (index % 7)) % 12],
    ];
    const {number} = await createOrder(orderItems);
    expectedShipments.push([
      number,
      'shipped',
      'UPS',
      [[`1Z-${number}`, sumBy(orderItems, item => item.weightKg)]],
    ]);
  }
  const apps = await Promise.all(range(DEVICE_COUNT).map(openDevice));
  const [offlineApp, ...onlineApps] = apps;
  await Promise.all(
    apps.map(async app => {
      await app.pressButton('Pick');
      assert.ok(await startNextBatch(app));
    }),
  );

  async function workOffline(app) {
    await app.page.evaluate(() => navigator.serviceWorker.ready);
    await app.setOffline(true);
    await pickStep(app);
    await app.waitForText(`${app.toteCodes[0]} confirmed`);
    await app.restartApp();
    await app.pressButton('Pick');
    await startNextBatch(app);
    await pickAndShipBatch(app);
  }
  async function workOnline(app) {
    do {
      await pickAndShipBatch(app);
      await app.pressButton('Back');
    } while (await startNextBatch(app));
  }
  await Promise.all([workOffline(offlineApp), ...onlineApps.map(workOnline)]);
  const inputsPerOrder = sumBy(apps, app => app.inputCount) / ORDER_COUNT;

  assert.equal((await manager.get('/pick-batches?status=open')).data.length, 1);
  await offlineApp.setOffline(false);
  await Promise.all(apps.map(app => app.waitForUnsentCount(0)));
  const orders = (await manager.get('/sales-orders?sort=number')).data;
  assert.deepEqual(
    orders.map(({number, status, carrier, cartons}) => [
      number,
      status,
      carrier,
      cartons.map(({trackingNo, weightKg}) => [trackingNo, weightKg]),
    ]),
    expectedShipments,
  );
  assert.deepEqual((await manager.get('/pick-batches?status=open')).data, []);
  assert.deepEqual((await manager.get('/stock-exceptions')).data, []);
  context.diagnostic(`${inputsPerOrder.toFixed(2)} inputs per order`);
  assert.ok(
    inputsPerOrder <= MAX_INPUTS_PER_ORDER,
    `Counted ${inputsPerOrder} inputs per order`,
  );
});

test('the second picker of an order is stopped, takes it over, and packs and ships it', async () => {
  const [item] = items;
  const order = await createOrder([item]);
  const [firstApp, secondApp] = await Promise.all([0, 1].map(openDevice));
  for (const app of [firstApp, secondApp]) {
    await app.scanCodes(order.number);
    await app.waitForText(`Scan bin ${item.bin.code}`);
  }
  await Promise.all([
    firstApp.page.waitForResponse('**/stock-txns'),
    firstApp.scanCodes(item.bin.code),
  ]);

  await secondApp.scanCodes(item.bin.code);
  await secondApp.waitForText(`Picker 0 is picking ${order.number}.`);
  await secondApp.captureScreenshots('pick-claimed');
  await secondApp.pressButton('Take over');
  await secondApp.waitForText(`Scan ${item.sku}`);
  await secondApp.scanCodes(item.sku);
  await secondApp.pressButton('Pack it');
  await secondApp.pressButton('Ship in one carton');
  await secondApp.pressButton('Carrier, weight');
  await secondApp.fillField('Carrier', 'DHL');
  await secondApp.pressButton('Save');
  await secondApp.waitForQuantity('Carrier', 'DHL');
  await secondApp.page.getByRole('dialog').waitFor({state: 'hidden'});
  await secondApp.captureScreenshots('pack-and-ship');
  await secondApp.scanCodes('4006381333931');
  await secondApp.waitForText('does not look like a tracking number');
  await secondApp.pressButton('Go back');
  await secondApp.scanCodes('JD014600003');
  await secondApp.waitForText(`${order.number} shipped`);
  await secondApp.waitForUnsentCount(0);

  const {pickerName, carrier, trackingNo} = await manager.get(
    `/sales-orders/${order.id}`,
  );
  assert.deepEqual(
    [pickerName, carrier, trackingNo],
    ['Picker 1', 'DHL', 'JD014600003'],
  );
});

test('a batch without tote labels goes on after a cancellation and a short pick', async () => {
  const [nearItem, , , farItem] = items;
  const cancelledOrder = await createOrder([nearItem, farItem]);
  const shortOrder = await createOrder([nearItem, farItem], {
    note: 'Keep upright',
  });
  const app = await openDevice(0);
  await app.pressButton('Pick');
  await startNextBatch(app);
  await app.scanCodes(nearItem.sku);
  await app.pressButton(/put in tote 1/);
  await app.scanCodes(nearItem.sku);
  await app.waitForText('Keep upright');
  await app.captureScreenshots('batch-tote');
  await app.pressButton(/put in tote 2/);
  await manager.post(`/sales-orders/${cancelledOrder.id}/cancel`);
  await app.page.reload();

  await app.waitForText('Tote 1 is no longer needed');
  await app.captureScreenshots('batch-problem');
  await app.pressButton('I put them back');
  await app.pressButton('Short pick');
  await app.pressButton('Not in the bin');
  await app.pressButton('Save');

  await app.waitForText('This batch is finished');
  await app.waitForUnsentCount(0);

  const {status, lines} = await manager.get(`/sales-orders/${shortOrder.id}`);
  assert.deepEqual(
    [status, lines.map(line => line.shortReason)],
    ['packing', [null, 'Not in the bin']],
  );
  const {data: exceptions} = await manager.get('/stock-exceptions');
  assert.deepEqual(
    exceptions.map(({details}) => details.binCode),
    [farItem.bin.code],
  );
});

test('Next batch can finish a batch that kept an order of which nothing was found offline', async () => {
  const order = await createOrder([items[7]]);
  await manager.post('/pick-batches/plan', {orderIds: [order.id]});
  const app = await openDevice(0);
  await app.pressButton('Pick');
  await app.waitForText(order.number);
  await app.setOffline(true);
  await app.waitForText(/^Offline/);
  await app.pressButton('Next batch');
  await app.pressButton('Start');
  await app.pressButton('Short pick');
  await app.pressButton('Not in the bin');
  await app.pressButton('Save');
  await app.waitForText('This batch is finished');
  await app.setOffline(false);
  await app.syncDevice();

  await app.pressButton('Pick');
  await app.pressButton('Next batch');
  await app.pressButton('Finish batch');
  await app.waitForText('This batch is finished');
  await app.waitForUnsentCount(0);

  assert.deepEqual((await manager.get('/pick-batches?status=open')).data, []);
});

test('a manager plans and assigns selected orders, and the picker hands the rest back', async () => {
  const [nearItem, , , , farItem] = items;
  const orders = [
    await createOrder([nearItem, farItem]),
    await createOrder([farItem]),
  ];
  const office = await openApp('manager', {viewport: VIEWPORTS.desktop});
  await office.pressButton(/^Sales orders/, 'link');
  for (const {number} of orders) {
    await office.pressButton(new RegExp(number), 'checkbox');
  }
  await office.pressButton('Plan batches');
  await office.fillField('Totes per cart', 2);
  await office.pressButton('Plan batches');
  await office.waitForText('1 batch planned');
  await office.pressButton(/^Pick batches/, 'link');
  const app = await openDevice(0);
  await office.pressButton('Assign');
  await office.pressCard('Picker 0');
  await office.findButton('Release').waitFor();
  await office.pressButton('Tote labels');
  await office.waitForText('TOTE-001 and 23 more');

  await app.pressButton('Pick');
  await startNextBatch(app);
  await pickStep(app);
  await Promise.all([
    app.page.waitForResponse('**/release'),
    app.pressButton('Finish later'),
  ]);

  const [batch] = (await manager.get('/pick-batches?status=open')).data;
  assert.deepEqual(
    [
      batch.status,
      batch.orders.map(({status, isPending, toteCode}) => [
        status,
        isPending,
        toteCode,
      ]),
    ],
    [
      'ready',
      [
        ['picking', false, 'TOTE-000'],
        ['open', true, null],
      ],
    ],
  );
});
