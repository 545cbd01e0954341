import assert from 'node:assert/strict';
import {test} from 'node:test';
import {dropNextResponse} from './support/dropNextResponse.js';
import {startSuite} from './support/startSuite.js';

const {openApp, manager, fixtures} = await startSuite();
const item = await fixtures.createItem({
  name: 'Check valve 40 mm',
  unitPrice: 50,
});
const bin = await fixtures.createBin();
await fixtures.addStock(item, bin, 12);

async function createQuote(customerName) {
  const customer = await fixtures.createCustomer({name: customerName});
  return manager.post('/quotes', {
    customerId: customer.id,
    lines: [{itemId: item.id, qty: 2}],
  });
}

async function openQuoteList() {
  const app = await openApp('sales');
  await app.openTile('Quotes');
  return app;
}

test('a quote of 2 × 50.00 with 10% discount totals 90.00, and an edit creates revision 2', async () => {
  await fixtures.createSalesOrder([{itemId: item.id, qtyOrdered: 3}]);
  const app = await openQuoteList();
  await app.waitForText('No quotes yet');
  await app.captureScreenshots('quotes-empty');
  await app.pressButton('New quote');
  await app.waitForText('Scan an item to add it');
  await app.scanCodes(item.barcode, item.barcode);
  await app.pressButton('In stock');
  await app.waitForQuantity('Available', 9);
  await app.pressButton('Close');
  await app.fillField('Discount (%)', 10);
  await app.pressButton('Customer');
  await app.pressButton('New customer');
  await app.fillField('Name', 'Kettle River Marina');
  await app.fillField('Street', '5 Landing Drive');
  await app.captureScreenshots('quote-new-customer');
  await app.pressButton('Add customer');
  await app.findButton('Customer: Kettle River Marina').waitFor();
  await app.waitForQuantity('Total', '$90.00');
  await app.captureScreenshots('quote-form');
  await app.pressButton('Save');
  await app.waitForText('Revision 1');
  await app.waitForText('$90.00');
  await app.waitForText('5 Landing Drive');

  await app.pressButton('Edit');
  await app.fillField('Quantity', 3);
  await app.pressButton('Save');
  await app.findButton('Revisions: 2').waitFor();
  await app.captureScreenshots('quote');
  await app.pressButton('Revisions');
  await app.waitForText('2 → 3');
  await app.captureScreenshots('quote-revisions');
  await app.pressCard('Revision 1');
  await app.waitForText('Read only. The current revision is 2.');
  await app.waitForText('$90.00');
  await app.captureScreenshots('quote-revision');
});

test('a conversion retried after a lost response opens the one sales order', async () => {
  const quote = await createQuote('Three Pines Dairy');
  const app = await openQuoteList();
  await app.pressCard(quote.number);
  await app.pressButton('Mark as accepted');
  await app.pressButton('Convert to order');
  await app.captureScreenshots('quote-convert');
  await dropNextResponse(app.page, 'POST', '**/convert');
  await app.pressButton('Convert');
  await app.waitForText('Retry');
  await app.pressButton('Convert');
  await app.waitForText(/^Sales order .* created$/);
  await app.findButton(`Quote: ${quote.number}`).waitFor();

  const orders = await manager.get(
    `/sales-orders?customerId=${quote.customerId}`,
  );
  assert.deepEqual(
    orders.data.map(order => order.total),
    [100],
  );
});

