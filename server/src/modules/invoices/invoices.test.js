import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {delay, omit, range, sortBy} from 'es-toolkit';
import {createDatedFixtures} from '../../../../dev/testing/datedFixtures.js';
import {createExchangeClient} from '../../../../dev/testing/spreadsheets.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import {up as migrateEarlierInvoices} from '../../../migrations/191_earlier_invoices.js';
import {runInTransaction} from '../../database/transactions.js';
import {issueInvoices} from './service.js';

const backend = await createTestBackend();
after(backend.close);
const {db, manager, fixtures} = backend;
const {sellStock, postOnDate} = createDatedFixtures(backend);
const bin = await fixtures.createBin();
const item = await fixtures.createItem();
await fixtures.addStock(item, bin, 1000, {createdAt: '2025-01-01T00:00:00Z'});
const taxCode = await manager.post('/tax-codes', {
  name: 'State',
  ratePct: 8.25,
});

const createTaxedCustomer = () =>
  fixtures.createCustomer({
    taxCodeId: taxCode.id,
    paymentDays: 14,
    email: 'buyer@customer.test',
  });
const listInvoices = async ({customerId}) =>
  (await manager.get(`/invoices?customerId=${customerId}&sort=createdAt`)).data;
const listAmounts = ({total, freightAmount, taxAmount, grandTotal}) => [
  total,
  freightAmount,
  taxAmount,
  grandTotal,
];
const buildPick = qty => [{itemId: item.id, fromBinId: bin.id, qty}];
const buildReturn = (order, qty) => ({
  type: 'return',
  refType: 'salesOrder',
  refId: order.id,
  lines: [{itemId: item.id, qty}],
});

test('the upgrade gives earlier shipments and returns the documents that they would get today, on their local dates', async () => {
  const setTimeZone = timeZone =>
    db('warehouses').where({id: bin.warehouseId}).update({timeZone});
  await setTimeZone('America/Los_Angeles');
  const order = await fixtures.createSalesOrder(
    [0.335, 1.115].map(unitPrice => ({
      itemId: item.id,
      qtyOrdered: 3,
      unitPrice,
    })),
    {discountPct: 10},
  );
  const {backorderId} = await fixtures.shipOrder(order, buildPick(4), {
    createdAt: '2025-03-01T07:59:59Z',
  });
  await fixtures.shipOrder(
    await manager.get(`/sales-orders/${backorderId}`),
    buildPick(2),
    {createdAt: '2025-04-01T07:00:00Z'},
  );
  await postOnDate('2025-04-02', buildReturn(order, 2));
  await postOnDate('2025-04-03', buildReturn(order, 2));
  const readDocuments = async () =>
    (await listInvoices(order)).map(invoice =>
      omit(invoice, [
        'id',
        'createdAt',
        'updatedAt',
        'creditedInvoiceId',
        'creditNotes',
      ]),
    );
  const expectedDocuments = await readDocuments();
  await db('invoices').delete();

  await migrateEarlierInvoices(db);
  await migrateEarlierInvoices(db);

  assert.deepEqual(await readDocuments(), expectedDocuments);
  assert.deepEqual(
    expectedDocuments.map(({number, invoiceDate, total}) => [
      number,
      invoiceDate,
      total,
    ]),
    [
      [order.number, '2025-02-28', 1.91],
      [`${order.number}-B1`, '2025-04-01', 2.01],
      ['CN-00001', '2025-04-02', 0.6],
      ['CN-00002', '2025-04-03', 1.31],
    ],
  );
  await setTimeZone('UTC');
});

