import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {strFromU8, unzipSync} from 'fflate';
import {createTestBackend} from '../../../dev/testing/testBackend.js';

const {manager, fixtures, signIn, db, close} = await createTestBackend();
after(close);

const item = await fixtures.createItem();
const [zeta, formula] = await Promise.all(
  ['Zeta 📦', '=1+1'].map(name => fixtures.createCustomer({name})),
);
for (const [number, customer, dueDate, qtyOrdered] of [
  ['A', zeta, '2030-01-03', 3],
  ['B', formula, null, 1],
  ['C', zeta, '2030-01-01', 20],
  ['D', formula, null, 2],
  ['E', zeta, '2030-01-03', 4],
]) {
  await manager.post('/sales-orders', {
    number,
    customerId: customer.id,
    dueDate,
    lines: [{itemId: item.id, qtyOrdered, unitPrice: 2.5}],
  });
}

const buildPath = query => `/sales-orders?${new URLSearchParams(query)}`;

/** Returns the numbers of all pages, which hold one order each. */
async function listNumbers(query) {
  const {data, nextCursor} = await manager.get(buildPath({...query, limit: 1}));
  return (
    (data[0]?.number ?? '') +
    (nextCursor ? await listNumbers({...query, cursor: nextCursor}) : '')
  );
}

test('pages follow the sort through ties, with empty values last in both directions', async () => {
  for (const [sort, expected] of Object.entries({
    dueDate: 'CAEBD',
    '-dueDate': 'EACDB',
    total: 'BDAEC',
    '-total': 'CEADB',
    customerName: 'BDACE',
    '-number': 'EDCBA',
  })) {
    assert.equal(await listNumbers({sort}), expected, sort);
  }
});

test('a cursor of another sort is refused', async () => {
  const {nextCursor: cursor} = await manager.get(
    buildPath({sort: 'total', limit: 1}),
  );
  assert.equal(
    (await manager.request('GET', buildPath({sort: '-total', cursor}))).status,
    422,
  );
});

test('totals cover every matching record, not the page', async () => {
  const {totals} = await manager.get(
    buildPath({totals: true, limit: 1, search: 'zeta', dueFrom: '2030-01-02'}),
  );
  assert.deepEqual(totals, {count: 2, total: 17.5});
});

test('timestamp filters and exports use the days of the warehouse', async () => {
  await db('warehouses').update({timeZone: 'Pacific/Auckland'});
  await db('sales_orders')
    .where({number: 'A'})
    .update({createdAt: new Date('2026-06-30T12:30:00Z')});
  const query = {createdFrom: '2026-07-01', createdTo: '2026-07-01'};
  assert.equal(await listNumbers(query), 'A');
  assert.equal(await listNumbers({createdTo: '2026-06-30'}), '');

  const columns = JSON.stringify([{name: 'createdAt', type: 'timestamp'}]);
  assert.equal(
    String(await manager.get(buildPath({...query, format: 'csv', columns}))),
    '\ufeffcreatedAt\r\n2026-07-01 00:30:00\r\n',
  );
});

const EXPORT_QUERY = {
  sort: '-total',
  columns: JSON.stringify([
    {name: 'customerName', label: 'Customer'},
    {name: 'status', label: 'Stage', valueLabels: {open: 'Open'}},
    {name: 'dueDate', label: 'Due', type: 'date'},
    {name: 'total', label: 'Total', type: 'money'},
  ]),
};

test('a CSV export has the view’s rows, order and columns', async () => {
  const file = await manager.get(
    buildPath({...EXPORT_QUERY, format: 'csv', customerId: formula.id}),
  );
  assert.deepEqual(String(file).split('\r\n'), [
    '\ufeffCustomer,Stage,Due,Total',
    `"'=1+1",Open,,5`,
    `"'=1+1",Open,,2.5`,
    '',
  ]);
});

test('an XLSX export has dates, numbers and text, and no formula', async () => {
  const parts = unzipSync(
    await manager.get(buildPath({...EXPORT_QUERY, format: 'xlsx'})),
  );
  const sheet = strFromU8(parts['xl/worksheets/sheet1.xml']);
  // 1 January 2030 is day 47,484 of Excel's calendar.
  assert.match(sheet, /r="C2"[^>]*><v>47484<\/v>.*?r="D2"[^>]*><v>50<\/v>/);
  assert.doesNotMatch(sheet, /<f>/);
  assert.match(strFromU8(parts['xl/sharedStrings.xml']), /Zeta 📦.*>=1\+1</);
});

test('a role that may not see prices gets none through totals, exports or sorting', async () => {
  const operator = await signIn('operator');
  assert.deepEqual((await operator.get(buildPath({totals: true}))).totals, {
    count: 5,
  });
  const columns = JSON.stringify(
    ['number', 'total', 'lines.0.unitPrice'].map(name => ({name})),
  );
  assert.match(
    String(
      await operator.get(buildPath({format: 'csv', columns, number: 'A'})),
    ),
    /\r\nA,,\r\n$/,
  );
  assert.equal(
    (await operator.request('GET', buildPath({sort: 'total'}))).status,
    403,
  );
});
