import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import RecordStore from '@aisleworks/domain/common/RecordStore.js';
import {findTrackingQuestion} from '@aisleworks/domain/features/fulfilment/trackingNumber.js';
import {noop, range} from 'es-toolkit';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import {MailError} from '../../mailer.js';
import {sendShipmentEmails} from './shipmentEmails.js';

const backend = await createTestBackend();
after(backend.close);
const {app, db, manager, fixtures, mailbox} = backend;
const item = await fixtures.createItem({name: 'Foot valve'});
const bin = await fixtures.createBin();
await fixtures.addStock(item, bin, 100);

const readOrder = ({id}) => manager.get(`/sales-orders/${id}`);
const buildShipment = (order, fields) => ({
  id: crypto.randomUUID(),
  type: 'shipment',
  refId: order.id,
  carrier: 'DHL',
  ...fields,
});
const listMessages = ({number}) =>
  mailbox.messages.filter(({subject}) => subject.includes(number));

async function readShipment(order) {
  const {status, carrier, trackingNo, cartons} = await readOrder(order);
  return [
    status,
    carrier,
    trackingNo,
    cartons.map(carton => carton.trackingNo),
  ];
}

async function createPackedOrder(cartonCount, customerFields) {
  const {id: customerId} = await fixtures.createCustomer(customerFields);
  const order = await fixtures.createSalesOrder(
    [{itemId: item.id, qtyOrdered: cartonCount}],
    {customerId},
  );
  const line = {refId: order.id, itemId: item.id};
  await manager.postTransaction({
    type: 'pick',
    ...line,
    fromBinId: bin.id,
    qty: cartonCount,
    completesStage: true,
  });
  for (const index of range(cartonCount)) {
    await manager.postTransaction({
      type: 'pack',
      ...line,
      qty: 1,
      carton: {id: crypto.randomUUID(), weightKg: 1},
      completesStage: index === cartonCount - 1,
    });
  }
  return readOrder(order);
}

test('each carton keeps its tracking number, and the customer gets them in one e-mail', async () => {
  const order = await createPackedOrder(2, {
    email: 'dock@customer.test',
    emailsShipments: true,
  });
  const silentOrder = await createPackedOrder(1, {
    email: 'other@customer.test',
  });
  const cartons = order.cartons.map(({id}, index) => ({
    id,
    trackingNo: `JD-${index}`,
  }));
  assert.equal(
    (await manager.tryTransaction(buildShipment(silentOrder, {cartons}))).body
      .code,
    'UNKNOWN_CARTON',
  );
  const shipment = buildShipment(order, {cartons});

  await manager.postTransaction(shipment);
  await manager.postTransaction(
    buildShipment(silentOrder, {trackingNo: 'JD-9'}),
  );
  await Promise.all([sendShipmentEmails(app), sendShipmentEmails(app)]);
  await manager.postTransaction(shipment);
  await sendShipmentEmails(app);

  assert.deepEqual(await readShipment(order), [
    'shipped',
    'DHL',
    'JD-0',
    ['JD-0', 'JD-1'],
  ]);
  assert.deepEqual(await readShipment(silentOrder), [
    'shipped',
    'DHL',
    'JD-9',
    ['JD-9'],
  ]);
  assert.deepEqual(
    mailbox.messages.map(({to}) => to),
    ['dock@customer.test'],
  );
  assert.match(
    mailbox.messages[0].text,
    /with DHL\.\n\nTracking:\nJD-0\nJD-1\n\nShipped:\n2 EA Foot valve/,
  );
});

