import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {range, sumBy} from 'es-toolkit';
import {createApiClient} from '../../../../dev/testing/apiClient.js';
import {assertApiError} from '../../../../dev/testing/assertApiError.js';
import {createBookingFixtures} from '../../../../dev/testing/bookingFixtures.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import {up as copyEarlierRentals} from '../../../migrations/202_earlier_rentals.js';
import {createServer} from '../../createServer.js';

const backend = await createTestBackend();
const {manager, fixtures, db} = backend;
after(backend.close);

const {createFleet, buildCheckOut, buildCheckIn, getDate, getUnit} =
  createBookingFixtures(backend);
const clerk = await backend.signIn('rental');
const service = await fixtures.createItem({kind: 'service', unitPrice: 25});

const getNoon = dayOffset => `${getDate(dayOffset)}T18:00:00Z`;
const postBillingRun = (through, limit) =>
  manager.post('/billing-runs', {through, limit});

/** Returns `[periodStart, periodEnd, total]` per invoice, and the negated total of a credit note, oldest first. */
async function listInvoices(customer) {
  const {data} = await manager.get(
    `/invoices?customerId=${customer.id}&sort=createdAt`,
  );
  return data.map(({kind, periodStart, periodEnd, total}) =>
    kind === 'invoice' ? [periodStart, periodEnd, total] : -total,
  );
}

test("a return is invoiced for the warehouse's calendar days, across a clock change, with its charges", async () => {
  const customer = await fixtures.createCustomer();
  const [unit, loanedUnit] = await createFleet(2);
  // 23:30 on 5 March and 00:30 on 13 March in Chicago.
  const [createdAt, returnedAt] = [
    '2026-03-06T05:30:00Z',
    '2026-03-13T05:30:00Z',
  ];
  await clerk.postTransaction(buildCheckOut(unit, customer, {createdAt}));
  await clerk.postTransaction(
    buildCheckOut(loanedUnit, customer, {createdAt, rentalType: 'loan'}),
  );
  const checkIn = buildCheckIn(unit, {
    id: crypto.randomUUID(),
    createdAt: returnedAt,
    damageCharge: 12.5,
  });
  await clerk.postTransaction(checkIn);
  await clerk.postTransaction(checkIn);
  await clerk.postTransaction(
    buildCheckIn(loanedUnit, {createdAt: returnedAt, lossCharge: 900}),
  );
  assert.deepEqual(await listInvoices(customer), [
    ['2026-03-05', '2026-03-13', 242.5],
    ['2026-03-13', '2026-03-13', 900],
  ]);
  assert.equal((await getUnit(loanedUnit)).state, 'repair');

  await clerk.postTransaction(
    buildCheckOut(unit, customer, {
      createdAt: '2026-03-13T18:00:00Z',
      rentalType: 'warranty',
    }),
  );
  await clerk.postTransaction(
    buildCheckIn(unit, {createdAt: '2026-03-14T18:00:00Z'}),
  );
  const listFigures = async groupBy =>
    (
      await manager.get(
        `/reports/rental-units?from=2026-03-06&to=2026-03-25&itemId=${unit.itemId}&groupBy=${groupBy}`,
      )
    ).data.map(row => [
      row.serial ?? row.sku,
      row.outDayCount,
      row.utilizationPct,
      row.revenue,
    ]);
  assert.deepEqual(await listFigures('unit'), [
    [loanedUnit.serial, 8, 40, 900],
    [unit.serial, 9, 45, 242.5],
  ]);
  assert.deepEqual(await listFigures('item'), [[unit.sku, 17, 42.5, 1142.5]]);
});

test('a long rental is invoiced once for each 28 days that have passed, and for the rest at its return', async () => {
  const customer = await fixtures.createCustomer();
  const [unit] = await createFleet(1);
  await clerk.postTransaction(
    buildCheckOut(unit, customer, {createdAt: getNoon(-59)}),
  );
  await manager.patch(`/items/${unit.itemId}`, {
    version: unit.item.version,
    monthRate: 1,
  });
  const {totals} = await manager.get(
    `/billing-runs/due?through=${getDate(90)}&totals=true`,
  );
  assert.deepEqual(totals, {count: 1, invoiceCount: 2, total: 800});
  assert.equal((await postBillingRun(getDate(-33))).invoiceCount, 0);
  const runs = await Promise.all(
    range(3).map(() => postBillingRun(getDate(90))),
  );
  assert.equal(
    sumBy(runs, run => run.invoiceCount),
    2,
  );
  await clerk.postTransaction(buildCheckIn(unit));
  assert.deepEqual(await listInvoices(customer), [
    [getDate(-59), getDate(-32), 400],
    [getDate(-31), getDate(-4), 400],
    [getDate(-3), getDate(0), 150],
  ]);
});

test('a check-in that arrives after a billing run credits the days that the unit was not out', async () => {
  const customer = await fixtures.createCustomer();
  const [unit] = await createFleet(1, {weekRate: null, monthRate: null});
  await clerk.postTransaction(
    buildCheckOut(unit, customer, {createdAt: getNoon(-28)}),
  );
  await postBillingRun(getDate(0));
  await clerk.postTransaction(buildCheckIn(unit, {createdAt: getNoon(-3)}));
  assert.deepEqual(await listInvoices(customer), [
    [getDate(-28), getDate(-1), 1120],
    -80,
  ]);
});

