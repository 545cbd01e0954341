import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startSuite} from './support/startSuite.js';

const {openApp, manager, signIn, db} = await startSuite();

test('a manager sees that sign-in mail is failing, until a test message succeeds', async () => {
  const app = await openApp('manager');
  await db('sign_in_mail_failures').insert({
    email: manager.user.email,
    reason: 'authentication',
    failedAt: new Date(),
  });
  await app.restartApp();
  await app.waitForText('refuses the user name or password');
  await app.captureScreenshots('mail-failing');
  await app.pressButton('Test');
  await app.waitForText('Sign-in e-mail is failing', {state: 'hidden'});
});

test('a manager takes over one API key of a user, whose deactivation revokes the other', async () => {
  const owner = await signIn('manager', {
    email: 'former@aisleworks.test',
    name: 'Former Manager',
  });
  for (const name of ['Reports', 'Web shop']) {
    await owner.post('/api-keys', {name, role: 'sales'});
  }
  const app = await openApp('manager');
  await app.openTile('Manage');
  await app.pressCard('Users');
  await app.pressCard('Former Manager');
  await app.pressButton('Active', 'checkbox');
  await app.findText('Saving revokes these 2 keys').scrollIntoViewIfNeeded();
  await app.captureScreenshots('user-keys');
  await app.pressButton('Take over');
  await app.waitForText('Anyone who has a copy');
  await app.pressButton('Take over');
  await app.waitForText('Saving revokes this key');
  await app.pressButton('Save');
  await app.waitForText(/^Deactivated$/);

  const {data} = await manager.get('/api-keys');
  assert.deepEqual(data.map(({active, ownerId}) => [active, ownerId]).sort(), [
    [false, owner.user.id],
    [true, manager.user.id],
  ]);
});

test('the header does not cover the sign-in card on a phone', async () => {
  const {page} = await openApp();
  await assert.doesNotReject(
    page.getByRole('heading', {level: 2}).click({trial: true}),
  );
});