test('a refused e-mail is sent later, and one that may have arrived is not', async () => {
  const [company] = (await manager.get('/companies')).data;
  await manager.patch(`/companies/${company.id}`, {
    version: company.version,
    emailsShipments: true,
  });
  for (const [reason, expectedState, expectedCount] of [
    ['connection', 'sent', 1],
    ['unconfirmed', 'unconfirmed', 0],
    ['recipient', 'failed', 0],
  ]) {
    const order = await createPackedOrder(1, {email: 'dock@customer.test'});
    await manager.postTransaction(buildShipment(order));
    const mailer = {
      sendMail: () =>
        Promise.reject(new MailError(reason, new Error('Injected failure'))),
    };

    await sendShipmentEmails({db, mailer, log: {error: noop}});
    await db('shipment_emails').update({nextAttemptAt: new Date(0)});
    await sendShipmentEmails(app);

    assert.deepEqual(
      [(await readOrder(order)).shipmentEmailState, listMessages(order).length],
      [expectedState, expectedCount],
    );
  }
});

test('a carrier’s file ships packed orders once, with one row per carton', async () => {
  const [order, heldOrder] = [
    await createPackedOrder(2),
    await createPackedOrder(1),
  ];
  await manager.post(`/sales-orders/${heldOrder.id}/hold`, {});
  const initialQty = await fixtures.getOnHand(item);
  const content = [
    'Order - Number,Shipment - Tracking Number,Carrier - Name',
    `${order.number},1Z-A,UPS`,
    `${heldOrder.number},1Z-B,UPS`,
    `${order.number},1Z-C,UPS`,
    `${order.number},1Z-D,UPS`,
  ].join('\n');
  async function importContent(query = '') {
    const result = await manager.post(
      `/imports/tracking-numbers${query}`,
      content,
      {'content-type': 'text/csv'},
    );
    return [
      result.updatedCount,
      result.unchangedCount,
      result.skippedRows.map(({row}) => row),
    ];
  }

  assert.deepEqual(await importContent('?dryRun=true'), [1, 0, [3, 5]]);
  assert.equal((await readOrder(order)).status, 'packed');
  assert.deepEqual(await importContent(), [1, 0, [3, 5]]);
  assert.deepEqual(await importContent(), [0, 1, [3, 5]]);

  assert.deepEqual(await readShipment(order), [
    'shipped',
    'UPS',
    '1Z-A',
    ['1Z-A', '1Z-C'],
  ]);
  assert.equal(await fixtures.getOnHand(item), initialQty - 2);
});

test('the tracking number of any carton finds its order, and is questioned for another order', async () => {
  const order = await createPackedOrder(2);
  const cartons = order.cartons.map(({id}, index) => ({
    id,
    trackingNo: `1ZPARCEL77${index}`,
  }));
  await manager.postTransaction(buildShipment(order, {cartons}));
  const state = RecordStore.from({salesOrders: [await readOrder(order)]});

  for (const {trackingNo} of cartons) {
    const search = trackingNo.slice(2).toLowerCase();
    const {data: results} = await manager.get(`/search?search=${search}`);
    const {data: orders} = await manager.get(
      `/sales-orders?search=${search}+${order.number}&totals=true`,
    );
    assert.deepEqual(
      [
        results.map(({record}) => record.id),
        orders.map(({id}) => id),
        findTrackingQuestion(state, {value: trackingNo})?.code,
      ],
      [[order.id], [order.id], 'USED_TRACKING_NUMBER'],
    );
  }
});

test('a new address, but no other amendment, marks the carton labels as not printed', async () => {
  const order = await createPackedOrder(1, {
    address: {line1: '1 Old Road', city: 'Waverly'},
  });
  await manager.postTransaction({
    type: 'pack',
    refId: order.id,
    printedCartonId: order.cartons[0].id,
  });
  async function amendOrder(changes) {
    const {version} = await readOrder(order);
    const {cartons} = await manager.patch(`/sales-orders/${order.id}`, {
      version,
      ...changes,
    });
    return cartons[0].labelPrinted;
  }

  assert.equal(
    await amendOrder({note: 'Ring first', shipTo: order.shipTo}),
    true,
  );
  assert.equal(
    await amendOrder({shipTo: {line1: '2 New Road', city: 'Waverly'}}),
    false,
  );
});
