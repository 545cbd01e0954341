import {addColumns} from '../src/database/ddl.js';

export {refuseRollback as down} from '../src/database/ddl.js';

const buildPriorValueSql = table =>
  `CAST(COALESCE(${table}.priorValue, '0') AS DECIMAL(30, 8))`;
const buildAmountSql = valueSql =>
  `ROUND((${valueSql}) * (100 - discountPct) * 0.01, 2)`;

/** Gives each backorder the value that its chain shipped before it, one generation per statement. */
async function storePriorValues(db) {
  let result;
  do {
    [result] = await db.raw(`
      UPDATE sales_orders AS backorder JOIN sales_orders AS original ON original.id = backorder.backorderOfId
      SET backorder.priorValue = ${buildPriorValueSql('original')} +
        (SELECT COALESCE(SUM(qtyPicked * unitPrice), 0) FROM sales_order_lines WHERE orderId = original.id)
      WHERE backorder.priorValue IS NULL AND (original.backorderOfId IS NULL OR original.priorValue IS NOT NULL)`);
  } while (result.affectedRows > 0);
}

export async function up(db) {
  // Text, because the driver reads a DECIMAL as a double, and this value has up to 19 digits.
  await addColumns(
    db,
    'sales_orders',
    'priorValue',
    'ADD priorValue VARCHAR(40)',
  );
  await storePriorValues(db);

  const priorValueSql = buildPriorValueSql('sales_orders');
  await db.raw(`
    UPDATE sales_orders JOIN (
      SELECT orderId, SUM(qtyOrdered * unitPrice) AS orderedValue, SUM(qtyPicked * unitPrice) AS pickedValue
      FROM sales_order_lines GROUP BY orderId
    ) AS summed ON orderId = id
    SET total = ${buildAmountSql(`${priorValueSql} + IF(status = 'shipped', pickedValue, orderedValue)`)}
      - ${buildAmountSql(priorValueSql)}
    WHERE backorderOfId IS NOT NULL OR (status = 'shipped' AND pickedValue <> orderedValue)`);
}
