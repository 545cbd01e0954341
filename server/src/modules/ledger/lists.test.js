import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {range} from 'es-toolkit';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
after(backend.close);

test('pages of long transactions end early and omit none', async () => {
  const item = await fixtures.createItem({tracking: 'lot'});
  const warehouse = await fixtures.createWarehouse();
  const bin = await fixtures.createBin({warehouseId: warehouse.id});
  const postedTransactions = [];
  while (postedTransactions.length < 8) {
    postedTransactions.push(
      await manager.postTransaction({
        type: 'adjust',
        reason: 'Opening stock',
        warehouseId: warehouse.id,
        lines: range(375).map(index => ({
          itemId: item.id,
          toBinId: bin.id,
          lotOrSerial: `LOT-${index}`,
          qty: 1,
        })),
      }),
    );
  }
  const path = `/stock-txns?warehouseId=${warehouse.id}`;

  const firstPage = await manager.get(path);
  const lastPage = await manager.get(`${path}&cursor=${firstPage.nextCursor}`);

  assert.equal(lastPage.nextCursor, null);
  assert.deepEqual(
    [...firstPage.data, ...lastPage.data].map(({id}) => id),
    postedTransactions.map(({id}) => id).reverse(),
  );
});

test('a balance search ignores letter case, for few and for many matching lots', async () => {
  const item = await fixtures.createItem({tracking: 'lot'});
  const bin = await fixtures.createBin({code: 'MEZZANINE'});
  await fixtures.addStock(item, await fixtures.createBin(), 1, {
    lotOrSerial: 'OTHER',
  });
  await manager.postTransaction({
    type: 'adjust',
    reason: 'Opening stock',
    lines: range(1100).map(index => ({
      itemId: item.id,
      toBinId: bin.id,
      lotOrSerial: `RESIN-${index}`,
      qty: 1,
    })),
  });
  async function searchLots(search) {
    const {data} = await manager.get(
      `/stock-balances?limit=2&search=${search}`,
    );
    return data.map(balance => balance.lotOrSerial);
  }

  assert.deepEqual(await searchLots('resin-1099'), ['RESIN-1099']);
  assert.deepEqual(await searchLots('resin'), ['RESIN-0', 'RESIN-1']);
  assert.deepEqual(await searchLots('mezzanine+999'), ['RESIN-999']);
  assert.deepEqual(await searchLots('mezzanine+other'), []);
});

test('transactions can be listed by type', async () => {
  const item = await fixtures.createItem();
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 1},
  ]);
  const receipt = await manager.postTransaction({
    type: 'receipt',
    refId: order.id,
    itemId: item.id,
    qty: 1,
  });
  await fixtures.addStock(item, await fixtures.createBin(), 1);

  const {data} = await manager.get('/stock-txns?type=receipt');

  assert.deepEqual(
    data.map(({id}) => id),
    [receipt.id],
  );
});
