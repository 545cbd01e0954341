import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parseTypedDate} from './format.js';

test('a typed date is accepted only when its day and month cannot be confused', () => {
  for (const text of [
    '2028-03-04',
    '2028/3/4',
    '4 mar 2028',
    '04-MAR-2028',
    'March 4, 2028',
  ]) {
    assert.equal(parseTypedDate(text), '2028-03-04', text);
  }
  for (const text of ['04/03/2028', '280304', '30 Feb 2028']) {
    assert.equal(parseTypedDate(text), text);
  }
});
