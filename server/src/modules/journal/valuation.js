import {parseInput} from '@aisleworks/domain/common/errors.js';
import {codeField, idField} from '@aisleworks/domain/common/fields.js';
import {dateRangeSchema} from '@aisleworks/domain/features/exchange/accounting.js';
import {TRANSIT} from '@aisleworks/domain/features/journal/stockChanges.js';
import {keyBy, mapValues, omit} from 'es-toolkit';
import {z} from 'zod';
import {defineFilters} from '../../records/filters.js';
import {generatePages} from '../../records/paging.js';
import {applyTableSearch, listFewIds} from '../../records/search.js';
import {fetchSortedPage} from '../../records/sorting.js';
import {valuationRowSchema} from '../ledger/schemas.js';
import {createRollupReader} from '../rollups/refreshRollups.js';

export const VALUATION_COLUMNS = Object.keys(
  valuationRowSchema.omit({itemId: true}).shape,
);

/** These match the category that an item has on each day, which a closed period keeps. */
export const CATEGORY_FILTERS = {
  category: {
    schema: codeField,
    applyFilter: (query, itemCategory) => query.where({itemCategory}),
  },
  uncategorized: {
    schema: z.stringbool(),
    applyFilter: (query, isEmpty) =>
      query.where('itemCategory', isEmpty ? '=' : '<>', ''),
  },
};

export const STOCK_FILTERS = defineFilters({
  ...CATEGORY_FILTERS,
  location: {
    schema: z.union(
      [idField, z.literal(TRANSIT)],
      `Use a warehouse’s id, or ${TRANSIT}.`,
    ),
    applyFilter: (query, location) => query.where({location}),
  },
});

/** Selects the matching rows of `rollup_stock_days` or `rollup_item_days` up to the day `filters.to`. */
export function selectStockDays(db, table, filters) {
  return db({days: table})
    .where('bookedOn', '<=', filters.to)
    .modify(STOCK_FILTERS.applyFilters, filters);
}

/** Returns the condition that a group of days has stock in the period, or a change during it. */
export function buildHasStockSql(db, {from}) {
  return db.raw(
    `SUM(qtyChange) <> 0 OR SUM(valueChange) <> 0
     OR MAX(bookedOn >= ? AND (qtyChange, valueChange, days.inQty, days.inValue) <> (0, 0, 0, 0))`,
    [from],
  );
}

/** Returns the columns from `opening<suffix>` to `closing<suffix>`. `suffix` is `Qty` or `Value`. */
export function buildValuationSums(db, suffix, {from}) {
  const change = `${suffix.toLowerCase()}Change`;
  const limitToPeriod = sql => `IF(bookedOn < :from, 0, ${sql})`;
  return mapValues(
    {
      [`opening${suffix}`]: `IF(bookedOn < :from, ${change}, 0)`,
      [`in${suffix}`]: limitToPeriod(`in${suffix}`),
      [`out${suffix}`]: limitToPeriod(`out${suffix}`),
      [`moved${suffix}`]: limitToPeriod(
        `${change} - in${suffix} + out${suffix}`,
      ),
      [`closing${suffix}`]: change,
    },
    sql => db.raw(`COALESCE(SUM(${sql}), 0)`, {from}),
  );
}

/** Reads `fewIds` by their key, and otherwise scans `indexName`. */
function buildItemsSql(fewIds, indexName) {
  return `items FORCE INDEX (${fewIds ? 'PRIMARY' : indexName})`;
}

// Each order is complete in the first table, so that the days are read only until the page is full.
const SORTS = {
  sku: {
    sql: 'skuKey',
    applyJoin: (query, {fewIds}) =>
      query.fromRaw(buildItemsSql(fewIds, 'skuKey')),
  },
  stockValue: {
    keyColumns: ['valuedId'],
    applyJoin: query =>
      query.fromRaw(
        '(SELECT itemId AS valuedId, stockValue FROM rollup_items) AS valued STRAIGHT_JOIN items ON items.id = valuedId',
      ),
  },
};

