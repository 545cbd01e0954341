import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {pick} from 'es-toolkit';
import {assertApiError} from '../../../../dev/testing/assertApiError.js';
import {createDatedFixtures} from '../../../../dev/testing/datedFixtures.js';
import {createProductionFixtures} from '../../../../dev/testing/productionFixtures.js';
import {createRentalFixtures} from '../../../../dev/testing/rentalFixtures.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import TestDevice from '../../../../dev/testing/TestDevice.js';
import {createWarrantyFixtures} from '../../../../dev/testing/warrantyFixtures.js';
import {up as recordEarlierUnits} from '../../../migrations/206_earlier_sold_units.js';

const backend = await createTestBackend({timeZone: 'America/Chicago'});
const {manager, fixtures, db} = backend;
after(backend.close);
const {sellUnit, openClaim} = createWarrantyFixtures(backend);
const {listFields} = createDatedFixtures(backend);
const bin = await fixtures.createBin();

const getUrl = (claim, action) => `/warranty-claims/${claim.id}/${action}`;
const runAction = (claim, action, body = {}) =>
  manager.post(getUrl(claim, action), body);
const requestAction = (claim, action, body = {}) =>
  manager.request('POST', getUrl(claim, action), body);
const requestClaim = ({itemId, serial}) =>
  manager.request('POST', '/warranty-claims', {itemId, serial});
const requestTransaction = body =>
  manager.request('POST', '/stock-txns', {id: crypto.randomUUID(), ...body});
const listUnits = ({itemId, serial}, ...fields) =>
  listFields(`/sold-units?itemId=${itemId}&serial=${serial}`, fields);
const buildReturn = ({order, itemId, serial}) => ({
  type: 'return',
  refType: 'salesOrder',
  refId: order.id,
  reason: 'Not needed',
  itemId,
  lotOrSerial: serial,
  qty: 1,
});
const hasSoldSerials = async () =>
  (await manager.get('/companies')).data[0].hasSoldSerials;

async function setTerm({id}, warrantyMonths) {
  const {version} = await manager.get(`/items/${id}`);
  await manager.patch(`/items/${id}`, {version, warrantyMonths});
}

async function getAccountBalance(name) {
  const {data} = await manager.get('/journal?from=2020-01-01&to=2099-01-01');
  return data.find(({account}) => account === name)?.balance ?? 0;
}

async function createPart(qty, {lotOrSerial} = {}) {
  const part = await fixtures.createItem({
    unitCost: 4,
    unitPrice: 10,
    tracking: lotOrSerial ? 'lot' : 'none',
  });
  await fixtures.addStock(part, bin, qty, {lotOrSerial});
  return {part, line: {itemId: part.id, fromBinId: bin.id, lotOrSerial}};
}

test('serials shipped before the upgrade get the first term of their item', async () => {
  assert.equal(await hasSoldSerials(), false);
  const item = await fixtures.createItem({tracking: 'serial'});
  const unit = await sellUnit('OLD-1', {
    item,
    shippedAt: '2024-03-01T03:00:00Z',
  });
  const returnedUnit = await sellUnit('OLD-2', {item});
  await manager.postTransaction(buildReturn(returnedUnit));
  assert.equal(await hasSoldSerials(), true);
  const readRows = async () =>
    (await db('sold_units').orderBy('serial')).map(({id, ...row}) => row);
  const expectedRows = await readRows();
  await db('sold_units').delete();
  await db('companies').update({hasSoldSerials: false});

  await recordEarlierUnits(db);
  await recordEarlierUnits(db);

  assert.deepEqual(await readRows(), expectedRows);
  assert.equal(await hasSoldSerials(), true);
  assert.deepEqual(await listUnits(unit, 'warrantyEnd'), [[null]]);
  await setTerm(item, 12);
  await setTerm(item, null);
  await setTerm(item, 60);
  assert.deepEqual(await listUnits(unit, 'warrantyStart', 'warrantyEnd'), [
    ['2024-02-29', '2025-02-28'],
  ]);
});

