import {partition} from 'es-toolkit';
import {creditReturns} from './creditNotes.js';
import {invoiceShippedOrders} from './service.js';
import {omitTakenNumbers} from './storeInvoices.js';

/** See deferral.js. Issues the invoices of shipments and the credit notes of customer returns. */
export const ORDER_ISSUER = {
  types: ['shipment', 'return'],
  listItemLines: ({order}) => order.lines,
  async issueDocuments(trx, sources) {
    const [shipments, returns] = partition(
      await omitTakenNumbers(trx, sources),
      ({transaction}) => transaction.type === 'shipment',
    );
    await invoiceShippedOrders(trx, shipments);
    await creditReturns(trx, returns);
  },
};
