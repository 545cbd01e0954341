import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createProductionFixtures} from '../dev/testing/productionFixtures.js';
import {startSuite} from './support/startSuite.js';

const {openApp, manager, fixtures} = await startSuite();
const {releaseBom, releaseWorkOrder} = createProductionFixtures(manager);

const bins = [
  await fixtures.createBin(),
  await fixtures.createBin(),
  await fixtures.createBin(),
];
const bolt = await fixtures.createItem({name: 'Hex bolt'});
const resin = await fixtures.createItem({
  name: 'Epoxy resin',
  tracking: 'lot',
  uom: 'KG',
});
const pump = await fixtures.createItem({name: 'Drum pump', tracking: 'serial'});
await fixtures.addStock(bolt, bins[0], 50);
await fixtures.addStock(resin, bins[0], 50, {lotOrSerial: 'R1'});

test('a typed quantity is a total, and unconfirmed scans are asked about in a work order and a bin', async () => {
  await releaseBom(pump, [
    [resin, 4.4],
    [bolt, 2],
  ]);
  const order = await releaseWorkOrder(pump, 1);
  const app = await openApp('production');
  await app.scanCodes(order.number);
  await app.pressButton('Issue');
  await app.waitForText('Scan a bin or component');
  await app.scanCodes(resin.barcode, 'R1');
  await app.pressCard(resin.name);
  await app.fillField('Quantity', 4.4);
  await app.captureScreenshots('issue-total');
  await app.pressButton('Save');
  await app.pressCard(bolt.name);
  await app.fillField('Quantity', 1.5);
  await app.pressButton('Save');
  await app.waitForText('Record 1.5 EA?');
  await app.captureScreenshots('issue-fraction');
  await app.pressButton('Record 1.5');
  await app.findButton('Confirm issue · 1.5 units + 4.4 KG').waitFor();

  await app.pressButton('Back');
  await app.pressButton('Report output');
  await app.waitForText('Scan a new serial or a bin');
  await app.scanCodes('MADE-1');
  await app.pressButton('Complete order');
  await app.captureScreenshots('complete-unconfirmed');
  await app.pressButton('Complete without them');
  await app.waitForText('These components were not issued');

  await app.goHome();
  await app.scanCodes(bins[0].code);
  await app.pressButton('Move stock');
  await app.waitForQuantity('To move', 0);
  await app.scanCodes(bolt.barcode, bins[1].code, 'R1', bins[2].code);
  await app.captureScreenshots('move-two-bins');
  await app.goHome();
  await app.scanCodes(bins[1].code);
  await app.pressButton('Move stock');
  await app.waitForText(`${bins[0].code} is not finished`);
  await app.captureScreenshots('move-other-bin');
  await app.pressButton(`Continue ${bins[0].code}`);
  await app.pressButton('Confirm move');
  await app.waitForText(`Moved to ${bins[1].code}, ${bins[2].code}`);
});

test("a customer's serial opens its history, and receiving it or dropping a scan asks first", async () => {
  await fixtures.addStock(pump, bins[0], 1, {lotOrSerial: 'SOLD-1'});
  const salesOrder = await fixtures.createSalesOrder([
    {itemId: pump.id, qtyOrdered: 1},
  ]);
  await fixtures.shipOrder(salesOrder, [
    {itemId: pump.id, lotOrSerial: 'SOLD-1', fromBinId: bins[0].id, qty: 1},
  ]);
  // This role's devices hold no sales orders, so both answers come from the server.
  const app = await openApp('production');
  await app.scanCodes('SOLD-1');
  await app.waitForText(salesOrder.number);

  await app.openTile('Count/Move');
  await app.pressCard('Add stock');
  await app.findButton('Choose a bin').waitFor();
  await app.scanCodes(bins[2].code, pump.barcode, 'SOLD-1', pump.barcode, 'R1');
  await app.waitForText('Is this the serial number?');
  await app.captureScreenshots('serial-question');
  await app.pressButton('Use as serial');
  await app.scanCodes(resin.barcode);
  await app.pressButton('Confirm');
  await app.pressButton('Found');
  await app.pressButton('Add stock');
  await app.pressButton('Confirm without it');
  await app.waitForText(`SOLD-1 (${salesOrder.number})`);
  await app.pressButton('Add to stock anyway');
  await app.waitForText('Stock added');
  await app.waitForUnsentCount(0);
  const balances = await fixtures.getBalances(pump);
  assert.deepEqual(
    ['SOLD-1', 'R1'].map(serial => balances[`${bins[2].code}/${serial}`]),
    [1, 1],
  );
});

test('the packed row comes first, an old label keeps the tracking number, and a held lot is marked', async () => {
  const lines = [{itemId: bolt.id}, {itemId: resin.id, lotOrSerial: 'R1'}].map(
    stock => ({...stock, fromBinId: bins[0].id, qty: 1}),
  );
  const order = await fixtures.createSalesOrder(
    lines.map(({itemId}) => ({itemId, qtyOrdered: 1})),
  );
  await manager.postTransaction({
    type: 'pick',
    refId: order.id,
    lines,
    completesStage: true,
  });
  await fixtures.addStock(resin, await fixtures.getBin('QUARANTINE'), 2, {
    lotOrSerial: 'R2',
  });
  await manager.post('/lots/hold', {
    itemId: resin.id,
    lotOrSerial: 'R2',
    reason: 'Recall',
  });
  const app = await openApp('operator');
  await app.scanCodes(order.number, resin.barcode);
  await app.waitForText('Just packed');
  const [packedBox, remainingBox] = await Promise.all(
    [resin, bolt].map(item =>
      app.findText(new RegExp(`^${item.name}$`)).boundingBox(),
    ),
  );
  assert.ok(packedBox.y < remainingBox.y);
  await app.captureScreenshots('pack-last-scan');
  await app.pressButton('Pack all');
  await app.pressButton('Close carton');
  await app.fillField('Weight (kg)', 2);
  await app.pressButton('Close carton');
  await app.pressButton('Ship it');
  await app.waitForText('Scan the tracking number');
  await app.scanCodes('1Z-NEW', 'C-0123456AB');
  await app.waitForText('not a tracking number');
  await app.scanCodes('1Z-OLD');
  await app.pressButton('Cancel');
  await app.fillField('Carrier', 'UPS');
  await app.pressButton('Confirm shipment');
  await app.waitForText(`${order.number} shipped`);
  await app.waitForUnsentCount(0);
  assert.equal(
    (await manager.get(`/sales-orders/${order.id}`)).trackingNo,
    '1Z-NEW',
  );

  await app.openTile('Receive');
  await app.pressButton('Returns');
  await app.pressCard('Quarantine');
  await app.waitForText('On hold');
  await app.scanCodes('R2');
  await app.captureScreenshots('quarantine-held');
  await app.pressButton(/^Restock$/);
  await app.pressButton('Restock anyway');
  await app.waitForText('1 KG restocked');
});
