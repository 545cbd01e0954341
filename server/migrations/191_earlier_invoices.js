// Earlier releases have no packs, freight, tax or payment terms. A document takes the id of its stock transaction.
import {
  addDays,
  getDateInZone,
  getStartOfDay,
} from '@aisleworks/domain/common/dates.js';

export {refuseRollback as down} from '../src/database/ddl.js';

const buildAmountSql = valueSql =>
  `ROUND((${valueSql}) * (100 - discountPct) * 0.01, 2)`;

/** Returns the SQL for the local date of `txn`. CONVERT_TZ would need the server's optional time zone tables. */
async function buildDateSql(db) {
  const ranges = await db('stock_txns')
    .join('warehouses', 'warehouses.id', 'warehouseId')
    .select('warehouseId', 'timeZone')
    .min({firstTime: 'occurredAt'})
    .max({lastTime: 'occurredAt'})
    .whereIn('type', ['shipment', 'return'])
    .where({status: 'posted'})
    .groupBy('warehouseId', 'timeZone');
  const cases = ranges.map(({warehouseId, timeZone, firstTime, lastTime}) => {
    const firstDate = getDateInZone(firstTime, timeZone);
    const dayEndSeconds = [];
    do {
      dayEndSeconds.push(
        getStartOfDay(addDays(firstDate, dayEndSeconds.length + 1), timeZone) /
          1000,
      );
    } while (dayEndSeconds.at(-1) * 1000 <= lastTime);
    // The INTERVAL function counts the day ends that are not after its first argument.
    return db
      .raw(
        `WHEN ? THEN ADDDATE(DATE(?), (INTERVAL(TIMESTAMPDIFF(SECOND, '1970-01-01', txn.occurredAt), ${dayEndSeconds})))`,
        [warehouseId, firstDate],
      )
      .toString();
  });
  return cases.length > 0 && `CASE txn.warehouseId ${cases.join(' ')} END`;
}

async function insertInvoices(trx, dateSql) {
  await trx.raw(`
    INSERT INTO invoices (id, version, createdAt, updatedAt, kind, number, warehouseId, sourceKey, sourceType, sourceId,
      sourceNumber, customerId, customerName, customerReference, billTo, shipTo, occurredOn, invoiceDate, discountPct,
      total, grandTotal, lineCount)
    SELECT txn.id, 1, postedAt, postedAt, 'invoice', number, txn.warehouseId, CONCAT('salesOrder:', refId), 'salesOrder', refId,
      number, customerId, customers.name, customerReference, customers.address, shipTo, ${dateSql}, ${dateSql}, discountPct,
      total, total, (SELECT COUNT(*) FROM sales_order_lines WHERE orderId = refId AND qtyPicked > 0)
    FROM stock_txns AS txn
    JOIN sales_orders ON sales_orders.id = refId
    JOIN customers ON customers.id = customerId
    WHERE txn.type = 'shipment' AND txn.status = 'posted'`);
  await trx.raw(`
    INSERT INTO invoice_lines (invoiceId, position, id, itemId, sku, description, uom, qty, unitPrice, amount, netAmount)
    SELECT invoiceId, lineIndex, shipped.id, itemId, sku, name, uom, qtyPicked, shipped.unitPrice, ROUND(lineValue, 2),
      ${buildAmountSql('cumulativeValue')} - ${buildAmountSql('cumulativeValue - lineValue')}
    FROM (
      SELECT invoices.id AS invoiceId, line.id, itemId, qtyPicked, unitPrice, invoices.discountPct,
        ROW_NUMBER() OVER earlier - 1 AS lineIndex, qtyPicked * unitPrice AS lineValue,
        CAST(COALESCE(priorValue, '0') AS DECIMAL(30, 8)) + SUM(qtyPicked * unitPrice) OVER earlier AS cumulativeValue
      FROM invoices
      JOIN sales_orders ON sales_orders.id = sourceId
      JOIN sales_order_lines AS line ON orderId = sourceId AND qtyPicked > 0
      WINDOW earlier AS (PARTITION BY invoices.id ORDER BY line.position)
    ) AS shipped JOIN items ON items.id = itemId`);
}

