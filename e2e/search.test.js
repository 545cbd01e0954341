import assert from 'node:assert/strict';
import {test} from 'node:test';
import {VIEWPORTS} from './support/AppDriver.js';
import {
  listScreenDefects,
  openScreen,
} from './support/screens/inspectScreen.js';
import {startSuite} from './support/startSuite.js';

const {openApp, fixtures} = await startSuite();
const item = await fixtures.createItem({
  name: 'Gate valve',
  supplierCode: 'HF-8841',
});
const lines = [{itemId: item.id, qtyOrdered: 1}];
const order = await fixtures.createSalesOrder(lines, {
  customerReference: 'CV-8841',
});

function waitForRecord(page, screen, {id}) {
  return page.waitForURL(`**/${screen}?id=${id}`);
}

test('the header search opens results and exact codes from the keyboard, and scans on any screen', async () => {
  const app = await openApp('manager', {viewport: VIEWPORTS.desktop});
  const {page} = app;
  const results = page.getByRole('region', {name: 'Search results'});

  await page.keyboard.press('Control+k');
  await page.keyboard.type('884');
  assert.equal(
    await results.getByRole('link', {name: order.number}).getAttribute('href'),
    `/SalesOrder?id=${order.id}`,
  );
  assert.deepEqual(await results.getByRole('heading').allInnerTexts(), [
    'Items',
    'Sales orders',
  ]);
  assert.deepEqual(await listScreenDefects(page), []);
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await waitForRecord(page, 'SalesOrder', order);

  await page.keyboard.press('Meta+k');
  await app.typeCodes(item.sku);
  await waitForRecord(page, 'Item', item);

  await page.keyboard.press('Control+k');
  await page.keyboard.type('cv-88');
  await results.getByRole('link').click({delay: 300});
  await waitForRecord(page, 'SalesOrder', order);

  await openScreen(page, 'Manage', {});
  await app.typeCodes('unknown-code');
  await results.getByText('Nothing matches').waitFor();
  await page.keyboard.press('Escape');
  await results.waitFor({state: 'detached'});
  await app.typeCodes(item.barcode);
  await waitForRecord(page, 'Item', item);
});

test("a phone finds the same records offline, and opens the role's screen", async () => {
  const app = await openApp('operator');
  const links = app.page.getByRole('link');
  await app.pressButton('Scan or search anything');
  await app.fillField('Search anything', '884');
  await links.first().waitFor();
  const onlineTexts = await links.allInnerTexts();

  await app.setOffline(true);
  await app.fillField('Search anything', '8841');
  await app.waitForText('only what is stored on this device');

  assert.equal(onlineTexts.length, 2);
  assert.deepEqual(await links.allInnerTexts(), onlineTexts);
  await links.last().click();
  await waitForRecord(app.page, 'PickOrder', order);
});
