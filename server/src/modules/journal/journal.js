import {parseInput} from '@aisleworks/domain/common/errors.js';
import {dateRangeSchema} from '@aisleworks/domain/features/exchange/accounting.js';
import {
  ACCOUNTS,
  getCategoryAccounts,
} from '@aisleworks/domain/features/journal/accounts.js';
import {
  buildJournal,
  listJournalLines,
  sumJournalLines,
} from '@aisleworks/domain/features/journal/journal.js';
import {ENTRY_CATEGORIES} from '@aisleworks/domain/ledger/records.js';
import {keyBy, sumBy, uniq} from 'es-toolkit';
import {z} from 'zod';
import {fetchPage} from '../../records/paging.js';
import {findMovements, MOVEMENT_LIST} from '../ledger/queries/movementList.js';
import {getClosedThrough} from '../rollups/closedPeriods.js';
import {createRollupReader} from '../rollups/refreshRollups.js';

const AMOUNT_SHAPE = {
  debit: z.number(),
  credit: z.number(),
  balance: z.number(),
};

export const accountSchema = z.object({
  account: z.enum(ACCOUNTS),
  accountCode: z.string().nullable(),
});

/** Returns `[{account, accountCode}]` for every account. */
export async function listAccounts(db) {
  const rows = keyBy(await db('account_codes'), ({account}) => account);
  return ACCOUNTS.map(account => rows[account] ?? {account, accountCode: null});
}

/** Returns the balance of the inventory account before `from` and after `to`. */
export function sumInventoryBalances(db, {from, to}) {
  return db('rollup_journal_days')
    .where('bookedOn', '<=', to)
    .first(
      db.raw(
        'COALESCE(SUM(IF(bookedOn < ?, valueChange, 0)), 0) AS openingValue, COALESCE(SUM(valueChange), 0) AS closingValue',
        [from],
      ),
    );
}

function sumCategories(db, {from, to}) {
  return db('rollup_journal_days')
    .select('category')
    .sum({valueChange: 'valueChange', priceVariance: 'priceVariance'})
    .whereBetween('bookedOn', [from, to])
    .groupBy('category');
}

/** Returns the rows of the journal for `{from, to, groupBy}`, with exact amounts. `db` must not be a transaction. */
const listJournalRows = createRollupReader(async (db, filters) => {
  const accounts = keyBy(await listAccounts(db), ({account}) => account);
  return buildJournal(await sumCategories(db, filters), filters.groupBy).map(
    row => ({...row, ...accounts[row.account]}),
  );
});

export const JOURNAL_LIST = {
  summary: 'Read the balanced stock journal of a period, for all warehouses',
  permission: 'account',
  queryShape: {
    ...dateRangeSchema.shape,
    groupBy: z.enum(['account', 'category']).default('account'),
  },
  checkQuery: query => parseInput(dateRangeSchema, query),
  recordSchema: accountSchema.extend({
    category: z.enum(ENTRY_CATEGORIES).optional(),
    ...AMOUNT_SHAPE,
  }),
  pageShape: {
    openingValue: z.number(),
    closingValue: z.number(),
    closedThrough: z.iso.date().nullable(),
  },
  // A part of a journal would not balance, so it is always one page.
  listRows: async (db, filters) => ({
    data: await listJournalRows(db, filters),
    nextCursor: null,
    ...(await sumInventoryBalances(db, filters)),
    closedThrough: await getClosedThrough(db),
  }),
  async sumRows(db, filters) {
    const rows = await listJournalRows(db, filters);
    return {count: rows.length, ...sumJournalLines(rows)};
  },
};

/** Returns the categories whose every entry matches, and those of which only entries with a variance do. */
function matchCategories({account, category}) {
  const candidates = category ? [category] : ENTRY_CATEGORIES;
  const filterByAccount = role =>
    candidates.filter(name => getCategoryAccounts(name)[role] === account);
  return {
    categories:
      !account || account === 'inventory'
        ? candidates
        : filterByAccount('offsetAccount'),
    varianceCategories: filterByAccount('varianceAccount'),
  };
}

/** Returns `[{bookedOn, count}]` for each day and category that has matching entries. */
async function countDailyEntries(db, filters) {
  const {categories, varianceCategories} = matchCategories(filters);
  const days = await db('rollup_journal_days')
    .whereBetween('bookedOn', [filters.from, filters.to])
    .whereIn('category', [...categories, ...varianceCategories]);
  return days
    .map(({bookedOn, category, entryCount, varianceCount}) => ({
      bookedOn,
      count: categories.includes(category) ? entryCount : varianceCount,
    }))
    .filter(({count}) => count > 0);
}

function sumMatchingLines(lines, {account = 'inventory', category}) {
  return sumJournalLines(
    lines.filter(
      line =>
        line.account === account && (!category || line.category === category),
    ),
  );
}

async function listJournalEntries(db, filters) {
  const {categories, varianceCategories} = matchCategories(filters);
  const days = await countDailyEntries(db, filters);
  const page = await fetchPage(
    db('rollup_entries')
      .select('entryId', 'bookedOn')
      .whereIn('bookedOn', uniq(days.map(day => day.bookedOn)))
      .where(match =>
        match
          .whereIn('category', categories)
          .orWhere(variance =>
            variance
              .whereIn('category', varianceCategories)
              .where({hasVariance: true}),
          ),
      ),
    {columns: ['bookedOn', 'entryId'], direction: 'desc'},
    filters,
  );
  const entriesById = keyBy(
    await findMovements(
      db,
      page.data.map(row => row.entryId),
    ),
    ({id}) => id,
  );
  return {
    ...page,
    data: page.data.map(({entryId, bookedOn}) => ({
      ...entriesById[entryId],
      ...sumMatchingLines(listJournalLines(entriesById[entryId]), filters),
      bookedOn,
    })),
  };
}

export const JOURNAL_ENTRY_LIST = {
  summary:
    'List the ledger entries behind a journal figure, with their amounts on `account`, by default inventory',
  permission: 'account',
  queryShape: {
    ...dateRangeSchema.shape,
    account: z.enum(ACCOUNTS).optional(),
    category: z.enum(ENTRY_CATEGORIES).optional(),
  },
  checkQuery: JOURNAL_LIST.checkQuery,
  recordSchema: MOVEMENT_LIST.recordSchema.extend({
    bookedOn: z.iso.date(),
    ...AMOUNT_SHAPE,
  }),
  listRows: createRollupReader(listJournalEntries),
  sumRows: createRollupReader(async (db, filters) => ({
    count: sumBy(await countDailyEntries(db, filters), day => day.count),
    balance: sumMatchingLines(
      buildJournal(await sumCategories(db, filters), 'category'),
      filters,
    ).balance,
  })),
};