test('the invoices of an order and its backorders add up to it, and returns credit all but the freight', async () => {
  const customer = await createTaxedCustomer();
  const order = await fixtures.createSalesOrder(
    [{itemId: item.id, qtyOrdered: 7, unitPrice: 3.335}],
    {customerId: customer.id, discountPct: 10, freightAmount: 9.99},
  );
  const {backorderId} = await fixtures.shipOrder(order, buildPick(3));
  await fixtures.shipOrder(
    await manager.get(`/sales-orders/${backorderId}`),
    buildPick(4),
  );
  await manager.patch(`/customers/${customer.id}`, {
    version: 1,
    name: 'Renamed',
    taxCodeId: null,
  });
  await manager.postTransaction(buildReturn(order, 1));
  await manager.postTransaction(buildReturn(order, 2));

  const invoices = await listInvoices(order);

  assert.deepEqual(listAmounts(order), [21.01, 9.99, 2.56, 33.56]);
  assert.deepEqual(
    invoices.map(invoice => [invoice.kind, ...listAmounts(invoice)]),
    [
      ['invoice', 9, 9.99, 1.57, 20.56],
      ['invoice', 12.01, 0, 0.99, 13],
      ['creditNote', 3, 0, 0.25, 3.25],
      ['creditNote', 6, 0, 0.49, 6.49],
    ],
  );
  assert.deepEqual(
    [invoices[0].customerName, invoices[0].creditableTotal],
    [customer.name, 10.82],
  );
  assert.match(
    String(
      await manager.get(
        `/invoices?customerId=${customer.id}&format=csv&columns=[{"name":"number"},{"name":"grandTotal"}]`,
      ),
    ),
    /,-6\.49\b/,
  );
  for (const {id, number} of [order, invoices[2]]) {
    const {data} = await manager.get(`/documents?number=${number}`);
    assert.deepEqual(
      data.map(document => document.id),
      [id],
    );
  }
  for (const {id} of [invoices[0], invoices[2]]) {
    assert.match(String(await manager.get(`/invoices/${id}/pdf`)), /^%PDF/);
  }
  assert.deepEqual(
    await manager.post(`/invoices/${invoices[0].id}/email`, {}),
    {to: customer.email},
  );
});

test('a tracking file, a completion in the office and a repeated offline batch each invoice once', async () => {
  const {id: customerId} = await fixtures.createCustomer();
  const service = await fixtures.createItem({kind: 'service'});
  const createOrder = ({id: itemId}, unitPrice) =>
    fixtures.createSalesOrder([{itemId, qtyOrdered: 2, unitPrice}], {
      customerId,
    });
  const [importedOrder, serviceOrder, offlineOrder] = [
    await createOrder(item, 1),
    await createOrder(service, 2),
    await createOrder(item, 3),
  ];
  await fixtures.pickAndPack(importedOrder, buildPick(2));
  await fixtures.pickAndPack(offlineOrder, buildPick(2));
  const transactions = [
    {type: 'shipment', refId: offlineOrder.id, carrier: 'UPS'},
    buildReturn(offlineOrder, 1),
    buildReturn(offlineOrder, 1),
  ].map(transaction => ({...transaction, id: crypto.randomUUID()}));

  for (const trackingNo of ['1Z1', '1Z2']) {
    await createExchangeClient(manager).importCsv('tracking-numbers', [
      'number,carrier,trackingNo',
      `${importedOrder.number},UPS,${trackingNo}`,
    ]);
    await manager.request('POST', `/sales-orders/${serviceOrder.id}/complete`);
    await manager.post('/stock-txns/batch', {transactions});
  }

  assert.deepEqual(
    (await listInvoices({customerId})).map(invoice => invoice.grandTotal),
    [2, 4, 6, 3, 3],
  );
});

test('credits without goods and returns together never exceed the invoice', async () => {
  const {id: customerId} = await createTaxedCustomer();
  const order = await sellStock(undefined, item, bin, {
    qty: 10,
    unitPrice: 10,
    customerId,
    freightAmount: 5,
  });
  const [invoice] = await listInvoices(order);
  const [{id}] = invoice.lines;
  const postCredit = async credit =>
    (
      await manager.request('POST', `/invoices/${invoice.id}/credit-notes`, {
        reason: 'Scratched',
        ...credit,
      })
    ).status;
  const freightCredit = {id: crypto.randomUUID(), freightAmount: 5};

  assert.deepEqual(
    (
      await Promise.all(
        range(2).map(() => postCredit({lines: [{id, amount: 60}]})),
      )
    ).sort(),
    [201, 409],
  );
  for (const [credit, expectedStatus] of [
    [freightCredit, 201],
    [freightCredit, 200],
    [{...freightCredit, freightAmount: 4}, 409],
    [{freightAmount: 0.01}, 409],
    [{lines: [{id, qty: 11}]}, 409],
    [{lines: [{id, qty: 1, amount: 1}]}, 422],
    [{}, 422],
    [{lines: [{id, qty: 1}]}, 201],
  ]) {
    assert.equal(
      await postCredit(credit),
      expectedStatus,
      JSON.stringify(credit),
    );
  }
  await manager.postTransaction(buildReturn(order, 10));

  const documents = await listInvoices(order);
  assert.deepEqual(documents.map(listAmounts), [
    [100, 5, 8.66, 113.66],
    [60, 0, 4.95, 64.95],
    [0, 5, 0.41, 5.41],
    [10, 0, 0.83, 10.83],
    [30, 0, 2.47, 32.47],
  ]);
  assert.equal(documents[0].creditableTotal, 0);
});

