import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {
  addColumns,
  createTables,
  DECIMAL,
  DOCUMENT_NUMBER,
  ID,
  KEYWORD,
} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

const SORT_KEY = 'VARCHAR(64) CHARACTER SET ascii COLLATE ascii_bin';

const buildQueueKeySql = table =>
  `COALESCE(${table}.queueKey, CONCAT(LEFT(DATE_FORMAT(${table}.createdAt, '%Y-%m-%dT%T.%f'), 23), 'Z', ${table}.id))`;

/** Gives each backorder the age of the first order of its chain, one generation per statement. */
async function inheritQueueKeys(db) {
  let result;
  do {
    [result] = await db.raw(`
      UPDATE sales_orders AS backorder JOIN sales_orders AS original ON original.id = backorder.backorderOfId
      SET backorder.queueKey = ${buildQueueKeySql('original')}
      WHERE backorder.queueKey IS NULL AND (original.backorderOfId IS NULL OR original.queueKey IS NOT NULL)`);
  } while (result.affectedRows > 0);
}

/** Queues the warehouse's open demand, and reserves its usable stock for the oldest orders. */
async function reserveStock(db, {id: warehouseId, timeZone}) {
  await db.raw(
    `INSERT INTO reservations (warehouseId, itemId, refType, refId, refNumber, sortKey, qtyNeeded, qty, qtyWithdrawn)
     SELECT :warehouseId, itemId, refType, refId, refNumber, sortKey, qtyNeeded,
       GREATEST(0, qtyNeeded + LEAST(0, COALESCE(usableQty, 0) - SUM(qtyNeeded) OVER (PARTITION BY itemId ORDER BY sortKey))), 0
     FROM (
       SELECT itemId, refType, refId, refNumber, sortKey, SUM(qty) AS qtyNeeded FROM (
         SELECT itemId, 'salesOrder' AS refType, orderId AS refId, number AS refNumber,
           CONCAT('1', ${buildQueueKeySql('sales_orders')}) AS sortKey, qtyOrdered - qtyPicked AS qty
         FROM sales_orders JOIN sales_order_lines ON orderId = sales_orders.id
         WHERE warehouseId = :warehouseId AND status IN ('open', 'picking', 'packing', 'packed')
         UNION ALL
         SELECT component.itemId, 'workOrder', orderId, number,
           CONCAT('1', ${buildQueueKeySql('work_orders')}), qtyRequired - qtyIssued
         FROM work_orders JOIN work_order_components AS component ON orderId = work_orders.id
         WHERE warehouseId = :warehouseId AND status IN ('released', 'in_progress')
       ) AS line WHERE qty > 0 GROUP BY itemId, refType, refId, refNumber, sortKey
     ) AS demand
     LEFT JOIN (
       SELECT balance.itemId, SUM(qty) AS usableQty
       FROM stock_balances AS balance
       JOIN bins ON bins.id = binId
       LEFT JOIN lots ON lots.itemId = balance.itemId AND lots.lotOrSerial = balance.lotOrSerial
       LEFT JOIN rental_units AS unit ON unit.itemId = balance.itemId AND unit.serial = balance.lotOrSerial
       WHERE balance.warehouseId = :warehouseId AND bins.kind IN ('storage', 'receiving') AND unit.id IS NULL
         AND lots.holdReason IS NULL AND (lots.expiryDate IS NULL OR lots.expiryDate >= :today)
       GROUP BY balance.itemId
     ) AS stock USING (itemId)`,
    {warehouseId, today: getDateInZone(Date.now(), timeZone)},
  );
}

export async function up(db) {
  await createTables(db, {
    reservations: `
      refId ${ID} NOT NULL,
      itemId ${ID} NOT NULL,
      warehouseId ${ID} NOT NULL,
      refType ${KEYWORD} NOT NULL,
      refNumber ${DOCUMENT_NUMBER} NOT NULL,
      sortKey ${SORT_KEY} NOT NULL,
      qtyNeeded ${DECIMAL} NOT NULL,
      qty ${DECIMAL} NOT NULL,
      qtyWithdrawn ${DECIMAL} NOT NULL,
      CHECK (qty BETWEEN 0 AND qtyNeeded),
      PRIMARY KEY (refId, itemId),
      INDEX reservations_queue (itemId, warehouseId, sortKey, qty, qtyNeeded)`,
  });
  await addColumns(
    db,
    'sales_orders',
    'queueKey',
    `ADD queueKey ${SORT_KEY}, ADD isPrioritized BOOLEAN NOT NULL DEFAULT FALSE,
     ADD isHeld BOOLEAN NOT NULL DEFAULT FALSE, ADD holdReason VARCHAR(255),
     ADD shipComplete BOOLEAN NOT NULL DEFAULT FALSE`,
  );
  await addColumns(db, 'work_orders', 'queueKey', `ADD queueKey ${SORT_KEY}`);

  await inheritQueueKeys(db);
  await db('reservations').delete();
  for (const warehouse of await db('warehouses').select('id', 'timeZone')) {
    await reserveStock(db, warehouse);
  }
}
