import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {
  createExchangeClient,
  getCounts,
} from '../../../../../dev/testing/spreadsheets.js';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';

const {manager, fixtures, db, close} = await createTestBackend();
after(close);
const {importCsv} = createExchangeClient(manager);
await importCsv('bins', ['code', 'A', 'B']);

/** Each of `rows` is `bin,qty,cost` of `item`. */
const importStock = (item, rows, options) =>
  importCsv(
    'stock',
    ['sku,bin,qty,cost', ...rows.map(row => `${item.sku},${row}`)],
    options,
  );

const getStockValue = async ({id}) =>
  (await db('item_valuations').where({id}).first()).stockValue;

test('a corrected cost revalues opening stock, and leaves the cost of its other balances', async () => {
  const item = await fixtures.createItem();
  const {id: warehouseId} = await fixtures.createWarehouse();
  await importStock(item, ['A,10,4', 'B,5,6']);
  await importStock(item, ['RECEIVING,2,100'], {warehouseId});

  const result = await importStock(item, ['A,12,3']);
  assert.deepEqual(
    [getCounts(result), result.stockValue, result.stockValueChange],
    [[0, 1, 0], 36, -4],
  );
  assert.equal(await getStockValue(item), 12 * 3 + 5 * 6 + 2 * 100);
  assert.deepEqual(await fixtures.getBalances(item), {A: 12, B: 5});
  assert.deepEqual(
    getCounts(await importStock(item, ['A,12,3', 'B,5,6'])),
    [0, 0, 2],
  );
});

test('the cost of serial numbers can be corrected', async () => {
  const item = await fixtures.createItem({tracking: 'serial'});
  for (const cost of [70, 90]) {
    await importCsv('stock', [
      'sku,bin,qty,serial,cost',
      `${item.sku},A,1,S1,${cost}`,
      `${item.sku},A,1,S2,50`,
    ]);
  }
  assert.equal(await getStockValue(item), 140);
});

test('a zero cost, and a cost that can no longer be corrected, are pointed out', async () => {
  const item = await fixtures.createItem({unitCost: 0});
  assert.match(
    (await importStock(item, ['A,10,'])).warnings[0].warning,
    /cost of zero/,
  );
  await fixtures.addStock(item, await fixtures.getBin('B'), 1);
  const result = await importStock(item, ['A,10,7']);
  assert.deepEqual(getCounts(result), [0, 0, 1]);
  assert.match(result.warnings[0].warning, /stays 0\.00/);
});

test('stock in a new bin asks whether it adds to the earlier stock or replaces it', async () => {
  const item = await fixtures.createItem();
  await importStock(item, ['A,10,4']);
  assert.deepEqual((await importStock(item, ['B,10,'])).details.questions, [
    'otherStock',
  ]);

  await importStock(item, ['B,10,'], {otherStock: 'replace'});
  assert.deepEqual(
    [await fixtures.getBalances(item), await getStockValue(item)],
    [{B: 10}, 40],
  );
  await importStock(item, ['A,3,'], {otherStock: 'keep'});
  assert.deepEqual(await fixtures.getBalances(item), {A: 3, B: 10});

  await fixtures.addStock(item, await fixtures.getBin('B'), 1);
  assert.match(
    (await importStock(item, ['RECEIVING,13,'], {otherStock: 'replace'})).error,
    /cannot be replaced/,
  );
});

test('one value fills a column that the file lacks, and a differing stock value is pointed out', async () => {
  const item = await fixtures.createItem({unitCost: 2.5});
  const lines = ['sku,qty,Stock value', `${item.sku},8,24`];
  const importWith = fixedValues =>
    importCsv('stock', lines, {
      fixedValues: JSON.stringify(fixedValues),
      includeLayout: true,
    });
  assert.match((await importWith({})).error, /one value for the whole file/);
  assert.match(
    (await importWith({bin: 'A', unitCost: 'low'})).error,
    /not a number/,
  );
  assert.equal((await importWith({constructor: 'A'})).status, 422);

  const {sampleRows, warnings} = await importWith({bin: 'a'});
  assert.deepEqual(sampleRows, [
    {rowNumber: 2, sku: item.sku, bin: 'A', qty: 8, unitCost: 2.5},
  ]);
  assert.match(warnings[0].warning, /24\.00 in the file and 20\.00 here/);
  assert.deepEqual(await fixtures.getBalances(item), {A: 8});
});