function applyItemSearch(query, {search}) {
  query.modify(applyTableSearch, 'items', ['sku', 'name'], search);
}

function selectMatchingItems(db, filters) {
  return db('items').select('id').modify(applyItemSearch, filters);
}

/**
 * Returns a page of the items that had stock at the start of the period or moved during it, each with
 * the aggregate columns `sums` of its days.
 */
export async function fetchValuedItems(db, filters, sums) {
  const selectDays = () => selectStockDays(db, 'rollup_item_days', filters);
  if (!(await selectStockDays(db, 'rollup_stock_days', filters).first())) {
    return {data: [], nextCursor: null};
  }
  const fewIds =
    (filters.search && (await listFewIds(selectMatchingItems(db, filters)))) ||
    (await listFewIds(selectDays().distinct({id: 'itemId'})));
  const isListed = selectDays()
    .whereRaw('itemId = items.id')
    .select(buildHasStockSql(db, filters));
  // Without the hint, a large page runs the subquery for every item and then sorts.
  const page = await fetchSortedPage(
    db,
    db
      .fromRaw(buildItemsSql(fewIds, 'items_search_text'))
      .select({itemId: 'id', sku: 'sku', itemName: 'name', uom: 'uom'})
      // A range lets MySQL apply the search to the index, before it reads a row.
      .whereIn('deleted', [false, true])
      .modify(applyItemSearch, filters)
      .modify(query => fewIds && query.whereIn('id', fewIds))
      .whereRaw('? > 0', [isListed]),
    {
      sorts: SORTS,
      keyColumns: [],
      defaultOrder: {columns: ['deleted', 'sku', 'id']},
    },
    {...filters, fewIds},
  );
  const rows = await selectDays()
    .whereIn(
      'itemId',
      page.data.map(item => item.itemId),
    )
    .groupBy('itemId')
    .select('itemId', sums);
  const sumsByItemId = keyBy(rows, row => row.itemId);
  return {
    ...page,
    data: page.data.map(item => Object.assign(item, sumsByItemId[item.itemId])),
  };
}

const listValuation = createRollupReader((db, filters) =>
  fetchValuedItems(db, filters, {
    ...buildValuationSums(db, 'Qty', filters),
    ...buildValuationSums(db, 'Value', filters),
    stockValue: db('rollup_items')
      .select('stockValue')
      .whereRaw('rollup_items.itemId = days.itemId'),
  }),
);

/** There is no `count`, which would need every item's days. */
const sumMatchingValues = createRollupReader((db, filters) =>
  (filters.search
    ? selectStockDays(db, 'rollup_item_days', filters).whereIn(
        'itemId',
        selectMatchingItems(db, filters),
      )
    : selectStockDays(db, 'rollup_stock_days', filters)
  ).first(buildValuationSums(db, 'Value', filters)),
);

/** Totals the whole company, within which nothing has moved. */
export async function sumValuation(db, scope, {from, to}) {
  return omit(await sumMatchingValues(db, {from, to}), ['movedValue']);
}

export const VALUATION_LIST = {
  summary:
    'List opening stock, movements and closing stock per item, by default for all warehouses',
  queryShape: {...dateRangeSchema.shape, ...STOCK_FILTERS.filterShape},
  checkQuery: query => parseInput(dateRangeSchema, query),
  sortNames: Object.keys(SORTS),
  recordSchema: valuationRowSchema.extend({
    movedQty: z.number(),
    movedValue: z.number(),
    stockValue: z.number(),
  }),
  listRows: listValuation,
  sumRows: sumMatchingValues,
};

async function* generatePeriodRows(db, period) {
  for await (const rows of generatePages(pageQuery =>
    listValuation(db, {...period, ...pageQuery}),
  )) {
    yield* rows;
  }
}

/** `to` defaults to today and `from` to `to`. An invalid period throws before the first row is read. */
export function generateValuationRows(db, scope, dateRange) {
  const {to = scope.today, from = to} = dateRange;
  return generatePeriodRows(db, parseInput(dateRangeSchema, {from, to}));
}
