import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {planRentalDay} from '@aisleworks/domain/features/rentals/dayPlan.js';
import {countBy, range} from 'es-toolkit';
import {assertApiError} from '../../../../dev/testing/assertApiError.js';
import {createBookingFixtures} from '../../../../dev/testing/bookingFixtures.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import TestDevice from '../../../../dev/testing/TestDevice.js';
import {DOCUMENT_TYPES} from '../documents/documentTypes.js';
import {loadDocument} from '../documents/loadDocument.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
const serverUrl = await backend.app.listen({host: '127.0.0.1', port: 0});
after(backend.close);

const {
  createFleet,
  buildBooking,
  buildCheckOut,
  buildCheckIn,
  getDate,
  getUnit,
} = createBookingFixtures(backend);
const clerk = await backend.signIn('rental');
const customer = await fixtures.createCustomer();

const postBooking = (unit, ...args) =>
  clerk.post('/rental-bookings', buildBooking(unit, customer, ...args));
const tryBooking = (unit, ...args) =>
  clerk.request(
    'POST',
    '/rental-bookings',
    buildBooking(unit, customer, ...args),
  );
const getBooking = ({id}) => clerk.get(`/rental-bookings/${id}`);

test('a booking is priced, holds its dates and turnaround, and offers the first free dates until it is cancelled', async () => {
  const [unit] = await createFleet(2, {turnaroundDays: 1});
  const booking = await postBooking(unit, [30, 38], 2);
  assert.deepEqual(
    [booking.status, booking.dayCount, booking.total],
    ['booked', 9, 460],
  );
  for (const offsets of [
    [28, 29],
    [39, 40],
  ]) {
    const {details} = await assertApiError(
      tryBooking(unit, offsets),
      409,
      'FLEET_UNAVAILABLE',
    );
    assert.deepEqual(
      [details.freeStartDate, details.freeEndDate],
      [getDate(40), getDate(41)],
    );
  }
  await assertApiError(tryBooking(unit, [1, 2], 3), 409, 'FLEET_TOO_SMALL');
  await assertApiError(tryBooking(unit, [2, 1]), 422, 'END_BEFORE_START');
  await assertApiError(tryBooking(unit, [-3, -1]), 422, 'END_IN_PAST');

  await manager.patch(`/items/${unit.itemId}`, {
    version: unit.item.version,
    weekRate: 999,
  });
  const editedBooking = await clerk.patch(`/rental-bookings/${booking.id}`, {
    version: 1,
    endDate: getDate(33),
  });
  assert.equal(editedBooking.total, 300);
  await clerk.post(`/rental-bookings/${booking.id}/cancel`);
  assert.equal((await tryBooking(unit, [30, 38], 2)).status, 201);
});

test('concurrent bookings and walk-ins take no more units than the fleet has', async () => {
  const units = await createFleet(3);
  const responses = await Promise.all([
    ...range(4).map(() => tryBooking(units[0], [1, 3])),
    ...units.map(unit =>
      clerk.tryTransaction(
        buildCheckOut(unit, customer, {dueDate: getDate(2)}),
      ),
    ),
    ...range(4).map(() => tryBooking(units[0], [2, 5])),
  ]);
  assert.deepEqual(
    countBy(responses, ({status}) => status),
    {201: 3, 409: 8},
  );
});

test('a walk-in, an extension and a removal must leave a unit for a later booking', async () => {
  const [unit] = await createFleet(1);
  const {number} = await postBooking(unit, [5, 6]);
  const url = `/rental-units/${unit.serial}`;
  await assertApiError(clerk.request('DELETE', url), 409, 'FLEET_BOOKED');
  await assertApiError(
    clerk.tryTransaction(buildCheckOut(unit, customer, {dueDate: getDate(5)})),
    409,
    'FLEET_BOOKED',
  );
  await clerk.postTransaction(
    buildCheckOut(unit, customer, {dueDate: getDate(2)}),
  );
  await clerk.post(`${url}/extend`, {dueDate: getDate(4)});
  const {details} = await assertApiError(
    clerk.request('POST', `${url}/extend`, {dueDate: getDate(5)}),
    409,
    'FLEET_BOOKED',
  );
  assert.equal(details.number, number);
});

