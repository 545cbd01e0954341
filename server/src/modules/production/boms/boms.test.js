import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createProductionFixtures} from '../../../../../dev/testing/productionFixtures.js';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';
import {runInTransaction} from '../../../database/transactions.js';
import {createReleasedBoms} from './service.js';

const backend = await createTestBackend();
after(() => backend.close());
const {manager, fixtures} = backend;
const {draftBom, releaseBom} = createProductionFixtures(manager);
const producer = await backend.signIn('production');

const createItems = (count, fields) =>
  Promise.all(Array.from({length: count}, () => fixtures.createItem(fields)));
const tryRelease = ({id}, client = manager) =>
  client.request('POST', `/bom-revisions/${id}/release`);

test('a new draft starts from the released revision, which becomes obsolete on release', async () => {
  const [product, part] = await createItems(2);
  const firstRevision = await releaseBom(product, [[part, 2]]);
  const edit = await manager.request(
    'PATCH',
    `/bom-revisions/${firstRevision.id}`,
    {
      version: firstRevision.version,
      note: 'Changed',
    },
  );
  assert.equal(edit.body.code, 'BOM_NOT_DRAFT');

  const draft = await manager.post(`/items/${product.id}/bom-revisions`);
  assert.deepEqual(
    draft.lines.map(line => [line.sku, line.qtyPer]),
    [[part.sku, 2]],
  );
  assert.equal((await tryRelease(draft, producer)).status, 403);
  await tryRelease(draft);
  const {data} = await manager.get(`/items/${product.id}/bom-revisions`);
  assert.deepEqual(
    data.map(bom => [bom.revision, bom.status]),
    [
      [2, 'released'],
      [1, 'obsolete'],
    ],
  );
  assert.equal((await manager.get(`/items/${product.id}`)).currentRevision, 2);
});

test('a cycle is refused with its path', async () => {
  const [top, middle, bottom] = await createItems(3);
  await releaseBom(top, [[middle, 1]]);
  await releaseBom(middle, [[bottom, 1]]);
  const {status, body} = await tryRelease(await draftBom(bottom, [[top, 1]]));
  assert.deepEqual(
    [status, body.details.path],
    [409, [bottom.sku, top.sku, middle.sku, bottom.sku]],
  );
});

test('the message of a long cycle names only its start and its end', async () => {
  const items = await createItems(13);
  for (const [index, item] of items.slice(1).entries()) {
    await releaseBom(item, [[items[index], 1]]);
  }
  const {body} = await tryRelease(await draftBom(items[0], [[items[12], 1]]));
  const [lastSku, nextSku] = items.map(item => item.sku);
  assert.equal(body.details.path.length, 14);
  assert.ok(
    body.error.includes(`${items[5].sku} → … → ${nextSku} → ${lastSku}`),
    body.error,
  );
});

test('of two concurrent releases that would form a cycle, one is refused', async () => {
  const [firstItem, secondItem, third, fourth] = await createItems(4);
  await releaseBom(firstItem, [[secondItem, 1]]);
  await releaseBom(third, [[fourth, 1]]);
  const drafts = [
    await draftBom(secondItem, [[third, 1]]),
    await draftBom(fourth, [[firstItem, 1]]),
  ];
  const results = await Promise.all(drafts.map(draft => tryRelease(draft)));
  assert.deepEqual(results.map(({body}) => body.code ?? body.status).sort(), [
    'BOM_CYCLE',
    'released',
  ]);
});

test('the tree rolls up the cost of all levels, and where-used lists the released parents', async () => {
  const [product, assembly, part] = await createItems(3, {unitCost: 1.5});
  await releaseBom(assembly, [[part, 4]]);
  const bom = await releaseBom(product, [
    [assembly, 2],
    [part, 0.1],
  ]);
  const treeUrl = `/bom-revisions/${bom.id}/tree`;
  const {nodes} = await manager.get(treeUrl);
  assert.equal(nodes.find(node => node.itemId === product.id).unitCost, 12.15);
  assert.doesNotMatch(JSON.stringify(await producer.get(treeUrl)), /Cost/);

  await releaseBom(product, [[assembly, 2]]);
  const {data} = await manager.get(`/items/${part.id}/where-used`);
  assert.deepEqual(
    data.map(row => [row.sku, row.qtyPer]),
    [[assembly.sku, 4]],
  );
});

test('a bulk release skips unchanged BOMs and checks cycles on the resulting structure', async () => {
  const [firstItem, secondItem, third, part] = await createItems(4);
  await releaseBom(firstItem, [[secondItem, 1]]);
  await releaseBom(third, [[part, 1]]);
  const inputs = [
    [secondItem, firstItem],
    [firstItem, part],
    [third, part],
  ].map(([item, component]) => ({
    itemId: item.id,
    lines: [{componentItemId: component.id, qtyPer: 1}],
  }));
  assert.deepEqual(
    await runInTransaction(backend.db, trx =>
      createReleasedBoms(trx, manager.user, inputs),
    ),
    {created: [secondItem.id], updated: [firstItem.id], unchanged: [third.id]},
  );
});
