import NewPurchaseOrderButton from './NewPurchaseOrderButton.jsx';
import PurchaseOrderFormScreen from './PurchaseOrderFormScreen.jsx';
import PurchaseOrderListScreen from './PurchaseOrderListScreen.jsx';
import PurchaseOrderScreen from './PurchaseOrderScreen.jsx';
import ReceiveListScreen, {
  listOpenPurchaseOrders,
} from './ReceiveListScreen.jsx';
import ReceiveOrderScreen from './ReceiveOrderScreen.jsx';

const permission = 'manage';

export default {
  screens: [
    {name: 'Receive', component: ReceiveListScreen, permission: 'receive'},
    {
      name: 'ReceiveOrder',
      component: ReceiveOrderScreen,
      permission: 'receive',
      fallbackScreen: 'Receive',
    },
    {name: 'PurchaseOrders', component: PurchaseOrderListScreen, permission},
    {
      name: 'PurchaseOrder',
      component: PurchaseOrderScreen,
      permission,
      fallbackScreen: 'PurchaseOrders',
    },
    {name: 'PurchaseOrderForm', component: PurchaseOrderFormScreen, permission},
  ],
  tiles: [
    {
      label: 'receive:title',
      icon: 'truck-delivery-outline',
      screen: 'Receive',
      permission: 'receive',
      getCount: ({state}) => listOpenPurchaseOrders(state).length,
    },
  ],
  scanTargets: [
    {
      permission: 'receive',
      getRoute: ({collection, record}) =>
        collection === 'purchaseOrders' && ['ReceiveOrder', {id: record.id}],
    },
  ],
  manageEntries: [
    {
      section: 'work',
      label: 'purchasing:title',
      description: 'purchasing:description',
      icon: 'clipboard-arrow-down-outline',
      screen: 'PurchaseOrders',
      permission,
    },
  ],
  receiveActions: [{component: NewPurchaseOrderButton, permission}],
};
