import {PLANNED_BIN_KINDS} from '@aisleworks/domain/features/planning/shortfall.js';
import {OPEN_WORK_ORDER_STATUSES} from '@aisleworks/domain/features/production/workOrders.js';
import {OPEN_PURCHASE_ORDER_STATUSES} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {UNSHIPPED_STATUSES} from '@aisleworks/domain/features/sales/salesOrders.js';
import {OPEN_TRANSFER_STATUSES} from '@aisleworks/domain/features/transfers/transferOrders.js';
import {
  selectEverStockedItems,
  selectUnrestrictedQty,
} from '../ledger/queries/subqueries.js';

/** Selects the positions that are short without component demand. */
export const SHORT_CONDITION =
  'reorderPoint > onHand + openPoQty + openWoQty - openSoQty';

export const buildItemCondition = (column, itemIds) =>
  itemIds ? `${column} IN (:itemIds)` : 'TRUE';

/** Joins `carried`: the items that have been stocked or ordered in the warehouse. */
const buildCarriedJoinSql = itemIds => `LEFT JOIN (
    SELECT itemId FROM :everStocked AS stocked
    UNION
    SELECT itemId FROM purchase_orders JOIN purchase_order_lines ON orderId = purchase_orders.id
    WHERE warehouseId = :warehouseId AND status <> 'draft' AND ${buildItemCondition('itemId', itemIds)}
    UNION
    SELECT itemId FROM work_orders
    WHERE warehouseId = :warehouseId AND status <> 'draft' AND ${buildItemCondition('itemId', itemIds)}
    UNION
    SELECT itemId FROM sales_orders JOIN sales_order_lines ON orderId = sales_orders.id
    WHERE warehouseId = :warehouseId AND status <> 'cancelled' AND ${buildItemCondition('itemId', itemIds)}
  ) AS carried ON carried.itemId = items.id`;

/** The item's own level applies in the first warehouse, and in an additional one that carries the item. */
const buildLevelsSql = (column, isAdditional) =>
  `rule.${column}, ${isAdditional ? `IF(carried.itemId IS NULL, NULL, items.${column})` : `items.${column}`}`;

const buildPositionsSql = (itemIds, isAdditional) => `(
  SELECT items.id AS itemId, sku, tracking, minOrderQty, orderMultiple, leadTimeDays, currentRevision,
    COALESCE(${buildLevelsSql('reorderPoint', isAdditional)}, 0) AS reorderPoint,
    COALESCE(${buildLevelsSql('maxQty', isAdditional)}) AS maxQty,
    COALESCE(transfers.inQty, 0) AS transferInQty, COALESCE(transfers.outQty, 0) AS transferOutQty,
    items.deleted, suppliers.id AS supplierId,
    COALESCE(stock.qty, 0) AS onHand,
    COALESCE(purchases.openQty, 0) AS openPoQty,
    COALESCE(purchases.draftQty, 0) AS draftPoQty,
    COALESCE(production.openQty, 0) AS openWoQty,
    COALESCE(production.draftQty, 0) AS draftWoQty,
    IF(items.kind = 'service', 0, COALESCE(sales.qty, 0)) AS openSoQty
  FROM items
  LEFT JOIN suppliers ON suppliers.id = items.supplierId AND NOT suppliers.deleted
  LEFT JOIN :stock AS stock ON stock.itemId = items.id
  LEFT JOIN (
    SELECT itemId,
      SUM(IF(status = 'draft', 0, qtyOrdered - qtyReceived)) AS openQty,
      SUM(IF(status = 'draft', qtyOrdered, 0)) AS draftQty
    FROM purchase_orders JOIN purchase_order_lines ON orderId = purchase_orders.id
    WHERE warehouseId = :warehouseId AND status IN ('draft', :purchaseStatuses)
      AND qtyReceived < qtyOrdered AND ${buildItemCondition('itemId', itemIds)}
    GROUP BY itemId
  ) AS purchases ON purchases.itemId = items.id
  LEFT JOIN (
    SELECT itemId,
      SUM(IF(status = 'draft', 0, qtyPlanned - qtyCompleted)) AS openQty,
      SUM(IF(status = 'draft', qtyPlanned, 0)) AS draftQty
    FROM work_orders
    WHERE warehouseId = :warehouseId AND status IN ('draft', :productionStatuses)
      AND qtyCompleted < qtyPlanned AND ${buildItemCondition('itemId', itemIds)}
    GROUP BY itemId
  ) AS production ON production.itemId = items.id
  LEFT JOIN (
    SELECT itemId, SUM(qtyOrdered) AS qty
    FROM sales_orders JOIN sales_order_lines ON orderId = sales_orders.id
    WHERE warehouseId = :warehouseId AND status IN (:salesStatuses) AND ${buildItemCondition('itemId', itemIds)}
    GROUP BY itemId
  ) AS sales ON sales.itemId = items.id
  LEFT JOIN (
    SELECT itemId, SUM(IF(toWarehouseId = :warehouseId, qtyToSend + qtyInTransit, 0)) AS inQty,
      SUM(IF(warehouseId = :warehouseId, qtyToSend, 0)) AS outQty
    FROM transfer_orders JOIN transfer_order_lines ON orderId = transfer_orders.id
    WHERE status IN (:transferStatuses) AND ${buildItemCondition('itemId', itemIds)}
    GROUP BY itemId
  ) AS transfers ON transfers.itemId = items.id
  LEFT JOIN reorder_rules AS rule ON rule.warehouseId = :warehouseId AND rule.itemId = items.id
  ${isAdditional ? buildCarriedJoinSql(itemIds) : ''}
  WHERE ${buildItemCondition('items.id', itemIds)}
) AS positions`;

/**
 * Selects `itemIds`, by default every item, with their stock and order quantities. `scope` is
 * that of `loadWarehouseScope`. shortItems.js must detect a change of anything that this query reads.
 */
export function selectPositions(
  db,
  {warehouseId, today, isAdditional},
  itemIds = null,
) {
  return db.from(
    db.raw(buildPositionsSql(itemIds, isAdditional), {
      warehouseId,
      itemIds,
      stock: selectUnrestrictedQty(
        db,
        {warehouseId, today},
        {binKinds: PLANNED_BIN_KINDS, itemIds},
      ),
      everStocked: selectEverStockedItems(db, warehouseId, itemIds),
      transferStatuses: OPEN_TRANSFER_STATUSES,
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
    `deleted IS NOT TRUE AND ${SHORT_CONDITION}`,
  );
}
