import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {pick} from 'es-toolkit';
import {
  createExchangeClient,
  getCounts,
} from '../../../../../dev/testing/spreadsheets.js';
import {createTestBackend} from '../../../../../dev/testing/testBackend.js';

const {manager, fixtures, close} = await createTestBackend();
after(close);
const {importCsv, exportFile} = createExchangeClient(manager);
const readItem = async sku => (await manager.get(`/items?sku=${sku}`)).data[0];

test("category, description, weight and the supplier's code survive an export and import", async () => {
  const details = {
    name: 'Check valve',
    category: 'Valves, brass',
    description: '=2" bore\nFor cold water',
    weightKg: 0.425,
    supplierCode: '00417',
  };
  const {id, sku} = await fixtures.createItem(details);
  const file = await exportFile('items');
  assert.deepEqual(getCounts(await importCsv('items', file)), [0, 0, 1]);
  await manager.delete(`/items/${id}`);

  assert.deepEqual(getCounts(await importCsv('items', file)), [1, 0, 0]);

  assert.deepEqual(pick(await readItem(sku), Object.keys(details)), details);
});

test('a Description column fills the name only when no other column does', async () => {
  for (const [lines, expected, query] of [
    [
      ['SKU,Description', 'A,Hose'],
      ['Hose', null],
    ],
    [
      ['SKU,Description,Name', 'B,Ribbed,Hose'],
      ['Hose', 'Ribbed'],
    ],
    [
      ['SKU,Description,Long description', 'C,Hose,Ribbed'],
      ['Hose', 'Ribbed'],
    ],
    [
      ['SKU,Description', 'A,Smooth'],
      ['Hose', 'Smooth'],
      {mapping: JSON.stringify({description: 'Description'})},
    ],
  ]) {
    await importCsv('items', lines, query);
    const {name, description} = await readItem(lines[1][0]);
    assert.deepEqual([name, description], expected);
  }
});
