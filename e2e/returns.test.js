import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startSuite} from './support/startSuite.js';

const {openApp, manager, fixtures, db} = await startSuite();
const bin = await fixtures.createBin();

async function shipNewStock(item, stocks) {
  const lines = stocks.map(stock => ({
    itemId: item.id,
    fromBinId: bin.id,
    ...stock,
  }));
  for (const stock of stocks) {
    await fixtures.addStock(item, bin, stock.qty, stock);
  }
  const order = await fixtures.createSalesOrder(
    lines.map(({itemId, qty}) => ({itemId, qtyOrdered: qty})),
  );
  return fixtures.shipOrder(order, lines);
}

async function openReturnsEntry(app, label) {
  await app.openTile('Receive');
  await app.pressButton('Returns');
  await app.pressCard(label);
}

async function confirmReturn(app) {
  await app.pressButton('Confirm return');
  await app.pressButton('Damaged');
  await app.captureScreenshots('return-reason');
  await app.pressButton('Save return');
  await app.waitForText('The return on');
}

test('serials are returned offline, then one is restocked and one is scrapped', async () => {
  const item = await fixtures.createItem({
    name: 'Transfer pump P200',
    tracking: 'serial',
  });
  const order = await shipNewStock(
    item,
    ['S1', 'S2', 'S3'].map(lotOrSerial => ({lotOrSerial, qty: 1})),
  );
  const app = await openApp('operator');
  await app.setOffline(true);
  await openReturnsEntry(app, 'Customer return');
  await app.waitForText(order.number);
  await app.scanCodes('S1');
  await app.captureScreenshots('return-list');
  await app.pressCard(order.number);
  await app.waitForText('Scan a returned item');
  await app.scanCodes('S1', item.barcode, 'S9');
  await app.waitForText(`(serial S9) was not shipped on ${order.number}`);
  await app.captureScreenshots('return-customer');
  await app.scanCodes('S2');
  await confirmReturn(app);

  await openReturnsEntry(app, 'Quarantine');
  await app.waitForText('Serial S2');
  await app.scanCodes('S1', bin.barcode);
  await app.captureScreenshots('return-quarantine');
  await app.pressButton('Restock');
  await app.waitForText('1 unit restocked');
  await app.scanCodes('S2');
  await app.pressButton('Scrap');
  await app.pressButton('Faulty');
  await app.pressButton('Scrap');
  await app.waitForText('Quarantine is empty');
  await app.captureScreenshots('return-quarantine-empty');
  await app.waitForUnsentCount(3);
  await app.setOffline(false);
  await app.waitForUnsentCount(0);

  assert.deepEqual(await fixtures.getBalances(item), {[`${bin.code}/S1`]: 1});
});

test('an order that is too old for the replica is returned after its carton is scanned online', async () => {
  const item = await fixtures.createItem();
  const order = await shipNewStock(item, [{qty: 2}]);
  await db('sales_orders')
    .where({id: order.id})
    .update({shippedAt: new Date('2020-01-01')});
  const app = await openApp('operator');
  await app.setOffline(true);
  await app.scanCodes(order.number);
  await app.waitForText('Unknown code');
  await app.setOffline(false);
  await app.syncDevice();
  await openReturnsEntry(app, 'Customer return');
  await app.pressButton('Find an older order');
  await app.waitForText(order.number);
  await app.captureScreenshots('return-search');
  await app.goHome();

  await app.scanCodes(order.cartons[0].number);
  await app.waitForText('Scan a returned item');
  await app.scanCodes(item.barcode, item.barcode, item.barcode);
  await app.waitForText(`Only 2 of ${item.sku} can be returned`);
  await confirmReturn(app);
  await app.waitForUnsentCount(0);

  assert.deepEqual(await fixtures.getBalances(item), {QUARANTINE: 2});
});

test('a return to the supplier lists the last scanned serial first, and the stock in other bins last', async () => {
  const item = await fixtures.createItem();
  const {id: serialItemId} = await fixtures.createItem({tracking: 'serial'});
  const order = await fixtures.createPurchaseOrder(
    [item.id, serialItemId].map(itemId => ({itemId, qtyOrdered: 2})),
  );
  const serials = ['BACK-1', 'BACK-2'];
  await fixtures.addStock(item, bin, 4);
  await manager.postTransaction({
    type: 'receipt',
    refId: order.id,
    lines: [
      {itemId: item.id, qty: 1},
      ...serials.map(lotOrSerial => ({
        itemId: serialItemId,
        lotOrSerial,
        qty: 1,
      })),
    ],
  });
  const app = await openApp('operator');
  await openReturnsEntry(app, 'Return to supplier');
  await app.pressCard(order.number);
  await app.waitForText('Scan an item to send back');
  await app.scanCodes('RECEIVING', item.barcode, ...serials);
  await app.findButton('Confirm return · 3 units').waitFor();

  assert.match(
    (await app.page.getByText('· from').allTextContents()).join(),
    new RegExp(
      `BACK-2.*BACK-1.*${item.sku} · from RECEIVING.*from ${bin.code}$`,
    ),
  );
});

test('a return to the supplier asks for the bin when several hold the item, and reopens the order', async () => {
  const item = await fixtures.createItem();
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 10},
  ]);
  await fixtures.addStock(item, bin, 4);
  await manager.postTransaction({
    type: 'receipt',
    refId: order.id,
    itemId: item.id,
    qty: 10,
  });
  const app = await openApp('operator');
  await openReturnsEntry(app, 'Return to supplier');
  await app.pressCard(order.number);
  await app.waitForText('Scan an item to send back');
  await app.scanCodes(item.barcode);
  await app.waitForText('is in several bins');
  await app.scanCodes('RECEIVING', item.barcode);
  await app.pressCard(`${item.sku} · from ${bin.code}`);
  await app.fillField('Quantity', 2);
  await app.pressButton('Save');
  await app.captureScreenshots('return-supplier');
  await confirmReturn(app);
  await app.waitForUnsentCount(0);

  assert.deepEqual(await fixtures.getBalances(item), {
    RECEIVING: 9,
    [bin.code]: 2,
  });
  const {status, lines} = await manager.get(`/purchase-orders/${order.id}`);
  assert.deepEqual([status, lines[0].qtyReceived], ['partial', 7]);
});
