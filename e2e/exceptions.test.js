import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startSuite} from './support/startSuite.js';

const suite = await startSuite();
const {openApp, manager, fixtures} = suite;

test('a count that a move overlapped is counted again through Edit scans', async () => {
  const [item, bin] = [await fixtures.createItem(), await fixtures.createBin()];
  await fixtures.addStock(item, bin, 2);
  const app = await openApp('operator');
  await app.setOffline(true);
  await app.scanCodes(bin.barcode);
  await app.pressButton('Count bin');
  await app.findButton('Confirm count').waitFor();
  await app.scanCodes(item.barcode);
  await app.waitForQuantity('Counted', 1);
  await fixtures.addStock(item, bin, 2);
  await app.pressButton('Confirm count');
  await app.waitForUnsentCount(1);

  await app.setOffline(false);
  await app.waitForText('Count it again.');
  await app.pressButton('Decide');
  await app.pressButton('Edit scans');
  await app.findButton('Confirm count').waitFor();
  await app.scanCodes(item.barcode, item.barcode, item.barcode);
  await app.waitForQuantity('Counted', 3);
  await app.pressButton('Confirm count');
  await app.waitForUnsentCount(0);

  assert.equal(await fixtures.getOnHand(item), 3);
});

test('an order shows a receipt that waits for approval, and closing it warns', async () => {
  const item = await fixtures.createItem();
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 10},
  ]);
  await (
    await suite.signIn('operator')
  ).postTransaction({
    type: 'receipt',
    refId: order.id,
    itemId: item.id,
    qty: 12,
    requestApproval: true,
  });
  const app = await openApp('manager');
  await app.openTile('Purchase orders');
  await app.pressCard(order.number);
  await app.waitForText('A receipt is waiting for a manager');

  await app.pressButton('Close order');
  await app.waitForText(`Close ${order.number} with a receipt waiting?`);
  await app.captureScreenshots('close-with-receipt');
  await app.pressButton('Close anyway');
  await app.waitForText(`${order.number} closed`);
  await app.pressButton('View');
  await app.pressButton('Approve');
  await app.waitForText(`Receipt for ${order.number} approved`);

  assert.equal(await fixtures.getOnHand(item), 12);
});

test('a counted expiry date that differs leads to the lot, whose date a manager corrects', async () => {
  const [item, bin] = [
    await fixtures.createItem({tracking: 'lot'}),
    await fixtures.createBin(),
  ];
  const lot = {itemId: item.id, lotOrSerial: 'L-40'};
  await fixtures.addStock(item, bin, 4, {...lot, expiryDate: '2092-06-30'});
  await manager.postTransaction({
    type: 'count',
    ...lot,
    binId: bin.id,
    expectedQty: 4,
    countedQty: 4,
    expiryDate: '2039-06-30',
  });
  const app = await openApp('manager');
  await app.pressCard('Needs a manager');
  await app.waitForText('30 Jun 2039 was entered');
  await app.captureScreenshots('exceptions');

  await app.pressButton('Trace');
  await app.pressButton('Correct expiry');
  await app.fillField('Expiry date', '30 Jun 2039');
  await app.fillField('Reason', 'Digits swapped');
  await app.captureScreenshots('correct-expiry');
  await app.pressButton('Save');
  await app.waitForText('Expiry date of L-40 corrected');

  assert.equal(
    (await manager.get(`/items/${item.id}`)).balances[0].expiryDate,
    '2039-06-30',
  );
});

test('a discarded count leads to a new count of its bin', async () => {
  const [item, bin] = [await fixtures.createItem(), await fixtures.createBin()];
  await manager.post('/discarded-stock-txns', {
    id: crypto.randomUUID(),
    type: 'count',
    lines: [{itemId: item.id, binId: bin.id, expectedQty: 1, countedQty: 2}],
  });
  const app = await openApp('manager');
  await app.pressCard('Needs a manager');

  await app.pressButton('Count bin');
  await app.findButton('Confirm count').waitFor();
  await app.scanCodes(item.barcode);
  await app.pressButton('Confirm count');
  await app.waitForUnsentCount(0);

  assert.deepEqual(await fixtures.getBalances(item), {[bin.code]: 1});
});
