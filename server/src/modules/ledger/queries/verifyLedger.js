import {TRANSIT_BIN} from '@aisleworks/domain/ledger/bins.js';
import {runInSnapshot} from '../../../database/transactions.js';
import {listAllocationScopes} from './expiryAllocation.js';
import {SERIAL_TOTAL_KEY_COLUMNS, STOCKED_SERIALS_SQL} from './serialTotals.js';
import {selectUsableQty} from './subqueries.js';

/** Each query returns the rows that violate one invariant. */
const INVARIANT_QUERIES = {
  balanceEqualsLedger: `
    SELECT itemId, lotOrSerial, binId, palletCode, SUM(qty) AS difference FROM (
      SELECT itemId, lotOrSerial, binId, palletCode, qty FROM stock_balances
      UNION ALL SELECT itemId, lotOrSerial, toBinId, toPalletCode, -qty FROM ledger_entries WHERE toBinId IS NOT NULL
      UNION ALL SELECT itemId, lotOrSerial, fromBinId, fromPalletCode, qty FROM ledger_entries WHERE fromBinId IS NOT NULL
    ) AS terms GROUP BY itemId, lotOrSerial, binId, palletCode HAVING difference <> 0`,
  totalEqualsBalances: `
    SELECT items.id AS itemId, warehouses.id AS warehouseId, total.qty AS totalQty, (
      SELECT COALESCE(SUM(qty), 0) FROM stock_balances AS balance
      WHERE balance.itemId = items.id AND balance.warehouseId = warehouses.id) AS balanceQty
    FROM items CROSS JOIN warehouses
    LEFT JOIN stock_totals AS total ON total.itemId = items.id AND total.warehouseId = warehouses.id
    HAVING NOT (COALESCE(totalQty, (SELECT 0 FROM pending_totals LIMIT 1)) <=> balanceQty)`,
  serialTotalEqualsBalances: `
    SELECT ${SERIAL_TOTAL_KEY_COLUMNS}, SUM(qty) AS difference FROM (
      ${STOCKED_SERIALS_SQL}
      UNION ALL SELECT ${SERIAL_TOTAL_KEY_COLUMNS}, -qty FROM serial_totals
    ) AS terms GROUP BY ${SERIAL_TOTAL_KEY_COLUMNS} HAVING difference <> 0`,
  palletInOneBin: `
    SELECT palletCode, COUNT(DISTINCT binId) AS binCount FROM stock_balances
    WHERE palletCode > '' GROUP BY palletCode HAVING binCount > 1`,
  valuationEqualsLedger: `
    SELECT itemId, SUM(qty) AS qtyDifference, SUM(stockValue) AS valueDifference FROM (
      SELECT id AS itemId, qty, stockValue FROM item_valuations
      UNION ALL SELECT itemId, -qty, 0 FROM stock_balances
      UNION ALL SELECT itemId, 0, -valueChange FROM ledger_entries WHERE valueChange <> 0
    ) AS terms GROUP BY itemId HAVING qtyDifference <> 0 OR valueDifference <> 0`,
  serialInStockOnce: `
    SELECT itemId, lotOrSerial, SUM(qty) AS totalQty FROM stock_balances JOIN items ON items.id = itemId
    WHERE tracking = 'serial' GROUP BY itemId, lotOrSerial HAVING totalQty <> 1`,
  stagingEqualsPickedStock: `
    SELECT warehouseId, itemId, lotOrSerial, SUM(qty) AS difference FROM (
      SELECT bins.warehouseId, itemId, lotOrSerial, qty FROM stock_balances JOIN bins ON bins.id = binId
      WHERE kind = 'staging'
      UNION ALL SELECT warehouseId, itemId, lotOrSerial, -qty FROM sales_order_picked_stock
      JOIN sales_orders ON sales_orders.id = orderId WHERE status <> 'shipped'
    ) AS terms GROUP BY warehouseId, itemId, lotOrSerial HAVING difference <> 0`,
  transitEqualsTransferStock: `
    SELECT itemId, lotOrSerial, palletCode, SUM(qty) AS difference FROM (
      SELECT itemId, lotOrSerial, palletCode, qty FROM stock_balances JOIN bins ON bins.id = binId WHERE kind = 'transit'
      UNION ALL
      SELECT itemId, lotOrSerial, palletCode, -qtyInTransit FROM transfer_order_stock
    ) AS terms GROUP BY itemId, lotOrSerial, palletCode HAVING difference <> 0`,
  transferLinesEqualLedger: `
    SELECT orderId, itemId, SUM(qty) AS difference FROM (
      SELECT orderId, itemId, qtyInTransit AS qty FROM transfer_order_lines
      UNION ALL
      SELECT COALESCE(original.refId, entry.refId), itemId, qty * ((fromBinId <=> '${TRANSIT_BIN.id}') - (toBinId <=> '${TRANSIT_BIN.id}'))
      FROM ledger_entries AS entry LEFT JOIN stock_txns AS original ON original.id = entry.refId
      WHERE fromBinId = '${TRANSIT_BIN.id}' OR toBinId = '${TRANSIT_BIN.id}'
    ) AS terms GROUP BY orderId, itemId HAVING difference <> 0`,
  reservationsEqualDemand: `
    SELECT refId, itemId, SUM(qty) AS difference FROM (
      SELECT refId, itemId, qtyNeeded AS qty FROM reservations
      UNION ALL
      SELECT orderId, itemId, -qtyToSend FROM transfer_order_lines
      UNION ALL SELECT orderId, itemId, qtyPicked - qtyOrdered
        FROM sales_orders JOIN sales_order_lines ON orderId = sales_orders.id
        WHERE status IN ('open', 'picking', 'packing', 'packed') AND qtyPicked < qtyOrdered AND NOT isService
      UNION ALL SELECT orderId, component.itemId, qtyIssued - qtyRequired
        FROM work_orders JOIN work_order_components AS component ON orderId = work_orders.id
        WHERE status IN ('released', 'in_progress') AND qtyIssued < qtyRequired
    ) AS terms GROUP BY refId, itemId HAVING difference <> 0`,
};

