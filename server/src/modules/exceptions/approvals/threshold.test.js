import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertApiError} from '../../../../../dev/testing/assertApiError.js';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';
import TestDevice from '../../../../../dev/testing/TestDevice.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
const operator = await backend.signIn('operator');
after(backend.close);

const getPastTime = minutes =>
  new Date(Date.now() - minutes * 60_000).toISOString();
const getStatus = async ({id}) =>
  (await manager.get(`/stock-txns/${id}`)).status;
const listOpenKinds = async ({id}) =>
  (await manager.get('/stock-exceptions')).data
    .filter(({txnId}) => txnId === id)
    .map(({kind}) => kind);

/** Returns a bin with 960 of an item at 2.50. */
async function createScenario() {
  const item = await fixtures.createItem({unitCost: 2.5});
  const bin = await fixtures.createBin();
  await fixtures.addStock(item, bin, 960, {createdAt: getPastTime(120)});
  const buildLine = countedQty => ({
    itemId: item.id,
    binId: bin.id,
    expectedQty: 960,
    countedQty,
  });
  return {
    item,
    bin,
    buildLine,
    getOnHand: () => fixtures.getOnHand(item),
    buildCount: (countedQty, createdAt) => ({
      type: 'count',
      createdAt,
      lines: [buildLine(countedQty)],
    }),
    buildRemoval: (qty, createdAt) => ({
      type: 'adjust',
      reason: 'Any text',
      createdAt,
      itemId: item.id,
      fromBinId: bin.id,
      qty,
    }),
  };
}

test('only a value above the threshold waits, and only for a user who cannot approve', async () => {
  const {item, bin, getOnHand, buildRemoval} = await createScenario();
  const getHttpStatus = async (client, input) =>
    (await client.tryTransaction(input)).status;

  assert.equal(await getHttpStatus(operator, buildRemoval(200)), 201);
  assert.equal(await getHttpStatus(operator, buildRemoval(201)), 202);
  assert.equal(await getHttpStatus(manager, buildRemoval(201)), 201);
  assert.equal(await getOnHand(), 559);

  const otherItem = await fixtures.createItem({unitCost: 300});
  const lines = [
    {itemId: item.id, fromBinId: bin.id, qty: 120},
    {itemId: otherItem.id, toBinId: bin.id, qty: 1},
  ];
  assert.equal(
    await getHttpStatus(operator, {type: 'adjust', reason: 'Swap', lines}),
    202,
  );

  const url = `/warehouses/${backend.warehouseId}`;
  const {version} = await manager.patch(url, {
    version: (await manager.get(url)).version,
    approvalThreshold: 600,
  });
  assert.equal(
    await getHttpStatus(operator, {type: 'adjust', reason: 'Swap', lines}),
    201,
  );
  await manager.patch(url, {version, approvalThreshold: 500});
});

test('an approval posts the variance at the count’s time, after later and late-arriving movements', async () => {
  const {getOnHand, buildCount, buildRemoval} = await createScenario();
  const count = await operator.postTransaction(buildCount(96, getPastTime(30)));
  await manager.postTransaction(buildRemoval(10, getPastTime(20)));
  await manager.postTransaction(buildRemoval(60, getPastTime(40)));

  const {
    lines: [line],
    valueChange,
  } = await manager.get(`/stock-txns/${count.id}/preview`);
  assert.deepEqual(
    [line.recordedQty, line.qtyChange, line.currentQty, valueChange],
    [900, -804, 890, -2010],
  );
  assert.equal(await getOnHand(), 890);

  await manager.post(`/stock-txns/${count.id}/approve`);
  assert.equal(await getOnHand(), 86);
  assert.deepEqual(await listOpenKinds(count), []);
});

