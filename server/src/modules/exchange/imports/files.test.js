import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROW_COUNT,
} from '@aisleworks/domain/common/limits.js';
import {
  buildWorkbook,
  createExchangeClient,
  getCounts,
  listErrorCells,
} from '../../../../../dev/testing/spreadsheets.js';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
after(() => backend.close());
const {importCsv, importWorkbook} = createExchangeClient(manager);

test('a file as people save it gives the result of the clean file', async () => {
  const savedText = [
    '\ufeffPrice list\r',
    '\r',
    'SKU ;Name;Unit Cost;Colour\r',
    'F-1;Bolt, "M8";1,25;red\r',
    ';;;\r',
    'F-2;Lock\u00a0nut;1.250;\r',
  ];
  const preview = await importCsv('items', savedText, {dryRun: true});
  assert.deepEqual(await importCsv('items', savedText), preview);
  assert.deepEqual(
    [getCounts(preview), preview.ignoredColumns],
    [[2, 0, 0], ['Colour']],
  );
  const clean = [
    'sku,name,unitCost',
    'F-1,"Bolt, ""M8""",1.25',
    'F-2,Lock nut,1250',
  ];
  assert.deepEqual(getCounts(await importCsv('items', clean)), [0, 0, 2]);
});

test('all errors are reported together, by spreadsheet row and header, and nothing is saved', async () => {
  const result = await importCsv('items', [
    'SKU,Name,EAN,Cost',
    'E-1,"Two\nlines",,1',
    '',
    'E-2,Damaged,5.0E+12,-1',
    'E-3,Bolt, hex,,',
    'e-1,Again,,1',
    'E-4,,,#N/A',
  ]);
  assert.equal(result.status, 422);
  assert.deepEqual(listErrorCells(result), [
    '4:EAN',
    '4:Cost',
    '5:null',
    '6:SKU',
    '7:Cost',
    '7:Name',
  ]);
  assert.deepEqual((await manager.get('/items?sku=E-1')).data, []);
});

test('in a comma-separated file 1.234 is a decimal, and 1,234 needs the option', async () => {
  await importCsv('items', ['sku,name,unitCost', 'N-1,Washer,1.234']);
  const lines = ['sku,name,unitCost', 'N-1,Washer,"1,234"'];
  assert.match(
    (await importCsv('items', lines)).error,
    /Row 2, column unitCost: .* ambiguous/,
  );
  assert.deepEqual(
    getCounts(await importCsv('items', lines, {decimalSeparator: 'comma'})),
    [0, 0, 1],
  );
});

test('a mapping assigns unknown headers, and must settle repeated ones', async () => {
  const lines = ['Artikel,name,name', 'M-1,Old,New'];
  assert.deepEqual(listErrorCells(await importCsv('items', lines)), [
    '1:sku',
    '1:name',
  ]);
  await importCsv('items', lines, {
    mapping: JSON.stringify({sku: 'Artikel', name: 'name (3)'}),
  });
  assert.equal((await manager.get('/items?sku=M-1')).data[0].name, 'New');
  for (const mapping of ['{', '{"sku":"Missing"}', '{"constructor":"name"}']) {
    assert.equal((await importCsv('items', lines, {mapping})).status, 422);
  }
});

test('an unreadable file gets a message that names the cause', async () => {
  const getError = async content => (await importCsv('items', content)).error;
  assert.match(
    await getError(Buffer.from('sku,name\nA,Crème', 'latin1')),
    /not UTF-8/,
  );
  assert.match(await getError(['']), /empty/);
  assert.match(
    await getError(['sku,name', 'A,Bolt', 'B,"Nut', 'C,Pin']),
    /Row 3: A quotation mark/,
  );
  assert.match(
    await getError(['sku,name', ','.repeat(3_000_000)]),
    /Row 2: This row is too long/,
  );
  for (const content of [
    Buffer.from('sku,name'),
    buildWorkbook([['sku']]).subarray(0, 300),
  ]) {
    assert.match(
      (await importWorkbook('items', content)).error,
      /not a readable XLSX/,
    );
  }
});

test('quoted multi-byte text and line ends survive chunk boundaries', async () => {
  const name = `${'€'.repeat(100)}\r\n"`;
  const lines = Array.from(
    {length: 2500},
    (_, index) => `C-${index},"${name}""\r`,
  );
  assert.deepEqual(
    getCounts(await importCsv('items', ['sku,name', ...lines, ''])),
    [2500, 0, 0],
  );
  const names = await backend
    .db('items')
    .distinct()
    .where('sku', 'like', 'C-%')
    .pluck('name');
  assert.deepEqual(names, [name.replace('\r', '')]);
});

