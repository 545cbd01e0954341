import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createExchangeClient} from '../../../../../dev/testing/spreadsheets.js';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';

const {manager, fixtures, close} = await createTestBackend();
after(close);
const {exportRows} = createExchangeClient(manager);
const item = await fixtures.createItem();
const bin = await fixtures.createBin();
await fixtures.addStock(item, bin, 5000);

const DATE_RANGE = {from: '2020-01-01', to: '2999-01-01'};

async function createOrder(name, qty, discountPct) {
  const order = await fixtures.createSalesOrder(
    [{itemId: item.id, qtyOrdered: qty, unitPrice: 0.075}],
    {
      customerId: (await fixtures.createCustomer({name})).id,
      discountPct,
    },
  );
  return [order, [{itemId: item.id, fromBinId: bin.id, qty}]];
}

test('the ShipStation file has exact net prices, and its summary says what it holds', async () => {
  const readSummary = () => manager.get('/exports/shipstation-orders/summary');
  assert.deepEqual(await readSummary(), {orderCount: 0, escapedTexts: []});
  await fixtures.pickAndPack(...(await createOrder('Harbor', 2000)));
  await fixtures.pickAndPack(...(await createOrder('+Plus', 2000, 12.5)));

  const rows = await exportRows('shipstation-orders', {exactNames: true});

  assert.deepEqual(
    rows.map(row => [
      row['Recipient Full Name'],
      row['Item Quantity'],
      row['Item Unit Price'],
    ]),
    [
      ['Harbor', '2000', '0.075'],
      ['+Plus', '2000', '0.065625'],
    ],
  );
  assert.deepEqual(await readSummary(), {
    orderCount: 2,
    escapedTexts: [{text: '+Plus', isAlwaysEscaped: false}],
  });
});

test('accounting files name the customers that they escape, and exact names never include a formula', async () => {
  const formulas = ['-1|A', '=1+1', '@SUM(A1)'];
  for (const name of ['@Home Stores', ...formulas]) {
    await fixtures.shipOrder(...(await createOrder(name, 100)));
  }
  const escapedFormulas = formulas.map(text => `'${text}`);
  for (const [format, column] of [
    ['xero-invoices', '*ContactName'],
    ['quickbooks-invoices', '*Customer'],
  ]) {
    const readNames = async query =>
      (
        await exportRows(format, {
          ...DATE_RANGE,
          accountCode: '200',
          taxType: 'None',
          ...query,
        })
      ).map(row => row[column]);
    const {escapedTexts} = await manager.get(
      `/exports/${format}/files?${new URLSearchParams(DATE_RANGE)}`,
    );
    assert.deepEqual(
      Object.fromEntries(
        escapedTexts.map(({text, isAlwaysEscaped}) => [text, isAlwaysEscaped]),
      ),
      {'@Home Stores': false, '-1|A': true, '=1+1': true, '@SUM(A1)': true},
    );
    assert.deepEqual(await readNames(), ["'@Home Stores", ...escapedFormulas]);
    assert.deepEqual(await readNames({exactNames: true}), [
      '@Home Stores',
      ...escapedFormulas,
    ]);
  }
});