test('a movement right after a waiting count does not spoil it, whatever its clock said', async () => {
  for (const createdAt of [undefined, getPastTime(-60)]) {
    const {getOnHand, buildCount, buildRemoval} = await createScenario();
    const count = await operator.postTransaction(buildCount(96, createdAt));
    await manager.postTransaction(buildRemoval(10));
    await manager.post(`/stock-txns/${count.id}/approve`);

    assert.equal(await getOnHand(), 86);
    assert.deepEqual(await listOpenKinds(count), []);
  }
});

test('an approved count asks for a recount when a late movement may be part of it', async () => {
  const {buildCount, buildRemoval} = await createScenario();
  const count = await operator.postTransaction(buildCount(96, getPastTime(30)));
  await manager.postTransaction(buildRemoval(10, count.createdAt));
  await manager.post(`/stock-txns/${count.id}/approve`);

  assert.deepEqual(await listOpenKinds(count), ['recount']);
});

test('a count that later movements disprove cannot be approved, and once declined is not the bin’s last count', async () => {
  const {bin, buildCount, buildRemoval} = await createScenario();
  const count = await operator.postTransaction(buildCount(96, getPastTime(30)));
  await manager.postTransaction(buildRemoval(100));

  assert.equal(
    (await manager.get(`/stock-txns/${count.id}/preview`)).refusal.code,
    'RECOUNT_NEEDED',
  );
  await assertApiError(
    manager.request('POST', `/stock-txns/${count.id}/approve`),
    409,
    'RECOUNT_NEEDED',
  );
  assert.equal(
    (await manager.get(`/bins/${bin.id}`)).countedAt,
    count.occurredAt,
  );

  await manager.post(`/stock-txns/${count.id}/decline`);
  assert.equal((await manager.get(`/bins/${bin.id}`)).countedAt, null);
});

test('a newer count supersedes a waiting one, in either order of arrival', async () => {
  for (const ages of [
    [30, 20],
    [20, 30],
  ]) {
    const {buildCount} = await createScenario();
    const countsByAge = {};
    for (const minutes of ages) {
      countsByAge[minutes] = await operator.postTransaction(
        buildCount(minutes, getPastTime(minutes)),
      );
    }

    assert.deepEqual(
      [await getStatus(countsByAge[30]), await getStatus(countsByAge[20])],
      ['superseded', 'held'],
    );
    assert.deepEqual(await listOpenKinds(countsByAge[30]), []);
    await assertApiError(
      manager.request('POST', `/stock-txns/${countsByAge[30].id}/approve`),
      409,
      'ALREADY_DECIDED',
    );
  }
});

test('a waiting count stays until each of its differences is counted again', async () => {
  const [first, second] = [await createScenario(), await createScenario()];
  const count = await operator.postTransaction({
    type: 'count',
    createdAt: getPastTime(30),
    lines: [first.buildLine(96), second.buildLine(950)],
  });

  await operator.postTransaction(first.buildCount(960));
  assert.equal(
    (await manager.get(`/stock-txns/${count.id}/preview`)).valueChange,
    -25,
  );

  await operator.postTransaction(second.buildCount(955));
  assert.deepEqual(
    [await getStatus(count), await first.getOnHand(), await second.getOnHand()],
    ['superseded', 960, 955],
  );
});

test('a device stops showing a count that waits, and drops it once it is superseded', async () => {
  const {item, bin, buildCount} = await createScenario();
  const device = new TestDevice(
    await backend.app.listen({host: '127.0.0.1', port: 0}),
  );
  await device.restartApp();
  await device.signIn(operator);
  device.setOffline(true);
  await device.confirmTransaction(buildCount(96));
  assert.equal(device.getQty(item, bin), 96);

  device.setOffline(false);
  await device.runSync();
  assert.deepEqual(
    [device.getQty(item, bin), device.openEntries[0].syncState],
    [960, 'awaitingApproval'],
  );

  await device.confirmTransaction(buildCount(959));
  await device.runSync();
  assert.deepEqual([device.getQty(item, bin), device.openEntries], [959, []]);
});
