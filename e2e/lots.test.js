import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {createProductionFixtures} from '../dev/testing/productionFixtures.js';
import {startSuite} from './support/startSuite.js';

const {openApp, manager, fixtures, url} = await startSuite();
const bin = await fixtures.createBin({code: 'C-02-1'});

test('a lot held after packing cannot ship, and the operator replaces it with another lot', async () => {
  const item = await fixtures.createItem({
    name: 'Thread sealant 50 ml',
    tracking: 'lot',
  });
  for (const [lotOrSerial, expiryDate] of Object.entries({
    L1: '2990-01-01',
    L2: '2992-01-01',
    L3: '2991-01-01',
  })) {
    await fixtures.addStock(item, bin, 2, {lotOrSerial, expiryDate});
  }
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 2},
  ]);
  await fixtures.pickAndPack(order, [
    {itemId: item.id, lotOrSerial: 'L1', fromBinId: bin.id, qty: 2},
  ]);

  const managerApp = await openApp('manager');
  await managerApp.scanCodes('L1');
  await managerApp.pressButton('Hold');
  await managerApp.fillField('Reason', 'Does not cure');
  await managerApp.pressButton('Hold');
  await managerApp.findButton('Lift hold').waitFor();
  await managerApp.captureScreenshots('lots-lookup');

  const salesApp = await openApp('sales');
  await salesApp.page.goto(`${url}/SalesOrder?id=${order.id}`);
  await salesApp.waitForText('(lot L1) is on hold: Does not cure');
  assert.equal(await salesApp.findButton('Replace').count(), 0);
  await salesApp.waitForText(/^On hold$/);
  await salesApp.waitForText(/^In stock$/, {state: 'hidden'});
  await salesApp.captureScreenshots('lots-order-held');

  const app = await openApp('operator');
  await app.openTile('Ship');
  await app.pressCard(order.number);
  await app.waitForText('(lot L1) is on hold: Does not cure');
  assert.equal(await app.findButton('Confirm shipment').isEnabled(), false);
  await app.captureScreenshots('lots-ship-held');
  await app.pressButton('Replace');
  await app.pressButton('Unpack');
  await app.waitForText('Picked stock');
  await app.scanCodes('QUARANTINE', 'L1', 'L1');
  await app.captureScreenshots('lots-unpick');
  await app.pressButton('Confirm');
  await app.waitForText('Stock put back');
  await app.pressButton('Pick it');
  await app.waitForText('Lot L3');
  await app.scanCodes(bin.barcode, 'L3', 'L3');
  await app.pressButton('Complete pick');
  await app.waitForText('No orders to ship');
  await app.openTile('Pack');
  await app.pressCard(order.number);
  await app.pressButton('Pack all');
  await app.pressButton('Close carton');
  await app.fillField('Weight (kg)', 1);
  await app.pressButton('Close carton');
  await app.pressButton('Ship it');
  await app.fillField('Carrier', 'UPS');
  await app.pressButton('Confirm shipment');
  await app.waitForText(`${order.number} shipped`);
  await app.waitForUnsentCount(0);
  assert.deepEqual(await fixtures.getBalances(item), {
    'C-02-1/L2': 2,
    'QUARANTINE/L1': 2,
  });
});

test('when the pick suggests one serial and another is scanned, only the scanned one ships', async () => {
  const item = await fixtures.createItem({tracking: 'serial'});
  await fixtures.addStock(item, bin, 1, {lotOrSerial: 'S1'});
  await fixtures.addStock(item, bin, 1, {lotOrSerial: 'S2'});
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 1},
  ]);
  const app = await openApp('operator');
  await app.scanCodes(order.number);
  await app.waitForText('Serial S1');
  await app.scanCodes(bin.barcode, 'S2');
  await app.pressButton('Complete pick');
  await app.waitForText(`Pick of ${order.number} completed`);
  await app.waitForUnsentCount(0);

  const {pickedStock} = await manager.get(`/sales-orders/${order.id}`);
  await manager.postTransaction({
    type: 'pack',
    refId: order.id,
    carton: {id: crypto.randomUUID(), weightKg: 1},
    lines: pickedStock,
    completesStage: true,
  });
  await manager.postTransaction({
    type: 'shipment',
    refId: order.id,
    carrier: 'UPS',
  });
  assert.deepEqual(await fixtures.getBalances(item), {'C-02-1/S1': 1});
});