test('invalid input is reported beside its field and stores no quote', async () => {
  const customer = await fixtures.createCustomer();
  const deletedItem = await fixtures.createItem({unitPrice: 5});
  await fixtures.addStock(deletedItem, bin, 1);
  const app = await openQuoteList();
  await app.pressButton('New quote');
  await app.chooseOption('Customer', customer.name);
  await app.pressButton('Save');
  await app.waitForText('Add at least one line.');
  await app.chooseOption('Add item', deletedItem.name);
  await app.fillField('Unit price', '');
  await app.waitForText('This is required.');
  await app.fillField('Unit price', -1);
  await app.fillField('Discount (%)', 101);
  await app.waitForText('Enter 0 or more.');
  await app.waitForText('Enter 100 or less.');
  await app.captureScreenshots('quote-invalid');
  await app.fillField('Unit price', 5);
  await app.fillField('Discount (%)', 51);
  await app.pressButton('Save');
  await app.waitForText('Only a manager can give more than 50% discount.');
  await app.fillField('Discount (%)', 50);
  await manager.delete(`/items/${deletedItem.id}`);
  await app.pressButton('Save');
  await app.waitForText(`${deletedItem.sku} has been deleted.`);
  assert.deepEqual(
    (await manager.get(`/quotes?customerId=${customer.id}`)).data,
    [],
  );
});

test('a refused save shows the invalid line when it is on another page of a long quote', async () => {
  const {id, number, version} = await createQuote('Cedar Valley Irrigation');
  await manager.patch(`/quotes/${id}`, {
    version,
    lines: Array(25).fill({itemId: item.id, qty: 1}),
  });
  const app = await openQuoteList();
  await app.pressCard(number);
  await app.pressButton('Edit');
  await app.chooseOption('Add item', item.name);
  await app.waitForText('21–26 of 26');
  await app.fillField('Unit price', -1);
  await app.pressButton('Previous lines');
  await app.waitForText('1–20 of 26');
  await app.pressButton('Save');
  await app.waitForText('Enter 0 or more.');
  await app.fillField('Unit price', 45);
  await app.pressButton('Save');
  await app.findButton('Revisions: 3').waitFor();
  assert.equal((await manager.get(`/quotes/${id}`)).lines[25].unitPrice, 45);
});

test('a stale edit is refused and keeps what the user typed', async () => {
  const quote = await createQuote('Brandt Well & Septic');
  const readQuote = () => manager.get(`/quotes/${quote.id}`);
  const app = await openQuoteList();
  await app.pressCard(quote.number);
  await app.pressButton('Edit');
  await app.fillField('Quantity', 7);
  await manager.patch(`/quotes/${quote.id}`, {
    version: quote.version,
    discountPct: 40,
  });
  await app.pressButton('Save');
  await app.pressButton('Keep editing');
  await app.waitForQuantity('Total', '$350.00');
  assert.equal((await readQuote()).lines[0].qty, 2);

  await app.pressButton('Save');
  await app.pressButton('Save my changes');
  await app.findButton('Revisions: 3').waitFor();
  assert.equal((await readQuote()).total, 210);
});

test('an edit saved again after a lost response adds no identical revision and reports no conflict', async () => {
  const quote = await createQuote('Lakeside Nursery');
  const app = await openQuoteList();

  async function saveWithoutResponse(qty) {
    await app.pressButton('Edit');
    await app.fillField('Quantity', qty);
    await dropNextResponse(app.page, 'PATCH', `**/quotes/${quote.id}`);
    await app.pressButton('Save');
    await app.waitForText('Retry');
  }

  await app.pressCard(quote.number);
  await saveWithoutResponse(7);
  await app.pressButton('Save');
  await app.findButton('Revisions: 2').waitFor();

  await saveWithoutResponse(9);
  await app.fillField('Quantity', 7);
  await app.pressButton('Save');
  await app.findButton('Revisions: 4').waitFor();
  assert.equal((await manager.get(`/quotes/${quote.id}`)).lines[0].qty, 7);
});

test('a quote from the last loaded list opens read-only after an offline restart', async () => {
  const quote = await createQuote('Oakes Civil Contractors');
  const app = await openQuoteList();
  await app.waitForText(quote.number);
  await app.goHome();
  await app.page.evaluate(() => navigator.serviceWorker.ready);
  await app.setOffline(true);
  await app.restartApp();
  await app.openTile('Quotes');
  await app.pressCard(quote.number);
  await app.waitForText(item.name);
  await app.waitForText('Offline – read only');
  await app.captureScreenshots('quote-offline');
  for (const label of ['Edit', 'Mark as sent']) {
    assert.equal(await app.findButton(label).isDisabled(), true);
  }
});
