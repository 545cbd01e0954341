import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createTransferFixtures} from '../dev/testing/transferFixtures.js';
import {startSuite} from './support/startSuite.js';

const suite = await startSuite();
const {openApp, manager, fixtures} = suite;

test('a suggested transfer is ordered, sent and received while both warehouses are offline', async () => {
  const app = await openApp('manager');
  await app.findButton('Planning').waitFor();
  assert.equal(await app.findButton('Transfers').count(), 0);
  const {depot, depotBin, receiver} = await createTransferFixtures(suite);
  const item = await fixtures.createItem({reorderPoint: 2});
  await fixtures.addStock(item, depotBin, 9);
  await app.syncDevice();

  await app.openTile('Planning');
  await app.pressButton('Transfer 2 from Depot');
  await app.waitForText('Coming by transfer');
  await app.syncDevice();
  const depotApp = await openApp();
  await depotApp.signIn('operator', {email: receiver.user.email});
  await Promise.all([app.setOffline(true), depotApp.setOffline(true)]);

  await depotApp.scanCodes('TO-00001');
  await depotApp.scanCodes(item.barcode, item.barcode);
  await depotApp.pressButton('Send · 2 units');
  await depotApp.waitForUnsentCount(1);
  await app.scanCodes('TO-00001');
  await app.scanCodes(item.barcode, item.barcode);
  await app.pressButton('Confirm receipt · 2 units');
  await app.pressButton('Save receipt');
  await app.waitForUnsentCount(1);

  await app.setOffline(false);
  await app.syncDevice();
  await app.scanCodes('TO-00001');
  await app.waitForText('An earlier receipt waits for Depot');
  await depotApp.setOffline(false);
  await depotApp.waitForUnsentCount(0);

  assert.deepEqual(await fixtures.getBalances(item), {RECEIVING: 2});
  assert.equal(
    (await manager.get(`/items/${item.id}?warehouseId=${depot.id}`)).onHand,
    7,
  );
});

test('a transfer is ordered in cases, and keeps them when its line is edited', async () => {
  const {name} = await fixtures.createWarehouse();
  const item = await fixtures.createItem({
    packs: [{name: 'Case', qty: 24}],
    purchasePackName: 'Case',
  });
  const app = await openApp('manager');

  await app.page.goto(`${suite.url}/TransferOrderForm`);
  await app.chooseOption('To', name);
  await app.chooseOption('Add item', item.name);
  await app.fillField('Quantity', 40);
  await app.captureScreenshots('transfer-cases');
  await app.pressButton('Save');
  await app.findButton('Cancel transfer').waitFor();
  await app.waitForText('40 cases (960)');
  await app.captureScreenshots('transfer-cases-page');

  const [{id, version, lines}] = (
    await manager.get(`/transfer-orders?itemId=${item.id}`)
  ).data;
  const order = await manager.patch(`/transfer-orders/${id}`, {
    version,
    lines: [{...lines[0], packCount: 2}],
  });
  assert.deepEqual(
    order.lines.map(line => [line.packName, line.qtyToSend]),
    [['Case', 48]],
  );
});
