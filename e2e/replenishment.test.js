import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startSuite} from './support/startSuite.js';

const {openApp, manager, fixtures} = await startSuite();

test('Replenish appears with the first bulk bin, and takes three scans per move offline', async () => {
  const app = await openApp('operator');
  await app.findButton('Count/Move').waitFor();
  assert.equal(await app.findButton('Replenish').count(), 0);

  const bulkBin = await fixtures.createBin({code: 'C-08-1', usage: 'bulk'});
  const items = [await fixtures.createItem(), await fixtures.createItem()];
  for (const [index, item] of items.entries()) {
    const bin = await fixtures.createBin({code: `A-0${index + 1}-1`});
    await fixtures.addStock(item, bulkBin, 100);
    await manager.post('/pick-faces', {
      binId: bin.id,
      itemId: item.id,
      minQty: 5,
      maxQty: 30,
    });
  }
  await fixtures.createSalesOrder([{itemId: items[1].id, qtyOrdered: 4}]);
  await app.syncDevice();
  await app.openTile('Replenish');
  await app.waitForText('Orders waiting');
  await app.setOffline(true);

  await app.scanCodes('C-08-1', items[1].barcode);
  await app.captureScreenshots('replenish');
  await app.scanCodes('A-02-1', 'C-08-1', items[0].barcode, 'A-01-1');
  await app.waitForText('Nothing to replenish');
  await app.waitForUnsentCount(2);
  await app.setOffline(false);
  await app.waitForUnsentCount(0);

  assert.deepEqual(await Promise.all(items.map(fixtures.getBalances)), [
    {'A-01-1': 30, 'C-08-1': 70},
    {'A-02-1': 30, 'C-08-1': 70},
  ]);
});

test('a manager adds a cross aisle and corrects a bin from the map', async () => {
  await manager.post('/bins/range', {firstCode: 'E-01-1', lastCode: 'F-08-1'});
  const app = await openApp('manager');
  await app.openTile('Manage');
  await app.pressCard('Warehouse map');
  await app.pressButton('Edit layout');
  await app.fillField('Aisle length (m)', '16');
  await app.pressButton('Add a cross aisle');
  await app.fillField('Cross aisle 1 (m from the front)', '8');
  await app.pressButton('Save');
  await app.waitForText('16 m');

  await app.pressButton('Aisle F');
  await app.findText('F-02-1').click();
  await app.fillField('Position (m)', '3.25');
  await app.pressButton('Save');
  await app.waitForText('3.25');

  const {layout} = await manager.get(`/warehouses/${manager.user.warehouseId}`);
  assert.deepEqual(layout.crossAislePositions, [8]);
  assert.equal((await fixtures.getBin('F-02-1')).position, 3.25);
});
