import {getZoneOffsetMinutes} from '@aisleworks/domain/common/dates.js';
import {defineFilters, ID_FILTER} from '../../records/filters.js';
import {
  applyWarehouseScope,
  createOrderLookup,
  CUSTOMER_LOOKUP,
  groupRows,
  WAREHOUSE_SCOPE_SHAPE,
} from './groupings.js';

const ORDER_FILTERS = defineFilters({customerId: ID_FILTER});
const LINE_FILTERS = defineFilters({supplierId: ID_FILTER});

/** Spares most lookups of a delivery's local date. A day ends first at UTC+14, which is 10:00 UTC. */
const buildEarlySql = (timeColumn, dateColumn) =>
  `${timeColumn} < ${dateColumn} + INTERVAL 10 HOUR`;

// An order without goods has no delivery.
const SHIPPED_ON_TIME_SQL = `shippedAt IS NOT NULL AND (${buildEarlySql('shippedAt', 'dueDate')}
  OR COALESCE((SELECT MAX(deliveredOn) FROM rollup_deliveries WHERE refId = sales_orders.id), DATE(shippedAt)) <= dueDate)`;
const SHIPPED_IN_FULL_SQL = "status = 'shipped' AND shortOrderId IS NULL";

const ORDER_COUNTS = {
  ratedCount: 'COUNT(*)',
  onTimeCount: `SUM(${SHIPPED_ON_TIME_SQL})`,
  inFullCount: `SUM(${SHIPPED_IN_FULL_SQL})`,
  onTimeInFullCount: `SUM(${SHIPPED_ON_TIME_SQL} AND ${SHIPPED_IN_FULL_SQL})`,
};

/** Rates the orders that have shipped or are overdue. A backorder is rated through its first order. */
const createOrderSelector = keySql => (db, filters) =>
  db
    .fromRaw('sales_orders FORCE INDEX (sales_orders_deliveries)')
    .leftJoin(
      db
        .fromRaw('sales_order_lines FORCE INDEX (sales_order_lines_short)')
        .distinct({shortOrderId: 'orderId'})
        .whereNotNull('shortReason')
        .whereRaw('qtyPicked < qtyOrdered')
        .as('short'),
      'shortOrderId',
      'sales_orders.id',
    )
    .whereBetween('dueDate', [filters.from, filters.to])
    .whereRaw(
      "IF(backorderOfId IS NULL, status = 'shipped' OR (status <> 'cancelled' AND dueDate < ?), FALSE)",
      [filters.today],
    )
    .modify(applyWarehouseScope, filters)
    .modify(ORDER_FILTERS.applyFilters, filters)
    .modify(groupRows, keySql, ORDER_COUNTS);

export const DELIVERY_REPORT = {
  summary:
    'Report the sales orders due in a period that shipped on time and in full',
  permission: 'sell',
  filterShape: {...ORDER_FILTERS.filterShape, ...WAREHOUSE_SCOPE_SHAPE},
  sums: Object.keys(ORDER_COUNTS),
  ratios: ['onTimePct', 'inFullPct', 'onTimeInFullPct'],
  groupings: {
    month: {selectRows: createOrderSelector('LEFT(dueDate, 7)'), order: ['id']},
    customer: {
      selectRows: createOrderSelector('customerId'),
      lookup: CUSTOMER_LOOKUP,
    },
    order: {
      selectRows: createOrderSelector('sales_orders.id'),
      lookup: createOrderLookup('sales_orders', 'dueDate', 'shippedAt'),
    },
  },
};

// Every receipt updates its order.
const RECEIVED_ON_TIME_SQL = `(qtyReceived >= qtyOrdered AND ${buildEarlySql('updatedAt', 'line.dueDate')})
  OR ((SELECT SUM(deliveredQty) FROM rollup_deliveries WHERE refId = line.id AND deliveredOn <= line.dueDate) >= qtyOrdered) IS TRUE`;

const LINE_SUMS = {
  ratedCount: 'COUNT(*)',
  onTimeCount: `SUM(${RECEIVED_ON_TIME_SQL})`,
  inFullCount: 'SUM(qtyReceived >= qtyOrdered)',
  receivedValue:
    'SUM(ROUND(qtyReceived * COALESCE(packCost, unitCost) / COALESCE(packQty, 1), 2))',
};

/**
 * Rates purchase order lines. A line is on time when all of it arrived by its due date, and late when that date
 * passed first. A line that is not due yet, or whose order was closed before it became late, is not counted.
 */
const createLineSelector = keySql => (db, filters) => {
  const {today, timeZone} = filters;
  const offsetMinutes = getZoneOffsetMinutes(today, timeZone);
  return db({orders: 'purchase_orders'})
    .join({line: 'purchase_order_lines'}, 'orderId', 'orders.id')
    .whereNot({status: 'draft'})
    .whereBetween('line.dueDate', [filters.from, filters.to])
    .whereRaw(
      `(line.dueDate < IF(status = 'closed', DATE(updatedAt + INTERVAL ? MINUTE), CAST(? AS DATE)) OR ${RECEIVED_ON_TIME_SQL})`,
      [offsetMinutes, today],
    )
    .modify(applyWarehouseScope, filters)
    .modify(LINE_FILTERS.applyFilters, filters)
    .modify(groupRows, keySql, LINE_SUMS);
};

export const SUPPLIER_REPORT = {
  summary:
    'Report the purchase order lines due in a period that arrived on time',
  permission: 'purchase',
  filterShape: {...LINE_FILTERS.filterShape, ...WAREHOUSE_SCOPE_SHAPE},
  sums: Object.keys(LINE_SUMS),
  ratios: ['onTimePct', 'inFullPct'],
  groupings: {
    supplier: {
      selectRows: createLineSelector('supplierId'),
      lookup: {table: 'suppliers', columns: ['name']},
    },
    month: {
      selectRows: createLineSelector('LEFT(line.dueDate, 7)'),
      order: ['id'],
    },
    order: {
      selectRows: createLineSelector('orders.id'),
      lookup: createOrderLookup('purchase_orders'),
    },
  },
};
