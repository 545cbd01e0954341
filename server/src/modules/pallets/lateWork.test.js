import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {sumBy} from 'es-toolkit';
import {assertApiError} from '../../../../dev/testing/assertApiError.js';
import {buildQueuedFields} from '../../../../dev/testing/queuedWork.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import {createTransferFixtures} from '../../../../dev/testing/transferFixtures.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
after(backend.close);

const operator = await backend.signIn('operator');
const {createTransfer, locateItem} = await createTransferFixtures(backend);
const [binA, binB, binC, shelfBin] = await Promise.all(
  ['A', 'B', 'C', 'SHELF'].map(code => fixtures.createBin({code})),
);

/** Receives `qty` of an order for 40 cases of 24 at 55.00 into bin A, 50 minutes ago. Each `minuteCount` is an age. */
async function receiveCases(qty, {isLoose} = {}) {
  const item = await fixtures.createItem({packs: [{name: 'Case', qty: 24}]});
  const {id: itemId} = item;
  const palletCode = isLoose ? undefined : `P-${item.sku}`;
  const order = await fixtures.createPurchaseOrder([
    {itemId, packName: 'Case', packCount: 40, packCost: 55},
  ]);
  const postWork = (minuteCount, transaction) =>
    operator.postTransaction({
      ...transaction,
      ...buildQueuedFields(minuteCount),
    });
  await postWork(50, {
    type: 'receipt',
    refId: order.id,
    lines: [{itemId, qty, toBinId: binA.id, palletCode}],
  });
  const readLine = async () =>
    (await manager.get(`/purchase-orders/${order.id}/receipt-lines`)).data[0];
  const {id: entryId, txnId: refId} = await readLine();
  const correction = {
    type: 'receiptCorrection',
    refId,
    entryId,
    reason: 'Typo',
  };
  return {
    item,
    order,
    palletCode,
    correction,
    postWork,
    readLine,
    correctLine: changes =>
      manager.postTransaction({...correction, ...changes}),
    movePallet: (minuteCount, bin) =>
      postWork(minuteCount, {type: 'palletMove', palletCode, toBinId: bin.id}),
    takeCase: (minuteCount, fields) =>
      postWork(minuteCount, {
        type: 'transfer',
        lines: [
          {
            itemId,
            qty: 24,
            fromBinId: binA.id,
            toBinId: shelfBin.id,
            palletCode,
            ...fields,
          },
        ],
      }),
    countStock: (minuteCount, bin, countedQty, fields) =>
      postWork(minuteCount, {
        type: 'count',
        lines: [
          {
            itemId,
            binId: bin.id,
            palletCode,
            expectedQty: qty,
            countedQty,
            ...fields,
          },
        ],
      }),
    async readStock() {
      const {data} = await manager.get(`/stock-balances?itemId=${itemId}`);
      return Object.fromEntries(
        data.map(row => [
          row.palletCode ? `${row.binCode} pallet` : row.binCode,
          row.qty,
        ]),
      );
    },
  };
}

const BY_PALLET = {};
const BY_BIN = {palletCode: undefined};

test('a late removal that names only the bin follows the pallet that has left it', async () => {
  const {movePallet, takeCase, readStock} = await receiveCases(960);
  await movePallet(30, binB);
  await takeCase(40, BY_BIN);
  assert.deepEqual(await readStock(), {'B pallet': 936, SHELF: 24});
});

test('a removal is deducted once, whether it or a count on the route of its pallet arrives first', async () => {
  for (const fields of [BY_PALLET, BY_BIN]) {
    for (const isCountLast of [false, true]) {
      const {movePallet, takeCase, countStock, readStock} =
        await receiveCases(960);
      const postCount = () => countStock(20, binB, 936, fields);
      await movePallet(30, binB);
      if (!isCountLast) {
        await postCount();
      }
      await movePallet(10, binC);
      await takeCase(40, fields);
      if (isCountLast) {
        await postCount();
      }
      assert.deepEqual(await readStock(), {'C pallet': 936, SHELF: 24});
    }
  }
});

test('a waiting count can be approved after its pallet has moved', async () => {
  for (const [countedQty, fields] of [
    [240, BY_PALLET],
    [240, BY_BIN],
    [720, BY_PALLET],
  ]) {
    const {movePallet, countStock, readStock} = await receiveCases(480);
    const {id} = await countStock(40, binA, countedQty, fields);
    await movePallet(30, binB);

    const {lines} = await manager.get(`/stock-txns/${id}/preview`);
    await manager.post(`/stock-txns/${id}/approve`);

    assert.deepEqual(
      lines.map(line => [line.binCode, line.recordedQty, line.qtyChange]),
      [['A', 480, countedQty - 480]],
    );
    assert.deepEqual(await readStock(), {'B pallet': countedQty});
  }
});

