import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createProductionFixtures} from '../../../../dev/testing/productionFixtures.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
const {manager, fixtures, db} = backend;
after(backend.close);

const {draftBom, releaseBom, releaseWorkOrder} =
  createProductionFixtures(manager);
const item = await fixtures.createItem({tracking: 'serial'});
const bin = await fixtures.createBin();
await releaseBom(item, [[await fixtures.createItem(), 0.5]]);

async function shipSerial(lotOrSerial) {
  await fixtures.addStock(item, bin, 1, {lotOrSerial});
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 1},
  ]);
  return fixtures.shipOrder(order, [
    {itemId: item.id, lotOrSerial, fromBinId: bin.id, qty: 1},
  ]);
}

test('a serial that a customer holds enters stock with a confirmation, or else with an exception', async () => {
  const purchaseOrder = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 9},
  ]);
  const workOrder = await releaseWorkOrder(item, 9);
  for (const fields of [
    {type: 'receipt', refId: purchaseOrder.id},
    {type: 'output', refId: workOrder.id},
    {type: 'adjust', reason: 'Found'},
  ]) {
    for (const [shippedSerialsConfirmed, expectedResult] of [
      [false, [409, 'SERIAL_WITH_CUSTOMER', []]],
      [true, [201, undefined, []]],
      [undefined, [201, undefined, ['shippedSerial']]],
    ]) {
      const lotOrSerial = `${fields.type}-${shippedSerialsConfirmed}`;
      await shipSerial(lotOrSerial);
      const {status, body} = await manager.tryTransaction({
        ...fields,
        shippedSerialsConfirmed,
        itemId: item.id,
        lotOrSerial,
        toBinId: bin.id,
        qty: 1,
      });
      const kinds = await db('stock_exceptions')
        .where({lotOrSerial})
        .pluck('kind');
      assert.deepEqual([status, body.code, kinds], expectedResult, lotOrSerial);
    }
  }
});

test('the lookup names the order of a shipped serial until it is returned', async () => {
  const order = await shipSerial('SN-1');
  const production = await backend.signIn('production');
  const lookUpSerials = async () =>
    (await production.post('/serials/lookup', {serials: ['sn-1', 'SN-2']}))
      .data;
  const serial = {itemId: item.id, lotOrSerial: 'SN-1'};
  assert.deepEqual(await lookUpSerials(), [
    {...serial, orderNumber: order.number},
  ]);
  await manager.postTransaction({
    type: 'return',
    refType: 'salesOrder',
    refId: order.id,
    ...serial,
    qty: 1,
  });
  assert.deepEqual(await lookUpSerials(), [{...serial, orderNumber: null}]);
});

test('a BOM takes no fraction of a serial item', async () => {
  await assert.rejects(
    draftBom(await fixtures.createItem(), [[item, 1.5]]),
    /422.*FRACTIONAL_SERIAL_QUANTITY/,
  );
});
