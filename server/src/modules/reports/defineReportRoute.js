import {
  createValidationError,
  parseInput,
} from '@aisleworks/domain/common/errors.js';
import {dateField, idField} from '@aisleworks/domain/common/fields.js';
import {assertPermission} from '@aisleworks/domain/common/roles.js';
import {dateRangeSchema} from '@aisleworks/domain/features/exchange/accounting.js';
import {
  getLastTwelveMonths,
  RATIO_SCALE,
  RATIOS,
} from '@aisleworks/domain/features/reports/figures.js';
import {keyBy, mapValues, zipObject} from 'es-toolkit';
import {z} from 'zod';
import {queryInChunks} from '../../database/bulk.js';
import {defineListRoute} from '../../records/listRoute.js';
import {fetchSortedPage} from '../../records/sorting.js';
import {fetchTotals} from '../../records/totals.js';
import {refreshRollups} from '../rollups/refreshRollups.js';
import {loadWarehouseScope} from '../warehouses/scope.js';

/** Every page groups all rows again, so a file takes few. */
const EXPORT_PAGE_SIZE = 20_000;

function buildRatioSql(name) {
  const [factor, numerator, denominator] = RATIOS[name];
  return `ROUND(${factor} * ${numerator} / IF(${denominator} > 0, ${denominator}, NULL), ${RATIO_SCALE})`;
}

async function addLookupColumns(db, page, {table, columns, fallback}) {
  const records = await queryInChunks(
    page.data.map(({id}) => id),
    ids =>
      db(table)
        .select('id', ...columns)
        .whereIn('id', ids),
  );
  const recordsById = keyBy(records, ({id}) => id);
  return {
    ...page,
    data: page.data.map(row => ({
      ...(recordsById[row.id] ?? fallback),
      ...row,
    })),
  };
}

/**
 * Returns the list route of a report. `sums` names its additive figures, of which the first orders the
 * rows, and `ratios` its keys of RATIOS. `groupings` has, by value of `groupBy` with the default first:
 *
 * - `selectRows(db, filters)`: selects `id` and the sums. `filters` has the query's values and the scope.
 * - `lookup`: see groupings.js. `order`: the columns of an ascending default order.
 * - `fetchPage(db, filters)` and `fetchTotals(db, filters)` replace those, for rows that cannot be sorted.
 */
export function defineReportRoute(
  db,
  {hasPeriod = true, filterShape, sums, ratios = [], groupings, ...options},
) {
  const groupingNames = Object.keys(groupings);
  const sorts = Object.fromEntries([
    ...sums.map(name => [name, {}]),
    ...ratios.map(name => [name, {sql: buildRatioSql(name), isNullable: true}]),
  ]);

  const createLoader = readRows => async (user, query) => {
    if (query.allWarehouses) {
      assertPermission(user, 'audit');
    }
    const scope = await loadWarehouseScope(db, user, query.warehouseId);
    const {to = scope.today, from = getLastTwelveMonths(to).from} = query;
    await refreshRollups(db);
    return readRows(groupings[query.groupBy], {...query, ...scope, from, to});
  };

  async function readPage(grouping, filters) {
    if (grouping.fetchPage) {
      return grouping.fetchPage(db, filters);
    }
    const {selectRows, lookup, order} = grouping;
    const page = await fetchSortedPage(
      db,
      db
        .from(selectRows(db, filters).as('report'))
        .select(
          'report.*',
          ...ratios.map(name => ({[name]: db.raw(sorts[name].sql)})),
        ),
      {
        sorts,
        keyColumns: ['id'],
        defaultOrder: order
          ? {columns: order}
          : {columns: [sums[0], 'id'], direction: 'desc'},
      },
      filters,
    );
    return lookup ? addLookupColumns(db, page, lookup) : page;
  }

  function readTotals(grouping, filters) {
    return (
      grouping.fetchTotals?.(db, filters) ??
      fetchTotals(
        db,
        db.from(grouping.selectRows(db, filters).as('report')),
        zipObject(sums, sums),
      )
    );
  }

  return defineListRoute({
    ...options,
    queryShape: {
      ...(hasPeriod && {
        from: dateField
          .optional()
          .describe(
            'Defaults to the first day of the 12 months that end with `to`.',
          ),
        to: dateField.optional().describe('Defaults to today.'),
      }),
      groupBy: z.enum(groupingNames).default(groupingNames[0]),
      warehouseId: idField.optional(),
      ...filterShape,
    },
    checkQuery(query) {
      if (query.from && query.to) {
        parseInput(dateRangeSchema, query);
      }
      if (query.sort && groupings[query.groupBy].fetchPage) {
        throw createValidationError([
          {path: ['sort'], message: 'These rows have a fixed order.'},
        ]);
      }
    },
    sortNames: Object.keys(sorts),
    // A figure is optional because some roles do not receive it.
    recordSchema: z.looseObject({
      id: z.string(),
      name: z.string().optional(),
      ...mapValues(sorts, () => z.number().nullish()),
    }),
    loadPage: createLoader(readPage),
    loadTotals: createLoader(readTotals),
    exportPageSize: EXPORT_PAGE_SIZE,
  });
}
