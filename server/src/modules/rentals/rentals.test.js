import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createRentalFixtures} from '../../../../dev/testing/rentalFixtures.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import TestDevice from '../../../../dev/testing/TestDevice.js';

const backend = await createTestBackend({timeZone: 'Pacific/Honolulu'});
const {manager, fixtures} = backend;
const serverUrl = await backend.app.listen({host: '127.0.0.1', port: 0});
after(backend.close);

const {createUnit, getUnit, buildCheckOut, buildCheckIn} =
  createRentalFixtures(backend);
const clerk = await backend.signIn('rental');
const customer = await fixtures.createCustomer({name: 'Oakes Civil'});

async function getErrorCode(pendingResponse) {
  return (await pendingResponse).body.code;
}

function buildPick(order, {itemId, serial, bin}) {
  return {
    type: 'pick',
    refId: order.id,
    itemId,
    lotOrSerial: serial,
    fromBinId: bin.id,
    qty: 1,
  };
}

test('a unit goes out, comes back to repair and leaves the fleet, with its value and history intact', async () => {
  const item = await fixtures.createItem({tracking: 'serial', unitCost: 610});
  const unit = await createUnit('GEN/1 ?#', {item});
  const url = `/rental-units/${encodeURIComponent(unit.serial)}`;
  const checkout = await clerk.postTransaction(
    buildCheckOut(unit, customer, {rentalType: 'warranty'}),
  );
  assert.equal((await getUnit(unit)).state, 'loaned');
  assert.deepEqual(await fixtures.getBalances(item), {
    'AT-CUSTOMER/GEN/1 ?#': 1,
  });
  assert.equal(
    (await backend.db('item_valuations').where({id: item.id}).first())
      .stockValue,
    610,
  );
  assert.equal(await getErrorCode(clerk.request('DELETE', url)), 'UNIT_OUT');

  await clerk.post(`${url}/extend`, {dueDate: '2999-02-01'});
  await clerk.postTransaction(
    buildCheckIn(unit, {conditionNote: 'Cord frayed', needsRepair: true}),
  );
  assert.deepEqual(await fixtures.getBalances(item), {
    [`${unit.bin.code}/GEN/1 ?#`]: 1,
  });
  assert.equal(
    await getErrorCode(clerk.tryTransaction(buildCheckOut(unit, customer))),
    'UNIT_IN_REPAIR',
  );
  assert.equal(
    await getErrorCode(clerk.tryTransaction(buildCheckIn(unit))),
    'UNIT_NOT_OUT',
  );
  await clerk.post(`${url}/finish-repair`, {conditionNote: 'New cord'});
  await clerk.delete(url);
  await clerk.post('/rental-units', {
    itemId: item.id,
    serial: unit.serial,
    subscriptionEnd: '2030-01-01',
  });
  const renewedUnit = await clerk.post(`${url}/renew`, {
    warrantyEnd: '2031-01-01',
  });
  assert.deepEqual(
    [renewedUnit.warrantyEnd, renewedUnit.subscriptionEnd],
    ['2031-01-01', '2030-01-01'],
  );

  const firstPage = await clerk.get(`${url}/history?limit=5`);
  const lastPage = await clerk.get(
    `${url}/history?cursor=${firstPage.nextCursor}`,
  );
  assert.deepEqual(
    [...firstPage.data, ...lastPage.data]
      .map(entry =>
        [entry.type, entry.conditionNote ?? entry.customerName]
          .join(' ')
          .trim(),
      )
      .reverse(),
    [
      'adjust',
      'enrol',
      'rentalOut Oakes Civil',
      'extend',
      'rentalIn Cord frayed',
      'finishRepair New cord',
      'remove',
      'enrol',
      'renew',
    ],
  );
  const pdf = await clerk.get(`/rental-checkouts/${checkout.id}/pdf`);
  assert.equal(pdf.subarray(0, 5).toString(), '%PDF-');
});