test('a device that missed the move of a pallet can add to it and count it', async () => {
  const {item, order, palletCode, postWork, movePallet, countStock, readStock} =
    await receiveCases(480);
  await movePallet(40, binB);
  await postWork(30, {
    type: 'receipt',
    refId: order.id,
    lines: [{itemId: item.id, qty: 480, toBinId: binA.id, palletCode}],
  });
  await countStock(20, binA, 950);
  assert.deepEqual(await readStock(), {'B pallet': 950});
});

test('a late move of a pallet that has since been sent changes nothing', async () => {
  const {item, palletCode, postWork, movePallet} = await receiveCases(960);
  const {id: refId} = await createTransfer([[item, 960]]);
  await postWork(30, {
    type: 'transferOut',
    refId,
    lines: [{itemId: item.id, qty: 960, fromBinId: binA.id, palletCode}],
  });
  await movePallet(40, binB);
  assert.deepEqual(await locateItem(item), [0, 960, 0]);
});

test('a correction does not add again what a count found before the goods moved', async () => {
  for (const fields of [BY_PALLET, BY_BIN]) {
    const pallet = await receiveCases(936);
    await pallet.countStock(40, binA, 960, fields);
    await pallet.movePallet(30, binB);
    await pallet.correctLine({qty: 960});
    assert.deepEqual(await pallet.readStock(), {'B pallet': 960});
  }

  const countedFirst = await receiveCases(24, {isLoose: true});
  await countedFirst.countStock(40, binA, 48);
  await countedFirst.takeCase(30, {qty: 48});
  await countedFirst.correctLine({qty: 48});
  assert.deepEqual(await countedFirst.readStock(), {SHELF: 48});

  const movedFirst = await receiveCases(24, {isLoose: true});
  await movedFirst.takeCase(40);
  await movedFirst.countStock(30, binA, 24);
  await movedFirst.correctLine({qty: 48});
  assert.deepEqual(await movedFirst.readStock(), {A: 24, SHELF: 24});
});

test('a late count from before the goods moved does not repeat their correction', async () => {
  const goods = await receiveCases(24, {isLoose: true});
  await goods.takeCase(30);
  await goods.correctLine({qty: 48});
  await assert.rejects(goods.countStock(40, binA, 48), /RECOUNT_NEEDED/);
  assert.deepEqual(await goods.readStock(), {SHELF: 48});
});

test('a corrected pack cost gives the exact amount to the order and the stock', async () => {
  const {item, order, correction, correctLine, readLine} =
    await receiveCases(960);
  assert.equal((await readLine()).packCost, 55);
  await assertApiError(
    manager.tryTransaction({...correction, packCost: 11, unitCost: 1}),
    422,
    'PACK_COST_UNUSABLE',
  );

  await correctLine({packCost: 11});

  const {data: entries} = await manager.get(
    `/stock-movements?itemId=${item.id}`,
  );
  assert.deepEqual(
    [
      (await readLine()).packCost,
      (await manager.get(`/purchase-orders/${order.id}`)).totalCost,
      sumBy(entries, entry => entry.valueChange),
    ],
    [11, 440, 440],
  );
});

test('a late removal that names only the bin skips a pallet that was loaded afterwards', async () => {
  const {takeCase, palletCode} = await receiveCases(960);
  await takeCase(30, {toBinId: binA.id, toPalletCode: 'SPLIT'});
  await takeCase(40, BY_BIN);
  const {contents} = await manager.get(`/pallets/${palletCode}`);
  assert.equal(contents[0].qty, 912);
});

test('a late removal that names only the bin corrects the count of its pallet, not a later one of the bin', async () => {
  const {takeCase, countStock, readStock} = await receiveCases(960);
  const palletCount = await countStock(30, binA, 936, BY_PALLET);
  const binCount = await countStock(20, binA, 936, BY_BIN);
  await takeCase(40, BY_BIN);
  assert.deepEqual(
    await backend
      .db('ledger_entries')
      .whereIn('refId', [palletCount.id, binCount.id])
      .select('refId', 'toBinId', 'qty'),
    [{refId: palletCount.id, toBinId: binA.id, qty: 24}],
  );
  assert.deepEqual(await readStock(), {'A pallet': 936, SHELF: 24});
});

