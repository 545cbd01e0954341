import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {formatBarcodeList, parseBarcodeList} from './barcodeList.js';
import CellParser from './CellParser.js';

/** Returns the value or the error message of each of the `cells` of one file. */
function parseCells(type, cells, options = {}) {
  const parser = new CellParser(options, {
    onError: (row, column, error) => Object.assign(row, {error}),
    onWarning() {},
  });
  const rows = cells.map(() => ({}));
  rows.forEach((row, index) =>
    parser.parseCell(row, 'value', type, cells[index]),
  );
  rows.forEach(row => parser.resolveAmbiguousCells(row, ';'));
  return rows.map(row => row.error ?? row.value);
}

test('numbers are read in either notation', () => {
  const cells = [
    '1234.5',
    '1234,5',
    '1,234.50',
    '1.234,50',
    '1\u202f234,5',
    "1'234.5",
    '$1,234.50',
    '1234,5 €',
    '1.2345E+03',
  ];
  assert.deepEqual(
    parseCells('number', cells),
    cells.map(() => 1234.5),
  );
  for (const result of parseCells('number', [
    'NaN',
    '1,23,4',
    '5 kg',
    '0x10',
    '-',
    '9'.repeat(400),
  ])) {
    assert.match(result, /is not a number/);
  }
});

test('an ambiguous number follows the option or the other cells, and is otherwise refused', () => {
  assert.deepEqual(parseCells('number', ['1.234', '0,5']), [1234, 0.5]);
  assert.deepEqual(parseCells('number', ['1.234', '0.5']), [1.234, 0.5]);
  assert.deepEqual(
    parseCells('number', ['1,234'], {decimalSeparator: 'point'}),
    [1234],
  );
  assert.match(parseCells('number', ['1.234'])[0], /ambiguous/);
  assert.match(parseCells('number', ['1.234', '0.5', '0,5'])[0], /ambiguous/);
});

test('dates are read in their usual spellings, without shifting the day', () => {
  const cells = [
    '2028-03-30',
    '2028/3/30',
    '30.03.2028',
    '30/3/28',
    '3/30/2028',
    '30-Mar-28',
    'March 30, 2028',
    '2028-03-30 23:50:26 -1000',
    '46842',
    new Date('2028-03-30'),
  ];
  assert.deepEqual(
    parseCells('date', cells),
    cells.map(() => '2028-03-30'),
  );
  assert.match(parseCells('date', ['2027-02-29'])[0], /is not a date/);
});

test('an ambiguous date follows the other cells, and is otherwise refused', () => {
  assert.equal(
    parseCells('date', ['01/02/2028', '13/02/2028'])[0],
    '2028-02-01',
  );
  assert.equal(
    parseCells('date', ['01/02/2028', '02/13/2028'])[0],
    '2028-01-02',
  );
  assert.match(parseCells('date', ['01/02/2028'])[0], /ambiguous/);
});

test('a damaged code is refused, unless an apostrophe confirms it', () => {
  for (const code of ['5.0E+12', '5,01235E+12', '4006381333931.0']) {
    const [refusal, value] = parseCells('code', [code, `'${code}`]);
    assert.match(refusal, /Format the column as text/);
    assert.equal(value, code);
  }
  assert.deepEqual(parseCells('code', ['00123', '12E34', '2.0']), [
    '00123',
    '12E34',
    '2.0',
  ]);
});

test('a code that is guarded against losing its zeros gives its digits', () => {
  const cells = [
    '="00123"',
    '=T("00123")',
    "'00123",
    '’00123',
    '"00123"',
    '\u200b00123',
  ];
  assert.deepEqual(
    parseCells('code', cells),
    cells.map(() => '00123'),
  );
  assert.deepEqual(
    parseCells(
      'code',
      cells.map(cell => `'${cell}`),
    ),
    cells,
  );
  assert.deepEqual(parseCells('text', ["'90s poster"]), ["'90s poster"]);
});

test('an amount may have the code of the company currency, and no other', () => {
  const [prefixed, suffixed, foreign] = parseCells(
    'number',
    ['CHF 20.00', '1.250,5 chf', 'EUR 20'],
    {currency: 'CHF'},
  );
  assert.deepEqual([prefixed, suffixed], [20, 1250.5]);
  assert.match(foreign, /an amount in CHF/);
});

test('a percent sign or format is read in a percent column only', () => {
  const formattedCell = {number: 0.07, format: '0%', isPercent: true};
  assert.deepEqual(
    parseCells('percent', ['7%', '7,5 %', '7', 7, formattedCell]),
    [7, 7.5, 7, 7, 7],
  );
  assert.match(parseCells('number', ['7%'])[0], /is not a number/);
});

test('any list of barcodes survives formatting and parsing', () => {
  const barcode = fc.string({unit: fc.constantFrom(...'A0;*\\'), minLength: 1});
  fc.assert(
    fc.property(
      fc.array(
        fc.record(
          {barcode, packQty: fc.constantFrom(1, 12, 0.5)},
          {noNullPrototype: true},
        ),
      ),
      barcodes =>
        assert.deepEqual(
          parseBarcodeList(formatBarcodeList(barcodes)),
          barcodes,
        ),
    ),
    {seed: 1},
  );
});
