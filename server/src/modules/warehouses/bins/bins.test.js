import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertApiError} from '../../../../../dev/testing/assertApiError.js';
import {createExchangeClient} from '../../../../../dev/testing/spreadsheets.js';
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

const getPlacement = async code => {
  const {aisle, position, usage} = await fixtures.getBin(code);
  return [aisle, position, usage];
};

test('a range gives its new bins a usage, an aisle and evenly spread positions', async () => {
  await fixtures.createBin({code: 'R-02-2'});
  await manager.post('/bins/range', {
    firstCode: 'R-01-1',
    lastCode: 'R-03-2',
    usage: 'bulk',
    aisle: 4,
    firstPosition: 9,
    lastPosition: 2,
  });

  assert.deepEqual(
    await Promise.all(
      ['R-01-1', 'R-01-2', 'R-02-1', 'R-02-2', 'R-03-2'].map(getPlacement),
    ),
    [
      [4, 9, 'bulk'],
      [4, 9, 'bulk'],
      [4, 5.5, 'bulk'],
      [null, null, 'pick'],
      [4, 2, 'bulk'],
    ],
  );
});

test('an import sets, keeps and clears aisle, position and usage', async () => {
  const {importCsv} = createExchangeClient(manager);
  const report = await importCsv('bins', [
    'code,aisle,position,usage',
    'M1,3,4.5,Bulk',
    'M2,b,0,',
  ]);
  assert.equal(report.createdCount, 2);
  await importCsv('bins', ['code', 'M1']);
  assert.deepEqual(await getPlacement('M1'), [3, 4.5, 'bulk']);
  assert.deepEqual(await getPlacement('M2'), [2, 0, 'pick']);

  for (const row of [
    'M1,0,1,pick',
    'M1,left,1,pick',
    'M1,1,-1,pick',
    'M1,1,1,floor',
  ]) {
    assert.equal(
      (await importCsv('bins', ['code,aisle,position,usage', row])).status,
      422,
      row,
    );
  }
  await importCsv('bins', ['code,aisle,position,usage', 'M1,,,']);
  assert.deepEqual(await getPlacement('M1'), [null, null, 'bulk']);
});

test('a warehouse stores its layout, and refuses a cross aisle beyond the aisles', async () => {
  const layout = {
    aisleSpacing: 2.4,
    aisleLength: 30,
    depotAisle: 2,
    crossAislePositions: [15],
  };
  const {id, version} = await fixtures.createWarehouse({layout});

  await assertApiError(
    manager.request('PATCH', `/warehouses/${id}`, {
      version,
      layout: {...layout, aisleLength: 10},
    }),
    422,
    'INVALID_VALUES',
  );
  assert.deepEqual((await manager.get(`/warehouses/${id}`)).layout, layout);
});
