import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {addDays} from '@aisleworks/domain/common/dates.js';
import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {
  createUnitFilterParams,
  createUnitFilters,
  getHandoverNumber,
} from '@aisleworks/domain/features/rentals/units.js';
import {mapValues} from 'es-toolkit';
import {get} from 'es-toolkit/compat';
import {loadDemoCompany} from '../../dev/demo/loadDemoCompany.js';
import {RECEIVER_ENVIRONMENT} from '../../dev/fakes/webhookReceiver.js';
import {createTestBackend} from '../../dev/testing/testBackend.js';
import {up as addListColumns} from '../migrations/142_list_columns.js';
import {verifyLedger} from './modules/ledger/queries/verifyLedger.js';
import {loadWarehouseScope} from './modules/warehouses/scope.js';

const backend = await createTestBackend({environment: RECEIVER_ENVIRONMENT});
const {manager, fixtures, db} = backend;
after(backend.close);
await loadDemoCompany(backend);

// Category Gauges: G-1 has 7 + 3 at 2.00, after a move of 3, and G-2 has 5 at 10.00. Another warehouse has 100 of G-2.
const category = 'Gauges';
const gauge = await fixtures.createItem({
  sku: 'G-1',
  name: 'Manometer',
  category,
  unitCost: 2,
  reorderPoint: 14,
});
const sensor = await fixtures.createItem({
  sku: 'G-2',
  category,
  unitCost: 10,
  reorderPoint: 30,
});
const [firstBin, secondBin] = await Promise.all(
  ['Z-9', 'Z-10'].map(code => fixtures.createBin({code})),
);
const otherBin = await fixtures.createBin({
  warehouseId: (await fixtures.createWarehouse({timeZone: 'America/Chicago'}))
    .id,
});
await fixtures.addStock(gauge, firstBin, 10);
await fixtures.addStock(sensor, secondBin, 5);
await fixtures.addStock(sensor, otherBin, 100);
const operator = await backend.signIn('operator');
await operator.postTransaction({
  type: 'transfer',
  itemId: gauge.id,
  fromBinId: firstBin.id,
  toBinId: secondBin.id,
  qty: 3,
});

const {today} = await loadWarehouseScope(db, manager.user);
const REQUIRED_PARAMS = {
  '/valuation': {from: today, to: today},
  '/overview/transactions': {type: 'receipt', date: today},
};

const getPage = (path, params) =>
  manager.get(
    `${path}?${new URLSearchParams({...REQUIRED_PARAMS[path], ...params})}`,
  );

async function listRows(path, params) {
  const {data, nextCursor: cursor} = await getPage(path, params);
  return cursor
    ? [...data, ...(await listRows(path, {...params, cursor}))]
    : data;
}

async function listValues(path, params, ...fields) {
  return (await listRows(path, params)).map(row =>
    fields.map(field => row[field]).join(' '),
  );
}

const {paths} = await backend.anonymous.get('/openapi.json');
const sortedLists = Object.entries(paths)
  .map(([url, {get: operation}]) => ({
    path: url.replace('/api', ''),
    sorts: operation?.parameters?.find(({name}) => name === 'sort')?.schema
      .enum,
  }))
  .filter(({sorts}) => sorts);

/** These follow a declared or natural order, in which equal values must still be adjacent. */
const UNCOLLATED_FIELDS = [
  'status',
  'state',
  'stage',
  'role',
  'kind',
  'tracking',
  'code',
  'binCode',
];

function assertSorted(rows, sort) {
  const field = sort.replace('-', '');
  const values = rows.map(row => get(row, field) ?? null);
  const presentValues = values.filter(value => value !== null);
  const sign = sort === field ? 1 : -1;
  const compareValues = UNCOLLATED_FIELDS.includes(field)
    ? (left, right) => values.indexOf(left) - values.indexOf(right)
    : (left, right) =>
        sign *
        (typeof left === 'string'
          ? left.localeCompare(right, 'en')
          : left - right);
  assert.ok(
    rows.every(row => field.split('.')[0] in row),
    `${field} is not a field`,
  );
  assert.deepEqual(
    values.slice(0, presentValues.length),
    presentValues.toSorted(compareValues),
    sort,
  );
}

