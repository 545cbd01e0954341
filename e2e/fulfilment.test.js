import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startSuite} from './support/startSuite.js';

const {openApp, manager, fixtures} = await startSuite();

async function createStockedItem(name, binCode, qty) {
  const item = await fixtures.createItem({name});
  const bin = await fixtures.createBin({code: binCode});
  await fixtures.addStock(item, bin, qty);
  return {...item, bin};
}

test('an order is picked in bin order, packed and shipped short, and wrong scans change nothing', async () => {
  const clamp = await createStockedItem('Hose clamp 40 mm', 'A-10-1', 5);
  const hose = await createStockedItem('Intake hose 2 m', 'A-2-3', 41);
  const order = await fixtures.createSalesOrder([
    {itemId: clamp.id, qtyOrdered: 12},
    {itemId: hose.id, qtyOrdered: 2},
  ]);
  const readOrder = () => manager.get(`/sales-orders/${order.id}`);
  const app = await openApp('operator');
  await app.openTile('Pick');
  await app.waitForText('1 item short');
  await app.captureScreenshots('pick-list');
  await app.pressCard(order.number);

  await app.scanCodes('A-10-1');
  await app.waitForText('You scanned A-10-1. Go to A-2-3.');
  await app.captureScreenshots('pick-wrong-bin');
  await app.scanCodes('A-2-3', clamp.barcode);
  await app.waitForText('Wrong item');
  await app.waitForQuantity('Picked', 0);
  assert.deepEqual(
    (await readOrder()).lines.map(line => line.qtyPicked),
    [0, 0],
  );

  await app.scanCodes(hose.barcode, hose.barcode, hose.barcode);
  await app.waitForText(`You already have enough ${hose.sku}.`);
  await app.scanCodes('A-10-1');
  await app.pressButton('Enter quantity');
  await app.pressButton('Save');
  await app.pressButton('Short pick');
  await app.pressButton('Not enough in stock');
  await app.captureScreenshots('pick-short');
  await app.pressButton('Save');
  await app.pressButton('Complete pick');
  await app.waitForText('No orders to pick');

  await app.openTile('Pack');
  await app.pressCard(order.number);
  await app.scanCodes(hose.barcode, hose.barcode);
  await app.captureScreenshots('pack');
  await app.pressButton('Close carton');
  await app.fillField('Weight (kg)', '3,5');
  await app.pressButton('Close carton');
  await app.findButton('Unpack').waitFor();
  await app.captureScreenshots('pack-next-carton');
  await app.pressButton('Pack all');
  await app.pressButton('Close carton');
  await app.fillField('Weight (kg)', 1);
  await app.pressButton('Close carton');
  await app.pressButton('Ship it');
  await app.waitForText('Scan the tracking number');
  await app.scanCodes(
    '1Z999AA10123456784',
    '1Z999AA10123456784',
    '1Z999AA10123456795',
  );
  await app.fillField('Carrier', 'UPS');
  await app.captureScreenshots('ship');
  await app.pressButton('Confirm shipment');
  await app.waitForText('No orders to pack');
  await app.waitForUnsentCount(0);

  const {status, trackingNo, cartons} = await readOrder();
  assert.deepEqual(
    [status, trackingNo, cartons.map(carton => carton.weightKg)],
    ['shipped', '1Z999AA10123456784', [3.5, 1]],
  );
  assert.deepEqual(
    cartons.map(carton => carton.trackingNo),
    ['1Z999AA10123456784', '1Z999AA10123456795'],
  );
  assert.deepEqual(await fixtures.getBalances(hose), {'A-2-3': 39});
  await app.openTile('Pick');
  await app.waitForText(`${order.number}-B1`);
});

test('a cancelled order stays on the Pick list until its packed stock is put back', async () => {
  const item = await createStockedItem('Strainer basket', 'C-01-2', 4);
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 3},
  ]);
  await fixtures.pickAndPack(order, [
    {itemId: item.id, fromBinId: item.bin.id, qty: 3},
  ]);
  await manager.post(`/sales-orders/${order.id}/cancel`);
  const app = await openApp('operator');
  await app.openTile('Pick');
  await app.pressCard(order.number);
  await app.captureScreenshots('unpick');
  await app.pressButton('Put all back');
  await app.pressButton('Confirm');
  await app.waitForText(order.number, {state: 'hidden'});
  await app.waitForUnsentCount(0);
  assert.deepEqual(await fixtures.getBalances(item), {'C-01-2': 4});
});

