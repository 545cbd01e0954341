import {hasReadPermission} from '@aisleworks/domain/common/roles.js';
import {projectStock} from '@aisleworks/domain/features/planning/projection.js';
import {OPEN_WORK_ORDER_STATUSES} from '@aisleworks/domain/features/production/workOrders.js';
import {UNSHIPPED_STATUSES} from '@aisleworks/domain/features/sales/salesOrders.js';
import {distributeQty} from '@aisleworks/domain/ledger/lines.js';
import {getQtyWaiting} from '@aisleworks/domain/ledger/reservations.js';
import {groupBy, omit} from 'es-toolkit';
import {findOrderReservations} from '../../ledger/queries/reservations.js';
import {findOpenSupply} from '../../reservations/arrivals.js';
import {selectPositions} from '../repository.js';

const MAX_ROW_COUNT = 500;

const PERMISSIONS_BY_REF_TYPE = {
  salesOrder: 'viewSalesOrders',
  purchaseOrder: 'receive',
  workOrder: 'produce',
  transferOrder: 'transfer',
};

const SUPPLY_COLUMNS_SQL = `refType, refId, refLineId, number, status, dueDate, qty AS qtyChange,
  COALESCE((SELECT name FROM suppliers WHERE suppliers.id = partnerId),
    (SELECT name FROM warehouses WHERE warehouses.id = partnerId)) AS partnerName`;

const OPEN_DEMAND_SQL = `
  SELECT 'salesOrder' AS refType, orderId AS refId, number, status, dueDate, -qtyOrdered AS qtyChange,
    (SELECT name FROM customers WHERE customers.id = customerId) AS partnerName, line.id AS refLineId
  FROM sales_orders JOIN sales_order_lines AS line ON orderId = sales_orders.id
  WHERE warehouseId = :warehouseId AND status IN (:salesStatuses) AND itemId = :itemId AND NOT isService
  UNION ALL
  SELECT 'transferOrder', orderId, number, status, NULL, -qtyToSend,
    (SELECT name FROM warehouses WHERE warehouses.id = toWarehouseId), line.id
  FROM transfer_orders JOIN transfer_order_lines AS line ON orderId = transfer_orders.id
  WHERE warehouseId = :warehouseId AND itemId = :itemId AND qtyToSend > 0
  UNION ALL
  SELECT 'workOrder', orderId, number, status, dueDate - INTERVAL leadTimeDays DAY, qtyIssued - qtyRequired, NULL, NULL
  FROM work_orders JOIN work_order_components AS component ON orderId = work_orders.id
    JOIN items ON items.id = work_orders.itemId
  WHERE warehouseId = :warehouseId AND status IN (:productionStatuses) AND component.itemId = :itemId
    AND qtyIssued < qtyRequired`;

/** An order that `user` may not read keeps only its kind, date and quantity. */
function redactRow(user, row) {
  return hasReadPermission(user, PERMISSIONS_BY_REF_TYPE[row.refType])
    ? row
    : omit(row, ['refId', 'refLineId', 'number', 'partnerName', 'status']);
}

const isDemand = row => row.qtyChange < 0;

/** Returns the first MAX_ROW_COUNT `rows`, with `qtyShort` on demands. An order's last rows are short first. */
async function listFirstRows(trx, itemId, rows) {
  const listedRows = rows.slice(0, MAX_ROW_COUNT);
  const rowsByRefId = groupBy(rows.filter(isDemand), row => row.refId);
  const reservationsById = await findOrderReservations(
    trx,
    listedRows.filter(isDemand).map(({refId}) => ({refId, itemId})),
  );
  const qtyByRow = new Map(
    [...reservationsById.values()].flatMap(reservation =>
      distributeQty(
        getQtyWaiting(reservation),
        rowsByRefId[reservation.refId].toReversed(),
        row => -row.qtyChange,
      ).portions.map(({target, qty}) => [target, qty]),
    ),
  );
  return listedRows.map(row =>
    isDemand(row) ? {...row, qtyShort: qtyByRow.get(row) ?? 0} : row,
  );
}

/** Returns the item's open supply and demand, running from the stock that planning counts. */
export async function readProjection(trx, {user, scope, record: {id: itemId}}) {
  const {warehouseId, today} = scope;
  const [position] = await selectPositions(trx, scope, [itemId]);
  const supply = await findOpenSupply(
    trx,
    warehouseId,
    [itemId],
    SUPPLY_COLUMNS_SQL,
  );
  const [demand] = await trx.raw(OPEN_DEMAND_SQL, {
    warehouseId,
    itemId,
    salesStatuses: UNSHIPPED_STATUSES,
    productionStatuses: OPEN_WORK_ORDER_STATUSES,
  });
  const {onHand: openingQty, leadTimeDays} = position;
  const {rows, points} = projectStock({
    openingQty,
    changes: [...demand, ...supply],
    today,
    leadTimeDays,
  });
  return {
    openingQty,
    points,
    rowCount: rows.length,
    rows: (await listFirstRows(trx, itemId, rows)).map(row =>
      redactRow(user, row),
    ),
  };
}