test('a typed expiry date and the same date in a GS1 code make one lot', async () => {
  const item = await fixtures.createItem({
    tracking: 'lot',
    barcode: '09501101530003',
  });
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 5},
  ]);
  const app = await openApp('operator', {timezoneId: 'Pacific/Honolulu'});
  await app.scanCodes(order.number);
  await app.pressCard(item.name);
  await app.fillField('Lot number', 'AB12');
  await app.fillField('Expiry date (optional)', '2028-12-31');
  await app.fillField('Quantity', 2);
  await app.pressButton('Save');
  await app.findButton('Confirm receipt · 2 units').waitFor();
  await app.scanCodes('(01)09501101530003(17)281231(10)AB12');
  await app.pressButton('Confirm receipt · 3 units');
  await app.findButton('Account').waitFor();
  await app.waitForUnsentCount(0);
  const {balances} = await manager.get(`/items/${item.id}`);
  assert.deepEqual(
    balances.map(({lotOrSerial, expiryDate, qty}) => [
      lotOrSerial,
      expiryDate,
      qty,
    ]),
    [['AB12', '2028-12-31', 3]],
  );
});

test('a manager traces a used-up lot, exports its customers and holds what was made from it', async () => {
  const {releaseBom, releaseWorkOrder} = createProductionFixtures(manager);
  const casing = await fixtures.createItem({
    name: 'Pump casing P200',
    tracking: 'lot',
  });
  const pump = await fixtures.createItem({
    name: 'Transfer pump P200',
    tracking: 'serial',
  });
  await releaseBom(pump, [[casing, 1]]);
  await fixtures.addStock(casing, bin, 2, {lotOrSerial: 'CAST-7'});
  const {id: refId} = await releaseWorkOrder(pump, 2);
  await manager.postTransaction({
    type: 'issue',
    refId,
    itemId: casing.id,
    lotOrSerial: 'CAST-7',
    fromBinId: bin.id,
    qty: 2,
  });
  const lines = ['P-1', 'P-2'].map(lotOrSerial => ({
    itemId: pump.id,
    lotOrSerial,
    qty: 1,
  }));
  await manager.postTransaction({
    type: 'output',
    refId,
    lines: lines.map(line => ({...line, toBinId: bin.id})),
  });
  const customer = await fixtures.createCustomer({name: 'Three Pines Dairy'});
  const order = await fixtures.createSalesOrder(
    [{itemId: pump.id, qtyOrdered: 1}],
    {customerId: customer.id},
  );
  await fixtures.shipOrder(order, [{...lines[0], fromBinId: bin.id}]);

  const app = await openApp('manager');
  await app.openTile('Manage');
  await app.pressCard('Trace');
  await app.waitForText('Scan a lot or serial');
  await app.scanCodes('CAST-7');
  await app.waitForText(pump.name, {state: 'hidden'});
  await app.pressCard(casing.name);
  await app.waitForText(customer.name);
  await app.captureScreenshots('lots-trace');
  const download = app.page.waitForEvent('download');
  await app.pressButton('Customers CSV');
  assert.match(
    await readFile(await (await download).path(), 'utf8'),
    /Three Pines Dairy.*P-1/,
  );
  await app.pressButton('Hold all');
  await app.fillField('Reason', 'Porous casting');
  await app.captureScreenshots('lots-hold-all');
  await app.pressButton('Hold all');
  await app.findButton('Lift all').waitFor();
  await app.openTile('Manage');
  await app.pressCard('Held lots');
  await app.waitForText('Serial P-2');
  await app.captureScreenshots('lots-held');
});
