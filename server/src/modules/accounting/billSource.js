// A bill is a receipt as corrected, and a supplier credit is a return. `exported_bills` holds the amounts that were
// exported, so that a later correction, reversal or change of freight becomes an adjustment for the difference.
import {
  addDecimals,
  roundIncrement,
  subtractDecimals,
  sumDecimals,
} from '@aisleworks/domain/common/decimal.js';
import {calculateTotals} from '@aisleworks/domain/features/sales/totals.js';
import {groupBy, keyBy, partition, pick, sortBy} from 'es-toolkit';
import {insertRows, queryInChunks, selectByKeys} from '../../database/bulk.js';
import {
  BILL_TYPES,
  listReceiptHeaders,
  selectBillHeaders,
  selectBillLines,
} from '../ledger/queries/bills.js';
import {supplierRepository} from '../partners/repository.js';
import {loadBookingDates} from '../rollups/closedPeriods.js';
import {loadPartnersById} from './partners.js';

const ORDERS_PER_QUERY = 500;

function completeHeader(row, getDate) {
  const isCredit = row.type === 'return';
  const amount = row.isVoid
    ? 0
    : addDecimals(roundIncrement(row.priorValue, row.value), row.freightAmount);
  return {
    ...row,
    isCredit,
    date: getDate(row),
    amount: isCredit ? subtractDecimals(0, amount) : amount,
    revision: 0,
  };
}

/** Returns what is left to export of `header` after `exportedRows`: itself, an adjustment, or nothing. */
function listPendingHeaders(header, exportedRows, changeDate) {
  if (!exportedRows) {
    return header.isVoid ? [] : [header];
  }
  const amount = subtractDecimals(
    header.amount,
    sumDecimals(exportedRows, row => row.amount),
  );
  const revision = exportedRows.length;
  return amount === 0
    ? []
    : [
        {
          ...header,
          amount,
          revision,
          // An order can get another supplier once its receipts are reversed.
          partnerId: exportedRows[0].partnerId,
          isCredit: amount < 0,
          date: changeDate,
          lineCount: 1,
        },
      ];
}

function buildAdjustment({number, revision, amount, isVoid}) {
  const netAmount = Math.abs(amount);
  return {
    number: `${number}-A${revision}`,
    freightAmount: 0,
    lines: [
      {
        name: `${isVoid ? 'Reversal' : 'Correction'} of ${number}`,
        qty: 1,
        unitPrice: netAmount,
        netAmount,
      },
    ],
  };
}

async function listLines(db, headers) {
  const lineLists = [];
  for (const [type, group] of Object.entries(
    groupBy(headers, header => header.type),
  )) {
    lineLists.push(
      await db
        .select('line.*', 'sku', 'name')
        .from(
          selectBillLines(
            db,
            type,
            group.map(({id}) => id),
          ).as('line'),
        )
        .join('items', 'items.id', 'itemId')
        .orderBy('position'),
    );
  }
  return lineLists.flat();
}

/** Whatever changes a bill also saves its order, so only orders with an unexported version are read. */
function listChangedOrders(db) {
  return db('purchase_orders')
    .leftJoin('exported_purchase_orders', 'orderId', 'id')
    .select('id', 'version', 'warehouseId', {
      occurredAt: 'updatedAt',
      postedAt: 'updatedAt',
    })
    .whereRaw('NOT (exportedVersion <=> version)');
}

async function listBillRows(db, orderIds) {
  const rowLists = [];
  for (const type of BILL_TYPES) {
    rowLists.push(
      await queryInChunks(
        orderIds,
        ids => selectBillHeaders(db, type, ids),
        ORDERS_PER_QUERY,
      ),
    );
  }
  return rowLists.flat();
}

export const billSource = {
  partnerRepository: supplierRepository,

  async listDateRange(db, scope, dateRange) {
    const getDate = await loadBookingDates(db);
    return (await listReceiptHeaders(db, scope, dateRange)).map(row =>
      completeHeader(row, getDate),
    );
  },

  async listPending(db, through) {
    const getDate = await loadBookingDates(db);
    const orders = await listChangedOrders(db);
    const ordersById = keyBy(orders, ({id}) => id);
    const rows = await listBillRows(db, Object.keys(ordersById));
    const exportedByTxnId = groupBy(
      await selectByKeys(
        db,
        'SELECT txnId, partnerId, amount FROM exported_bills WHERE txnId IN (?)',
        rows.map(({id}) => id),
      ),
      row => row.txnId,
    );
    const [headers, laterHeaders] = partition(
      rows.flatMap(row =>
        listPendingHeaders(
          completeHeader(row, getDate),
          exportedByTxnId[row.id],
          getDate(ordersById[row.orderId]),
        ),
      ),
      header => header.date <= through,
    );
    const unfinishedIds = new Set(laterHeaders.map(header => header.orderId));
    return {
      headers: sortBy(headers, ['date']),
      async markExported(exportId) {
        await insertRows(
          db,
          'exported_bills',
          headers.map(({id, partnerId, revision, amount}) => ({
            txnId: id,
            partnerId,
            revision,
            exportId,
            amount,
          })),
        );
        await insertRows(
          db,
          'exported_purchase_orders',
          orders
            .filter(({id}) => !unfinishedIds.has(id))
            .map(({id, version}) => ({orderId: id, exportedVersion: version})),
          ['exportedVersion'],
        );
      },
    };
  },

  async loadDocuments(db, headers) {
    const partnersById = await loadPartnersById(
      db,
      supplierRepository,
      headers,
    );
    const linesById = groupBy(
      await listLines(db, headers),
      line => line.documentId,
    );
    return headers.map(header => ({
      ...pick(header, [
        'number',
        'reference',
        'date',
        'isCredit',
        'freightAmount',
      ]),
      partner: partnersById[header.partnerId],
      paymentDays: header.isCredit ? 0 : header.paymentDays,
      discountPct: 0,
      taxes: [],
      ...(header.revision > 0
        ? buildAdjustment(header)
        : {
            lines: calculateTotals({...header, lines: linesById[header.id]})
              .lines,
          }),
    }));
  },
};
