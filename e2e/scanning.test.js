import assert from 'node:assert/strict';
import {test} from 'node:test';
import {range} from 'es-toolkit';
import {encodeSgtin} from '../dev/testing/encodeSgtin.js';
import {createBarcodeCameraArgs} from './support/barcodeVideo.js';
import {startSuite} from './support/startSuite.js';

const {openApp, manager, fixtures, url} = await startSuite({
  browserArgs: [
    '--deny-permission-prompts',
    ...createBarcodeCameraArgs('(01)04012345000016(17)451231(10)AB(21)77'),
  ],
});

async function openReceipt(role, item, qtyOrdered, contextOptions) {
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered},
  ]);
  const app = await openApp(role, contextOptions);
  await app.openTile('Receive');
  await app.pressCard(order.number);
  await app.waitForText('Scan an item');
  return app;
}

async function confirmAndSync(app, buttonName) {
  const response = app.page.waitForResponse(/stock-txns/);
  await app.pressButton(buttonName);
  await response;
}

test('with the camera refused and no sled, only manual entry is offered', async () => {
  const item = await fixtures.createItem();
  const app = await openReceipt('operator', item, 2);
  await app.waitForText('No sled detected');
  await app.captureScreenshots('scan-no-sled');

  await app.pressButton('Scan with camera');

  await app.waitForText('allow the camera in your device or browser settings');
  assert.equal(await app.findButton('Scan with camera').count(), 0);
  await app.pressButton('Type a code');
  await app.fillField('Code', item.barcode);
  await app.pressButton('Enter');
  await app.waitForText(`+1 ${item.name}`);
  await app.captureScreenshots('scan-camera-refused');
  await app.goHome();
  await app.findButton('No scanner').waitFor();
});

test('the camera decodes a GS1-128 label in view once, without another host', async () => {
  const item = await fixtures.createItem({
    barcode: '4012345000016',
    tracking: 'lot',
  });
  const app = await openReceipt('operator', item, 5, {permissions: ['camera']});
  const origins = new Set();
  app.page.on('request', request => origins.add(new URL(request.url()).origin));

  await app.pressButton('Scan with camera');

  await app.waitForText(/Lot AB · expires .*2045/);
  await app.page.waitForFunction(
    () => document.querySelector('video').currentTime > 3,
  );
  await app.captureScreenshots('scan-camera');
  await app.pressButton('Close camera');
  await confirmAndSync(app, 'Confirm receipt');
  assert.deepEqual(await fixtures.getBalances(item), {'RECEIVING/AB': 1});
  assert.deepEqual([...origins], [url]);
});

test('a sled separates GS1 fields by Ctrl+] or by the configured substitute', async () => {
  const app = await openApp('operator');
  const {keyboard} = app.page;
  await app.pressButton('Camera');

  await keyboard.type(']C1010401234500002310AB');
  await keyboard.press('Control+]');
  await keyboard.type('2177');
  await keyboard.press('Tab');
  await app.waitForText(']C1010401234500002310AB<GS>2177');
  await app.waitForText('LotABSerial77');
  await app.captureScreenshots('scanner-settings');

  await app.pressButton('Change separator');
  await app.fillField('GS1 separator substitute', '|');
  await app.pressButton('Save');
  await app.findButton('Change separator').waitFor();
  await app.scanCodes('010401234500002310CD|2188');
  await app.waitForText('LotCDSerial88');
  await app.goHome();
  await app.findButton('Sled connected').waitFor();
});

test('with manual entry as the source, scan screens have a field for codes', async () => {
  const item = await fixtures.createItem();
  const app = await openApp('operator');
  await app.pressButton('Camera');
  await app.pressButton('Manual entry', 'radio');
  await app.goHome();

  await app.fillField('Code', item.barcode);
  await app.captureScreenshots('scan-manual');
  await app.pressButton('Enter');

  await app.waitForQuantity('On hand', 0);
});

test('a manager attaches an unknown case code, and both barcodes then fill one line', async () => {
  const item = await fixtures.createItem();
  const app = await openReceipt('manager', item, 20);
  await app.scanCodes('(01)14012345000037(10)L1');
  await app.waitForText('Unknown code');
  await app.captureScreenshots('scan-unknown');

  await app.pressButton('Attach to an item');
  await app.chooseOption('Item', item.name);
  await app.fillField('Quantity per scan', 12);
  await app.captureScreenshots('scan-attach');
  await app.pressButton('Attach');
  await app.waitForText(`Code attached to ${item.sku}`);
  await app.scanCodes('(01)14012345000037(10)L2');
  await app.waitForText('Case of 12');
  await app.scanCodes(item.barcode);

  await confirmAndSync(app, 'Confirm receipt');
  assert.deepEqual(await fixtures.getBalances(item), {RECEIVING: 13});
});

test('a count from 500 tags, each read 5 times, shows found, missing and unexpected units', async () => {
  const barcode = '4012345000047';
  const item = await fixtures.createItem({barcode, tracking: 'serial'});
  const [bin, otherBin] = [
    await fixtures.createBin(),
    await fixtures.createBin(),
  ];
  // Serials 1 to 3 are not read, 501 and 502 are recorded in the other bin, and 503 is new.
  await manager.postTransaction({
    type: 'adjust',
    reason: 'Opening stock',
    lines: range(1, 503).map(serial => ({
      itemId: item.id,
      toBinId: serial <= 500 ? bin.id : otherBin.id,
      lotOrSerial: String(serial),
      qty: 1,
    })),
  });
  const tags = [
    'E28011700000020F00000001',
    ...range(4, 504).map(serial => encodeSgtin(barcode, serial)),
  ];
  const app = await openApp('operator');
  await app.openTile('Count/Move');
  await app.pressCard('Count bin');
  await app.scanCodes(bin.barcode);

  // Typing 60,000 characters through the browser protocol would take minutes.
  await app.emitScanBurst(range(5).flatMap(() => tags));

  await app.waitForQuantity('Found', 497);
  await app.waitForQuantity('Missing', 3);
  await app.waitForQuantity('Unexpected', 3);
  await app.waitForText('498 accepted · 2 unexpected · 1 unknown');
  await app.captureScreenshots('scan-tags');
  await app.pressButton('Review');
  await app.waitForText(otherBin.code);
  await app.captureScreenshots('scan-tags-review');
  await app.pressButton('Close');
  await app.pressButton('Confirm count');
  await confirmAndSync(app, /to zero/);
  assert.equal(await fixtures.getOnHand(item), 500);
});