test('a cover is fixed at the shipment, ends with a return and starts again with a resale', async () => {
  const item = await fixtures.createItem({
    tracking: 'serial',
    warrantyMonths: 1,
  });
  const unit = await sellUnit('RESOLD', {
    item,
    shippedAt: '2025-02-01T05:30:00Z',
  });
  await setTerm(item, 600);
  assert.deepEqual(await listUnits(unit, 'warrantyEnd', 'isCovered'), [
    ['2025-02-28', false],
  ]);

  await manager.postTransaction(buildReturn(unit));
  await assertApiError(requestClaim(unit), 422, 'SERIAL_NOT_SOLD');
  const line = {itemId: item.id, lotOrSerial: unit.serial, qty: 1};
  await manager.postTransaction({
    type: 'transfer',
    ...line,
    fromBinId: (await fixtures.getBin('QUARANTINE')).id,
    toBinId: bin.id,
  });
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 1},
  ]);
  await fixtures.shipOrder(order, [{...line, fromBinId: bin.id}], {
    createdAt: '2025-06-15T12:00:00Z',
  });

  assert.deepEqual(await listUnits(unit, 'status', 'customerId'), [
    ['withCustomer', order.customerId],
    ['returned', unit.order.customerId],
  ]);
  assert.deepEqual(
    pick(await openClaim({...unit, serial: 'resold'}), [
      'serial',
      'customerId',
      'isCovered',
      'warrantyEnd',
    ]),
    {
      serial: 'RESOLD',
      customerId: order.customerId,
      isCovered: true,
      warrantyEnd: '2075-06-15',
    },
  );
});

test('a unit is on one open claim, during which nothing brings it into stock', async () => {
  const unit = await sellUnit('TAKEN-IN');
  const {part} = await createPart(5);
  const serverUrl = await backend.app.listen({host: '127.0.0.1', port: 0});
  const device = await (
    await new TestDevice(serverUrl).restartApp()
  ).signIn(await backend.signIn('operator'));
  await device.runSync();
  const stock = {itemId: unit.itemId, lotOrSerial: unit.serial};
  const count = {
    type: 'count',
    lines: [
      {...stock, binId: bin.id, expectedQty: 0, countedQty: 1},
      {itemId: part.id, binId: unit.bin.id, expectedQty: 0, countedQty: 1},
    ],
  };
  device.setOffline(true);
  await device.confirmTransaction(count);

  const responses = await Promise.all([requestClaim(unit), requestClaim(unit)]);

  assert.deepEqual(responses.map(({status}) => status).sort(), [201, 409]);
  for (const transaction of [
    count,
    buildReturn(unit),
    {type: 'adjust', reason: 'Found', ...stock, toBinId: bin.id, qty: 1},
  ]) {
    await assertApiError(
      requestTransaction(transaction),
      409,
      'CUSTOMER_PROPERTY',
    );
  }
  device.setOffline(false);
  await device.runSync();
  assert.deepEqual(device.openEntries, []);
  assert.deepEqual(
    [await fixtures.getOnHand(unit.item), await fixtures.getOnHand(part)],
    [0, 6],
  );
  await assert.rejects(
    async () =>
      device.confirmTransaction({...count, lines: count.lines.slice(0, 1)}),
    {code: 'CUSTOMER_PROPERTY'},
  );
});

