import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {groupBy, sumBy} from 'es-toolkit';
import {loadDemoCompany} from '../../../../dev/demo/loadDemoCompany.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const backend = await createTestBackend();
after(backend.close);
const {manager} = backend;
const demo = await loadDemoCompany(backend, {hasHistory: true});

test('the demo history gives every chart several different values', async () => {
  for (const [path, figure, minValueCount] of [
    ['sales?groupBy=month', 'revenue', 6],
    ['sales?groupBy=customer', 'margin', 5],
    ['sales?groupBy=category', 'revenue', 6],
    ['deliveries?groupBy=month', 'onTimeInFullPct', 3],
    ['suppliers?groupBy=supplier', 'onTimePct', 3],
    ['stock-value?groupBy=category', 'closingValue', 6],
    ['stock-turns?groupBy=category', 'turns', 6],
    ['stock-ageing', 'stockValue', 3],
    ['dead-stock', 'stockValue', 2],
  ]) {
    const {data} = await manager.get(`/reports/${path}`);
    const values = new Set(
      data.map(row => row[figure]).filter(value => value > 0),
    );
    assert.ok(
      values.size >= minValueCount,
      `${path} has ${values.size} values of ${figure}`,
    );
  }
});

test('the demo history leaves the quantities of the catalog, and last month open', async () => {
  for (const movements of Object.values(
    groupBy(demo.pastMovements, ({sku}) => sku),
  )) {
    assert.equal(
      sumBy(movements, ({qty}) => qty),
      0,
    );
  }
  const {data} = await manager.get('/periods');
  assert.equal(data.length, 4);
  assert.ok(data[0].through < demo.getDate(-28));
});
