import {addDays, getEarlierDate} from '@aisleworks/domain/common/dates.js';
import {AGE_BANDS} from '@aisleworks/domain/features/reports/ageing.js';
import {
  DAYS_PER_YEAR,
  getTotalFigure,
  IDLE_DAY_COUNTS,
} from '@aisleworks/domain/features/reports/figures.js';
import {mapValues} from 'es-toolkit';
import {z} from 'zod';
import {buildKeywordList} from '../../database/runSql.js';
import {defineFilters} from '../../records/filters.js';
import {
  buildHasStockSql,
  buildValuationSums,
  CATEGORY_FILTERS,
  fetchValuedItems,
  selectStockDays,
  STOCK_FILTERS,
} from '../journal/valuation.js';
import {groupRows, ITEM_LOOKUP} from './groupings.js';

// These reports cover the whole company, because an item has one average cost.

const permission = 'viewCosts';

/** `buildSums(db, filters)` returns the aggregate columns over the days of a location or category. */
function createStockGroupings(buildSums) {
  const createSelector = column => (db, filters) =>
    selectStockDays(db, 'rollup_stock_days', filters)
      .select({id: column, ...buildSums(db, filters)})
      .groupBy(column)
      .havingRaw(buildHasStockSql(db, filters));
  return {
    location: {
      selectRows: createSelector('location'),
      lookup: {
        table: 'warehouses',
        columns: ['name'],
        fallback: {name: 'In transit'},
      },
    },
    category: {selectRows: createSelector('itemCategory')},
  };
}

export const STOCK_VALUE_REPORT = {
  summary:
    'Report the stock valuation by warehouse, with transit, or by item category',
  permission,
  filterShape: STOCK_FILTERS.filterShape,
  sums: ['closingValue', 'openingValue', 'inValue', 'outValue', 'movedValue'],
  groupings: createStockGroupings((db, filters) =>
    buildValuationSums(db, 'Value', filters),
  ),
};

const TURN_RATIOS = ['turns', 'daysOnHand'];

/** The average is that of each day's closing value. Days before the first entry or after today do not count. */
function buildTurnSums(db, {from, to, today}) {
  const firstDaySql =
    'GREATEST(CAST(:from AS DATE), (SELECT MIN(bookedOn) FROM rollup_stock_days))';
  const dayCountSql = `GREATEST(DATEDIFF(:lastDay, ${firstDaySql}) + 1, 1)`;
  const heldDayCountSql = `LEAST(GREATEST(DATEDIFF(:lastDay, bookedOn) + 1, 0), ${dayCountSql})`;
  const usedValueSql = 'SUM(IF(bookedOn < :from, 0, usedValue))';
  return mapValues(
    {
      averageValue: `SUM(valueChange * ${heldDayCountSql}) / ${dayCountSql}`,
      usedValue: usedValueSql,
      annualUsedValue: `${usedValueSql} * ${DAYS_PER_YEAR} / ${dayCountSql}`,
    },
    sql =>
      db.raw(`COALESCE(ROUND(${sql}, 4), 0)`, {
        from,
        lastDay: getEarlierDate(to, today),
      }),
  );
}

/** Sorting by a figure would need every item's days, so the order is that of the current stock value. */
async function fetchItemTurns(db, filters) {
  const page = await fetchValuedItems(
    db,
    {...filters, sort: {name: 'stockValue', direction: 'desc'}},
    buildTurnSums(db, filters),
  );
  return {
    ...page,
    data: page.data.map(({itemId, itemName, ...row}) => ({
      id: itemId,
      name: itemName,
      ...row,
      ...Object.fromEntries(
        TURN_RATIOS.map(name => [name, getTotalFigure(row, name)]),
      ),
    })),
  };
}