for (const {path, sorts} of sortedLists) {
  test(`${path} pages through every row in each sort, and totals and exports them`, async () => {
    const {data: rows, totals} = await getPage(path, {
      limit: 1000,
      totals: true,
    });
    const listTexts = records => records.map(row => JSON.stringify(row)).sort();
    const limit = Math.ceil(rows.length / 3) || 1;
    await Promise.all(
      sorts.map(async sort => {
        const sortedRows = await listRows(path, {sort, limit});
        assert.deepEqual(listTexts(sortedRows), listTexts(rows), sort);
        assertSorted(sortedRows, sort);
      }),
    );
    assert.deepEqual(
      totals,
      mapValues(totals, (total, field) =>
        field === 'count'
          ? rows.length
          : sumDecimals(rows, row =>
              row.kind === 'creditNote' ? -row[field] : row[field],
            ),
      ),
    );
    const columns = JSON.stringify([{name: sorts[0]}, {name: 'id'}]);
    const file = String(await getPage(path, {format: 'csv', columns}));
    assert.equal(file.split('\r\n').length, rows.length + 2);
  });
}

test('items filter by category, and sort and total the stock of one warehouse', async () => {
  assert.deepEqual(
    await listValues('/items', {category, sort: '-onHand'}, 'sku', 'onHand'),
    ['G-1 10', 'G-2 5'],
  );
  assert.deepEqual((await getPage('/items', {category, totals: true})).totals, {
    count: 2,
    onHand: 15,
  });
  assert.deepEqual(
    await listValues('/item-categories', {search: 'gau', limit: 1}, 'name'),
    [category],
  );
});

test('items without stock sort first in a warehouse that was created before, with or after them', async () => {
  const [warehouse] = await Promise.all([
    fixtures.createWarehouse(),
    fixtures.createItem(),
  ]);
  const item = await fixtures.createItem();
  const warehouseId = warehouse.id;
  await fixtures.addStock(item, await fixtures.createBin({warehouseId}), 0.5);
  const {count} = (await getPage('/items', {totals: true})).totals;

  assert.deepEqual(
    await listValues(
      '/items',
      {warehouseId, sort: 'onHand', limit: 20},
      'onHand',
    ),
    [...Array(count - 1).fill('0'), '0.5'],
  );
});

test('verify-ledger reports a wrong and a missing stock total', async () => {
  const key = {itemId: gauge.id, warehouseId: firstBin.warehouseId};
  const difference = {invariant: 'totalEqualsBalances', ...key, balanceQty: 10};
  await db('stock_totals').where(key).update({qty: 9});
  assert.deepEqual((await verifyLedger(db)).differences, [
    {...difference, totalQty: 9},
  ]);
  await db('stock_totals').where(key).delete();
  assert.deepEqual((await verifyLedger(db)).differences, [
    {...difference, totalQty: null},
  ]);
  await db('stock_totals').insert({...key, qty: 10});
});

test('stock sorts bins in walking order, and is found by item name', async () => {
  assert.deepEqual(
    await listValues(
      '/stock-balances',
      {category, sort: 'binCode', limit: 1},
      'binCode',
      'sku',
      'qty',
    ),
    ['Z-9 G-1 7', 'Z-10 G-1 3', 'Z-10 G-2 5'],
  );
  assert.deepEqual(
    await listValues(
      '/stock-balances',
      {search: 'manom z-10', sort: 'sku'},
      'sku',
      'qty',
    ),
    ['G-1 3'],
  );
  assert.equal((await fixtures.getBin('Z-10')).itemCount, 2);
});

