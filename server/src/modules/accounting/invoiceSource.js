import {pick} from 'es-toolkit';
import {queryInChunks} from '../../database/bulk.js';
import {loadRecordsById} from '../../records/references.js';
import {invoiceRepository, SIGNED_AMOUNT_SQL} from '../invoices/repository.js';
import {customerRepository} from '../partners/repository.js';
import {loadPartnersById} from './partners.js';

const AMOUNT_SQL = `${SIGNED_AMOUNT_SQL.total} + ${SIGNED_AMOUNT_SQL.freightAmount}`;

function selectHeaders(db) {
  return db('invoices')
    .select('id', 'lineCount', {
      date: 'invoiceDate',
      partnerId: 'customerId',
      isCredit: db.raw("kind = 'creditNote'"),
      hasTax: db.raw('taxes IS NOT NULL'),
      amount: db.raw(AMOUNT_SQL),
    })
    .orderBy(['invoiceDate', 'createdAt', 'id']);
}

function buildDocument(invoice, partner) {
  const isCredit = invoice.kind === 'creditNote';
  return {
    ...pick(invoice, [
      'number',
      'discountPct',
      'freightAmount',
      'taxCodeId',
      'taxes',
    ]),
    partner,
    isCredit,
    date: invoice.invoiceDate,
    paymentDays: isCredit ? 0 : invoice.paymentDays,
    reference: invoice.creditedInvoiceNumber ?? invoice.customerReference,
    lines: invoice.lines.map(line => ({
      ...pick(line, [
        'sku',
        'qty',
        'unitPrice',
        'packQty',
        'packPrice',
        'taxCodeId',
        'netAmount',
      ]),
      name: line.description,
    })),
  };
}

export const invoiceSource = {
  partnerRepository: customerRepository,

  listDateRange: (db, {warehouseId}, {from, to}) =>
    selectHeaders(db)
      .where({warehouseId, kind: 'invoice'})
      .whereBetween('occurredOn', [from, to]),

  summarizePending: db =>
    db('invoices')
      .whereNull('exportId')
      .count({documentCount: '*'})
      .min({from: 'invoiceDate'})
      .max({to: 'invoiceDate'})
      .first({total: db.raw(`COALESCE(SUM(${AMOUNT_SQL}), 0)`)}),

  async listPending(db, through) {
    const headers = await selectHeaders(db)
      .whereNull('exportId')
      .where('invoiceDate', '<=', through);
    return {
      headers,
      markExported: exportId =>
        queryInChunks(headers.map(({id}) => id).sort(), ids =>
          db('invoices').whereIn('id', ids).update({exportId}),
        ),
    };
  },

  async loadDocuments(db, headers) {
    const partnersById = await loadPartnersById(
      db,
      customerRepository,
      headers,
    );
    const invoicesById = await loadRecordsById(
      db,
      invoiceRepository,
      headers.map(({id}) => id),
    );
    return headers.map(({id, partnerId}) =>
      buildDocument(invoicesById[id], partnersById[partnerId]),
    );
  },
};
