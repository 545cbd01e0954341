import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {
  buildWorkbook,
  createExchangeClient,
  getCounts,
  listErrorCells,
} from '../../../../../dev/testing/spreadsheets.js';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
after(backend.close);
const {importCsv, importWorkbook} = createExchangeClient(backend.manager);
await importCsv('items', [
  'sku,name,unitPrice',
  'LAMP,Lamp,30',
  'DESK,Desk,400',
]);
await importCsv('customers', ['name', 'Alder']);
await importCsv('suppliers', ['name', 'Birch']);

async function getOrder(number, kind = 'sales') {
  const query = new URLSearchParams({search: number});
  return (await backend.manager.get(`/${kind}-orders?${query}`)).data[0];
}

/** Returns the total, or the questions, of 2 lamps and a desk with `discounts` under `header`. */
async function previewDiscounts(header, discounts, options) {
  const result = await importCsv(
    'sales-orders',
    [
      `number,customer,sku,qty,${header}`,
      `D-1,Alder,LAMP,2,${discounts[0]}`,
      `D-1,Alder,DESK,1,${discounts[1]}`,
    ],
    {dryRun: true, ...options},
  );
  return result.orderTotal ?? result.details.questions;
}

test('a percent format and a percent sign both give the displayed discount', async () => {
  const header = ['number', 'customer', 'sku', 'qty', 'Discount %'];
  await importWorkbook(
    'sales-orders',
    buildWorkbook([
      header,
      ['PCT-1', 'Alder', 'LAMP', 10, {number: 0.15, format: '0%'}],
    ]),
  );
  assert.equal((await getOrder('PCT-1')).total, 255);
  assert.deepEqual(
    getCounts(
      await importCsv('sales-orders', [
        header.join(),
        'PCT-1,Alder,LAMP,10,15%',
      ]),
    ),
    [0, 0, 1],
  );
});

test('the header, the values or an option decide what a discount means; otherwise the import asks', async () => {
  for (const [header, discounts, options, expected] of [
    ['Line discount %', [50, ''], {}, 430],
    ['Order discount %', [50, ''], {}, 230],
    ['discountPct', [50, ''], {}, ['discountScope']],
    ['discountPct', [50, ''], {discountScope: 'line'}, 430],
    ['discountPct', [50, ''], {discountScope: 'order'}, 230],
    ['discountPct', [50, 50], {}, 230],
    ['discountPct', [50, 10], {}, 390],
    ['discountPct', [50, 0], {}, 430],
    ['Discount', ['10%', '10%'], {}, 414],
    ['Discount', [10, 10], {}, ['discountUnit']],
    ['Discount', ['10%', '$25.00'], {}, 429],
    ['Discount', ['10%', 'USD 10'], {discountScope: 'line'}, 444],
    ['Discount', ['10%', 25], {}, ['discountUnit']],
    ['Discount', ['10%', 25], {discountUnit: 'amount'}, 429],
    ['Discount', ['10%', 0], {}, 454],
    ['Discount amount', [10, 10], {}, ['discountScope']],
    ['Discount amount', [10, 10], {discountScope: 'order'}, 450],
    ['Discount amount', [10, 25], {}, 425],
  ]) {
    assert.deepEqual(
      await previewDiscounts(header, discounts, options),
      expected,
      `${header}: ${discounts}`,
    );
  }
});

test('line discounts are previewed and stored as net prices, and are not taken off twice', async () => {
  const lines = [
    'number,customer,sku,qty,discountPct',
    'NET-1,Alder,LAMP,2,50',
    'NET-1,Alder,DESK,1,10',
  ];
  const {sampleRows} = await importCsv('sales-orders', lines, {
    includeLayout: true,
  });
  const order = await getOrder('NET-1');
  for (const records of [sampleRows, order.lines]) {
    assert.deepEqual(
      records.map(record => record.unitPrice),
      [15, 360],
    );
  }
  assert.deepEqual([order.discountPct, order.total], [0, 390]);
  assert.deepEqual(
    getCounts(await importCsv('sales-orders', lines)),
    [0, 0, 1],
  );
  assert.deepEqual(
    listErrorCells(
      await importCsv('sales-orders', lines.with(2, 'NET-1,Alder,DESK,1,101')),
    ),
    ['3:discountPct'],
  );
});

test('a purchase order takes its cost from the unit price less the discount, and a differing total is pointed out', async () => {
  const {orders, warnings, warehouse} = await importCsv('purchase-orders', [
    'number,supplier,sku,qty,Unit price,Discount Percent,Item Total',
    'BUY-1,Birch,LAMP,4,25,20,80',
    'BUY-2,Birch,LAMP,4,25,,112.50',
  ]);
  assert.equal((await getOrder('BUY-1', 'purchase')).totalCost, 80);
  assert.deepEqual(
    orders.map(({total, fileTotal}) => [total, fileTotal]),
    [
      [80, 80],
      [100, 112.5],
    ],
  );
  assert.equal(
    warnings.at(-1).warning,
    'BUY-2 totals 112.50 in the file and 100.00 here.',
  );
  assert.equal(warehouse.id, backend.manager.user.warehouseId);
});

test('only a status that is known to be open creates a sales order', async () => {
  const statuses = [
    'Invoiced',
    'Delivered',
    'Voided',
    'Draft',
    'Partially shipped',
    'Confirmed',
    '',
  ];
  const {orders, skippedRows} = await importCsv('sales-orders', [
    'number,customer,sku,qty,Order Status',
    ...statuses.map((status, index) => `ST-${index},Alder,LAMP,1,${status}`),
  ]);
  assert.deepEqual(
    [orders.map(order => order.number), skippedRows.length],
    [['ST-5', 'ST-6'], 5],
  );
});

test('a Shopify order keeps each discount on its line, keeps its shipping and raises its refund', async () => {
  const lines = [
    'Name,Shipping Name,Fulfillment Status,Shipping,Total,Discount Amount,Refunded Amount,Lineitem name,Lineitem sku,Lineitem quantity,Lineitem price,Lineitem discount,Lineitem fulfillment status',
    '#71,Eva,partial,0,330,100,0,Lamp,LAMP,1,30,0,pending',
    '#71,,,,,,,Desk,DESK,1,400,100,fulfilled',
    '#72,Eva,unfulfilled,0,59,6,0,Lamp,LAMP,2,30,0,pending',
    '#72,,,,,,,Tip,,1,5,0,not_eligible',
    '#73,Eva,unfulfilled,4.9,319.9,85,0,Desk,DESK,1,400,50,pending',
    '#74,Eva,unfulfilled,0,60,0,30,Lamp,LAMP,2,30,0,pending',
  ];
  const {warnings, skippedRows, questions} = await importCsv(
    'sales-orders',
    lines,
  );
  const orders = await Promise.all(
    ['#71', '#72', '#73', '#74'].map(number => getOrder(number)),
  );
  assert.deepEqual(
    orders.map(order => order?.total),
    [30, 54, 315, undefined],
  );
  assert.deepEqual(
    [orders[2].freightAmount, orders[2].grandTotal],
    [4.9, 319.9],
  );
  assert.match(warnings.at(-1).warning, /^#72 totals/);
  assert.match(skippedRows.at(-1).reason, /^#74 has a refund of 30\.00/);
  assert.deepEqual(questions, ['refundedOrders']);

  const result = await importCsv('sales-orders', lines, {
    refundedOrders: 'import',
  });
  assert.deepEqual(getCounts(result), [1, 0, 3]);
  assert.match(result.warnings.at(-1).warning, /^#74 has a refund/);
});
