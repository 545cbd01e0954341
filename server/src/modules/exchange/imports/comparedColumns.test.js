import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {
  createExchangeClient,
  listErrorCells,
} from '../../../../../dev/testing/spreadsheets.js';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
after(backend.close);
const {importCsv} = createExchangeClient(backend.manager);
await importCsv('items', ['sku,name,uom', 'COCOA,Cocoa,G', 'BAR,Bar,EA']);
await importCsv('customers', ['name', 'Alder']);
await importCsv('suppliers', ['name', 'Birch']);

/** The header and the row of a valid file of each entity. */
const FILES = {
  stock: ['sku,bin,qty,cost', 'COCOA,RECEIVING,10,2'],
  boms: ['parent,component,qty', 'BAR,COCOA,10'],
  'sales-orders': ['Order No,customer,sku,qty', 'S-1,Alder,COCOA,10'],
  'purchase-orders': ['Order #,supplier,sku,qty', 'P-1,Birch,COCOA,10'],
};

function previewWithColumn(entity, header, cell) {
  const [headers, cells] = FILES[entity];
  return importCsv(entity, [`${headers},${header}`, `${cells},${cell}`], {
    dryRun: true,
  });
}

const listWarnings = result => result.warnings.map(({warning}) => warning);

test('a row in another unit than its item is refused, or pointed out when the unit is unknown', async () => {
  for (const entity of Object.keys(FILES)) {
    const previewUnit = uom => previewWithColumn(entity, 'Unit', uom);
    assert.deepEqual(listErrorCells(await previewUnit('kg')), ['2:Unit']);
    assert.deepEqual(listWarnings(await previewUnit('grams')), []);
    assert.deepEqual(listWarnings(await previewUnit('Sack')), [
      'COCOA is kept in G. Quantities in “Sack” are stored as G, without conversion.',
    ]);
  }
});

test('another currency is pointed out, in a column or a cell', async () => {
  const previewCell = (header, cell) =>
    previewWithColumn('sales-orders', header, cell);
  for (const [result, expectedSigns] of [
    [await previewCell('Currency', 'JPY'), ['JPY']],
    [await previewCell('Currency', 'usd'), []],
    [await previewCell('Price', '¥1500'), ['¥']],
    [await previewCell('Price', '$15'), []],
  ]) {
    assert.deepEqual(
      listWarnings(result),
      expectedSigns.map(
        sign => `Amounts in “${sign}” are stored as USD, without conversion.`,
      ),
    );
  }
});

test('an order that another column shows as delivered creates no open work', async () => {
  for (const [entity, header, cell, expectedCount] of [
    ['sales-orders', 'Status,Shipment status', 'Confirmed,Shipped', 0],
    ['sales-orders', 'Status,Shipment status', 'Confirmed,Not shipped', 1],
    ['sales-orders', 'Fulfillment Status', 'Partially fulfilled', 0],
    ['sales-orders', 'Document Status', 'Cancelled', 0],
    ['sales-orders', 'Quantity Shipped', 4, 0],
    ['sales-orders', 'Quantity Shipped', 0, 1],
    ['purchase-orders', 'Receipt status', 'Fully received', 0],
    [
      'purchase-orders',
      'Receipt status,Received qty',
      'Partially received,4',
      1,
    ],
  ]) {
    const {createdCount, skippedRows} = await previewWithColumn(
      entity,
      header,
      cell,
    );
    assert.deepEqual(
      [createdCount, skippedRows.length],
      [expectedCount, 1 - expectedCount],
      `${header}: ${cell}`,
    );
  }
});
