import {createOrderSearchKind} from '../../../utils/orderSearchKind.js';

export default [
  createOrderSearchKind({
    kind: 'purchaseOrders',
    position: 50,
    icon: 'clipboard-arrow-down-outline',
    permission: 'viewPurchaseOrders',
    screen: 'PurchaseOrder',
    screenPermission: 'viewPurchasing',
    detailField: 'supplierName',
  }),
];
