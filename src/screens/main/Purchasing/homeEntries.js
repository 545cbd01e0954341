import {
  getNextDueDate,
  OPEN_PURCHASE_ORDER_STATUSES,
} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {listOrderColumns} from '../../../components/panels/listOrderColumns.js';
import {sortByDueDate} from '../../../utils/sortByDueDate.js';
import {listOpenPurchaseOrders} from './ReceiveListScreen.jsx';

/** The deliveries lead to Receive, or for those who do not receive to the purchase orders. */
const VARIANTS = [
  {screen: 'Receive', permission: 'receive'},
  {
    screen: 'PurchaseOrders',
    permission: 'viewPurchasing',
    excludedPermission: 'receive',
  },
];

function listDeliveries(state) {
  return listOpenPurchaseOrders(state).map(order => ({
    ...order,
    dueDate: getNextDueDate(order),
  }));
}

const FIGURES = [
  {
    label: 'home:figures.deliveriesDue',
    getCount: ({state, today}) =>
      listDeliveries(state).filter(({dueDate}) => dueDate === today).length,
  },
  {
    label: 'home:figures.lateDeliveries',
    getCount: ({state, today}) =>
      listDeliveries(state).filter(({dueDate}) => dueDate < today).length,
  },
];

export default {
  homeActions: [
    {
      label: 'purchasing:new',
      icon: 'plus',
      screen: 'PurchaseOrderForm',
      isSecondary: true,
      permission: 'purchase',
    },
  ],
  homeFigures: VARIANTS.flatMap(variant =>
    FIGURES.map(figure => ({...figure, ...variant, position: 20})),
  ),
  homePanels: VARIANTS.map(({screen, ...access}) => ({
    textKey: 'home:panels.deliveries',
    position: 20,
    icon: 'truck-delivery-outline',
    listRecords: ({state}) => sortByDueDate(listDeliveries(state)),
    listColumns: () =>
      listOrderColumns('supplierName', OPEN_PURCHASE_ORDER_STATUSES),
    getRoute: ({id}, {isPermitted}) => [
      isPermitted('viewPurchasing') ? 'PurchaseOrder' : 'ReceiveOrder',
      {id},
    ],
    listRoute: [screen],
    ...access,
  })),
};
