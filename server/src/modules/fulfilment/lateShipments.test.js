import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import TestDevice from '../../../../dev/testing/TestDevice.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
const serverUrl = await backend.app.listen({host: '127.0.0.1', port: 0});
after(backend.close);

/** Returns an order for one unit of lot A or B, and the `transactions` that pick, pack and ship lot B. */
async function createOrderWithTwoLots() {
  const item = await fixtures.createItem({tracking: 'lot'});
  const bin = await fixtures.createBin();
  for (const lotOrSerial of ['A', 'B']) {
    await fixtures.addStock(item, bin, 5, {lotOrSerial});
  }
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 1},
  ]);
  const buildLines = lotOrSerial => [
    {itemId: item.id, lotOrSerial, fromBinId: bin.id, qty: 1},
  ];
  const stage = {lines: buildLines('B'), completesStage: true};
  return {
    transactions: [
      {type: 'pick', ...stage},
      {type: 'pack', ...stage, carton: {id: randomUUID(), weightKg: 1}},
      {type: 'shipment', carrier: 'UPS'},
    ].map(fields => ({id: randomUUID(), refId: order.id, ...fields})),
    packLot: lotOrSerial =>
      fixtures.pickAndPack(order, buildLines(lotOrSerial)),
    listShippedLots: () =>
      backend
        .db('ledger_entries')
        .where({refId: order.id, category: 'sale'})
        .pluck('lotOrSerial'),
  };
}

test('an offline shipment posts only when the order is packed with the goods that its device showed', async () => {
  for (const [packedLot, expectedCode, expectedLots] of [
    ['A', 'PACKED_STOCK_CHANGED', []],
    ['B', undefined, ['B']],
  ]) {
    const {transactions, packLot, listShippedLots} =
      await createOrderWithTwoLots();
    const session = await backend.signIn('operator');
    const device = await (
      await new TestDevice(serverUrl).restartApp()
    ).signIn(session);
    for (const transaction of transactions) {
      await device.confirmTransaction(transaction);
    }
    const shipment = device.openEntries.at(-1).transaction;

    await packLot(packedLot);
    await device.runSync();
    // The shipment is sent alone once its pick and pack are discarded.
    const {body} = await session.tryTransaction(shipment);

    assert.deepEqual(
      [body.code, await listShippedLots()],
      [expectedCode, expectedLots],
    );
  }
});

test('a shipment without stockDigest waits for a refused pick in its batch', async () => {
  const {transactions, packLot, listShippedLots} =
    await createOrderWithTwoLots();
  await packLot('A');

  const {results} = await manager.post('/stock-txns/batch', {transactions});

  assert.deepEqual(
    [results.map(({status}) => status), await listShippedLots()],
    [[409, 424, 424], []],
  );
});
