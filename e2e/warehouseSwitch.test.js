import {test} from 'node:test';
import {startSuite} from './support/startSuite.js';

const {openApp, fixtures} = await startSuite();

test('a manager who loses the connection while switching warehouse can keep working in the previous one', async () => {
  const {name} = await fixtures.createWarehouse();
  const app = await openApp('manager');
  await app.pressButton('Account');
  await app.pressButton('Switch warehouse');
  await app.waitForText(name);
  await app.setOffline(true);

  await app.pressCard(name);
  await app.findButton('Retry').waitFor();
  await app.captureScreenshots('warehouse-switch-offline');
  await app.pressButton('Go back');

  await app.waitForText('North warehouse');
  await app.findButton('Receive').waitFor();
});
