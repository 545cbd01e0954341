import {sumDecimals, sumFields} from '@aisleworks/domain/common/decimal.js';
import {createValidationError} from '@aisleworks/domain/common/errors.js';
import {clamp, pick, sortBy} from 'es-toolkit';
import {z} from 'zod';
import {runInTransaction} from '../../database/transactions.js';
import {decodeCursor, encodeCursor} from '../../records/paging.js';
import {RENTAL_BILLING} from './rentalPeriods.js';
import {SUBSCRIPTION_BILLING} from './subscriptionPeriods.js';

const INVOICES_PER_TRANSACTION = 500;

/** A mistyped year would otherwise issue centuries of invoices, which cannot be deleted. */
const MAX_YEARS_AHEAD = 10;

/**
 * What a billing run invoices. A source has:
 * - `listDueRows(db, through)`: one row per record, for all of its due periods.
 * - `listDueIds(db, through, limit)`: at most `limit` records with a due period.
 * - `invoiceNextPeriods(trx, user, ids, through)`: locks those records, invoices one period of each that is
 *   still due, and returns the invoices. Concurrent runs therefore invoice a period once.
 */
const BILLING_SOURCES = [SUBSCRIPTION_BILLING, RENTAL_BILLING];

const getSortKey = ({periodStart, sourceNumber, id}) =>
  `${periodStart}|${sourceNumber}|${id}`;

export function assertBillingDate({through}) {
  if (
    Number(through.slice(0, 4)) >
    new Date().getFullYear() + MAX_YEARS_AHEAD
  ) {
    throw createValidationError([
      {
        path: ['through'],
        message: `Enter a date within ${MAX_YEARS_AHEAD} years.`,
      },
    ]);
  }
}

async function listDueRows(db, through) {
  return (
    await Promise.all(
      BILLING_SOURCES.map(source => source.listDueRows(db, through)),
    )
  ).flat();
}

export async function listDueBillingPage(db, {through, cursor, limit}) {
  const previousKey = cursor
    ? decodeCursor(cursor, z.object({sortKey: z.string()})).sortKey
    : '';
  const entries = sortBy(
    (await listDueRows(db, through))
      .map(row => ({row, sortKey: getSortKey(row)}))
      .filter(({sortKey}) => sortKey > previousKey),
    ['sortKey'],
  );
  return {
    data: entries.slice(0, limit).map(({row}) => row),
    nextCursor:
      entries.length > limit
        ? encodeCursor(pick(entries[limit - 1], ['sortKey']))
        : null,
  };
}

export async function sumDueBilling(db, {through}) {
  const rows = await listDueRows(db, through);
  return {count: rows.length, ...sumFields(rows, ['invoiceCount', 'total'])};
}

/** Invoices the periods of all warehouses that are due by `through`, or only `limit` of them. Each batch commits by itself. */
export async function runBilling(db, user, {through, limit = Infinity}) {
  assertBillingDate({through});
  const result = {through, invoiceCount: 0, total: 0};
  for (const source of BILLING_SOURCES) {
    const listNextIds = () =>
      source.listDueIds(
        db,
        through,
        clamp(limit - result.invoiceCount, 1, INVOICES_PER_TRANSACTION),
      );
    for (
      let ids = await listNextIds();
      ids.length > 0;
      ids = await listNextIds()
    ) {
      if (result.invoiceCount >= limit) {
        return {...result, isComplete: false};
      }
      const invoices = await runInTransaction(db, trx =>
        source.invoiceNextPeriods(trx, user, ids, through),
      );
      result.invoiceCount += invoices.length;
      result.total = sumDecimals([result, ...invoices], ({total}) => total);
    }
  }
  return {...result, isComplete: true};
}
