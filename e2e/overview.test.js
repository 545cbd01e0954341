import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {loadDemoCompany} from '../dev/demo/loadDemoCompany.js';
import {startSuite} from './support/startSuite.js';

const suite = await startSuite();

test('an empty company sees zeros, and a figure that does not load holds up no other', async () => {
  const app = await suite.openApp(null, {serviceWorkers: 'block'});
  await app.page.route('**/api/overview/shortages', () => {});
  await app.page.route(
    '**/api/overview/stock-value',
    route => route.fulfill({status: 500, json: {error: 'Try again.'}}),
    {times: 1},
  );
  await app.signIn('manager');
  await app.openTile('Overview');
  await app.findButton('To ship: 0').waitFor();
  await app.findButton('Items running short: Loading').waitFor();
  await app.captureScreenshots('overview-empty');
  await app.pressButton('Retry');
  await app.pressButton('0 items in stock');
  await app.waitForText('No stock in this period');
});

test('each figure opens as many records as it shows, and stays readable offline', async () => {
  await loadDemoCompany(suite);
  // A list renders only the cards near its viewport.
  const app = await suite.openApp('manager', {
    viewport: {width: 390, height: 2400},
  });
  await app.openTile('Overview');
  const figures = [
    ['Late purchase orders', /^PO-\d+$/],
    ['Items running short', /^Short [\d,.]+$/],
    ['To ship', /^SO-\d+$/],
    ['Packed', /^SO-\d+$/],
    ['Open quotes', /^Q\w*-\d+$/],
    [/^Released \d/, /^WO-\d+/],
    [/^Receipts on .*: [1-9]/, /^PO-\d+$/],
    [/^Shipments on .*: [1-9]/, /^SO-\d+$/],
  ];
  for (const [name, numberPattern] of figures) {
    const label = await app.findButton(name).getAttribute('aria-label');
    const expectedCount = Number(/\d+$/.exec(label)[0]);
    await app.pressButton(name);
    const numbers = app.page.getByText(numberPattern).filter({visible: true});
    await numbers.nth(expectedCount - 1).waitFor();
    assert.equal(await numbers.count(), expectedCount, label);
    await app.pressButton('Back');
  }
  await app.captureScreenshots('overview');
  await app.pressButton(/^Show all/);
  await app.waitForText(/^Synced /);

  await app.setOffline(true);
  await app.openTile('Overview');
  await app.waitForText('Offline – read only');
  await app.findButton(/^To ship: [1-9]/).waitFor();
});

test('the valuation follows the chosen period and downloads as CSV', async () => {
  const {fixtures} = suite;
  const item = await fixtures.createItem({sku: 'AAA-1', unitCost: 12.5});
  await fixtures.addStock(item, await fixtures.createBin(), 3);
  const app = await suite.openApp('manager');
  await app.openTile('Overview');
  await app.pressButton(/ in stock: /);
  await app.waitForText('$37.50');
  await app.captureScreenshots('valuation');
  const download = app.page.waitForEvent('download');
  await app.pressButton('Download CSV');
  assert.match(
    await readFile(await (await download).path(), 'utf8'),
    /^AAA-1,.*,37\.5\r$/m,
  );

  await app.pressButton('Change period');
  await app.fillField('First day', '2020-01-01');
  await app.fillField('Last day', '2020-12-31');
  await app.pressButton('Show');
  await app.waitForText('No stock in this period');
});
