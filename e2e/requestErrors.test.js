import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startSuite} from './support/startSuite.js';

const {openApp, signIn, db, mailbox, manager, fixtures} = await startSuite();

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
