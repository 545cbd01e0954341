import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createProductionFixtures} from '../../../../../dev/testing/productionFixtures.js';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';

const {manager, fixtures, close} = await createTestBackend();
after(close);

test('a plan cannot be set below the output, and an exceeded plan can stay', async () => {
  const {releaseBom, releaseWorkOrder} = createProductionFixtures(manager);
  const item = await fixtures.createItem();
  await releaseBom(item, [[await fixtures.createItem(), 1]]);
  const {id} = await releaseWorkOrder(item, 5);
  await manager.postTransaction({
    type: 'output',
    refId: id,
    itemId: item.id,
    qty: 6.5,
    excessConfirmed: true,
  });
  const results = [];
  for (const qtyPlanned of [4, 6, 5, 6.5]) {
    const {version} = await manager.get(`/work-orders/${id}`);
    const {status, body} = await manager.request(
      'PATCH',
      `/work-orders/${id}`,
      {version, qtyPlanned},
    );
    results.push(body.code ?? status);
  }
  assert.deepEqual(results, [
    'PLAN_BELOW_OUTPUT',
    'PLAN_BELOW_OUTPUT',
    200,
    200,
  ]);
});
