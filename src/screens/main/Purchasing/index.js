import createBulkAction from '../../../components/lists/createBulkAction.jsx';
import homeEntries from './homeEntries.js';
import NewPurchaseOrderButton from './NewPurchaseOrderButton.jsx';
import PurchaseOrderFormScreen from './PurchaseOrderFormScreen.jsx';
import PurchaseOrderListScreen from './PurchaseOrderListScreen.jsx';
import PurchaseOrderScreen from './PurchaseOrderScreen.jsx';
import ReceiptLinesButton from './ReceiptLinesButton.jsx';
import ReceiptLinesScreen from './ReceiptLinesScreen.jsx';
import ReceiveDeliveryButton from './ReceiveDeliveryButton.jsx';
import ReceiveDeliveryScreen from './ReceiveDeliveryScreen.jsx';
import ReceiveListScreen, {
  listOpenPurchaseOrders,
} from './ReceiveListScreen.jsx';
import ReceiveOrderScreen from './ReceiveOrderScreen.jsx';
import searchKinds from './searchKinds.js';

const permission = 'purchase';

export default {
  ...homeEntries,
  searchKinds,
  screens: [
    {name: 'Receive', component: ReceiveListScreen, permission: 'receive'},
    {
      name: 'ReceiveOrder',
      component: ReceiveOrderScreen,
      permission: 'receive',
      fallbackScreen: 'Receive',
    },
    {
      name: 'ReceiveDelivery',
      component: ReceiveDeliveryScreen,
      permission: 'receive',
      fallbackScreen: 'Receive',
    },
    {
      name: 'ReceiptLines',
      component: ReceiptLinesScreen,
      permission: 'manage',
      fallbackScreen: 'PurchaseOrders',
    },
    {
      name: 'PurchaseOrders',
      component: PurchaseOrderListScreen,
      permission: 'viewPurchasing',
    },
    {
      name: 'PurchaseOrder',
      component: PurchaseOrderScreen,
      permission: 'viewPurchasing',
      fallbackScreen: 'PurchaseOrders',
    },
    {
      name: 'PurchaseOrderForm',
      component: PurchaseOrderFormScreen,
      parentScreen: 'PurchaseOrders',
      permission,
    },
  ],
  menuEntries: [
    {
      section: 'floor',
      label: 'receive:title',
      icon: 'truck-delivery-outline',
      screen: 'Receive',
      permission: 'receive',
      getCount: ({state}) => listOpenPurchaseOrders(state).length,
    },
    {
      section: 'supply',
      position: 10,
      label: 'purchasing:title',
      icon: 'clipboard-arrow-down-outline',
      screen: 'PurchaseOrders',
      permission: 'viewPurchasing',
    },
  ],
  scanTargets: [
    {
      permission: 'receive',
      getRoute: ({collection, record}) =>
        collection === 'purchaseOrders' && ['ReceiveOrder', {id: record.id}],
    },
    {
      permission: 'viewPurchasing',
      priority: 1,
      getRoute: ({collection, record}) =>
        collection === 'purchaseOrders' && ['PurchaseOrder', {id: record.id}],
    },
  ],

  PurchaseOrdersBulkActions: [
    {action: 'open', icon: 'truck-delivery-outline'},
    {action: 'close', icon: 'lock-outline'},
  ].map(entry => ({
    component: createBulkAction({
      ...entry,
      url: '/purchase-orders',
      textKey: `purchasing:bulk.${entry.action}`,
    }),
    permission,
  })),
  receiveActions: [
    {component: NewPurchaseOrderButton, permission},
    {component: ReceiveDeliveryButton, permission: 'receive'},
  ],
  purchaseOrderActions: [{component: ReceiptLinesButton, permission: 'manage'}],
};
