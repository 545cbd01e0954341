import assert from 'node:assert/strict';
import {test} from 'node:test';
import {pick} from 'es-toolkit';
import fc from 'fast-check';
import {buildReplicaItem} from '../../dev/testing/buildReplicaItem.js';
import RecordStore from '../common/RecordStore.js';
import {resolveScan} from './resolveScan.js';
import {encodeStockCode} from './stockCode.js';

const PROPERTY_OPTIONS = {seed: 20_128, numRuns: 3000};

const items = {
  upcA: buildReplicaItem('050000463916'),
  upcE: buildReplicaItem('04252614'),
  padded: buildReplicaItem('00123'),
  unpadded: buildReplicaItem('123', {tracking: 'lot'}),
  lot: buildReplicaItem('4012345000016', {
    tracking: 'lot',
    uom: 'kg',
    barcodes: [{barcode: '14012345000013', packQty: 12}],
  }),
  serial: buildReplicaItem('4012345000023', {tracking: 'serial'}),
};
const state = RecordStore.from({items: Object.values(items)});

function assertResolution(value, expected) {
  const resolution = resolveScan(state, {source: 'sled', value});
  assert.deepEqual(pick(resolution, Object.keys(expected)), expected, value);
}

test('UPC-A, UPC-E, EAN and GTIN-14 forms of one number are one item', () => {
  for (const value of ['050000463916', '0050000463916', ']I100050000463916']) {
    assertResolution(value, {item: items.upcA});
  }
  for (const value of ['04252614', '042100005264', '(01)00042100005264']) {
    assertResolution(value, {item: items.upcE});
  }
});

test('leading zeros distinguish barcodes that are not GTINs', () => {
  assertResolution('00123', {item: items.padded});
  assertResolution(']C0123', {item: items.unpadded});
  assertResolution('0123', {kind: 'unknown'});
});

test('a code with lot and serial gives the one that the item is tracked by', () => {
  assertResolution('010401234500001610AB~2177', {lotOrSerial: 'AB'});
  assertResolution('010401234500002310AB~2177', {lotOrSerial: '77'});
});

test('a label gives its quantity in the unit of the item', () => {
  assertResolution('(01)14012345000013', {qty: 12, packQty: 12});
  assertResolution('(02)14012345000013(37)5', {qty: 60});
  assertResolution('(01)14012345000013(30)10', {qty: 10});
  assertResolution('(01)04012345000016(3103)001250', {qty: 1.25});
  assertResolution('(01)00050000463916(3103)001250', {qty: 1});
});

test('any lot or serial label is printable ASCII and resolves to its stock', () => {
  const stockArbitrary = fc.record(
    {
      item: fc.constantFrom(items.lot, items.serial, items.unpadded),
      lotOrSerial: fc.oneof(
        fc.string({minLength: 1}),
        fc.string({minLength: 1, unit: 'grapheme', size: 'medium'}),
      ),
      expiryDate: fc.constantFrom('2028-03-30', '2999-12-31'),
    },
    {requiredKeys: ['item', 'lotOrSerial'], noNullPrototype: true},
  );
  fc.assert(
    fc.property(stockArbitrary, stock => {
      const code = encodeStockCode(stock);
      assert.match(code, /^[!-~]+$/);
      assertResolution(code, stock);
    }),
    PROPERTY_OPTIONS,
  );
});

test('no input makes the scan parser throw', () => {
  const fragmentArbitrary = fc.oneof(
    fc.constantFrom(
      ...']C1 ]E0 \x1d ~ (01) (17) (37) 10 17 21 30 37 3103 % /10/ ?17='.split(
        ' ',
      ),
      '0104012345000016',
      'https://a/01/04012345000016',
      encodeStockCode({item: items.unpadded, lotOrSerial: 'A'}),
    ),
    fc.stringMatching(/^(\d{1,14}|3[01][\dA-F]{22})$/),
    fc.string({unit: 'binary'}),
  );
  fc.assert(
    fc.property(
      fc.array(fragmentArbitrary, {maxLength: 5}),
      fc.constantFrom('sled', 'camera', 'manual', 'rfid'),
      (fragments, source) => {
        const {kind, qty} = resolveScan(state, {
          source,
          value: fragments.join(''),
        });
        assert.ok(kind === 'unknown' || Number.isFinite(qty));
      },
    ),
    {...PROPERTY_OPTIONS, numRuns: 20_000},
  );
});