/** Confirms a pick of 2 units on an offline device, while the server has only 1. */
async function confirmStalePick(itemName, binCode) {
  const item = await createStockedItem(itemName, binCode, 2);
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 2},
  ]);
  const app = await openApp('operator');
  await app.setOffline(true);
  await manager.postTransaction({
    type: 'adjust',
    reason: 'Damaged',
    itemId: item.id,
    fromBinId: item.bin.id,
    qty: 1,
  });
  await app.scanCodes(order.number);
  await app.waitForText(`Scan bin ${binCode}`);
  await app.scanCodes(binCode, item.barcode, item.barcode);
  await app.pressButton('Complete pick');
  return {app, order};
}

test('a rejected pick is reopened with its scans and posted with a lower quantity', async () => {
  const {app, order} = await confirmStalePick('Foot valve', 'R-01');
  await app.setOffline(false);
  await app.pressButton('1 to send · 1 rejected');

  await app.pressButton('Edit scans');
  await app.waitForText('Something changed since you scanned');
  await app.findText('Every line is done').waitFor({state: 'hidden'});
  await app.captureScreenshots('pick-reopened');
  await app.pressCard('R-01 · Foot valve');
  await app.fillField('Quantity', 1);
  await app.pressButton('Save');
  await app.pressButton('Finish later');

  await app.waitForText('Everything has been sent');
  const {lines} = await manager.get(`/sales-orders/${order.id}`);
  assert.equal(lines[0].qtyPicked, 1);
});

test('a rejected pick and its carton are corrected, and the shipment behind them is retried', async () => {
  const {app, order} = await confirmStalePick('Ball valve', 'R-02');
  await app.findButton('Account').waitFor();
  await app.scanCodes(order.number);
  await app.pressButton('Pack all');
  await app.pressButton('Close carton');
  await app.fillField('Weight (kg)', 2.5);
  await app.pressButton('Close carton');
  const cartonNumber = await app.findText(/^C-\w+$/).innerText();
  await app.pressButton('Ship it');
  await app.fillField('Carrier', 'UPS');
  await app.fillField('Tracking number', '1Z-REOPENED');
  await app.pressButton('Confirm shipment');
  await app.setOffline(false);
  await app.pressButton('3 to send · 1 rejected');

  await app.pressButton('Edit scans');
  await app.pressCard('R-02 · Ball valve');
  await app.fillField('Quantity', 1);
  await app.pressButton('Save');
  await app.pressButton('Short pick');
  await app.fillField('Reason', 'Damaged');
  await app.pressButton('Save');
  await app.pressButton('Complete pick');
  await app.pressButton('Edit scans');
  await app.pressCard('Ball valve');
  await app.fillField('Quantity', 1);
  await app.pressButton('Save');
  await app.pressButton('Close carton · 1 unit');
  await app.pressButton(/^Close carton$/);
  await app.pressButton('Done');
  await app.waitForText('1Z-REOPENED');
  await app.captureScreenshots('queue-corrected');
  await app.pressButton('Retry');

  await app.waitForText('Everything has been sent');
  const {status, trackingNo, cartons} = await manager.get(
    `/sales-orders/${order.id}`,
  );
  assert.deepEqual(
    [
      status,
      trackingNo,
      cartons.map(({number, weightKg}) => [number, weightKg]),
    ],
    ['shipped', '1Z-REOPENED', [[cartonNumber, 2.5]]],
  );
});

test('leaving Ship asks before a typed tracking number is lost', async () => {
  const item = await createStockedItem('Gate valve', 'R-03', 1);
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 1},
  ]);
  await fixtures.pickAndPack(order, [
    {itemId: item.id, fromBinId: item.bin.id, qty: 1},
  ]);
  const app = await openApp('operator');
  await app.scanCodes(order.number);
  await app.fillField('Carrier', 'DHL');
  await app.fillField('Tracking number', 'JD0146');

  await app.pressButton('Back');
  await app.pressButton('Keep editing');
  await app.pressButton('Confirm shipment');

  await app.findButton('0 to send').waitFor();
  const {trackingNo} = await manager.get(`/sales-orders/${order.id}`);
  assert.equal(trackingNo, 'JD0146');
});
