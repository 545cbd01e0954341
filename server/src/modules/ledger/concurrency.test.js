import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, mock, test} from 'node:test';
import {setTimeout as delay} from 'node:timers/promises';
import {isEqual, range, sortBy} from 'es-toolkit';
import mysql from 'mysql2';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import {runInTransaction} from '../../database/transactions.js';
import {postAllOrThrow} from './posting/postStockTransactions.js';

const backend = await createTestBackend();
const {db, manager, fixtures} = backend;
after(backend.close);

/** Resolves once the server polls a locked row or is blocked in a locking read, or `response` has settled. */
async function waitForLockingRead(response) {
  let isSettled = false;
  response.finally(() => (isSettled = true));
  const query = mock.method(mysql.Connection.prototype, 'query');
  const isPolling = () =>
    query.mock.calls.some(({arguments: [sql]}) =>
      /^SELECT id FROM .* SKIP LOCKED$/.test(sql),
    );
  const findStatement = () =>
    db('information_schema.processlist')
      .whereRaw(
        "db = DATABASE() AND info REGEXP ' (for update|lock in share mode)' AND id <> CONNECTION_ID()",
      )
      .first('info');
  // A statement that is seen twice is waiting, and not just running.
  let previousStatement;
  while (!isSettled && !isPolling()) {
    const statement = await findStatement();
    if (statement && isEqual(statement, previousStatement)) {
      break;
    }
    previousStatement = statement;
    await delay(30);
  }
  query.mock.restore();
}

/** Posts `firstTransaction`, keeps it uncommitted until `secondTransaction` waits for its locks, and returns the response to `secondTransaction`. */
async function postOverlapping(firstTransaction, secondTransaction) {
  let response;
  await runInTransaction(db, async trx => {
    await postAllOrThrow(trx, manager.user, [
      {id: randomUUID(), ...firstTransaction},
    ]);
    response = manager.tryTransaction(secondTransaction);
    await waitForLockingRead(response);
  });
  return response;
}

test('two lines of one order completed concurrently leave it received', async () => {
  const items = [await fixtures.createItem(), await fixtures.createItem()];
  const order = await fixtures.createPurchaseOrder(
    items.map(item => ({itemId: item.id, qtyOrdered: 3})),
  );
  await postOverlapping(
    ...items.map(item => ({
      type: 'receipt',
      refId: order.id,
      itemId: item.id,
      qty: 3,
    })),
  );
  assert.equal(
    (await manager.get(`/purchase-orders/${order.id}`)).status,
    'received',
  );
});

test('one serial received into two bins concurrently is stocked once', async () => {
  const item = await fixtures.createItem({tracking: 'serial'});
  async function buildReceipt() {
    const order = await fixtures.createPurchaseOrder([
      {itemId: item.id, qtyOrdered: 1},
    ]);
    return {
      type: 'receipt',
      refId: order.id,
      itemId: item.id,
      lotOrSerial: 'S1',
      qty: 1,
      toBinId: (await fixtures.createBin()).id,
    };
  }
  const {body} = await postOverlapping(
    await buildReceipt(),
    await buildReceipt(),
  );
  assert.deepEqual(
    [body.code, await fixtures.getOnHand(item)],
    ['SERIAL_IN_STOCK', 1],
  );
});

test('one transaction posted by two database connections is applied once', async () => {
  const [item, bin] = [await fixtures.createItem(), await fixtures.createBin()];
  const adjustment = {
    id: randomUUID(),
    type: 'adjust',
    reason: 'Found',
    itemId: item.id,
    toBinId: bin.id,
    qty: 5,
  };
  const {status} = await postOverlapping(adjustment, adjustment);
  assert.deepEqual([status, await fixtures.getOnHand(item)], [200, 5]);
});

test('two concurrent reversals of one transaction reverse it once', async () => {
  const [item, bin] = [await fixtures.createItem(), await fixtures.createBin()];
  await fixtures.addStock(item, bin, 10);
  const reversal = {
    type: 'reversal',
    refId: (await fixtures.addStock(item, bin, 2)).id,
    reason: 'Mistake',
  };
  const {body} = await postOverlapping(reversal, reversal);
  assert.deepEqual(
    [body.code, await fixtures.getOnHand(item)],
    ['ALREADY_REVERSED', 10],
  );
});

