import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {pick, sumBy} from 'es-toolkit';
import fc from 'fast-check';
import {assertApiError} from '../../../../dev/testing/assertApiError.js';
import {createProductionFixtures} from '../../../../dev/testing/productionFixtures.js';
import {
  buildQueuedFields,
  getPastTime,
} from '../../../../dev/testing/queuedWork.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import {runInTransaction} from '../../database/transactions.js';
import {postAllOrThrow} from '../ledger/posting/postStockTransactions.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
after(backend.close);

const [binA, binB, binC] = await Promise.all(
  ['A', 'B', 'C'].map(code => fixtures.createBin({code})),
);

/** Creates an item with `qtyByName` in bin A, where a name is `loose` or that of a pallet. */
async function createStock(qtyByName, itemFields) {
  const item = await fixtures.createItem({unitCost: 2, ...itemFields});
  const lot = {itemId: item.id, lotOrSerial: itemFields?.tracking && 'L1'};
  const getCode = name =>
    name === 'loose' ? undefined : `${item.sku}/${name}`;
  for (const [name, qty] of Object.entries(qtyByName)) {
    await fixtures.addStock(item, binA, qty, {
      ...lot,
      palletCode: getCode(name),
      createdAt: getPastTime(120),
    });
  }
  return {
    item,
    lot,
    getCode,
    buildMove: (name, bin) => ({
      type: 'palletMove',
      palletCode: getCode(name),
      toBinId: bin.id,
    }),
    buildRemoval: (qty, name = 'loose') => ({
      type: 'adjust',
      reason: 'Damaged',
      ...lot,
      fromBinId: binA.id,
      palletCode: getCode(name),
      qty,
    }),
    buildCountLine: (bin, expectedQty, countedQty, name = 'loose') => ({
      ...lot,
      binId: bin.id,
      palletCode: getCode(name),
      expectedQty,
      countedQty,
    }),
    async readStock() {
      const {data} = await manager.get(`/stock-balances?itemId=${item.id}`);
      return Object.fromEntries(
        data.map(({binCode, palletCode, qty}) => [
          `${binCode} ${palletCode?.split('/')[1] ?? 'loose'}`,
          qty,
        ]),
      );
    },
  };
}

test('a receipt goes onto a pallet, which moves whole and is found by any form of its SSCC', async () => {
  const items = [
    await fixtures.createItem(),
    await fixtures.createItem({tracking: 'lot'}),
  ];
  const order = await fixtures.createPurchaseOrder(
    items.map(({id}) => ({itemId: id, qtyOrdered: 5})),
  );
  const palletCode = '340123450000000000';
  const contents = [
    {itemId: items[0].id, lotOrSerial: null, qty: 5},
    {itemId: items[1].id, lotOrSerial: 'L1', qty: 4},
  ];
  await manager.postTransaction({
    type: 'receipt',
    refId: order.id,
    lines: contents.map(line => ({...line, palletCode: `(00)${palletCode}`})),
  });
  const move = {
    id: randomUUID(),
    type: 'palletMove',
    palletCode,
    toBinId: binB.id,
  };

  const responses = [
    await manager.tryTransaction(move),
    await manager.tryTransaction(move),
  ];

  const pallet = await manager.get(`/pallets/00${palletCode}`);
  assert.deepEqual(
    responses.map(({status}) => status),
    [201, 200],
  );
  assert.equal(pallet.binId, binB.id);
  assert.deepEqual(
    (await manager.get('/search?search=34012345')).data.map(
      ({record}) => record,
    ),
    [{id: palletCode, binId: binB.id}],
  );
  assert.deepEqual(
    pallet.contents.map(line => pick(line, ['itemId', 'lotOrSerial', 'qty'])),
    contents,
  );
  await assertApiError(
    manager.tryTransaction({...move, id: randomUUID()}),
    422,
    'SAME_BIN',
  );
  await assertApiError(
    manager.tryTransaction({...move, id: randomUUID(), palletCode: 'NONE'}),
    409,
    'PALLET_EMPTY',
  );
  await assertApiError(
    manager.request('GET', '/pallets/NONE'),
    404,
    'NOT_FOUND',
  );
});

