import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {parseBalanceId} from '@aisleworks/domain/common/codes.js';
import {getAvailableQty} from '@aisleworks/domain/ledger/availability.js';
import {PICKABLE_BIN_KINDS} from '@aisleworks/domain/ledger/bins.js';
import Posting from '@aisleworks/domain/ledger/Posting.js';
import {sumBy} from 'es-toolkit';
import fc from 'fast-check';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import {loadPostingState} from './posting/loadPostingState.js';
import {selectUnrestrictedQty} from './queries/subqueries.js';

const backend = await createTestBackend();
const {db, manager, fixtures} = backend;
after(backend.close);

const getEntries = async ({id}) =>
  (await manager.get(`/stock-txns/${id}`)).entries;

test('an unknown field is refused at any depth, and nothing is posted', async () => {
  const [item, bin] = [await fixtures.createItem(), await fixtures.createBin()];
  const line = {itemId: item.id, toBinId: bin.id, qty: 1};
  const adjustment = {type: 'adjust', reason: 'Found'};

  for (const [transaction, expectedField] of [
    [{...adjustment, lines: [{...line, uom: 'CASE'}]}, 'lines.0.uom'],
    [{...adjustment, ...line, palletId: randomUUID()}, 'palletId'],
    [{...adjustment, lines: [line], constructor: 1}, 'constructor'],
    [
      {
        type: 'pack',
        refId: randomUUID(),
        carton: {id: randomUUID(), weightKg: 1, weightLb: 2},
      },
      'carton.weightLb',
    ],
  ]) {
    const {status, body} = await manager.tryTransaction(transaction);
    const {results} = await manager.post('/stock-txns/batch', {
      transactions: [{id: randomUUID(), ...transaction}],
    });

    assert.deepEqual(
      [status, results[0].status, body.details.errors[0].field],
      [422, 422, expectedField],
    );
  }
  assert.equal(await fixtures.getOnHand(item), 0);
});

test('every field of a flat stock transaction is accepted', async () => {
  const [item, bin] = [await fixtures.createItem(), await fixtures.createBin()];

  await fixtures.addStock(item, bin, 2, {
    fromBinId: null,
    lotOrSerial: null,
    refType: 'manual',
    refId: randomUUID(),
    userId: manager.user.id,
    createdAt: new Date().toISOString(),
    syncState: 'pending',
    error: null,
  });

  assert.equal(await fixtures.getOnHand(item), 2);
});

test('an entry has its category, both locations and the time of the work; a reversal keeps the category', async () => {
  const item = await fixtures.createItem();
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 3},
  ]);
  const createdAt = new Date(Date.now() - 3_600_000).toISOString();

  const receipt = await manager.postTransaction({
    type: 'receipt',
    refId: order.id,
    itemId: item.id,
    qty: 3,
    createdAt,
  });
  const reversal = await manager.postTransaction({
    type: 'reversal',
    refId: receipt.id,
    reason: 'Mistake',
    createdAt: '2999-01-01T00:00:00Z',
  });

  assert.deepEqual(
    [...(await getEntries(receipt)), ...(await getEntries(reversal))].map(
      entry => [
        entry.category,
        entry.fromWarehouseId,
        entry.toWarehouseId,
        entry.occurredAt,
      ],
    ),
    [
      ['purchase', null, backend.warehouseId, createdAt],
      ['purchase', backend.warehouseId, null, reversal.postedAt],
    ],
  );
});

test('only a manager posts opening stock, and a reason does not make an adjustment one', async () => {
  const [item, bin] = [await fixtures.createItem(), await fixtures.createBin()];
  const operator = await backend.signIn('operator');

  const {status} = await operator.tryTransaction({
    type: 'adjust',
    reason: 'Start',
    isOpeningStock: true,
    itemId: item.id,
    toBinId: bin.id,
    qty: 1,
  });
  const [entry] = await getEntries(
    await fixtures.addStock(item, bin, 5, {reason: 'Imported opening stock'}),
  );
  const response = await manager.request(
    'POST',
    '/imports/stock',
    `sku,bin,qty\n${item.sku},${bin.code},9`,
    {'content-type': 'text/csv'},
  );

  assert.deepEqual(
    [status, entry.category, response.status, await fixtures.getOnHand(item)],
    [403, 'adjustment', 422, 5],
  );
});

test('stock on a pallet is a balance of its own in the same bin', async () => {
  const [item, bin] = [await fixtures.createItem(), await fixtures.createBin()];
  await fixtures.addStock(item, bin, 10);
  const line = {itemId: item.id, fromBinId: bin.id, toBinId: bin.id};
  const transaction = {id: randomUUID(), type: 'transfer', lines: [line]};
  const posting = new Posting(
    await loadPostingState(db, [transaction]),
    transaction,
    {user: manager.user, now: new Date().toISOString()},
  );

  posting.moveStock({...line, toPalletCode: 'P|1@', qty: 4});

  assert.deepEqual(
    posting.state
      .list('balances')
      .map(({id, qty}) => [parseBalanceId(id).palletCode, qty]),
    [
      ['', 6],
      ['P|1@', 4],
    ],
  );
  assert.throws(
    () => posting.moveStock({...line, fromPalletCode: 'P|1@', qty: 5}),
    {code: 'INSUFFICIENT_STOCK'},
  );
});

test('SQL and the domain rules agree on the usable quantity', async () => {
  const today = '2030-06-15';
  const bins = [
    await fixtures.createBin(),
    await fixtures.getBin('RECEIVING'),
    await fixtures.getBin('QUARANTINE'),
  ];
  const lotArbitrary = fc.record({
    binIndex: fc.nat(2),
    qty: fc.integer({min: 1, max: 99}),
    expiryDate: fc.constantFrom(null, '2030-06-14', today, '2030-06-16'),
    isOnHold: fc.boolean(),
  });

  for (const lots of fc.sample(
    fc.array(lotArbitrary, {minLength: 6, maxLength: 8}),
    {seed: 1, numRuns: 5},
  )) {
    const item = await fixtures.createItem({tracking: 'lot'});
    const lines = lots.map((lot, index) => ({
      itemId: item.id,
      lotOrSerial: `L${index}`,
    }));
    for (const [
      index,
      {binIndex, qty, expiryDate, isOnHold},
    ] of lots.entries()) {
      await fixtures.addStock(item, bins[binIndex], qty, {
        ...lines[index],
        expiryDate,
      });
      if (isOnHold) {
        await manager.post('/lots/hold', {...lines[index], reason: 'Check'});
      }
    }
    const state = await loadPostingState(db, [
      {
        id: randomUUID(),
        type: 'transfer',
        lines: lines.map(line => ({...line, fromBinId: bins[0].id})),
      },
    ]);
    const [row] = await selectUnrestrictedQty(
      db,
      {warehouseId: backend.warehouseId, today},
      {binKinds: PICKABLE_BIN_KINDS, itemIds: [item.id]},
    );
    const expectedQty = sumBy(lots, lot =>
      lot.binIndex < 2 && !lot.isOnHold && lot.expiryDate !== '2030-06-14'
        ? lot.qty
        : 0,
    );

    assert.deepEqual(
      [row?.qty ?? 0, getAvailableQty(state, {itemId: item.id}, today)],
      [expectedQty, expectedQty],
    );
  }
});
