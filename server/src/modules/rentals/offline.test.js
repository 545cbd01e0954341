import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {checkInTask} from '@aisleworks/domain/features/rentals/tasks.js';
import {createDraft} from '@aisleworks/domain/scanning/draft.js';
import {addStock} from '@aisleworks/domain/scanning/scanTask.js';
import {createRentalFixtures} from '../../../../dev/testing/rentalFixtures.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';
import TestDevice from '../../../../dev/testing/TestDevice.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
const serverUrl = await backend.app.listen({host: '127.0.0.1', port: 0});
after(backend.close);

const {createUnit, getUnit, buildCheckOut, buildCheckIn} =
  createRentalFixtures(backend);
const clerk = await backend.signIn('rental');
const customer = await fixtures.createCustomer({name: 'Oakes Civil'});

test('of two offline devices that check out one unit, the second is told who has it', async () => {
  const unit = await createUnit('RACE-1');
  const otherCustomer = await fixtures.createCustomer();
  const devices = [];
  for (const [client, deviceCustomer] of [
    [clerk, customer],
    [manager, otherCustomer],
  ]) {
    const device = await (
      await new TestDevice(serverUrl).restartApp()
    ).signIn(client);
    await device.confirmTransaction(buildCheckOut(unit, deviceCustomer));
    devices.push(device);
  }
  for (const device of devices) {
    await device.runSync();
  }
  assert.deepEqual(
    devices.map(device =>
      device.openEntries.map(entry => entry.rejection.error),
    ),
    [[], ['RACE-1 is already out with Oakes Civil.']],
  );
  assert.equal(
    devices[1].state.get('rentalUnits', unit.id).customerId,
    customer.id,
  );
});

test('a check-in that arrives after the unit went out again leaves the new rental open', async () => {
  const unit = await createUnit('LATE-1');
  await clerk.postTransaction(
    buildCheckOut(unit, await fixtures.createCustomer()),
  );
  const device = await (
    await new TestDevice(serverUrl).restartApp()
  ).signIn(clerk);
  const context = {
    state: device.state,
    draft: createDraft(randomUUID()),
    user: clerk.user,
    warehouseId: unit.warehouseId,
    now: new Date().toISOString(),
  };
  const draft = addStock(checkInTask, context, buildCheckIn(unit));
  await device.confirmTransaction(checkInTask.buildTransaction({draft}));

  await manager.postTransaction(buildCheckIn(unit));
  await manager.postTransaction(buildCheckOut(unit, customer));
  await device.runSync();
  assert.equal((await getUnit(unit)).customerId, customer.id);
  assert.deepEqual(
    device.openEntries.map(entry => entry.rejection.error),
    ['LATE-1 has already been checked in, and is now out with Oakes Civil.'],
  );
});
