import assert from 'node:assert/strict';
import {afterEach, test} from 'node:test';
import {createRentalFixtures} from '../dev/testing/rentalFixtures.js';
import {openScreen, submitWithoutResponse} from './support/forms/formSteps.js';
import {startSuite} from './support/startSuite.js';

const suite = await startSuite({keepsPages: true, timeZone: 'UTC'});
const {db, mailbox, manager, fixtures} = suite;
const {createUnit, getUnit, buildCheckOut} = createRentalFixtures(suite);
const item = await fixtures.createItem({unitPrice: 50});
const customer = await fixtures.createCustomer({address: {line1: '1 Quay'}});
const login = {email: 'deputy@aisleworks.test'};
const app = await suite.openApp();
const {page} = app;
await app.signIn('manager', login);
page.on('dialog', dialog => dialog.accept());
afterEach(() => page.unrouteAll({behavior: 'ignoreErrors'}));

const findField = name => page.getByRole('textbox', {name, exact: true});
const listQuantities = ({lines}) => lines.map(line => line.qtyOrdered);

async function openOrderForm(...quantities) {
  const order = await fixtures.createSalesOrder(
    quantities.map(qtyOrdered => ({itemId: item.id, qtyOrdered})),
    {customerId: customer.id},
  );
  await openScreen(app, 'SalesOrder', {id: order.id});
  await app.pressButton('Edit');
  await findField('Street').waitFor();
  return {order, url: `/sales-orders/${order.id}`};
}

test('two edits of one order are merged by line and field, and a clash shows both values', async () => {
  const {order, url} = await openOrderForm(1, 2, 3);
  const [firstLine, secondLine, thirdLine] = order.lines;
  await manager.patch(url, {
    version: 1,
    shipTo: {line1: '9 Pier'},
    lines: [
      {...firstLine, qtyOrdered: 10},
      {...secondLine, qtyOrdered: 21},
      thirdLine,
      {itemId: item.id, qtyOrdered: 40},
    ],
  });
  await findField('Quantity').nth(1).fill('22');
  await findField('Quantity').nth(2).fill('30');
  await app.fillField('Unit price', '$1,250.00');
  await app.fillField('Discount (%)', '10%');
  await app.fillField('City', 'Duluth');

  await app.pressButton('Save');
  await app.findButton('Yours: 22', 'radio').waitFor();
  await app.waitForText(`Line 2, ${item.sku} · Ordered`);
  await app.captureScreenshots('merge-conflict');
  await app.pressButton('Theirs: 21', 'radio');
  await app.pressButton('Save my changes');

  await app.findButton('Edit').waitFor();
  const savedOrder = await manager.get(url);
  assert.deepEqual(listQuantities(savedOrder), [10, 21, 30, 40]);
  assert.deepEqual(savedOrder.shipTo, {line1: '9 Pier', city: 'Duluth'});
  assert.equal(savedOrder.total, 36_945);
});

test('a line whose response was lost is added once, also after a colleague’s edit', async () => {
  const {url} = await openOrderForm(1);
  await app.chooseOption('Add item', item.name);
  await submitWithoutResponse(page, () => app.pressButton('Save'));
  await manager.patch(url, {version: 2, note: 'Gate 4'});

  await app.fillField('Quantity', 5);
  await app.pressButton('Save');
  await app.pressButton('Save my changes');

  await app.findButton('Edit').waitFor();
  const savedOrder = await manager.get(url);
  assert.deepEqual(
    [listQuantities(savedOrder), savedOrder.note],
    [[1, 5], 'Gate 4'],
  );
});

test('a typed address outlasts a change of customer, and a reopened editor shows current values', async () => {
  const otherCustomer = await fixtures.createCustomer({
    address: {line1: '2 Mill'},
  });
  const {url} = await openOrderForm(1);
  await app.chooseOption('Customer', otherCustomer.name);
  await app.fillField('Street', '1 Quay');
  await app.pressButton('Save');
  await app.findButton('Edit').click({trial: true});
  assert.deepEqual((await manager.get(url)).shipTo, {line1: '1 Quay'});

  await manager.patch(url, {version: 2, shipTo: {line1: '3 Dock'}});
  await app.pressButton('Edit');

  assert.equal(await findField('Street').inputValue(), '3 Dock');
});

