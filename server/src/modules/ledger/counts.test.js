import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {sortBy} from 'es-toolkit';
import fc from 'fast-check';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
after(backend.close);

const START_TIME = Date.now() - 24 * 3_600_000;
const getTime = seconds => new Date(START_TIME + seconds * 1000).toISOString();

/** Returns an item with 10 at a cost of 2 in each of two bins, and builders for its transactions. */
async function createScenario() {
  const item = await fixtures.createItem();
  const bins = [await fixtures.createBin(), await fixtures.createBin()];
  for (const bin of bins) {
    await fixtures.addStock(item, bin, 10, {
      createdAt: getTime(0),
      unitCost: 2,
    });
  }
  return {
    item,
    getQuantities: async () => {
      const balances = await fixtures.getBalances(item);
      return bins.map(bin => balances[bin.code] ?? 0);
    },
    /** A positive `qty` moves into the first bin. */
    buildMove: (seconds, qty) => ({
      type: 'transfer',
      createdAt: getTime(seconds),
      itemId: item.id,
      qty: Math.abs(qty),
      fromBinId: bins[qty > 0 ? 1 : 0].id,
      toBinId: bins[qty > 0 ? 0 : 1].id,
    }),
    buildCount: (seconds, countedQty, {binIndex = 0, ...lineFields} = {}) => ({
      type: 'count',
      createdAt: getTime(seconds),
      itemId: item.id,
      binId: bins[binIndex].id,
      expectedQty: 10,
      countedQty,
      ...lineFields,
    }),
  };
}

test('moves and counts give the shelf’s quantities and value in any order of arrival', async () => {
  const stepArbitrary = fc.record({
    isCount: fc.boolean(),
    binIndex: fc.nat(1),
    arrival: fc.noBias(fc.nat(1000)),
  });
  for (const steps of fc.sample(
    fc.array(stepArbitrary, {minLength: 5, maxLength: 7}),
    {seed: 15, numRuns: 20},
  )) {
    const {item, buildMove, buildCount, getQuantities} = await createScenario();
    const shelfQuantities = [10, 10];
    const actions = steps.map(({isCount, binIndex, arrival}, index) => {
      const seconds = 60 * (index + 1);
      if (isCount) {
        return {
          arrival,
          transaction: buildCount(seconds, shelfQuantities[binIndex], {
            binIndex,
          }),
        };
      }
      shelfQuantities[binIndex] += 1;
      shelfQuantities[1 - binIndex] -= 1;
      return {
        arrival,
        transaction: buildMove(seconds, binIndex === 0 ? 1 : -1),
      };
    });

    for (const {transaction} of sortBy(actions, ['arrival'])) {
      await manager.postTransaction(transaction);
    }

    assert.deepEqual(
      [
        await getQuantities(),
        (await manager.get(`/items/${item.id}`)).averageCost,
      ],
      [shelfQuantities, 2],
    );
  }
});

test('a late move corrects the count that included it, and reversing that count reverses the correction too', async () => {
  const {buildMove, buildCount, getQuantities} = await createScenario();
  const count = await manager.postTransaction(buildCount(120, 14));

  const move = await manager.postTransaction(buildMove(60, 3));
  const {
    data: [correction],
  } = await manager.get(`/stock-txns?refId=${count.id}`);
  assert.deepEqual(
    [await getQuantities(), correction.causeId],
    [[14, 7], move.id],
  );

  await manager.postTransaction({
    type: 'reversal',
    refId: count.id,
    reason: 'Miscounted',
  });
  assert.deepEqual(await getQuantities(), [13, 7]);
});

test('a late move out of a bin that was counted empty posts', async () => {
  const {buildMove, buildCount, getQuantities} = await createScenario();
  await manager.postTransaction(buildCount(120, 0));

  await manager.postTransaction(buildMove(60, -10));

  assert.deepEqual(await getQuantities(), [0, 20]);
});

test('a count that a move overlaps is refused, also when the balance is back at its expected quantity', async () => {
  const {buildMove, buildCount, getQuantities} = await createScenario();
  await manager.postTransaction(buildMove(60, -3));
  await manager.postTransaction(buildMove(600, 3));

  for (const count of [
    buildCount(61, 7),
    buildCount(59, 7),
    buildCount(90, 8, {startedAt: getTime(30)}),
  ]) {
    assert.equal(
      (await manager.tryTransaction(count)).body.code,
      'RECOUNT_NEEDED',
    );
  }
  assert.deepEqual(await getQuantities(), [10, 10]);
});

