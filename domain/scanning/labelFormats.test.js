import assert from 'node:assert/strict';
import {test} from 'node:test';
import {pick, sumBy} from 'es-toolkit';
import {createTestWarehouse} from '../../dev/testing/createTestWarehouse.js';
import {parseScan} from './parseScan.js';
import {resolveScan} from './resolveScan.js';

const {items, bins, context, addStock} = createTestWarehouse({
  BOOK: {barcode: '9780306406157'},
  MAGAZINE: {barcode: '050000463916'},
  GAUZE: {barcode: '+A123BJC5D6E71G', tracking: 'lot'},
  PUMP: {barcode: 'A9991234', tracking: 'serial'},
  'RES-10K': {barcode: '4012345000016', tracking: 'lot'},
  BEEF: {barcode: '4012345000023', uom: 'KG'},
  PORK: {barcode: '4012345000030', uom: 'lbs'},
  MIXED: {barcode: 'Mx-1', barcodes: [{barcode: 'mx-case', packQty: 6}]},
  LOWER: {barcode: 'twin'},
  UPPER: {barcode: 'TWIN'},
});
addStock('GAUZE', 'A', 1, 'ab77');

function assertResolution(value, expected) {
  const resolution = resolveScan(context.state, {source: 'sled', value});
  assert.deepEqual(pick(resolution, Object.keys(expected)), expected, value);
}

test('a weight is converted to the unit of the item', () => {
  assertResolution('(01)04012345000023(3202)001000', {qty: 4.5359});
  assertResolution('(01)04012345000030(3202)001250', {qty: 12.5});
  assertResolution('(01)04012345000030(3103)001000', {qty: 2.2046});
  assertResolution('(01)04012345000030(3102)000454(3201)000100', {qty: 10});
});

test('a best-before date is the expiry date unless the label has both', () => {
  assertResolution('(01)04012345000016(15)290630(10)A', {
    expiryDate: '2029-06-30',
  });
  assertResolution('(01)04012345000016(15)290630(17)291231(10)A', {
    expiryDate: '2029-12-31',
  });
});

test('an EAN or UPC add-on is ignored', () => {
  for (const value of [
    '978030640615751299',
    '978030640615707',
    ']E3978030640615751299',
    '9780306406157 51299',
  ]) {
    assertResolution(value, {item: items.BOOK, qty: 1});
  }
  for (const value of ['05000046391612', '05000046391612345']) {
    assertResolution(value, {item: items.MAGAZINE});
  }
  assertResolution('9780306406157123', {kind: 'unknown'});
});

test('the examples of ANSI/HIBC 2.6 give their item, lot, serial, date and quantity', () => {
  assertResolution('*+A123BJC5D6E71G*', {item: items.GAUZE});
  assertResolution('+A123BJC5D6E71/$$52001510X3C', {
    item: items.GAUZE,
    lotOrSerial: '10X3',
    expiryDate: '2020-01-15',
  });
  assertResolution('+A99912345/$$52001510X3/16D20111212/S77DEFG457', {
    item: items.PUMP,
    lotOrSerial: '77DEFG45',
  });
  assertResolution('+A99912349/$10X3/16D20111231/14D20200131/Q500Z', {
    qty: 500,
    expiryDate: '2020-01-31',
  });
  assertResolution('+A123BJC5D6E71/$$52001510X3D', {
    kind: 'unknown',
    format: 'invalid',
  });
});

test('every HIBC secondary format is read, also when its check character is a trimmed space', () => {
  const characters = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ-. $/+%';
  const addCheckCharacter = data =>
    data +
    characters[
      sumBy([...data], character => characters.indexOf(character)) % 43
    ];
  const lot = '3C001';
  const expiryDate = '2005-09-28';
  for (const [data, expected] of [
    ['052713C001', {lot, expiryDate}],
    ['$3C001', {lot}],
    ['$$09053C001', {lot, expiryDate: '2005-09-30'}],
    ['$$20928053C001', {lot, expiryDate}],
    ['$$30509283C001', {lot, expiryDate}],
    ['$$4050928223C001', {lot, expiryDate}],
    ['$$5052713C001', {lot, expiryDate}],
    ['$$605271223C001', {lot, expiryDate}],
    ['$$73C001', {lot}],
    ['$$82420928053C001', {lot, expiryDate, count: 24}],
    ['$$90010073C001', {lot, count: 100}],
    ['$$824', {count: 24}],
    ['$+0001', {serial: '0001'}],
    ['$$+30509280001', {serial: '0001', expiryDate}],
  ]) {
    for (const linkCharacter of characters.replace(' ', '')) {
      const value = addCheckCharacter(`+${data}${linkCharacter}`);
      assert.deepEqual(
        pick(parseScan({value}).fields, Object.keys(expected)),
        expected,
        value,
      );
    }
  }
  assert.equal(addCheckCharacter('+$0010'), '+$0010 ');
  assert.equal(parseScan({value: '+$0010'}).fields.lot, '001');
  assert.equal(
    parseScan({value: addCheckCharacter('+$$5053663C001L')}).format,
    'invalid',
  );
});

test('an ISO 15434 message is read with its control characters, substitutes for them, or separators only', () => {
  const elements = [
    '1PRES-10K',
    'K4711',
    '1TB7',
    'Q250',
    '14D20290630',
    '4LCN',
  ];
  for (const value of [
    `[)>\x1e06\x1d${elements.join('\x1d')}\x1e\x04`,
    `]d1[)>06~${elements.join('~')}`,
    `[)>~06~${elements.join('~')}~`,
    '[)>\x1e06\x1d8P04012345000016\x1d1TB7\x1dQ250\x1d14D20290630\x1e\x04',
    '[)>\x1e05\x1d0204012345000016\x1d17290630\x1d10B7\x1d37250\x1e\x04',
  ]) {
    assertResolution(value, {
      item: items['RES-10K'],
      lotOrSerial: 'B7',
      qty: 250,
      expiryDate: '2029-06-30',
    });
  }
  for (const value of [
    '[)>06~1PRES-10K~14D20291331',
    '[)>06~1PRES-10K~Q1x',
    '[)>\x1e06\x1d1PBOOK\x1e06\x1d1PBEEF\x1e\x04',
  ]) {
    assertResolution(value, {kind: 'unknown', format: 'invalid'});
  }
});

test('a code in another letter case is read when only one record has it, and an exact match wins', () => {
  assertResolution('MX-1', {item: items.MIXED, qty: 1});
  assertResolution('MX-CASE', {item: items.MIXED, qty: 6});
  assertResolution('a', {bin: bins.A});
  assertResolution('AB77', {item: items.GAUZE, lotOrSerial: 'ab77'});
  assertResolution('twin', {item: items.LOWER});
  assertResolution('TWIN', {item: items.UPPER});
  assertResolution('Twin', {kind: 'ambiguous'});
});
