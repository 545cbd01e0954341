import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createDatedFixtures} from '../../../../dev/testing/datedFixtures.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
after(backend.close);
const {manager, fixtures} = backend;
const {receiveStock, sellStock} = createDatedFixtures(backend);
const bin = await fixtures.createBin();
const reason = 'Typo';

const getAverageCost = async ({id}) =>
  (await manager.get(`/items/${id}`)).averageCost;

async function correctCost({refId}, unitCost) {
  const [line] = (await manager.get(`/purchase-orders/${refId}/receipt-lines`))
    .data;
  await manager.postTransaction({
    type: 'receiptCorrection',
    refId: line.txnId,
    entryId: line.id,
    unitCost,
    reason,
  });
}

for (const [name, repairCost] of Object.entries({
  correction: receipt => correctCost(receipt, 10),
  reversal: ({id}) =>
    manager.postTransaction({type: 'reversal', refId: id, reason}),
  revaluation: (receipt, {id}) =>
    manager.postTransaction({
      type: 'revaluation',
      itemId: id,
      unitCost: 10,
      reason,
    }),
})) {
  test(`a shipment that arrives after a ${name} does not take the mistaken cost`, async () => {
    const item = await fixtures.createItem();
    await receiveStock('2025-01-01', item, bin, {qty: 10, unitCost: 10});
    const receipt = await receiveStock('2025-01-02', item, bin, {
      qty: 10,
      unitCost: 100,
    });
    await repairCost(receipt, item);

    await sellStock('2025-01-03', item, bin, {qty: 5});

    assert.equal(await getAverageCost(item), 10);
  });
}

test('a correction leaves the cost of a late shipment that predates the receipt', async () => {
  const item = await fixtures.createItem();
  await receiveStock('2025-01-01', item, bin, {qty: 10, unitCost: 10});
  const receipt = await receiveStock('2025-01-03', item, bin, {
    qty: 5,
    unitCost: 31,
  });
  await sellStock('2025-01-02', item, bin, {qty: 5});

  await correctCost(receipt, 30);

  assert.equal(await getAverageCost(item), (5 * 10 + 5 * 30) / 10);
});
