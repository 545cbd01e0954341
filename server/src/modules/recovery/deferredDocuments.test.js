import assert from 'node:assert/strict';
import {after, afterEach, test} from 'node:test';
import {assertApiError} from '../../../../dev/testing/assertApiError.js';
import {backUpDatabase} from '../../../../dev/testing/backUpDatabase.js';
import {createBookingFixtures} from '../../../../dev/testing/bookingFixtures.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import {createWarrantyFixtures} from '../../../../dev/testing/warrantyFixtures.js';
import pauseCommand from '../../cli/commands/pauseInvoicing.js';

const backend = await createTestBackend();
const {db, manager, fixtures} = backend;
after(backend.close);

const {createFleet, buildCheckOut, buildCheckIn, getDate, getUnit} =
  createBookingFixtures(backend);
const {sellUnit, openClaim} = createWarrantyFixtures(backend);
const clerk = await backend.signIn('rental');
const customer = await fixtures.createCustomer();
const otherCustomer = await fixtures.createCustomer();
await db('companies').update({hasInvoiceSeries: true});
const restoreBaseline = await backUpDatabase(db);
afterEach(() => restoreBaseline());

const getNoon = dayOffset => `${getDate(dayOffset)}T18:00:00Z`;
const listDocuments = async () =>
  (await db('invoices').orderBy('number')).map(
    ({number, customerId, total}) => [number, customerId, total],
  );
const startPause = () => pauseCommand.run({db});

/** Posts `transaction` after a backup, restores the backup and resends the acknowledgement. */
async function postAndRecover(transaction) {
  const restoreBackup = await backUpDatabase(db);
  const {
    results: [{acknowledgement}],
  } = await clerk.post('/stock-txns/batch', {
    transactions: [{id: crypto.randomUUID(), ...transaction}],
    checkpointIds: [],
  });
  const originalDocuments = await listDocuments();
  await restoreBackup();
  await clerk.post('/recovery/resend', {acknowledgements: [acknowledgement]});
  return originalDocuments;
}

async function confirmNumbers(overrides) {
  const {lastNumbers} = await manager.get('/recovery');
  await manager.post('/recovery/confirm', {...lastNumbers, ...overrides});
}

test('check-ins post during the pause, and a recovered one keeps the number of each invoice', async () => {
  const units = await createFleet(3);
  for (const [index, unit] of units.entries()) {
    await clerk.postTransaction(
      buildCheckOut(unit, index === 1 ? otherCustomer : customer, {
        createdAt: getNoon(-2 - index),
      }),
    );
  }
  const originalDocuments = await postAndRecover({
    type: 'rentalIn',
    conditionNote: 'Good',
    createdAt: getNoon(-1),
    lines: units
      .slice(0, 2)
      .map(({itemId, serial}) => ({itemId, lotOrSerial: serial})),
  });
  assert.deepEqual(originalDocuments, [
    ['INV-00001', customer.id, 80],
    ['INV-00002', otherCustomer.id, 120],
  ]);

  await clerk.postTransaction(
    buildCheckIn(units[2], {createdAt: getNoon(-1), damageCharge: 5}),
  );

  for (const unit of units) {
    assert.equal((await getUnit(unit)).state, 'available');
  }
  assert.deepEqual(await listDocuments(), []);
  assert.equal((await manager.get('/recovery')).lastNumbers.invoice, 2);
  await confirmNumbers({invoice: 7});
  assert.deepEqual(await listDocuments(), [
    ...originalDocuments,
    ['INV-00008', customer.id, 155],
  ]);
});

test('a late check-in during the pause credits the unused days after it', async () => {
  const [unit] = await createFleet(1, {weekRate: null, monthRate: null});
  await clerk.postTransaction(
    buildCheckOut(unit, customer, {createdAt: getNoon(-28)}),
  );
  await manager.post('/billing-runs', {through: getDate(0)});
  await startPause();

  await clerk.postTransaction(buildCheckIn(unit, {createdAt: getNoon(-3)}));
  await confirmNumbers();

  assert.deepEqual(await listDocuments(), [
    ['CN-00001', customer.id, 80],
    ['INV-00001', customer.id, 1120],
  ]);
});

test('a recovered paid replacement keeps its invoice number, and cannot be credited before that is issued', async () => {
  const unit = await sellUnit('WORN', {
    shippedAt: '2024-01-10T12:00:00Z',
    customerId: customer.id,
  });
  await fixtures.addStock(unit.item, unit.bin, 1, {lotOrSerial: 'BOUGHT'});
  await postAndRecover({
    type: 'claimReplacement',
    refId: (await openClaim(unit)).id,
    lines: [{itemId: unit.itemId, lotOrSerial: 'BOUGHT'}],
  });

  const claim = await openClaim({...unit, serial: 'BOUGHT'});
  await assertApiError(
    manager.request('POST', `/warranty-claims/${claim.id}/credit`, {}),
    409,
    'INVOICING_PAUSED',
  );
  await confirmNumbers({invoice: 7});

  assert.deepEqual(await listDocuments(), [
    ['INV-00001', customer.id, 500],
    ['INV-00002', customer.id, 500],
  ]);
});
