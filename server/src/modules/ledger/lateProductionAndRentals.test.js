import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createProductionFixtures} from '../../../../dev/testing/productionFixtures.js';
import {createRentalFixtures} from '../../../../dev/testing/rentalFixtures.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import TestDevice from '../../../../dev/testing/TestDevice.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
const {releaseBom, releaseWorkOrder} = createProductionFixtures(manager);
const {createUnit, buildCheckOut, buildCheckIn} = createRentalFixtures(backend);
const device = await new TestDevice(
  await backend.app.listen({host: '127.0.0.1', port: 0}),
).restartApp();
await device.signIn(await backend.signIn('manager'));
after(backend.close);

for (const [decision, applyDecision, expectedStatus, expectedOutputQty] of [
  [
    'completed',
    ({id, itemId}) =>
      manager.postTransaction({
        type: 'output',
        refId: id,
        itemId,
        qty: 1,
        completesStage: true,
      }),
    'completed',
    3,
  ],
  [
    'unreleased',
    ({id}) => manager.post(`/work-orders/${id}/unrelease`),
    'in_progress',
    2,
  ],
]) {
  test(`issues and output post with their cost on a work order that was ${decision} meanwhile`, async () => {
    const [product, component, bin] = [
      await fixtures.createItem(),
      await fixtures.createItem(),
      await fixtures.createBin(),
    ];
    await fixtures.addStock(component, bin, 10, {unitCost: 3});
    await releaseBom(product, [[component, 2]]);
    const order = await releaseWorkOrder(product, 5);
    await device.runSync();
    await device.confirmTransaction({
      type: 'issue',
      refId: order.id,
      itemId: component.id,
      fromBinId: bin.id,
      qty: 4,
    });
    await device.confirmTransaction({
      type: 'output',
      refId: order.id,
      itemId: product.id,
      qty: 2,
    });
    await applyDecision(order);

    await device.runSync();

    const {status} = await manager.get(`/work-orders/${order.id}`);
    const {onHand, averageCost} = await manager.get(`/items/${product.id}`);
    const {data: exceptions} = await manager.get(
      `/stock-exceptions?refId=${order.id}`,
    );
    assert.deepEqual(
      [
        status,
        await fixtures.getOnHand(component),
        onHand,
        onHand * averageCost,
        exceptions.map(({kind}) => kind),
      ],
      [expectedStatus, 6, expectedOutputQty, 12, ['lateWork']],
    );
  });
}

test('a late move or rental of a unit leaves it where a later check-in put it', async () => {
  const unit = await createUnit('GEN-1');
  const [customer, earlierBin, finalBin] = [
    await fixtures.createCustomer(),
    await fixtures.createBin(),
    await fixtures.createBin(),
  ];
  await device.runSync();
  await device.confirmTransaction({
    type: 'transfer',
    itemId: unit.itemId,
    lotOrSerial: unit.serial,
    qty: 1,
    fromBinId: unit.bin.id,
    toBinId: earlierBin.id,
  });
  await device.confirmTransaction(buildCheckOut(unit, customer));
  await device.confirmTransaction(buildCheckIn(unit, {toBinId: earlierBin.id}));
  await manager.postTransaction(buildCheckOut(unit, customer));
  await manager.postTransaction(buildCheckIn(unit, {toBinId: finalBin.id}));

  await device.runSync();

  assert.deepEqual(
    [device.openEntries, await fixtures.getBalances(unit.item)],
    [[], {[`${finalBin.code}/GEN-1`]: 1}],
  );
});

test('a check-in applies to its discarded check-out after a manager has posted that', async () => {
  const unit = await createUnit('GEN-DISCARDED');
  const checkoutId = crypto.randomUUID();
  await manager.post(
    '/discarded-stock-txns',
    buildCheckOut(unit, await fixtures.createCustomer(), {id: checkoutId}),
  );
  const {id} = (await manager.get('/stock-exceptions')).data.find(
    ({txnId}) => txnId === checkoutId,
  );
  await manager.post(`/stock-exceptions/${id}/resolve`, {action: 'post'});

  await manager.postTransaction(buildCheckIn(unit, {checkoutId}));

  assert.deepEqual(await fixtures.getBalances(unit.item), {
    [`${unit.bin.code}/GEN-DISCARDED`]: 1,
  });
});
