import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {salesOrderInputSchema} from '@aisleworks/domain/features/sales/salesOrders.js';
import {partition, range} from 'es-toolkit';
import {createTestBackend} from '../../../dev/testing/testBackend.js';
import {deleteRowsByKey, insertRows} from '../database/bulk.js';
import {runInTransaction} from '../database/transactions.js';
import {salesOrderRepository} from '../modules/sales/orders/repository.js';
import {createSalesOrders} from '../modules/sales/orders/service.js';
import {createCreationQueue} from './creationQueue.js';

const {db, manager, fixtures, close} = await createTestBackend();
after(close);

const importItems = text =>
  manager.post('/imports/items', text, {'content-type': 'text/csv'});

test('an imported record has its creation as the oldest entry of its history, on any page', async () => {
  await importItems('sku,name\nH-1,Hinge\nH-2,Hook\nH-3,Hasp');
  const [first, second] = (await manager.get('/items?search=H-')).data;
  await manager.delete(`/items/${first.id}`);
  await manager.patch(`/items/${second.id}`, {version: 1, name: 'Coat hook'});

  const path = `/items/${second.id}/history?limit=1`;
  const {data, nextCursor} = await manager.get(path);
  assert.deepEqual(data[0].changes, [
    {field: 'name', oldValue: 'Hook', newValue: 'Coat hook'},
  ]);
  assert.deepEqual(await manager.get(`${path}&cursor=${nextCursor}`), {
    data: [
      {
        id: 0,
        version: 1,
        action: 'created',
        userName: manager.user.name,
        createdAt: second.createdAt,
        changes: [],
      },
    ],
    nextCursor: null,
  });
});

test('an update clears a column that is empty in all of its rows', async () => {
  await importItems('sku,name,category\nC-1,Clip,Small\nC-2,Clamp,Large');
  await importItems('sku,category\nC-1,\nC-2,');
  assert.deepEqual(
    await db('items').whereIn('sku', ['C-1', 'C-2']).pluck('category'),
    [null, null],
  );
});

test('composite keys delete exactly their rows, however many share a prefix', async () => {
  const rows = range(120).flatMap(itemId =>
    ['A', 'B', 'C'].map(warehouseId => ({
      itemId: `test-${itemId}`,
      warehouseId,
      qty: 0,
    })),
  );
  await insertRows(db, 'stock_totals', rows);
  const [keptRows, deletedRows] = partition(
    rows,
    row => rows.indexOf(row) % 4 === 0,
  );
  await runInTransaction(db, trx =>
    deleteRowsByKey(
      trx,
      'stock_totals',
      ['itemId', 'warehouseId'],
      deletedRows.map(row => [row.itemId, row.warehouseId]),
    ),
  );
  assert.deepEqual(
    new Set(
      await db('stock_totals')
        .where('itemId', 'like', 'test-%')
        .select('itemId', 'warehouseId', 'qty'),
    ),
    new Set(keptRows),
  );
});

test('of two creations with one id in a commit, only the stored one is confirmed', async () => {
  const createOrder = createCreationQueue(db, {
    repository: salesOrderRepository,
    createRecords: createSalesOrders,
    presentNewRecords: async (trx, orders) => orders,
  });
  const {user} = manager;
  const id = randomUUID();
  const customer = await fixtures.createCustomer();
  const items = [await fixtures.createItem(), await fixtures.createItem()];

  const outcomes = await Promise.allSettled(
    items.map(item => {
      const input = salesOrderInputSchema.parse({
        warehouseId: user.warehouseId,
        customerId: customer.id,
        lines: [{itemId: item.id, qtyOrdered: 1}],
      });
      return createOrder({user, input: {...input, id}});
    }),
  );

  const {lines} = await manager.get(`/sales-orders/${id}`);
  assert.deepEqual(
    new Set(
      outcomes.map(({value, reason}) => value?.lines[0].itemId ?? reason.code),
    ),
    new Set([lines[0].itemId, 'ER_DUP_ENTRY']),
  );
});
