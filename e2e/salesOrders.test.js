import assert from 'node:assert/strict';
import {test} from 'node:test';
import {dropNextResponse} from './support/dropNextResponse.js';
import {startSuite} from './support/startSuite.js';

const {openApp, manager, fixtures} = await startSuite();

test('a directly entered order can be edited, shows its serial and can be cancelled', async () => {
  const item = await fixtures.createItem({tracking: 'serial', unitPrice: 640});
  const bin = await fixtures.createBin();
  const customer = await fixtures.createCustomer({
    address: {line1: 'Head office'},
  });
  await fixtures.addStock(item, bin, 1, {lotOrSerial: 'P-1001'});
  const readOrder = async () => (await manager.get('/sales-orders')).data[0];
  const app = await openApp('sales');
  await app.openTile('Sales orders');
  await app.waitForText('No sales orders yet');
  await app.captureScreenshots('sales-orders-empty');
  await app.pressButton('New sales order');
  await app.chooseOption('Customer', customer.name);
  await app.chooseOption('Add item', item.name);
  await app.fillField('Due date', '30 Mar 2031');
  await app.pressButton('Save');
  await app.pressButton('Edit');
  await app.pressButton('Ship to');
  await app.pressButton('Type an address');
  await app.fillField('Street', 'Gate 4');
  await app.pressButton('Use address');
  await app.pressButton('Save');
  await app.waitForText('Gate 4');
  await app.waitForText('In stock');
  await app.captureScreenshots('sales-order-open');
  const {id, number, dueDate, total} = await readOrder();
  assert.deepEqual([dueDate, total], ['2031-03-30', 640]);

  await manager.postTransaction({
    type: 'pick',
    refId: id,
    itemId: item.id,
    fromBinId: bin.id,
    lotOrSerial: 'P-1001',
    qty: 1,
  });
  await app.waitForQuantity('Picked', 1);
  await app.goHome();
  await app.scanCodes(number);
  await app.waitForText('Serial P-1001');
  await app.pressButton('Cancel order');
  await app.waitForText('put the picked stock back');
  await app.captureScreenshots('sales-order-cancel');
  await app.pressButton('Cancel order');
  await app.waitForText(`${number} cancelled`);
  assert.equal((await readOrder()).status, 'cancelled');
});

async function openNewOrder() {
  const item = await fixtures.createItem({unitPrice: 5});
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 1},
  ]);
  const app = await openApp('sales');
  await app.scanCodes(order.number);
  return {app, order};
}

test('the retry of a cancellation whose response was lost reports success', async () => {
  const {app, order} = await openNewOrder();
  await dropNextResponse(app.page, 'POST', '**/cancel');
  await app.pressButton('Cancel order');
  await app.waitForText(`Cancel ${order.number}?`);
  await app.pressButton('Cancel order');

  await app.pressButton('Retry');

  await app.waitForText(`${order.number} cancelled`);
  await app.waitForText(/^Cancelled$/);
});

test('an edit of an order that was cancelled meanwhile is not offered for saving', async () => {
  const {app, order} = await openNewOrder();
  await app.pressButton('Edit');
  await app.fillField('Note', 'Leave at gate 4');
  await manager.post(`/sales-orders/${order.id}/cancel`);

  await app.pressButton('Save');

  await app.waitForText(`${order.number} can no longer be edited`);
  await app.captureScreenshots('sales-order-locked');
  assert.equal(await app.findButton('Save my changes').count(), 0);
  assert.equal(await app.findButton('Save').isDisabled(), true);
});
