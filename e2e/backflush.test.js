import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createProductionFixtures} from '../dev/testing/productionFixtures.js';
import {startSuite} from './support/startSuite.js';

const {openApp, manager, fixtures} = await startSuite();

test('a simple build takes a scan and two presses, offline', async () => {
  const {releaseBom, releaseWorkOrder} = createProductionFixtures(manager);
  const [part, product] = [
    await fixtures.createItem(),
    await fixtures.createItem(),
  ];
  await fixtures.addStock(part, await fixtures.createBin(), 30);
  await releaseBom(product, [[part, 2]]);
  const {id, number} = await releaseWorkOrder(product, 10, {
    isBackflushed: true,
  });
  const app = await openApp('production');
  await app.findButton('Work Orders').waitFor();
  await app.setOffline(true);

  await app.scanCodes(number);
  await app.pressButton('Build 10');
  await app.captureScreenshots('build');
  await app.pressButton('Confirm build');

  await app.waitForUnsentCount(1);
  await app.setOffline(false);
  await app.waitForUnsentCount(0);
  assert.deepEqual(
    [
      await fixtures.getOnHand(part),
      await fixtures.getOnHand(product),
      (await manager.get(`/work-orders/${id}`)).status,
    ],
    [10, 10, 'completed'],
  );
});
