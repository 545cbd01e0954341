import assert from 'node:assert/strict';
import {test} from 'node:test';
import {range} from 'es-toolkit';
import {startSuite} from './support/startSuite.js';

const {openApp, fixtures} = await startSuite();

async function waitUntilInView(locator, isExpectedInView) {
  await locator.page().waitForFunction(
    ([element, expected]) => {
      const {x, y, width, height} = element.getBoundingClientRect();
      return (
        element.contains(
          document.elementFromPoint(x + width / 2, y + height / 2),
        ) === expected
      );
    },
    [await locator.elementHandle(), isExpectedInView],
  );
}

test("the next scanned item shows its stock, and none of the previous item's price or history", async () => {
  const bins = [await fixtures.createBin(), await fixtures.createBin()];
  const firstItem = await fixtures.createItem({unitPrice: 12.34});
  const secondItem = await fixtures.createItem();
  await fixtures.addStock(firstItem, bins[0], 7);
  await fixtures.addStock(secondItem, bins[1], 3);
  const app = await openApp('manager');
  await app.scanCodes(firstItem.barcode);
  await app.waitForText(/12\.34/);
  await app.pressButton('History', 'radio');
  await app.waitForQuantity('Balance', 7);
  // These requests stay pending, as on a slow network.
  await app.page.route(
    url => url.href.includes('/api/') && url.href.includes(secondItem.id),
    () => {},
  );

  await app.scanCodes(secondItem.barcode);

  await app.waitForQuantity('On hand', 3);
  await app.waitForText(bins[1].code);
  await app.waitForText(/12\.34/, {state: 'detached'});
  await app.pressButton('History', 'radio');
  const previousEntry = app.page.getByRole('group', {name: 'Balance 7'});
  await app.page.getByRole('progressbar').or(previousEntry).first().waitFor();
  assert.equal(await previousEntry.count(), 0);
});

test('the next scanned item or bin is shown from its top', async () => {
  const bins = [await fixtures.createBin(), await fixtures.createBin()];
  const items = [
    await fixtures.createItem({tracking: 'lot'}),
    await fixtures.createItem({tracking: 'lot'}),
  ];
  for (const index of range(30)) {
    await fixtures.addStock(items[index % 2], bins[index % 2], 1, {
      lotOrSerial: `L${index + 10}`,
    });
  }
  const app = await openApp('operator');

  for (const [records, topText] of [
    [items, 'On hand'],
    [bins, 'Count bin'],
  ]) {
    await app.scanCodes(records[0].barcode);
    await app.waitForText(topText);
    await app.findText(/L28/).evaluate(element => element.scrollIntoView());
    await waitUntilInView(app.findText(topText), false);

    await app.scanCodes(records[1].barcode);

    await app.waitForText(/L11/);
    await waitUntilInView(app.findText(topText), true);
  }
});

test('a scan is named at once, and a button acts only on the scanned item or bin', async () => {
  const items = [await fixtures.createItem(), await fixtures.createItem()];
  const bins = [await fixtures.createBin(), await fixtures.createBin()];
  const app = await openApp('manager');

  for (const [[firstRecord, secondRecord], label, path] of [
    [items, 'Edit', '/ItemForm'],
    [bins, 'Count bin', '/Count'],
  ]) {
    await app.goHome();
    await app.scanCodes(firstRecord.barcode);
    const button = await app.findButton(label).elementHandle();
    await app.page.keyboard.type(secondRecord.barcode);
    const statusText = await button.evaluate(async element => {
      document.activeElement.dispatchEvent(
        new window.KeyboardEvent('keydown', {key: 'Enter'}),
      );
      // React renders the feedback in a microtask, and the record after the next frame.
      await Promise.resolve();
      const {x, y} = element.getBoundingClientRect();
      document.elementFromPoint(x + 20, y + 20).click();
      return element.closest('[role=main]').querySelector('[aria-live]')
        .textContent;
    });

    assert.equal(
      statusText,
      `Opening ${secondRecord.name ?? secondRecord.code}…`,
    );
    await app.page.waitForURL(url => url.href.includes(secondRecord.id));
    await app.pressButton(label);
    await app.page.waitForURL(url => url.pathname === path);
    assert.ok(app.page.url().includes(secondRecord.id), app.page.url());
  }
});

test('items that are scanned before the scanned order has opened are added to that order', async () => {
  const item = await fixtures.createItem();
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 5},
  ]);
  const app = await openApp('operator');

  await app.emitScanBurst([
    order.number,
    item.barcode,
    item.barcode,
    item.barcode,
  ]);

  await app.waitForQuantity('This receipt', 3);
});
