import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createProductionFixtures} from '../dev/testing/productionFixtures.js';
import {startSuite} from './support/startSuite.js';

const {openApp, manager, fixtures} = await startSuite();
const {draftBom, releaseBom, releaseWorkOrder} =
  createProductionFixtures(manager);

test('components are issued and returned, and serials reported, while offline', async () => {
  const casing = await fixtures.createItem({
    name: 'Pump casing',
    tracking: 'lot',
    unitCost: 40,
  });
  const bolt = await fixtures.createItem({name: 'Hex bolt', unitCost: 1});
  const pump = await fixtures.createItem({
    name: 'Transfer pump',
    tracking: 'serial',
  });
  const [firstBin, secondBin] = [
    await fixtures.createBin(),
    await fixtures.createBin(),
  ];
  await fixtures.addStock(casing, firstBin, 5, {
    lotOrSerial: 'LATE',
    expiryDate: '2901-01-01',
  });
  await fixtures.addStock(casing, secondBin, 3, {
    lotOrSerial: 'EARLY',
    expiryDate: '2900-01-01',
  });
  await fixtures.addStock(bolt, firstBin, 6);
  await releaseBom(pump, [
    [casing, 1],
    [bolt, 4],
  ]);
  const order = await releaseWorkOrder(pump, 2);

  const app = await openApp('production');
  await app.setOffline(true);
  await app.openTile('Work Orders');
  await app.waitForText('1 component short');
  await app.scanCodes(order.number);
  await app.pressButton('Issue');
  await app.waitForText('Scan a bin or component');
  await app.scanCodes(pump.barcode);
  await app.waitForText('Wrong item');
  await app.scanCodes(casing.barcode);
  await app.waitForText(`Scan bin ${secondBin.code} before the item.`);
  await app.scanCodes(secondBin.code, casing.barcode, casing.barcode, 'EARLY');
  await app.waitForQuantity('Scanned', 2);
  await app.scanCodes('EARLY');
  await app.captureScreenshots('issue');
  await app.pressButton('Add all without lots or serials');
  await app.pressButton('Confirm issue');
  await app.pressButton('Issue anyway');

  await app.pressButton('Return components');
  await app.waitForQuantity('Returning', 0);
  await app.scanCodes(casing.barcode);
  await app.captureScreenshots('component-return');
  await app.pressButton('Confirm return');

  await app.pressButton('Report output');
  await app.waitForText('Scan a new serial or a bin');
  await app.scanCodes('SN-1');
  await app.pressButton('Assign serial numbers');
  await app.pressButton('Assign');
  await app.waitForQuantity('This output', 2);
  await app.captureScreenshots('output');
  await app.pressButton('Complete order');
  await app.waitForText('2 not issued');
  await app.captureScreenshots('output-variance');
  await app.pressButton('Complete order');
  await app.waitForText(`${order.number} completed`);
  await app.waitForUnsentCount(3);
  await app.setOffline(false);
  await app.waitForUnsentCount(0);

  const {status, outputCost} = await manager.get(`/work-orders/${order.id}`);
  assert.deepEqual([status, outputCost], ['completed', 86]);
  assert.deepEqual(await fixtures.getBalances(casing), {
    [`${firstBin.code}/LATE`]: 5,
    [`${secondBin.code}/EARLY`]: 1,
  });
  assert.match(
    Object.keys(await fixtures.getBalances(pump))
      .sort()
      .join(),
    new RegExp(`^RECEIVING/SN-1,RECEIVING/${order.number}-\\w{4}-001$`),
  );
});

