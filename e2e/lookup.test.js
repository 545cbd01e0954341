import assert from 'node:assert/strict';
import {test} from 'node:test';
import {range} from 'es-toolkit';
import {startSuite} from './support/startSuite.js';

const {openApp, fixtures} = await startSuite();

function waitForIntersection(locator, isExpectedInView) {
  return locator.evaluate(
    (element, expected) =>
      new Promise(resolve =>
        new window.IntersectionObserver(
          entries => entries.at(-1).isIntersecting === expected && resolve(),
        ).observe(element),
      ),
    isExpectedInView,
  );
}

test("the next scanned item shows its stock, and none of the previous item's price or history", async () => {
  const bins = [await fixtures.createBin(), await fixtures.createBin()];
  const first = await fixtures.createItem({unitPrice: 12.34});
  const second = await fixtures.createItem();
  await fixtures.addStock(first, bins[0], 7);
  await fixtures.addStock(second, bins[1], 3);
  const app = await openApp('manager');
  await app.scanCodes(first.barcode);
  await app.waitForText(/12\.34/);
  await app.pressButton('History', 'radio');
  await app.waitForQuantity('Balance', 7);
  // These requests stay pending, as on a slow network.
  await app.page.route(
    url => url.href.includes('/api/') && url.href.includes(second.id),
    () => {},
  );

  await app.scanCodes(second.barcode);

  await app.waitForQuantity('On hand', 3);
  await app.waitForText(bins[1].code);
  await app.waitForText(/12\.34/, {state: 'detached'});
  await app.pressButton('History', 'radio');
  await app.page.getByRole('progressbar').waitFor();
  assert.equal(
    await app.page.getByRole('group', {name: 'Balance 7'}).count(),
    0,
  );
});

test(
  'the next scanned item or bin is shown from its top',
  {timeout: 120_000},
  async () => {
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
      await waitForIntersection(app.findText(topText), false);

      await app.scanCodes(records[1].barcode);

      await app.waitForText(/L11/);
      await waitForIntersection(app.findText(topText), true);
    }
  },
);
