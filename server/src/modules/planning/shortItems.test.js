import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createProductionFixtures} from '../../../../dev/testing/productionFixtures.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import {
  pruneChanges,
  readChangedIds,
  sequenceChanges,
} from '../../records/changeFeed.js';
import {updateRecord} from '../../records/saveRecords.js';
import {itemRepository} from '../items/repository.js';
import {loadWarehouseScope} from '../warehouses/scope.js';
import {selectShortPositions} from './repository.js';
import {refreshShortItems, selectShortItems} from './shortItems.js';

const backend = await createTestBackend();
after(() => backend.close());
const {db, manager, fixtures} = backend;
const {releaseBom, releaseWorkOrder} = createProductionFixtures(manager);
const bin = await fixtures.createBin();
const currentScope = await loadWarehouseScope(db, manager.user);

/** Refreshes the cache, compares it with the query over all items, and returns the row of `item`. */
async function findShortItem(item, scope = currentScope) {
  await refreshShortItems(db, scope);
  const rows = await selectShortItems(db, scope).orderBy('itemId');
  assert.deepEqual(
    rows.map(row => row.itemId),
    await selectShortPositions(db, scope).orderBy('itemId').pluck('itemId'),
  );
  return rows.find(row => row.itemId === item.id);
}

async function assertShort(item, expected, scope) {
  assert.equal(Boolean(await findShortItem(item, scope)), expected);
}

test('item edits, deletions and stock movements reach the cache', async () => {
  const item = await fixtures.createItem({reorderPoint: 5});
  await assertShort(item, true);
  await fixtures.addStock(item, bin, 5);
  await assertShort(item, false);
  await manager.postTransaction({
    type: 'transfer',
    itemId: item.id,
    fromBinId: bin.id,
    toBinId: (await fixtures.getBin('QUARANTINE')).id,
    qty: 1,
  });
  await assertShort(item, true);
  await manager.patch(`/items/${item.id}`, {version: 1, reorderPoint: 4});
  await assertShort(item, false);

  const unusedItem = await fixtures.createItem({reorderPoint: 5});
  await assertShort(unusedItem, true);
  await manager.delete(`/items/${unusedItem.id}`);
  await assertShort(unusedItem, false);
});

test('an item that is removed from an order is recalculated', async () => {
  const item = await fixtures.createItem();
  const lines = [{itemId: item.id, qtyOrdered: 3}];
  const otherLines = [
    {itemId: (await fixtures.createItem()).id, qtyOrdered: 1},
  ];
  const replaceLines = (path, {id, version}) =>
    manager.patch(`${path}/${id}`, {version, lines: otherLines});

  const sale = await fixtures.createSalesOrder(lines);
  await assertShort(item, true);
  const purchase = await fixtures.createPurchaseOrder(lines);
  await assertShort(item, false);
  await replaceLines('/purchase-orders', purchase);
  await assertShort(item, true);
  await replaceLines('/sales-orders', sale);
  await assertShort(item, false);
});

test('suppliers, BOMs and work orders decide the supply type and whether a row can be drafted', async () => {
  const supplier = await fixtures.createSupplier();
  const item = await fixtures.createItem({
    reorderPoint: 2,
    supplierId: supplier.id,
  });
  async function assertRow(...expected) {
    const {supplyType, isDraftable} = await findShortItem(item);
    assert.deepEqual([supplyType, Boolean(isDraftable)], expected);
  }

  await assertRow('buy', true);
  await manager.delete(`/suppliers/${supplier.id}`);
  await assertRow('buy', false);
  await releaseBom(item, [[await fixtures.createItem(), 1]]);
  await assertRow('make', true);
  const draft = await manager.post('/work-orders', {
    itemId: item.id,
    qtyPlanned: 2,
  });
  await assertRow('make', false);
  await manager.delete(`/work-orders/${draft.id}`);
  await assertRow('make', true);
  await releaseWorkOrder(item, 2);
  await assertShort(item, false);
});

test('holds, expiry and the rental fleet change which stock counts', async () => {
  const item = await fixtures.createItem({reorderPoint: 1, tracking: 'serial'});
  const stock = {itemId: item.id, lotOrSerial: 'UNIT-1', reason: 'Inspection'};
  await fixtures.addStock(item, bin, 1, {...stock, expiryDate: '2900-01-31'});
  await assertShort(item, false);

  await manager.post('/lots/hold', stock);
  await assertShort(item, true);
  await manager.post('/lots/release', stock);
  await assertShort(item, false);

  await assertShort(item, false, {...currentScope, today: '2900-01-31'});
  await assertShort(item, true, {...currentScope, today: '2900-02-01'});
  await assertShort(item, false);

  await manager.post('/rental-units', {itemId: item.id, serial: 'UNIT-1'});
  await assertShort(item, true);
  await manager.delete('/rental-units/UNIT-1');
  await assertShort(item, false);
});

test('a change that commits after a later one is not skipped', async () => {
  const item = await fixtures.createItem();
  await db.transaction(async trx => {
    const before = await itemRepository.getById(trx, item.id, {lock: true});
    await updateRecord(trx, manager.user, itemRepository, before, {
      reorderPoint: 1,
    });
    await fixtures.createItem();
    await assertShort(item, false);
  });
  await assertShort(item, true);
});

test('the cache is rebuilt when the feed has been pruned past its cursor', async () => {
  await refreshShortItems(db, currentScope);
  const item = await fixtures.createItem({reorderPoint: 1});
  await fixtures.createItem();
  await sequenceChanges(db);
  await pruneChanges(db, new Date(Date.now() + 1000));
  await assertShort(item, true);
});

test('concurrent first requests for a warehouse return the same count', async () => {
  const {id} = await fixtures.createWarehouse();
  const item = await fixtures.createItem();
  await manager.put(`/items/${item.id}/warehouses/${id}`, {reorderPoint: 1});
  const results = await Promise.all(
    [1, 2, 3, 4].map(() =>
      manager.get(`/overview/shortages?warehouseId=${id}`),
    ),
  );
  const positions = await selectShortPositions(db, {
    ...currentScope,
    warehouseId: id,
    isAdditional: true,
  });
  assert.notEqual(positions.length, 0);
  for (const {itemCount} of results) {
    assert.equal(itemCount, positions.length);
  }
  await manager.delete(`/warehouses/${id}`);
  assert.deepEqual(await selectShortItems(db, {warehouseId: id}), []);
});

test('a further receipt publishes only the item of its line', async () => {
  const items = [await fixtures.createItem(), await fixtures.createItem()];
  const order = await fixtures.createPurchaseOrder(
    items.map(item => ({itemId: item.id, qtyOrdered: 5})),
  );
  const receipt = {
    type: 'receipt',
    refId: order.id,
    itemId: items[0].id,
    qty: 1,
  };
  await manager.postTransaction(receipt);
  const {lastId} = await db('change_feed').max({lastId: 'id'}).first();

  await manager.postTransaction(receipt);

  const getChangedIds = await readChangedIds(db, query =>
    query.where('id', '>', lastId),
  );
  assert.deepEqual([...getChangedIds('plannedItems')], [items[0].id]);
});

test('requests that wait for a refresh leave connections for scans', async () => {
  const item = await fixtures.createItem();
  let refreshes;
  await db.transaction(async trx => {
    await trx('short_item_cursors').forUpdate();
    refreshes = Array.from({length: db.client.pool.max}, () =>
      refreshShortItems(db, currentScope),
    );
    await fixtures.addStock(item, bin, 1);
    await fixtures.addStock(item, bin, 1);
  });
  await Promise.all(refreshes);
  assert.equal(await fixtures.getOnHand(item), 2);
});
