import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {groupBy, mapValues, range, sumBy} from 'es-toolkit';
import Papa from 'papaparse';
import {createDatedFixtures} from '../../../../dev/testing/datedFixtures.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import {up as migrateExports} from '../../../migrations/192_accounting_exports.js';

const backend = await createTestBackend();
after(backend.close);
const {db, manager, fixtures} = backend;
const {sellStock, receiveStock, postOnDate} = createDatedFixtures(backend);
const bin = await fixtures.createBin();
const item = await fixtures.createItem();

const XERO = {accountCode: '200', taxType: 'No Tax'};
const XERO_INVOICES = {format: 'xero-invoices', ...XERO};
const XERO_BILLS = {format: 'xero-bills', ...XERO};

const downloadFile = async ({id}, part) =>
  String(await manager.get(`/accounting-exports/${id}/files/${part}`));

/** Returns the rows of each file of a new export. */
async function exportFiles(options) {
  const record = await manager.post('/accounting-exports', options);
  return Promise.all(
    record.files.map(
      async ({part}) =>
        Papa.parse((await downloadFile(record, part)).trim(), {header: true})
          .data,
    ),
  );
}

const sumCents = (rows, getAmount) =>
  sumBy(rows, row => Math.round(getAmount(row) * 100));

/** Returns the cents by document number of a new Xero export, as Xero computes them. */
async function exportXeroCents(options) {
  return mapValues(
    groupBy((await exportFiles(options)).flat(), row => row['*InvoiceNumber']),
    rows =>
      sumCents(
        rows,
        row =>
          row['*Quantity'] * row['*UnitAmount'] * (1 - row.Discount / 100 || 1),
      ),
  );
}

const getOrderNumber = async ({refId}) =>
  (await manager.get(`/purchase-orders/${refId}`)).number;
const postCustomerReturn = (order, qty) =>
  manager.postTransaction({
    type: 'return',
    refType: 'salesOrder',
    refId: order.id,
    itemId: item.id,
    qty,
  });

async function correctReceipt(receipt, changes) {
  const [line] = (
    await manager.get(`/purchase-orders/${receipt.refId}/receipt-lines`)
  ).data;
  await manager.postTransaction({
    type: 'receiptCorrection',
    refId: line.txnId,
    entryId: line.id,
    reason: 'Typo',
    ...changes,
  });
}

test('after an upgrade, a statement takes the earlier documents, and work that arrives late is still exported', async () => {
  await receiveStock('2025-01-10', item, bin, {qty: 1000, unitCost: 0.3333});
  await sellStock('2025-01-20', item, bin, {qty: 1, unitPrice: 10});
  const laterOrder = await sellStock('2025-02-01', item, bin, {
    qty: 1,
    unitPrice: 20,
  });
  await migrateExports(db);
  const readPending = async () =>
    (await manager.get('/accounting-exports/pending')).data.map(row => [
      row.documentCount,
      row.needsStatement,
    ]);
  assert.deepEqual(await readPending(), [
    [2, true],
    [1, true],
    [2, true],
  ]);

  for (const [family, through] of [
    ['invoices', '2025-01-31'],
    ['bills', '2025-01-31'],
    ['journal', null],
  ]) {
    await manager.post('/accounting-exports/statements', {family, through});
  }
  assert.deepEqual(await readPending(), [
    [1, false],
    [0, false],
    [2, false],
  ]);
  const lateOrder = await sellStock('2025-01-15', item, bin, {
    qty: 1,
    unitPrice: 30,
  });

  assert.deepEqual(await exportXeroCents(XERO_INVOICES), {
    [lateOrder.number]: 3000,
    [laterOrder.number]: 2000,
  });
});

