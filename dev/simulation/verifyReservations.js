// Recalculates what must be reserved. This file imports none of the product's rules.
import assert from 'node:assert/strict';
import {groupBy, sumBy} from 'es-toolkit';
import {getStockKey} from './PhysicalModel.js';

const QUERIES = {
  reservations:
    'SELECT refId, itemId, qty FROM reservations WHERE warehouseId = ?',
  orderLines: `
    SELECT line.id, orderId AS refId, itemId, qtyOrdered AS qtyRequired, qtyPicked AS qtyTaken,
      version, isHeld, isPrioritized, shipComplete, createdAt
    FROM sales_orders JOIN sales_order_lines AS line ON orderId = sales_orders.id
    WHERE warehouseId = ? AND status IN ('open', 'picking', 'packing', 'packed')`,
  components: `
    SELECT orderId AS refId, component.itemId, qtyRequired, qtyIssued AS qtyTaken
    FROM work_orders JOIN work_order_components AS component ON orderId = work_orders.id
    WHERE warehouseId = ? AND status IN ('released', 'in_progress')`,
  transferLines: `
    SELECT orderId AS refId, itemId, qtyOrdered AS qtyRequired, qtySent AS qtyTaken
    FROM transfer_orders JOIN transfer_order_lines ON orderId = transfer_orders.id
    WHERE warehouseId = ? AND NOT isCancelled`,
  balances: `
    SELECT binId, itemId, lotOrSerial, qty, expiryDate, holdReason
    FROM stock_balances AS balance LEFT JOIN lots USING (itemId, lotOrSerial) WHERE balance.warehouseId = ?`,
};

const listUsableBinIds = ({pickableBins, rackBins}) =>
  [...pickableBins, ...rackBins].map(({id}) => id);
const sumQty = rows => sumBy(rows, row => row.qty);

/** Returns the warehouse's rows of each of `QUERIES`. `trx` must read one snapshot. */
export async function loadAllocationRows(trx, warehouse) {
  const rowsByName = {};
  for (const [name, sql] of Object.entries(QUERIES)) {
    [rowsByName[name]] = await trx.raw(sql, [warehouse.id]);
  }
  return rowsByName;
}

/** Returns `{refId, itemId, neededQty, reservedQty}` for each order and item. */
export function listDemands({
  reservations,
  orderLines,
  components,
  transferLines,
}) {
  return Object.values(
    groupBy(
      [...reservations, ...orderLines, ...components, ...transferLines],
      ({refId, itemId}) => refId + itemId,
    ),
  ).map(rows => ({
    refId: rows[0].refId,
    itemId: rows[0].itemId,
    neededQty: sumBy(rows, ({qtyRequired = 0, qtyTaken = 0}) =>
      Math.max(0, qtyRequired - qtyTaken),
    ),
    reservedQty: sumBy(rows, ({qty = 0}) => qty),
  }));
}

/**
 * Asserts that no more is reserved than was usable at `startTime`, and that no order waits while stock that is
 * still usable is free. `balances` are `{binId, itemId, qty, expiryDate, holdReason}`.
 */
export function verifyAllocation(warehouse, demands, balances, startTime) {
  const [startDate, endDate] = [startTime, Date.now()].map(time =>
    new Date(time).toLocaleDateString('en-CA', {timeZone: warehouse.timeZone}),
  );
  const binIds = new Set(listUsableBinIds(warehouse));
  const balancesByItemId = groupBy(
    balances.filter(({binId, holdReason}) => binIds.has(binId) && !holdReason),
    ({itemId}) => itemId,
  );
  assert.deepEqual(
    demands.filter(({reservedQty, neededQty}) => reservedQty > neededQty),
    [],
  );
  for (const [itemId, itemDemands] of Object.entries(
    groupBy(demands, demand => demand.itemId),
  )) {
    const [maxUsableQty, minUsableQty] = [startDate, endDate].map(date =>
      sumQty(
        (balancesByItemId[itemId] ?? []).filter(
          ({expiryDate}) => !expiryDate || expiryDate >= date,
        ),
      ),
    );
    const reservedQty = sumBy(itemDemands, demand => demand.reservedQty);
    const neededQty = sumBy(itemDemands, demand => demand.neededQty);
    assert.ok(
      reservedQty <= maxUsableQty &&
        reservedQty >= Math.min(minUsableQty, neededQty),
      `Item ${itemId} has ${reservedQty} of ${neededQty} reserved in warehouse ${warehouse.id}, with ${maxUsableQty} usable on ${startDate} and ${minUsableQty} on ${endDate}`,
    );
  }
}

/** `verifyAllocation` against the goods and labels on the shelves, except for items with an excused difference. */
export function verifyPhysicalAllocation(model, warehouse, rows, startTime) {
  const binIds = listUsableBinIds(warehouse);
  const recordedBalances = rows.balances.filter(({binId}) =>
    binIds.includes(binId),
  );
  const rowsByKey = groupBy(recordedBalances, row =>
    getStockKey(row.binId, row),
  );
  const listRows = stock => rowsByKey[getStockKey(stock.binId, stock)] ?? [];
  const physicalBalances = binIds
    .flatMap(binId => model.listStock(binId).map(stock => ({...stock, binId})))
    .map(stock => ({...stock, holdReason: listRows(stock)[0]?.holdReason}));
  const differingItemIds = new Set(
    [...recordedBalances, ...physicalBalances]
      .filter(
        stock => model.getQty(stock.binId, stock) !== sumQty(listRows(stock)),
      )
      .map(({itemId}) => itemId),
  );
  const demands = listDemands(rows).filter(
    ({itemId}) => !differingItemIds.has(itemId),
  );
  assert.ok(
    demands.length > 0,
    `Warehouse ${warehouse.id} has no demand to compare`,
  );
  verifyAllocation(warehouse, demands, physicalBalances, startTime);
}
