import {getDateInZone} from '@aisleworks/domain/common/dates.js';
import {chunk, groupBy, keyBy, uniq} from 'es-toolkit';
import {listEscapedTexts} from '../../../csv/formulaEscaping.js';
import {applyDateRange} from '../../../records/filters.js';
import {
  listReceiptHeaders,
  selectReceiptLines,
} from '../../ledger/queries/receipts.js';
import {
  customerRepository,
  supplierRepository,
} from '../../partners/repository.js';

const DOCUMENTS_PER_QUERY = 50;

const SHIPMENT_ORDER = ['shippedAt', 'sales_orders.id'];
const LINE_VALUE_SQL =
  'CAST(qtyPicked * COALESCE(packPrice, unitPrice) AS DECIMAL(45, 20)) / COALESCE(packQty, 1)';

function listShipments(db, scope, dateRange) {
  return db('sales_orders')
    .select(
      'sales_orders.id',
      'number',
      'discountPct',
      'freightAmount',
      'paymentDays',
      'sales_orders.taxCodeId',
      'taxRates',
      {
        reference: 'customerReference',
        partnerId: 'customerId',
        occurredAt: 'shippedAt',
      },
      db.raw(
        `COUNT(*) + (freightAmount > 0) AS lineCount,
          CAST(SUM(${LINE_VALUE_SQL}) AS CHAR) AS value, COALESCE(priorValue, '0') AS priorValue`,
      ),
    )
    .where({warehouseId: scope.warehouseId, status: 'shipped'})
    .modify(applyDateRange, 'shippedAt', dateRange, scope.timeZone)
    .join('sales_order_lines', 'orderId', 'sales_orders.id')
    .where('qtyPicked', '>', 0)
    .groupBy(SHIPMENT_ORDER)
    .orderBy(SHIPMENT_ORDER);
}

const SOURCES = {
  shipments: {
    listHeaders: listShipments,
    partnerRepository: customerRepository,
    selectLines: (db, ids) =>
      db('sales_order_lines')
        .select('itemId', 'unitPrice', 'taxCodeId', 'position', {
          value: db.raw(`CAST(${LINE_VALUE_SQL} AS CHAR)`),
          documentId: 'orderId',
          qty: 'qtyPicked',
        })
        .whereIn('orderId', ids)
        .where('qtyPicked', '>', 0),
  },
  receipts: {
    listHeaders: listReceiptHeaders,
    partnerRepository: supplierRepository,
    selectLines: selectReceiptLines,
  },
};

/** Returns the invoices or bills of `source` in the date range, oldest first, without their lines. */
export async function listDocuments(db, {source}, scope, dateRange) {
  return SOURCES[source].listHeaders(db, scope, dateRange);
}

/** Returns the partner names of `documents` that their files escape. */
export async function findEscapedNames(db, {source}, documents) {
  const partners = await SOURCES[source].partnerRepository.findByIds(
    db,
    uniq(documents.map(({partnerId}) => partnerId)),
  );
  return listEscapedTexts(partners.map(({name}) => name).sort());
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
        {
          ...document,
          date: getDateInZone(document.occurredAt, options.timeZone),
          taxRates: JSON.parse(document.taxRates ?? null),
          partner: partnersById[document.partnerId],
          lines: linesByDocumentId[document.id],
        },
        options,
      );
    }
  }
}