test('a manager drafts, compares and releases revisions, then releases a work order', async () => {
  const part = await fixtures.createItem({name: 'Shaft seal', unitCost: 6.35});
  const kit = await fixtures.createItem({name: 'Service kit'});
  const app = await openApp('manager');

  async function releaseRevision(revision) {
    await app.pressButton('Release');
    await app.waitForText(`Release revision ${revision}?`);
    await app.pressButton('Release');
    await app.waitForText(`Revision ${revision} released`);
  }

  await app.scanCodes(kit.barcode);
  await app.pressButton('Bill of materials');
  await app.waitForText('No bill of materials');
  await app.captureScreenshots('bom-empty');
  await app.pressButton('New bill of materials');
  await app.pressButton('Add item');
  await app.pressCard(part.name);
  await app.fillField('Quantity per unit', 2);
  await app.captureScreenshots('bom-form');
  await app.pressButton('Save');
  await app.waitForText('$12.70');
  await releaseRevision(1);

  await app.pressButton('New revision');
  await app.fillField('Quantity per unit', 3);
  await app.pressButton('Save');
  await app.pressButton('Compare', 'radio');
  await app.waitForQuantity('Revision 1', 2);
  await app.waitForQuantity('Revision 2', 3);
  await releaseRevision(2);

  await app.pressButton('New work order');
  await app.fillField('Quantity', 5);
  await app.captureScreenshots('work-order-form');
  await app.pressButton('Save');
  await app.pressButton('Release work order');
  await app.findButton('Issue').waitFor();
  await app.waitForQuantity('Required', 15);
});

test('a draft with a cycle shows its components and the path', async () => {
  const rotor = await fixtures.createItem();
  const pump = await fixtures.createItem({name: 'Sump pump'});
  await releaseBom(pump, [[rotor, 1]]);
  await manager.post(`/items/${rotor.id}/bom-revisions`, {
    lines: [{componentItemId: pump.id, qtyPer: 3}],
  });
  const app = await openApp('manager');
  await app.scanCodes(rotor.barcode);
  await app.pressButton('Bill of materials');
  await app.waitForText(`${rotor.sku} → ${pump.sku} → ${rotor.sku}`);
  await app.waitForText(pump.name);
  await app.waitForText('3 EA');
  await app.captureScreenshots('bom-cycle');
});

test('a scanned draft order, which no device holds, opens and splits a quantity between lots', async () => {
  const resin = await fixtures.createItem({tracking: 'lot'});
  const panel = await fixtures.createItem();
  const bin = await fixtures.createBin();
  await fixtures.addStock(resin, bin, 2, {
    lotOrSerial: 'R1',
    expiryDate: '2900-01-01',
  });
  await fixtures.addStock(resin, bin, 9, {lotOrSerial: 'R2'});
  await releaseBom(panel, [[resin, 1]]);
  const order = await manager.post('/work-orders', {
    itemId: panel.id,
    qtyPlanned: 5,
  });
  const app = await openApp('production');
  await app.scanCodes(order.number);
  await app.waitForText('take 5 · the first 2 from Lot R1');
  await app.captureScreenshots('work-order-draft');
});

test('the order number still opens the order after output with the suggested lot', async () => {
  const sealant = await fixtures.createItem({tracking: 'lot'});
  await releaseBom(sealant, [[await fixtures.createItem(), 1]]);
  const order = await releaseWorkOrder(sealant, 5);
  const app = await openApp('production');
  await app.scanCodes(order.number);
  await app.pressButton('Report output');
  await app.pressButton('Enter quantity');
  await app.fillField('Quantity', 2);
  await app.pressButton('Save');
  await app.pressButton('Report');
  await app.waitForQuantity('Made', 2);
  await app.waitForUnsentCount(0);
  await app.scanCodes(order.number);
  await app.findButton('Report output').waitFor();
  assert.deepEqual(await fixtures.getBalances(sealant), {
    [`RECEIVING/${order.number}-A`]: 2,
  });
});

