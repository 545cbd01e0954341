import {ORDER_STAGES} from '@aisleworks/domain/features/overview/figures.js';
import {OPEN_WORK_ORDER_STATUSES} from '@aisleworks/domain/features/production/workOrders.js';
import {OPEN_PURCHASE_ORDER_STATUSES} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {OUT_STATES} from '@aisleworks/domain/features/rentals/units.js';
import {OPEN_QUOTE_STATUSES} from '@aisleworks/domain/features/sales/quotes.js';
import {UNSHIPPED_STATUSES} from '@aisleworks/domain/features/sales/salesOrders.js';
import {mapValues} from 'es-toolkit';
import {refreshShortItems, selectShortItems} from '../planning/shortItems.js';
import {whereLineDueBefore} from '../purchasing/repository.js';

// Each `scope` is `{warehouseId, timeZone, today}`.

/** Counts the rows of each query of `{name: query}` in one statement. */
function countRows(db, queries) {
  return db.first(
    Object.entries(queries).map(([name, query]) => query.count().as(name)),
  );
}

function selectDocuments(db, table, {warehouseId}, statuses) {
  return db(table).where({warehouseId}).whereIn('status', statuses);
}

export async function countOrderStages(db, scope) {
  const countStages = (table, stages) =>
    countRows(
      db,
      mapValues(stages, statuses =>
        selectDocuments(db, table, scope, statuses),
      ),
    );
  return {
    salesOrders: await countStages('sales_orders', ORDER_STAGES.salesOrders),
    purchaseOrders: await countStages(
      'purchase_orders',
      ORDER_STAGES.purchaseOrders,
    ),
    workOrders: await countStages('work_orders', ORDER_STAGES.workOrders),
  };
}

export function countLateRecords(db, scope) {
  const applyPastDue = query => query.where('dueDate', '<', scope.today);
  return countRows(db, {
    salesOrders: selectDocuments(
      db,
      'sales_orders',
      scope,
      UNSHIPPED_STATUSES,
    ).modify(applyPastDue),
    purchaseOrders: selectDocuments(
      db,
      'purchase_orders',
      scope,
      OPEN_PURCHASE_ORDER_STATUSES,
    ).modify(whereLineDueBefore, scope.today),
    workOrders: selectDocuments(
      db,
      'work_orders',
      scope,
      OPEN_WORK_ORDER_STATUSES,
    ).modify(applyPastDue),
    rentalUnits: db('rental_units')
      .where({warehouseId: scope.warehouseId})
      .whereIn('state', OUT_STATES)
      .modify(applyPastDue),
  });
}

export async function countShortages(db, scope) {
  await refreshShortItems(db, scope);
  return selectShortItems(db, scope).count({itemCount: '*'}).first();
}

export async function sumQuotePipeline(db, scope) {
  const rows = await selectDocuments(db, 'quotes', scope, OPEN_QUOTE_STATUSES)
    .fromRaw('quotes FORCE INDEX (quotes_pipeline)')
    .select('status')
    .count({quoteCount: '*'})
    .sum({total: 'total'})
    .groupBy('status');
  return {
    stages: OPEN_QUOTE_STATUSES.map(
      status =>
        rows.find(row => row.status === status) ?? {
          status,
          quoteCount: 0,
          total: 0,
        },
    ),
  };
}
