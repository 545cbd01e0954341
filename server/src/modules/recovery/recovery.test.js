import assert from 'node:assert/strict';
import {after, afterEach, test} from 'node:test';
import {range, remove} from 'es-toolkit';
import {backUpDatabase} from '../../../../dev/testing/backUpDatabase.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import TestDevice, {
  createNetworkError,
} from '../../../../dev/testing/TestDevice.js';
import {acknowledgeDeviceTransactions} from '../ledger/acknowledgements/issueAcknowledgements.js';
import {verifyLedger} from '../ledger/queries/verifyLedger.js';
import {settleLostWork} from './resending.js';

const backend = await createTestBackend();
const {app, db, manager, fixtures} = backend;
const serverUrl = await app.listen({host: '127.0.0.1', port: 0});
after(backend.close);

const picker = await backend.signIn('operator');
const packer = await backend.signIn('operator', {
  email: 'packer@example.test',
  name: 'Packer',
});
const [bin, otherBin] = [
  await fixtures.createBin(),
  await fixtures.createBin(),
];
const item = await fixtures.createItem();
await fixtures.addStock(item, bin, 100, {unitCost: 20});
const customer = await fixtures.createCustomer({
  email: 'buyer@customer.test',
  emailsShipments: true,
});
const restoreBaseline = await backUpDatabase(db);
afterEach(async () => {
  const {differences} = await verifyLedger(db);
  await restoreBaseline();
  assert.deepEqual(differences, []);
});

const EXPORT_PATH =
  '/exports/xero-invoices/files?from=2020-01-01&to=2020-01-31';
const createOrder = (qtyOrdered = 5) =>
  fixtures.createSalesOrder([{itemId: item.id, qtyOrdered, unitPrice: 30}], {
    customerId: customer.id,
  });
const buildLines = qty => [{itemId: item.id, fromBinId: bin.id, qty}];
const buildPick = (order, qty, completesStage = true) => ({
  type: 'pick',
  refId: order.id,
  lines: buildLines(qty),
  completesStage,
});
const buildPackAndShip = ({id: refId}, qty) => [
  {
    type: 'pack',
    refId,
    lines: buildLines(qty),
    completesStage: true,
    carton: {id: crypto.randomUUID(), weightKg: 1},
  },
  {type: 'shipment', refId, carrier: 'UPS', trackingNo: '1Z999'},
];
const buildAddition = qty => ({
  type: 'adjust',
  reason: 'Found',
  itemId: item.id,
  toBinId: otherBin.id,
  qty,
});
const listExceptions = async () =>
  (await manager.get('/stock-exceptions')).data;
const listInvoices = async () =>
  (await db('invoices').orderBy('number')).map(({number, sourceId, total}) => [
    number,
    sourceId,
    total,
  ]);
const getOrderStatus = async ({id}) =>
  (await manager.get(`/sales-orders/${id}`)).status;
const isPaused = async () => (await manager.get('/recovery')).isPaused;
const readLedger = async () => ({
  balances: await fixtures.getBalances(item),
  transactions: await db('stock_txns')
    .select('id', 'status', 'userId', 'decidedById', 'createdAt', 'occurredAt')
    .orderBy('id'),
});

async function startDevice(session) {
  const device = await (
    await new TestDevice(serverUrl).restartApp()
  ).signIn(session);
  // The server records a device's sync at most once a minute, and a real restore takes longer.
  await db('devices').update({lastSyncAt: new Date(Date.now() - 120_000)});
  return device;
}

async function postActions(device, transactions) {
  await device.runSync();
  for (const transaction of transactions) {
    await device.confirmTransaction(transaction);
  }
  await device.runSync();
}

async function confirmNumbers(overrides) {
  const {lastNumbers} = await manager.get('/recovery');
  return manager.request('POST', '/recovery/confirm', {
    ...lastNumbers,
    ...overrides,
  });
}

