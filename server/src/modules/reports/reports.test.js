import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {addDays} from '@aisleworks/domain/common/dates.js';
import {sumBy} from 'es-toolkit';
import {assertApiError} from '../../../../dev/testing/assertApiError.js';
import {createDatedFixtures} from '../../../../dev/testing/datedFixtures.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import {REPORTS} from './routes.js';

const backend = await createTestBackend({timeZone: 'UTC'});
after(backend.close);
const {manager, fixtures} = backend;
const {postOnDate, receiveStock, sellStock, listFields} =
  createDatedFixtures(backend);
const getDate = dayCount =>
  addDays(new Date().toISOString().slice(0, 10), dayCount);

const bin = await fixtures.createBin();
const valve = await fixtures.createItem({sku: 'VALVE', category: 'Valves'});
const seal = await fixtures.createItem({sku: 'SEAL'});
const {id: customerId} = await fixtures.createCustomer({name: 'Abbot'});
const {id: otherCustomerId} = await fixtures.createCustomer({name: 'Baker'});
await receiveStock('2025-01-01', valve, bin, {qty: 100, unitCost: 4});
await receiveStock('2025-01-01', seal, bin, {qty: 10, unitCost: 1});
const order = await sellStock('2025-01-06', valve, bin, {
  qty: 50,
  unitPrice: 10,
  discountPct: 20,
  customerId,
  dueDate: '2025-01-06',
});
await sellStock('2025-02-03', valve, bin, {
  qty: 10,
  unitPrice: 5,
  customerId: otherCustomerId,
  dueDate: '2025-02-02',
});
await sellStock('2025-02-03', seal, bin, {
  qty: 10,
  qtyOrdered: 12,
  unitPrice: 3,
  customerId,
  dueDate: '2025-02-05',
});
await postOnDate('2025-02-10', {
  type: 'return',
  refType: 'salesOrder',
  refId: order.id,
  reason: 'Unused',
  itemId: valve.id,
  qty: 5,
});
await fixtures.createSalesOrder([{itemId: seal.id, qtyOrdered: 1}], {
  customerId,
  dueDate: '2025-02-20',
});
const YEAR = 'from=2025-01-01&to=2025-12-31';

test('sales are net of discounts and returns, by month, customer, item and category', async () => {
  const listSales = (query, key) =>
    listFields(`/reports/sales?${YEAR}&${query}`, [
      key,
      'revenue',
      'costOfSales',
      'margin',
      'marginPct',
    ]);
  assert.deepEqual(await listSales('groupBy=month', 'id'), [
    ['2025-01', 400, 200, 200, 50],
    ['2025-02', 40, 30, 10, 25],
  ]);
  assert.deepEqual(await listSales('groupBy=customer', 'name'), [
    ['Abbot', 390, 190, 200, 51.3],
    ['Baker', 50, 40, 10, 20],
  ]);
  assert.deepEqual(await listSales('groupBy=category', 'id'), [
    ['Valves', 410, 220, 190, 46.3],
    ['', 30, 10, 20, 66.7],
  ]);
  assert.deepEqual(
    await listSales(`groupBy=item&customerId=${customerId}`, 'sku'),
    [
      ['VALVE', 360, 180, 180, 50],
      ['SEAL', 30, 10, 20, 66.7],
    ],
  );
});

test('a sales user gets revenue without costs, in rows, totals, sorts and files', async () => {
  const sales = await backend.signIn('sales');
  const path = `/reports/sales?${YEAR}`;
  assert.deepEqual(await sales.get(`${path}&totals=true`), {
    data: [
      {id: '2025-01', revenue: 400},
      {id: '2025-02', revenue: 40},
    ],
    nextCursor: null,
    totals: {count: 2, revenue: 440},
  });
  const columns = JSON.stringify(
    ['revenue', 'costOfSales', 'margin', 'marginPct'].map(name => ({name})),
  );
  assert.match(
    String(await sales.get(`${path}&format=csv&columns=${columns}`)),
    /^400,,,\r$/m,
  );
  await assertApiError(
    sales.request('GET', `${path}&sort=margin`),
    403,
    'FORBIDDEN',
  );
  await assertApiError(
    sales.request('GET', `${path}&allWarehouses=true`),
    403,
    'MANAGER_ONLY',
  );
});

test('an order is on time by its due date, and in full when it needed no backorder', async () => {
  assert.deepEqual(
    await listFields(`/reports/deliveries?${YEAR}`, [
      'id',
      'ratedCount',
      'onTimeCount',
      'inFullCount',
      'onTimeInFullPct',
    ]),
    [
      ['2025-01', 1, 1, 1, 100],
      ['2025-02', 3, 1, 1, 0],
    ],
  );
});