test('units in repair or on hold are not free, and a late return flags the booking that it endangers', async context => {
  const [lateUnit, brokenUnit, heldUnit] = await createFleet(3);
  await clerk.post(`/rental-units/${brokenUnit.serial}/start-repair`, {
    conditionNote: 'Leaks',
  });
  await manager.post('/lots/hold', {
    itemId: heldUnit.itemId,
    lotOrSerial: heldUnit.serial,
    reason: 'Recall',
  });
  await clerk.postTransaction(
    buildCheckOut(lateUnit, customer, {dueDate: getDate(0)}),
  );
  await assertApiError(tryBooking(lateUnit, [3, 4], 2), 409, 'FLEET_TOO_SMALL');
  const booking = await postBooking(lateUnit, [3, 4]);
  assert.equal(booking.shortQty, 0);

  const laterTime = Date.now() + 2 * 86_400_000;
  const now = context.mock.method(Date, 'now', () => laterTime);
  assert.equal((await getBooking(booking)).shortQty, 1);
  await assertApiError(
    clerk.request('POST', `/rental-units/${lateUnit.serial}/extend`, {
      dueDate: booking.startDate,
    }),
    409,
    'FLEET_BOOKED',
  );
  const [timeline] = (
    await clerk.get(`/rental-timeline?search=${lateUnit.sku}`)
  ).data;
  assert.deepEqual(
    [
      timeline.units.map(({bars}) => bars[0].kind),
      timeline.shortBars.map(bar => bar.number),
    ],
    [['overdue', 'repair', 'restricted'], [booking.number]],
  );
  now.mock.restore();
});

test('a booking is picked up in parts, by its customer only, and completes when its units are back', async () => {
  const units = await createFleet(3);
  const booking = await clerk.post('/rental-bookings', {
    ...buildBooking(units[0], customer, [0, 3], 2),
    depositAmount: 200,
  });
  const terms = {bookingId: booking.id, dueDate: booking.endDate};
  const lines = units.map(({itemId, serial}) => ({
    itemId,
    lotOrSerial: serial,
  }));
  await assertApiError(
    clerk.tryTransaction(buildCheckOut(units[0], customer, {...terms, lines})),
    409,
    'BOOKED_QTY_EXCEEDED',
  );
  await assertApiError(
    clerk.tryTransaction(
      buildCheckOut(units[0], await fixtures.createCustomer(), terms),
    ),
    409,
    'BOOKED_FOR_OTHER_CUSTOMER',
  );
  const checkout = await clerk.postTransaction(
    buildCheckOut(units[0], customer, terms),
  );
  for (const [type, {id}] of [
    [DOCUMENT_TYPES.rentalAgreement, booking],
    [DOCUMENT_TYPES.handoverNote, checkout],
  ]) {
    const {document} = await loadDocument(backend.db, clerk.user, type, id);
    assert.equal(Object.fromEntries(document.details).Deposit, '$200.00');
    assert.ok(document.tables.at(-1).rows[0].includes('$150.00'));
  }
  const statuses = [(await getBooking(booking)).status];
  for (const transaction of [
    buildCheckOut(units[1], customer, terms),
    buildCheckIn(units[0]),
    buildCheckIn(units[1]),
  ]) {
    await clerk.postTransaction(transaction);
    statuses.push((await getBooking(booking)).status);
  }
  assert.deepEqual(statuses, ['partial', 'rented', 'rented', 'completed']);
});

test('a device refuses a walk-in over a booking that it knows, and one over a later booking posts for a manager to see', async () => {
  const [[bookedUnit], [unit]] = [await createFleet(1), await createFleet(1)];
  await postBooking(bookedUnit, [1, 2]);
  const device = await (
    await new TestDevice(serverUrl).restartApp()
  ).signIn(clerk);
  await assert.rejects(
    device.confirmTransaction(buildCheckOut(bookedUnit, customer)),
    {code: 'FLEET_BOOKED'},
  );
  await device.confirmTransaction(buildCheckOut(unit, customer));
  const booking = await postBooking(unit, [1, 2]);
  await device.runSync();
  assert.deepEqual(device.openEntries, []);
  assert.equal((await getUnit(unit)).state, 'rented');
  assert.equal((await getBooking(booking)).shortQty, 1);
  assert.deepEqual(
    planRentalDay(device.state, getDate(0)).endangeredBookings.map(
      ({id}) => id,
    ),
    [booking.id],
  );
  const {data: exceptions} = await manager.get('/stock-exceptions');
  assert.deepEqual(
    exceptions.map(({details}) => details.code),
    ['FLEET_BOOKED'],
  );
});
