import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sumBy} from 'es-toolkit';
import fc from 'fast-check';
import {sumDecimals} from '../../common/decimal.js';
import {ENTRY_CATEGORIES} from '../../ledger/records.js';
import {ACCOUNTS} from './accounts.js';
import {listJournalLines, sumJournalLines} from './journal.js';
import {listStockCorrections, TRANSIT} from './stockChanges.js';

test('every ledger category maps to balanced lines on known accounts', () => {
  const amounts = {valueChange: 10.1, priceVariance: -0.2};
  for (const category of ENTRY_CATEGORIES) {
    const lines = listJournalLines({category, ...amounts});
    assert.ok(
      lines.every(({account}) => ACCOUNTS.includes(account)),
      category,
    );
    assert.deepEqual(sumJournalLines(lines), {
      debit: 10.1,
      credit: 10.1,
      balance: 0,
    });
  }
  assert.throws(
    () => listJournalLines({category: 'gift', ...amounts}),
    /received gift/,
  );
});

test('after changes in any order, each location holds its share of each day’s value', () => {
  const locations = ['east', 'west', TRANSIT];
  const dates = ['2026-01-01', '2026-01-02', '2026-01-03', '2026-01-04'];
  const changeArbitrary = fc.record({
    bookedOn: fc.constantFrom(...dates),
    location: fc.constantFrom(...locations),
    itemCategory: fc.constant(''),
    qtyChange: fc.integer({min: 1, max: 50}),
    valueChange: fc.nat(1_000_000).map(units => units / 10_000),
  });
  const sumValue = changes =>
    sumDecimals(changes, change => change.valueChange);
  fc.assert(
    fc.property(fc.array(changeArbitrary, {maxLength: 8}), changes => {
      const stored = [];
      for (const change of changes) {
        stored.push(change);
        const corrections = listStockCorrections(stored, {
          itemCategory: '',
          startDate: dates[0],
        });
        stored.push(...corrections.map(row => ({qtyChange: 0, ...row})));
      }
      for (const date of dates) {
        const [expected, actual] = [changes, stored].map(rows =>
          rows.filter(row => row.bookedOn <= date),
        );
        assert.equal(sumValue(actual), sumValue(expected));
        const averageCost =
          sumValue(expected) / sumBy(expected, row => row.qtyChange) || 0;
        for (const location of locations) {
          const rows = actual.filter(row => row.location === location);
          const share = averageCost * sumBy(rows, row => row.qtyChange);
          assert.ok(Math.abs(sumValue(rows) - share) < 0.00011);
        }
      }
    }),
    {seed: 20},
  );
});