test('concurrent calls of issueInvoices issue each source key once, with consecutive numbers, tax and terms', async () => {
  const {id: customerId} = await createTaxedCustomer();
  const drafts = range(3).map(index => ({
    sourceKey: `test:${index}`,
    customerId,
    occurredOn: '2026-05-01',
    periodStart: '2026-05-01',
    periodEnd: '2026-05-31',
    lines: [
      {itemId: item.id, qty: 2, unitPrice: 45},
      {description: 'Setup', qty: 1, unitPrice: 10},
    ],
  }));

  const results = await Promise.all(
    range(2).map(() =>
      runInTransaction(db, trx => issueInvoices(trx, manager.user, drafts)),
    ),
  );

  assert.equal(results.flat().filter(invoice => invoice.isNew).length, 3);
  assert.deepEqual(
    sortBy(await listInvoices({customerId}), ['number']).map(
      ({number, grandTotal, dueDate, periodStart}) => [
        number,
        grandTotal,
        dueDate,
        periodStart,
      ],
    ),
    [1, 2, 3].map(value => [
      `INV-0000${value}`,
      108.25,
      '2026-05-15',
      '2026-05-01',
    ]),
  );
});

test('a shipment takes a number of the series when its order’s could collide, or the company asks for it', async () => {
  const {id: customerId} = await fixtures.createCustomer();
  await sellStock(undefined, item, bin, {
    qty: 1,
    customerId,
    number: 'CN-00001',
  });
  const [{id, version}] = (await manager.get('/companies')).data;
  await manager.patch(`/companies/${id}`, {version, hasInvoiceSeries: true});
  await sellStock(undefined, item, bin, {qty: 1, customerId});

  const values = (await listInvoices({customerId})).map(({number}) =>
    Number(/^INV-(\d+)$/.exec(number)[1]),
  );

  assert.deepEqual(values, [values[0], values[0] + 1]);
});

test('a shipment in a closed period is invoiced and booked on the first open day', async () => {
  await manager.post('/periods/close', {through: '2025-06-30'});
  const order = await sellStock('2025-06-15', item, bin, {
    qty: 2,
    unitPrice: 7,
  });

  const [{occurredOn, invoiceDate}] = await listInvoices(order);
  const {data} = await manager.get(
    `/reports/sales?from=2025-06-01&to=2025-07-31&groupBy=month&customerId=${order.customerId}`,
  );

  assert.deepEqual([occurredOn, invoiceDate], ['2025-06-15', '2025-07-01']);
  assert.deepEqual(
    data.filter(row => row.revenue).map(row => [row.id, row.revenue]),
    [['2025-07', 14]],
  );
});

test('a close waits for an uncommitted invoice of its period, and includes its revenue', async () => {
  const {id: customerId} = await fixtures.createCustomer();
  let closeRequest;
  await runInTransaction(db, async trx => {
    await issueInvoices(trx, manager.user, [
      {
        sourceKey: 'test:concurrentClose',
        customerId,
        occurredOn: '2025-07-20',
        lines: [{description: 'Setup', qty: 1, unitPrice: 10}],
      },
    ]);
    closeRequest = manager.post('/periods/close', {through: '2025-07-31'});
    await Promise.race([closeRequest, delay(1000)]);
  });
  await closeRequest;

  const {data} = await manager.get(
    `/reports/sales?from=2025-07-01&to=2025-08-31&customerId=${customerId}`,
  );
  assert.deepEqual(
    data.map(row => [row.id, row.revenue]),
    [['2025-07', 10]],
  );
});
