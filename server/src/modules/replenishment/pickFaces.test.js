import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertApiError} from '../../../../dev/testing/assertApiError.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
const {manager, fixtures} = backend;
after(backend.close);

const buildInput = async (code, itemId) => ({
  binId: (await fixtures.createBin({code})).id,
  itemId,
  minQty: 5,
  maxQty: 20,
});

test('pick faces are listed in bin order, searched, and removed with their bin', async () => {
  const item = await fixtures.createItem();
  const {binId} = await manager.post(
    '/pick-faces',
    await buildInput('A-10', item.id),
  );
  await manager.post('/pick-faces', await buildInput('A-9', item.id));
  const listCodes = async query =>
    (await manager.get(`/pick-faces?${query}`)).data.map(
      ({binCode}) => binCode,
    );

  assert.deepEqual(await listCodes(`itemId=${item.id}`), ['A-9', 'A-10']);
  assert.deepEqual(await listCodes('search=A-10'), ['A-10']);
  assert.equal((await manager.get('/pick-faces?totals=true')).totals.count, 2);
  await manager.request('DELETE', `/bins/${binId}`);
  assert.deepEqual(await listCodes(`itemId=${item.id}`), ['A-9']);
});

test('limits need a pick face of the warehouse, a maximum of at least the minimum, and are unique', async () => {
  const input = await buildInput('B-1', (await fixtures.createItem()).id);
  const {id, version} = await manager.post('/pick-faces', input);
  const tryBin = async bin =>
    manager.request('POST', '/pick-faces', {...input, binId: (await bin).id});
  const warehouseId = (await fixtures.createWarehouse()).id;

  await assertApiError(tryBin({id: input.binId}), 409, 'DUPLICATE_PICK_FACE');
  await assertApiError(
    tryBin(fixtures.createBin({usage: 'bulk'})),
    422,
    'NOT_A_PICK_FACE',
  );
  await assertApiError(
    tryBin(fixtures.getBin('RECEIVING')),
    422,
    'NOT_A_PICK_FACE',
  );
  await assertApiError(
    tryBin(fixtures.createBin({warehouseId})),
    422,
    'UNKNOWN_REFERENCE',
  );
  await assertApiError(
    manager.request('PATCH', `/pick-faces/${id}`, {version, minQty: 21}),
    422,
    'MAXIMUM_BELOW_MINIMUM',
  );
  assert.equal(
    (await manager.patch(`/pick-faces/${id}`, {version, minQty: 20})).minQty,
    20,
  );
});