test('a covered repair takes only unreserved parts, books them to warranty costs and invoices nothing', async () => {
  const claim = await openClaim(await sellUnit('REPAIRED'));
  const {part, line} = await createPart(5, {lotOrSerial: 'L1'});
  await fixtures.createSalesOrder([{itemId: part.id, qtyOrdered: 3}]);

  await assertApiError(
    requestAction(claim, 'repair', {lines: [{...line, qty: 3}]}),
    409,
    'STOCK_RESERVED',
  );
  await assertApiError(
    requestAction(claim, 'repair', {labourAmount: 5}),
    422,
    'CLAIM_COVERED',
  );
  assert.equal(
    (await requestAction(claim, 'repair', {lines: [{itemId: part.id, qty: 1}]}))
      .status,
    422,
  );
  const repairedClaim = await runAction(claim, 'repair', {
    lines: [{...line, qty: 2}],
  });

  assert.deepEqual(pick(repairedClaim, ['status', 'issuedCost', 'invoiceId']), {
    status: 'repaired',
    issuedCost: 8,
    invoiceId: null,
  });
  assert.equal(await fixtures.getOnHand(part), 3);
  assert.equal(await getAccountBalance('warrantyCosts'), 8);
  const trace = await manager.get(`/trace?itemId=${part.id}&lotOrSerial=L1`);
  assert.equal(trace.lots[0].qtyUnaccounted, 0);
  assert.deepEqual(
    trace.shipments.map(row => [row.customerId, row.qty]),
    [[claim.customerId, 2]],
  );
  await assertApiError(requestAction(claim, 'credit'), 409, 'INVALID_STATUS');
  assert.equal((await openClaim(claim)).isCovered, true);
});

test('work outside the cover is invoiced at the customer’s prices with tax, and its parts are a cost of sales', async () => {
  const {part, line} = await createPart(5);
  const service = await fixtures.createItem({kind: 'service', unitPrice: 60});
  const customer = await fixtures.createCustomer({
    taxCodeId: (await manager.post('/tax-codes', {name: 'State', ratePct: 10}))
      .id,
    priceListId: (
      await manager.post('/price-lists', {
        name: 'Trade',
        prices: [{itemId: part.id, minQty: 3, unitPrice: 8}],
      })
    ).id,
  });
  const claim = await openClaim(
    await sellUnit('EXPIRED', {
      customerId: customer.id,
      shippedAt: '2024-01-10T12:00:00Z',
    }),
  );
  assert.equal(claim.isCovered, false);
  const previousBalance = await getAccountBalance('costOfGoodsSold');
  await manager.postTransaction({
    type: 'claimIssue',
    refId: claim.id,
    ...line,
    qty: 1,
  });
  await assertApiError(
    requestAction(claim, 'cover', {isCovered: true, coverReason: 'Goodwill'}),
    409,
    'PARTS_ISSUED',
  );

  const {invoiceId} = await runAction(claim, 'repair', {
    lines: [
      {...line, qty: 2},
      {itemId: service.id, qty: 1.5},
    ],
    labourAmount: 16,
  });

  // 3 × 8 + 1.5 × 60 + 16
  assert.deepEqual(
    pick(await manager.get(`/invoices/${invoiceId}`), [
      'total',
      'grandTotal',
      'sourceNumber',
    ]),
    {
      total: 130,
      grandTotal: 143,
      sourceNumber: claim.number,
    },
  );
  assert.equal(
    await getAccountBalance('costOfGoodsSold'),
    previousBalance + 12,
  );
  assert.deepEqual(
    await listFields(`/reports/sales?groupBy=order&itemId=${part.id}`, [
      'revenue',
      'costOfSales',
    ]),
    [[24, 12]],
  );
});

