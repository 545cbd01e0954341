import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startSuite} from './support/startSuite.js';

const {openApp, manager, fixtures} = await startSuite();

test('from an empty install, a manager reaches a shipped order using only the app', async () => {
  const app = await openApp('manager');

  await app.pressCard('Add bins');
  await app.pressButton('Range of bins');
  await app.fillField('First bin', 'A-01-1');
  await app.fillField('Last bin', 'Z-99-4');
  await app.waitForText('A range can have at most 2000 bins.');
  await app.fillField('Last bin', 'A-20-4');
  await app.pressButton('Add 80 bins');
  await app.waitForQuantity('Existing', 80);
  await app.captureScreenshots('bin-range');

  await app.openTile('Items');
  await app.pressButton('New item');
  await app.fillField('SKU', 'CLP-040');
  await app.fillField('Name', 'Hose clamp 40 mm');
  await app.fillField('Unit cost', 0.62);
  await app.fillField('Unit price', 1.9);
  await app.pressButton('Save');
  await app.findButton('New item').waitFor();

  await app.openTile('Receive');
  await app.pressButton('New purchase order');
  await app.pressButton('Supplier');
  await app.pressButton('New supplier');
  await app.fillField('Name', 'Harbor Fasteners');
  await app.pressButton('Add supplier');
  await app.chooseOption('Add item', 'Hose clamp 40 mm');
  await app.fillField('Quantity', 3);
  await app.waitForText('$1.86');
  await app.captureScreenshots('purchase-order-form');
  await app.pressButton('Save');
  await app.pressButton('Open for receiving');
  await app.pressButton('Receive goods');
  await app.waitForText('Scan an item');
  await app.scanCodes('A-07-2', 'CLP-040', 'CLP-040', 'CLP-040');
  await app.pressButton('Confirm receipt · 3 units');
  await app.findButton('Close order').waitFor();
  await app.waitForQuantity('Received', 3);

  await app.openTile('Sales orders');
  await app.pressButton('New sales order');
  await app.pressButton('Customer');
  await app.pressButton('New customer');
  await app.fillField('Name', 'Kettle River Marina');
  await app.pressButton('Add customer');
  await app.chooseOption('Add item', 'Hose clamp 40 mm');
  await app.fillField('Quantity', 2);
  await app.pressButton('Save');
  await app.waitForText('SO-00001');

  await app.openTile('Pick');
  await app.pressCard('SO-00001');
  await app.scanCodes('A-07-2', 'CLP-040', 'CLP-040');
  await app.pressButton('Complete pick');
  await app.waitForText('No orders to pick');
  await app.openTile('Pack');
  await app.pressCard('SO-00001');
  await app.pressButton('Pack all');
  await app.pressButton('Close carton');
  await app.fillField('Weight (kg)', 0.2);
  await app.pressButton('Close carton');
  await app.pressButton('Ship it');
  await app.fillField('Carrier', 'DHL');
  await app.fillField('Tracking number', 'JD014600');
  await app.pressButton('Confirm shipment');
  await app.waitForText('No orders to pack');
  await app.waitForUnsentCount(0);

  const [order] = (await manager.get('/sales-orders')).data;
  assert.equal(order.status, 'shipped');
  assert.deepEqual(await fixtures.getBalances({id: order.lines[0].itemId}), {
    'A-07-2': 1,
  });
});
