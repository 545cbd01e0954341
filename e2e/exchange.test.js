import assert from 'node:assert/strict';
import {text as readText} from 'node:stream/consumers';
import {test} from 'node:test';
import {buildWorkbook} from '../dev/testing/spreadsheets.js';
import {startSuite} from './support/startSuite.js';

const {openApp, manager, fixtures} = await startSuite();

async function openMenu(name) {
  const app = await openApp('manager');
  await app.openTile('Manage');
  await app.pressCard(name);
  return app;
}

async function chooseFile(app, buttonName, name, content) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  await (
    await chooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

async function startImport(entityTitle, name, content) {
  const app = await openMenu('Import');
  await app.pressCard(entityTitle);
  await chooseFile(app, 'Choose file', name, content);
  return app;
}

async function readDownload(app, startDownload) {
  const download = app.page.waitForEvent('download');
  await startDownload();
  return readText(await (await download).createReadStream());
}

test('a manager chooses the sheet and columns of a workbook, previews it and imports it', async () => {
  const app = await openApp('manager');
  await app.captureScreenshots('import-setup');
  await app.pressButton('Import from spreadsheets');
  await app.captureScreenshots('import-menu');
  await app.pressCard('Items');
  assert.match(
    await readDownload(app, () => app.pressButton('Download template')),
    /^sku,name,/,
  );
  await chooseFile(
    app,
    'Choose file',
    'parts.csv',
    Buffer.from('sku,name\nA,Crème', 'latin1'),
  );
  await app.waitForText('The file is not UTF-8 text');
  await app.captureScreenshots('import-file');

  const workbook = buildWorkbook(
    {
      Discontinued: [
        ['SKU', 'Name'],
        ['HINGE-20', 'Brass hinge 20 mm'],
      ],
      Current: [
        ['Artikel', 'Bezeichnung', 'Price', 'Colour'],
        ['HINGE-40', 'Brass hinge 40 mm', 2.35, 'Gold'],
        ['HINGE-60', 'Brass hinge 60 mm', 3.1, 'Gold'],
      ],
    },
    {statesBySheet: {Current: 'hidden'}},
  );
  await chooseFile(app, 'Choose file', 'Parts list.xlsx', workbook);
  await app.chooseOption('Sheet', 'Current (hidden)');
  await app.waitForText('Sheet “Current”');
  await app.chooseOption('SKU (required)', 'Artikel');
  await app.chooseOption('Name', 'Bezeichnung');
  await app.captureScreenshots('import-columns');
  await app.pressButton('Preview');
  await app.waitForQuantity('New', 2);
  await app.captureScreenshots('import-preview');
  assert.deepEqual((await manager.get('/items?sku=HINGE-40')).data, []);

  await app.pressButton('Import');
  await app.waitForText('Devices get the changes');
  await app.captureScreenshots('import-done');
  assert.equal(
    (await manager.get('/items?sku=HINGE-40')).data[0].unitPrice,
    2.35,
  );
  await app.pressButton('Done');
  await app.syncDevice();
  await app.scanCodes('HINGE-60');
  await app.waitForText('Brass hinge 60 mm');
});

test('the preview names the row and column of an unknown bin, and the corrected file imports', async () => {
  const [item, bin] = [await fixtures.createItem(), await fixtures.createBin()];
  const app = await startImport(
    'Stock',
    'stock.csv',
    `sku;bin;qty\n${item.sku};Z-99;2,5`,
  );
  await app.pressButton('Preview');
  await app.waitForText('Row 2 · bin');
  await app.waitForText('There is no bin “Z-99”.');
  await app.captureScreenshots('import-errors');

  await chooseFile(
    app,
    'Change file',
    'stock.csv',
    `sku;bin;qty\n${item.sku};${bin.code};2,5`,
  );
  await app.pressButton('Preview');
  await app.pressButton('Import');
  await app.findButton('Done').waitFor();
  assert.equal(await fixtures.getOnHand(item), 2.5);
});

test('a manager chooses the encoding, the header row and one bin, imports the valid rows and downloads the rest', async () => {
  const item = await fixtures.createItem({sku: 'DÜSE-7'});
  const app = await startImport(
    'Stock',
    'stock.csv',
    Buffer.from(
      'Stock;North;All\nArtikel;Qty;Preis\nDÜSE-7;4;2,512345\nTYPO;1;1',
      'latin1',
    ),
  );
  await app.waitForText('How was the file saved?');
  await app.captureScreenshots('import-encoding');
  await app.pressButton('Choose encoding');
  await app.pressButton('Western (Windows-1252)');
  await app.chooseOption('Row with the column names', 'Row 2');
  await app.waitForText('Column names in row 2');
  await app.chooseOption('SKU (required)', 'Artikel');
  await app.chooseOption('Unit cost', 'Preis');
  await app.chooseOption('Bin (required)', 'One value for the whole file');
  await app.fillField('Bin for every row', 'RECEIVING');
  await app.captureScreenshots('import-fixed-value');
  await app.pressButton('Preview');
  await app.waitForText('1 row has no problem');
  await app.captureScreenshots('import-partial-offer');
  await app.pressButton('Preview valid rows only');
  await app.waitForText('$10.05');
  await app.captureScreenshots('import-partial');
  await app.pressButton('Import');
  await app.findButton('Done').waitFor();
  assert.equal(await fixtures.getOnHand(item), 4);
  assert.match(
    await readDownload(app, () => app.pressButton('Download refused rows')),
    /\nRow 4: Artikel: There is no item .*;TYPO;1;1/,
  );
});

test('the preview asks what a discount applies to, and compares the order total with the file', async () => {
  const [{sku}, {name}] = [
    await fixtures.createItem(),
    await fixtures.createCustomer(),
  ];
  const app = await startImport(
    'Sales orders',
    'orders.csv',
    `number,customer,sku,qty,price,Discount %,Total\nIMP-1,${name},${sku},1,20,25,120\nIMP-1,${name},${sku},1,100,,`,
  );
  await app.pressButton('Preview');
  await app.waitForText('Answer the question below');
  await app.pressButton('Choose discount scope');
  await app.pressButton('Its own line');
  await app.waitForText('IMP-1 totals 120.00 in the file and 115.00 here.');
  await app.captureScreenshots('import-orders');
});

test('a manager downloads records, the ledger and invoices', async () => {
  const [item, bin] = [
    await fixtures.createItem({unitPrice: 20}),
    await fixtures.createBin(),
  ];
  await fixtures.addStock(item, bin, 5);
  const order = await fixtures.createSalesOrder(
    [{itemId: item.id, qtyOrdered: 5}],
    {
      discountPct: 10,
      customerId: (await fixtures.createCustomer({name: '@Home Stores'})).id,
    },
  );
  await fixtures.shipOrder(order, [
    {itemId: item.id, fromBinId: bin.id, qty: 5},
  ]);
  const app = await openMenu('Export');
  await app.waitForText('Nothing to export');
  await app.captureScreenshots('export-menu');
  async function fillDateRange() {
    await app.fillField('First day', '1 Jan 2020');
    await app.fillField('Last day', '31 Dec 2099');
  }
  assert.ok(
    (await readDownload(app, () => app.pressCard('Items'))).includes(item.sku),
  );
  await app.pressCard('Stock ledger');
  await fillDateRange();
  await app.captureScreenshots('export-ledger');
  assert.ok(
    (await readDownload(app, () => app.pressButton('Download'))).includes(
      order.number,
    ),
  );

  await app.pressCard('Xero invoices');
  await fillDateRange();
  await app.fillField('Account code', '200');
  await app.fillField('Tax rate', 'Tax Exempt');
  await app.captureScreenshots('export-settings');
  await app.pressButton('Prepare invoices');
  await app.waitForText('$90.00');
  await app.waitForText('gets a leading apostrophe');
  await app.captureScreenshots('export-files');
  await app.pressButton('Keep names exactly as they are', 'checkbox');
  assert.match(
    await readDownload(app, () => app.pressCard('Download the file')),
    /\n@Home Stores,.*,5,20,10,200,Tax Exempt,/,
  );

  await app.setOffline(true);
  await app.pressCard('Download the file');
  await app.waitForText('The server cannot be reached');
  await app.captureScreenshots('export-offline');
});

test('a manager credits an order’s invoice, and exports both once', async () => {
  await manager.post('/accounting-exports', {
    format: 'xero-invoices',
    accountCode: '200',
    taxType: 'None',
  });
  const service = await fixtures.createItem({kind: 'service', unitPrice: 40});
  const order = await fixtures.createSalesOrder(
    [{itemId: service.id, qtyOrdered: 3}],
    {freightAmount: 5},
  );
  await manager.post(`/sales-orders/${order.id}/complete`);
  const app = await openApp('manager');

  await app.openTile('Invoices');
  await app.pressCard(order.number);
  await app.pressButton('Credit without goods');
  await app.captureScreenshots('credit-note');
  await app.chooseOption('What to credit', 'Everything that is left');
  await app.fillField('Reason', 'Billed twice');
  await app.pressButton('Issue credit note');
  await app.waitForText('CN-00001 credits $125.00');
  await app.openTile('Reports');
  await app.pressCard('Export to accounting');
  await app.pressButton('Export invoices');
  await app.captureScreenshots('recorded-export');
  await app.pressButton('Create files');

  assert.match(
    await readDownload(app, () => app.pressCard('Download the file')),
    /,3,40,.*,1,5,.*CN-00001.*,3,-40,.*,1,-5,/s,
  );
  assert.equal(
    (await manager.get('/accounting-exports/pending')).data[0].documentCount,
    0,
  );
});
