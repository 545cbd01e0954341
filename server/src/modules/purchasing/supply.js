import {OPEN_PURCHASE_ORDER_STATUSES} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {buildKeywordList} from '../../database/runSql.js';

export default `
  SELECT warehouseId, itemId, 'purchaseOrder' AS refType, orderId AS refId, purchase_order_lines.id AS refLineId,
    number, status, supplierId AS partnerId, qtyOrdered - qtyReceived AS qty,
    dueDate, createdAt AS orderedAt
  FROM purchase_order_lines STRAIGHT_JOIN purchase_orders ON purchase_orders.id = orderId
  WHERE status IN (${buildKeywordList(OPEN_PURCHASE_ORDER_STATUSES)}) AND qtyReceived < qtyOrdered AND itemId IN (?)`;
