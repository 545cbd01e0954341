import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {mapValues} from 'es-toolkit';
import {assertApiError} from '../../../../dev/testing/assertApiError.js';
import {createRentalFixtures} from '../../../../dev/testing/rentalFixtures.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const backend = await createTestBackend({timeZone: 'America/Chicago'});
after(backend.close);
const {db, manager, fixtures} = backend;
const item = await fixtures.createItem({sku: 'BOLT', name: '=Bolt'});
const bin = await fixtures.createBin();

async function postBackdated(timestamp, transaction) {
  const {id} = await manager.postTransaction(transaction);
  const postedAt = new Date(timestamp);
  await db('stock_txns').where({id}).update({occurredAt: postedAt, postedAt});
  await db('ledger_entries')
    .where({txnId: id})
    .update({occurredAt: postedAt, postedAt});
  return id;
}

async function receiveStock(timestamp, qty, unitCost) {
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: qty, unitCost},
  ]);
  return postBackdated(timestamp, {
    type: 'receipt',
    refId: order.id,
    itemId: item.id,
    toBinId: bin.id,
    qty,
  });
}

// 9 March 2025 has 23 hours in Chicago: from 06:00 UTC until 05:00 UTC on 10 March.
await receiveStock('2025-03-09T05:59:59.999Z', 10, 1.1);
const firstReceiptId = await receiveStock('2025-03-09T06:00:00Z', 10, 2.2);
await postBackdated('2025-03-09T12:00:00Z', {
  type: 'adjust',
  reason: 'Damaged',
  itemId: item.id,
  fromBinId: bin.id,
  qty: 4,
});
const lastReceiptId = await receiveStock('2025-03-10T04:59:59.999Z', 1, 0.3333);
const reversedId = await receiveStock('2025-03-10T05:00:00Z', 5, 7);
await postBackdated('2025-03-11T12:00:00Z', {
  type: 'reversal',
  refId: reversedId,
  reason: 'Wrong order',
});

test('a period starts and ends at midnight in the warehouse’s time zone', async () => {
  const period = 'from=2025-03-09&to=2025-03-09';
  assert.deepEqual(await manager.get(`/valuation/totals?${period}`), {
    openingValue: 11,
    inValue: 22.3333,
    outValue: 6.6,
    closingValue: 26.7333,
  });
  const csv = await manager.get(`/exports/valuation?${period}`);
  assert.deepEqual(csv.toString().trim().split('\r\n'), [
    'sku,itemName,uom,openingQty,inQty,outQty,closingQty,openingValue,inValue,outValue,closingValue',
    `BOLT,"'=Bolt",${item.uom},10,11,4,17,11,22.3333,6.6,26.7333`,
  ]);
});

test('each day counts the receipts of its list, without reversed ones', async () => {
  const {days} = await manager.get('/overview/activity?to=2025-03-10');
  assert.deepEqual(
    days.map(day => day.receiptCount),
    [0, 2, 1, 0, 0, 0, 0],
  );
  const {data} = await manager.get(
    `/overview/transactions?type=receipt&date=${days[1].date}`,
  );
  assert.deepEqual(
    data.map(({id}) => id),
    [lastReceiptId, firstReceiptId],
  );
});

test('a rental unit that is out stays in the stock value', async () => {
  const rentals = createRentalFixtures(backend);
  const unit = await rentals.createUnit('R-1', {
    item: await fixtures.createItem({tracking: 'serial', unitCost: 100}),
  });
  await manager.postTransaction(
    rentals.buildCheckOut(unit, await fixtures.createCustomer()),
  );
  assert.deepEqual(await manager.get('/overview/stock-value'), {
    stockValue: 126.7333,
    itemCount: 2,
  });
});

async function assertPeriodsBalance() {
  const dates = [
    '1900-01-01',
    '2025-03-08',
    '2025-03-10',
    '2025-03-11',
    '2999-12-31',
  ];
  for (const [index, from] of dates.entries()) {
    for (const to of dates.slice(index)) {
      const period = `from=${from}&to=${to}`;
      const rows = [];
      let cursor = '';
      do {
        const page = await manager.get(
          `/valuation?${period}&limit=1&cursor=${cursor}`,
        );
        rows.push(...page.data);
        cursor = page.nextCursor;
      } while (cursor);
      const totals = await manager.get(`/valuation/totals?${period}`);
      assert.deepEqual(
        mapValues(totals, (value, field) =>
          sumDecimals(rows, row => row[field]),
        ),
        totals,
      );
      for (const row of rows) {
        assert.equal(
          sumDecimals([row.openingValue, row.inValue, -row.outValue], Number),
          row.closingValue,
        );
        assert.equal(row.openingQty + row.inQty - row.outQty, row.closingQty);
      }
    }
  }
}

test(
  'opening plus movements equals closing, and items add up to the totals',
  assertPeriodsBalance,
);

test('a reversed receipt lowers what came in, and is not shown as going out', async () => {
  assert.deepEqual(
    await manager.get('/valuation/totals?from=2025-03-11&to=2025-03-11'),
    {openingValue: 61.7333, inValue: -35, outValue: 0, closingValue: 26.7333},
  );
});

test('a period that ends before it starts is refused', async () => {
  await assertApiError(
    manager.request('GET', '/valuation?from=2025-03-02&to=2025-03-01'),
    422,
    'INVALID_VALUES',
  );
});