test('a workbook supplies numbers, numeric codes and dates', async () => {
  const supplier = await fixtures.createSupplier();
  await fixtures.createItem({sku: '5000000000017'});
  const rows = [
    ['Open orders'],
    [],
    ['Number', 'Supplier', 'SKU', 'Quantity', 'Due date'],
    [7001, supplier.name, 5000000000017, 0.1 + 0.2, new Date('2028-03-30')],
  ];
  const damagedRows = [...rows, [7002, supplier.name, 1.23e18, 1]];
  assert.deepEqual(
    listErrorCells(
      await importWorkbook('purchase-orders', buildWorkbook(damagedRows)),
    ),
    ['5:SKU'],
  );
  await importWorkbook('purchase-orders', buildWorkbook(rows));
  const [{lines}] = (await manager.get('/purchase-orders?search=7001')).data;
  assert.deepEqual(
    [lines[0].qtyOrdered, lines[0].dueDate],
    [0.3, '2028-03-30'],
  );
});

test('a workbook whose entry sizes are in ZIP64 data descriptors is read', async () => {
  const content = await readFile(
    new URL(
      '../../../../../dev/testing/zip64Descriptors.xlsx',
      import.meta.url,
    ),
  );

  await importWorkbook('items', content);

  const {data} = await manager.get('/items?search=Z64-');
  assert.deepEqual(
    data.map(item => item.name),
    ['Washer', 'Rivet'],
  );
});

test('a quotient in a workbook is rounded, with a warning', async () => {
  const importCost = unitCost =>
    importWorkbook(
      'items',
      buildWorkbook([
        ['sku', 'name', 'unitCost'],
        ['Q-1', 'Pin', unitCost],
      ]),
    );
  assert.match((await importCost(20 / 3)).warnings[0].warning, /rounded/);
  assert.equal((await manager.get('/items?sku=Q-1')).data[0].unitCost, 6.6667);
});

test('a formula error in a workbook is refused, unless its column is ignored', async () => {
  const errorCell = {error: '#N/A'};
  const workbook = buildWorkbook([
    ['sku', 'name', 'barcode', 'unitPrice', 'margin'],
    ['F-1', 'Crème pot', errorCell, errorCell, 1],
    ['F-2', 'Pin', 'F2', 3, errorCell],
  ]);
  assert.deepEqual(listErrorCells(await importWorkbook('items', workbook)), [
    '2:unitPrice',
    '2:barcode',
  ]);
});

test('a barcode with thousands separators is refused, also in a file with CR line ends', async () => {
  const content =
    'sku,name,barcode\rG-1,"Two\nlines",\rG-2,Belt,"5,012,345,678,900"';
  assert.deepEqual(listErrorCells(await importCsv('items', [content])), [
    '3:barcode',
  ]);
});

test('a sheet is selected by name, by header or by option, and the others are listed', async () => {
  const workbook = buildWorkbook({
    Notes: [['Fill in the other sheets']],
    Vendors: [['Name'], ['Sheet supplier']],
    Customers: [['Name'], ['Sheet customer']],
    Parts: [
      ['SKU', 'Name'],
      ['S-1', 'Shim'],
    ],
    Blank: [],
  });
  const customers = await importWorkbook('customers', workbook);
  assert.deepEqual(
    [customers.sheet, customers.ignoredSheets],
    ['Customers', ['Notes', 'Vendors', 'Parts']],
  );
  assert.equal((await importWorkbook('items', workbook)).sheet, 'Parts');
  await importWorkbook('suppliers', workbook, {sheet: 'Customers'});
  assert.equal(
    (await manager.get('/suppliers?search=Sheet')).data[0].name,
    'Sheet customer',
  );
  assert.match(
    (await importWorkbook('items', workbook, {sheet: 'Blank'})).error,
    /no sheet “Blank”/,
  );
});

test('a hidden sheet is read only when the option names it', async () => {
  const header = ['SKU', 'Name', 'Cost'];
  const hiddenSheets = {
    Items: [header, ['H-1', 'Old', 1]],
    Lookup: [header, ['H-1', 'Older', 2]],
  };
  const options = {statesBySheet: {Items: 'hidden', Lookup: 'veryHidden'}};
  const workbook = buildWorkbook(
    {
      Blank: [],
      ...hiddenSheets,
      Current: [
        ['SKU', 'Name'],
        ['H-1', 'New'],
      ],
    },
    options,
  );
  assert.equal((await importWorkbook('items', workbook)).sheet, 'Current');
  assert.equal(
    (await importWorkbook('items', workbook, {sheet: 'Items'})).sheet,
    'Items',
  );
  assert.match(
    (await importWorkbook('items', buildWorkbook(hiddenSheets, options))).error,
    /Only hidden sheets/,
  );
});

