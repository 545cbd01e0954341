import NewPurchaseOrderButton from './NewPurchaseOrderButton.jsx';
import PurchaseOrderFormScreen from './PurchaseOrderFormScreen.jsx';
import PurchaseOrderListScreen from './PurchaseOrderListScreen.jsx';
import PurchaseOrderScreen from './PurchaseOrderScreen.jsx';

const permission = 'manage';

export default {
  screens: [
    {name: 'PurchaseOrders', component: PurchaseOrderListScreen, permission},
    {
      name: 'PurchaseOrder',
      component: PurchaseOrderScreen,
      permission,
      fallbackScreen: 'PurchaseOrders',
    },
    {name: 'PurchaseOrderForm', component: PurchaseOrderFormScreen, permission},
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
