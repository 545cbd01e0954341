import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createImage} from '../dev/testing/images.js';
import {VIEWPORTS} from './support/AppDriver.js';
import {startSuite} from './support/startSuite.js';

const {openApp, fixtures, manager, url} = await startSuite();

async function openPage(role, path) {
  const app = await openApp(role, {viewport: VIEWPORTS.desktop});
  await app.page.goto(url + path);
  return app;
}

const findRow = (app, text) =>
  app.page.getByRole('row').filter({hasText: text}).first();

test("an item's page projects its stock, takes a photo that pickers see, and keeps its bins offline", async () => {
  const item = await fixtures.createItem();
  const bin = await fixtures.createBin();
  await fixtures.addStock(item, bin, 10);
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 4},
  ]);
  const app = await openPage('manager', `/Item?id=${item.id}`);
  await app.page.getByRole('img', {name: /starts at 10.*ends at 6/}).waitFor();
  await findRow(app, order.number).getByText('Reserved').click();
  const stockCells = app.page
    .getByRole('table', {name: 'Stock of these items'})
    .getByRole('cell');
  await stockCells.first().waitFor();
  assert.deepEqual(await stockCells.allInnerTexts(), [
    item.sku,
    item.name,
    '10',
    '4',
    '6',
    '0',
  ]);
  await app.pressButton('Back');

  const chooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Add a photo');
  await (
    await chooser
  ).setFiles({
    name: 'part.png',
    mimeType: 'image/png',
    buffer: await createImage(600, 400).png().toBuffer(),
  });
  await app.findButton('Replace photo').waitFor();
  await app.captureScreenshots('item-photo');
  await app.page.goto(`${url}/PickOrder?id=${order.id}`);
  await app.page
    .getByRole('img', {name: `Photo of ${item.name}`})
    .first()
    .waitFor({state: 'attached'});
  await app.captureScreenshots('pick-photo');

  await app.page.goto(`${url}/Bin?id=${bin.id}`);
  await findRow(app, item.sku).waitFor();
  await app.setOffline(true);
  await findRow(app, item.sku).click();
  await app.waitForQuantity('On hand', 10);
  await findRow(app, bin.code).waitFor();
  await app.waitForText('This needs a connection');
});

test('a customer and its order of 2,000 lines link to each other', async () => {
  const [item, lastItem] = [
    await fixtures.createItem(),
    await fixtures.createItem(),
  ];
  const order = await fixtures.createSalesOrder(
    [...Array(1999).fill(item), lastItem].map(({id}) => ({
      itemId: id,
      qtyOrdered: 1,
    })),
  );
  const app = await openPage('sales', `/SalesOrder?id=${order.id}`);
  await app.waitForText('1–50 of 2000');
  await app.fillField('Find an item in these lines', lastItem.sku);
  await findRow(app, lastItem.sku).waitFor();

  await app.pressButton(order.customerName, 'link');
  await findRow(app, order.number).waitFor();
  assert.equal(await app.findText('Units out').count(), 0);
  await app.pressButton('Edit');
  await app.pressButton('Add a ship-to address');
  await app.fillField('Short name', 'North field');
  await app.fillField('Street', '1204 County Road 9');
  await app.pressButton('Save');
  await app.waitForText('1204 County Road 9');
  assert.equal(
    (await manager.get(`/customers/${order.customerId}`)).shipToAddresses[0]
      .label,
    'North field',
  );

  await app.pressButton('Order again');
  await app.page.waitForURL(`**/SalesOrderForm?copyOfId=${order.id}`);
});
