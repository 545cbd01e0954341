import {
  INVOICE_AMOUNT_FIELDS,
  invoiceRecord,
} from '@aisleworks/domain/features/invoices/invoices.js';
import {groupBy, mapValues} from 'es-toolkit';
import Repository from '../../records/Repository.js';

/** In a list's order and totals, a credit note is negative. */
export const SIGNED_AMOUNT_SQL = Object.fromEntries(
  INVOICE_AMOUNT_FIELDS.map(field => [
    field,
    `IF(kind = 'creditNote', -${field}, ${field})`,
  ]),
);

export const invoiceRepository = new Repository(invoiceRecord, {
  derivedColumns: {lineCount: invoice => invoice.lines.length},
  children: {lines: {table: 'invoice_lines', parentColumn: 'invoiceId'}},
  searchColumns: [
    'number',
    'sourceNumber',
    'customerName',
    'customerReference',
  ],
  sorts: {
    number: {},
    customerName: {},
    invoiceDate: {},
    dueDate: {isNullable: true},
    createdAt: {},
    ...mapValues(SIGNED_AMOUNT_SQL, sql => ({sql})),
  },
  sums: SIGNED_AMOUNT_SQL,
});

/** Returns the credit notes of `invoices`, by invoice id. */
export async function findCreditNotesByInvoiceId(db, invoices) {
  return groupBy(
    await invoiceRepository.findByColumn(
      db,
      'creditedInvoiceId',
      invoices.map(({id}) => id),
    ),
    note => note.creditedInvoiceId,
  );
}
