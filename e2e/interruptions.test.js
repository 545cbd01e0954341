import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setTimeout as delay} from 'node:timers/promises';
import {startSuite} from './support/startSuite.js';

const {openApp, manager, fixtures} = await startSuite();

async function createStockedOrder(itemFields) {
  const item = await fixtures.createItem(itemFields);
  const bin = await fixtures.createBin();
  await fixtures.addStock(item, bin, 10);
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 3},
  ]);
  const lines = [{itemId: item.id, fromBinId: bin.id, qty: 3}];
  return {item, bin, order, lines};
}

test('a barcode scanned into a quantity or a weight is flagged and not submitted', async () => {
  const {item, order, lines} = await createStockedOrder({barcode: '1111'});
  await manager.postTransaction({
    type: 'pick',
    refId: order.id,
    lines,
    completesStage: true,
  });
  const purchaseOrder = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 2000},
  ]);
  const app = await openApp('operator');

  await app.scanCodes(purchaseOrder.number);
  await app.pressCard(item.name);
  await app.fillField('Quantity', '');
  await app.scanCodes(item.barcode);
  await app.waitForText('This looks like a barcode');
  await app.waitForQuantity('This receipt', 0);
  await app.captureScreenshots('barcode-in-quantity');
  await app.pressButton('Save');
  await app.waitForQuantity('This receipt', '1,111');

  await app.openTile('Pack');
  await app.pressCard(order.number);
  await app.pressButton('Pack all');
  await app.pressButton('Close carton');
  await app.fillField('Weight (kg)', 2);
  await app.scanCodes(item.barcode);
  await app.waitForText('This looks like a barcode');
  await app.fillField('Weight (kg)', 2);
  await app.page.keyboard.press('Enter');
  await app.waitForText('2 kg');
});

test('a scan chooses a bin in a dialog, and never changes the screen behind one', async () => {
  const {item, order} = await createStockedOrder();
  const otherBin = await fixtures.createBin();
  await fixtures.addStock(item, otherBin, 5);
  const app = await openApp('operator');
  await app.scanCodes(order.number);

  await app.pressButton('Use another bin');
  await app.waitForText('5 available');
  await app.scanCodes(otherBin.barcode);
  await app.waitForText('You are at bin');
  await app.waitForQuantity('In bin', 5);

  await app.pressButton('Short pick');
  await app.scanCodes(item.barcode);
  await app.waitForText('Scan not used');
  await app.captureScreenshots('scan-in-dialog');
  await app.pressButton('Cancel');
  await app.scanCodes(item.barcode);
  await app.waitForQuantity('Picked', 1);
});

test('a tracking number scanned after typing the carrier goes to its own field', async () => {
  const {order, lines} = await createStockedOrder();
  await fixtures.pickAndPack(order, lines);
  const app = await openApp('operator');
  await app.scanCodes(order.number);

  await app.fillField('Carrier', 'UPS');
  await delay(500);
  await app.page.keyboard.insertText('1Z999AA10123456784');
  await app.page.keyboard.press('Enter');
  await app.pressButton('Confirm shipment');
  await app.waitForText(`${order.number} shipped`);
  await app.findButton('0 to send').waitFor();

  const {carrier, trackingNo} = await manager.get(`/sales-orders/${order.id}`);
  assert.deepEqual([carrier, trackingNo], ['UPS', '1Z999AA10123456784']);
});

test('a second picker is warned, and a picker whose order is cancelled is told what to put back', async () => {
  const {item, bin, order} = await createStockedOrder();
  await manager.postTransaction({type: 'pick', refId: order.id});
  const app = await openApp('operator');
  await app.scanCodes(order.number);
  await app.waitForText(`Maren Holt is picking ${order.number}`);
  await app.captureScreenshots('pick-other-picker');
  await app.pressButton('Take over');
  await app.waitForText('Go to bin');
  await app.scanCodes(bin.barcode, item.barcode, item.barcode);
  await app.waitForQuantity('Picked', 2);

  await manager.post(`/sales-orders/${order.id}/cancel`);
  await app.syncDevice();
  await app.openTile('Pick');

  await app.waitForText('Put these goods back');
  await app.waitForText(`${bin.code} · ${item.name}`);
  await app.captureScreenshots('pick-cancelled');
  await app.pressButton('Done');
  await app.waitForText('Put these goods back', {state: 'hidden'});
});

test("the browser's Back button cancels the question of the screen that it leaves", async () => {
  const {item, bin, order} = await createStockedOrder();
  const app = await openApp('operator');
  await app.scanCodes(order.number);
  await app.waitForText('Go to bin');
  await app.scanCodes(bin.barcode, item.barcode);
  await app.pressButton('Start over');
  await app.waitForText('Start over?');

  await app.page.goBack();

  await app.waitForText('Start over?', {state: 'hidden'});
  await app.scanCodes(order.number);
  await app.waitForQuantity('Picked', 1);
});

test('scans of an item that was removed from the order can be removed without starting over', async () => {
  const [keptItem, removedItem] = [
    await fixtures.createItem(),
    await fixtures.createItem(),
  ];
  const lines = [keptItem, removedItem].map(({id}) => ({
    itemId: id,
    qtyOrdered: 2,
  }));
  const {id, number, version} = await fixtures.createPurchaseOrder(lines);
  const app = await openApp('operator');
  await app.scanCodes(number);
  await app.waitForText('Scan an item');
  await app.scanCodes(keptItem.barcode, removedItem.barcode);
  await app.findButton('Confirm receipt · 2 units').waitFor();

  await manager.patch(`/purchase-orders/${id}`, {
    version,
    lines: lines.slice(0, 1),
  });
  await app.waitForText('Something changed since you scanned');
  await app.pressCard(removedItem.name);
  await app.pressButton('Remove');
  await app.pressButton('Confirm receipt · 1 unit');

  await app.waitForText(`Receipt for ${number} saved`);
});