/** Returns the items of a warehouse whose reserved, needed and usable quantities meet `conditionSql`. */
function findAllocations(trx, scope, conditionSql) {
  return trx
    .from(
      trx('reservations')
        .select('warehouseId', 'itemId')
        .sum({reservedQty: 'qty', neededQty: 'qtyNeeded'})
        .where({warehouseId: scope.warehouseId})
        .groupBy('itemId', 'warehouseId')
        .as('queue'),
    )
    .leftJoin(
      selectUsableQty(trx, scope).as('usable'),
      'usable.itemId',
      'queue.itemId',
    )
    .select('queue.*', {usableQty: 'qty'})
    .whereRaw(conditionSql);
}

async function listAllocationDifferences(trx, scope) {
  // Stock that expired at midnight stays reserved until the next run of `allocateAfterExpiry`.
  const allocatedScope = {...scope, today: scope.allocatedDate ?? scope.today};
  const excessRows = await findAllocations(
    trx,
    allocatedScope,
    'reservedQty > COALESCE(qty, 0)',
  );
  const waitingRows = await findAllocations(
    trx,
    scope,
    'reservedQty < LEAST(qty, neededQty)',
  );
  return [
    ...excessRows.map(row => ({
      invariant: 'reservedWithinUsableStock',
      ...row,
    })),
    ...waitingRows.map(row => ({
      invariant: 'noOrderWaitsForFreeStock',
      ...row,
    })),
  ];
}

/** Checks the derived tables against the ledger in one snapshot, so it can run during operation. */
export function verifyLedger(db) {
  return runInSnapshot(db, async trx => {
    const {entryCount} = await trx('ledger_entries')
      .count({entryCount: '*'})
      .first();
    const differences = [];
    for (const [invariant, sql] of Object.entries(INVARIANT_QUERIES)) {
      const [rows] = await trx.raw(sql);
      rows.forEach(row => differences.push({invariant, ...row}));
    }
    for (const scope of await listAllocationScopes(trx)) {
      (await listAllocationDifferences(trx, scope)).forEach(row =>
        differences.push(row),
      );
    }
    return {entryCount, differences};
  });
}