test('a rental that was out at the upgrade is not invoiced, although its item has rates', async () => {
  const customer = await fixtures.createCustomer();
  const [unit] = await createFleet(1);
  const {id: checkoutId} = await clerk.postTransaction(
    buildCheckOut(unit, customer, {createdAt: getNoon(-40)}),
  );
  await db('unit_rentals').where({checkoutId}).delete();
  await copyEarlierRentals(db);
  await postBillingRun(getDate(0));
  await clerk.postTransaction(buildCheckIn(unit));
  assert.deepEqual(await listInvoices(customer), []);
  const {data} = await manager.get(
    `/reports/rental-units?itemId=${unit.itemId}`,
  );
  assert.equal(data[0].outDayCount, 41);
});

test("a subscription is invoiced in advance on its anchor day, moves its unit's end date, and stops when cancelled and waived", async () => {
  const customer = await fixtures.createCustomer();
  const [unit] = await createFleet(1);
  const input = {
    customerId: customer.id,
    startDate: '2026-01-31',
    intervalMonths: 1,
    lines: [{itemId: service.id, qty: 2}],
  };
  await assertApiError(
    manager.request('POST', '/subscriptions', {...input, serial: 'NONE'}),
    422,
    'UNKNOWN_SUBSCRIPTION_SERIAL',
  );
  const {id} = await manager.post('/subscriptions', {
    ...input,
    serial: unit.serial.toLowerCase(),
  });
  assert.deepEqual(await postBillingRun('2026-03-31', 2), {
    through: '2026-03-31',
    invoiceCount: 2,
    total: 100,
    isComplete: false,
  });
  assert.equal((await postBillingRun('2026-03-31', 1)).isComplete, true);
  assert.equal((await getUnit(unit)).subscriptionEnd, '2026-04-29');
  const url = `/subscriptions/${id}`;
  const {version} = await manager.get(url);
  await assertApiError(
    manager.request('PATCH', url, {version, intervalMonths: 3}),
    409,
    'SUBSCRIPTION_BILLED',
  );
  await manager.patch(url, {
    version,
    lines: [{itemId: service.id, qty: 1, unitPrice: 30}],
  });
  await postBillingRun('2026-05-30');
  await assertApiError(
    manager.request('POST', '/billing-runs', {through: '2926-05-30'}),
    422,
    'INVALID_VALUES',
  );
  await assertApiError(
    manager.request('POST', `${url}/waive`),
    409,
    'INVALID_STATUS',
  );
  await manager.post(`${url}/cancel`);
  await manager.post(`${url}/waive`);
  await postBillingRun('2026-12-31');
  assert.deepEqual(await listInvoices(customer), [
    ['2026-01-31', '2026-02-27', 50],
    ['2026-02-28', '2026-03-30', 50],
    ['2026-03-31', '2026-04-29', 50],
    ['2026-04-30', '2026-05-30', 30],
  ]);
});

test('runs on two servers invoice each period once', async context => {
  const otherServer = await createServer({config: backend.config, db});
  context.after(() => otherServer.close());
  const customer = await fixtures.createCustomer();
  for (const intervalMonths of [1, 1, 3, 12]) {
    await manager.post('/subscriptions', {
      customerId: customer.id,
      startDate: '2025-01-15',
      intervalMonths,
      lines: [{itemId: service.id, qty: 1}],
    });
  }
  const runs = await Promise.all(
    [manager, createApiClient(otherServer, manager), manager].map(client =>
      client.post('/billing-runs', {through: '2025-12-31'}),
    ),
  );
  assert.equal(
    sumBy(runs, run => run.invoiceCount),
    12 + 12 + 4 + 1,
  );
  assert.equal((await listInvoices(customer)).length, 29);
});

test('a cancellation keeps the periods that have started due, and no later one', async () => {
  const customer = await fixtures.createCustomer();
  async function createCancelledSubscription(dayOffset) {
    const {id} = await manager.post('/subscriptions', {
      customerId: customer.id,
      startDate: getDate(dayOffset),
      intervalMonths: 1,
      lines: [{itemId: service.id, qty: 1}],
    });
    return manager.post(`/subscriptions/${id}/cancel`);
  }
  const {id, cancelDate} = await createCancelledSubscription(-40);
  assert.equal(cancelDate, getDate(0));
  assert.equal((await createCancelledSubscription(1)).nextBillingDate, null);

  const {data} = await manager.get(`/billing-runs/due?through=${getDate(90)}`);
  assert.deepEqual(
    data
      .filter(row => row.customerName === customer.name)
      .map(row => [row.invoiceCount, row.total]),
    [[2, 50]],
  );
  await postBillingRun(getDate(90));
  assert.equal((await listInvoices(customer)).length, 2);
  assert.equal(
    (await manager.get(`/subscriptions/${id}`)).nextBillingDate,
    null,
  );
});
