import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startSuite} from './support/startSuite.js';

const {openApp, manager, fixtures} = await startSuite();

async function queueOfflineMove(stockQty) {
  const item = await fixtures.createItem();
  const [source, destination] = [
    await fixtures.createBin(),
    await fixtures.createBin(),
  ];
  await fixtures.addStock(item, source, stockQty);
  const app = await openApp('operator');
  await app.restartApp();
  await app.setOffline(true);
  await app.openTile('Count/Move');
  await app.captureScreenshots('count-move-menu');
  await app.pressCard('Move stock');
  await app.scanCodes(
    source.barcode,
    item.barcode,
    item.barcode,
    destination.barcode,
  );
  await app.captureScreenshots('move');
  await app.pressButton('Confirm move');
  await app.waitForText(`Moved to ${destination.code}`);
  await app.waitForUnsentCount(1);
  return {app, item, source, destination};
}

test('a move made offline survives a restart and posts after reconnecting', async () => {
  const {app, item, source, destination} = await queueOfflineMove(5);
  await app.restartApp();
  await app.waitForUnsentCount(1);
  await app.waitForText('Offline – your work is saved on this device');
  assert.deepEqual(await fixtures.getBalances(item), {[source.code]: 5});

  await app.setOffline(false);
  await app.waitForUnsentCount(0);

  assert.deepEqual(await fixtures.getBalances(item), {
    [source.code]: 3,
    [destination.code]: 2,
  });
  await app.scanCodes(destination.barcode);
  await app.waitForText('2 EA');
});

test('a rejected move shows the reason, and posts on retry once the stock is back', async () => {
  const {app, item, source, destination} = await queueOfflineMove(2);
  await manager.postTransaction({
    type: 'adjust',
    reason: 'Sample',
    itemId: item.id,
    fromBinId: source.id,
    qty: 1,
  });
  await app.setOffline(false);
  await app.pressButton('1 to send · 1 rejected');
  await app.waitForText(`Only 1 of ${item.sku} left in ${source.code}.`);
  await app.captureScreenshots('queue');

  await fixtures.addStock(item, source, 1);
  await app.pressButton('Retry');

  await app.waitForText('Everything has been sent');
  assert.deepEqual(await fixtures.getBalances(item), {[destination.code]: 2});
});

test('a count zeroes unscanned lines only after confirmation', async () => {
  const [countedItem, unscannedItem] = [
    await fixtures.createItem(),
    await fixtures.createItem(),
  ];
  const bin = await fixtures.createBin();
  await fixtures.addStock(countedItem, bin, 3);
  await fixtures.addStock(unscannedItem, bin, 7);
  const app = await openApp('operator');
  await app.openTile('Count/Move');
  await app.waitForText('Scan a bin');
  await app.scanCodes(bin.barcode);
  await app.waitForText('Storage bin');
  await app.captureScreenshots('bin');
  await app.pressButton('Count bin');

  for (const [answer, expectedQty] of [
    ['Leave unchanged', 7],
    ['Set to zero', 0],
  ]) {
    await app.scanCodes(bin.barcode, countedItem.barcode, countedItem.barcode);
    await app.captureScreenshots('count');
    await app.pressButton('Confirm count');
    await app.pressButton(answer);
    await app.waitForUnsentCount(0);
    assert.deepEqual(
      [
        await fixtures.getOnHand(countedItem),
        await fixtures.getOnHand(unscannedItem),
      ],
      [2, expectedQty],
    );
    await app.openTile('Count/Move');
    await app.pressCard('Count bin');
  }
});

test('a count that finds a serial recorded in another bin moves it on request, and back on Undo', async () => {
  const item = await fixtures.createItem({tracking: 'serial'});
  const [recordedBin, countedBin] = [
    await fixtures.createBin(),
    await fixtures.createBin(),
  ];
  await fixtures.addStock(item, recordedBin, 1, {lotOrSerial: 'SN-7'});
  const app = await openApp('operator');
  await app.scanCodes(countedBin.barcode);
  await app.pressButton('Count bin');
  await app.waitForText(`No stock is recorded in ${countedBin.code}`);

  await app.scanCodes('SN-7');
  await app.waitForText(`already in stock, in ${recordedBin.code}`);
  await app.captureScreenshots('count-serial-in-other-bin');
  await app.pressButton('Move here');
  await app.pressButton('Undo');
  await app.waitForText(`No stock is recorded in ${countedBin.code}`);
  await app.scanCodes('SN-7');
  await app.pressButton('Move here');
  await app.waitForQuantity('Counted', 1);
  await app.pressButton('Confirm count');
  await app.waitForUnsentCount(0);

  assert.deepEqual(await fixtures.getBalances(item), {
    [`${countedBin.code}/SN-7`]: 1,
  });
});

test('a reopened removal stays on the sync screen until it is discarded, and keeps its reason', async () => {
  const reason = 'Forklift damage, report 4471';
  const [item, bin] = [await fixtures.createItem(), await fixtures.createBin()];
  await fixtures.addStock(item, bin, 2);
  const app = await openApp('operator');
  await app.setOffline(true);
  await manager.postTransaction({
    type: 'adjust',
    reason: 'Lost',
    itemId: item.id,
    fromBinId: bin.id,
    qty: 1,
  });
  await app.openTile('Count/Move');
  await app.pressCard('Remove stock');
  await app.findButton('Choose a bin').waitFor();
  await app.scanCodes(bin.code, item.barcode, item.barcode);
  await app.pressButton('Confirm');
  await app.fillField('Reason', reason);
  await app.pressButton('Remove stock');
  await app.waitForText('Stock removed');
  await app.setOffline(false);
  await app.openTile('1 to send · 1 rejected');

  await app.pressButton('Edit scans');
  await app.waitForText('Something changed since you scanned');
  await app.openTile('0 to send · 1 to confirm');
  await app.waitForText(item.sku);
  await app.captureScreenshots('queue-reopened');
  await app.pressButton('Continue');
  await app.pressButton('Confirm');

  assert.equal(
    await app.page.getByRole('textbox', {name: 'Reason'}).inputValue(),
    reason,
  );
  await app.pressButton('Cancel');
  await app.pressButton('Back');
  await app.pressButton('Discard');
  await app.waitForText('Discard this action?');
  await app.pressButton('Discard');
  await app.waitForText('Everything has been sent');
});