test('a change that commits after a later one still reaches a device', async () => {
  const [slowItem, fastItem, bin] = [
    await fixtures.createItem(),
    await fixtures.createItem(),
    await fixtures.createBin(),
  ];
  const readPage = cursor => manager.get(`/sync?cursor=${cursor}`);
  const {nextCursor} = await runInTransaction(db, async trx => {
    await postAllOrThrow(trx, manager.user, [
      {
        id: randomUUID(),
        type: 'adjust',
        reason: 'Found',
        itemId: slowItem.id,
        toBinId: bin.id,
        qty: 1,
      },
    ]);
    await fixtures.addStock(fastItem, bin, 1);
    return readPage((await readPage('')).nextCursor);
  });

  const {changes} = await readPage(nextCursor);

  assert.deepEqual(
    changes.balances.records.map(balance => balance.itemId),
    [slowItem.id],
  );
});

test('work that waits for a locked item holds no connection, no other item and no other request', async () => {
  const [lockedItem, freeItem] = [
    await fixtures.createItem(),
    await fixtures.createItem(),
  ];
  const bin = await fixtures.createBin();
  const {id: customerId} = await fixtures.createCustomer();
  const {id: supplierId} = await fixtures.createSupplier();
  function sendRequests(items) {
    const lines = items.map(({id}) => ({itemId: id, qtyOrdered: 1}));
    return [
      manager.postTransaction({
        type: 'adjust',
        reason: 'Found',
        lines: items.map(({id}) => ({itemId: id, toBinId: bin.id, qty: 1})),
      }),
      manager.post('/sales-orders', {customerId, lines}),
      manager.post('/purchase-orders', {supplierId, lines}),
    ];
  }
  const waiterCount = db.client.pool.max + 2;
  let waitingRequests;
  await db.transaction(async trx => {
    await trx('items').where({id: lockedItem.id}).forShare();
    waitingRequests = range(waiterCount).flatMap(() =>
      sendRequests([freeItem, lockedItem]),
    );
    // The first round shares its commits with the waiting requests.
    await Promise.all(sendRequests([freeItem]));
    await Promise.all(sendRequests([freeItem]));
    assert.equal(await fixtures.getOnHand(freeItem), 2);
  });
  await Promise.all(waitingRequests);
  assert.equal(await fixtures.getOnHand(lockedItem), waiterCount);
  assert.equal(await fixtures.getOnHand(freeItem), waiterCount + 2);
});

test('orders created together get consecutive numbers and their stored form, and an invalid one fails alone', async () => {
  const item = await fixtures.createItem({
    unitPrice: 2.5,
    packs: [{name: 'Case', qty: 2}],
  });
  await fixtures.addStock(item, await fixtures.createBin(), 5);
  const {id: taxCodeId} = await manager.post('/tax-codes', {
    name: 'Standard',
    ratePct: 20,
  });
  const {id: customerId} = await fixtures.createCustomer({taxCodeId});
  const createOrders = itemIds =>
    Promise.all(
      itemIds.map(itemId =>
        manager.request('POST', '/sales-orders', {
          customerId,
          dueDate: '2040-01-31',
          lines: [{itemId, packName: 'Case', packCount: 1}],
        }),
      ),
    );

  const orders = (await createOrders([item.id, item.id, item.id])).map(
    ({body}) => body,
  );
  const [refusal, lastOrder] = await createOrders([randomUUID(), item.id]);

  const sortedOrders = sortBy([...orders, lastOrder.body], ['number']);
  const numbers = sortedOrders.map(({number}) => Number(number.slice(3)));
  assert.deepEqual(numbers, range(numbers[0], numbers[0] + 4));
  assert.deepEqual(
    sortedOrders.map(({lines}) => lines[0].qtyReserved),
    [2, 2, 1, 0],
  );
  assert.equal(refusal.body.code, 'UNKNOWN_REFERENCE');
  for (const order of sortedOrders) {
    assert.deepEqual(order, await manager.get(`/sales-orders/${order.id}`));
  }
});

