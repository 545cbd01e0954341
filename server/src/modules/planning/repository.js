import {UNPLANNED_BIN_KINDS} from '@aisleworks/domain/planning/shortfall.js';
import {OPEN_WORK_ORDER_STATUSES} from '@aisleworks/domain/production/workOrders.js';
import {OPEN_PURCHASE_ORDER_STATUSES} from '@aisleworks/domain/purchasing/purchaseOrders.js';
import {UNSHIPPED_STATUSES} from '@aisleworks/domain/sales/salesOrders.js';
import {queryInChunks} from '../../database/bulk.js';
import {loadReachableGraph} from '../boms/repository.js';

/** Keeps a statement below 4 MB. */
const ITEM_IDS_PER_SCAN = 90_000;

/** `restrictItems(column)` returns the condition on an item id column. */
const buildPositionsSql = restrictItems => `(
  SELECT items.id AS itemId, sku, tracking, reorderPoint, leadTimeDays, currentRevision,
    items.deleted, suppliers.id AS supplierId,
    COALESCE(stock.qty, 0) AS onHand,
    COALESCE(purchases.openQty, 0) AS openPoQty,
    COALESCE(purchases.draftQty, 0) AS draftPoQty,
    COALESCE(production.openQty, 0) AS openWoQty,
    COALESCE(production.draftQty, 0) AS draftWoQty,
    COALESCE(sales.qty, 0) AS openSoQty
  FROM items
  LEFT JOIN suppliers ON suppliers.id = items.supplierId AND NOT suppliers.deleted
  LEFT JOIN (
    SELECT itemId, SUM(qty) AS qty
    FROM stock_balances AS balance
    WHERE warehouseId = :warehouseId AND ${restrictItems('itemId')}
      AND binId NOT IN (SELECT id FROM bins WHERE kind IN (:unplannedBinKinds))
      AND (lotOrSerial = '' OR (
        NOT EXISTS (
          SELECT 1 FROM lots
          WHERE lots.itemId = balance.itemId AND lots.lotOrSerial = balance.lotOrSerial
            AND (holdReason IS NOT NULL OR expiryDate < :today))
        AND NOT EXISTS (
          SELECT 1 FROM rental_units AS unit
          WHERE unit.itemId = balance.itemId AND unit.serial = balance.lotOrSerial)))
    GROUP BY itemId
  ) AS stock ON stock.itemId = items.id
  LEFT JOIN (
    SELECT itemId,
      SUM(IF(status = 'draft', 0, qtyOrdered - qtyReceived)) AS openQty,
      SUM(IF(status = 'draft', qtyOrdered, 0)) AS draftQty
    FROM purchase_orders JOIN purchase_order_lines ON orderId = purchase_orders.id
    WHERE warehouseId = :warehouseId AND status IN ('draft', :purchaseStatuses)
      AND qtyReceived < qtyOrdered AND ${restrictItems('itemId')}
    GROUP BY itemId
  ) AS purchases ON purchases.itemId = items.id
  LEFT JOIN (
    SELECT itemId,
      SUM(IF(status = 'draft', 0, qtyPlanned - qtyCompleted)) AS openQty,
      SUM(IF(status = 'draft', qtyPlanned, 0)) AS draftQty
    FROM work_orders
    WHERE warehouseId = :warehouseId AND status IN ('draft', :productionStatuses)
      AND qtyCompleted < qtyPlanned AND ${restrictItems('itemId')}
    GROUP BY itemId
  ) AS production ON production.itemId = items.id
  LEFT JOIN (
    SELECT itemId, SUM(qtyOrdered) AS qty
    FROM sales_orders JOIN sales_order_lines ON orderId = sales_orders.id
    WHERE warehouseId = :warehouseId AND status IN (:salesStatuses) AND ${restrictItems('itemId')}
    GROUP BY itemId
  ) AS sales ON sales.itemId = items.id
  WHERE ${restrictItems('items.id')}
) AS positions`;

/**
 * Selects `itemIds`, by default every item, with their stock and order quantities. `scope` is
 * `{warehouseId, today}`. shortItems.js must detect a change of anything that this query reads.
 */
function selectPositions(db, {warehouseId, today}, itemIds = null) {
  const sql = buildPositionsSql(column =>
    itemIds ? `${column} IN (:itemIds)` : 'TRUE',
  );
  return db.from(
    db.raw(sql, {
      warehouseId,
      today,
      itemIds,
      unplannedBinKinds: UNPLANNED_BIN_KINDS,
      purchaseStatuses: OPEN_PURCHASE_ORDER_STATUSES,
      productionStatuses: OPEN_WORK_ORDER_STATUSES,
      salesStatuses: UNSHIPPED_STATUSES,
    }),
  );
}

/** Selects the positions of active items for which `calculateShortfall` is positive. */
export function selectShortPositions(db, scope, itemIds) {
  // Unlike `NOT deleted`, this keeps the scan of items on the primary key instead of the search index.
  return selectPositions(db, scope, itemIds).whereRaw(
    'deleted IS NOT TRUE AND reorderPoint > onHand + openPoQty + openWoQty - openSoQty',
  );
}

/**
 * Returns the argument of `planRequirements`, restricted to the items that can be short: those of
 * `shortItemIds` and of work orders, and their components. `trx` must be a snapshot transaction.
 */
export async function loadPlanningInput(trx, scope, shortItemIds) {
  const {warehouseId, today} = scope;
  const selectOrders = (table, statuses) =>
    trx(table).where({warehouseId}).whereIn('status', statuses);
  const workOrders = await selectOrders('work_orders', [
    'draft',
    ...OPEN_WORK_ORDER_STATUSES,
  ]).select('id', 'number', 'status', 'itemId', 'qtyPlanned', 'dueDate');
  const componentDemands = await selectOrders(
    'work_orders',
    OPEN_WORK_ORDER_STATUSES,
  )
    .join({component: 'work_order_components'}, 'orderId', 'work_orders.id')
    .whereRaw('qtyIssued < qtyRequired')
    .select(
      'orderId',
      'component.itemId',
      trx.raw('qtyRequired - qtyIssued AS qty'),
    );
  const {graph, itemIds} = await loadReachableGraph(trx, [
    ...shortItemIds,
    ...[...workOrders, ...componentDemands].map(row => row.itemId),
  ]);
  const salesDemands = await selectOrders('sales_orders', UNSHIPPED_STATUSES)
    .join('sales_order_lines', 'orderId', 'sales_orders.id')
    .select('itemId', 'dueDate', {qty: 'qtyOrdered'});
  return {
    today,
    graph,
    workOrders,
    componentDemands,
    salesDemands: salesDemands.filter(demand => itemIds.has(demand.itemId)),
    // The sums are calculated for all items, because a sum by id costs five times as much per item.
    positions: await queryInChunks(
      itemIds,
      ids => selectPositions(trx, scope).whereIn('itemId', trx.raw('?', [ids])),
      ITEM_IDS_PER_SCAN,
    ),
  };
}