test('a line without a pallet takes loose stock, then the smallest pallet, and a reversal restores each', async () => {
  const stock = await createStock({loose: 2, P1: 10, P2: 4});
  const {details} = await assertApiError(
    manager.tryTransaction(stock.buildRemoval(17)),
    409,
    'INSUFFICIENT_STOCK',
  );
  await assertApiError(
    manager.tryTransaction(stock.buildRemoval(5, 'P2')),
    409,
    'INSUFFICIENT_STOCK',
  );
  assert.equal(details.availableQty, 16);
  assert.deepEqual(await fixtures.getBalances(stock.item), {A: 16});

  const {id} = await manager.postTransaction(stock.buildRemoval(7));
  assert.deepEqual(await stock.readStock(), {'A P1': 9});

  await manager.postTransaction(stock.buildMove('P1', binB));
  await manager.postTransaction({
    type: 'reversal',
    refId: id,
    reason: 'Mistake',
  });
  assert.deepEqual(await stock.readStock(), {
    'A loose': 3,
    'A P2': 4,
    'B P1': 9,
  });
});

test('an issue across pallets charges its whole quantity and cost to the work order', async () => {
  const {item, lot} = await createStock({loose: 1, P1: 2, P2: 5});
  const {releaseBom, releaseWorkOrder} = createProductionFixtures(manager);
  const product = await fixtures.createItem();
  await releaseBom(product, [[item, 6]]);
  const {id} = await releaseWorkOrder(product, 1);

  await manager.postTransaction({
    type: 'issue',
    refId: id,
    ...lot,
    fromBinId: binA.id,
    qty: 6,
  });

  const {components, issuedCost} = await manager.get(`/work-orders/${id}`);
  assert.deepEqual([components[0].qtyIssued, issuedCost], [6, 12]);
});

test('a pallet is in one bin, also under concurrent postings of different items', async () => {
  const stock = await createStock({P1: 10});
  const palletCode = stock.getCode('P1');
  await assertApiError(
    manager.tryTransaction({
      type: 'transfer',
      ...stock.lot,
      fromBinId: binA.id,
      palletCode,
      toBinId: binB.id,
      toPalletCode: palletCode,
      qty: 4,
    }),
    409,
    'PALLET_IN_OTHER_BIN',
  );
  const otherItem = await fixtures.createItem();
  const results = await Promise.allSettled(
    [
      [stock.item, binA],
      [otherItem, binB],
    ].map(([item, bin]) =>
      runInTransaction(backend.db, trx =>
        postAllOrThrow(trx, manager.user, [
          {
            id: randomUUID(),
            type: 'adjust',
            reason: 'Found',
            itemId: item.id,
            toBinId: bin.id,
            palletCode: 'SHARED',
            qty: 1,
          },
        ]),
      ),
    ),
  );
  assert.deepEqual(
    results.flatMap(({reason}) => reason?.code ?? []),
    ['PALLET_IN_OTHER_BIN'],
  );
});

test('a count without pallet codes covers the pallets that it does not name', async () => {
  const {buildCountLine, readStock} = await createStock({
    loose: 2,
    P1: 10,
    P2: 4,
  });
  const postCount = (...lines) =>
    manager.postTransaction({type: 'count', lines});

  await postCount(buildCountLine(binA, 16, 16));
  assert.deepEqual(await readStock(), {'A loose': 2, 'A P1': 10, 'A P2': 4});
  await postCount(
    buildCountLine(binA, 12, 9),
    buildCountLine(binA, 4, 5, 'P2'),
  );
  assert.deepEqual(await readStock(), {'A P1': 9, 'A P2': 5});
  await postCount(buildCountLine(binA, 14, 15));
  assert.deepEqual(await readStock(), {'A loose': 1, 'A P1': 9, 'A P2': 5});
});

