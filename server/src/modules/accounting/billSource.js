// A bill is a receipt as corrected, and a supplier credit is a return. `exported_bills` holds the amounts that were
// exported, so that a later correction, reversal or change of freight becomes an adjustment for the difference.
import {calculateTotals} from '@aisleworks/domain/features/sales/totals.js';
import {groupBy, partition, pick, sortBy} from 'es-toolkit';
import {insertRows} from '../../database/bulk.js';
import {listReceiptHeaders, selectBillLines} from '../ledger/queries/bills.js';
import {supplierRepository} from '../partners/repository.js';
import {loadBookingDates} from '../rollups/closedPeriods.js';
import {summarizePendingBills} from './billSummaries.js';
import {loadPartnersById} from './partners.js';
import {
  completeHeader,
  listPendingBills,
  selectChangedOrders,
} from './pendingBills.js';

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

export const billSource = {
  partnerRepository: supplierRepository,

  async listDateRange(db, scope, dateRange) {
    const getDate = await loadBookingDates(db);
    return (await listReceiptHeaders(db, scope, dateRange)).map(row =>
      completeHeader(row, getDate),
    );
  },

  summarizePending: summarizePendingBills,

  async listPending(db, through) {
    const orders = await selectChangedOrders(db);
    const [headers, laterHeaders] = partition(
      await listPendingBills(db, orders),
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
