import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createRentalFixtures} from '../../../../dev/testing/rentalFixtures.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import TestDevice from '../../../../dev/testing/TestDevice.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
const {createUnit, getUnit, buildCheckOut} = createRentalFixtures(backend);
const device = await new TestDevice(
  await backend.app.listen({host: '127.0.0.1', port: 0}),
).restartApp();
await device.signIn(await backend.signIn('manager'));
after(backend.close);

async function listExceptionMessages({transaction}) {
  const {data} = await manager.get('/stock-exceptions?kind=lateWork');
  return data
    .filter(({txnId}) => txnId === transaction.id)
    .map(({details}) => details.error);
}

test('queued work restores the deleted bin that it put goods into, and an API request does not', async () => {
  const [item, bin, deletedBin] = [
    await fixtures.createItem(),
    await fixtures.createBin(),
    await fixtures.createBin(),
  ];
  const buildMove = (fromBin, toBin, qty) => ({
    type: 'transfer',
    itemId: item.id,
    fromBinId: fromBin.id,
    toBinId: toBin.id,
    qty,
  });
  await fixtures.addStock(item, deletedBin, 10);
  await manager.postTransaction(buildMove(deletedBin, bin, 10));
  await device.runSync();
  const entry = await device.confirmTransaction(buildMove(bin, deletedBin, 3));
  await device.confirmTransaction(buildMove(deletedBin, bin, 1));
  await manager.delete(`/bins/${deletedBin.id}`);
  const {body} = await manager.tryTransaction(buildMove(bin, deletedBin, 1));
  assert.equal(body.code, 'DELETED_REFERENCE');

  await device.runSync();

  assert.deepEqual(await fixtures.getBalances(item), {
    [bin.code]: 8,
    [deletedBin.code]: 2,
  });
  const restoredBin = await manager.get(`/bins/${deletedBin.id}`);
  assert.deepEqual(
    [restoredBin.deleted, restoredBin.version, restoredBin.createdAt],
    [false, 3, deletedBin.createdAt],
  );
  assert.ok(!device.state.get('bins', deletedBin.id).deleted);
  assert.deepEqual(await listExceptionMessages(entry), [
    `${deletedBin.code} was deleted, and has been restored.`,
  ]);
});

test('a queued check-out posts for a customer who was deleted meanwhile', async () => {
  const [unit, customer] = [
    await createUnit('LATE-1'),
    await fixtures.createCustomer(),
  ];
  await manager.post('/opportunities', {name: 'Hire', customerId: customer.id});
  await device.runSync();
  const entry = await device.confirmTransaction(buildCheckOut(unit, customer));
  await manager.delete(`/customers/${customer.id}`);

  await device.runSync();

  assert.equal((await getUnit(unit)).customerId, customer.id);
  assert.deepEqual(await listExceptionMessages(entry), [
    `${customer.name} has been deleted.`,
  ]);
});