test('concurrent and repeated exports take each document once, and a file never changes', async () => {
  const order = await sellStock(undefined, item, bin, {qty: 2, unitPrice: 5});
  await postCustomerReturn(order, 1);
  await receiveStock(undefined, item, bin, {qty: 1, unitCost: 1});

  const [invoices] = (await manager.get('/accounting-exports/pending')).data;
  const [{invoiceDate}] = (await manager.get(`/invoices?sourceId=${order.id}`))
    .data;
  assert.deepEqual(
    [invoices.documentCount, invoices.total, invoices.from, invoices.to],
    [2, 5, invoiceDate, invoiceDate],
  );

  for (const [options, expectedCount] of [
    [XERO_INVOICES, 2],
    [XERO_BILLS, 1],
  ]) {
    const requests = range(3).map(() => ({
      ...options,
      id: crypto.randomUUID(),
    }));
    const responses = await Promise.all(
      [...requests, ...requests].map(body =>
        manager.request('POST', '/accounting-exports', body),
      ),
    );
    const records = responses
      .filter(({status}) => status === 201)
      .map(({body}) => body);
    assert.deepEqual(records.map(record => record.documentCount).sort(), [
      0,
      0,
      expectedCount,
    ]);
    assert.deepEqual(
      responses.slice(3).map(({body}) => body),
      responses.slice(0, 3).map(({body}) => body),
    );

    const record = records.find(({documentCount}) => documentCount > 0);
    const content = await downloadFile(record, 1);
    await db(options === XERO_BILLS ? 'suppliers' : 'customers').update({
      name: 'Renamed',
    });
    assert.equal(await downloadFile(record, 1), content);
    assert.equal(
      (
        await manager.request('POST', '/accounting-exports', {
          ...requests[0],
          accountCode: '201',
        })
      ).status,
      409,
    );
  }
  assert.deepEqual(await exportFiles({format: 'quickbooks-invoices'}), []);
});

test('files state the tax of each line, and credit notes are negative for Xero and apart for QuickBooks', async () => {
  const taxCode = await manager.post('/tax-codes', {
    name: 'State',
    ratePct: 10,
    accountingName: 'Tax on Sales',
  });
  const {id: customerId} = await fixtures.createCustomer({
    taxCodeId: taxCode.id,
  });
  const sellAndReturn = async () =>
    postCustomerReturn(
      await sellStock(undefined, item, bin, {
        qty: 3,
        unitPrice: 0.35,
        customerId,
        freightAmount: 1.05,
      }),
      2,
    );

  await sellAndReturn();
  const [xeroRows] = await exportFiles(XERO_INVOICES);
  await sellAndReturn();
  const [invoiceRows, creditRows] = await exportFiles({
    format: 'quickbooks-invoices',
  });

  assert.deepEqual(
    xeroRows.map(row => [
      row['*Quantity'],
      row['*UnitAmount'],
      row['*TaxType'],
      row.TaxAmount,
    ]),
    [
      ['3', '0.35', 'Tax on Sales', '0.11'],
      ['1', '1.05', 'Tax on Sales', '0.1'],
      ['2', '-0.35', 'Tax on Sales', '-0.07'],
    ],
  );
  assert.deepEqual(
    [...invoiceRows, ...creditRows].map(row => [
      row['*ItemAmount'],
      row['*ItemTaxCode'],
      row.ItemTaxAmount,
    ]),
    [
      ['1.05', 'Tax on Sales', '0.11'],
      ['1.05', 'Tax on Sales', '0.1'],
      ['0.7', 'Tax on Sales', '0.07'],
    ],
  );
  assert.match(creditRows[0]['*CreditNoteNo'], /^CN-/);
});

test('supplier returns, and corrections and reversals before and after an export, reach the bills', async () => {
  const part = await fixtures.createItem();
  const receipt = await receiveStock('2025-03-01', part, bin, {
    qty: 9600,
    unitCost: 1,
  });
  const number = await getOrderNumber(receipt);
  await correctReceipt(receipt, {qty: 960});
  const secondReceipt = await postOnDate('2025-04-01', {
    type: 'receipt',
    refId: receipt.refId,
    itemId: part.id,
    qty: 10,
  });
  assert.deepEqual(
    await exportXeroCents({...XERO_BILLS, through: '2025-03-31'}),
    {[`${number}-R1`]: 96_000},
  );
  assert.deepEqual(await exportXeroCents(XERO_BILLS), {[`${number}-R2`]: 1000});

  await correctReceipt(secondReceipt, {unitCost: 1.5});
  assert.deepEqual(await exportXeroCents(XERO_BILLS), {
    [`${number}-R2-A1`]: 500,
  });
  await correctReceipt(secondReceipt, {qty: 8});
  await manager.postTransaction({
    type: 'return',
    refType: 'purchaseOrder',
    refId: receipt.refId,
    itemId: part.id,
    fromBinId: bin.id,
    qty: 24,
  });
  const mistake = await receiveStock(undefined, part, bin, {
    qty: 5,
    unitCost: 2,
  });
  const mistakeNumber = await getOrderNumber(mistake);
  assert.deepEqual(await exportXeroCents(XERO_BILLS), {
    [`${number}-R2-A2`]: -300,
    [`${number}-C1`]: -2400,
    [`${mistakeNumber}-R1`]: 1000,
  });

  await manager.postTransaction({
    type: 'reversal',
    refId: mistake.id,
    reason: 'Mistake',
  });
  const [[row]] = await exportFiles({
    format: 'quickbooks-bills',
    accountName: 'Purchases',
  });
  assert.deepEqual(
    [row['*SupplierCreditNo'], row['*LineAmount']],
    [`${mistakeNumber}-R1-A1`, '10'],
  );
  assert.deepEqual(await exportFiles(XERO_BILLS), []);
});

