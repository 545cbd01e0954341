import {getDateInZone, splitDateRange} from '@aisleworks/domain/dates.js';
import {extendRecord} from '@aisleworks/domain/extendRecord.js';
import {chunk, groupBy, keyBy} from 'es-toolkit';
import {applyDateRange} from '../../records/filters.js';
import {
  customerRepository,
  supplierRepository,
} from '../partners/repository.js';

const DOCUMENTS_PER_QUERY = 50;
const CONCURRENT_QUERY_COUNT = 3;

const SHIPMENT_ORDER = ['shippedAt', 'sales_orders.id'];
const SHIPPED_VALUE_SQL = 'CAST(SUM(qtyPicked * unitPrice) AS CHAR)';

function listShipments(db, scope, dateRange) {
  const selectOrders = (...columns) =>
    db('sales_orders')
      .select(...columns)
      .where({warehouseId: scope.warehouseId, status: 'shipped'})
      .modify(applyDateRange, 'shippedAt', dateRange, scope.timeZone);
  // Pairs each backorder with every earlier order of its chain.
  const ancestors = db.raw(
    `? UNION ALL SELECT invoiceId, backorderOfId
     FROM ancestors JOIN sales_orders ON id = ancestorId WHERE backorderOfId IS NOT NULL`,
    [
      selectOrders({invoiceId: 'id', ancestorId: 'backorderOfId'}).whereNotNull(
        'backorderOfId',
      ),
    ],
  );
  return selectOrders(
    'sales_orders.id',
    'number',
    'discountPct',
    {
      reference: 'customerReference',
      partnerId: 'customerId',
      postedAt: 'shippedAt',
    },
    db.raw(
      `COUNT(*) AS lineCount, ${SHIPPED_VALUE_SQL} AS value, COALESCE(priorValue, '0') AS priorValue`,
    ),
  )
    .withRecursive('ancestors', ancestors)
    .joinRaw(
      `LEFT JOIN (
         SELECT invoiceId, ${SHIPPED_VALUE_SQL} AS priorValue
         FROM ancestors JOIN sales_order_lines ON orderId = ancestorId GROUP BY invoiceId
       ) AS prior_values ON invoiceId = sales_orders.id`,
    )
    .join('sales_order_lines', 'orderId', 'sales_orders.id')
    .where('qtyPicked', '>', 0)
    .groupBy(SHIPMENT_ORDER)
    .orderBy(SHIPMENT_ORDER);
}

function listReceipts(db, scope, dateRange) {
  const restrictDates = query =>
    applyDateRange(query, 'postedAt', dateRange, scope.timeZone);
  const orderIds = db('stock_txns')
    .select('refId')
    .where({warehouseId: scope.warehouseId, status: 'posted', type: 'receipt'})
    .modify(restrictDates);
  // A reversed receipt keeps its ordinal, so that the numbers of later bills never change.
  const receipts = db.raw(
    `(SELECT id, refId, postedAt, reversedById, lineCount, value,
        ROW_NUMBER() OVER earlier AS ordinal,
        SUM(IF(reversedById IS NULL, value, 0)) OVER earlier - value AS priorValue
      FROM (
        SELECT txnId, MIN(id) AS firstEntryId, COUNT(DISTINCT refLineId) AS lineCount, SUM(qty * unitCost) AS value
        FROM ledger_entries WHERE type = 'receipt' AND refId IN ? GROUP BY txnId
      ) AS sums JOIN stock_txns ON id = txnId
      WINDOW earlier AS (PARTITION BY refId ORDER BY firstEntryId)) AS receipt`,
    [orderIds],
  );
  return db
    .select(
      db.raw(
        `receipt.id, CONCAT(number, '-R', ordinal) AS number, number AS reference, supplierId AS partnerId,
         postedAt, 0 AS discountPct, lineCount, CAST(value AS CHAR) AS value, CAST(priorValue AS CHAR) AS priorValue`,
      ),
    )
    .from(receipts)
    .join('purchase_orders', 'purchase_orders.id', 'refId')
    .whereNull('reversedById')
    .modify(restrictDates)
    .orderBy(['postedAt', 'refId', 'ordinal']);
}

const SOURCES = {
  shipments: {
    listHeaders: listShipments,
    partnerRepository: customerRepository,
    selectLines: (db, ids) =>
      db('sales_order_lines')
        .select('itemId', 'unitPrice', 'position', {
          documentId: 'orderId',
          qty: 'qtyPicked',
        })
        .whereIn('orderId', ids)
        .where('qtyPicked', '>', 0),
  },
  receipts: {
    listHeaders: listReceipts,
    partnerRepository: supplierRepository,
    selectLines: (db, ids) =>
      db('ledger_entries')
        .select('itemId', {documentId: 'txnId', unitPrice: 'unitCost'})
        .sum({qty: 'qty'})
        .min({position: 'id'})
        .whereIn('txnId', ids)
        .groupBy('txnId', 'refLineId', 'itemId', 'unitCost'),
  },
};

/** Returns the invoices or bills of `source` in the date range, oldest first, without their lines. */
export async function listDocuments(db, {source}, scope, dateRange) {
  // MySQL runs a statement on one core. No document depends on the range in which it is listed.
  const parts = await Promise.all(
    splitDateRange(dateRange, CONCURRENT_QUERY_COUNT).map(part =>
      SOURCES[source].listHeaders(db, scope, part),
    ),
  );
  return parts.flat();
}

export async function* generateAccountingRows(db, format, documents, options) {
  const {partnerRepository, selectLines} = SOURCES[format.source];
  for (const part of chunk(documents, DOCUMENTS_PER_QUERY)) {
    const lines = await db
      .select('line.*', 'sku', 'name')
      .from(
        selectLines(
          db,
          part.map(({id}) => id),
        ).as('line'),
      )
      .join('items', 'items.id', 'itemId')
      .orderBy('position');
    const linesByDocumentId = groupBy(lines, line => line.documentId);
    const partnersById = keyBy(
      await partnerRepository.findByIds(
        db,
        part.map(({partnerId}) => partnerId),
      ),
      partner => partner.id,
    );
    for (const document of part) {
      yield* format.buildRows(
        extendRecord(document, {
          date: getDateInZone(document.postedAt, options.timeZone),
          partner: partnersById[document.partnerId],
          lines: linesByDocumentId[document.id],
        }),
        options,
      );
    }
  }
}
