import {hasOtherWarehouses} from '@aisleworks/domain/features/company/featureUsage.js';
import {createOrderSearchKind} from '../../../utils/orderSearchKind.js';
import createTransferScreen from './createTransferScreen.jsx';
import IncomingTransfersButton from './IncomingTransfersButton.jsx';
import ReceiveTransfer from './ReceiveTransfer.jsx';
import SendTransfer from './SendTransfer.jsx';
import TransferOrderFormScreen from './TransferOrderFormScreen.jsx';
import TransferOrderListScreen from './TransferOrderListScreen.jsx';
import TransferOrderScreen from './TransferOrderScreen.jsx';
import {
  getTransferRoute,
  hasFloorWork,
  listOpenTransfers,
  TRANSFER_ICON,
} from './transferWork.js';
import TransferWorkScreen from './TransferWorkScreen.jsx';

const permission = 'transfer';

/** Only managers' devices hold the other warehouses, so operators see transfers once their warehouse has one. */
const isVisible = state =>
  hasOtherWarehouses(state) || state.hasRecords('transferOrders');

export default {
  screens: [
    {name: 'Transfers', component: TransferWorkScreen, permission},
    {
      name: 'SendTransfer',
      component: createTransferScreen(SendTransfer),
      fallbackScreen: 'Transfers',
      permission,
    },
    {
      name: 'ReceiveTransfer',
      component: createTransferScreen(ReceiveTransfer),
      fallbackScreen: 'Transfers',
      permission,
    },
    {
      name: 'TransferOrders',
      component: TransferOrderListScreen,
      permission: 'viewPurchasing',
    },
    {
      name: 'TransferOrder',
      component: TransferOrderScreen,
      fallbackScreen: 'Transfers',
      parentScreen: 'TransferOrders',
      permission: 'viewTransfers',
    },
    {
      name: 'TransferOrderForm',
      component: TransferOrderFormScreen,
      parentScreen: 'TransferOrders',
      permission: 'manage',
    },
  ],
  menuEntries: [
    {
      section: 'floor',
      label: 'transfers:work.title',
      icon: TRANSFER_ICON,
      screen: 'Transfers',
      permission,
      isVisible,
      getCount: ({state}) =>
        listOpenTransfers(state).filter(order => hasFloorWork(state, order))
          .length,
    },
    {
      section: 'supply',
      position: 15,
      label: 'transfers:title',
      icon: TRANSFER_ICON,
      screen: 'TransferOrders',
      permission: 'viewPurchasing',
      isWideOnly: true,
      isVisible,
    },
  ],
  receiveActions: [{component: IncomingTransfersButton, permission}],
  scanTargets: [
    {
      permission,
      acceptsRemote: true,
      getRoute: ({collection, record}, state) =>
        collection === 'transferOrders' && getTransferRoute(state, record),
    },
  ],
  searchKinds: [
    createOrderSearchKind({
      kind: 'transferOrders',
      position: 55,
      icon: TRANSFER_ICON,
      permission: 'viewTransfers',
      screen: 'TransferOrder',
      screenPermission: 'viewPurchasing',
      detailField: 'toWarehouseName',
    }),
  ],
};
