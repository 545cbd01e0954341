import {
  getEarlierDate,
  getZoneOffsetMinutes,
} from '@aisleworks/domain/common/dates.js';
import {defineFilters, ID_FILTER} from '../../records/filters.js';
import {
  applyWarehouseScope,
  groupRows,
  ITEM_LOOKUP,
  WAREHOUSE_SCOPE_SHAPE,
} from './groupings.js';

const {filterShape, applyFilters} = defineFilters({itemId: ID_FILTER});

// A day on which a unit comes back and goes out again counts once.
const RENTAL_COLUMNS_SQL = `itemId, serial, NULL AS unitId, startDate AS firstDate, COALESCE(returnDate, DATE(:to)) AS lastDate,
  GREATEST(0, 1 + DATEDIFF(
    LEAST(COALESCE(returnDate, DATE(:to)), DATE(:to)),
    GREATEST(startDate, DATE(:from),
      COALESCE(LAG(returnDate) OVER (PARTITION BY itemId, serial ORDER BY id) + INTERVAL 1 DAY, startDate))
  )) AS outDayCount,
  (SELECT COALESCE(SUM(amount), 0) FROM rental_charges
    WHERE rentalId = unit_rentals.id AND periodEnd BETWEEN :from AND :to) AS revenue`;

const UNIT_COLUMNS_SQL = `itemId, serial, id AS unitId, DATE(createdAt + INTERVAL :offsetMinutes MINUTE) AS firstDate,
  DATE(:to) AS lastDate, 0 AS outDayCount, 0 AS revenue`;

/** Selects the figures of each serial. One that has left the fleet counts from its first rental in the period to its last. */
function selectUnitFigures(db, filters) {
  const {from, today, timeZone} = filters;
  const to = getEarlierDate(filters.to, today);
  const bindings = {
    from,
    to,
    offsetMinutes: getZoneOffsetMinutes(today, timeZone),
  };
  const selectSpans = (table, columnsSql) =>
    db(table)
      .select(db.raw(columnsSql, bindings))
      .modify(applyWarehouseScope, filters)
      .modify(applyFilters, filters);
  const spans = selectSpans('rental_units', UNIT_COLUMNS_SQL).unionAll(
    selectSpans('unit_rentals', RENTAL_COLUMNS_SQL).whereRaw(
      'startDate <= :to AND (returnDate IS NULL OR returnDate >= :from)',
      bindings,
    ),
  );
  return db
    .from(spans.as('spans'))
    .select(
      db.raw(
        `itemId, serial, MAX(unitId) AS unitId, SUM(revenue) AS revenue, SUM(outDayCount) AS outDayCount,
          1 + DATEDIFF(LEAST(MAX(lastDate), DATE(:to)), GREATEST(MIN(firstDate), DATE(:from))) AS fleetDayCount`,
        bindings,
      ),
    )
    .groupBy('itemId', 'serial')
    .having('fleetDayCount', '>', 0)
    .as('figures');
}

const SUMS = ['revenue', 'outDayCount', 'fleetDayCount'];

export const FLEET_REPORT = {
  summary:
    'Report the days out and the invoiced rent and charges of each rental unit',
  permission: 'audit',
  filterShape: {...filterShape, ...WAREHOUSE_SCOPE_SHAPE},
  sums: SUMS,
  ratios: ['utilizationPct'],
  groupings: {
    unit: {
      selectRows: (db, filters) =>
        db
          .from(selectUnitFigures(db, filters))
          .join('items', 'items.id', 'itemId')
          .select('itemId', 'unitId', 'serial', 'sku', ...SUMS, {
            id: db.raw("CONCAT(itemId, '|', serial)"),
            itemName: 'name',
          }),
    },
    item: {
      selectRows: (db, filters) =>
        groupRows(
          db.from(selectUnitFigures(db, filters)),
          'itemId',
          Object.fromEntries(SUMS.map(name => [name, `SUM(${name})`])),
        ),
      lookup: ITEM_LOOKUP,
    },
  },
};