test('work that was posted in the former bin of a pallet still counts after its late move', async () => {
  const countedFirst = await receiveCases(960);
  await countedFirst.countStock(20, binB, 936);
  await countedFirst.movePallet(40, binB);
  await countedFirst.takeCase(30, {fromBinId: binB.id});

  const takenFirst = await receiveCases(960);
  await takenFirst.takeCase(20);
  await takenFirst.movePallet(40, binB);
  await takenFirst.countStock(30, binB, 960);

  for (const {readStock} of [countedFirst, takenFirst]) {
    assert.deepEqual(await readStock(), {'B pallet': 936, SHELF: 24});
  }
});

test('a move that arrives after a later one still shows later work where the pallet stood', async () => {
  const {movePallet, takeCase, countStock, readStock} = await receiveCases(960);
  await movePallet(10, binC);
  await movePallet(40, binB);
  await countStock(30, binB, 960, BY_BIN);
  await takeCase(20, {fromBinId: binB.id, ...BY_BIN});
  assert.deepEqual(await readStock(), {'C pallet': 936, SHELF: 24});
});

test('a count of a pallet stands when a later count of its former bin arrives first', async () => {
  const {movePallet, countStock, readStock} = await receiveCases(960);
  await movePallet(30, binB);
  await countStock(20, binA, 0, BY_BIN);
  await countStock(40, binA, 959, BY_BIN);
  assert.deepEqual(await readStock(), {'B pallet': 959});
});

test('a waiting count is not withdrawn for a later count that missed its pallet', async () => {
  const {movePallet, countStock, readStock} = await receiveCases(960);
  const {id, status} = await countStock(40, binA, 240, BY_BIN);
  assert.equal(status, 'held');
  await movePallet(30, binB);
  await countStock(20, binA, 0, BY_BIN);
  await manager.post(`/stock-txns/${id}/approve`);
  assert.deepEqual(await readStock(), {'B pallet': 240});
});

test('a pallet that went out and back stays in its bin when the two moves arrive reversed', async () => {
  const {movePallet, countStock, readStock} = await receiveCases(24);
  await movePallet(20, binA);
  await movePallet(40, binB);
  await countStock(15, binA, 24, BY_BIN);
  assert.deepEqual(await readStock(), {'A pallet': 24});
});

test('reversing a move that arrived after a later one leaves the pallet where it is', async () => {
  const {movePallet, takeCase, readStock} = await receiveCases(960);
  await movePallet(10, binC);
  const {id: refId} = await movePallet(40, binB);
  await manager.postTransaction({type: 'reversal', refId, reason: 'Mistake'});
  await takeCase(20, BY_BIN);
  assert.deepEqual(await readStock(), {'C pallet': 936, SHELF: 24});
});

test('a late move of a counted pallet that has been sent asks for no count in transit', async () => {
  const {item, palletCode, postWork, movePallet, countStock} =
    await receiveCases(960);
  const {id: refId} = await createTransfer([[item, 960]]);
  await countStock(35, binA, 960);
  await postWork(30, {
    type: 'transferOut',
    refId,
    lines: [{itemId: item.id, qty: 960, fromBinId: binA.id, palletCode}],
  });
  await countStock(15, binB, 0, {...BY_BIN, expectedQty: 0});
  await movePallet(40, binB);
  assert.deepEqual(
    await backend
      .db('stock_exceptions')
      .where({itemId: item.id, kind: 'recount'})
      .pluck('binId'),
    [binB.id],
  );
});

test('a pallet keeps its counted goods when its move out and back arrives afterwards', async () => {
  const {movePallet, countStock, readStock} = await receiveCases(960);
  await countStock(10, binA, 959);
  await movePallet(40, binB);
  await movePallet(30, binA);
  assert.deepEqual(await readStock(), {'A pallet': 959});
});

test('a move that arrives after a later one takes back the surplus that a count made of its pallet', async () => {
  const {item, movePallet, countStock, readStock} = await receiveCases(24);
  await countStock(30, binB, 24, {...BY_BIN, expectedQty: 0});
  await movePallet(20, binC);
  await movePallet(40, binB);
  assert.deepEqual(await readStock(), {'C pallet': 24});

  const {data} = await manager.get(`/stock-movements?itemId=${item.id}`);
  const returnEntry = data.find(
    entry => entry.fromBinCode === 'B' && entry.toBinCode === 'A',
  );
  assert.equal(returnEntry.userName, 'Aisleworks');
  assert.match(returnEntry.reason, /later move/);
});
