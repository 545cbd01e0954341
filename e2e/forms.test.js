import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startSuite} from './support/startSuite.js';

const {openApp, manager, fixtures} = await startSuite();
const item = await fixtures.createItem({unitPrice: 50});
const quote = await manager.post('/quotes', {
  customerId: (await fixtures.createCustomer()).id,
  lines: Array(30).fill({itemId: item.id, qty: 1}),
});

async function openQuoteForm() {
  const app = await openApp('sales');
  await app.openTile('Quotes');
  await app.pressCard(quote.number);
  await app.pressButton('Edit');
  return app;
}

test('a refused save scrolls the first invalid field into view', async () => {
  const app = await openQuoteForm();
  await app.fillField('Unit price', -1);
  await app.pressButton('Next lines');
  await app.fillField('Discount (%)', 101);
  await app.pressButton('Save');
  await app.page.waitForFunction(
    element => {
      const {left, top} = element.getBoundingClientRect();
      return (
        element.ownerDocument.elementFromPoint(left + 1, top + 1) === element
      );
    },
    await app.findText('Enter 0 or more.').elementHandle(),
  );
});

test('the browser asks before it reloads a form with unsaved input', async () => {
  const app = await openQuoteForm();
  await app.fillField('Discount (%)', 10);
  assert.equal(await app.cancelReload(), 'beforeunload');
  await app.waitForQuantity('Total', '$1,350.00');
});
