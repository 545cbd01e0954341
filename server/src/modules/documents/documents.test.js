import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {range} from 'es-toolkit';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import {DOCUMENT_TYPES} from './documentTypes.js';
import {loadDocument} from './loadDocument.js';
import {renderDocument} from './pdf/renderDocument.js';

const backend = await createTestBackend();
const {app, manager, fixtures, db, mailbox} = backend;
after(backend.close);
const sales = await backend.signIn('sales');
const operator = await backend.signIn('operator');
const item = await fixtures.createItem({name: 'Насос Łódź', unitPrice: 50});
const customer = await fixtures.createCustomer({email: 'buyer@example.test'});
const lines = [{itemId: item.id, qty: 2}];

const createQuote = overrides =>
  sales.post('/quotes', {customerId: customer.id, lines, ...overrides});
const reviseQuote = ({id, customerId, revision}) =>
  sales.put(`/quotes/${id}`, {customerId, revision, lines, discountPct: 10});

const countPages = pdf =>
  pdf.toString('latin1').match(/\/Type \/Page\b/g).length;

async function readDocument(typeName, {id}, options) {
  return (
    await loadDocument(db, manager.user, DOCUMENT_TYPES[typeName], id, options)
  ).document;
}

test('a long quote renders on several pages, also after a failed render', async () => {
  await assert.rejects(renderDocument({}));
  const quote = await createQuote({lines: range(200).map(() => lines[0])});
  const {headers, body} = await sales.request('GET', `/quotes/${quote.id}/pdf`);
  assert.equal(headers['content-type'], 'application/pdf');
  assert.ok(countPages(body) >= 10);
});

test('concurrent documents each get their own PDF', async () => {
  const shortDocument = await readDocument('quote', await createQuote());
  const longDocument = {...shortDocument, note: 'Long note. '.repeat(5000)};
  const pdfs = await Promise.all(
    [shortDocument, longDocument, shortDocument].map(document =>
      renderDocument(document),
    ),
  );
  assert.deepEqual(
    pdfs.map(pdf => countPages(pdf) > 1),
    [false, true, false],
  );
});

test('a render that exceeds its timeout fails, and the next one gets its own PDF', async () => {
  const longDocument = await readDocument(
    'quote',
    await createQuote({lines: range(200).map(() => lines[0])}),
  );
  const shortDocument = await readDocument('quote', await createQuote());
  const [, pdf] = await Promise.all([
    assert.rejects(renderDocument(longDocument, {timeoutMs: 1}), {
      code: 'PDF_TIMEOUT',
    }),
    renderDocument(shortDocument),
  ]);
  assert.equal(countPages(pdf), 1);
});

test('each quote revision prints its own total, and an earlier one says that it is replaced', async () => {
  const quote = await reviseQuote(await createQuote());
  const firstRevision = await readDocument('quote', quote, {revision: 1});
  assert.deepEqual(firstRevision.totals, [['Total before tax', '$100.00']]);
  assert.equal(new Map(firstRevision.details).get('Replaced by'), 'Revision 2');
  assert.deepEqual((await readDocument('quote', quote)).totals, [
    ['Subtotal', '$100.00'],
    ['Discount 10%', '-$10.00'],
    ['Total before tax', '$90.00'],
  ]);
  const {status} = await sales.request(
    'GET',
    `/quotes/${quote.id}/pdf?revision=3`,
  );
  assert.equal(status, 404);
});

test('every priced document shows the rounding between its lines and its total', async () => {
  const pricedLines = [
    [2.5, 3.99],
    [1.5, 4.99],
  ].map(([qty, unitPrice]) => ({
    qty,
    unitPrice,
    qtyOrdered: qty,
    unitCost: unitPrice,
  }));
  for (const line of pricedLines) {
    line.itemId = (await fixtures.createItem()).id;
  }
  for (const [typeName, record] of Object.entries({
    quote: await createQuote({lines: pricedLines}),
    orderConfirmation: await fixtures.createSalesOrder(pricedLines),
    purchaseOrder: await fixtures.createPurchaseOrder(pricedLines),
  })) {
    const {tables, totals} = await readDocument(typeName, record);
    assert.deepEqual(
      tables[0].rows.map(row => row.at(-1)),
      ['$9.98', '$7.49'],
    );
    assert.deepEqual(totals, [
      ['Subtotal', '$17.47'],
      ['Rounding', '-$0.01'],
      ['Total before tax', '$17.46'],
    ]);
  }
});

