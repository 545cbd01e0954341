import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const backend = await createTestBackend({timeZone: 'UTC'});
const {manager, fixtures} = backend;
after(backend.close);

const getTimestamp = dayOffset =>
  new Date(Date.now() + dayOffset * 86_400_000).toISOString();

/** Picks, packs and ships a lot, and returns the three result codes. Without `syncDayOffset` there is no replica position. */
async function shipLot({expiryDayOffset, deviceDayOffset, syncDayOffset}) {
  const item = await fixtures.createItem({tracking: 'lot'});
  const bin = await fixtures.createBin();
  await fixtures.addStock(item, bin, 1, {
    lotOrSerial: 'L1',
    expiryDate: getDateInZone(getTimestamp(expiryDayOffset), 'UTC'),
  });
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 1},
  ]);
  const {position} = await manager.get('/sync');
  const replicaPosition =
    syncDayOffset === undefined
      ? undefined
      : {
          ...position,
          deviceId: crypto.randomUUID(),
          time: getTimestamp(syncDayOffset),
        };
  const stage = {
    lines: [{itemId: item.id, fromBinId: bin.id, lotOrSerial: 'L1', qty: 1}],
    completesStage: true,
  };
  const transactions = [
    {type: 'pick', ...stage},
    {type: 'pack', ...stage, carton: {id: crypto.randomUUID(), weightKg: 1}},
    {type: 'shipment', carrier: 'UPS'},
  ].map(fields => ({
    id: crypto.randomUUID(),
    refId: order.id,
    createdAt: getTimestamp(deviceDayOffset),
    replicaPosition,

    ...fields,
  }));
  const {results} = await manager.post('/stock-txns/batch', {transactions});
  return results.map(({status, code}) => code ?? status);
}

test('a lot shipped offline before it expired posts after it has expired', async () => {
  assert.deepEqual(
    await shipLot({
      expiryDayOffset: -2,
      deviceDayOffset: -3,
      syncDayOffset: -4,
    }),
    [201, 201, 201],
  );
});

test('a time before the last sync, or without one, does not make an expired lot usable', async () => {
  for (const syncDayOffset of [0, undefined]) {
    const [pickResult] = await shipLot({
      expiryDayOffset: -3,
      deviceDayOffset: -5,
      syncDayOffset,
    });
    assert.equal(pickResult, 'LOT_EXPIRED');
  }
});

test('a device clock that is ahead does not expire a lot', async () => {
  assert.deepEqual(
    await shipLot({expiryDayOffset: 2, deviceDayOffset: 4, syncDayOffset: 0}),
    [201, 201, 201],
  );
});
