import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addDays} from '@aisleworks/domain/common/dates.js';
import Big from 'big.js';
import {mapKeys, mapValues, pick, range, uniq} from 'es-toolkit';
import {runAtTime} from '../../../../dev/simulation/clock.js';
import {
  saveAccountCodes,
  XERO_EXPORTS,
} from '../../../../dev/testing/accountingFixtures.js';
import {createRandom} from '../../../../dev/testing/createRandom.js';
import {createTradingCompany} from '../../../../dev/testing/quarter/createTradingCompany.js';
import {sumByKey} from '../../../../dev/testing/quarter/ReferenceBooks.js';
import {parseCsvRows} from '../../../../dev/testing/spreadsheets.js';
import {createTestBackend} from '../../../../dev/testing/testBackend.js';

const SEEDS = (process.env.QUARTER_SEEDS ?? '1').split(',');
const [FIRST_DATE, LAST_DATE] = ['2025-01-01', '2025-04-10'];
const DAY_COUNT = 100;
const MONTHS_BY_CLOSING_DATE = {
  '2025-02-02': ['2025-01-01', '2025-01-31'],
  '2025-03-02': ['2025-02-01', '2025-02-28'],
  '2025-04-02': ['2025-03-01', '2025-03-31'],
};
const FROZEN_PATHS = [
  '/journal?groupBy=category',
  '/journal/entries?account=inventory',
  '/reports/stock-value?groupBy=location',
  '/reports/stock-turns?groupBy=location',
  '/reports/sales?groupBy=item',
];

const readMonth = (manager, [from, to]) =>
  Promise.all(
    FROZEN_PATHS.map(
      async path => (await manager.get(`${path}&from=${from}&to=${to}`)).data,
    ),
  );

async function verifyJournal(manager, books, [from, to]) {
  const query = `from=${from}&to=${to}&totals=true`;
  const journal = await manager.get(`/journal?${query}`);
  const valuation = await manager.get(`/reports/stock-value?${query}`);
  const {inventory} = books.sumAccounts('', to);
  assert.deepEqual(
    sumByKey(
      journal.data.map(row => [row.account, Big(row.debit).minus(row.credit)]),
    ),
    books.sumAccounts(from, to),
  );
  assert.equal(journal.totals.debit, journal.totals.credit);
  assert.deepEqual(
    [journal.closingValue, valuation.totals.closingValue],
    [inventory, inventory],
  );
}

/** Appends the rows of a new export of each family to `rowsByFamily`. Fails on a document that it already has. */
async function exportDocuments(manager, rowsByFamily) {
  const listNumbers = rows =>
    uniq(rows.map(row => row['*InvoiceNumber'] ?? row['*Narration']));
  for (const [family, options] of Object.entries(XERO_EXPORTS)) {
    const {id, files, documentCount} = await manager.post(
      '/accounting-exports',
      options,
    );
    const rows = [];
    for (const {part} of files) {
      rows.push(
        ...parseCsvRows(
          await manager.get(`/accounting-exports/${id}/files/${part}`),
        ),
      );
    }
    const priorNumbers = listNumbers(rowsByFamily[family]);
    assert.deepEqual(
      listNumbers(rows).filter(number => priorNumbers.includes(number)),
      [],
    );
    assert.equal(listNumbers(rows).length, documentCount);
    rowsByFamily[family].push(...rows);
  }
}

/** Returns the amount that Xero calculates for `row`, with tax. */
const getRowAmount = row =>
  Big(row['*Quantity'])
    .times(row['*UnitAmount'])
    .times(100 - (row.Discount || 0))
    .div(100)
    .round(2)
    .plus(row.TaxAmount || 0);

for (const seed of SEEDS) {
  test(`a quarter of trading agrees with independent books (seed ${seed})`, async t => {
    const backend = await createTestBackend({timeZone: 'UTC'});
    t.after(backend.close);
    const {manager} = backend;
    const random = createRandom(seed);
    const accountCodes = await saveAccountCodes(manager);
    const {actions, books, documents, billedAmounts} =
      await createTradingCompany(backend, random);
    const weights = {...mapValues(actions, () => 1), buyUnits: 2, sellGoods: 2};
    const unusedActions = new Set(Object.keys(actions));
    const rowsByFamily = mapValues(XERO_EXPORTS, () => []);
    const snapshots = new Map();
    let closedDayActionCount = 0;

    async function runDay(today) {
      const month = MONTHS_BY_CLOSING_DATE[today];
      if (month) {
        await manager.post('/periods/close', {through: month[1]});
        books.firstOpenDate = addDays(month[1], 1);
        await verifyJournal(manager, books, month);
        snapshots.set(month, await readMonth(manager, month));
      }
      if (month || random.drawBoolean(0.05)) {
        await exportDocuments(manager, rowsByFamily);
      }
      const isLate = month || random.drawBoolean(0.25);
      const date = addDays(today, isLate ? -random.drawInteger(2, 12) : 0);
      let name;
      do {
        name = random.drawKey(weights);
      } while ((await actions[name](date)) === false);
      unusedActions.delete(name);
      closedDayActionCount += Number(date < books.firstOpenDate);
    }

    for (const today of range(DAY_COUNT).map(index =>
      addDays(FIRST_DATE, index),
    )) {
      await runAtTime(`${today}T18:00:00Z`, () => runDay(today));
    }
    await exportDocuments(manager, rowsByFamily);

    assert.deepEqual([...unusedActions], []);
    assert.ok(closedDayActionCount >= snapshots.size);
    await verifyJournal(manager, books, ['2024-12-01', LAST_DATE]);
    for (const [month, snapshot] of snapshots) {
      assert.deepEqual(await readMonth(manager, month), snapshot);
    }

    const {data: invoices} = await manager.get('/invoices?sort=createdAt');
    assert.deepEqual(
      invoices.map(invoice => pick(invoice, Object.keys(documents[0]))),
      documents,
    );
    assert.deepEqual(
      sumByKey(
        rowsByFamily.invoices.map(row => [
          row['*InvoiceNumber'],
          getRowAmount(row),
        ]),
      ),
      sumByKey(
        invoices.map(({number, kind, grandTotal}) => [
          number,
          kind === 'invoice' ? grandTotal : -grandTotal,
        ]),
      ),
    );
    assert.deepEqual(
      sumByKey(
        rowsByFamily.bills.map(row => [
          row['*InvoiceNumber'].match(/^PO-\d+/)[0],
          getRowAmount(row),
        ]),
      ),
      sumByKey(billedAmounts),
    );

    // The exported journal is in cents, and price variance takes its rounding.
    const exportedBalances = sumByKey(
      rowsByFamily.journal.map(row => [row['*AccountCode'], row['*Amount']]),
    );
    const roundedLines = Object.entries(
      books.sumAccounts('', LAST_DATE),
    ).flatMap(([account, balance]) => [
      [account, Big(balance).round(2)],
      ['priceVariance', Big(balance).round(2).neg()],
    ]);
    assert.deepEqual(
      exportedBalances,
      mapKeys(sumByKey(roundedLines), (_, account) => accountCodes[account]),
    );
    assert.deepEqual(
      sumByKey(
        rowsByFamily.journal.map(row => [row['*Narration'], row['*Amount']]),
      ),
      {},
    );
    const {data: pending} = await manager.get('/accounting-exports/pending');
    assert.deepEqual(
      pending.map(family => family.documentCount),
      [0, 0, 0],
    );
  });
}