test('a code keeps the zeros and text of its number format, and a cost keeps its value', async () => {
  const cases = [
    [123, '000000', '000123'],
    [1310100, '00000-000', '01310-100'],
    [21340001, '00000\\-0000', '02134-0001'],
    [2134, '[<=99999]00000;00000\\-0000', '02134'],
    [42, '"R&D-"0000;@', 'R&D-0042'],
    [77, '"0"#', '077'],
    [612345678, '0#" "##" "##" "##" "##', '06 12 34 56 78'],
    [8001, '#,##0.00', '8001'],
  ];
  const rows = cases.map(([number, format], index) => [
    {number, format},
    `Formatted ${index}`,
    {number: 2.5, format: '000'},
  ]);
  await importWorkbook(
    'items',
    buildWorkbook([['sku', 'name', 'unitCost'], ...rows]),
  );
  assert.deepEqual(
    await backend
      .db('items')
      .select('sku', 'unitCost')
      .where('name', 'like', 'Formatted %')
      .orderBy('name'),
    cases.map(([, , sku]) => ({sku, unitCost: 2.5})),
  );
});

test('a code whose number format cannot be reproduced is refused', async () => {
  const result = await importWorkbook(
    'bins',
    buildWorkbook([
      ['Bin'],
      [{number: 1234567, format: '00-00'}],
      [{number: 1.5, format: '000.00'}],
      [{number: 2.5, format: '0000'}],
    ]),
  );
  assert.deepEqual(listErrorCells(result), ['2:Bin', '3:Bin', '4:Bin']);
  assert.match(result.error, /Row 2, column Bin: .*“1234567”.* number format/);
});

test('Markdown code fences around a one-column file are neither header nor data', async () => {
  for (const header of ['code', 'Shelf']) {
    const {sampleRows} = await importCsv(
      'bins',
      ['```csv', header, 'MD-1', '```', ''],
      {
        dryRun: true,
        includeLayout: true,
        mapping: JSON.stringify({code: header}),
      },
    );
    assert.deepEqual(sampleRows, [
      {rowNumber: 3, code: 'MD-1', barcode: 'MD-1', usage: 'pick'},
    ]);
  }
});

test('files past the limits are refused, whatever sizes a workbook declares', async () => {
  assert.equal(
    (await importCsv('bins', Buffer.alloc(MAX_IMPORT_BYTES + 1))).status,
    413,
  );
  assert.equal(
    (await importCsv('bins', ['code', 'A\n'.repeat(MAX_IMPORT_ROW_COUNT + 1)]))
      .code,
    'TOO_MANY_ROWS',
  );
  const workbook = buildWorkbook([['code'], ['A'.repeat(MAX_IMPORT_BYTES)]]);
  assert.equal(
    (await importWorkbook('bins', workbook)).code,
    'WORKBOOK_TOO_LARGE',
  );
  const declaredSizeOffset = workbook.indexOf('xl/sheet1.xml') - 8;
  workbook.writeUInt32LE(100, declaredSizeOffset);
  assert.equal(
    (await importWorkbook('bins', workbook)).code,
    'WORKBOOK_TOO_LARGE',
  );
  const directorySizeOffset = workbook.lastIndexOf('xl/sheet1.xml') - 22;
  workbook.writeUInt32LE(100, directorySizeOffset);
  assert.match(
    (await importWorkbook('bins', workbook)).error,
    /not a readable/,
  );
});

test('the admin command imports a file, or lists its errors and fails', async context => {
  const directory = await mkdtemp(join(tmpdir(), 'aisleworks-'));
  context.after(() => rm(directory, {recursive: true}));
  const path = join(directory, 'bins.csv');
  await writeFile(path, 'Shelf\nCLI-1\nCLI-2\n');
  const {DATABASE_URL, SMTP_URL, MAIL_FROM} = backend.config;
  const runImport = (...options) =>
    promisify(execFile)(
      process.execPath,
      [
        fileURLToPath(new URL('../../../cli/main.js', import.meta.url)),
        'import',
        'bins',
        path,
        ...options,
      ],
      {cwd: directory, env: {DATABASE_URL, SMTP_URL, MAIL_FROM}},
    );
  await assert.rejects(runImport(), {
    code: 1,
    stderr: /Row 1, column code: The file has no column/,
  });

  await writeFile(path, 'Site\nShelf\nCLI-Ä\nCLI-4,x\n', 'latin1');
  const {stdout} = await runImport(
    ...'--encoding windows-1252 --header-row 2 --map code=Shelf --set barcode=771 --partial --refused-rows rest.csv'.split(
      ' ',
    ),
  );
  assert.match(stdout, /^1 created/m);
  assert.equal((await fixtures.getBin('CLI-Ä')).barcode, '771');
  assert.match(
    await readFile(join(directory, 'rest.csv'), 'utf8'),
    /\nRow 4: .*,CLI-4,x\r\n$/,
  );
});

test('only managers import and export', async () => {
  const operator = await backend.signIn('operator');
  assert.equal(
    (await createExchangeClient(operator).importCsv('bins', ['code', 'X']))
      .status,
    403,
  );
  assert.equal((await operator.request('GET', '/exports/items')).status, 403);
});
