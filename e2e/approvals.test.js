import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startSuite} from './support/startSuite.js';

const {openApp, manager, fixtures} = await startSuite();

async function createOrderOfTen() {
  const item = await fixtures.createItem();
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 10},
  ]);
  return {...order, item};
}

async function confirmReceipt(app, {number, item}, qty) {
  await app.openTile('Receive');
  await app.pressCard(number);
  await app.waitForText('Scan an item');
  await app.scanCodes(...Array(qty).fill(item.barcode));
  await app.pressButton(`Confirm receipt · ${qty} units`);
}

test('a waiting over-receipt shows on its order and appears in an open Needs a manager list', async () => {
  const order = await createOrderOfTen();
  const managerApp = await openApp('manager');
  await managerApp.openTile('Manage');
  await managerApp.pressCard('Needs a manager');
  await managerApp.waitForText('Nothing needs a manager');

  const operatorApp = await openApp('operator');
  await confirmReceipt(operatorApp, order, 12);
  await operatorApp.pressButton('Ask for approval');
  await operatorApp.waitForText('With manager');
  await operatorApp.pressCard(order.number);
  await operatorApp.waitForText('A receipt is waiting for a manager');
  await operatorApp.captureScreenshots('receive-waiting');

  await managerApp.pressButton('Approve');
  await managerApp.waitForText('Nothing needs a manager');
  assert.equal(await fixtures.getOnHand(order.item), 12);
});

test("a manager approves one of an operator's over-receipts and declines another", async () => {
  const [declinedOrder, approvedOrder] = [
    await createOrderOfTen(),
    await createOrderOfTen(),
  ];
  const operatorApp = await openApp('operator');
  for (const [order, qty] of [
    [declinedOrder, 15],
    [approvedOrder, 12],
  ]) {
    await confirmReceipt(operatorApp, order, qty);
    await operatorApp.pressButton('Ask for approval');
    await operatorApp.waitForText('Scan a purchase order');
    await operatorApp.syncDevice();
  }
  assert.equal(await fixtures.getOnHand(approvedOrder.item), 0);

  const managerApp = await openApp('manager');
  await managerApp.openTile('Manage');
  await managerApp.captureScreenshots('manage');
  await managerApp.pressCard('Needs a manager');
  await managerApp.waitForQuantity('This receipt', 12);
  await managerApp.waitForQuantity('Over', 5);
  await managerApp.captureScreenshots('approvals');
  await managerApp.pressButton('Approve');
  await managerApp.waitForText(approvedOrder.supplierName, {state: 'hidden'});
  await managerApp.pressButton('Decline');
  await managerApp.pressButton('Send the extra back');
  await managerApp.pressButton('Decline');
  await managerApp.waitForText('Nothing needs a manager');

  await operatorApp.pressButton('1 to send · 1 rejected');
  await operatorApp.waitForText('A manager declined this. Send the extra back');
  assert.deepEqual(
    [
      await fixtures.getOnHand(approvedOrder.item),
      await fixtures.getOnHand(declinedOrder.item),
    ],
    [12, 0],
  );
  const [entry] = (
    await manager.get(`/ledger-entries?itemId=${approvedOrder.item.id}`)
  ).data;
  assert.equal(entry.userName, 'Oscar Reyes');
});

test('when two offline devices each receive 10 of 10, the second needs a manager, who posts its discard', async () => {
  const order = await createOrderOfTen();
  const [firstApp, secondApp] = [
    await openApp('operator'),
    await openApp('operator'),
  ];
  for (const app of [firstApp, secondApp]) {
    await app.setOffline(true);
    await confirmReceipt(app, order, 10);
    await app.waitForText('Scan a purchase order');
    await app.waitForUnsentCount(1);
  }

  await firstApp.setOffline(false);
  await firstApp.waitForUnsentCount(0);
  await secondApp.setOffline(false);
  await secondApp.waitForText('more than 110% of the 10 ordered');
  await secondApp.captureScreenshots('rejection-banner');
  await secondApp.pressButton('Decide');
  await secondApp.findButton('Ask for approval').waitFor();
  await secondApp.pressButton('Discard');
  await secondApp.waitForText('Discard this action?');
  await secondApp.pressButton('Discard');
  await secondApp.syncDevice();

  const managerApp = await openApp('manager');
  await managerApp.findButton(/Needs a manager.*1/).waitFor();
  await managerApp.captureScreenshots('home-exceptions');
  await managerApp.pressCard('Needs a manager');
  for (const text of [
    `Receive 10 × ${order.item.name}`,
    order.number,
    'Oscar Reyes',
    'more than 110% of the 10 ordered',
  ]) {
    await managerApp.waitForText(text);
  }
  await managerApp.captureScreenshots('discards');
  assert.equal(await fixtures.getOnHand(order.item), 10);

  await managerApp.pressButton('Post it');
  await managerApp.waitForText('Post this discarded action?');
  await managerApp.pressButton('Post it');
  await managerApp.waitForText('Nothing needs a manager');
  assert.equal(await fixtures.getOnHand(order.item), 20);
  await managerApp.pressButton('Done', 'radio');
  await managerApp.waitForText(/^Posted$/);
  await managerApp.captureScreenshots('exceptions-done');
});

test('a discarded adjustment shows its direction and reason, and which bin is deleted', async () => {
  const item = await fixtures.createItem();
  const bin = await fixtures.createBin();
  await manager.post('/discarded-stock-txns', {
    id: crypto.randomUUID(),
    type: 'adjust',
    reason: 'Dropped from the forklift',
    lines: [
      {itemId: item.id, fromBinId: bin.id, qty: 2},
      {itemId: item.id, toBinId: crypto.randomUUID(), qty: 1},
    ],
  });

  const app = await openApp('manager');
  await app.pressCard('Needs a manager');

  await app.waitForText(`Removed from ${bin.code} · Added to (deleted bin)`);
  await app.waitForText('Dropped from the forklift');
  await app.captureScreenshots('discarded-adjustment');
  await app.pressButton('Mark reviewed');
  await app.waitForText('Nothing needs a manager');
});
