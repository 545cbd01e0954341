import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {pick} from 'es-toolkit';
import {
  createExchangeClient,
  getCounts,
  listErrorCells,
} from '../../../../../dev/testing/spreadsheets.js';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';

const {db, manager, fixtures, close} = await createTestBackend();
const {importCsv} = createExchangeClient(manager);
after(close);

const getItem = async sku => (await manager.get(`/items?sku=${sku}`)).data[0];
const listRowNumbers = entries => entries.map(({row}) => row);

test('a file that is not UTF-8 asks for its encoding, and is then read with it', async () => {
  const text = 'sku,name\nENC-1,Maß – 5 €';
  for (const [encoding, content] of [
    ['windows-1252', Buffer.from('sku,name\nENC-1,Maß \x96 5 \x80', 'latin1')],
    ['utf-16le', Buffer.from(`\ufeff${text}`, 'utf16le')],
  ]) {
    assert.deepEqual((await importCsv('items', content)).details.questions, [
      'encoding',
    ]);
    assert.equal((await importCsv('items', content, {encoding})).status, 200);
    assert.equal((await getItem('ENC-1')).name, 'Maß – 5 €');
  }
});

test('a file that is marked as UTF-8 is not read in another encoding', async () => {
  const {details} = await importCsv(
    'customers',
    ['\ufeffcode,name', '1,Größe'],
    {encoding: 'windows-1252'},
  );
  assert.deepEqual(details.questions, ['encoding']);
});

test('a title with a date is not the header, and the option chooses any row', async () => {
  const getHeaderRow = async (title, options) =>
    (
      await importCsv('items', [title, 'Artikel;Text;Preis', 'A-1;Pin;2'], {
        includeLayout: true,
        ...options,
      })
    ).details.layout?.headerRow;
  assert.equal(await getHeaderRow('Parts;Printed;30.03.2028'), 2);
  assert.equal(await getHeaderRow('Parts,North,All'), 1);
  assert.equal(await getHeaderRow('Parts,North,All', {headerRow: 2}), 2);
  assert.equal(await getHeaderRow('', {headerRow: 1}), undefined);
});

test('a last row of totals is skipped wherever its label is, and a record that resembles one is not', async () => {
  const items = ['sku,name,cost,value', 'TOT-1,Pin,1.5,3', 'TOT-2,Nut,2,4'];
  const customers = ['name;phone;orders', 'Fir Yard;;7'];
  for (const [entity, lines, expected] of [
    ['items', [...items, ',,TOTAL,7'], [4]],
    ['items', [...items, ',,3.5,'], [4]],
    ['items', [...items, 'Total,,3.5,7'], [4]],
    ['items', [...items, '123,Total,5,'], []],
    ['items', [...items, ',,9,'], ['4:sku']],
    ['items', [...items, 'Subtotal,,3.5,7', 'Total,,3.5,7'], [4, 5]],
    ['customers', [...customers, 'Total;;7'], [3]],
    ['customers', [...customers, 'Total;;7', 'Printed 8 Jan;;'], [3, 4]],
    ['customers', [...customers, 'Total;;7', 'Yew Farm;;2'], []],
    ['customers', [...customers, 'Total;0147444546;7'], []],
  ]) {
    const result = await importCsv(entity, lines, {dryRun: true});
    assert.deepEqual(
      listErrorCells(result) ?? listRowNumbers(result.skippedRows),
      expected,
      lines.at(-1),
    );
  }
  const {warnings} = await importCsv('items', [...items, 'Total,,9,'], {
    dryRun: true,
  });
  assert.match(warnings[0].warning, /has 9 for “cost”, but .* 3\.5/);
});

test('long decimals are rounded with one warning, and the preview has the stored values', async () => {
  const {warnings, sampleRows} = await importCsv(
    'items',
    [
      'sku,name,cost,price',
      'DEC-1,Salt,0.01234567,USD 3.50',
      'DEC-2,Rice,0.66665,1',
    ],
    {includeLayout: true},
  );
  const expected = {
    unitCost: 0.0123,
    unitPrice: 3.5,
    uom: 'EA',
    barcode: 'DEC-1',
  };
  for (const record of [sampleRows[0], await getItem('DEC-1')]) {
    assert.deepEqual(pick(record, Object.keys(expected)), expected);
  }
  assert.deepEqual(
    [sampleRows[1].unitCost, warnings.map(({rowCount}) => rowCount)],
    [0.6667, [2]],
  );
});

test('a deleted supplier is skipped, unless an active one has its name', async () => {
  const {id} = await fixtures.createSupplier({name: 'Elm Mills'});
  await db('suppliers').where({id}).update({deleted: true});
  const lines = ['name', 'Elm Mills'];
  const result = await importCsv('suppliers', lines);
  assert.deepEqual(getCounts(result), [0, 0, 0]);
  assert.match(result.skippedRows[0].reason, /has been deleted/);
  await fixtures.createSupplier({name: 'Elm Mills'});
  assert.deepEqual(getCounts(await importCsv('suppliers', lines)), [0, 0, 1]);
});

test('every barcode in a Shopify Variant Barcodes cell is stored', async () => {
  await importCsv('items', [
    'Handle,Title,Variant SKU,Variant Price,Variant Barcodes',
    `cap,Cap,CAP,9,"'00771, 00772;00773"`,
  ]);
  const {barcode, barcodes} = await getItem('CAP');
  assert.deepEqual(
    [barcode, ...barcodes.map(extra => extra.barcode)],
    ['00771', '00772', '00773'],
  );
});

test('a partial import saves whole valid records, and its refused rows can be corrected and imported', async () => {
  const {sku} = await fixtures.createItem({unitPrice: 1});
  await fixtures.createCustomer({name: '=Oak'});
  const lines = [
    'number;customer;sku;qty',
    `PART-1;=Oak;${sku};1`,
    `PART-2;=Oak;${sku};2,5`,
    'PART-2;=Oak;TYPO;4',
    `PART-3;=Oak;${sku};8`,
    `PART-3;=Oak;${sku};16;EXTRA`,
  ];
  const refusal = await importCsv('sales-orders', lines);
  assert.deepEqual([refusal.status, refusal.details.validRowCount], [422, 1]);

  const result = await importCsv('sales-orders', lines, {partial: true});
  assert.deepEqual(
    [getCounts(result), result.orderTotal, listRowNumbers(result.refusedRows)],
    [[1, 0, 0], 1, [3, 4, 5, 6]],
  );

  const {body} = await manager.request(
    'POST',
    '/imports/sales-orders/refused-rows',
    lines.join('\n'),
    {'content-type': 'text/csv'},
  );
  assert.match(
    String(body),
    /\nRow 4: sku: There is no item with the SKU “TYPO”\.;PART-2;"'=Oak";TYPO;4\r/,
  );
  const correctedResult = await importCsv('sales-orders', [
    String(body).replace(';TYPO', `;${sku}`).replace(';EXTRA', ''),
  ]);
  assert.deepEqual(
    [getCounts(correctedResult), correctedResult.orderTotal],
    [[2, 0, 0], 30.5],
  );
});
