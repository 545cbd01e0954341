import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  formatMoney,
  formatUnitPrice,
  parseTypedDate,
  parseTypedNumber,
} from './format.js';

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

test('a number is accepted as the app displays it, but not with another unit or an ambiguous comma', () => {
  for (const [text, unitSymbols, expected] of [
    ['1,250.00', [], 1250],
    ['1,250,000', [], 1_250_000],
    ['4,5', [], 4.5],
    ['0,125', [], 0.125],
    ['$4.50', ['USD', '$'], 4.5],
    ['-$1,250.50', ['USD', '$'], -1250.5],
    ['4,50 €', ['EUR', '€'], 4.5],
    ['CHF\u00a04.50', ['CHF'], 4.5],
    [' 10% ', ['%'], 10],
  ]) {
    assert.equal(parseTypedNumber(text, unitSymbols), expected, text);
  }
  for (const text of [
    '1,250',
    '1.250,00',
    '12,50.00',
    '10%',
    '€4',
    '4$5',
    '$',
    '$4$',
  ]) {
    assert.equal(parseTypedNumber(text, ['USD', '$']), text);
  }
});

test('an amount has its currency’s digits, and a unit price up to four', () => {
  assert.equal(formatMoney(3272.102, 'USD'), '$3,272.10');
  assert.equal(formatMoney(1.005, 'USD'), '$1.01');
  assert.equal(formatMoney(-0.004, 'USD'), '$0.00');
  assert.equal(formatMoney(-1200.5, 'JPY'), '-¥1,201');
  assert.match(formatMoney(1.2, 'KWD'), /1\.200$/);
  assert.equal(formatUnitPrice(0.0125, 'USD'), '$0.0125');
  assert.equal(formatUnitPrice(4, 'USD'), '$4.00');
});
