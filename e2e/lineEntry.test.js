import assert from 'node:assert/strict';
import {test} from 'node:test';
import {range} from 'es-toolkit';
import {VIEWPORTS} from './support/AppDriver.js';
import {openScreen} from './support/screens/inspectScreen.js';
import {startSuite} from './support/startSuite.js';

const {openApp, manager, fixtures} = await startSuite();
const items = [];
for (const number of range(10, 25)) {
  items.push(
    await fixtures.createItem({
      sku: `SEL-0${number}`,
      name: `Shaft seal ${number} mm`,
      barcode: `77001${number}`,
      unitPrice: number,
    }),
  );
}
const bin = await fixtures.createBin();
const customer = await fixtures.createCustomer({
  name: 'Cedar Valley Irrigation',
  address: {line1: 'Head office'},
  shipToAddresses: [
    {label: 'North field', address: {line1: '1204 County Road 9'}},
  ],
});
await fixtures.createCustomer({name: 'Brandt Well & Septic'});

async function openOrderForm(params = {}) {
  const app = await openApp('sales', {viewport: VIEWPORTS.desktop});
  await openScreen(app.page, 'SalesOrderForm', params);
  const entry = app.page.getByRole('textbox', {name: 'Add item'});
  await entry.waitFor();
  return {app, entry, page: app.page, keyboard: app.page.keyboard};
}

async function pressKeys({page}, ...keys) {
  for (const key of keys) {
    await page.keyboard.press(key);
  }
}

async function getSavedOrder(app) {
  await app.findButton('Cancel order').waitFor();
  return (await manager.get('/sales-orders?limit=1')).data[0];
}

const summarizeLines = ({lines}) =>
  lines.map(line => [line.sku, line.qtyOrdered, line.unitPrice]);

test('a 15-line order is entered and saved without the mouse, faster than the server answers', async () => {
  const {app, page, keyboard} = await openOrderForm();
  let releaseResponses;
  const gate = new Promise(resolve => {
    releaseResponses = resolve;
  });
  await page.route('**/api/items?*', route =>
    gate.then(() => route.continue()),
  );
  const dialog = page.getByRole('dialog');

  await app.findButton('Customer').and(page.locator(':focus')).waitFor();
  await keyboard.press('Enter');
  await dialog.getByText(customer.name).waitFor();
  await app.typeCodes('cedar');
  await dialog.waitFor({state: 'detached'});
  await pressKeys(app, 'Tab', 'Enter');
  await dialog.getByText('North field').waitFor();
  await pressKeys(app, 'ArrowDown', 'Enter');
  await dialog.waitFor({state: 'detached'});
  await keyboard.press('Tab');
  await keyboard.type('CV-8841');
  await pressKeys(app, 'Tab', 'Tab', 'Tab');
  for (const number of range(10, 25)) {
    await app.typeCodes(
      number % 2 ? `l-0${number}` : `${number} mm`,
      String(number + 1),
    );
  }
  await pressKeys(app, 'ArrowUp', 'ArrowUp');
  await app.typeCodes('7');

  const visibleRowCount = await page
    .getByRole('textbox', {name: 'Quantity'})
    .evaluateAll(
      inputs =>
        inputs.filter(input => {
          const {left, bottom} = input.getBoundingClientRect();
          return (
            input.ownerDocument.elementFromPoint(left + 10, bottom - 2) ===
            input
          );
        }).length,
    );
  assert.ok(visibleRowCount >= 12, `${visibleRowCount} rows are visible`);
  await keyboard.press('Control+s');
  releaseResponses();

  const order = await getSavedOrder(app);
  assert.deepEqual(
    [order.customerId, order.shipTo.line1, order.customerReference],
    [customer.id, '1204 County Road 9', 'CV-8841'],
  );
  assert.deepEqual(
    summarizeLines(order),
    range(10, 25).map(number => [
      `SEL-0${number}`,
      number === 23 ? 7 : number + 1,
      number,
    ]),
  );
});

test('pasted rows and scans become lines that share the stock, and an unknown SKU is fixed in place', async () => {
  const valve = await fixtures.createItem({
    sku: 'VLV-040',
    name: 'Check valve 40 mm',
    unitPrice: 18,
  });
  await fixtures.addStock(valve, bin, 10);
  await fixtures.createPurchaseOrder([
    {itemId: valve.id, qtyOrdered: 20, dueDate: '2099-01-22'},
  ]);
  const {app, entry, keyboard} = await openOrderForm({customerId: customer.id});

  await entry.focus();
  await keyboard.insertText(
    'SKU\tQty\tPrice\nvlv-040\t8\t\nNOPE-1\t3\t\nVLV-040\t8\t$17.50\nNOPE-2\t1\t\n',
  );
  await app.waitForText('2 lines have an unknown SKU');
  await app.waitForText('2 now, 6 on 22 Jan 2099');
  await app.typeCodes('seal 12', '');
  await keyboard.press('Control+Delete');
  // The last scan arrives while a quantity has the focus.
  await app.typeCodes('7700110', '7700110', 'sel-011', '7700113', '');
  await keyboard.type('seal');
  await app.waitForText('0 available');
  await pressKeys(app, 'ArrowDown', 'Enter', '4', 'Tab', 'Control+s');

  assert.deepEqual(summarizeLines(await getSavedOrder(app)), [
    ['VLV-040', 8, 18],
    ['SEL-012', 3, 12],
    ['VLV-040', 8, 17.5],
    ['SEL-010', 2, 10],
    ['SEL-011', 1, 11],
    ['SEL-013', 1, 13],
    ['SEL-011', 4, 11],
  ]);
});

test('a copy of a 2,000-line order has today’s prices and mounts few rows', async () => {
  const {id} = await fixtures.createSalesOrder(
    range(2000).map(index => ({
      itemId: items[index % 2].id,
      qtyOrdered: 2,
      unitPrice: 1,
    })),
    {customerId: customer.id},
  );
  const {app, page, entry} = await openOrderForm({copyOfId: id});
  await app.waitForQuantity('Total', '$42,000.00');
  await entry.press('ArrowUp');
  await app.typeCodes('12');
  assert.ok((await page.getByRole('row').count()) < 40);
  await page.keyboard.press('Control+s');
  assert.equal((await getSavedOrder(app)).total, 42_110);
});

test('an operator puts back by scan what an amendment took off a packed order', async () => {
  const item = await fixtures.createItem();
  await fixtures.addStock(item, bin, 5);
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 5},
  ]);
  await fixtures.pickAndPack(order, [
    {itemId: item.id, fromBinId: bin.id, qty: 5},
  ]);
  const {app} = await openOrderForm({id: order.id});
  await app.fillField('Quantity', 3);
  await app.pressButton('Save');
  await app.waitForText(/^Saved$/);
  await openScreen(app.page, 'SalesOrder', {id: order.id});
  await app.waitForText(`2 × ${item.name}`);
  await app.captureScreenshots('order-amended');

  const operator = await openApp('operator');
  await operator.openTile('Pick');
  await operator.scanCodes(order.number);
  await operator.waitForText(/^Open carton C-/);
  await operator.captureScreenshots('put-back');
  await operator.scanCodes(item.barcode, item.barcode, item.barcode);
  await operator.waitForText(`Only 2 of ${item.sku} goes back`);
  await operator.pressButton('Confirm');
  await operator.waitForText('Stock put back');
  await operator.waitForUnsentCount(0);

  const {status, putBacks} = await manager.get(`/sales-orders/${order.id}`);
  assert.deepEqual([status, putBacks], ['packing', []]);
  assert.equal((await fixtures.getBalances(item))[bin.code], 2);
});
