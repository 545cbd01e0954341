// Behaviour that all scan task screens share, tested on a few of them.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setTimeout as delay} from 'node:timers/promises';
import {range} from 'es-toolkit';
import {createReceiptOpener} from './support/createReceiptOpener.js';
import {isUnloadAllowed} from './support/isUnloadAllowed.js';
import {startSuite} from './support/startSuite.js';

const suite = await startSuite();
const {openApp, fixtures} = suite;
const openReceipt = createReceiptOpener(suite);

async function scanAndPress(app, code, locator) {
  await app.page.keyboard.type(code);
  await locator.evaluate(async element => {
    document.activeElement.dispatchEvent(
      new window.KeyboardEvent('keydown', {key: 'Enter'}),
    );
    // React renders the feedback in a microtask, and the screen in a later task.
    await Promise.resolve();
    element.click();
  });
}

async function openMoveWithOtherBin(options) {
  const bins = [await fixtures.createBin(), await fixtures.createBin()];
  const items = [await fixtures.createItem(), await fixtures.createItem()];
  await fixtures.addStock(items[0], bins[0], 7);
  await fixtures.addStock(items[1], bins[1], 1);
  const app = await openApp('operator', options);
  await app.scanCodes(bins[0].barcode);
  await app.pressButton('Move stock');
  await app.waitForQuantity('To move', 0);
  return {app, items, otherBin: bins[1]};
}

test('the browser does not ask before a reload when nothing has changed since the start', async () => {
  const app = await openApp('operator');
  await app.restartApp();

  assert.equal(await app.page.evaluate(isUnloadAllowed), true);
});

test('a row that is pressed before it shows the last scan opens with that scan counted', async () => {
  const {app, item} = await openReceipt('operator', {}, 10);
  await app.scanCodes(item.barcode);
  await scanAndPress(
    app,
    item.barcode,
    app.page.getByRole('group', {name: 'This receipt 1'}),
  );

  assert.equal(
    await app.page.getByRole('textbox', {name: 'Quantity'}).inputValue(),
    '2',
  );
});

test('a confirmation that is pressed before it shows the last scan asks about the excess of that scan', async () => {
  const {app, item} = await openReceipt('operator', {}, 1);
  await app.scanCodes(item.barcode);

  await scanAndPress(
    app,
    item.barcode,
    app.findButton('Confirm receipt · 1 unit'),
  );

  await app.page.getByRole('dialog').waitFor();
  await app.pressButton('Cancel');
  await app.findButton('Confirm receipt · 2 units').waitFor();
});

test('Short pick does nothing when the last scan has finished its item', async () => {
  const bin = await fixtures.createBin();
  const items = [await fixtures.createItem(), await fixtures.createItem()];
  for (const item of items) {
    await fixtures.addStock(item, bin, 1);
  }
  const order = await fixtures.createSalesOrder(
    items.map(item => ({itemId: item.id, qtyOrdered: 1})),
  );
  const app = await openApp('operator');
  await app.setOffline(true);
  await app.scanCodes(order.number, bin.barcode);

  for (const item of items) {
    await app.waitForText(`Scan ${item.sku}`);
    await scanAndPress(app, item.barcode, app.findButton('Short pick'));
    assert.equal(await app.page.getByRole('dialog').count(), 0);
  }

  await app.pressButton('Undo');
  await app.waitForText(`Scan ${items[1].sku}`);
});

test('a row of the previous bin does not open after another bin is scanned', async () => {
  const {app, items, otherBin} = await openMoveWithOtherBin();

  await scanAndPress(app, otherBin.barcode, app.findText(items[0].name));

  await app.waitForText(items[1].name);
  assert.equal(await app.page.getByRole('dialog').count(), 0);
});

test('a press on the top row does not edit an item that is scanned during it', async () => {
  const items = [await fixtures.createItem(), await fixtures.createItem()];
  const order = await fixtures.createPurchaseOrder(
    items.map(item => ({itemId: item.id, qtyOrdered: 2})),
  );
  const app = await openApp('operator');
  await app.scanCodes(order.number);
  await app.findText(items[0].name).hover();
  await app.page.mouse.down();
  await app.scanCodes(items[1].barcode);
  await app.waitForQuantity('This receipt', 1);
  await app.page.mouse.up();

  assert.equal(
    await app.page.getByRole('textbox', {name: 'Quantity'}).count(),
    0,
  );
  await app.pressButton('Confirm receipt · 1 unit');
});

