import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createProductionFixtures} from '../dev/testing/productionFixtures.js';
import {VIEWPORTS} from './support/AppDriver.js';
import {openScreen} from './support/screens/inspectScreen.js';
import {startSuite} from './support/startSuite.js';

const {openApp, manager, fixtures} = await startSuite();
const supplier = await fixtures.createSupplier();
const customer = await fixtures.createCustomer({address: {city: 'Duluth'}});
const item = await fixtures.createItem({reorderPoint: 20, unitPrice: 4});
const bin = await fixtures.createBin();
await fixtures.addStock(item, bin, 5);

const DESKTOP = {viewport: VIEWPORTS.desktop};
const UNUSED_FEATURE_TEXT =
  /work order|production|being made|revision|rental|units out|pallet|transfer|tax code|price list/i;

test('unused features stay off the screens, can be started, and appear with their first record', async () => {
  const app = await openApp('manager', DESKTOP);
  const menu = app.page.getByRole('navigation');
  for (const [screen, params, loadedText] of [
    ['Overview', {}, 'Late purchase orders'],
    ['Planning', {}, item.sku],
    ['Item', {id: item.id}, bin.code],
    ['ItemForm', {}, 'Reorder point'],
    ['Customer', {id: customer.id}, 'No invoices yet'],
    ['Counts', {}, 'Nothing was counted'],
  ]) {
    await openScreen(app.page, screen, params);
    await app.waitForText(loadedText);
    assert.doesNotMatch(await app.getScope().innerText(), UNUSED_FEATURE_TEXT);
  }
  assert.equal(await app.findButton('Switch warehouse').count(), 0);

  await app.pressButton('Home', 'link');
  await app.waitForText('Quotes to follow up');
  assert.equal(
    await app
      .findText(/Late work orders|Work orders due|Overdue rentals/)
      .count(),
    0,
  );
  await app.pressButton('Work Orders', 'link');
  await app.waitForText('first give it a bill of materials');
  await app.pressButton('Home', 'link');

  await app.waitForText('Set up this warehouse');
  const [{id, version}] = (await manager.get('/companies')).data;
  await manager.patch(`/companies/${id}`, {version, address: {city: 'Ely'}});
  await createProductionFixtures(manager).releaseBom(
    await fixtures.createItem(),
    [[item, 1]],
  );
  await app.waitForText('Work orders due');
  await menu.getByText('Work Orders').waitFor();
  assert.equal(await menu.getByText('Rentals').count(), 0);
  await app.waitForText('Set up this warehouse', {state: 'hidden'});
});

test("a partner's page starts its documents, and lists its changes in a table", async () => {
  const app = await openApp('manager', DESKTOP);
  for (const [screen, partner, label] of [
    ['Customer', customer, 'New quote'],
    ['Supplier', supplier, 'New purchase order'],
  ]) {
    await openScreen(app.page, screen, {id: partner.id});
    await app.pressButton(label);
    await app.findButton(`${screen}: ${partner.name}`).waitFor();
    await app.pressButton('Discard');
  }

  await manager.patch(`/suppliers/${supplier.id}`, {
    version: 1,
    phone: '555 0100',
  });
  await app.pressButton('Change history');
  await app.waitForText('Created');
  const cells = await app.page
    .getByRole('row')
    .nth(1)
    .getByRole('cell')
    .allInnerTexts();
  assert.deepEqual(
    [cells[0], ...cells.slice(3)],
    ['2', 'Phone', 'none', '555 0100'],
  );
});

test('one person takes an order from its customer to a shipment without a tracking number', async () => {
  const app = await openApp('manager');
  for (const tile of ['Work Orders', 'Rentals']) {
    await app.findButton(tile).waitFor();
  }
  await openScreen(app.page, 'Customer', {id: customer.id});
  await app.pressButton('New sales order');
  await app.chooseOption('Add item', item.name);
  await app.pressButton('Save');
  await app.pressButton('Pick it');
  await app.waitForText(`Scan bin ${bin.code}`);
  await app.scanCodes(bin.code, item.barcode);
  await app.pressButton('Pack it');
  await app.pressButton('Ship in one carton');
  await app.pressButton('Ship without a tracking number');
  await app.fillField('Carrier', 'Own van');
  await app.fillField('Weight (kg)', 2);
  await app.pressButton('Confirm shipment');
  await app.waitForUnsentCount(0);

  const [order] = (await manager.get(`/sales-orders?customerId=${customer.id}`))
    .data;
  assert.deepEqual(
    [order.status, order.shipTo, order.carrier, order.trackingNo],
    ['shipped', {city: 'Duluth'}, 'Own van', null],
  );
});

test('a new warehouse finds its first transfer under Receive, and needs no bins', async () => {
  const depot = await fixtures.createWarehouse();
  const transfer = await manager.post('/transfer-orders', {
    toWarehouseId: depot.id,
    lines: [{itemId: item.id, qtyOrdered: 2}],
  });
  await manager.postTransaction({
    type: 'transferOut',
    refId: transfer.id,
    itemId: item.id,
    fromBinId: bin.id,
    qty: 2,
  });
  const app = await openApp();
  await app.signIn('operator', {
    email: 'depot@aisleworks.test',
    warehouseId: depot.id,
  });

  await app.openTile('Receive');
  await app.pressButton('1 incoming transfer');
  await app.pressButton('Add everything in transit');
  await app.pressButton('Confirm receipt');
  await app.waitForUnsentCount(0);
  assert.equal(
    (await manager.get(`/transfer-orders/${transfer.id}`)).status,
    'received',
  );

  assert.equal(await app.findButton('Put away').count(), 0);
  await app.openTile('Count/Move');
  await app.pressCard('Put away');
  await app.waitForText('This warehouse has no bins yet');
});

test('a wide import names the headings that it recognizes, and previews its rows in a table', async () => {
  const app = await openApp('manager', DESKTOP);
  await openScreen(app.page, 'ImportFile', {entity: 'items'});
  await app.waitForText(/item code, item number/);
  const chooserPromise = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose file');
  await (
    await chooserPromise
  ).setFiles({
    name: 'items.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(
      'item code,name,tracking,reorder point\nOIL-1,Chain oil,lot,1200\n',
    ),
  });
  await app.pressButton('Preview');

  const row = app.page.getByRole('row').filter({hasText: 'Chain oil'});
  await row.waitFor();
  assert.match(await row.innerText(), /^2\s+OIL-1\s.*\s1,200\s.*\sBy lot\s/s);
});