/** An order's returns of an item fill its invoice lines in order. `fromQty` and `toQty` are a return's part of a line. */
const RETURNED_LINES_SQL = `(
  SELECT parts.*, ROUND(netAmount * toQty / qty, 2) - ROUND(netAmount * fromQty / qty, 2) AS creditAmount
  FROM (
    SELECT txnId, invoiced.*, GREATEST(returnEnd - returnedQty - lineStart, 0) AS fromQty, LEAST(returnEnd - lineStart, qty) AS toQty
    FROM (
      SELECT sums.*, SUM(returnedQty) OVER (PARTITION BY refId, itemId ORDER BY firstEntryId) AS returnEnd
      FROM (
        SELECT txnId, txn.refId, itemId, SUM(qty) AS returnedQty, MIN(entry.id) AS firstEntryId
        FROM stock_txns AS txn STRAIGHT_JOIN ledger_entries AS entry ON txnId = txn.id
        WHERE txn.type = 'return' AND txn.refType = 'salesOrder' GROUP BY txnId, txn.refId, itemId
      ) AS sums
    ) AS returned JOIN (
      SELECT line.*, sourceId, discountPct, SUM(qty) OVER (PARTITION BY invoiceId, itemId ORDER BY line.position) - qty AS lineStart
      FROM invoices JOIN invoice_lines AS line ON invoiceId = invoices.id
      WHERE kind = 'invoice' AND sourceId IN (SELECT orderId FROM sales_order_returns)
    ) AS invoiced ON sourceId = refId AND invoiced.itemId = returned.itemId
  ) AS parts WHERE toQty > fromQty) AS credited`;

async function insertCreditNotes(trx, dateSql) {
  const [[{lastValue}]] = await trx.raw(`
    SELECT COALESCE(MAX(CAST(SUBSTRING(number, 4) AS UNSIGNED)), 0) AS lastValue
    FROM invoices WHERE number REGEXP '^CN-[0-9]{5,12}$'`);
  const [{affectedRows}] = await trx.raw(`
    INSERT INTO invoices (id, version, createdAt, updatedAt, kind, number, warehouseId, sourceKey, sourceType, sourceId,
      sourceNumber, creditedInvoiceId, creditedInvoiceNumber, customerId, customerName, customerReference, billTo,
      occurredOn, invoiceDate, total, grandTotal, lineCount)
    SELECT txnId, 1, postedAt, postedAt, 'creditNote', CONCAT('CN-', LPAD(ordinal, GREATEST(5, LENGTH(ordinal)), '0')),
      txn.warehouseId, CONCAT('return:', txnId), sourceType, sourceId,
      sourceNumber, invoiceId, number, customerId, customerName, customerReference, billTo,
      ${dateSql}, ${dateSql}, creditTotal, creditTotal, creditLineCount
    FROM (
      SELECT txnId, invoiceId, SUM(creditAmount) AS creditTotal, COUNT(*) AS creditLineCount,
        ${lastValue} + ROW_NUMBER() OVER (ORDER BY txnId) AS ordinal
      FROM ${RETURNED_LINES_SQL} GROUP BY txnId, invoiceId
    ) AS notes
    JOIN stock_txns AS txn ON txn.id = txnId
    JOIN invoices AS original ON original.id = invoiceId`);
  await trx.raw(`
    INSERT INTO invoice_lines (invoiceId, position, id, itemId, sku, description, uom, qty, unitPrice, amount, netAmount)
    SELECT txnId, ROW_NUMBER() OVER (PARTITION BY txnId ORDER BY credited.position) - 1, id, itemId, sku, description, uom,
      toQty - fromQty, ROUND(unitPrice * (100 - discountPct) * 0.01, 4), creditAmount, creditAmount
    FROM ${RETURNED_LINES_SQL}`);
  await trx('counters')
    .insert({name: 'creditNotes', value: lastValue + affectedRows})
    .onConflict('name')
    .merge();
}

export async function up(db) {
  const dateSql =
    !(await db('invoices').first('id')) && (await buildDateSql(db));
  if (dateSql) {
    await db.transaction(async trx => {
      await insertInvoices(trx, dateSql);
      await insertCreditNotes(trx, dateSql);
    });
  }
  if (await db.schema.hasTable('rollup_revenue_documents')) {
    await db.raw(
      'UPDATE invoices JOIN rollup_revenue_documents ON documentId = id SET isBooked = TRUE',
    );
    await db.schema.dropTable('rollup_revenue_documents');
  }
}
