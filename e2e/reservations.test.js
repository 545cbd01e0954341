import assert from 'node:assert/strict';
import {test} from 'node:test';
import {VIEWPORTS} from './support/AppDriver.js';
import {startSuite} from './support/startSuite.js';

const {openApp, manager, fixtures} = await startSuite();

test('a manager sees who loses before prioritizing, and the loser shows it', async () => {
  const item = await fixtures.createItem({sku: 'VLV-040', unitPrice: 18});
  await fixtures.addStock(item, await fixtures.createBin(), 10);
  await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 6, dueDate: '2099-01-22'},
  ]);
  const createOrder = qtyOrdered =>
    fixtures.createSalesOrder([{itemId: item.id, qtyOrdered}], {
      dueDate: '2099-01-15',
    });
  const [first, second] = [await createOrder(10), await createOrder(4)];
  const app = await openApp('manager', {viewport: VIEWPORTS.desktop});
  const findRow = ({number}) =>
    app.page.getByRole('row').filter({hasText: number});

  await app.pressButton('Sales orders', 'link');
  await findRow(second).getByText('1 line short until 22 Jan 2099').click();
  await app.pressButton('Prioritize');
  await app.waitForText(`${first.number} loses 4 × VLV-040`);
  await app.pressButton('Prioritize');
  await app.waitForText('This order has priority');

  await app.pressButton('Back');
  await findRow(second).getByText('Reserved').waitFor();
  await app.captureScreenshots('orders-reserved');
  await findRow(first).click();
  await app.waitForText('went to another order: 4 × VLV-040');
  await app.waitForText('Not complete by 15 Jan 2099');
  await app.captureScreenshots('order-withdrawn');
  assert.equal(
    (await manager.get(`/sales-orders/${first.id}`)).lines[0].qtyReserved,
    6,
  );

  await findRow({number: item.sku}).first().click();
  for (const [label, qty] of Object.entries({
    'On hand': 10,
    Reserved: 10,
    Available: 0,
    Incoming: 6,
  })) {
    await app.waitForQuantity(label, qty);
  }
  await app.captureScreenshots('item-reserved');
});
