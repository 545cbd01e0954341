import {formatDate} from '@aisleworks/domain/common/format.js';
import {
  customerRepository,
  supplierRepository,
} from '../partners/repository.js';
import {getQuoteRevision} from '../sales/quotes/repository.js';
import {
  buildAddress,
  buildBillingAddresses,
  buildPaymentDetail,
  buildPricedLines,
  formatWarehouseDate,
} from './content.js';

/** Statuses that the reader must know of, because the document is not a live order. */
const PRINTED_STATUSES = {cancelled: 'Cancelled', closed: 'Closed'};

async function buildCustomerAddresses(db, {customerId, customerName, shipTo}) {
  // The customer of an earlier quote revision may have been deleted.
  const [customer] = await customerRepository.findByIds(db, [customerId]);
  return buildBillingAddresses({
    customerName,
    billTo: customer?.address,
    shipTo,
  });
}

export async function buildQuoteDocument(
  context,
  currentQuote,
  {revision} = {},
) {
  const quote = await getQuoteRevision(context.db, currentQuote, revision);
  const isSuperseded = quote.revision < quote.currentRevision;
  return {
    title: 'Quotation',
    addresses: await buildCustomerAddresses(context.db, quote),
    details: [
      ['Date', formatWarehouseDate(context, quote.createdAt)],
      ['Revision', String(quote.revision)],
      ['Replaced by', isSuperseded && `Revision ${quote.currentRevision}`],
      ['Valid until', formatDate(quote.validUntil)],
      ['Your reference', quote.customerReference],
      buildPaymentDetail(quote),
      ['Prepared by', quote.userName],
    ],
    ...buildPricedLines(context, quote),
    note: quote.note,
  };
}

export async function buildOrderConfirmation(context, order) {
  return {
    title: 'Order confirmation',
    addresses: await buildCustomerAddresses(context.db, order),
    details: [
      ['Status', PRINTED_STATUSES[order.status]],
      ['Order date', formatWarehouseDate(context, order.createdAt)],
      ['Due date', formatDate(order.dueDate)],
      ['Your reference', order.customerReference],
      buildPaymentDetail(order),
    ],
    ...buildPricedLines(context, order),
    note: order.note,
  };
}

export async function buildPurchaseOrderDocument(context, order) {
  const {name, address} = await supplierRepository.getById(
    context.db,
    order.supplierId,
  );

  return {
    title: 'Purchase order',
    addresses: [
      buildAddress('Supplier', name, address),
      buildAddress(
        'Deliver to',
        context.warehouse.name,
        context.warehouse.address,
      ),
    ],
    details: [
      ['Status', PRINTED_STATUSES[order.status]],
      ['Order date', formatWarehouseDate(context, order.createdAt)],
      buildPaymentDetail(order),
    ],
    ...buildPricedLines(context, order),
    note: order.note,
  };
}