export const TURNS_REPORT = {
  summary: 'Report how often stock is sold or used per year',
  permission,
  filterShape: STOCK_FILTERS.filterShape,
  sums: ['averageValue', 'usedValue', 'annualUsedValue'],
  ratios: TURN_RATIOS,
  groupings: {
    ...createStockGroupings(buildTurnSums),
    item: {
      fetchPage: fetchItemTurns,
      fetchTotals: (db, filters) =>
        selectStockDays(db, 'rollup_stock_days', filters).first(
          buildTurnSums(db, filters),
        ),
    },
  },
};

const BAND_NAMES = Object.keys(AGE_BANDS);
const MIN_AGES = Object.values(AGE_BANDS);

function applyAgeFilter(query, {age, today}) {
  const index = BAND_NAMES.indexOf(age);
  if (index > 0) {
    query.where('arrivedOn', '<=', addDays(today, -MIN_AGES[index]));
  }
  if (age && MIN_AGES[index + 1]) {
    query.where('arrivedOn', '>', addDays(today, -MIN_AGES[index + 1]));
  }
}

function selectAgeBands(db, filters) {
  const days = db('rollup_stock_layers')
    .select(
      db.raw(
        `INTERVAL(DATEDIFF(?, arrivedOn), ${MIN_AGES.slice(1)}) AS bandIndex`,
        [filters.today],
      ),
    )
    .sum({stockValue: 'stockValue'})
    .modify(applyAgeFilter, filters)
    .groupBy('arrivedOn');
  return db
    .from(days.as('days'))
    .select('bandIndex', {
      id: db.raw(`ELT(bandIndex + 1, ${buildKeywordList(BAND_NAMES)})`),
    })
    .sum({stockValue: 'stockValue'})
    .groupBy('bandIndex');
}

export const AGEING_REPORT = {
  summary:
    'Report the current stock by days since it arrived, first in first out',
  permission,
  hasPeriod: false,
  filterShape: {age: z.enum(BAND_NAMES).optional()},
  sums: ['stockValue'],
  groupings: {
    age: {selectRows: selectAgeBands, order: ['bandIndex']},
    item: {
      selectRows: (db, filters) =>
        db
          .fromRaw('rollup_stock_layers FORCE INDEX (PRIMARY)')
          .modify(applyAgeFilter, filters)
          .modify(groupRows, 'itemId', {
            stockValue: 'SUM(stockValue)',
            qty: 'SUM(qty)',
            arrivedOn: 'MIN(arrivedOn)',
          }),
      lookup: ITEM_LOOKUP,
    },
  },
};

const ITEM_FILTERS = defineFilters(CATEGORY_FILTERS);

/** Returns the one grouping of a list of the items in stock that pass `applyCondition(query, filters)`. */
function createItemGroupings(applyCondition) {
  return {
    item: {
      selectRows: (db, filters) =>
        db('rollup_items')
          .select({id: 'itemId'}, 'qty', 'stockValue', 'idleSince')
          .where('qty', '>', 0)
          .modify(applyCondition, filters)
          .modify(ITEM_FILTERS.applyFilters, filters),
      lookup: ITEM_LOOKUP,
    },
  };
}

export const DEAD_STOCK_REPORT = {
  summary:
    'Report the items in stock that have not been sold or used for `idleDays`',
  permission,
  hasPeriod: false,
  filterShape: {
    ...ITEM_FILTERS.filterShape,
    idleDays: z.coerce
      .number()
      .int()
      .min(1)
      .max(10 * DAYS_PER_YEAR)
      .default(IDLE_DAY_COUNTS[0]),
  },
  sums: ['stockValue'],
  groupings: createItemGroupings((query, {today, idleDays}) =>
    query.where('idleSince', '<=', addDays(today, -idleDays)),
  ),
};

export const UNCOSTED_STOCK_REPORT = {
  summary: 'Report the items whose stock has no value',
  permission,
  hasPeriod: false,
  filterShape: ITEM_FILTERS.filterShape,
  sums: ['qty'],
  groupings: createItemGroupings(query => query.where({stockValue: 0})),
};
