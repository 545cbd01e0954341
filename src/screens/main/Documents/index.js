import {
  PACKING_SLIP_STATUSES,
  PICK_LIST_STATUSES,
} from '@aisleworks/domain/features/documents/documents.js';
import {SALES_ORDER_STATUSES} from '@aisleworks/domain/features/sales/salesOrders.js';
import {
  ConfirmationEmailButton,
  createOrderPdfButton,
  PurchaseOrderActions,
  QuoteActions,
} from './DocumentActions.jsx';
import {createDocumentTarget} from './scanTargets.js';

const RECORD_SCREENS = [
  {collection: 'quotes', screen: 'Quote', permission: 'sell'},
  {collection: 'salesOrders', screen: 'SalesOrder', permission: 'sell'},
  {collection: 'purchaseOrders', screen: 'PurchaseOrder', permission: 'manage'},
  {collection: 'workOrders', screen: 'WorkOrder', permission: 'produce'},
];

const confirmation = {
  component: createOrderPdfButton('confirmation', 'pdf', SALES_ORDER_STATUSES),
  permission: 'sell',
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
  quoteActions: [{component: QuoteActions, permission: 'sell'}],
  salesOrderActions: [
    confirmation,
    {component: ConfirmationEmailButton, permission: 'sell'},
    pickList,
    packingSlip,
  ],
  purchaseOrderActions: [
    {component: PurchaseOrderActions, permission: 'manage'},
  ],
  pickActions: [pickList],
  shipActions: [packingSlip],
  scanTargets: RECORD_SCREENS.map(entry =>
    createDocumentTarget({
      ...entry,
      priority: -2,
    }),
  ),
};
