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
  await app.scanCodes('1Z999AA10123456784');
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
