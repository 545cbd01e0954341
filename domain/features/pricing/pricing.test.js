import assert from 'node:assert/strict';
import {test} from 'node:test';
import {mapValues, partition, range, sum, sumBy} from 'es-toolkit';
import fc from 'fast-check';
import {addPackCount, formatLineQty} from '../../common/packs.js';
import {calculateTotals, getBackorderAmounts} from '../sales/totals.js';
import {
  buildLinePrices,
  ORDER_LINE_NAMES,
  QUOTE_LINE_NAMES,
} from './linePrices.js';
import {resolvePricedLine} from './resolveLine.js';

const divideHalfUp = (dividend, divisor) =>
  Math.floor((2 * dividend + divisor) / (2 * divisor));
const convertToCents = amount => Math.round(amount * 100);

/** Every pack size of the test divides this. */
const COMMON_MULTIPLE = 168;
const RATES_IN_BASIS_POINTS = {standard: 825, reduced: 550};

const lineArbitrary = fc.record({
  shipmentQuantities: fc.array(fc.nat(50), {minLength: 3, maxLength: 3}),
  packQty: fc.constantFrom(1, 3, 7, 24),
  packCents: fc.nat(9999),
  taxCodeId: fc.constantFrom(null, 'reduced'),
});

function calculateExpectedCents(lines, discountPct, freightCents) {
  const sumCents = someLines =>
    divideHalfUp(
      sumBy(
        someLines,
        line =>
          sum(line.shipmentQuantities) *
          line.packCents *
          (COMMON_MULTIPLE / line.packQty),
      ) *
        (100 - discountPct),
      COMMON_MULTIPLE * 100,
    );
  const [reducedLines, standardLines] = partition(
    lines,
    line => line.taxCodeId,
  );
  const taxAmount =
    divideHalfUp(
      (sumCents(standardLines) + freightCents) * RATES_IN_BASIS_POINTS.standard,
      10_000,
    ) +
    divideHalfUp(
      sumCents(reducedLines) * RATES_IN_BASIS_POINTS.reduced,
      10_000,
    );
  const total = sumCents(lines);
  return {
    total,
    freightAmount: freightCents,
    taxAmount,
    grandTotal: total + freightCents + taxAmount,
  };
}

test('an order in packs and its backorders add up to the order, with freight once and tax rounded once per code', () => {
  fc.assert(
    fc.property(
      fc.array(lineArbitrary, {minLength: 1}),
      fc.nat(100),
      fc.nat(5000),
      (lines, discountPct, freightCents) => {
        let order = {
          status: 'shipped',
          discountPct,
          freightAmount: freightCents / 100,
          taxCodeId: 'standard',
          taxRates: Object.entries(RATES_IN_BASIS_POINTS).map(
            ([taxCodeId, rate]) => ({taxCodeId, ratePct: rate / 100}),
          ),
        };
        const shipments = range(3).map(index => {
          order.lines = lines.map(line => ({
            ...line,
            ...buildLinePrices(line.packCents / 100, line, ORDER_LINE_NAMES),
            qtyPicked: line.shipmentQuantities[index],
          }));
          const totals = calculateTotals(order);
          order = {...order, ...getBackorderAmounts(order)};
          return totals;
        });
        const expected = calculateExpectedCents(
          lines,
          discountPct,
          freightCents,
        );

        assert.deepEqual(
          mapValues(expected, (cents, field) =>
            sumBy(shipments, totals => convertToCents(totals[field])),
          ),
          expected,
        );
      },
    ),
    {seed: 1920, numRuns: 500},
  );
});

test('a quantity is written in whole packs and loose units', () => {
  for (const [qty, packName, expected] of [
    [960, 'Case', '40 cases (960)'],
    [24, 'Box', '1 box (24)'],
    [53, 'Inner box', '2 inner boxes + 5 (53)'],
    [48, 'Pack of 24', '2 packs of 24 (48)'],
    [48, 'Tray', '2 trays (48)'],
    [48, 'CS24', '2 × CS24 (48)'],
    [5, 'Case', '5 EA'],
  ]) {
    assert.equal(
      formatLineQty(qty, {packName, packQty: 24, uom: 'EA'}),
      expected,
    );
  }
});

const context = {
  item: {sku: 'CAN', packs: [{name: 'Case', qty: 24}], salesPackName: 'Case'},
  fieldNames: QUOTE_LINE_NAMES,
  getUnitPrice: () => 0.4167,
};

test('a stored line that is sent back follows the one value that was changed', () => {
  const storedLine = resolvePricedLine(
    {packCount: 40, lineDiscountPct: 10},
    context,
  );
  for (const [changes, expected] of [
    [{}, [960, 9, 10]],
    [{qty: 480}, [480, 9, 10]],
    [{packCount: 10}, [240, 9, 10]],
    [{lineDiscountPct: 20}, [960, 8, 10]],
    [{lineDiscountPct: null}, [960, 10, null]],
    [{lineDiscountPct: null, grossPrice: null}, [960, 9, null]],
    [{grossPrice: 20}, [960, 18, 20]],
    [{packPrice: 7}, [960, 7, null]],
    [{unitPrice: 0.5}, [960, 12, null]],
  ]) {
    const line = resolvePricedLine(
      {...addPackCount(storedLine), ...changes},
      {...context, storedLine},
    );
    assert.deepEqual(
      [line.qty, line.packPrice, line.grossPrice],
      expected,
      JSON.stringify(changes),
    );
  }
});

test('values that contradict each other or cannot be stored are refused', () => {
  for (const [input, code] of [
    [{packName: 'Crate', packCount: 1}, 'UNKNOWN_PACK'],
    [{packCount: 40, qty: 40}, 'PACK_MISMATCH'],
    [{packCount: 1, packPrice: 10, unitPrice: 10}, 'PRICE_MISMATCH'],
    [{packCount: 999_999_999}, 'PACK_OUT_OF_RANGE'],
    [{packCount: 1, unitPrice: 999_999_999}, 'PACK_OUT_OF_RANGE'],
  ]) {
    assert.throws(() => resolvePricedLine(input, context), {code});
  }
});
