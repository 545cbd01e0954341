import ReceiveListScreen, {
  listOpenPurchaseOrders,
} from './ReceiveListScreen.jsx';
import ReceiveOrderScreen from './ReceiveOrderScreen.jsx';

const permission = 'receive';

export default {
  screens: [
    {name: 'Receive', component: ReceiveListScreen, permission},
    {
      name: 'ReceiveOrder',
      component: ReceiveOrderScreen,
      permission,
      fallbackScreen: 'Receive',
    },
  ],
  tiles: [
    {
      label: 'receive:title',
      icon: 'truck-delivery-outline',
      screen: 'Receive',
      permission,
      getCount: ({state}) => listOpenPurchaseOrders(state).length,
    },
  ],
  scanTargets: [
    {
      permission,
      getRoute: ({collection, record}) =>
        collection === 'purchaseOrders' && ['ReceiveOrder', {id: record.id}],
    },
  ],
};
