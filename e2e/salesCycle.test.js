import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startSuite} from './support/startSuite.js';

const {openApp, fixtures} = await startSuite();
const item = await fixtures.createItem({
  name: 'Intake hose 2 m',
  unitPrice: 27.5,
});
const bin = await fixtures.createBin({code: 'A-2-3'});
const customer = await fixtures.createCustomer({
  name: 'Cedar Valley Irrigation',
  address: {line1: '1204 County Road 9', city: 'Waverly'},
});

async function quoteAndConvert(app) {
  await app.openTile('Opportunities');
  await app.pressButton('New opportunity');
  await app.fillField('Name', 'North field expansion');
  await app.chooseOption('Customer', customer.name);
  await app.chooseOption('Add item', item.name);
  await app.fillField('Quantity', 4);
  await app.pressButton('Save');
  await app.pressButton('Create quote');
  await app.findButton('Revisions: 1').waitFor();
  for (const [revision, label, value] of [
    [2, 'Quantity', 5],
    [3, 'Discount (%)', 10],
  ]) {
    await app.pressButton('Edit');
    await app.fillField(label, value);
    await app.pressButton('Save');
    await app.findButton(`Revisions: ${revision}`).waitFor();
  }
  await app.pressButton('Mark as sent');
  await app.findButton('Mark as sent').waitFor({state: 'hidden'});
  await app.pressButton('Mark as accepted');
  await app.pressButton('Convert to order');
  await app.fillField('Customer reference', 'CVI-881');
  await app.pressButton('Convert');
  await app.findButton('Quote: Q-00001').waitFor();
}

async function pickUnits(app, orderNumber, qty) {
  await app.syncDevice();
  await app.openTile('Pick');
  await app.pressCard(orderNumber);
  await app.waitForText(`Scan bin ${bin.code}`);
  await app.scanCodes(bin.barcode, ...Array(qty).fill(item.barcode));
}

async function packAndShip(app, orderNumber, trackingNo) {
  await app.pressButton('Complete pick');
  await app.waitForText('No orders to pick');
  await app.openTile('Pack');
  await app.pressCard(orderNumber);
  await app.pressButton('Pack all');
  await app.pressButton('Close carton');
  await app.fillField('Weight (kg)', 4);
  await app.pressButton('Close carton');
  await app.pressButton('Ship it');
  await app.fillField('Carrier', 'UPS');
  await app.fillField('Tracking number', trackingNo);
  await app.pressButton('Confirm shipment');
  await app.waitForText('No orders to pack');
  await app.waitForUnsentCount(0);
}

async function returnUnit(app, orderNumber) {
  await app.openTile('Receive');
  await app.pressButton('Returns');
  await app.pressCard('Customer return');
  await app.pressCard(orderNumber);
  await app.waitForText('Scan a returned item');
  await app.scanCodes(item.barcode);
  await app.pressButton('Confirm return');
  await app.pressButton('Damaged');
  await app.pressButton('Save return');
  await app.waitForText('is in quarantine');
  await app.waitForUnsentCount(0);
}

test('an opportunity becomes an order that ships short, is completed by its backorder and is partly returned', async () => {
  await fixtures.addStock(item, bin, 3);
  const sales = await openApp('sales');
  await quoteAndConvert(sales);

  const operator = await openApp('operator');
  await pickUnits(operator, 'SO-00001', 3);
  await operator.pressButton('Short pick');
  await operator.pressButton('Not enough in stock');
  await operator.pressButton('Save');
  await packAndShip(operator, 'SO-00001', '1Z-FIRST');
  await fixtures.addStock(item, bin, 10);
  await pickUnits(operator, 'SO-00001-B1', 2);
  await packAndShip(operator, 'SO-00001-B1', '1Z-SECOND');
  await returnUnit(operator, 'SO-00001');
  assert.deepEqual(await fixtures.getBalances(item), {
    'A-2-3': 8,
    QUARANTINE: 1,
  });

  await sales.openTile('Sales orders');
  await sales.pressCard('SO-00001');
  await sales.waitForQuantity('Shipped', 3);
  for (const text of [
    '1Z-FIRST',
    'CVI-881',
    '$74.25',
    'Not enough in stock',
    '4 kg',
    'Returned by the customer',
  ]) {
    await sales.waitForText(text);
  }
  await sales.captureScreenshots('sales-order');
  await sales.pressButton('Backorder');
  await sales.waitForQuantity('Shipped', 2);
  await sales.findButton('Original order: SO-00001').waitFor();
});
