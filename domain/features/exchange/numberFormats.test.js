import assert from 'node:assert/strict';
import {test} from 'node:test';
import {formatCode, isCodeFormat} from './numberFormats.js';

test('date formats and ordinary number formats are not code formats', () => {
  const formats = [
    'General',
    '@',
    '0',
    '#,##0.00',
    '0.00E+00',
    '_(* #,##0_);_(* \\(#,##0\\);_(* "-"??_);_(@_)',
    '[$-F800]dddd\\,\\ mmmm\\ dd\\,\\ yyyy',
    'd" de "mmmm',
    'mm:ss.000',
  ];
  assert.deepEqual(formats.filter(isCodeFormat), []);
});

test('a mask applies only to integers that a spreadsheet stores exactly', () => {
  assert.deepEqual(
    [0, 999_999_999_999_999, 1e15, -1, 1.5].map(number =>
      formatCode({number, format: '000_)'}),
    ),
    ['000', '999999999999999', null, null, null],
  );
});

test('a locale token does not change the displayed code', () => {
  assert.equal(formatCode({number: 123, format: '[$-409]000000'}), '000123');
});
