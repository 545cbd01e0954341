import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {
  calculateTotal,
  sumDecimals,
} from '@aisleworks/domain/common/decimal.js';
import {ENTITIES} from '@aisleworks/domain/features/exchange/entities.js';
import {loadDemoCompany} from '../../../../../dev/demo/loadDemoCompany.js';
import {
  createExchangeClient,
  getCounts,
} from '../../../../../dev/testing/spreadsheets.js';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
after(() => backend.close());
const {importCsv, exportFile, exportRows} = createExchangeClient(manager);

const SETTINGS = {
  from: '2020-01-01',
  to: '2999-01-01',
  accountCode: '200',
  taxType: 'Tax Exempt',
  accountName: 'Purchases',
};

const sumColumn = (rows, column) =>
  sumDecimals(rows, row => Number(row[column]));
const sumXeroRows = rows =>
  sumDecimals(rows, row =>
    calculateTotal(
      [{qty: row['*Quantity'], unitPrice: row['*UnitAmount']}],
      row.Discount || 0,
    ),
  );

/** Returns a new warehouse's id, and the query that exports from it. */
async function createScope() {
  const {id: warehouseId} = await fixtures.createWarehouse({
    timeZone: 'Pacific/Honolulu',
  });
  return {warehouseId, query: {...SETTINGS, warehouseId}};
}

async function createReceipts(warehouseId, unitCost, receiptCount) {
  const {id: itemId} = await fixtures.createItem();
  const order = await fixtures.createPurchaseOrder(
    [{itemId, unitCost, qtyOrdered: receiptCount}],
    {warehouseId},
  );
  const transactions = Array.from({length: receiptCount}, () => ({
    id: crypto.randomUUID(),
    type: 'receipt',
    refId: order.id,
    warehouseId,
    itemId,
    qty: 1,
  }));
  await manager.post('/stock-txns/batch', {transactions});
  return {order, transactions};
}

test('every export imports back unchanged, and no cell is a formula', async () => {
  await loadDemoCompany(backend);
  const texts = [
    '00123',
    '123',
    '=1+1',
    '+1',
    '-1',
    '@A1',
    "'quoted",
    "'=1",
    'a;b|c,"d"\r\ne',
    'Cre\u0300me',
    '5.0E+12',
    '#N/A',
  ];
  for (const text of texts) {
    await fixtures.createItem({
      sku: text,
      name: text,
      unitCost: 1.234,
      barcodes: [{barcode: `${text};*`, packQty: 12}],
    });
    await fixtures.createSupplier({
      name: text,
      phone: text,
      address: {line1: text},
    });
  }
  for (const phone of ['1', '2']) {
    const customer = await fixtures.createCustomer({name: 'Namesake', phone});
    await manager.post('/opportunities', {
      name: 'Renewal',
      customerId: customer.id,
    });
  }
  await manager.put(
    `/items/${(await fixtures.createItem()).id}/warehouses/${manager.user.warehouseId}`,
    {reorderPoint: 2.5},
  );
  for (const entity of ENTITIES) {
    const result = await importCsv(entity, await exportFile(entity));
    assert.deepEqual(
      [entity, getCounts(result), result.skippedRows, result.ignoredColumns],
      [
        entity,
        [0, 0, result.unchangedCount],
        [],
        entity === 'sales-orders' ? ['qtyCharged', 'amountCharged'] : [],
      ],
    );
    assert.ok(result.unchangedCount > 0, entity);
    const cells = (await exportRows(entity)).flatMap(Object.values);
    assert.deepEqual(
      cells.filter(cell => /^[=+\-@]/.test(cell)),
      [],
    );
  }
});

test('the ledger export adds up to the stock export', async () => {
  assert.equal(
    sumColumn(await exportRows('ledger'), 'qtyChange'),
    sumColumn(await exportRows('stock'), 'qty'),
  );
});