test("a unit due today becomes overdue at midnight in the warehouse's time zone", async context => {
  const unit = await createUnit('DUE-1');
  await clerk.postTransaction(
    buildCheckOut(unit, customer, {dueDate: '2020-03-30'}),
  );
  const now = context.mock.method(Date, 'now');
  for (const [timestamp, expected] of [
    ['2020-03-31T09:59:59Z', false],
    ['2020-03-31T10:00:00Z', true],
  ]) {
    now.mock.mockImplementation(() => Date.parse(timestamp));
    assert.equal((await getUnit(unit)).overdue, expected);
    const {data} = await clerk.get('/rental-units?overdue=true&search=DUE-1');
    assert.equal(data.length, Number(expected));
  }
});

test("a fleet unit cannot be picked or written off, and an operator's device knows it but not its customer", async () => {
  const unit = await createUnit('FLEET-1');
  const order = await fixtures.createSalesOrder([
    {itemId: unit.itemId, qtyOrdered: 1},
  ]);
  const operator = await backend.signIn('operator');
  const device = await (
    await new TestDevice(serverUrl).restartApp()
  ).signIn(operator);
  const pick = buildPick(order, unit);
  await assert.rejects(device.confirmTransaction(pick), {code: 'FLEET_UNIT'});
  for (const transaction of [pick, {...pick, type: 'adjust', reason: 'Lost'}]) {
    assert.equal(
      await getErrorCode(operator.tryTransaction(transaction)),
      'FLEET_UNIT',
    );
  }
  await clerk.postTransaction(buildCheckOut(unit, customer));
  await device.runSync();
  const {state, customerId, customerName} = device.state.get(
    'rentalUnits',
    unit.id,
  );
  assert.deepEqual(
    [state, customerId, customerName],
    ['rented', undefined, undefined],
  );
  assert.equal(
    (await operator.request('GET', '/rental-units/FLEET-1')).status,
    403,
  );
});

test('of a concurrent enrolment and pick of one serial, exactly one succeeds', async () => {
  const item = await fixtures.createItem({tracking: 'serial'});
  const bin = await fixtures.createBin();
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 5},
  ]);
  for (const serial of ['C-1', 'C-2', 'C-3', 'C-4', 'C-5']) {
    await fixtures.addStock(item, bin, 1, {lotOrSerial: serial});
    const responses = await Promise.all([
      manager.tryTransaction(buildPick(order, {itemId: item.id, serial, bin})),
      clerk.request('POST', '/rental-units', {itemId: item.id, serial}),
    ]);
    assert.deepEqual(responses.map(({status}) => status).sort(), [201, 409]);
  }
});

test('enrolment refuses staged, absent and already enrolled serials, and then enrols none of the batch', async () => {
  await createUnit('SHARED-1');
  const item = await fixtures.createItem({tracking: 'serial'});
  const bin = await fixtures.createBin();
  for (const lotOrSerial of ['FREE-1', 'STAGED-1', 'SHARED-1']) {
    await fixtures.addStock(item, bin, 1, {lotOrSerial});
  }
  const order = await fixtures.createSalesOrder([
    {itemId: item.id, qtyOrdered: 2},
  ]);
  await manager.postTransaction(
    buildPick(order, {itemId: item.id, serial: 'STAGED-1', bin}),
  );
  for (const [serial, expectedCode] of Object.entries({
    'STAGED-1': 'SERIAL_STAGED',
    'ABSENT-1': 'SERIAL_NOT_IN_STOCK',
    'FREE-1': 'ALREADY_IN_FLEET',
  })) {
    const units = ['FREE-1', serial].map(code => ({
      itemId: item.id,
      serial: code,
    }));
    assert.equal(
      await getErrorCode(clerk.request('POST', '/rental-units/batch', {units})),
      expectedCode,
    );
  }
  assert.equal(
    (await clerk.request('GET', '/rental-units/FREE-1')).status,
    404,
  );
  // Another item's fleet unit has this serial, which does not make this one a fleet unit.
  await manager.postTransaction(
    buildPick(order, {itemId: item.id, serial: 'SHARED-1', bin}),
  );
});

