import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {range} from 'es-toolkit';
import {v7 as createUuid} from 'uuid';
import {assertApiError} from '../../../dev/testing/assertApiError.js';
import {createTestBackend} from '../../../dev/testing/testBackend.js';

const {manager, fixtures, close} = await createTestBackend();
after(close);

const [item, otherItem, product] = [
  await fixtures.createItem(),
  await fixtures.createItem(),
  await fixtures.createItem(),
];
const customerId = (await fixtures.createCustomer()).id;
const supplierId = (await fixtures.createSupplier()).id;

test('a stale write with an editId lists the edits applied since its version', async () => {
  const [id, ...editIds] = Array.from({length: 3}, () => createUuid());
  const url = `/customers/${id}`;
  await manager.post('/customers', {id, name: 'First', editId: editIds[0]});
  await manager.patch(url, {version: 1, phone: '555 0100'});
  await manager.patch(url, {version: 2, name: 'Third', editId: editIds[1]});
  async function listAppliedEditIds(method, path, body) {
    const {details} = await assertApiError(
      manager.request(method, path, {
        ...body,
        name: 'Late',
        editId: createUuid(),
      }),
      409,
      'STALE_VERSION',
    );
    return details.editIds;
  }

  assert.deepEqual(
    await listAppliedEditIds('POST', '/customers', {id}),
    editIds,
  );
  assert.deepEqual(await listAppliedEditIds('PATCH', url, {version: 1}), [
    editIds[1],
  ]);
  assert.equal((await manager.get(url)).name, 'Third');
});

for (const [path, fields] of [
  ['/items', {sku: 'CONCURRENT-ITEM', name: 'Concurrent'}],
  ['/bins', {code: 'CONCURRENT-BIN'}],
  ['/sales-orders', {customerId, lines: [{itemId: item.id, qtyOrdered: 1}]}],
  ['/purchase-orders', {supplierId, lines: [{itemId: item.id, qtyOrdered: 1}]}],
]) {
  test(`concurrent creates of one id at ${path} are answered as repeats`, async () => {
    async function createConcurrently(ids) {
      const responses = await Promise.all(
        range(3).map(() => manager.request('POST', path, {...fields, ...ids})),
      );
      return responses
        .map(({status, body}) => [status, body.id ?? body.code])
        .sort();
    }
    const id = createUuid();

    assert.deepEqual(await createConcurrently({id}), [
      [200, id],
      [200, id],
      [201, id],
    ]);
    if (fields.lines) {
      const ids = {id: createUuid(), editId: createUuid()};
      assert.deepEqual(await createConcurrently(ids), [
        [201, ids.id],
        [409, 'STALE_VERSION'],
        [409, 'STALE_VERSION'],
      ]);
    }
  });
}

test('an action with a version is refused after another change', async () => {
  const {id} = await manager.post('/purchase-orders', {
    supplierId,
    lines: [{itemId: item.id, qtyOrdered: 1}],
  });
  const url = `/purchase-orders/${id}`;
  await manager.patch(url, {version: 1, note: 'Changed'});

  await assertApiError(
    manager.request('POST', `${url}/open?version=1`),
    409,
    'STALE_VERSION',
  );
  assert.equal((await manager.post(`${url}/open?version=2`)).status, 'open');
});

for (const [path, header, itemField, qtyField] of [
  ['/sales-orders', {customerId}, 'itemId', 'qtyOrdered'],
  ['/purchase-orders', {supplierId}, 'itemId', 'qtyOrdered'],
  ['/quotes', {customerId}, 'itemId', 'qty'],
  ['/opportunities', {customerId, name: 'Deal'}, 'itemId', 'qty'],
  ['/bom-revisions', {itemId: product.id}, 'componentItemId', 'qtyPer'],
]) {
  const buildLine = ({id: itemId}, id) => ({
    id,
    [itemField]: itemId,
    [qtyField]: 2,
  });
  const listIds = ({lines}) => lines.map(line => line.id);

  test(`the lines of ${path} keep their ids, and never take another line's`, async () => {
    const ids = [createUuid(), createUuid()];
    const body = {
      ...header,
      lines: [buildLine(item, ids[0]), buildLine(otherItem, ids[1])],
    };
    let record = await manager.post(path, body);
    async function saveLines(...lines) {
      record = await manager.patch(`${path}/${record.id}`, {
        version: record.version,
        lines,
      });
      return listIds(record);
    }

    assert.deepEqual(listIds(record), ids);
    const copiedIds = listIds(await manager.post(path, body));
    assert.equal(new Set([...ids, ...copiedIds]).size, 4);
    assert.deepEqual(await saveLines(body.lines[1], body.lines[0]), [
      ids[1],
      ids[0],
    ]);
    assert.deepEqual(
      await saveLines(buildLine(item), buildLine(otherItem)),
      ids,
    );
    assert.deepEqual(await saveLines(buildLine(otherItem, ids[0])), [ids[1]]);
  });
}

test('of several lines of one item, the one that is sent keeps its id, once', async () => {
  const order = await fixtures.createSalesOrder(
    [1, 2].map(qtyOrdered => ({itemId: item.id, qtyOrdered})),
  );
  const line = order.lines[1];

  const {lines} = await manager.patch(`/sales-orders/${order.id}`, {
    version: 1,
    lines: [line, line, line],
  });

  assert.equal(lines[0].id, line.id);
  assert.equal(new Set(lines.map(({id}) => id)).size, 3);
});