test('discarding a form withdraws the retry of its failed save', async () => {
  await openOrderForm(1);
  await page.route('**/api/sales-orders/*', route =>
    route.request().method() === 'PATCH' ? route.abort() : route.fallback(),
  );
  await app.fillField('Note', 'Discarded');
  await app.pressButton('Save');
  await app.waitForText('Retry');

  await app.pressButton('Back');
  await app.pressButton('Discard');

  await app.findButton('Change history').click({trial: true});
  assert.equal(await app.findText('Retry').count(), 0);
});

test('the question before a deletion names the open work', async () => {
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 1},
  ]);
  await manager.postTransaction(
    buildCheckOut(await createUnit('OUT-1'), {id: order.customerId}),
  );
  await openScreen(app, 'CustomerForm', {id: order.customerId});

  await app.pressButton('Delete');

  await app.waitForText(`1 open sales order · ${order.number}`);
  await app.waitForText('1 rental unit that is out · OUT-1');
  await app.captureScreenshots('delete-usages');
});

test('a customer added during a check-out keeps the terms', async () => {
  const unit = await createUnit('OUT-2');
  await openScreen(app, 'RentalUnit', {id: unit.id});
  await app.pressButton('Check out');
  await app.fillField('Due date', '2999-02-01');
  await app.pressButton('Customer');
  await app.pressButton('New customer');
  await app.fillField('Name', 'Walk-in');
  await app.pressButton('Add customer');
  await app.findButton('Customer: Walk-in').waitFor();

  await Promise.all([
    page.waitForResponse(/stock-txns/),
    app.pressButton('Check out'),
  ]);

  const {customerName, dueDate} = await getUnit(unit);
  assert.deepEqual([customerName, dueDate], ['Walk-in', '2999-02-01']);
});

test('cached quotes stay readable under a filter while a proxy answers 502', async () => {
  const {number} = await manager.post('/quotes', {
    customerId: customer.id,
    lines: [{itemId: item.id, qty: 1}],
  });
  await openScreen(app, 'Quotes');
  await app.waitForText(number);
  await page.route('**/api/**', route =>
    route.fulfill({status: 502, body: 'Bad Gateway'}),
  );

  await app.pressButton('Sent', 'radio');
  await app.waitForText('Nothing matches');
  await app.pressButton('Draft', 'radio');

  await app.waitForText(number);
  await app.waitForText('Offline – read only');
});

test('an ended sign-in is explained, and the form returns with its input', async () => {
  const {url} = await openOrderForm(1);
  await app.fillField('Note', 'Typed before');
  const {id: userId} = await db('users').where(login).first('id');
  await db('auth_tokens').where({userId}).delete();
  await app.waitForText('Your sign-in has ended');
  await app.captureScreenshots('sign-in-ended');

  const message = mailbox.waitForMessage(login.email);
  await app.fillField('E-mail address', login.email);
  await app.pressButton('Send code');
  await app.fillField('Code', (await message).code);
  await app.pressButton('Sign in');
  await app.pressButton('Save');

  await app.findButton('Edit').waitFor();
  assert.equal((await manager.get(url)).note, 'Typed before');
});

test('an open Rentals list flags a unit at midnight', async context => {
  await manager.postTransaction(
    buildCheckOut(await createUnit('DUE-1'), customer, {
      dueDate: new Date().toISOString().slice(0, 10),
    }),
  );
  await openScreen(app, 'Rentals');
  await app.findButton('Due soon 1', 'radio').waitFor();

  // The device follows the server's clock, so both move.
  const midnight = new Date().setUTCHours(24, 0, 5);
  context.mock.timers.enable({apis: ['Date'], now: midnight});
  await page.clock.setFixedTime(midnight);

  await app.findButton('Overdue 1', 'radio').waitFor();
});
