import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setTimeout as delay} from 'node:timers/promises';
import {createReceiptOpener} from './support/createReceiptOpener.js';
import {isUnloadAllowed} from './support/isUnloadAllowed.js';
import {startSuite} from './support/startSuite.js';

const suite = await startSuite();
const {openApp, manager, fixtures} = suite;
const openReceipt = createReceiptOpener(suite);

test('a manually created item is found by its barcode with nothing on hand', async () => {
  const app = await openApp();
  await app.captureScreenshots('sign-in');
  await app.signIn('manager');
  await app.waitForText('Set up this warehouse');
  await app.captureScreenshots('home-empty');
  await app.openTile('Items');
  await app.pressButton('New item');
  await app.fillField('SKU', 'SKU-100');
  await app.fillField('Name', 'Hex bolt M8 × 40');
  await app.fillField('Barcode', '1111');
  await app.captureScreenshots('item-form');
  await app.pressButton('Save');
  await app.findButton('New item').waitFor();
  await app.syncDevice();

  await app.scanCodes('1111');

  await app.waitForText('SKU-100');
  await app.waitForQuantity('On hand', 0);
  assert.equal(
    (await manager.get('/items?barcode=1111')).data[0].tracking,
    'none',
  );
});

test('ten scans and a confirmation receive the order in full', async () => {
  const {app, item, readOrder} = await openReceipt(
    'operator',
    {name: 'Hose clamp 40 mm'},
    10,
  );
  await app.scanCodes(...Array(10).fill(item.barcode));
  await app.captureScreenshots('receive-order');
  await app.pressButton('Confirm receipt · 10 units');
  await app.waitForText('No open purchase orders – create one from Planning');
  await app.captureScreenshots('receive-empty');
  await app.waitForUnsentCount(0);

  assert.equal((await readOrder()).status, 'received');
  assert.equal(await fixtures.getOnHand(item), 10);
  await app.scanCodes(item.barcode);
  await app.waitForQuantity('On hand', 10);
});

test('twelve of ten prompts for manager confirmation, and the receipt can be reversed', async () => {
  const {app, item, readOrder} = await openReceipt('manager', {}, 10);
  await app.pressCard(item.name);
  await app.fillField('Quantity', 12);
  await app.captureScreenshots('quantity-dialog');
  await app.pressButton('Save');
  await app.pressButton('Confirm receipt');
  await app.waitForText('A manager must confirm');
  await app.waitForText(`12 of ${item.sku} is more than 110% of the 10`);
  await app.pressButton('Confirm as manager');
  await app.waitForText('Scan a purchase order');
  await app.waitForUnsentCount(0);
  assert.equal(await fixtures.getOnHand(item), 12);

  await app.scanCodes(item.barcode);
  await app.pressButton('History', 'radio');
  await app.waitForQuantity('Balance', 12);
  await app.captureScreenshots('item-history');
  await app.pressButton('Reverse');
  await app.fillField('Reason', 'Wrong delivery');
  await app.pressButton('Reverse');
  await app.waitForQuantity('On hand', 0);
  assert.equal((await readOrder()).status, 'open');
});

test('a serial scanned twice in one receipt is rejected', async () => {
  const {app, item} = await openReceipt('operator', {tracking: 'serial'}, 4);
  await app.scanCodes(item.barcode, 'SN-1', 'SN-1');
  await app.waitForText('Serial SN-1 was already scanned.');
  await app.waitForQuantity('This receipt', 1);
  await app.captureScreenshots('receive-duplicate-serial');
});

test('both barcodes of an item count on one line, also after a dialog, an undo and a restart', async () => {
  const {app, item, readOrder} = await openReceipt(
    'operator',
    {barcodes: [{barcode: 'SECOND'}]},
    10,
  );
  await app.scanCodes(item.barcode, 'SECOND');
  await app.waitForQuantity('This receipt', 2);
  await app.pressButton('Undo');
  await app.scanCodes('SECOND');
  await app.pressButton('Type a code');
  await app.pressButton('Cancel');
  await app.scanCodes(item.barcode);
  await app.waitForQuantity('This receipt', 3);
  await app.pressButton('Back');
  await app.waitForText('Unconfirmed');
  await app.captureScreenshots('receive-list');

  await app.page.waitForFunction(isUnloadAllowed);
  await app.restartApp();
  await app.scanCodes((await readOrder()).number);
  await app.pressButton('Confirm receipt · 3 units');
  await app.findButton('0 to send').waitFor();

  const {status, lines} = await readOrder();
  assert.deepEqual(
    [status, lines.map(line => line.qtyReceived)],
    ['partial', [3]],
  );
});

test('an expiry date in the past is pointed out, scanned or typed', async () => {
  const {app, item} = await openReceipt(
    'operator',
    {tracking: 'lot', barcode: '9521234000013'},
    5,
  );
  await app.pressCard(item.name);
  await app.fillField('Expiry date (optional)', 'Jan 1, 2020');
  await app.waitForText('Already expired');
  await app.pressButton('Cancel');
  await app.scanCodes(']C101095212340000131720010110B77');
  await app.waitForText(/^Already expired · .* Lot B77/);
  await app.captureScreenshots('receive-expired');
});

test("a GS1 label scanned into the lot field supplies lot and expiry, and an item's barcode is refused", async () => {
  const {app, item} = await openReceipt(
    'operator',
    {tracking: 'lot', barcode: '9521234000020'},
    5,
  );
  await app.pressCard(item.name);
  await app.fillField('Lot number', item.barcode);
  await app.pressButton('Save');
  await app.waitForText('This is the code of a bin or an item.');
  await app.pressButton('Go back');
  await app.fillField('Lot number', '');
  await app.scanCodes('01095212340000201735123110B78');
  await app.pressButton('Save');
  await app.waitForText('Lot B78 · expires 31 Dec 2035');
});

test('fifty serials 50 ms apart are all recorded while the server does not answer', async () => {
  const {app, item} = await openReceipt('operator', {tracking: 'serial'}, 50);
  await app.page.context().route('**/api/**', () => {});
  await app.scanCodes(item.barcode);
  for (let index = 1; index <= 50; index += 1) {
    await Promise.all([app.typeCodes(`B${index}`), delay(50)]);
  }
  await app.waitForQuantity('This receipt', 50);
});