/** Marks a record deleted, keeps that uncommitted until `transaction` waits for it, and returns the error code. */
async function postDuringDeletion(table, {id}, transaction) {
  const trx = await db.transaction();
  await trx(table).where({id}).update({deleted: true});
  const response = manager.tryTransaction(transaction);
  // Without a shared lock, the posting waits in a foreign key check instead.
  await waitForLockingRead(
    Promise.race([response, delay(3000, null, {ref: false})]),
  );
  await trx.commit();
  return (await response).body.code;
}

async function createRentalUnit() {
  const item = await fixtures.createItem({tracking: 'serial'});
  const bin = await fixtures.createBin();
  const customer = await fixtures.createCustomer();
  const line = {itemId: item.id, lotOrSerial: `${item.sku}-1`};
  await fixtures.addStock(item, bin, 1, line);
  await manager.post('/rental-units', {
    itemId: item.id,
    serial: line.lotOrSerial,
  });
  return {
    item,
    bin,
    customer,
    line,
    checkout: {
      type: 'rentalOut',
      ...line,
      customerId: customer.id,
      dueDate: '2099-01-01',
    },
  };
}

test('stock cannot move into a bin that is being deleted', async () => {
  const [item, bin] = [await fixtures.createItem(), await fixtures.createBin()];

  const code = await postDuringDeletion('bins', bin, {
    type: 'adjust',
    reason: 'Found',
    itemId: item.id,
    toBinId: bin.id,
    qty: 1,
  });

  assert.deepEqual(
    [code, await fixtures.getOnHand(item)],
    ['DELETED_REFERENCE', 0],
  );
});

test('a unit cannot go out to a customer who is being deleted', async () => {
  const {customer, checkout} = await createRentalUnit();

  assert.equal(
    await postDuringDeletion('customers', customer, checkout),
    'DELETED_REFERENCE',
  );
});

test('a unit whose bin is being deleted is checked in to the receiving bin', async () => {
  const {item, bin, line, checkout} = await createRentalUnit();
  await manager.postTransaction(checkout);

  await postDuringDeletion('bins', bin, {
    type: 'rentalIn',
    ...line,
    conditionNote: 'Good',
  });

  assert.deepEqual(await fixtures.getBalances(item), {
    [`RECEIVING/${line.lotOrSerial}`]: 1,
  });
});

test('a new document that waits for a locked item does not block one for another item', async () => {
  const {id: customerId} = await fixtures.createCustomer();
  const {id: supplierId} = await fixtures.createSupplier();
  const lockedItem = await fixtures.createItem();
  const otherItem = await fixtures.createItem();
  const buildLines = itemId => [{itemId, qtyOrdered: 1}];
  for (const createDocument of [
    itemId =>
      manager.post('/sales-orders', {customerId, lines: buildLines(itemId)}),
    itemId =>
      manager.put(
        `/sales-orders/external/SHOP-${itemId === lockedItem.id ? 1 : 2}`,
        {customerId, lines: buildLines(itemId)},
      ),
    itemId =>
      manager.post('/purchase-orders', {supplierId, lines: buildLines(itemId)}),
    itemId => manager.post('/work-orders', {itemId, qtyPlanned: 1}),
  ]) {
    let waitingDocument;
    const otherDocument = await db.transaction(async trx => {
      await trx('items').where({id: lockedItem.id}).forUpdate();
      waitingDocument = createDocument(lockedItem.id);
      await waitForLockingRead(waitingDocument);
      return createDocument(otherItem.id);
    });
    assert.ok(otherDocument.number < (await waitingDocument).number);
  }
});

test('a new order that waits for a locked customer blocks neither its item nor other orders', async () => {
  const {id: customerId} = await fixtures.createCustomer();
  const [item, bin] = [await fixtures.createItem(), await fixtures.createBin()];
  const lines = [{itemId: item.id, qtyOrdered: 1}];
  let waitingOrder;
  const otherOrder = await db.transaction(async trx => {
    await trx('customers').where({id: customerId}).forUpdate();
    waitingOrder = fixtures.createSalesOrder(lines, {customerId});
    await waitForLockingRead(waitingOrder);
    await fixtures.addStock(item, bin, 1);
    return fixtures.createSalesOrder(lines);
  });
  assert.ok(otherOrder.number < (await waitingOrder).number);
});
