import {formatDate} from '@aisleworks/domain/common/format.js';
import {summarizeAmounts} from '@aisleworks/domain/features/sales/totals.js';
import {
  buildBillingAddresses,
  buildPaymentDetail,
  buildPricedLines,
} from './content.js';

const TITLES = {invoice: 'Invoice', creditNote: 'Credit note'};

export function buildInvoiceDocument(context, invoice) {
  const {kind, invoiceDate, occurredOn, periodStart, periodEnd} = invoice;
  const lines = invoice.lines.map(line => ({
    ...line,
    itemName: line.description,
  }));
  const {tables, totals} = buildPricedLines(
    context,
    invoice,
    summarizeAmounts({...invoice, lines}),
  );
  const [, grandTotal] = totals.pop();
  return {
    title: TITLES[kind],
    addresses: buildBillingAddresses(invoice),
    details: [
      ['Date', formatDate(invoiceDate)],
      [
        kind === 'invoice' ? 'Supplied' : 'Returned',
        occurredOn !== invoiceDate && formatDate(occurredOn),
      ],
      ['Due date', formatDate(invoice.dueDate)],
      buildPaymentDetail(invoice),
      ['For invoice', invoice.creditedInvoiceNumber],
      ['Period from', formatDate(periodStart)],
      ['Period to', formatDate(periodEnd)],
      ['Our reference', invoice.sourceNumber],
      ['Your reference', invoice.customerReference],
    ],
    tables,
    totals: [
      ...totals,
      [kind === 'invoice' ? 'Total due' : 'Total credit', grandTotal],
    ],
    note: invoice.note,
  };
}
