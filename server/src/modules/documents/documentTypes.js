import {z} from 'zod';
import {pickBatchRepository} from '../fulfilment/repository.js';
import {invoiceRepository} from '../invoices/repository.js';
import {
  customerRepository,
  supplierRepository,
} from '../partners/repository.js';
import {purchaseOrderRepository} from '../purchasing/repository.js';
import {openPurchaseOrder} from '../purchasing/service.js';
import {
  rentalBookingRepository,
  rentalCheckoutRepository,
} from '../rentals/repository.js';
import {salesOrderRepository} from '../sales/orders/repository.js';
import {quoteRepository} from '../sales/quotes/repository.js';
import {sendQuote} from '../sales/quotes/service.js';
import {transferOrderRepository} from '../transfers/repository.js';
import {buildBatchSheet} from './batchSheet.js';
import {buildDeliveryNote} from './deliveryNote.js';
import {buildHandoverNote} from './handoverNote.js';
import {buildInvoiceDocument} from './invoice.js';
import {buildPackingSlip} from './packingSlip.js';
import {buildPickList} from './pickList.js';
import {
  buildOrderConfirmation,
  buildPurchaseOrderDocument,
  buildQuoteDocument,
} from './pricedDocuments.js';
import {buildRentalAgreement} from './rentalAgreement.js';

// A PDF is not redacted, so each `permission` must cover the prices or costs that it prints.
export const DOCUMENT_TYPES = {
  quote: {
    label: 'quote',
    path: '/quotes/:id/pdf',
    permission: 'sell',
    repository: quoteRepository,
    queryShape: {revision: z.coerce.number().int().positive().optional()},
    buildContent: buildQuoteDocument,
    email: {
      path: '/quotes/:id/email',
      partnerRepository: customerRepository,
      partnerField: 'customerId',
      issueDraft: sendQuote,
    },
  },
  purchaseOrder: {
    label: 'purchase order',
    path: '/purchase-orders/:id/pdf',
    permission: 'purchase',
    repository: purchaseOrderRepository,
    buildContent: buildPurchaseOrderDocument,
    email: {
      path: '/purchase-orders/:id/email',
      partnerRepository: supplierRepository,
      partnerField: 'supplierId',
      issueDraft: openPurchaseOrder,
    },
  },
  orderConfirmation: {
    label: 'order confirmation',
    path: '/sales-orders/:id/pdf',
    permission: 'sell',
    repository: salesOrderRepository,
    buildContent: buildOrderConfirmation,
    email: {
      path: '/sales-orders/:id/email',
      partnerRepository: customerRepository,
      partnerField: 'customerId',
    },
  },
  invoice: {
    label: 'invoice or credit note',
    path: '/invoices/:id/pdf',
    permission: 'sell',
    repository: invoiceRepository,
    buildContent: buildInvoiceDocument,
    email: {
      path: '/invoices/:id/email',
      partnerRepository: customerRepository,
      partnerField: 'customerId',
    },
  },
  pickList: {
    label: 'pick list',
    path: '/sales-orders/:id/pick-list',
    permission: 'viewSalesOrders',
    repository: salesOrderRepository,
    buildContent: buildPickList,
  },
  batchSheet: {
    label: 'batch sheet',
    path: '/pick-batches/:id/pdf',
    permission: 'fulfil',
    repository: pickBatchRepository,
    buildContent: buildBatchSheet,
  },
  packingSlip: {
    label: 'packing slip',
    path: '/sales-orders/:id/packing-slip',
    permission: 'viewSalesOrders',
    repository: salesOrderRepository,
    buildContent: buildPackingSlip,
  },
  deliveryNote: {
    label: 'delivery note',
    path: '/transfer-orders/:id/pdf',
    permission: 'transfer',
    repository: transferOrderRepository,
    buildContent: buildDeliveryNote,
  },
  rentalAgreement: {
    label: 'rental agreement',
    path: '/rental-bookings/:id/pdf',
    permission: 'rent',
    repository: rentalBookingRepository,
    buildContent: buildRentalAgreement,
  },
  handoverNote: {
    label: 'hand-over note',
    path: '/rental-checkouts/:id/pdf',
    permission: 'rent',
    repository: rentalCheckoutRepository,
    buildContent: buildHandoverNote,
  },
};