test('the pick list follows the bins and the packing slip lists cartons, both without prices', async () => {
  const sealant = await fixtures.createItem({
    tracking: 'lot',
    uom: 'can',
    unitPrice: 77.77,
  });
  const pickLines = [];
  for (const [code, lotOrSerial, expiryDate] of [
    ['A-1', 'EXPIRED', '2020-01-01'],
    ['A-10', 'L1', '2900-01-01'],
    ['A-2', 'L2', '2901-01-01'],
  ]) {
    const bin = await fixtures.createBin({code});
    await fixtures.addStock(sealant, bin, 2, {lotOrSerial, expiryDate});
    pickLines.push({
      itemId: sealant.id,
      fromBinId: bin.id,
      lotOrSerial,
      qty: 2,
    });
  }
  const order = await fixtures.createSalesOrder([
    {itemId: sealant.id, qtyOrdered: 5},
  ]);
  const pickList = await readDocument('pickList', order);
  assert.deepEqual(
    pickList.tables[0].rows.map(([bin, , [lot], qty]) => [bin, lot, qty]),
    [
      ['A-2', 'L2', '2 can'],
      ['A-10', 'L1', '2 can'],
      ['Not in stock', undefined, '1 can'],
    ],
  );
  await assert.rejects(readDocument('packingSlip', order), {
    code: 'INVALID_STATUS',
  });

  const {cartons} = await fixtures.shipOrder(order, pickLines.slice(1));
  const packingSlip = await readDocument('packingSlip', order);
  const [lineTable, cartonTable] = packingSlip.tables;
  assert.deepEqual(lineTable.rows[0].slice(2), ['5 can', '4 can', '1 can']);
  assert.ok(cartonTable.title.includes(cartons[0].number));
  assert.deepEqual(
    cartonTable.rows.map(row => row[1]),
    ['L1', 'L2'],
  );
  assert.doesNotMatch(JSON.stringify([pickList, packingSlip]), /77\.77|\$/);
  await operator.get(`/sales-orders/${order.id}/packing-slip`);
});

test('documents and number lookups are limited to the role and the warehouse', async () => {
  const orderLines = [{itemId: item.id, qtyOrdered: 1}];
  const warehouse = await fixtures.createWarehouse();
  const quote = await createQuote();
  const order = await fixtures.createSalesOrder(orderLines);
  const otherOrder = await fixtures.createSalesOrder(orderLines, {
    warehouseId: warehouse.id,
  });
  const purchaseOrder = await fixtures.createPurchaseOrder(orderLines);
  for (const [client, path, expectedStatus] of [
    [operator, `/quotes/${quote.id}/pdf`, 403],
    [operator, `/sales-orders/${order.id}/pdf`, 403],
    [operator, `/purchase-orders/${purchaseOrder.id}/pdf`, 403],
    [operator, `/sales-orders/${otherOrder.id}/pick-list`, 403],
    [operator, `/sales-orders/${order.id}/pick-list`, 200],
    [sales, `/sales-orders/${order.id}/pdf`, 200],
    [manager, `/sales-orders/${otherOrder.id}/pdf`, 200],
  ]) {
    assert.equal(
      (await client.request('GET', path)).status,
      expectedStatus,
      path,
    );
  }
  for (const [client, {number}, expectedCount] of [
    [sales, quote, 1],
    [sales, purchaseOrder, 0],
    [operator, quote, 0],
    [operator, otherOrder, 0],
    [manager, otherOrder, 1],
  ]) {
    const {data} = await client.get(
      `/documents?number=${number.toLowerCase()}`,
    );
    assert.equal(data.length, expectedCount, number);
  }
});

test('e-mailing a draft quote sends its PDF to the customer and marks it sent', async () => {
  const quote = await createQuote();
  assert.deepEqual(await sales.post(`/quotes/${quote.id}/email`), {
    to: customer.email,
    status: 'sent',
  });
  const {to, attachments} = mailbox.messages.at(-1);
  assert.equal(to, customer.email);
  assert.equal(attachments[0].filename, `Quotation-${quote.number}.pdf`);
  assert.equal(attachments[0].content.toString('latin1', 0, 5), '%PDF-');
});

test("a purchase order is delivered to its warehouse's address", async () => {
  const warehouse = await manager.post('/warehouses', {
    name: 'South depot',
    timeZone: 'UTC',
    address: {name: 'Dock 2', line1: '9 Mill Road', city: 'Ames'},
  });
  const order = await manager.post('/purchase-orders', {
    warehouseId: warehouse.id,
    supplierId: (await fixtures.createSupplier()).id,
    lines: [{itemId: item.id, qtyOrdered: 1}],
  });
  assert.deepEqual((await readDocument('purchaseOrder', order)).addresses[1], {
    label: 'Deliver to',
    lines: ['South depot', 'Dock 2', '9 Mill Road', 'Ames'],
  });
});

test('e-mailing a draft purchase order needs an address and opens the order', async () => {
  const order = await manager.post('/purchase-orders', {
    supplierId: (await fixtures.createSupplier()).id,
    lines: [{itemId: item.id, qtyOrdered: 1}],
  });
  const path = `/purchase-orders/${order.id}/email`;
  assert.equal((await manager.request('POST', path)).body.details.field, 'to');
  assert.equal(
    (await manager.post(path, {to: 'desk@example.test'})).status,
    'open',
  );
});

test('a revision that the sender has not seen is neither sent nor marked sent', async context => {
  const quote = await createQuote();
  const path = `/quotes/${quote.id}/email`;
  context.mock.method(app.mailer, 'sendMail', () => reviseQuote(quote));
  assert.equal((await sales.post(path)).status, 'draft');
  const {body} = await sales.request('POST', path, {version: quote.version});
  assert.equal(body.code, 'DOCUMENT_CHANGED');
});

test('a mail failure is reported and changes no status', async () => {
  const quote = await createQuote();
  await mailbox.close();
  const {status, body} = await sales.request(
    'POST',
    `/quotes/${quote.id}/email`,
  );
  assert.deepEqual([status, body.code], [502, 'MAIL_FAILED']);
  assert.equal((await sales.get(`/quotes/${quote.id}`)).status, 'draft');
});