test('an order that two devices shipped after the backup ends with the same stock, authors, times and invoice, and no second e-mail', async () => {
  await db('companies').update({hasInvoiceSeries: true});
  const [order, laterOrder] = [await createOrder(), await createOrder(1)];
  const [firstDevice, secondDevice] = [
    await startDevice(picker),
    await startDevice(packer),
  ];
  const restoreBackup = await backUpDatabase(db);
  const {deviceId, position} = firstDevice.services.store.getState().sync;
  // A claim bypasses the queue, so no device holds it.
  const claim = await picker.postTransaction({
    type: 'pick',
    refId: order.id,
    replicaPosition: {deviceId, ...position},
  });
  await postActions(firstDevice, [buildPick(order, 2, false)]);
  await postActions(secondDevice, [
    buildPick(order, 3),
    ...buildPackAndShip(order, 5),
  ]);
  await postActions(secondDevice, [
    {
      type: 'return',
      refType: 'salesOrder',
      refId: order.id,
      lines: [{itemId: item.id, qty: 1}],
    },
  ]);
  const expectedLedger = await readLedger();
  remove(expectedLedger.transactions, ({id}) => id === claim.id);
  assert.equal((await db('shipment_emails')).length, 1);

  await restoreBackup();
  for (let count = 0; count < 30; count += 1) {
    await fixtures.createBin();
  }
  await secondDevice.restartApp();
  secondDevice.signOut();
  await secondDevice.signIn(await backend.signIn('rental'));
  await settleLostWork(app);
  assert.deepEqual(
    [await getOrderStatus(order), await listExceptions()],
    [order.status, []],
  );
  await firstDevice.runSync();
  await secondDevice.runSync();

  assert.deepEqual(await readLedger(), expectedLedger);
  assert.deepEqual(
    [
      await getOrderStatus(order),
      await fixtures.getOnHand(item),
      firstDevice.getQty(item, bin),
    ],
    ['shipped', 96, 95],
  );
  assert.deepEqual(await db('shipment_emails'), []);

  await fixtures.shipOrder(laterOrder, buildLines(1));
  assert.deepEqual(await listInvoices(), []);
  assert.deepEqual(await manager.get('/recovery'), {
    isPaused: true,
    lastNumbers: {salesOrder: 2, invoice: 1, creditNote: 1},
    deferredDocumentCount: 3,
    unsyncedDeviceCount: 0,
  });
  await assert.rejects(
    manager.post('/accounting-exports/statements', {
      family: 'invoices',
      through: '2020-01-31',
    }),
    /INVOICING_PAUSED/,
  );
  await assert.rejects(manager.get(EXPORT_PATH), /INVOICING_PAUSED/);
  assert.equal((await confirmNumbers({invoice: 0})).status, 422);
  const confirmations = await Promise.all([
    confirmNumbers({invoice: 7}),
    confirmNumbers({invoice: 7}),
  ]);
  assert.deepEqual(
    confirmations.map(({status}) => status),
    [200, 200],
  );
  assert.deepEqual(await listInvoices(), [
    ['CN-00001', order.id, 30],
    ['INV-00001', order.id, 150],
    ['INV-00008', laterOrder.id, 30],
  ]);
  await manager.get(EXPORT_PATH);
});

test('approvals are kept, whether or not the backup holds the request, and a lost author is added deactivated', async () => {
  const order = await fixtures.createPurchaseOrder([
    {itemId: item.id, qtyOrdered: 2, unitCost: 20},
  ]);
  const device = await startDevice(picker);
  await postActions(device, [
    {
      type: 'receipt',
      refId: order.id,
      itemId: item.id,
      qty: 10,
      requestApproval: true,
    },
  ]);
  const restoreBackup = await backUpDatabase(db);
  const newcomer = await backend.signIn('operator', {
    email: 'new@example.test',
    name: 'Newcomer',
  });
  await device.signIn(newcomer);
  await postActions(device, [buildAddition(50)]);
  assert.equal(device.openEntries.length, 2);
  for (const {transaction} of device.openEntries) {
    await manager.post(`/stock-txns/${transaction.id}/approve`);
  }
  await device.runSync();
  const expectedLedger = await readLedger();

  await restoreBackup();
  await device.signIn(picker);

  assert.deepEqual(await readLedger(), expectedLedger);
  assert.deepEqual(
    [await fixtures.getOnHand(item), await listExceptions()],
    [160, []],
  );
  assert.deepEqual(
    await db('users')
      .where({id: newcomer.user.id, active: false})
      .pluck('name'),
    ['Newcomer'],
  );
});

test('an interrupted resend continues, precedes the queued work that needs it, and survives a second restore', async () => {
  const order = await createOrder();
  const device = await startDevice(picker);
  const restoreBackup = await backUpDatabase(db);
  await postActions(device, [
    ...range(101).map(() => buildAddition(1)),
    buildPick(order, 5),
  ]);
  device.setOffline(true);
  await postActions(device, buildPackAndShip(order, 5));

  await restoreBackup();
  device.interceptRequest = async (send, {url}) => {
    const response = await send();
    return url === '/recovery/resend'
      ? Promise.reject(createNetworkError())
      : response;
  };
  await device.runSync();
  assert.equal(await fixtures.getOnHand(item), 200);
  device.setOffline(false);
  await device.restartApp();
  await device.runSync();
  const readOutcome = async () => [
    await getOrderStatus(order),
    await fixtures.getOnHand(item),
    device.openEntries,
  ];
  assert.deepEqual(await readOutcome(), ['shipped', 196, []]);

  await restoreBackup();
  await device.runSync();
  assert.deepEqual(await readOutcome(), ['shipped', 196, []]);
});