test('a finger that is lifted after a scan has removed its row presses nothing, and the next tap works', async () => {
  const {app, items, otherBin} = await openMoveWithOtherBin({hasTouch: true});
  const devTools = await app.page.context().newCDPSession(app.page);
  const sendTouch = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', {type, touchPoints});
  const {x, y} = await app.findText('To move').boundingBox();

  await sendTouch('touchStart', [{x, y}]);
  await app.scanCodes(otherBin.barcode);
  await app.waitForText(items[1].name);
  await sendTouch('touchEnd', []);
  await delay(200);
  assert.equal(await app.page.getByRole('dialog').count(), 0);

  await app.page.touchscreen.tap(x, y);
  await app.page.getByRole('dialog').getByText(items[1].name).waitFor();
});

test('every row of a long list can be reached in a landscape window', async () => {
  const bin = await fixtures.createBin();
  for (let index = 0; index < 30; index += 1) {
    await fixtures.addStock(await fixtures.createItem(), bin, 1);
  }
  const app = await openApp('operator');
  await app.setOffline(true);
  await app.openTile('Count/Move');
  await app.pressCard('Count bin');
  await app.page.setViewportSize({width: 780, height: 390});
  await app.scanCodes(bin.barcode);
  await app.waitForQuantity('Expected', 1);
  const {height} = await app.page
    .locator('[role=main] [tabindex="0"]')
    .filter({visible: true, hasText: 'Expected'})
    .first()

    .boundingBox();
  assert.ok(height >= 270, `The list is only ${height} px high`);
  await app.page.mouse.move(600, 280);
  const footerButton = app.findButton('Choose an item');

  for (
    let step = 0;
    step < 50 && !(await footerButton.isVisible());
    step += 1
  ) {
    await app.page.mouse.wheel(0, 3000);
    await delay(200);
  }

  assert.equal(await footerButton.isVisible(), true);
});

test('the browser asks before a reload that would lose a scan that is not stored', async () => {
  const {app, item} = await openReceipt('operator', {}, 10);
  await app.page.evaluate(() => {
    window.IDBObjectStore.prototype.put = () => {
      throw new Error('QuotaExceededError');
    };
  });
  await app.scanCodes(item.barcode);
  await app.waitForQuantity('This receipt', 1);

  assert.equal(await app.cancelReload(), 'beforeunload');
  await app.waitForQuantity('This receipt', 1);
});

test('every line of a long order, and the buttons below them, are reached by scrolling, and a scan returns to the top', async () => {
  const items = await Promise.all(range(45).map(() => fixtures.createItem()));
  const order = await fixtures.createPurchaseOrder(
    items.map(item => ({itemId: item.id, qtyOrdered: 2})),
  );
  for (const height of [568, 2400]) {
    const app = await openApp('operator', {viewport: {width: 390, height}});
    await app.scanCodes(order.number);
    await app.waitForText(items[0].name);
    await app.scanCodes(items[40].barcode);
    await app.waitForQuantity('This receipt', 1);
    await app.page.mouse.move(200, height / 2 + 100);
    const deadline = Date.now() + 30_000;
    while (!(await app.findText(items.at(-1).name).isVisible())) {
      assert.ok(
        Date.now() < deadline,
        `The list did not end at height ${height}`,
      );
      await app.page.mouse.wheel(0, height);
    }
    await app.findButton('Start over').waitFor();
    await app.captureScreenshots('receive-scrolled');

    await app.scanCodes(items[0].barcode);
    await app.page.waitForFunction(() =>
      [...document.querySelectorAll('[role=main] *')].every(
        element => element.scrollTop === 0,
      ),
    );
  }
});

test('a scan that is inserted as text, without key events, is accepted after a stray key and a pause', async () => {
  const {app, item} = await openReceipt('operator', {}, 10);
  await app.page.keyboard.type('x');
  await delay(2100);
  await app.page.keyboard.insertText(item.barcode);
  await app.page.keyboard.press('Enter');

  await app.waitForQuantity('This receipt', 1);
});

test('a confirmation that is stored after the user went back closes no other screen', async () => {
  const {app, item} = await openReceipt('operator', {}, 10);
  await app.scanCodes(item.barcode);
  await app.page.evaluate(() => {
    const resumedPromise = new Promise(
      resolve => (window.resumeStorage = resolve),
    );
    const {prototype} = window.IDBTransaction;
    const {addEventListener} = prototype;
    prototype.addEventListener = function (type, listener) {
      addEventListener.call(this, type, () => resumedPromise.then(listener));
    };
  });
  await app.pressButton('Confirm receipt');
  await app.pressButton('Back');
  await app.page.evaluate(() => window.resumeStorage());

  await app.waitForText(/Receipt for \S+ saved/);
  await app.findButton('Receive', 'heading').waitFor();
});