test('turns are the yearly usage over the average of each day’s value', async () => {
  // Valves are worth 400 for 5 days and 200 for 5 days. 200 in 10 days is 7,300 a year.
  for (const groupBy of ['category', 'item']) {
    assert.deepEqual(
      await listFields(
        `/reports/stock-turns?to=2025-01-10&groupBy=${groupBy}`,
        ['averageValue', 'usedValue', 'turns', 'daysOnHand'],
      ),
      [
        [300, 200, 24.3, 15],
        [10, 0, 0, null],
      ],
    );
  }
});

test('stock ages first in first out, and is dead when it has not been used', async () => {
  const item = await fixtures.createItem({sku: 'HOSE'});
  await receiveStock(getDate(-200), item, bin, {qty: 10, unitCost: 2});
  await sellStock(getDate(-100), item, bin, {qty: 4});
  await receiveStock(getDate(-31), item, bin, {qty: 5, unitCost: 2});
  const mistake = await receiveStock(getDate(-3), item, bin, {
    qty: 50,
    unitCost: 2,
  });
  await manager.postTransaction({
    type: 'reversal',
    refId: mistake.id,
    reason: 'Wrong item',
  });

  assert.deepEqual(
    await listFields('/reports/stock-ageing', ['id', 'stockValue']),
    [
      ['31-90', 10],
      ['181-365', 12],
      ['over-365', 180],
    ],
  );
  assert.deepEqual(
    await listFields('/reports/stock-ageing?groupBy=item&age=31-90', [
      'sku',
      'qty',
    ]),
    [['HOSE', 5]],
  );
  assert.deepEqual(
    await listFields('/reports/dead-stock', ['sku', 'idleSince']),
    [['VALVE', '2025-02-03']],
  );
  assert.deepEqual(
    await listFields('/reports/dead-stock?idleDays=100', ['sku', 'stockValue']),
    [
      ['VALVE', 180],
      ['HOSE', 22],
    ],
  );
});

test('supplier performance agrees with the supplier’s page', async () => {
  const item = await fixtures.createItem();
  const {id: supplierId} = await fixtures.createSupplier();
  const receiveLine = (dayCount, dueDayCount, qty) =>
    receiveStock(getDate(dayCount), item, bin, {
      supplierId,
      qty,
      qtyOrdered: 10,
      unitCost: 1,
      dueDate: getDate(dueDayCount),
    });
  await receiveLine(-10, -10, 10);
  await receiveLine(-9, -10, 10);
  const {id: refId} = await receiveLine(-11, -10, 10);
  const {entries} = await manager.get(`/stock-txns/${refId}`);
  await manager.postTransaction({
    type: 'receiptCorrection',
    refId,
    entryId: entries[0].id,
    qty: 6,
    reason: 'Miscounted',
  });
  await receiveLine(-2, 5, 10);
  await receiveLine(-2, 5, 1);
  const mistake = await receiveLine(-12, -10, 10);
  await manager.postTransaction({
    type: 'reversal',
    refId: mistake.id,
    reason: 'Wrong order',
  });

  assert.deepEqual(
    await listFields(
      `/reports/suppliers?supplierId=${supplierId}&to=${getDate(5)}`,
      ['ratedCount', 'onTimePct', 'inFullPct', 'receivedValue'],
    ),
    [[5, 40, 60, 36]],
  );
  assert.equal(
    (await manager.get(`/suppliers/${supplierId}/on-time-rate`)).onTimePct,
    40,
  );
});

test('every grouping of a report pages through rows that add up to the same totals', async () => {
  for (const [name, {groupings, sums}] of Object.entries(REPORTS)) {
    const path = `/reports/${name}?from=2025-01-01`;
    const {totals} = await manager.get(`${path}&totals=true`);
    for (const groupBy of Object.keys(groupings)) {
      const rows = [];
      let page;
      do {
        page = await manager.get(
          `${path}&groupBy=${groupBy}&limit=2&totals=true&cursor=${page?.nextCursor ?? ''}`,
        );
        rows.push(...page.data);
      } while (page.nextCursor);
      for (const sum of sums) {
        const difference = sumBy(rows, row => row[sum]) - totals[sum];
        // Averages are rounded per row.
        assert.ok(
          Math.abs(difference) < 0.001,
          `${name} by ${groupBy}: ${sum} differs by ${difference}`,
        );
      }
    }
  }
});