test('a pallet move that arrives after counts of both bins restores the pallet and cancels their variances', async () => {
  for (const [itemFields, qtyByName, expectedStock] of [
    [{}, {loose: 5, P1: 10}, {'A loose': 5, 'B P1': 10}],
    [{}, {P1: 10}, {'B P1': 10}],
    [{tracking: 'serial'}, {P1: 1}, {'B P1': 1}],
  ]) {
    const stock = await createStock(qtyByName, itemFields);
    const {loose: looseQty = 0, P1: palletQty} = qtyByName;
    await manager.postTransaction({
      type: 'count',
      createdAt: getPastTime(10),
      lines: [
        stock.buildCountLine(binA, looseQty + palletQty, looseQty),
        stock.buildCountLine(binB, 0, palletQty),
      ],
    });

    await manager.postTransaction({
      ...stock.buildMove('P1', binB),
      fromBinId: binA.id,
      ...buildQueuedFields(20),
    });

    const {data: entries} = await manager.get(
      `/stock-movements?itemId=${stock.item.id}&category=count`,
    );
    assert.deepEqual(await stock.readStock(), expectedStock);
    assert.equal(
      sumBy(entries, entry => entry.valueChange),
      0,
    );
  }
});

test('queued work follows its pallet, and an older move does not undo a newer one', async () => {
  const stock = await createStock({P1: 10});
  await manager.postTransaction({
    ...stock.buildMove('P1', binC),
    ...buildQueuedFields(10),
  });

  await manager.postTransaction({
    ...stock.buildRemoval(3, 'P1'),
    ...buildQueuedFields(30),
  });
  await manager.postTransaction({
    ...stock.buildMove('P1', binB),
    ...buildQueuedFields(20),
  });

  assert.deepEqual(await stock.readStock(), {'C P1': 7});
});

test("a bin's total stays as counted, whichever of the earlier movements arrive after the count", async () => {
  const movementArbitrary = fc.record({
    name: fc.constantFrom('loose', 'P1', 'P2'),
    qtyChange: fc.constantFrom(-3, -2, -1, 1, 4),
    isLate: fc.boolean(),
  });
  for (const movements of fc.sample(
    fc.array(movementArbitrary, {minLength: 3, maxLength: 3}),
    {seed: 7, numRuns: 8},
  )) {
    const stock = await createStock({loose: 1, P1: 9, P2: 12});
    const postMovements = async isLate => {
      for (const {name, qtyChange} of movements.filter(
        movement => movement.isLate === isLate,
      )) {
        await manager.postTransaction({
          ...stock.buildRemoval(Math.abs(qtyChange), name),
          ...(qtyChange > 0 && {fromBinId: null, toBinId: binA.id}),
          ...buildQueuedFields(20),
        });
      }
    };
    const expectedQty = 22 + sumBy(movements, ({qtyChange}) => qtyChange);

    await postMovements(false);
    await manager.postTransaction({
      type: 'count',
      lines: [stock.buildCountLine(binA, 22, expectedQty)],
      ...buildQueuedFields(10),
    });
    await postMovements(true);

    assert.deepEqual(await fixtures.getBalances(stock.item), {A: expectedQty});
  }
});

test('holds, the trace and the stock export see through pallets', async () => {
  const {item, lot, getCode} = await createStock(
    {P1: 10, P2: 4},
    {tracking: 'lot'},
  );
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 1},
  ]);
  await manager.post('/lots/hold', {...lot, reason: 'Recall'});

  await assertApiError(
    manager.tryTransaction({
      type: 'pick',
      refId: order.id,
      ...lot,
      fromBinId: binA.id,
      palletCode: getCode('P1'),
      qty: 1,
    }),
    409,
    'LOT_HELD',
  );
  const {balances} = await manager.get(`/trace?${new URLSearchParams(lot)}`);
  assert.deepEqual(
    balances.map(({palletCode, qty}) => [palletCode, qty]),
    [
      [getCode('P1'), 10],
      [getCode('P2'), 4],
    ],
  );
  const rows = String(await manager.get('/exports/stock'))
    .split('\n')
    .filter(row => row.includes(item.sku));
  assert.equal(rows.length, 1);
  assert.match(rows[0], /,14(\.0+)?,/);
});
