import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
const [bin, otherBin] = [
  await fixtures.createBin(),
  await fixtures.createBin(),
];
after(backend.close);

async function getErrorCode(transaction, client = manager) {
  return (await client.tryTransaction(transaction)).body.code;
}

test('a transaction whose lines together exceed a lot changes nothing', async () => {
  const item = await fixtures.createItem({tracking: 'lot'});
  await fixtures.addStock(item, bin, 50, {lotOrSerial: 'L1'});
  const lines = [50, 20, 30].map(qty => ({
    itemId: item.id,
    lotOrSerial: 'L1',
    fromBinId: bin.id,
    toBinId: otherBin.id,
    qty,
  }));
  assert.equal(await getErrorCode({type: 'transfer', lines}), 'NOT_IN_BIN');
  assert.deepEqual(await fixtures.getBalances(item), {[`${bin.code}/L1`]: 50});
});

test('a count that arrives after a pick from its bin is rejected for a recount', async () => {
  const item = await fixtures.createItem();
  await fixtures.addStock(item, bin, 10);
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 4},
  ]);
  await manager.postTransaction({
    type: 'pick',
    refId: order.id,
    itemId: item.id,
    fromBinId: bin.id,
    qty: 4,
  });
  const lines = [
    {itemId: item.id, binId: bin.id, expectedQty: 10, countedQty: 9},
  ];
  assert.equal(await getErrorCode({type: 'count', lines}), 'RECOUNT_NEEDED');
  assert.deepEqual(await fixtures.getBalances(item), {
    [bin.code]: 6,
    STAGING: 4,
  });
});

test('decimal quantities add exactly, and a fifth fraction digit is refused', async () => {
  const item = await fixtures.createItem();
  await fixtures.addStock(item, bin, 0.1);
  await fixtures.addStock(item, bin, 0.2);
  const removal = {
    type: 'adjust',
    reason: 'Used',
    itemId: item.id,
    fromBinId: bin.id,
  };
  assert.equal(
    await getErrorCode({...removal, qty: 0.00001}),
    'INVALID_VALUES',
  );
  await manager.postTransaction({...removal, qty: 0.3});
  assert.deepEqual(await fixtures.getBalances(item), {});
});

test('the running balance of an item history continues across pages', async () => {
  const item = await fixtures.createItem();
  for (const qty of [1, 2, 3]) {
    await fixtures.addStock(item, bin, qty);
  }
  const firstPage = await manager.get(
    `/ledger-entries?itemId=${item.id}&limit=2`,
  );
  await fixtures.addStock(item, bin, 100);
  const secondPage = await manager.get(
    `/ledger-entries?itemId=${item.id}&limit=2&cursor=${firstPage.nextCursor}`,
  );
  assert.deepEqual(
    [...firstPage.data, ...secondPage.data].map(entry => entry.balanceAfter),
    [6, 3, 1],
  );
});

test("an operator cannot use another warehouse's bins, and a sales user cannot move stock", async () => {
  const item = await fixtures.createItem();
  const {id: warehouseId} = await fixtures.createWarehouse();
  const adjustment = {
    type: 'adjust',
    reason: 'Found',
    itemId: item.id,
    toBinId: (await fixtures.createBin({warehouseId})).id,
    qty: 1,
  };
  const operator = await backend.signIn('operator');
  assert.equal(await getErrorCode(adjustment, operator), 'OTHER_WAREHOUSE');
  assert.equal(
    await getErrorCode({...adjustment, warehouseId}, operator),
    'OTHER_WAREHOUSE',
  );
  assert.equal(
    await getErrorCode(
      {...adjustment, toBinId: bin.id},
      await backend.signIn('sales'),
    ),
    'FORBIDDEN',
  );
});