test('work on a lost order goes to a manager, who posts it on a replacement, and no invoice number is reused', async () => {
  const device = await startDevice(picker);
  const restoreBackup = await backUpDatabase(db);
  const lostOrder = await createOrder();
  await postActions(device, [
    buildPick(lostOrder, 5),
    ...buildPackAndShip(lostOrder, 5),
  ]);

  await restoreBackup();
  const unrelatedOrder = await createOrder(1);
  assert.equal(unrelatedOrder.number, lostOrder.number);
  await device.runSync();
  await settleLostWork(app);
  await confirmNumbers();
  await fixtures.shipOrder(unrelatedOrder, buildLines(1));
  const exceptions = await listExceptions();
  assert.deepEqual(
    exceptions.map(({kind, refNumber, actions, userId, details}) => [
      kind,
      refNumber,
      actions,
      userId,
      details.isOrderMissing,
    ]),
    Array(3).fill([
      'lostWork',
      lostOrder.number,
      ['post', 'review'],
      picker.user.id,
      true,
    ]),
  );

  const replacement = await createOrder();
  const shipment = exceptions.find(
    ({transaction}) => transaction.type === 'shipment',
  );
  const postOnOrder = orderNumber =>
    manager.post(`/stock-exceptions/${shipment.id}/resolve`, {
      action: 'post',
      orderNumber,
    });
  await assert.rejects(postOnOrder('SO-99999'), /UNKNOWN_ORDER_NUMBER/);
  await postOnOrder(replacement.number);
  await postOnOrder(replacement.number);

  assert.deepEqual(
    [
      await getOrderStatus(replacement),
      await fixtures.getOnHand(item),
      await listExceptions(),
    ],
    ['shipped', 94, []],
  );
  assert.deepEqual(await listInvoices(), [
    ['INV-00001', unrelatedOrder.id, 30],
    [lostOrder.number, replacement.id, 150],
  ]);
});

test('a late device resolves the work that was reported for lack of it, without a second pause', async () => {
  const order = await createOrder();
  const [lateDevice, device] = [
    await startDevice(picker),
    await startDevice(packer),
  ];
  const restoreBackup = await backUpDatabase(db);
  await postActions(lateDevice, [buildPick(order, 5)]);
  await postActions(device, buildPackAndShip(order, 5));

  await restoreBackup();
  await device.runSync();
  await settleLostWork(app, Date.now() + 3_600_000);
  const shipment = (await listExceptions()).find(
    ({transaction}) => transaction.type === 'shipment',
  );
  await manager.post(`/stock-exceptions/${shipment.id}/resolve`, {
    action: 'review',
  });
  await confirmNumbers();
  await lateDevice.runSync();

  assert.deepEqual(
    [await getOrderStatus(order), await listExceptions(), await isPaused()],
    ['packed', [], false],
  );
});

test('only a genuine acknowledgement of a missing transaction posts or pauses', async () => {
  const restoreBackup = await backUpDatabase(db);
  const id = crypto.randomUUID();
  const {
    results: [{acknowledgement}],
  } = await picker.post('/stock-txns/batch', {
    transactions: [{id, ...buildAddition(1)}],
    checkpointIds: [],
  });
  const resendAcknowledgements = async (...acknowledgements) =>
    (await packer.post('/recovery/resend', {acknowledgements})).acceptedIds;
  const readOutcome = async () => [
    await fixtures.getOnHand(item),
    await isPaused(),
  ];
  assert.deepEqual(await resendAcknowledgements(acknowledgement), [id]);
  await assert.rejects(
    packer.post('/sync', {checkpointIds: [crypto.randomUUID()]}),
    /DATABASE_RESTORED/,
  );
  assert.deepEqual(await readOutcome(), [101, false]);
  assert.equal(
    (await acknowledgeDeviceTransactions(db, packer.user, undefined, [id]))
      .size,
    0,
  );

  await restoreBackup();
  const [keyId, encodedClaims, signature] = acknowledgement.split('.');
  const claims = JSON.parse(Buffer.from(encodedClaims, 'base64url'));
  const alteredCopies = [
    {author: {id: manager.user.id, name: 'Manager'}},
    {transaction: {...claims.transaction, reason: 'Other'}},
    {postedAt: '2020-01-01T00:00:00.000Z'},
    {postingIndex: 9},
  ].map(changes =>
    [
      keyId,
      Buffer.from(JSON.stringify({...claims, ...changes})).toString(
        'base64url',
      ),
      signature,
    ].join('.'),
  );
  assert.deepEqual(
    await resendAcknowledgements(
      ...alteredCopies,
      '',
      'a.b.c',
      `${keyId}.${encodedClaims}.`,
    ),
    [],
  );
  assert.deepEqual(
    [await readOutcome(), await listExceptions()],
    [[100, false], []],
  );
  await Promise.all([
    resendAcknowledgements(acknowledgement, acknowledgement),
    resendAcknowledgements(acknowledgement),
  ]);
  assert.deepEqual(await readOutcome(), [101, true]);

  await restoreBackup();
  await db('acknowledgement_keys').update({
    id: crypto.randomUUID(),
    secret: '0'.repeat(64),
  });
  assert.deepEqual(await resendAcknowledgements(acknowledgement), []);
  assert.deepEqual(await readOutcome(), [100, false]);
  assert.deepEqual(
    (await listExceptions()).map(({kind, actions}) => [kind, actions]),
    [['discard', ['post', 'review']]],
  );
});
