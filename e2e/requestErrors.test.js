import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startSuite} from './support/startSuite.js';

const {openApp, signIn, db, mailbox, manager, fixtures} = await startSuite({
  environment: {LOG_LEVEL: 'silent'},
});

test('a wrong sign-in code shows a toast, and the right one still works', async () => {
  const app = await openApp();
  const message = mailbox.waitForMessage(manager.user.email);
  await app.fillField('E-mail address', manager.user.email);
  await app.pressButton('Send code');
  await app.fillField('Code', '1234');
  await app.pressButton('Sign in');
  await app.waitForText('That code is wrong or has expired.');

  await app.fillField('Code', (await message).code);
  await app.pressButton('Sign in');
  await app.waitForText('North warehouse');
});

test('a 401 returns to Sign-in with the queue intact', async () => {
  const item = await fixtures.createItem();
  const {number} = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 1},
  ]);
  const {user} = await signIn('operator');
  const app = await openApp('operator');
  await app.setOffline(true);
  await app.scanCodes(number);
  await app.waitForText('Scan an item');
  await app.scanCodes(item.barcode);
  await app.pressButton('Confirm receipt');
  await app.findButton('1 to send').waitFor();
  await db('auth_tokens')
    .where({userId: user.id})
    .update({lastUsedAt: new Date(0)});

  await app.setOffline(false);

  await app.waitForText('1 action is saved on this device');
  assert.equal(await fixtures.getOnHand(item), 0);
  await app.signIn('operator');
  await app.waitForUnsentCount(0);
  assert.equal(await fixtures.getOnHand(item), 1);
});

async function fillSupplierForm(app, name) {
  await app.openTile('Manage');
  await app.pressCard('Suppliers');
  await app.pressButton('New supplier');
  await app.fillField('Name', name);
}

test('a 403 shows the manager-only message, and the next sync removes the screens', async () => {
  const login = {email: 'deputy@aisleworks.test'};
  const {user} = await signIn('manager', login);
  const app = await openApp();
  await app.signIn('manager', login);
  await fillSupplierForm(app, 'Refused');
  const heldSync = await new Promise(resolve =>
    app.page.context().route('**/api/sync', resolve, {times: 1}),
  );
  await manager.patch(`/users/${user.id}`, {version: 1, role: 'operator'});

  await app.pressButton('Save');

  await app.waitForText('Only a manager can do this.');
  await heldSync.continue();
  await app.waitForText('Warehouse operator');
  assert.equal(await app.findButton('Manage').count(), 0);
});

test('a save whose response never arrives times out, and its retry creates no duplicate', async () => {
  const app = await openApp('manager');
  await fillSupplierForm(app, 'Delayed');
  await app.page.context().route('**/api/suppliers', route => route.fetch());

  await app.pressButton('Save');
  await app.waitForText('The server did not answer within 15 seconds.');
  await app.page.context().unroute('**/api/suppliers');
  await app.pressButton('Retry');

  await app.findButton('New supplier').waitFor();
  assert.equal((await manager.get('/suppliers?search=Delayed')).data.length, 1);
});

/** Makes every posting of `qty` units fail with a 500 until the test `t` ends. */
async function failPostingsOfQty(t, qty) {
  await db.raw(
    'ALTER TABLE ledger_entries ADD CONSTRAINT injected_fault CHECK (qty <> ?)',
    [qty],
  );
  t.after(() =>
    db.raw('ALTER TABLE ledger_entries DROP CONSTRAINT injected_fault'),
  );
}

test('an action on which the server keeps failing can be retried and discarded', async t => {
  const [item, bin] = [await fixtures.createItem(), await fixtures.createBin()];
  const app = await openApp('operator');
  await failPostingsOfQty(t, 3);
  await app.openTile('Count/Move');
  await app.pressCard('Add stock');
  for (const qty of [3, 1]) {
    await app.findButton('Choose a bin').waitFor();
    await app.scanCodes(bin.code, ...Array(qty).fill(item.barcode));
    await app.pressButton('Confirm');
    await app.pressButton('Found');
    await app.pressButton('Add stock');
    await app.page.getByRole('dialog').waitFor({state: 'detached'});
  }

  await app.openTile('2 to send · 1 failed');
  await app.waitForText('Waits for an earlier action');
  await app.captureScreenshots('queue-failed');
  await app.pressButton('Retry');
  await app.pressButton('Discard');
  await app.waitForText('Discard this action?');
  await app.pressButton('Discard');

  await app.waitForText('Everything has been sent');
  assert.equal(await fixtures.getOnHand(item), 1);
});

test('an order with a failing action is marked, and further work on it says that it waits', async t => {
  const item = await fixtures.createItem();
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 9},
  ]);
  const app = await openApp('operator');
  await failPostingsOfQty(t, 3);
  await app.scanCodes(order.number);
  await app.waitForText('Scan an item');
  await app.scanCodes(...Array(3).fill(item.barcode));
  await app.pressButton('Confirm receipt');
  await app.findButton('1 to send · 1 failed').waitFor();

  await app.openTile('Receive');
  await app.pressCard('Failed');
  await app.waitForText('Earlier work on this order could not be sent');
  await app.captureScreenshots('order-failed');
  await app.scanCodes(item.barcode);
  await app.pressButton('Confirm receipt');

  await app.waitForText('It will be sent once an earlier action');
});
