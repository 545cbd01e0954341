import {
  getNextDueDate,
  OPEN_PURCHASE_ORDER_STATUSES,
} from '@aisleworks/domain/features/purchasing/purchaseOrders.js';
import {listOrderColumns} from '../../../components/panels/listOrderColumns.js';
import {sortByDueDate} from '../../../utils/sortByDueDate.js';
import {listOpenPurchaseOrders} from './ReceiveListScreen.jsx';

const permission = 'receive';

function listDeliveries(state) {
  return listOpenPurchaseOrders(state).map(order => ({
    ...order,
    dueDate: getNextDueDate(order),
  }));
}

export default {
  homeFigures: [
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
  ].map(figure => ({...figure, position: 20, screen: 'Receive', permission})),
  homePanels: [
    {
      textKey: 'home:panels.deliveries',
      position: 20,
      icon: 'truck-delivery-outline',
      listRecords: ({state}) => sortByDueDate(listDeliveries(state)),
      listColumns: () =>
        listOrderColumns('supplierName', OPEN_PURCHASE_ORDER_STATUSES),
      getRoute: ({id}, {isPermitted}) => [
        isPermitted('manage') ? 'PurchaseOrder' : 'ReceiveOrder',
        {id},
      ],
      listRoute: ['Receive'],
      permission,
    },
  ],
};