test('a late move that overlaps a posted count asks for a recount until the bin is counted again', async () => {
  const {item, buildMove, buildCount} = await createScenario();
  const listKinds = async () =>
    (await manager.get('/stock-exceptions')).data
      .filter(({itemId}) => itemId === item.id)
      .map(({kind}) => kind);
  await manager.postTransaction(buildCount(60, 13));

  await manager.postTransaction(buildMove(61, 3));
  assert.deepEqual(await listKinds(), ['recount']);

  await manager.postTransaction(buildCount(600, 13));
  assert.deepEqual(await listKinds(), []);
});

test('a counted expiry date that differs goes to a manager, who can apply it', async () => {
  const [item, bin] = [
    await fixtures.createItem({tracking: 'lot'}),
    await fixtures.createBin(),
  ];
  await fixtures.addStock(item, bin, 4, {
    lotOrSerial: 'L1',
    expiryDate: '2099-01-01',
  });
  await manager.postTransaction({
    type: 'count',
    itemId: item.id,
    binId: bin.id,
    lotOrSerial: 'L1',
    expectedQty: 4,
    countedQty: 4,
    expiryDate: '2029-01-01',
  });

  const {
    data: [exception],
  } = await manager.get('/stock-exceptions?kind=expiryConflict');
  await manager.post(`/stock-exceptions/${exception.id}/resolve`, {
    action: 'applyDate',
  });

  assert.equal(
    (await manager.get(`/items/${item.id}`)).balances[0].expiryDate,
    '2029-01-01',
  );
});

test('a count that arrives after the reversal of an earlier mistake books no variance', async () => {
  const {buildMove, buildCount, getQuantities} = await createScenario();
  const mistake = await manager.postTransaction(buildMove(60, -3));
  await manager.postTransaction({
    type: 'reversal',
    refId: mistake.id,
    reason: 'Never moved',
  });

  await manager.postTransaction(buildCount(120, 10));

  assert.deepEqual(await getQuantities(), [10, 10]);
});

test('a move during a count forces a recount, also when the device has synced it', async () => {
  const {buildMove, buildCount} = await createScenario();
  await manager.postTransaction(buildMove(60, 3));
  await manager.postTransaction(buildMove(180, -3));
  const {position} = await manager.get('/sync');

  const {body} = await manager.tryTransaction({
    ...buildCount(240, 13, {startedAt: getTime(120)}),
    replicaPosition: {
      ...position,
      deviceId: crypto.randomUUID(),
      time: getTime(200),
    },
  });

  assert.equal(body.code, 'RECOUNT_NEEDED');
});

test('of two overlapping counts, the second to arrive is refused when their results differ', async () => {
  for (const isSlowCountFirst of [true, false]) {
    const {buildCount} = await createScenario();
    const counts = [
      buildCount(120, 9),
      buildCount(180, 10, {startedAt: getTime(60)}),
    ];
    const [firstCount, secondCount] = isSlowCountFirst
      ? counts.reverse()
      : counts;
    await manager.postTransaction(firstCount);

    assert.equal(
      (await manager.tryTransaction(secondCount)).body.code,
      'RECOUNT_NEEDED',
    );
    assert.equal(
      (
        await manager.tryTransaction({
          ...secondCount,
          countedQty: firstCount.countedQty,
        })
      ).status,
      201,
    );
  }
});

test('a serial that a count found posts its late way there, and a duplicate of it is still refused', async () => {
  const item = await fixtures.createItem({tracking: 'serial'});
  const bins = [
    await fixtures.createBin(),
    await fixtures.createBin(),
    await fixtures.createBin(),
  ];
  const trySerial = (seconds, fields) =>
    manager.tryTransaction({
      createdAt: getTime(seconds),
      itemId: item.id,
      lotOrSerial: 'S1',
      qty: 1,
      ...fields,
    });
  const addition = {type: 'adjust', reason: 'Found', toBinId: bins[0].id};

  const responses = [
    await trySerial(240, {
      type: 'count',
      binId: bins[2].id,
      expectedQty: 0,
      countedQty: 1,
    }),
    await trySerial(60, addition),
    await trySerial(120, {
      type: 'transfer',
      fromBinId: bins[0].id,
      toBinId: bins[1].id,
    }),
    await trySerial(180, {
      type: 'transfer',
      fromBinId: bins[1].id,
      toBinId: bins[2].id,
    }),
    await trySerial(90, {
      ...addition,
      toBinId: (await fixtures.createBin()).id,
    }),
  ];

  assert.deepEqual(
    responses.map(({status, body}) => body.code ?? status),
    [201, 201, 201, 201, 'SERIAL_IN_STOCK'],
  );
  assert.deepEqual(await fixtures.getBalances(item), {
    [`${bins[2].code}/S1`]: 1,
  });
});
