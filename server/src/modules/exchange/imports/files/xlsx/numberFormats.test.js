import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createNumberConverter} from './numberFormats.js';

const convertNumber = (number, format, options) =>
  createNumberConverter(format, options)(number);

test('ordinary number formats leave the number as it is', () => {
  for (const format of [
    'General',
    '@',
    '0',
    '#,##0.00',
    '"$"#,##0.00',
    '0.00E+00',
    '_(* #,##0_);_(* \\(#,##0\\);_(* "-"??_);_(@_)',
  ]) {
    assert.equal(convertNumber(8001, format), 8001, format);
  }
});

test('a date format gives the day in either date system', () => {
  const expected = new Date('2028-03-30');
  assert.deepEqual(convertNumber(46842, 'd" de "mmmm'), expected);
  assert.deepEqual(
    convertNumber(45380, '[$-F800]dddd\\,\\ mmmm\\ dd', {isDate1904: true}),
    expected,
  );
});

test('only an unquoted percent sign scales the number', () => {
  assert.equal(convertNumber(0.075, '0%').text, '7.5%');
  assert.equal(convertNumber(7, '0"%"').isPercent, undefined);
});

test('a code has a text only when that keeps every digit of an exact integer', () => {
  assert.deepEqual(
    [0, 999_999_999_999_999, 1e15, -1, 1.5].map(
      number => convertNumber(number, '000_)').text,
    ),
    ['000', '999999999999999', null, null, null],
  );
  assert.equal(convertNumber(1234567, '00-00').text, null);
});

test('a locale token does not change the displayed code', () => {
  assert.equal(convertNumber(123, '[$-409]000000').text, '000123');
});
