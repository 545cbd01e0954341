import {
  PACKING_SLIP_STATUSES,
  PICK_LIST_STATUSES,
} from '@aisleworks/domain/features/documents/documents.js';
import {OPEN_PURCHASE_ORDER_STATUSES} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {OPEN_QUOTE_STATUSES} from '@aisleworks/domain/features/sales/quotes.js';
import {SALES_ORDER_STATUSES} from '@aisleworks/domain/features/sales/salesOrders.js';
import {without} from 'es-toolkit';
import createBulkEmailButton from './createBulkEmailButton.jsx';
import createBulkPrintButton from './createBulkPrintButton.jsx';
import {
  ConfirmationEmailButton,
  createOrderPdfButton,
  PurchaseOrderActions,
  QuoteActions,
} from './DocumentActions.jsx';
import {createDocumentTarget} from './scanTargets.js';

const RECORD_SCREENS = [
  {collection: 'quotes', screen: 'Quote', permission: 'viewSales'},
  {collection: 'salesOrders', screen: 'SalesOrder', permission: 'viewSales'},
  {
    collection: 'purchaseOrders',
    screen: 'PurchaseOrder',
    permission: 'viewPurchasing',
  },
  {collection: 'invoices', screen: 'Invoice', permission: 'viewSales'},
  {collection: 'workOrders', screen: 'WorkOrder', permission: 'viewProduction'},
];

const confirmation = {
  component: createOrderPdfButton('confirmation', 'pdf', SALES_ORDER_STATUSES),
  permission: 'viewSales',
};
const pickList = {
  component: createOrderPdfButton('pickList', 'pick-list', PICK_LIST_STATUSES),
  permission: 'viewSalesOrders',
};
const packingSlip = {
  component: createOrderPdfButton(
    'packingSlip',
    'packing-slip',
    PACKING_SLIP_STATUSES,
  ),
  permission: 'viewSalesOrders',
};

export default {
  quoteActions: [{component: QuoteActions, permission: 'viewSales'}],
  salesOrderActions: [
    confirmation,
    {component: ConfirmationEmailButton, permission: 'sell'},
    pickList,
    packingSlip,
  ],
  purchaseOrderActions: [
    {component: PurchaseOrderActions, permission: 'viewPurchasing'},
  ],
  QuotesBulkActions: [
    createBulkPrintButton('/quotes', {pdf: 'quotes'}),
    createBulkEmailButton('/quotes', 'quote', OPEN_QUOTE_STATUSES),
  ].map(component => ({component, permission: 'sell'})),
  SalesOrdersBulkActions: [
    createBulkPrintButton('/sales-orders', {
      pdf: 'confirmations',
      'pick-list': 'pickLists',
      'packing-slip': 'packingSlips',
    }),
    createBulkEmailButton(
      '/sales-orders',
      'orderConfirmation',
      without(SALES_ORDER_STATUSES, 'cancelled'),
    ),
  ].map(component => ({component, permission: 'sell'})),
  PurchaseOrdersBulkActions: [
    createBulkPrintButton('/purchase-orders', {pdf: 'purchaseOrders'}),
    createBulkEmailButton('/purchase-orders', 'purchaseOrder', [
      'draft',
      ...OPEN_PURCHASE_ORDER_STATUSES,
    ]),
  ].map(component => ({component, permission: 'purchase'})),
  pickActions: [pickList],
  shipActions: [packingSlip],
  scanTargets: RECORD_SCREENS.map(entry =>
    createDocumentTarget({
      ...entry,
      priority: -2,
    }),
  ),
};