test('two items each have a fleet unit with the same serial, which itemId tells apart', async () => {
  const units = [await createUnit('TWIN-1'), await createUnit('TWIN-1')];
  await clerk.postTransaction(buildCheckOut(units[1], customer));
  await clerk.post(
    `/rental-units/TWIN-1/start-repair?itemId=${units[0].itemId}`,
    {conditionNote: 'Leaks'},
  );
  assert.deepEqual(
    [(await getUnit(units[0])).state, (await getUnit(units[1])).state],
    ['repair', 'rented'],
  );
  assert.equal(
    await getErrorCode(clerk.request('GET', '/rental-units/TWIN-1')),
    'AMBIGUOUS_SERIAL',
  );
  const {updatedCount} = await manager.post(
    '/imports/rental-units',
    [
      'sku,serial,warrantyEnd',
      ...units.map(({sku}) => `${sku},TWIN-1,2031-01-01`),
    ].join('\n'),
    {'content-type': 'text/csv'},
  );
  assert.equal(updatedCount, 2);
});

test('a check-out of several units is refused whole when one is held', async () => {
  const units = [await createUnit('SET-1'), await createUnit('SET-2')];
  const lines = units.map(({itemId, serial}) => ({
    itemId,
    lotOrSerial: serial,
  }));
  await manager.post('/lots/hold', {...lines[1], reason: 'Recall'});
  assert.equal(
    await getErrorCode(
      clerk.tryTransaction(buildCheckOut(units[0], customer, {lines})),
    ),
    'LOT_HELD',
  );
  assert.equal((await getUnit(units[0])).state, 'available');
});

test('a unit whose bin and customer were deleted is checked in to RECEIVING and keeps its history', async () => {
  const unit = await createUnit('ORPHAN-1');
  const formerCustomer = await fixtures.createCustomer();
  await clerk.postTransaction(buildCheckOut(unit, formerCustomer));
  await manager.delete(`/bins/${unit.bin.id}`);
  await clerk.postTransaction(buildCheckIn(unit));
  await manager.delete(`/customers/${formerCustomer.id}`);
  assert.deepEqual(await fixtures.getBalances(unit.item), {
    'RECEIVING/ORPHAN-1': 1,
  });
  const {data} = await clerk.get('/rental-units/ORPHAN-1/history');
  assert.equal(data[1].customerName, formerCustomer.name);
  assert.equal(
    await getErrorCode(
      clerk.tryTransaction(buildCheckOut(unit, formerCustomer)),
    ),
    'DELETED_REFERENCE',
  );
});

test("a clerk can neither read nor change another warehouse's unit", async () => {
  const unit = await createUnit('NORTH-1');
  const checkout = await clerk.postTransaction(buildCheckOut(unit, customer));
  const {id: warehouseId} = await fixtures.createWarehouse();
  const otherClerk = await backend.signIn('rental', {
    email: 'south@aisleworks.test',
    warehouseId,
  });
  const responses = await Promise.all([
    otherClerk.request('GET', '/rental-units/NORTH-1'),
    otherClerk.request('GET', '/rental-units/NORTH-1/history'),
    otherClerk.request('GET', `/rental-checkouts/${checkout.id}/pdf`),
    otherClerk.request('POST', '/rental-units/NORTH-1/extend', {
      dueDate: '2030-01-01',
    }),
    otherClerk.tryTransaction(buildCheckOut(unit, customer)),
    otherClerk.tryTransaction(buildCheckIn(unit)),
  ]);
  assert.deepEqual(
    responses.map(({status}) => status),
    Array(6).fill(403),
  );
});
