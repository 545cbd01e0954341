import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {registerDevRoutes} from '../dev/app/devRoutes.js';
import {startFakePrinter} from '../dev/fakes/fakePrinter.js';
import {createProductionFixtures} from '../dev/testing/productionFixtures.js';
import {VIEWPORTS} from './support/AppDriver.js';
import {startSuite} from './support/startSuite.js';

const printer = await startFakePrinter();
const {openApp, manager, fixtures} = await startSuite({
  build: 'dev',
  prepareBackend: backend => registerDevRoutes(backend, printer),
});

beforeEach(() => {
  printer.labels.length = 0;
  return printer.setMode('accept');
});

async function printLabel(app, copyCount = 1) {
  await app.pressButton('Print label');
  await app.fillField('Copies', copyCount);
  await app.pressButton('Print');
}

test('a powered-off printer is reported, and its jobs survive a restart for retry or removal', async () => {
  const item = await fixtures.createItem({name: 'Crème 3/4" ^~'});
  const app = await openApp('operator');
  await app.scanCodes(item.barcode);
  await printer.setMode('hang');

  await printLabel(app, 3);

  await app.waitForText('Printer unreachable');
  await app.captureScreenshots('printer-unreachable');
  await printLabel(app);
  await app.goHome();
  await app.pressButton('2 to print');
  await app.page.reload();
  await app.findButton('Retry all').waitFor();
  await app.captureScreenshots('print-jobs');
  await printer.setMode('accept');
  await app.pressButton('Retry');
  await app.waitForText('3 labels sent to the printer');
  await app.pressButton('Remove');
  await app.waitForText('Remove this print job?');
  await app.pressButton('Remove');
  await app.waitForText('Nothing is waiting to print');
  await app.captureScreenshots('print-jobs-empty');
  const [label] = await printer.takeLabels(1);
  assert.equal(label.copyCount, 3);
  assert.match(label.zpl, /Crème 3\/4" _5E_7E/);
  assert.deepEqual(printer.labels, []);
});

test('packing completes while the printer is down, and the retry marks the carton as labelled', async () => {
  const item = await fixtures.createItem();
  const bin = await fixtures.createBin();
  await fixtures.addStock(item, bin, 2);
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 2},
  ]);
  await manager.postTransaction({
    type: 'pick',
    refId: order.id,
    itemId: item.id,
    fromBinId: bin.id,
    qty: 2,
    completesStage: true,
  });
  const readCartons = async () =>
    (await manager.get(`/sales-orders/${order.id}`)).cartons;
  const app = await openApp('operator');
  async function packCarton(index) {
    await app.waitForText(new RegExp(`carton ${index}`));
    await app.scanCodes(item.barcode);
    await app.pressButton('Close carton');
    await app.fillField('Weight (kg)', 2);
    await app.pressButton('Close carton');
    await app.page.getByRole('dialog').waitFor({state: 'detached'});
  }
  await printer.setMode('refuse');
  await app.scanCodes(order.number);

  await packCarton(1);
  await printLabel(app);
  await app.waitForText('Printer unreachable');
  await packCarton(2);
  await app.waitForUnsentCount(0);

  const cartons = await readCartons();
  assert.deepEqual(
    cartons.map(carton => carton.labelPrinted),
    [false, false],
  );
  await printer.setMode('accept');
  await app.pressButton('1 to print');
  await app.pressButton('Retry');
  await app.waitForText('1 label sent to the printer');
  await app.waitForUnsentCount(0);
  assert.ok((await printer.takeLabels(1))[0].zpl.includes(cartons[0].number));
  assert.deepEqual(
    (await readCartons()).map(carton => carton.labelPrinted),
    [true, false],
  );
});

test('a label that is reported after the shipment is accepted', async () => {
  const item = await fixtures.createItem();
  const bin = await fixtures.createBin();
  await fixtures.addStock(item, bin, 1);
  const {id, cartons} = await fixtures.shipOrder(
    await fixtures.createSalesOrder([{itemId: item.id, qtyOrdered: 1}]),
    [{itemId: item.id, fromBinId: bin.id, qty: 1}],
  );

  await manager.postTransaction({
    type: 'pack',
    refId: id,
    printedCartonId: cartons[0].id,
  });

  const order = await manager.get(`/sales-orders/${id}`);
  assert.deepEqual(
    [order.status, order.cartons[0].labelPrinted],
    ['shipped', true],
  );
});

test('all labels of a confirmed receipt print in one action without a server connection', async () => {
  const bolt = await fixtures.createItem();
  const motor = await fixtures.createItem({tracking: 'serial'});
  const order = await fixtures.createPurchaseOrder(
    [bolt, motor].map(item => ({itemId: item.id, qtyOrdered: 2})),
  );
  const app = await openApp('operator');
  await app.page.evaluate(() => window.devFakes.network.setOffline(true));
  await app.openTile('Receive');
  await app.scanCodes(order.number);
  await app.waitForText('Scan an item');
  await app.scanCodes(bolt.barcode, bolt.barcode, motor.barcode, 'SN-1');
  await app.pressButton('Confirm receipt');

  await app.pressButton('Labels for new stock');
  await app.captureScreenshots('new-stock-labels');
  await app.pressButton('Print labels');
  await app.pressButton('One label for each unit', 'checkbox');
  await app.captureScreenshots('print-receipt');
  await app.pressButton('Print');

  const labels = await printer.takeLabels(2);
  assert.deepEqual(
    labels.map(label => label.copyCount),
    [2, 1],
  );
  assert.match(labels[1].zpl, /Serial SN-1/);
  await app.waitForUnsentCount(1);
});

