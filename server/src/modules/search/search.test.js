import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import {MAX_CANDIDATE_COUNT} from './service.js';

const {manager, fixtures, signIn, close} = await createTestBackend();
after(close);

async function findResults(search, client = manager) {
  return (await client.get(`/search?${new URLSearchParams({search})}`)).data;
}

async function findIds(search, client) {
  return (await findResults(search, client)).map(({record}) => record.id);
}

test('a record is found by part of any of its codes, in any case', async () => {
  const item = await fixtures.createItem({
    name: 'Crème pump 100%',
    tracking: 'serial',
    supplierCode: 'HF-77120',
    barcodes: [{barcode: 'Case-99341'}],
  });
  const bin = await fixtures.createBin({code: 'MEZZ-4'});
  const stock = {itemId: item.id, lotOrSerial: 'Sn-55018'};
  await fixtures.addStock(item, bin, 1, stock);
  const lines = [{itemId: item.id, qtyOrdered: 1}];
  const order = await fixtures.createSalesOrder(lines, {
    customerReference: 'CV-8841',
  });
  await fixtures.shipOrder(order, [{...stock, fromBinId: bin.id, qty: 1}], {
    trackingNo: '1Z4477AB',
  });

  for (const [search, kind, id, matchedText] of [
    ['PUMP creme', 'items', item.id, item.name],
    ['%', 'items', item.id, item.name],
    ['f-7712', 'items', item.id, 'HF-77120'],
    ['ASE-9934', 'items', item.id, 'Case-99341'],
    ['ezz', 'bins', bin.id, 'MEZZ-4'],
    ['N-5501', 'lots', `${item.id}|Sn-55018`, 'Sn-55018'],
    ['v-884', 'salesOrders', order.id, 'CV-8841'],
    ['477ab', 'salesOrders', order.id, '1Z4477AB'],
  ]) {
    assert.deepEqual(
      (await findResults(search)).map(result => [
        result.kind,
        result.record.id,
        result.matchedText,
      ]),
      [[kind, id, matchedText]],
      search,
    );
  }
  assert.deepEqual(
    (await findResults(order.number.slice(1))).map(({kind, matchedText}) => [
      kind,
      matchedText,
    ]),
    [
      ['invoices', order.number],
      ['salesOrders', order.number],
    ],
  );
  for (const search of ['', '  ', '_', '\\', "' OR ?"]) {
    assert.deepEqual(await findIds(search), [], search);
  }
});

test('exact and prefix matches come first, also after more partial matches than a scan reads', async () => {
  await manager.post('/bins/range', {
    firstCode: 'A-BOLT-1',
    lastCode: `A-BOLT-${MAX_CANDIDATE_COUNT + 5}`,
  });
  const prefixBin = await fixtures.createBin({code: 'BOLT-9'});
  const exactBin = await fixtures.createBin({code: 'Z-1', barcode: 'Bolt'});
  const customer = await fixtures.createCustomer({name: 'Bolton Marine'});

  const results = await findResults('bolt');

  assert.deepEqual(
    results.map(({rank}) => rank),
    [0, 1, 1, 2, 2, 2],
  );
  assert.deepEqual(
    results.slice(0, 3).map(({record}) => record.id),
    [exactBin.id, customer.id, prefixBin.id],
  );
});

test('a role finds only the kinds that it may read, and its own opportunities', async () => {
  const item = await fixtures.createItem({name: 'Zeta valve'});
  const lines = [{itemId: item.id, qtyOrdered: 1}];
  const {id: customerId} = await fixtures.createCustomer({name: 'Zeta Ltd'});
  await fixtures.createSupplier({name: 'Zeta Supply'});
  await fixtures.createSalesOrder(lines, {number: 'ZETA-1'});
  await fixtures.createPurchaseOrder(lines, {number: 'ZETA-2'});
  await manager.post('/work-orders', {
    number: 'ZETA-3',
    itemId: item.id,
    qtyPlanned: 1,
  });
  await manager.post('/quotes', {
    customerId,
    customerReference: 'Zeta',
    lines: [{itemId: item.id, qty: 1}],
  });
  await manager.post('/opportunities', {customerId, name: 'Zeta refit'});

  for (const [role, expectedKinds] of Object.entries({
    operator: 'items purchaseOrders salesOrders',
    production: 'items workOrders',
    sales: 'customers items quotes salesOrders',
    rental: 'customers items',
    manager:
      'customers items opportunities purchaseOrders quotes salesOrders suppliers workOrders',
  })) {
    const results = await findResults('zeta', await signIn(role));
    assert.equal(
      results
        .map(({kind}) => kind)
        .sort()
        .join(' '),
      expectedKinds,
      role,
    );
  }
});

test('deleted records and those of another warehouse are left out', async () => {
  const {id: warehouseId} = await fixtures.createWarehouse();
  const item = await fixtures.createItem();
  const bin = await fixtures.createBin({code: 'SOUTH-1', warehouseId});
  const order = await fixtures.createSalesOrder(
    [{itemId: item.id, qtyOrdered: 1}],
    {number: 'SOUTH-2', warehouseId},
  );
  const deletedItem = await fixtures.createItem({
    sku: 'SOUTH-3',
    barcodes: [{barcode: 'SOUTH-4'}],
  });
  await fixtures.addStock(deletedItem, bin, 1);
  await manager.delete(`/items/${deletedItem.id}`);
  const operator = await signIn('operator', {
    email: 'south@example.com',
    warehouseId,
  });

  assert.deepEqual(await findIds('south'), []);
  assert.deepEqual(await findIds('south', operator), [order.id, bin.id]);
});

test('an order is found by the tracking number of its second carton, only in its warehouse', async () => {
  const item = await fixtures.createItem();
  const bin = await fixtures.createBin();
  await fixtures.addStock(item, bin, 2);
  const {id: refId} = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 2},
  ]);
  const line = {itemId: item.id, fromBinId: bin.id};
  await manager.postTransaction({
    type: 'pick',
    refId,
    lines: [{...line, qty: 2}],
    completesStage: true,
  });
  const cartons = ['1ZFIRST01', '1ZSECOND02'].map(trackingNo => ({
    id: crypto.randomUUID(),
    trackingNo,
  }));
  for (const {id} of cartons) {
    await manager.postTransaction({
      type: 'pack',
      refId,
      lines: [{...line, qty: 1}],
      carton: {id, weightKg: 1},
      completesStage: id === cartons[1].id,
    });
  }
  await manager.postTransaction({
    type: 'shipment',
    refId,
    carrier: 'UPS',
    cartons,
  });
  const foreignClient = await signIn('sales', {
    email: 'depot@aisleworks.test',
    warehouseId: (await fixtures.createWarehouse()).id,
  });

  assert.deepEqual(await findIds('zfirst0'), [refId]);
  assert.deepEqual(await findIds('zsecond0'), [refId]);
  assert.deepEqual(await findIds('zsecond0', foreignClient), []);
});