test('history filters by item, bin, category, user and day', async () => {
  const itemId = gauge.id;
  for (const [params, expected] of [
    [{itemId}, ['G-1 0', 'G-1 10']],
    [{itemId: sensor.id}, ['G-2 5']],
    [{binId: secondBin.id}, ['G-1 0', 'G-2 5']],
    [{binId: firstBin.id, userId: operator.user.id}, ['G-1 0']],
    [
      {search: 'manom', category: 'adjustment', occurredFrom: today},
      ['G-1 10'],
    ],
    [{itemId, occurredTo: addDays(today, -1)}, []],
  ]) {
    assert.deepEqual(
      await listValues('/stock-movements', params, 'sku', 'qtyChange'),
      expected,
    );
  }
  assert.deepEqual(
    (await getPage('/stock-movements', {itemId, totals: true})).totals,
    {count: 2, qtyChange: 10, valueChange: 20},
  );
});

test('the valuation of a category covers all warehouses', async () => {
  const {data, totals} = await getPage('/valuation', {
    category,
    totals: true,
    sort: '-stockValue',
  });
  assert.deepEqual(
    data.map(row => row.stockValue),
    [1050, 20],
  );
  assert.deepEqual(totals, {
    openingValue: 0,
    inValue: 1070,
    outValue: 0,
    movedValue: 0,
    closingValue: 1070,
  });
});

test('a valuation search pages through its matches in each order', async () => {
  for (const [order, expectedSkus] of [
    [{}, ['G-1', 'G-2']],
    [{sort: '-sku'}, ['G-2', 'G-1']],
    [{sort: 'stockValue'}, ['G-1', 'G-2']],
  ]) {
    const listSkus = search =>
      listValues('/valuation', {...order, category, search, limit: 1}, 'sku');
    assert.deepEqual(await listSkus('g-'), expectedSkus);
    assert.deepEqual(await listSkus('anomet'), ['G-1']);
    assert.deepEqual(await listSkus('unmatched'), []);
  }
});

test('each rental preset selects the same units on the server as on a device', async () => {
  const units = await listRows('/rental-units');
  const listSerials = predicate =>
    units.filter(predicate).map(unit => unit.serial);
  for (const [name, predicate] of Object.entries(createUnitFilters(today))) {
    assert.deepEqual(
      await listValues(
        '/rental-units',
        createUnitFilterParams(today)[name],
        'serial',
      ),
      listSerials(predicate),
      name,
    );
  }
  const {checkoutId} = units.find(unit => unit.checkoutId);
  assert.deepEqual(
    await listValues(
      '/rental-units',
      {search: getHandoverNumber(checkoutId)},
      'serial',
    ),
    listSerials(unit => unit.checkoutId === checkoutId),
  );
});

test('the migration derives the same purchase order columns as saving does', async () => {
  const readColumns = () =>
    db('purchase_orders')
      .select('totalCost', 'lineCount', 'nextDueDate')
      // No order has packs when this migration runs.
      .whereNotIn(
        'id',
        db('purchase_order_lines').select('orderId').whereNotNull('packName'),
      )
      .orderBy('id');
  const expected = await readColumns();
  await db('purchase_orders').update({
    totalCost: 0,
    lineCount: 0,
    nextDueDate: null,
  });
  await addListColumns(db);
  assert.deepEqual(await readColumns(), expected);
});

test('drafting all of a filtered planning list drafts only its rows', async () => {
  assert.deepEqual(
    await listValues(
      '/planning',
      {category, sort: '-shortfall'},
      'sku',
      'shortfall',
    ),
    ['G-2 25', 'G-1 4'],
  );
  const {id: supplierId} = await fixtures.createSupplier();
  const {purchaseOrders, workOrders} = await manager.post('/planning/drafts', {
    list: 'shortfalls',
    category,
    supplierId,
  });
  assert.deepEqual([purchaseOrders.length, workOrders.length], [1, 0]);
  assert.deepEqual(
    await listValues(
      '/purchase-orders',
      {supplierId},
      'lineCount',
      'totalCost',
    ),
    ['2 258'],
  );
});
