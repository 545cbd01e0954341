import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {mergeEdits} from './mergeEdits.js';

const PROPERTY_OPTIONS = {seed: 16, numRuns: 500};

/** The value of one field on each side, and the expected result when `local` or `remote` wins conflicts. */
const FIELD_CASES = [
  {base: 1, local: 1, remote: 1, localWins: 1, remoteWins: 1},
  {base: 1, local: 2, remote: 1, localWins: 2, remoteWins: 2},
  {base: 1, local: 1, remote: 0, localWins: 0, remoteWins: 0},
  {base: 1, local: 2, remote: 2, localWins: 2, remoteWins: 2},
  {base: 1, local: null, remote: 1, localWins: null, remoteWins: null},
  {base: null, local: null, remote: 3, localWins: 3, remoteWins: 3},
  {base: 1, local: 2, remote: 3, localWins: 2, remoteWins: 3},
  {base: 1, local: null, remote: 3, localWins: null, remoteWins: 3},
];

const fieldArbitrary = fc.constantFrom(...FIELD_CASES);
const documentArbitrary = fc.record({
  note: fieldArbitrary,
  line1: fieldArbitrary,
  city: fieldArbitrary,
  lines: fc.array(
    fc.record({
      qty: fieldArbitrary,
      unitPrice: fieldArbitrary,
      sides: fc.constantFrom(
        ['base', 'local', 'remote'],
        ['base', 'local'],
        ['base', 'remote'],
        ['base'],
        ['local'],
        ['remote'],
      ),
    }),
  ),
});

function buildLine({qty, unitPrice}, index, side) {
  return {id: `line-${index}`, qty: qty[side], unitPrice: unitPrice[side]};
}

function buildHeader({note, line1, city}, side) {
  return {
    note: note[side],
    shipTo: {name: 'Dock', line1: line1[side], city: city[side]},
  };
}

function buildSide(cases, side) {
  return {
    ...buildHeader(cases, side),
    lines: cases.lines.flatMap((line, index) =>
      line.sides.includes(side) ? buildLine(line, index, side) : [],
    ),
  };
}

/** Returns the column of FIELD_CASES that the merged line has, or undefined when it is removed. */
function getExpectedColumn({sides, qty, unitPrice}, winner) {
  if (sides.length === 3) {
    return `${winner}Wins`;
  }
  const side = sides.find(name => name !== 'base');
  const isChanged = [qty, unitPrice].some(field => field[side] !== field.base);
  return !sides.includes('base') || (isChanged && side === winner)
    ? side
    : undefined;
}

function buildExpected(cases, winner) {
  return {
    ...buildHeader(cases, `${winner}Wins`),
    lines: cases.lines.flatMap((line, index) => {
      const column = getExpectedColumn(line, winner);
      return column ? buildLine(line, index, column) : [];
    }),
  };
}

const ignoreLineOrder = values => ({...values, lines: new Set(values.lines)});

test('every change of either side is kept, and the choice of a winner affects only conflicts', () => {
  fc.assert(
    fc.property(documentArbitrary, cases => {
      const sides = {
        base: buildSide(cases, 'base'),
        local: buildSide(cases, 'local'),
        remote: buildSide(cases, 'remote'),
      };
      const {values, conflicts} = mergeEdits(sides);
      const keys = conflicts.map(conflict => conflict.key);

      assert.deepEqual(
        ignoreLineOrder(values),
        ignoreLineOrder(buildExpected(cases, 'local')),
      );
      assert.deepEqual(
        ignoreLineOrder(mergeEdits(sides, keys).values),
        ignoreLineOrder(buildExpected(cases, 'remote')),
      );
      for (const key of keys) {
        assert.notDeepEqual(mergeEdits(sides, [key]).values, values);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('stored lines keep their order, and new local lines follow them', () => {
  const [base, local, remote] = ['ab', 'xab', 'bya'].map(ids => ({
    lines: [...ids].map(id => ({id})),
  }));
  const {lines} = mergeEdits({base, local, remote}).values;
  assert.equal(lines.map(line => line.id).join(''), 'byax');
});

test('an address that was absent is merged by field, and a list of strings as a set', () => {
  assert.deepEqual(
    mergeEdits({
      base: {address: null, eventTypes: ['a', 'b']},
      local: {address: {city: 'Duluth'}, eventTypes: ['b', 'c']},
      remote: {address: {line1: 'Pier 4'}, eventTypes: ['a', 'b', 'd']},
    }),
    {
      values: {
        address: {city: 'Duluth', line1: 'Pier 4'},
        eventTypes: ['b', 'd', 'c'],
      },
      conflicts: [],
    },
  );
});

test('entries without an id are matched by their first field, unless it repeats', () => {
  const buildBarcodes = (...packQtys) => ({
    barcodes: packQtys.map(packQty => ({barcode: '1111', packQty})),
  });
  const listConflictKeys = local =>
    mergeEdits({
      base: buildBarcodes(1),
      local,
      remote: buildBarcodes(6),
    }).conflicts.map(({key}) => key);

  assert.deepEqual(listConflictKeys(buildBarcodes(12)), [
    'barcodes.1111.packQty',
  ]);
  assert.deepEqual(listConflictKeys(buildBarcodes(1, 12)), ['barcodes']);
});
