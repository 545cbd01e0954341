import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startSuite} from './support/startSuite.js';

const {openApp, manager, fixtures} = await startSuite();

test('an offline blind count of 96 for 960 is repeated, waits for a manager, and posts on approval', async () => {
  const item = await fixtures.createItem({unitCost: 2.5});
  await fixtures.addStock(item, await fixtures.createBin({code: 'A-01'}), 960);
  await fixtures.createBin({code: 'A-02'});
  await manager.post('/count-programmes', {name: 'Aisle A', zone: 'A'});
  const app = await openApp('operator');
  await app.openTile('Counts due');
  await app.waitForText('Scan bin A-01');
  await app.setOffline(true);

  async function enterCount() {
    await app.pressCard(item.name);
    await app.fillField('Quantity', '96');
    await app.pressButton('Save');
    await app.pressButton('Confirm count');
  }
  await app.scanCodes('A-01', item.barcode);
  await enterCount();
  await app.waitForText('Count these again');
  assert.equal(await app.findText('960').count(), 0);
  await app.captureScreenshots('count-again');
  await enterCount();
  await app.waitForText('Scan bin A-02');
  await app.scanCodes('A-02');
  await app.pressButton('The bin is empty');
  await app.waitForText('No counts are due');
  await app.setOffline(false);
  await app.waitForText('Waiting for a manager: Count of bin A-01');
  await app.captureScreenshots('count-waiting');
  await app.pressButton('OK');
  assert.equal(await fixtures.getOnHand(item), 960);

  const managerApp = await openApp('manager');
  await managerApp.pressCard('Needs a manager');
  await managerApp.waitForQuantity('Difference', '−864');
  await managerApp.waitForText(/2,160\.00/);
  await managerApp.captureScreenshots('count-approval');
  await managerApp.pressButton('Approve');
  await managerApp.waitForText('Count approved');
  assert.equal(await fixtures.getOnHand(item), 96);
});
