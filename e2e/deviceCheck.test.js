import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {createBarcodeCameraArgs} from './support/barcodeVideo.js';
import {createReceiptOpener} from './support/createReceiptOpener.js';
import {startSuite} from './support/startSuite.js';

const suite = await startSuite({
  browserArgs: createBarcodeCameraArgs('(01)04012345000016'),
});

/** Records the duration of each tone, and the durability of each committed write. */
function installProbes() {
  window.toneDurations = [];
  window.durabilities = new Set();
  const {start} = AudioBufferSourceNode.prototype;
  AudioBufferSourceNode.prototype.start = function () {
    window.toneDurations.push(Math.round(this.buffer.duration * 1000));
    start.call(this);
  };
  const {commit} = IDBTransaction.prototype;
  IDBTransaction.prototype.commit = function () {
    if (this.mode === 'readwrite') {
      window.durabilities.add(this.durability);
    }
    commit.call(this);
  };
}

test('a receipt is stored durably and has three tones, which a setting turns off', async () => {
  const {app, item} = await createReceiptOpener(suite)('operator', {}, 1);
  const readTones = () =>
    app.page.evaluate(() => window.toneDurations.splice(0));
  await app.page.evaluate(installProbes);

  await app.scanCodes(item.barcode ?? item.sku, 'NO-SUCH-CODE');
  const response = app.page.waitForResponse(/stock-txns/);
  await app.pressButton('Confirm receipt');
  await response;
  assert.deepEqual(await readTones(), [80, 460, 400]);
  assert.deepEqual(await app.page.evaluate(() => [...window.durabilities]), [
    'strict',
  ]);

  await app.openTile(/Sled/);
  await app.pressButton('Play sounds', 'checkbox');
  await app.goHome();
  await app.scanCodes('OTHER-CODE');
  await app.waitForText('OTHER-CODE');
  assert.deepEqual(await readTones(), []);
});

test('the device check reports each part, also a wrong clock', async () => {
  const app = await suite.openApp('operator', {permissions: ['camera']});
  await app.page.goto(`${suite.url}/ScannerSettings`);
  await app.findButton('Check this device').waitFor();
  await app.captureScreenshots('scanner-sound');
  await app.pressButton('Check this device');
  await app.waitForText('Scan any barcode');

  await app.scanCodes('A^B~C_1>2');
  await app.pressButton('Scan with camera');
  await app.waitForText('04012345000016');
  await app.pressButton(/^Close camera/);
  await app.pressButton('Play tones');
  await app.pressButton('Heard all three');
  await app.pressButton('Check storage');
  await app.waitForText('read back');
  await app.page.evaluate(() => {
    const readTime = Date.now;
    Date.now = () => readTime() + 10 * 60_000;
  });
  await app.pressButton('Check clock');
  await app.waitForText('10 min ahead');
  await app.pressButton('Print test label');
  await app.waitForText('Did the whole label print?');
  await app.captureScreenshots('device-check');
  await app.pressButton('Missing or cut off');

  const download = app.page.waitForEvent('download');
  await app.pressButton('Share report');
  const report = await readFile(await (await download).path(), 'utf8');
  for (const pattern of [
    /^Warehouse: North warehouse$/m,
    /^Sled: Works · Read A\^B~C_1>2$/m,
    /^Camera: Works · .*04012345000016$/m,
    /^Sound: Works/m,
    /^Printer: Problem · Missing or cut off/m,
    /^Storage: Works/m,
    /^Clock: Problem · 10 min ahead/m,
  ]) {
    assert.match(report, pattern);
  }
});
