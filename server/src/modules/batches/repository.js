/** Selects the orders that a new batch can take, most urgent and then oldest first. */
export function selectPlannableOrders(db, warehouseId) {
  const columns = ['id', 'isPrioritized', 'dueDate', 'shipComplete'];
  return db('sales_orders')
    .join('reservations', 'refId', 'id')
    .where({
      'sales_orders.warehouseId': warehouseId,
      status: 'open',
      isHeld: false,
    })
    .whereNotIn('id', db('pick_batch_orders').select('orderId'))
    .select(columns)
    .groupBy(columns)
    .havingRaw(
      'SUM(qty) > 0 AND (NOT shipComplete OR SUM(qty) = SUM(qtyNeeded))',
    )
    .orderByRaw('isPrioritized DESC, dueDate IS NULL, dueDate, MIN(sortKey)');
}

/** Selects the pending orders of the warehouse's batches, as `sales_orders`, with their `batch`. */
export function selectPendingOrders(db, warehouseId) {
  return db({batch: 'pick_batches'})
    .join('pick_batch_orders', 'batchId', 'batch.id')
    .join('sales_orders', 'sales_orders.id', 'orderId')
    .where('batch.warehouseId', warehouseId);
}

/** Returns the batches that `user` may take under `claimId`, each with its orders' `isPrioritized` and first `dueDate`. */
export function findClaimableBatches(db, user, {claimId, excludedIds}) {
  const columns = ['batch.id', 'batch.number', 'batch.status', 'assigneeId'];
  return selectPendingOrders(db, user.warehouseId)
    .whereRaw(
      `(batch.status = 'ready' AND (assigneeId IS NULL OR assigneeId = ?)
        OR batch.status = 'picking' AND batch.claimId = ?)`,
      [user.id, claimId],
    )
    .whereNotIn('batch.id', excludedIds)
    .select(columns)
    .max({isPrioritized: 'isPrioritized'})
    .min({dueDate: 'dueDate'})
    .groupBy(columns);
}
