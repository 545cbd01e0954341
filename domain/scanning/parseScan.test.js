import assert from 'node:assert/strict';
import {test} from 'node:test';
import {pick} from 'es-toolkit';
import {getAttachableCode, parseScan} from './parseScan.js';

const gtin = '04012345000016';
const SGTIN = '3034F4E4E400004000000007';

function assertFields(value, expected, options) {
  const {fields} = parseScan({value}, options);
  assert.deepEqual(pick(fields, Object.keys(expected)), expected, value);
}

test('every GS1 syntax gives the same fields', () => {
  const elements = `01${gtin}1728123110AB\x1d2177`;
  for (const value of [
    ...['', ']C1', ']d2', ']Q3', '\x1d'].map(prefix => prefix + elements),
    elements.replace('\x1d', '~'),
    `(21)77(01)${gtin}(10)AB(17)281231`,
    `]Q1https://example.com/p/01/4012345000016/10/%41B/21/77?utm=1&17=281231#top`,
  ]) {
    assertFields(value, {
      gtin,
      lot: 'AB',
      serial: '77',
      expiryDate: '2028-12-31',
    });
  }
  assertFields(
    `01${gtin}10AB<GS>2177`,
    {lot: 'AB', serial: '77'},
    {gs1Separator: '<GS>'},
  );
});

test('expiry day 00 is the last day of the month', () => {
  assertFields(`01${gtin}17280200`, {expiryDate: '2028-02-29'});
});

test('an SGTIN-96 gives its GTIN and serial in either letter case', () => {
  assertFields(SGTIN, {gtin, serial: '7'});
  assertFields(SGTIN.toLowerCase(), {gtin, serial: '7'});
});

test('invalid GS1 and EPC data gives no fields', () => {
  for (const value of [
    '4012345000017',
    ']C10104012345000017',
    ']C101040123450000',
    `01${gtin}17270229`,
    `01${gtin}17271300`,
    `01${gtin}10${'A'.repeat(21)}`,
    `01${gtin}10A B`,
    `01${gtin}10A~10B`,
    `02${gtin}371x`,
    `https://example.com/01/${gtin}/10/`,
    `https://example.com/01/${gtin}/10/%E0`,
    '10452',
    SGTIN.slice(0, 20),
    '303CF4E4E400004000000007',
    '3037FFFFFC00004000000007',
  ]) {
    assert.deepEqual(parseScan({value}).fields, {}, value);
  }
});

test('the attachable part of a lot label or an SGTIN is its GTIN', () => {
  const rfidEpc = 'E28011700000020F00000001';
  assert.deepEqual(
    [`(01)${gtin}(10)AB`, SGTIN, rfidEpc, 'X-1'].map(value =>
      getAttachableCode(value),
    ),
    [{barcode: gtin}, {barcode: gtin}, {rfidEpc}, {barcode: 'X-1'}],
  );
});