/** Opens Report output for an order of `tracking` items whose issued resin lot is then held. */
async function openOutputWithHeldComponent(tracking) {
  const resin = await fixtures.createItem({tracking: 'lot'});
  const product = await fixtures.createItem({tracking});
  const bin = await fixtures.createBin();
  const lot = {itemId: resin.id, lotOrSerial: 'R-77'};
  await fixtures.addStock(resin, bin, 3, lot);
  await releaseBom(product, [[resin, 1]]);
  const order = await releaseWorkOrder(product, 3);
  await manager.postTransaction({
    type: 'issue',
    refId: order.id,
    ...lot,
    fromBinId: bin.id,
    qty: 3,
  });
  await manager.post('/lots/hold', {...lot, reason: 'Supplier recall'});
  const app = await openApp('production');
  await app.scanCodes(order.number);
  await app.pressButton('Report output');
  await app.waitForText(`${resin.sku} · Lot R-77 is on hold: Supplier recall`);
  return {app, product};
}

test('the operator is told before reporting that tracked output of a held component is held', async () => {
  const {app} = await openOutputWithHeldComponent('serial');
  await app.scanCodes('HELD-1');
  await app.waitForText('This output will be put on hold');
  await app.captureScreenshots('output-held');

  await app.pressButton('Report · 1 unit');
  await app.pressButton('Report and hold');

  await app.waitForText(/^Output of .* reported/);
  await app.waitForUnsentCount(0);
  const {data: heldLots} = await manager.get('/lots?filter=held');
  assert.ok(heldLots.some(lot => lot.lotOrSerial === 'HELD-1'));
});

test('untracked output of a held component is redirected to quarantine with its scans', async () => {
  const {app, product} = await openOutputWithHeldComponent('none');
  await app.scanCodes(product.barcode);
  await app.captureScreenshots('output-held-untracked');
  await app.pressButton('Complete order');
  await app.waitForText('Only 1 of 3 made');
  await app.pressButton('Complete order');
  await app.findButton('Report anyway').waitFor();
  await app.pressButton('Cancel');

  await app.pressButton('Send to quarantine');
  await app.waitForText('This output goes to QUARANTINE');
  await app.scanCodes(product.barcode);
  await app.pressButton('Report · 2 units');

  await app.waitForText(/^Output of .* reported/);
  await app.waitForUnsentCount(0);
  assert.deepEqual(await fixtures.getBalances(product), {QUARANTINE: 2});
});

test('the form of a draft revision that was released meanwhile is locked and keeps its input', async () => {
  const [product, component] = [
    await fixtures.createItem(),
    await fixtures.createItem(),
  ];
  const bom = await draftBom(product, [[component, 2]]);
  const app = await openApp('manager');
  await app.scanCodes(product.barcode);
  await app.pressButton('Bill of materials');
  await app.pressButton('Edit draft');
  await app.fillField('Quantity per unit', 3);
  await manager.post(`/bom-revisions/${bom.id}/release`);

  await app.pressButton('Save');

  await app.waitForText('This draft can no longer be edited');
  assert.equal(await app.findButton('Save').isDisabled(), true);
  assert.equal(
    await app.page
      .getByRole('textbox', {name: 'Quantity per unit'})
      .inputValue(),
    '3',
  );
});

test('output that was reported offline posts after a colleague completed the order', async () => {
  const product = await fixtures.createItem();
  await releaseBom(product, [[await fixtures.createItem(), 1]]);
  const order = await releaseWorkOrder(product, 3);
  const app = await openApp('production');
  await app.setOffline(true);
  await manager.postTransaction({
    type: 'output',
    refId: order.id,
    itemId: product.id,
    qty: 1,
    completesStage: true,
  });
  await app.scanCodes(order.number);
  await app.pressButton('Report output');
  await app.waitForText(`Scan ${product.sku} or a bin`);
  await app.scanCodes(product.barcode);
  await app.pressButton('Report · 1 unit');
  await app.waitForText(/^Output of .* reported/);
  await app.setOffline(false);

  await app.waitForUnsentCount(0);
  const {status, qtyCompleted} = await manager.get(`/work-orders/${order.id}`);
  const {data} = await manager.get(`/stock-exceptions?refId=${order.id}`);
  assert.deepEqual(
    [status, qtyCompleted, data.map(({kind}) => kind)],
    ['completed', 2, ['lateWork']],
  );
});