test('the invoices of an order and its backorder add up to its total after discount', async () => {
  const {warehouseId, query} = await createScope();
  const bin = await fixtures.createBin({warehouseId});
  const lines = [];
  for (const unitPrice of [0.35, 0.35, 0.35, 19.9949]) {
    const item = await fixtures.createItem();
    await fixtures.addStock(item, bin, 2);
    lines.push({itemId: item.id, qtyOrdered: 2, unitPrice});
  }
  const order = await fixtures.createSalesOrder(lines, {
    warehouseId,
    discountPct: 12.5,
    shipTo: {name: 'Ana Lind', country: 'Germany'},
  });
  const stage = {
    warehouseId,
    completesStage: true,
    lines: lines.map(({itemId}) => ({itemId, fromBinId: bin.id, qty: 1})),
  };
  for (const number of [order.number, `${order.number}-B1`]) {
    const {id: refId} = await backend
      .db('sales_orders')
      .where({number})
      .first();
    const shortReasons = lines.map(({itemId}) => ({itemId, reason: 'Later'}));
    await manager.postTransaction({
      ...stage,
      refId,
      type: 'pick',
      shortReasons,
    });
    await manager.postTransaction({
      ...stage,
      refId,
      type: 'pack',
      carton: {id: crypto.randomUUID(), weightKg: 1},
    });
    const packedRows = await exportRows('shipstation-orders', query);
    assert.deepEqual(
      packedRows.map(row => [
        row['Order #'],
        row['Weight(oz)'],
        row['Country Code'],
        row['Item Quantity'],
      ]),
      lines.map(() => [number, '35.27', 'DE', '1']),
    );
    await manager.postTransaction({
      warehouseId,
      refId,
      type: 'shipment',
      carrier: 'UPS',
    });
  }
  assert.equal(order.total, 36.83);
  assert.equal(
    sumXeroRows(await exportRows('xero-invoices', query)),
    order.total,
  );
  assert.equal(
    sumColumn(await exportRows('quickbooks-invoices', query), '*ItemAmount'),
    order.total,
  );
});

test('bills leave out a reversed receipt and are split at the limit of a file', async () => {
  const {warehouseId, query} = await createScope();
  const {order, transactions} = await createReceipts(warehouseId, 0.335, 102);
  await manager.postTransaction({
    type: 'reversal',
    warehouseId,
    refId: transactions[0].id,
    reason: 'Mistake',
  });
  await assert.rejects(
    exportFile('quickbooks-bills', query),
    /Choose a part from 1 to 2/,
  );
  const [firstFile, secondFile] = await Promise.all(
    [1, 2].map(part => exportRows('quickbooks-bills', {...query, part})),
  );
  assert.deepEqual(
    [firstFile.length, firstFile[0]['*BillNo'], secondFile.length],
    [100, `${order.number}-R2`, 1],
  );
  assert.equal(sumColumn([...firstFile, ...secondFile], '*LineAmount'), 33.84);
  assert.equal(sumXeroRows(await exportRows('xero-bills', query)), 33.84);
});

test('the bills of consecutive days keep their order, numbers and total', async () => {
  const {warehouseId, query} = await createScope();
  const {order, transactions} = await createReceipts(warehouseId, 0.335, 3);
  for (const [index, {id}] of transactions.entries()) {
    await backend
      .db('stock_txns')
      .where({id})
      .update({occurredAt: new Date(Date.UTC(2026, 2, index + 1, 20))});
  }

  const rows = await exportRows('quickbooks-bills', {
    ...query,
    from: '2026-03-01',
    to: '2026-03-03',
  });

  assert.deepEqual(
    rows.map(row => [row['*BillNo'], Number(row['*LineAmount'])]),
    [
      [`${order.number}-R1`, 0.34],
      [`${order.number}-R2`, 0.33],
      [`${order.number}-R3`, 0.34],
    ],
  );
});

test('an export of several pages has each record once', async () => {
  const skus = Array.from(
    {length: 1200},
    (value, index) => `PAGED-${1000 + index}`,
  );
  await importCsv(
    'items',
    ['sku,name', ...skus.map(sku => `${sku},Part`)].join('\n'),
  );

  const rows = await exportRows('items');

  assert.deepEqual(
    rows
      .map(row => row.sku)
      .filter(sku => sku.startsWith('PAGED-'))
      .sort(),
    skus,
  );
});

test('a date range consists of days in the time zone of the warehouse', async () => {
  const {warehouseId, query} = await createScope();
  const {transactions} = await createReceipts(warehouseId, 1, 2);
  for (const [index, time] of ['09:59', '10:00'].entries()) {
    await backend
      .db('stock_txns')
      .where({id: transactions[index].id})
      .update({occurredAt: new Date(`2026-03-31T${time}Z`)});
  }
  const rows = await exportRows('xero-bills', {
    ...query,
    from: '2026-03-30',
    to: '2026-03-30',
    dateFormat: 'DD/MM/YYYY',
    paymentDays: 14,
  });
  assert.deepEqual(
    rows.map(row => [row['*InvoiceDate'], row['*DueDate']]),
    [['30/03/2026', '13/04/2026']],
  );
});