test('a free replacement is traced to the customer, keeps the cover and is credited on the first invoice', async () => {
  const unit = await sellUnit('FAULTY', {
    shippedAt: '2024-01-10T12:00:00Z',
    discountPct: 10,
  });
  await fixtures.addStock(unit.item, bin, 1, {lotOrSerial: 'SPARE'});
  const claim = await openClaim(unit);
  await runAction(claim, 'cover', {isCovered: true, coverReason: 'Goodwill'});
  const order = await fixtures.createSalesOrder([
    {itemId: unit.itemId, qtyOrdered: 1},
  ]);
  await assertApiError(
    requestAction(claim, 'replace', {serial: 'SPARE'}),
    409,
    'STOCK_RESERVED',
  );
  await assertApiError(
    requestAction(claim, 'replace', {serial: 'FAULTY'}),
    409,
    'REPLACEMENT_NOT_IN_STOCK',
  );
  await manager.post(`/sales-orders/${order.id}/cancel`);

  const {status, invoiceId} = await runAction(claim, 'replace', {
    serial: 'SPARE',
    carrier: 'UPS',
    trackingNo: '1Z9',
  });

  assert.deepEqual([status, invoiceId], ['replaced', null]);
  const replacement = {...unit, serial: 'SPARE'};
  assert.deepEqual(
    await listUnits(replacement, 'customerId', 'warrantyEnd', 'replacedSerial'),
    [[claim.customerId, '2025-01-10', 'FAULTY']],
  );
  const {shipments} = await manager.get(
    `/trace?itemId=${unit.itemId}&lotOrSerial=SPARE`,
  );
  assert.deepEqual(
    shipments.map(row => [row.customerId, row.number, row.trackingNo]),
    [[claim.customerId, claim.number, '1Z9']],
  );
  await assertApiError(requestClaim(unit), 422, 'SERIAL_NOT_SOLD');
  await assertApiError(
    requestTransaction(buildReturn(unit)),
    409,
    'CLAIM_SETTLED',
  );

  await runAction(await openClaim(replacement), 'credit');

  assert.deepEqual(
    await listFields(`/invoices?customerId=${claim.customerId}`, [
      'kind',
      'total',
    ]),
    [
      ['creditNote', 450],
      ['invoice', 450],
    ],
  );
  assert.deepEqual(await listUnits(replacement, 'status'), [['credited']]);
  assert.equal(await fixtures.getOnHand(unit.item), 0);
});

test('a trace shows a replaced or credited unit as returned, until it is sold again', async () => {
  const unit = await sellUnit('TRACED-1');
  await fixtures.addStock(unit.item, bin, 1, {lotOrSerial: 'TRACED-2'});
  async function getQuantitiesByNumber(serial) {
    const {shipments} = await manager.get(
      `/trace?itemId=${unit.itemId}&lotOrSerial=${serial}`,
    );
    return Object.fromEntries(
      shipments.map(row => [row.number, [row.qtyReturned, row.qtyAtCustomer]]),
    );
  }
  const claim = await openClaim(unit);
  await runAction(claim, 'replace', {serial: 'TRACED-2'});
  assert.deepEqual(await getQuantitiesByNumber('TRACED-1'), {
    [unit.order.number]: [1, 0],
  });
  assert.deepEqual(await getQuantitiesByNumber('TRACED-2'), {
    [claim.number]: [0, 1],
  });

  await runAction(await openClaim({...unit, serial: 'TRACED-2'}), 'credit');
  assert.deepEqual(await getQuantitiesByNumber('TRACED-2'), {
    [claim.number]: [1, 0],
  });

  const {order} = await sellUnit('TRACED-1', {item: unit.item});
  assert.deepEqual(await getQuantitiesByNumber('TRACED-1'), {
    [unit.order.number]: [1, 0],
    [order.number]: [0, 1],
  });
});

test('a replacement outside the cover is invoiced, has a new warranty and can be credited in part', async () => {
  const unit = await sellUnit('WORN', {shippedAt: '2024-01-10T12:00:00Z'});
  await fixtures.addStock(unit.item, bin, 1, {lotOrSerial: 'BOUGHT'});
  const {invoiceId} = await runAction(await openClaim(unit), 'replace', {
    serial: 'BOUGHT',
  });
  const claim = await openClaim({...unit, serial: 'BOUGHT'});
  assert.equal(claim.isCovered, true);

  await assertApiError(
    requestAction(claim, 'credit', {amount: 500.01}),
    422,
    'UNIT_CREDIT_LIMIT',
  );
  await runAction(claim, 'credit', {amount: 120});

  assert.deepEqual(
    pick(await manager.get(`/invoices/${invoiceId}`), [
      'total',
      'creditableTotal',
    ]),
    {total: 500, creditableTotal: 380},
  );
});

