import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startSuite} from './support/startSuite.js';

const {openApp, manager, fixtures} = await startSuite();

async function openMenuRow(label) {
  const app = await openApp('manager');
  await app.openTile('Manage');
  await app.pressCard(label);
  return app;
}

test('a stale edit keeps the typed text and saves it over the other change', async () => {
  const {id, name} = await fixtures.createCustomer();
  const app = await openMenuRow('Customers');
  await app.pressCard(name);
  await app.pressButton('Edit');
  await app.fillField('City', 'Duluth');
  await manager.patch(`/customers/${id}`, {version: 1, phone: '555 0100'});

  await app.pressButton('Save');
  await app.pressButton('Keep editing');
  await app.waitForText('Someone else changed this customer');
  await app.pressButton('Save');
  await app.pressButton('Save my changes');
  await app.findButton('Edit').waitFor();
  await app.pressButton('Change history');

  await app.waitForText('none → Duluth');
  const {phone, address} = await manager.get(`/customers/${id}`);
  assert.deepEqual([phone, address], ['555 0100', {city: 'Duluth'}]);
});

test('after switching to a new warehouse, a manager sees its work and adds users to it', async () => {
  const item = await fixtures.createItem();
  await fixtures.addStock(item, await fixtures.createBin(), 7);
  const app = await openMenuRow('Warehouses');
  await app.pressButton('New warehouse');
  await app.fillField('Name', 'East warehouse');
  await app.pressButton('Time zone');
  await app.getScope().getByLabel('Search', {exact: true}).fill('new york');
  await app.pressCard('America / New York');
  await app.pressButton('Save');
  await app.pressCard('East warehouse');
  await app.pressButton('Switch to this warehouse');
  await app.waitForText('Set up this warehouse');

  await app.scanCodes(item.barcode);
  await app.waitForQuantity('On hand', 0);
  await app.openTile('Manage');
  await app.pressCard('Users');
  await app.pressButton('New user');
  await app.fillField('E-mail address', 'east@aisleworks.test');
  await app.chooseOption('Role', 'Rental clerk');
  await app.pressButton('Save');
  await app.findButton('New user').waitFor();
  const [user] = (await manager.get('/users?search=east')).data;
  const {timeZone} = await manager.get(`/warehouses/${user.warehouseId}`);
  assert.deepEqual([user.role, timeZone], ['rental', 'America/New_York']);

  await app.goHome();
  await app.pressButton('Account');
  await app.chooseOption('Switch warehouse', 'North warehouse');
  await app.waitForText('North warehouse');
  await app.openTile('Items');
  await app.pressCard(item.name);
  await app.waitForQuantity('On hand', 7);
});

test("a device whose warehouse is deleted returns to its manager's own", async () => {
  const {id, name} = await fixtures.createWarehouse();
  const app = await openApp('manager');
  await app.pressButton('Account');
  await app.chooseOption('Switch warehouse', name);
  await app.waitForText(name);

  await manager.delete(`/warehouses/${id}`);

  await app.waitForText('North warehouse');
});

test('a bin is deleted only when empty, and is restored from the Deleted list', async () => {
  const [item, bin] = [await fixtures.createItem(), await fixtures.createBin()];
  const adjustment = await fixtures.addStock(item, bin, 1);
  const app = await openMenuRow('Bins');
  async function deleteBin() {
    await app.pressButton('Delete');
    await app.waitForText(`Delete ${bin.code}?`);
    await app.pressButton('Delete');
  }
  await app.pressCard(bin.code);
  await deleteBin();
  await app.waitForText('still holds stock');
  await manager.postTransaction({
    type: 'reversal',
    refId: adjustment.id,
    reason: 'Wrong bin',
  });
  await deleteBin();

  await app.pressButton('Deleted', 'radio');
  await app.pressCard(bin.code);
  await app.pressButton('Restore');

  await app.waitForText(`${bin.code} restored`);
  assert.equal((await fixtures.getBin(bin.code)).version, 3);
});

test('a late purchase order is closed short and leaves the Receive list', async () => {
  const {id: itemId} = await fixtures.createItem();
  const {id, number} = await fixtures.createPurchaseOrder([
    {itemId, qtyOrdered: 10, dueDate: '2020-01-01'},
  ]);
  await manager.postTransaction({type: 'receipt', refId: id, itemId, qty: 4});
  const app = await openApp('manager');
  await app.openTile('Purchase orders');
  await app.pressButton(/^Late/, 'radio');
  await app.pressCard(number);

  await app.pressButton('Close order');
  await app.waitForText('6 units have not arrived');
  await app.pressButton('Close short');

  await app.waitForQuantity('Not delivered', 6);
  await app.captureScreenshots('purchase-order-closed');
  await app.openTile('Receive');
  await app.waitForText('No open purchase orders');
  assert.equal((await manager.get(`/purchase-orders/${id}`)).status, 'closed');
});
