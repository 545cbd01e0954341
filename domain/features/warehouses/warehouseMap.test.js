import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parseBinCode} from './binCodes.js';
import {buildWarehouseMap} from './warehouseMap.js';

const buildBins = valuesByCode =>
  Object.entries(valuesByCode).map(([code, values]) => ({
    id: code,
    code,
    kind: 'storage',
    ...values,
  }));

const listCoordinates = ({locationsByBinId}) =>
  [...locationsByBinId.values()].map(({aisle, position}) => [aisle, position]);

test('a code names an aisle and a bay', () => {
  const expectedByCode = {
    'A-01-1': ['A', 1],
    'b.12.C': ['B', 12],
    '03-12-2': ['3', 12],
    B7: ['B', 7],
    AA04C: ['AA', 4],
    'A01-02-3': ['A01', 2],
    'L50-E-33': ['L50-E', 33],
    'DOCK 1': null,
    FLOOR: null,
    1234: null,
  };
  for (const [code, expected] of Object.entries(expectedByCode)) {
    const parsedCode = parseBinCode(code);
    assert.deepEqual(parsedCode && Object.values(parsedCode), expected, code);
  }
});

test('codes alone give a complete map', () => {
  const map = buildWarehouseMap(
    buildBins({
      'B-01-1': {},
      'B-01-2': {},
      'D-04-1': {},
      'MZ-02': {},
      FLOOR: {},
      'Z-99-1': {deleted: true},
      STAGING: {kind: 'staging'},
    }),
    null,
  );

  assert.deepEqual(listCoordinates(map), [
    [2, 0.75],
    [2, 0.75],
    [4, 5.25],
    [5, 2.25],
    [null, null],
  ]);
  assert.deepEqual(map.layout, {
    aisleSpacing: 3,
    aisleLength: 6,
    depotAisle: 2,
    crossAislePositions: [],
  });
  assert.deepEqual(
    map.aisles.map(({name}) => name),
    ['B', 'D', 'MZ'],
  );
});

test('stored values take precedence, and inferred ones follow the layout and the rest of their aisle', () => {
  const map = buildWarehouseMap(
    buildBins({
      'A-1': {aisle: 7, position: 0},
      'A-2': {aisle: 7, position: 55},
      'A-3': {},
      'B-4': {},
      FLOOR: {aisle: 1},
    }),
    {
      aisleSpacing: 2,
      aisleLength: 40,
      depotAisle: 3,
      crossAislePositions: [30, 0, 10, 30, 40],
    },
  );

  assert.deepEqual(listCoordinates(map), [
    [7, 0],
    [7, 40],
    [7, 25],
    [2, 35],
    [null, null],
  ]);
  assert.equal(map.locationsByBinId.get('A-2').isBeyondAisleEnd, true);
  assert.deepEqual(map.layout.crossAislePositions, [10, 30]);
  assert.deepEqual(
    map.aisles.map(({name}) => name),
    ['B', '3', 'A'],
  );
});
