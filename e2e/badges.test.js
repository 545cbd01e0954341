import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createBadgeHolder} from '../dev/testing/badgeFixtures.js';
import AppDriver from './support/AppDriver.js';
import {openScreen} from './support/forms/formSteps.js';
import {startSuite} from './support/startSuite.js';

const {manager, fixtures, openApp, url} = await startSuite();

async function enterBadge(app, {code, pin}) {
  await app.typeCodes(code);
  const pinInput = app.page.getByLabel('PIN', {exact: true});
  await pinInput.fill(pin);
  await pinInput.press('Enter');
}

test('a manager enrols a device, on which badges switch users and approve work in every tab', async () => {
  const [item, bin] = [
    await fixtures.createItem({unitCost: 600}),
    await fixtures.createBin(),
  ];
  const operator = await createBadgeHolder(manager, {name: 'Omar Diaz'});
  const supervisor = await createBadgeHolder(manager, {
    name: 'Sue Park',
    role: 'supervisor',
  });
  const app = await openApp('manager');
  await openScreen(app, 'SharedDevices');
  await app.pressButton('Enrol this device');
  await app.fillField('Device name', 'Dock handheld');
  await app.pressButton('Enrol');
  await app.findButton('Revoke device').waitFor();
  await app.captureScreenshots('shared-devices');
  await app.goHome();
  await app.pressButton('Lock');
  await app.waitForText('Scan your badge');
  await app.captureScreenshots('lock');

  await enterBadge(app, {...supervisor.credentials, pin: '0000'});
  await app.waitForText('Attempts left: 4');
  await app.captureScreenshots('pin');
  await app.pressButton('Use another badge');
  await enterBadge(app, supervisor.credentials);
  await app.waitForText('Sue Park');
  await enterBadge(app, operator.credentials);
  await app.waitForText('Omar Diaz');

  await openScreen(app, 'AddStock');
  await app.findButton('Choose a bin').waitFor();
  await app.scanCodes(bin.code, item.barcode);
  await app.pressButton('Confirm');
  await app.fillField('Reason', 'Found');
  await app.pressButton('Add stock');
  await app.findButton('Home').waitFor();
  await app.goHome();
  await app.pressButton('1 to send');
  await app.pressButton('Approve by badge');
  await app.waitForText('Scan a supervisor’s badge');
  await app.captureScreenshots('badge-approval');
  await enterBadge(app, supervisor.credentials);
  await app.waitForUnsentCount(0);
  const {data: transactions} = await manager.get('/stock-txns');
  assert.deepEqual(
    transactions.map(({userId}) => userId),
    [operator.user.id],
  );

  const otherTab = new AppDriver(await app.page.context().newPage());
  await otherTab.page.goto(url);
  await otherTab.waitForText('Omar Diaz');
  await app.setOffline(true);
  await enterBadge(otherTab, supervisor.credentials);
  await otherTab.waitForText('Sue Park');
  await app.page.bringToFront();
  await app.waitForText('Sue Park');
});
