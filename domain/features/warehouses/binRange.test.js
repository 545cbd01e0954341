import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {getNaturalSortKey} from '../../common/codes.js';
import {expandBinRange} from './binRange.js';

const expandCodes = (firstCode, lastCode) =>
  expandBinRange({firstCode, lastCode});

test('numbers and letters count up, keeping padding, case and fixed text', () => {
  for (const [firstCode, lastCode, expectedCodes] of [
    ['A-09-1', 'A-10-2', ['A-09-1', 'A-09-2', 'A-10-1', 'A-10-2']],
    ['Dock 9', 'DOCK 11', ['Dock 9', 'Dock 10', 'Dock 11']],
    ['Ö-1a', 'Ö-1C', ['Ö-1a', 'Ö-1b', 'Ö-1c']],
    ['YARD', 'YARD', ['YARD']],
    [
      '90071992547409931',
      '90071992547409932',
      ['90071992547409931', '90071992547409932'],
    ],
  ]) {
    assert.deepEqual(expandCodes(firstCode, lastCode).codes, expectedCodes);
  }
});

test('mismatched, descending and oversized ranges are refused', () => {
  for (const [firstCode, lastCode, expectedCode] of [
    ['A-01', 'A-01-4', 'BIN_RANGE_MISMATCH'],
    ['A-01-1', 'A-04', 'BIN_RANGE_MISMATCH'],
    ['A-1', 'A.4', 'BIN_RANGE_MISMATCH'],
    ['A-1', 'A-D', 'BIN_RANGE_MISMATCH'],
    ['A-1', 'A-020', 'BIN_RANGE_MISMATCH'],
    ['A-01-4', 'A-20-1', 'BIN_RANGE_DESCENDING'],
    ['C1', 'A1', 'BIN_RANGE_DESCENDING'],
    ['1', '2001', 'BIN_RANGE_TOO_LARGE'],
    ['A-1', 'Z-999999999999', 'BIN_RANGE_TOO_LARGE'],
  ]) {
    assert.equal(expandCodes(firstCode, lastCode).error.code, expectedCode);
  }
  assert.equal(expandCodes('1', '2000').codes.length, 2000);
});

test('a range has one distinct code per position, in natural order', () => {
  const countArbitrary = fc.integer({min: 1, max: 25});
  fc.assert(
    fc.property(countArbitrary, countArbitrary, (bayCount, shelfCount) => {
      const lastCode = `C-${bayCount}-${shelfCount}`;
      const {codes} = expandCodes('A-1-1', lastCode);
      const sortKeys = codes.map(getNaturalSortKey);
      assert.equal(new Set(codes).size, 3 * bayCount * shelfCount);
      assert.equal(codes.at(-1), lastCode);
      assert.deepEqual(sortKeys, sortKeys.toSorted());
    }),
    {seed: 1, numRuns: 30},
  );
});
