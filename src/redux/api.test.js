import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createRentalFixtures} from '../../dev/testing/rentalFixtures.js';
import {createTestBackend} from '../../dev/testing/testBackend.js';
import TestDevice from '../../dev/testing/TestDevice.js';
import {sendWrite} from './api.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
const serverUrl = await backend.app.listen({host: '127.0.0.1', port: 0});
const device = await new TestDevice(serverUrl).restartApp();
await device.signIn(manager);
after(backend.close);

test('a repeated action succeeds only when the record has its expectedValues', async () => {
  const {serial} = await createRentalFixtures(backend).createUnit('GEN/1');
  const startRepair = conditionNote =>
    device.dispatch(
      sendWrite({
        url: `/rental-units/${encodeURIComponent(serial)}/start-repair`,
        data: {conditionNote},
        expectedValues: {state: 'repair', conditionNote},
      }),
    );
  const {version} = await startRepair('Seal leaks');

  assert.equal((await startRepair('Seal leaks')).version, version);
  await assert.rejects(startRepair('Cord cut'), {code: 'UNIT_IN_REPAIR'});
});

test('a repeated DELETE succeeds', async () => {
  const url = `/suppliers/${(await fixtures.createSupplier()).id}`;
  await manager.delete(url);

  await assert.doesNotReject(
    device.dispatch(sendWrite({method: 'DELETE', url})),
  );
});
