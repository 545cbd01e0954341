import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createProductionFixtures} from '../dev/testing/productionFixtures.js';
import {startSuite} from './support/startSuite.js';

const {openApp, manager, fixtures} = await startSuite();
const {releaseBom} = createProductionFixtures(manager);

async function openPlanning(app, listName) {
  await app.openTile('Planning');
  await app.pressButton(listName, 'radio');
}

/** Drafts the only suggested work order of a list, releases it, and makes it from `componentCodes`. */
async function makeSuggestion(app, listName, componentCodes) {
  await openPlanning(app, listName);
  await app.pressButton(/^Draft work order/);
  await app.pressButton(/^Review WO/);
  await app.pressButton('Release work order');
  await app.pressButton('Issue');
  await app.waitForText('Scan a bin or component');
  await app.scanCodes(...componentCodes);
  await app.pressButton('Confirm issue');
  await app.pressButton('Report output');
  await app.pressButton('Enter quantity');
  await app.pressButton('Save');
  await app.pressButton('Complete order');
  await app.waitForText('Nothing can be issued');
  await app.pressButton('Complete order');
  await app.findButton('Change history').waitFor();
  await app.waitForUnsentCount(0);
}

test('a shortage is gone after purchase, receipt, sub-assembly and final assembly', async () => {
  const {id: supplierId} = await fixtures.createSupplier();
  const bearing = await fixtures.createItem({supplierId, unitCost: 3.5});
  const rotor = await fixtures.createItem();
  const pump = await fixtures.createItem({reorderPoint: 1});
  await releaseBom(rotor, [[bearing, 2]]);
  await releaseBom(pump, [[rotor, 1]]);
  const app = await openApp('manager');

  await openPlanning(app, 'Needed for production');
  await app.waitForText(`Suggested order for ${rotor.sku}`);
  await app.pressButton(`Select ${bearing.sku}`, 'checkbox');
  await app.pressButton('Draft 1 selected');
  await app.pressButton(/^Review PO/);
  await app.pressButton('Open for receiving');
  await app.pressButton('Receive goods');
  await app.waitForQuantity('This receipt', 0);
  await app.scanCodes(bearing.barcode, bearing.barcode);
  await app.pressButton('Confirm receipt');
  await app.findButton('Change history').waitFor();
  await app.waitForUnsentCount(0);

  await makeSuggestion(app, 'Needed for production', [
    bearing.barcode,
    bearing.barcode,
  ]);
  await makeSuggestion(app, 'Shortfalls', [rotor.barcode]);

  await openPlanning(app, 'Shortfalls');
  await app.waitForText('Nothing is below its reorder point');
  await app.captureScreenshots('planning-empty');
  await app.pressButton('Needed for production', 'radio');
  await app.waitForText('No components are short');
  const {onHand, averageCost} = await manager.get(`/items/${pump.id}`);
  assert.deepEqual([onHand, averageCost], [1, 7]);
});

test('reorder point 20 with 5 on hand shows a shortfall of 15, read only while offline', async () => {
  const supplier = await fixtures.createSupplier();
  const item = await fixtures.createItem({reorderPoint: 20});
  await fixtures.addStock(item, await fixtures.createBin(), 5);
  const app = await openApp('manager');
  await app.openTile('Planning');
  await app.waitForText('Short 15');

  await app.goHome();
  await app.setOffline(true);
  await app.openTile('Planning');
  await app.waitForText('Offline – read only');
  await app.waitForText('Short 15');
  assert.ok(await app.findButton('Draft purchase order for 15').isDisabled());
  await app.captureScreenshots('planning-offline');

  await app.setOffline(false);
  await app.waitForText('no supplier and no bill of materials');
  await app.pressButton('Draft purchase order for 15');
  await app.chooseOption('Supplier', supplier.name);
  await app.pressButton('Create draft');
  await app.pressButton('Done');
  await app.pressCard('On draft purchase orders');
  await app.waitForText(supplier.name);
});

test('the open shortfall list picks up an order from another device', async () => {
  const item = await fixtures.createItem({name: 'Lip seal'});
  const app = await openApp('manager');
  const firstResponse = app.page.waitForResponse('**/api/planning?*');
  await app.openTile('Planning');
  await firstResponse;

  await fixtures.createSalesOrder([{itemId: item.id, qtyOrdered: 9}]);

  await app.waitForText('Lip seal');
});
