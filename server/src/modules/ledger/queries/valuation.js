import {addDays, getStartOfDay} from '@aisleworks/domain/common/dates.js';
import {parseInput} from '@aisleworks/domain/common/errors.js';
import {codeField} from '@aisleworks/domain/common/fields.js';
import {dateRangeSchema} from '@aisleworks/domain/features/exchange/accounting.js';
import {keyBy, mapValues} from 'es-toolkit';
import {z} from 'zod';
import {generatePages} from '../../../records/paging.js';
import {applyTableSearch} from '../../../records/search.js';
import {fetchSortedPage} from '../../../records/sorting.js';
import {valuationRowSchema} from '../schemas.js';
import {sumPeriodValues} from './valueTotals.js';

// The average cost is shared by all warehouses, so the valuation covers the whole company.

// A move between bins, such as a rental check-out, changes neither quantity nor value.
export const QTY_CHANGE_SQL = 'qty * ((fromBinId IS NULL) - (toBinId IS NULL))';

export const VALUATION_COLUMNS = Object.keys(
  valuationRowSchema.omit({itemId: true}).shape,
);

function getPeriod(timeZone, {from, to}) {
  return {
    start: getStartOfDay(from, timeZone),
    end: getStartOfDay(addDays(to, 1), timeZone),
  };
}

export function sumStockValue(db) {
  return db('item_valuations')
    .where('qty', '>', 0)
    .first(
      db.raw(
        'COALESCE(SUM(stockValue), 0) AS stockValue, COUNT(*) AS itemCount',
      ),
    );
}

export function sumValuation(db, {timeZone}, dateRange) {
  return sumPeriodValues(db, getPeriod(timeZone, dateRange));
}

function buildSumsSql(suffix, changeSql) {
  return `SUM(IF(occurredAt < :start, ${changeSql}, 0)) AS opening${suffix},
    SUM(IF(occurredAt >= :start AND ${changeSql} > 0, ${changeSql}, 0)) AS in${suffix},
    SUM(IF(occurredAt >= :start AND ${changeSql} < 0, -${changeSql}, 0)) AS out${suffix},
    SUM(${changeSql}) AS closing${suffix}`;
}

// Each order is complete in the first table, so that the ledger is read only until the page is full.
const SORTS = {
  sku: {
    sql: 'skuKey',
    applyJoin: query => query.fromRaw('items FORCE INDEX (skuKey)'),
  },
  stockValue: {
    keyColumns: ['valuedId'],
    applyJoin: query =>
      query.fromRaw(
        '(SELECT id AS valuedId, stockValue FROM item_valuations) AS valued STRAIGHT_JOIN items ON items.id = valuedId',
      ),
  },
};

function applyItemFilter(query, {category, search}) {
  query
    .where(category ? {'items.category': category} : {})
    .modify(applyTableSearch, 'items', ['sku', 'name'], search);
}

/** Returns a page of the items that had stock at the start of the period or moved during it. */
export async function listValuation(db, {timeZone}, filters) {
  const {start, end} = getPeriod(timeZone, filters);
  const selectEntries = () =>
    db('ledger_entries').where('occurredAt', '<', end);
  if (!(await selectEntries().first('id'))) {
    return {data: [], nextCursor: null};
  }
  const openingAndMovedQty = selectEntries()
    .whereRaw('itemId = items.id')
    .select(
      db.raw(
        `SUM(IF(occurredAt < ?, ${QTY_CHANGE_SQL}, ABS(${QTY_CHANGE_SQL})))`,
        [start],
      ),
    );
  // Without the hint, a large page runs the subquery for every item and then sorts.
  const page = await fetchSortedPage(
    db,
    db
      .fromRaw('items FORCE INDEX (items_search_text)')
      .select({itemId: 'id', sku: 'sku', itemName: 'name', uom: 'uom'})
      // A range lets MySQL apply the search to the index, before it reads a row.
      .whereIn('deleted', [false, true])
      .modify(applyItemFilter, filters)
      .whereRaw('? > 0', [openingAndMovedQty]),
    {
      sorts: SORTS,
      keyColumns: [],
      defaultOrder: {columns: ['deleted', 'sku', 'id']},
    },
    filters,
  );
  const sums = await selectEntries()
    .whereIn(
      'itemId',
      page.data.map(item => item.itemId),
    )
    .groupBy('itemId')
    .select(
      'itemId',
      db.raw(buildSumsSql('Qty', QTY_CHANGE_SQL), {start}),
      db.raw(buildSumsSql('Value', 'valueChange'), {start}),
      db('item_valuations')
        .select('stockValue')
        .whereRaw('item_valuations.id = itemId')
        .as('stockValue'),
    );
  const sumsByItemId = keyBy(sums, row => row.itemId);
  return {
    ...page,
    data: page.data.map(item => ({...item, ...sumsByItemId[item.itemId]})),
  };
}

/** There is no `count`, which would need every item's entries. */
async function sumMatchingValues(db, filters) {
  const period = getPeriod(filters.timeZone, filters);
  if (!filters.category && !filters.search) {
    return sumPeriodValues(db, period);
  }
  const sums = await db('ledger_entries')
    .where('occurredAt', '<', period.end)
    .whereIn(
      'itemId',
      db('items').select('id').modify(applyItemFilter, filters),
    )
    .first(db.raw(buildSumsSql('Value', 'valueChange'), period));
  return mapValues(sums, value => value ?? 0);
}

export const VALUATION_LIST = {
  summary:
    'List opening stock, movements and closing stock per item, for all warehouses',
  queryShape: {...dateRangeSchema.shape, category: codeField.optional()},
  checkQuery: query => parseInput(dateRangeSchema, query),
  sortNames: Object.keys(SORTS),
  recordSchema: valuationRowSchema.extend({stockValue: z.number()}),
  listRows: (db, {timeZone, ...filters}) =>
    listValuation(db, {timeZone}, filters),
  sumRows: sumMatchingValues,
};

async function* generatePeriodRows(db, scope, period) {
  for await (const rows of generatePages(pageQuery =>
    listValuation(db, scope, {...period, ...pageQuery}),
  )) {
    yield* rows;
  }
}

/** `to` defaults to today and `from` to `to`. An invalid period throws before the first row is read. */
export function generateValuationRows(db, scope, dateRange) {
  const {to = scope.today, from = to} = dateRange;
  return generatePeriodRows(db, scope, parseInput(dateRangeSchema, {from, to}));
}
