import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertApiError} from '../../../../../dev/testing/assertApiError.js';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
after(backend.close);

const tryRange = (firstCode, lastCode, client = manager) =>
  client.request('POST', '/bins/range', {firstCode, lastCode});

async function listCodes(search) {
  return (await manager.get(`/bins?search=${search}`)).data.map(
    bin => bin.code,
  );
}

test('a range creates each missing bin once, also when it is sent twice at once', async () => {
  await fixtures.createBin({code: 'x-10-1', barcode: 'CUSTOM'});

  const responses = await Promise.all([
    tryRange('X-9-1', 'X-10-2'),
    tryRange('X-9-1', 'X-10-2'),
  ]);

  assert.deepEqual(
    responses.map(({body}) => [body.createdCount, body.unchangedCount]).sort(),
    [
      [0, 4],
      [3, 1],
    ],
  );
  assert.deepEqual(await listCodes('X-'), [
    'X-9-1',
    'X-9-2',
    'x-10-1',
    'X-10-2',
  ]);
  assert.equal((await fixtures.getBin('X-10-1')).barcode, 'CUSTOM');
});

test('a refused range creates nothing', async () => {
  await fixtures.createItem({barcode: 'Y-3'});
  await assertApiError(tryRange('Y-1', 'Y-5'), 409, 'DUPLICATE_BARCODE');
  await assertApiError(tryRange('Y-4', 'Y-99999'), 422, 'BIN_RANGE_TOO_LARGE');
  await assertApiError(tryRange('Y-4', ' '), 422, 'INVALID_VALUES');
  await assertApiError(
    tryRange('Y-4', 'Y-5', await backend.signIn('operator')),
    403,
    'MANAGER_ONLY',
  );
  assert.deepEqual(await listCodes('Y-'), []);
});

test('a bin code is unique within its warehouse, whatever its case', async () => {
  const {id: warehouseId} = await fixtures.createWarehouse();
  await fixtures.createBin({code: 'Ö-1'});
  await assertApiError(
    manager.request('POST', '/bins', {code: 'ö-1'}),
    409,
    'DUPLICATE',
  );
  for (const input of [{code: 'O-1'}, {code: 'Ö-1', warehouseId}]) {
    assert.equal((await manager.request('POST', '/bins', input)).status, 201);
  }
});

test('a system bin cannot be renamed or deleted', async () => {
  const {id, version} = await fixtures.getBin('STAGING');
  await assertApiError(
    manager.request('PATCH', `/bins/${id}`, {version, code: 'DOCK'}),
    409,
    'SYSTEM_BIN',
  );
  await assertApiError(
    manager.request('DELETE', `/bins/${id}`),
    409,
    'SYSTEM_BIN',
  );
});

test('a bin is deleted once it is empty, takes no stock, and is restored by its range', async () => {
  const [item, bin] = [
    await fixtures.createItem(),
    await fixtures.createBin({code: 'Z-1'}),
  ];
  const adjustment = {
    type: 'adjust',
    reason: 'Correction',
    itemId: item.id,
    qty: 2,
  };
  await fixtures.addStock(item, bin, 2);
  await assertApiError(
    manager.request('DELETE', `/bins/${bin.id}`),
    409,
    'BIN_NOT_EMPTY',
  );
  await manager.postTransaction({...adjustment, fromBinId: bin.id});

  await manager.delete(`/bins/${bin.id}`);

  assert.deepEqual(await listCodes('Z-'), []);
  await assertApiError(
    manager.tryTransaction({...adjustment, toBinId: bin.id}),
    422,
    'DELETED_REFERENCE',
  );
  await tryRange('Z-1', 'Z-2');
  assert.equal((await fixtures.getBin('Z-1')).id, bin.id);
});