test('the summary of pending bills follows receipts, corrections and partial exports', async () => {
  async function readSummary() {
    const [, bills] = (await manager.get('/accounting-exports/pending')).data;
    return [bills.documentCount, bills.total, bills.from, bills.to];
  }
  await exportFiles(XERO_BILLS);
  const part = await fixtures.createItem();
  const receipt = await receiveStock('2025-03-01', part, bin, {
    qty: 100,
    unitCost: 2,
  });
  assert.deepEqual(await readSummary(), [1, 200, '2025-03-01', '2025-03-01']);

  await correctReceipt(receipt, {qty: 90});
  await postOnDate('2025-04-01', {
    type: 'receipt',
    refId: receipt.refId,
    itemId: part.id,
    qty: 4,
  });
  assert.deepEqual(await readSummary(), [2, 188, '2025-03-01', '2025-04-01']);

  await exportFiles({...XERO_BILLS, through: '2025-03-31'});
  assert.deepEqual(await readSummary(), [1, 8, '2025-04-01', '2025-04-01']);

  await exportFiles(XERO_BILLS);
  assert.deepEqual(await readSummary(), [0, 0, null, null]);
});

test('the reversal of an exported bill credits its supplier, also after the order got another one', async () => {
  const receipt = await receiveStock(undefined, item, bin, {
    qty: 1,
    unitCost: 2,
  });
  const [[bill]] = await exportFiles(XERO_BILLS);
  await manager.postTransaction({
    type: 'reversal',
    refId: receipt.id,
    reason: 'Wrong supplier',
  });
  const path = `/purchase-orders/${receipt.refId}`;
  await manager.patch(path, {
    version: (await manager.get(path)).version,
    supplierId: (await fixtures.createSupplier({name: 'Other supplier'})).id,
  });

  const [[credit]] = await exportFiles(XERO_BILLS);

  assert.ok(bill['*ContactName']);
  assert.deepEqual(
    [credit['*ContactName'], credit['*UnitAmount']],
    [bill['*ContactName'], '-2'],
  );
});

test('exported journals balance and add up to the valuation, and late work in a closed period has the first open day', async () => {
  const options = {format: 'xero-journal', taxType: 'No Tax'};
  await assert.rejects(exportFiles(options), /ACCOUNT_CODES_REQUIRED/);
  for (const {account} of (await manager.get('/accounts')).data) {
    await manager.put(`/accounts/${account}`, {accountCode: account});
  }
  const [firstRows] = await exportFiles({...options, through: '2025-01-31'});
  await receiveStock('2025-01-25', item, bin, {qty: 1, unitCost: 0.335});
  await manager.post('/periods/close', {through: '2025-01-31'});
  await receiveStock('2025-01-26', item, bin, {qty: 1, unitCost: 0.335});
  const [laterRows] = await exportFiles({format: 'quickbooks-journal'});

  const getBalance = row => row['*Amount'] ?? row['*Debits'] - row['*Credits'];
  const rows = [...firstRows, ...laterRows];
  for (const lines of Object.values(
    groupBy(rows, row => row['*Narration'] ?? row['*JournalNo']),
  )) {
    assert.equal(sumCents(lines, getBalance), 0);
  }
  const {stockValue} = await db('item_valuations').first({
    stockValue: db.raw('ROUND(SUM(stockValue) * 100)'),
  });
  assert.equal(
    sumCents(
      rows.filter(row => row.Description === 'Inventory'),
      getBalance,
    ),
    stockValue,
  );
  assert.equal(laterRows[0]['*JournalNo'], 'STK-2025-01-2');
  assert.deepEqual(await exportFiles(options), []);
  assert.deepEqual(
    (await exportFiles(XERO_BILLS))[0].map(row => row['*InvoiceDate']),
    ['2025-01-25', '2025-02-01'],
  );
});