test('a lent replacement is a warranty check-out, and is not invoiced', async () => {
  const {createUnit, getUnit, buildCheckIn} = createRentalFixtures(backend);
  const claim = await openClaim(await sellUnit('LENT-FOR'));
  const fleetUnit = await createUnit('LOAN-1');
  const loan = {
    ...pick(fleetUnit, ['itemId', 'serial']),
    dueDate: '2999-01-01',
  };

  assert.equal((await runAction(claim, 'lend', loan)).loanUnitId, fleetUnit.id);

  assert.deepEqual(
    pick(await getUnit(fleetUnit), ['rentalType', 'customerId']),
    {rentalType: 'warranty', customerId: claim.customerId},
  );
  await assertApiError(requestAction(claim, 'lend', loan), 409, 'LOAN_OUT');
  await manager.postTransaction(buildCheckIn(fleetUnit));
  assert.equal((await runAction(claim, 'cancel')).loanUnitId, null);
  assert.deepEqual(
    await listFields(`/invoices?customerId=${claim.customerId}`, [
      'sourceType',
    ]),
    [['salesOrder']],
  );
});

test('the report counts a claim under its work order and each component lot, and once in the totals', async () => {
  const {releaseBom, releaseWorkOrder} = createProductionFixtures(manager);
  const item = await fixtures.createItem({
    tracking: 'serial',
    warrantyMonths: 12,
  });
  const itemId = item.id;
  const {part, line} = await createPart(9, {lotOrSerial: 'SEAL-7'});
  await releaseBom(item, [[part, 1]]);
  const numbers = [];
  for (const serial of ['MADE-1', 'MADE-2']) {
    const {id: refId, number} = await releaseWorkOrder(item, 1);
    const stock = {itemId, lotOrSerial: serial, qty: 1};
    await manager.postTransaction({type: 'issue', refId, ...line, qty: 1});
    await manager.postTransaction({
      type: 'output',
      refId,
      ...stock,
      toBinId: bin.id,
    });
    await fixtures.shipOrder(
      await fixtures.createSalesOrder([{itemId, qtyOrdered: 1}]),
      [{...stock, fromBinId: bin.id}],
    );
    await runAction(await openClaim({itemId, serial}), 'repair', {
      lines: [{...line, qty: 1}],
    });
    numbers.push(number);
  }
  await openClaim(await sellUnit('OPENING', {item}));
  await runAction(await openClaim({itemId, serial: 'MADE-1'}), 'cancel');

  const url = `/reports/warranty-claims?itemId=${itemId}`;
  assert.deepEqual(
    await listFields(url, ['sku', 'claimCount', 'repairedCount', 'issuedCost']),
    [[item.sku, 3, 2, 8]],
  );
  const firstPage = await manager.get(`${url}&groupBy=lot&totals=true&limit=2`);
  const secondPage = await manager.get(
    `${url}&groupBy=lot&cursor=${firstPage.nextCursor}`,
  );
  assert.deepEqual(
    new Map(
      [...firstPage.data, ...secondPage.data].map(row => [
        row.lotCode,
        row.claimCount,
      ]),
    ),
    new Map([
      ['SEAL-7', 2],
      [numbers[0], 1],
      [numbers[1], 1],
      [null, 1],
    ]),
  );
  assert.deepEqual(pick(firstPage.totals, ['count', 'claimCount']), {
    count: 4,
    claimCount: 3,
  });
  assert.deepEqual(await listFields(`${url}&groupBy=month`, ['claimCount']), [
    [3],
  ]);
  assert.deepEqual(
    await listFields(
      `/warranty-claims?lotCode=${numbers[1]}&lotItemId=${itemId}`,
      ['serial'],
    ),
    [['MADE-2']],
  );
  for (const path of ['/warranty-claims', '/sold-units']) {
    assert.deepEqual(await listFields(`${path}?search=made-2`, ['serial']), [
      ['MADE-2'],
    ]);
  }
});
