import {UNPLANNED_BIN_KINDS} from '@aisleworks/domain/planning/shortfall.js';
import {OPEN_WORK_ORDER_STATUSES} from '@aisleworks/domain/production/workOrders.js';
import {OPEN_PURCHASE_ORDER_STATUSES} from '@aisleworks/domain/purchasing/purchaseOrders.js';
import {UNSHIPPED_STATUSES} from '@aisleworks/domain/sales/salesOrders.js';
import {loadReleasedGraph} from '../boms/repository.js';

const POSITIONS_SQL = `(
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
    WHERE warehouseId = :warehouseId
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
      AND qtyReceived < qtyOrdered
    GROUP BY itemId
  ) AS purchases ON purchases.itemId = items.id
  LEFT JOIN (
    SELECT itemId,
      SUM(IF(status = 'draft', 0, qtyPlanned - qtyCompleted)) AS openQty,
      SUM(IF(status = 'draft', qtyPlanned, 0)) AS draftQty
    FROM work_orders
    WHERE warehouseId = :warehouseId AND status IN ('draft', :productionStatuses)
      AND qtyCompleted < qtyPlanned
    GROUP BY itemId
  ) AS production ON production.itemId = items.id
  LEFT JOIN (
    SELECT itemId, SUM(qtyOrdered) AS qty
    FROM sales_orders JOIN sales_order_lines ON orderId = sales_orders.id
    WHERE warehouseId = :warehouseId AND status IN (:salesStatuses)
    GROUP BY itemId
  ) AS sales ON sales.itemId = items.id
) AS positions`;

/** Selects every item with its stock and order quantities. `scope` is `{warehouseId, today}`. */
function selectPositions(db, {warehouseId, today}) {
  return db.from(
    db.raw(POSITIONS_SQL, {
      warehouseId,
      today,
      unplannedBinKinds: UNPLANNED_BIN_KINDS,
      purchaseStatuses: OPEN_PURCHASE_ORDER_STATUSES,
      productionStatuses: OPEN_WORK_ORDER_STATUSES,
      salesStatuses: UNSHIPPED_STATUSES,
    }),
  );
}

/** Selects the positions of active items for which `calculateShortfall` is positive. */
export function selectShortPositions(db, scope) {
  // Unlike `NOT deleted`, this keeps the scan of items on the primary key instead of the search index.
  return selectPositions(db, scope).whereRaw(
    'deleted IS NOT TRUE AND reorderPoint > onHand + openPoQty + openWoQty - openSoQty',
  );
}

/** Returns the argument of `planRequirements`. `trx` must be a snapshot transaction. */
export async function loadPlanningInput(trx, scope) {
  const {warehouseId, today} = scope;
  const selectOrders = (table, statuses) =>
    trx(table).where({warehouseId}).whereIn('status', statuses);
  return {
    today,
    positions: await selectPositions(trx, scope),
    graph: await loadReleasedGraph(trx),
    salesDemands: await selectOrders('sales_orders', UNSHIPPED_STATUSES)
      .join('sales_order_lines', 'orderId', 'sales_orders.id')
      .select('itemId', 'dueDate', {qty: 'qtyOrdered'}),
    workOrders: await selectOrders('work_orders', [
      'draft',
      ...OPEN_WORK_ORDER_STATUSES,
    ]).select('id', 'number', 'status', 'itemId', 'qtyPlanned', 'dueDate'),
    componentDemands: await selectOrders(
      'work_orders',
      OPEN_WORK_ORDER_STATUSES,
    )
      .join({component: 'work_order_components'}, 'orderId', 'work_orders.id')
      .whereRaw('qtyIssued < qtyRequired')
      .select(
        'orderId',
        'component.itemId',
        trx.raw('qtyRequired - qtyIssued AS qty'),
      ),
  };
}
