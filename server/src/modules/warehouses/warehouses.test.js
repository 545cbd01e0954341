import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertApiError} from '../../../../dev/testing/assertApiError.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
after(backend.close);

test('a new warehouse has its system bins, and can be deleted until it is used', async () => {
  const [unusedWarehouse, usedWarehouse] = [
    await fixtures.createWarehouse(),
    await fixtures.createWarehouse(),
  ];
  const {data: bins} = await manager.get(
    `/bins?warehouseId=${usedWarehouse.id}`,
  );
  assert.deepEqual(
    bins.map(bin => bin.code),
    ['AT-CUSTOMER', 'QUARANTINE', 'RECEIVING', 'STAGING'],
  );
  await fixtures.addStock(await fixtures.createItem(), bins[2], 1);

  await manager.delete(`/warehouses/${unusedWarehouse.id}`);

  await assertApiError(
    manager.request('GET', `/warehouses/${unusedWarehouse.id}`),
    404,
    'NOT_FOUND',
  );
  await assertApiError(
    manager.request('POST', '/bins', {
      code: 'A',
      warehouseId: unusedWarehouse.id,
    }),
    422,
    'UNKNOWN_REFERENCE',
  );
  for (const id of [usedWarehouse.id, backend.warehouseId]) {
    await assertApiError(
      manager.request('DELETE', `/warehouses/${id}`),
      409,
      'WAREHOUSE_IN_USE',
    );
  }
});

test('a warehouse needs a distinct name and a known time zone', async () => {
  const {data: timeZones} = await manager.get('/time-zones');
  assert.equal(
    timeZones.find(({id}) => id === 'America/Chicago').name,
    'Central Time',
  );
  const tryCreate = (name, timeZone) =>
    manager.request('POST', '/warehouses', {name, timeZone});
  await assertApiError(tryCreate('NORTH WAREHOUSE', 'UTC'), 409, 'DUPLICATE');
  await assertApiError(
    tryCreate('East', 'Mars/Olympus'),
    422,
    'INVALID_VALUES',
  );
});

test('every role reads the company, and only a manager edits it', async () => {
  const operator = await backend.signIn('operator');
  const [{id, version}] = (await operator.get('/companies')).data;
  const tryEdit = (client, currency) =>
    client.request('PATCH', `/companies/${id}`, {version, currency});
  await assertApiError(tryEdit(operator, 'EUR'), 403, 'MANAGER_ONLY');
  await assertApiError(tryEdit(manager, '€'), 422, 'INVALID_VALUES');
  assert.equal((await tryEdit(manager, 'eur')).body.currency, 'EUR');
});
