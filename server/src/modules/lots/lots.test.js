import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const backend = await createTestBackend({timeZone: 'Asia/Qatar'});
const {manager, fixtures} = backend;
after(backend.close);

const bin = await fixtures.createBin();

async function createLot(lotOrSerial, expiryDate) {
  const item = await fixtures.createItem({tracking: 'lot'});
  await fixtures.addStock(item, bin, 5, {lotOrSerial, expiryDate});
  return {itemId: item.id, lotOrSerial};
}

/** Packs an order for the lot and returns its shipment transaction. */
async function packLot(lot) {
  const order = await fixtures.createSalesOrder([
    {itemId: lot.itemId, qtyOrdered: 2},
  ]);
  await fixtures.pickAndPack(order, [{...lot, fromBinId: bin.id, qty: 2}]);
  return {type: 'shipment', refId: order.id, carrier: 'UPS'};
}

test('a hold stops a packed lot until it is lifted, and records who placed it and why', async () => {
  const lot = await createLot('HELD-1');
  const shipment = await packLot(lot);
  const operator = await backend.signIn('operator');
  assert.equal(
    (await operator.request('POST', '/lots/hold', {...lot, reason: 'Odour'}))
      .status,
    403,
  );
  await manager.post('/lots/hold', {...lot, reason: 'Odour'});
  await manager.post('/lots/hold', {...lot, reason: 'Repeated request'});
  const {data: heldLots} = await manager.get('/lots?filter=held&search=held-1');
  assert.deepEqual(
    heldLots.map(({holdReason, heldByName}) => [holdReason, heldByName]),
    [['Odour', manager.user.name]],
  );
  assert.equal((await manager.get('/work-counts')).heldLots, 1);
  assert.equal((await operator.tryTransaction(shipment)).body.code, 'LOT_HELD');

  await manager.post('/lots/release', {...lot, reason: 'Lab result is fine'});
  await operator.postTransaction(shipment);
  const {data: history} = await manager.get(
    `/lots/history?${new URLSearchParams(lot)}`,
  );
  assert.deepEqual(
    history.slice(0, 3).map(({type, reason}) => [type, reason]),
    [
      ['shipment', undefined],
      ['release', 'Lab result is fine'],
      ['hold', 'Odour'],
    ],
  );
});

test("a packed lot ships on its expiry date, and not after midnight in the warehouse's zone", async context => {
  context.mock.timers.enable({
    apis: ['Date'],
    now: Date.parse('2020-03-30T20:59:00Z'),
  });
  const lot = await createLot('OLD-1', '2020-03-30');
  const shipments = [await packLot(lot), await packLot(lot)];
  await manager.postTransaction(shipments[0]);
  context.mock.timers.tick(60_000);
  assert.equal(
    (await manager.tryTransaction(shipments[1])).body.code,
    'LOT_EXPIRED',
  );
});

test('the expiring list has stocked lots up to 30 days ahead, earliest first, across pages', async context => {
  context.mock.timers.enable({
    apis: ['Date'],
    now: Date.parse('2019-01-01T12:00:00Z'),
  });
  await createLot('DAY-31', '2019-02-01');
  await createLot('DAY-30', '2019-01-31');
  await createLot('EXPIRED', '2018-12-31');
  const usedLot = await createLot('USED', '2019-01-02');
  await manager.postTransaction({
    type: 'adjust',
    reason: 'Spilled',
    ...usedLot,
    fromBinId: bin.id,
    qty: 5,
  });
  const firstPage = await manager.get('/lots?filter=expiring&limit=1');
  const lastPage = await manager.get(
    `/lots?filter=expiring&cursor=${firstPage.nextCursor}`,
  );
  assert.deepEqual(
    [...firstPage.data, ...lastPage.data].map(lot => lot.lotOrSerial),
    ['EXPIRED', 'DAY-30'],
  );
});
