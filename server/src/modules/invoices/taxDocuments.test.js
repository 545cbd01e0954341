import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {
  saveAccountCodes,
  XERO_EXPORTS,
} from '../../../../dev/testing/accountingFixtures.js';
import {parseCsvRows} from '../../../../dev/testing/spreadsheets.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import {DOCUMENT_TYPES} from '../documents/documentTypes.js';
import {loadDocument} from '../documents/loadDocument.js';

const backend = await createTestBackend();
after(backend.close);
const {db, manager, fixtures} = backend;
const [company] = (await manager.get('/companies')).data;
await manager.patch(`/companies/${company.id}`, {
  version: company.version,
  currency: 'JPY',
  taxNumber: 'T1234567890123',
});
const standardCode = await manager.post('/tax-codes', {
  name: 'Standard',
  ratePct: 10,
  accountingName: 'Output 10',
});
const reducedCode = await manager.post('/tax-codes', {
  name: 'Reduced',
  ratePct: 8,
});
const customer = await fixtures.createCustomer({taxCodeId: standardCode.id});
const bin = await fixtures.createBin();
const items = [
  await fixtures.createItem({unitPrice: 335, unitCost: 100.1}),
  await fixtures.createItem({
    unitPrice: 110,
    unitCost: 50.1,
    taxCodeId: reducedCode.id,
  }),
];
for (const item of items) {
  await fixtures.addStock(item, bin, 3);
}
const order = await fixtures.createSalesOrder(
  items.map(({id}) => ({itemId: id, qtyOrdered: 3})),
  {customerId: customer.id, discountPct: 10, freightAmount: 500},
);
await fixtures.shipOrder(
  order,
  items.map(({id}) => ({itemId: id, fromBinId: bin.id, qty: 3})),
);
const [invoice] = (await manager.get('/invoices')).data;
const creditNote = await manager.post(`/invoices/${invoice.id}/credit-notes`, {
  reason: 'Scratched',
  lines: [{id: invoice.lines[0].id, amount: 335}],
});

const readDocument = async ({id}) =>
  (await loadDocument(db, manager.user, DOCUMENT_TYPES.invoice, id)).document;

async function exportColumns(family, columns) {
  const {id} = await manager.post('/accounting-exports', XERO_EXPORTS[family]);
  return parseCsvRows(
    await manager.get(`/accounting-exports/${id}/files/1`),
  ).map(row => columns.map(column => row[column]));
}

test('an invoice in yen has whole taxes with their bases, and its printed amounts add up', async () => {
  // 10% of 904.5 + 500 is 140.45, and 8% of 297 is 23.76.
  const document = await readDocument(invoice);
  assert.deepEqual([order.taxAmount, invoice.taxAmount], [164, 164]);
  assert.equal(document.company.taxNumber, 'T1234567890123');
  assert.deepEqual(document.totals, [
    ['Subtotal', '¥1,335'],
    ['Discount 10%', '-¥134'],
    ['Rounding', '¥1'],
    ['Freight', '¥500'],
    ['Total before tax', '¥1,702'],
    ['Reduced 8% on ¥297', '¥24'],
    ['Standard 10% on ¥1,405', '¥140'],
    ['Total due', '¥1,866'],
  ]);
});

test('a credit of an amount says so, and has whole yen of tax', async () => {
  const {tables} = await readDocument(creditNote);
  assert.ok(tables[0].rows[0][1].includes('Price reduction'));
  assert.equal(creditNote.grandTotal, 369);
});

test('a taxed line is never exported with the rate for untaxed lines', async () => {
  assert.deepEqual(await exportColumns('invoices', ['*TaxType', 'TaxAmount']), [
    ['Output 10', '90'],
    ['Reduced', '24'],
    ['Output 10', '50'],
    ['Output 10', '-34'],
  ]);
});

test('a journal in yen has whole amounts', async () => {
  await saveAccountCodes(manager);
  assert.deepEqual(await exportColumns('journal', ['Description', '*Amount']), [
    ['Cost of goods sold', '451'],
    ['Stock adjustments', '-451'],
  ]);
});