test('a bin range prints in natural order', async () => {
  for (const code of ['R-10', 'R-1', 'R-11', 'R-2']) {
    await fixtures.createBin({code});
  }
  const app = await openApp('operator');
  await app.scanCodes('R-1');

  await app.pressButton('Print label');
  await app.chooseOption('To bin', 'R-10');
  await app.captureScreenshots('print-bin-range');
  await app.pressButton('Print');

  const labels = await printer.takeLabels(3);
  assert.deepEqual(
    labels.map(label => /R-\d+/.exec(label.zpl)[0]),
    ['R-1', 'R-2', 'R-10'],
  );
});

test('a test print uses the saved address, size and resolution', async () => {
  const app = await openApp('operator');
  await app.pressButton('Dock 1');
  await app.pressButton('Printer settings');
  await app.fillField('Printer address', 'not an address');
  await app.pressButton('Save');
  await app.waitForText('Enter an address such as');
  await app.captureScreenshots('printer-settings-form');
  await app.fillField('Printer address', printer.address);
  await app.chooseOption('Label size', '2 × 1 in');
  await app.chooseOption('Resolution', '300 dpi');
  await app.pressButton('Save');

  await app.pressButton('Test print');

  assert.match((await printer.takeLabels(1))[0].zpl, /\^PW600\^LL300/);
  await app.captureScreenshots('printer-settings');
});

for (const timezoneId of ['Asia/Qatar', 'Pacific/Honolulu']) {
  test(`an expiry of 30 March is the same on screen, on the label and after scanning it in ${timezoneId}`, async () => {
    const item = await fixtures.createItem({tracking: 'lot'});
    const lotOrSerial = `L-${item.sku}`;
    await fixtures.addStock(item, await fixtures.createBin(), 5, {
      lotOrSerial,
      expiryDate: '2038-03-30',
    });
    const app = await openApp('operator', {
      timezoneId,
      viewport: VIEWPORTS.desktop,
    });
    const expectedText = `Lot ${lotOrSerial} · expires 30 Mar 2038`;
    await app.scanCodes(lotOrSerial);
    await app.waitForText(expectedText);

    await printLabel(app);

    assert.match((await printer.takeLabels(1))[0].zpl, /Expires 30 Mar 2038/);
    await printLabel(app);
    await app.goHome();
    await app.page.getByRole('radio', {name: 'Labels'}).click();
    await app.page.getByRole('button', {name: 'Scan label'}).click();
    await app.waitForText(expectedText);
    await app.captureScreenshots('dev-panel-labels');
  });
}

test('the dev panel supplies the sign-in code, sends scans and takes the app offline', async () => {
  const item = await fixtures.createItem();
  const app = await openApp(null, {viewport: VIEWPORTS.desktop});
  const panel = app.page.getByRole('complementary', {name: 'Dev panel'});
  await app.fillField(
    'E-mail address',
    await panel.getByText(/^manager@\S+$/).innerText(),
  );
  await app.pressButton('Send code');
  const message = panel.getByRole('button', {name: /^\d{8} manager@/});
  await app.fillField('Code', (await message.innerText()).slice(0, 8));
  await app.captureScreenshots('dev-panel-logins');
  await app.pressButton('Sign in');
  await app.findButton('Account').waitFor();

  await panel.getByRole('radio', {name: 'Device'}).click();
  await panel.getByRole('radio', {name: 'Offline'}).click();
  await app.waitForText('Offline – your work is saved');
  await app.captureScreenshots('dev-panel-device');
  await panel.getByRole('radio', {name: 'Scan'}).click();
  await panel.getByRole('button', {name: /^Items/}).click();
  await panel.getByRole('button', {name: item.name}).click();

  await app.waitForQuantity('On hand', 0);
  await app.captureScreenshots('dev-panel-scan');
});

test('production output is labelled before it is reported, and again from its work order', async () => {
  const {releaseBom, releaseWorkOrder} = createProductionFixtures(manager);
  const pump = await fixtures.createItem({tracking: 'serial'});
  await releaseBom(pump, [[await fixtures.createItem(), 1]]);
  const order = await releaseWorkOrder(pump, 2);
  const app = await openApp('production');

  async function assertSerialsPrinted() {
    await app.pressButton('Print labels');
    await app.pressButton('Print');
    const labels = await printer.takeLabels(2);
    const pattern = new RegExp(`${order.number}-\\w{4}-(\\d+)`);
    assert.deepEqual(labels.map(({zpl}) => pattern.exec(zpl)[1]).sort(), [
      '001',
      '002',
    ]);
  }

  await app.scanCodes(order.number);
  await app.pressButton('Report output');
  await app.pressButton('Assign serial numbers');
  await app.pressButton('Assign');
  await assertSerialsPrinted();
  await app.pressButton('Report');
  await app.pressButton('Output labels');
  await assertSerialsPrinted();
});
