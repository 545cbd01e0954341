import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createDatedFixtures} from '../dev/testing/datedFixtures.js';
import {startSuite} from './support/startSuite.js';

const suite = await startSuite();
const {fixtures} = suite;
const {receiveStock, sellStock} = createDatedFixtures(suite);
const item = await fixtures.createItem({sku: 'VALVE'});
const bin = await fixtures.createBin();
const {id: customerId} = await fixtures.createCustomer({name: 'Abbot Marina'});
await receiveStock(undefined, item, bin, {qty: 10, unitCost: 4.1234});
const order = await sellStock(undefined, item, bin, {
  qty: 3,
  unitPrice: 10,
  customerId,
});

test('a sales user drills from a month down to the order, without costs', async () => {
  const app = await suite.openApp('sales');
  await app.openTile('Reports');
  await app.pressButton(/By month, customer/);
  await app.pressButton(/\$30\.00/);
  await app.pressButton(/^Abbot Marina/);
  await app.findButton(/^VALVE/).waitFor();
  assert.equal(await app.page.getByText(/Margin|Cost of/).count(), 0);
  await app.pressButton(/^VALVE/);
  await app.pressButton(new RegExp(`^${order.number}`));
  await app.page.waitForURL(new RegExp(order.id));
});

test('a journal figure opens its entries', async () => {
  const app = await suite.openApp('manager');
  await app.openTile('Reports');
  await app.pressButton(/Debits and credits/);
  await app.pressButton(/Cost of goods sold/);
  await app
    .findButton(new RegExp(`^VALVE.*${order.number}.*\\$12\\.37$`))
    .waitFor();
});
