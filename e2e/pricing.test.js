import assert from 'node:assert/strict';
import {test} from 'node:test';
import {VIEWPORTS} from './support/AppDriver.js';
import {openScreen} from './support/screens/inspectScreen.js';
import {startSuite} from './support/startSuite.js';

const {openApp, manager, fixtures} = await startSuite();
const item = await fixtures.createItem({
  sku: 'TAPE',
  barcode: '4006381333931',
  unitPrice: 1.25,
  packs: [{name: 'Case', qty: 24}],
  salesPackName: 'Case',
});
const customer = await fixtures.createCustomer({
  taxCodeId: (await manager.post('/tax-codes', {name: 'State', ratePct: 10}))
    .id,
  priceListId: (
    await manager.post('/price-lists', {
      name: 'Trade',
      prices: [{itemId: item.id, minQty: 240, unitPrice: 1}],
    })
  ).id,
});

test('an order in cases takes the quantity break, a line discount, freight and tax', async () => {
  const app = await openApp('sales', {viewport: VIEWPORTS.desktop});
  const {page} = app;
  await openScreen(page, 'SalesOrderForm', {customerId: customer.id});
  await page.getByRole('textbox', {name: 'Add item'}).click();
  await app.typeCodes('TAPE', '40');
  await page.getByRole('group', {name: 'Total $1,056.00'}).waitFor();
  await app.pressButton('Add line discounts');
  await app.fillField('% off', '25');
  await app.pressButton('Add freight');
  await app.fillField('Freight', '30');
  await page.getByRole('group', {name: 'Total $825.00'}).waitFor();
  await app.captureScreenshots('order-form-in-cases');
  await app.pressButton('Save');

  await app.findButton('Cancel order').waitFor();
  await page.getByText('40 cases (960)').waitFor();
  const [{lines, grandTotal}] = (await manager.get('/sales-orders')).data;
  assert.deepEqual(
    [lines[0].qtyOrdered, lines[0].packPrice, grandTotal],
    [960, 18, 825],
  );
  await app.captureScreenshots('order-in-cases');
});

test('a phone orders and receives cases', async () => {
  const supplier = await fixtures.createSupplier();
  const app = await openApp('manager');
  await openScreen(app.page, 'PurchaseOrderForm', {});
  await app.chooseOption('Supplier', supplier.name);
  await app.chooseOption('Add item', item.name);
  await app.fillField('Quantity', '40');
  await app.chooseOption('Change unit', 'Case');
  await app.fillField('Cost per case', '10');
  await app.page.getByRole('group', {name: 'Total $400.00'}).waitFor();
  await app.pressButton('Save');
  await app.page.getByText('$10.00 / case').waitFor();

  const [{id}] = (await manager.get('/purchase-orders')).data;
  await manager.post(`/purchase-orders/${id}/open`);
  const floor = await openApp('operator');
  await openScreen(floor.page, 'ReceiveOrder', {id});
  await floor.page.getByText('40 cases (960)').click();
  await floor.pressButton('Case (24)', 'radio');
  await floor.fillField('Quantity', '10');
  await floor.page.getByText('10 cases (240)').waitFor();
  await floor.captureScreenshots('receive-cases');
  await floor.pressButton('Save');
  await floor.page.getByText('720', {exact: true}).waitFor();
});
