export default `
  SELECT toWarehouseId AS warehouseId, itemId, 'transferOrder' AS refType, orderId AS refId, line.id AS refLineId,
    number, status, warehouseId AS partnerId, qtyToSend + qtyInTransit AS qty, dueDate, createdAt AS orderedAt
  FROM transfer_order_lines AS line STRAIGHT_JOIN transfer_orders ON transfer_orders.id = orderId
  WHERE qtyToSend + qtyInTransit > 0 AND itemId IN (?)`;
