import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sumByUnit} from './units.js';

test('totals keep units apart and merge the spellings of one unit', () => {
  const measures = [
    [2.5, 'KG'],
    [3, 'EA'],
    [0.1, 'kgs'],
    [4, 'pcs'],
    [2, 'BOX'],
    [0, 'M'],
  ];
  assert.deepEqual(sumByUnit(measures.map(([qty, uom]) => ({qty, uom}))), [
    {uom: null, qty: 7},
    {uom: 'BOX', qty: 2},
    {uom: 'KG', qty: 2.6},
  ]);
});
