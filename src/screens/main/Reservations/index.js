import createBulkAction from '../../../components/lists/createBulkAction.jsx';
import HoldOrderButton from './HoldOrderButton.jsx';
import OrderQueueNotices from './OrderQueueNotices.jsx';
import PrioritizeButton from './PrioritizeButton.jsx';

const createBulkButton = (action, icon) =>
  createBulkAction({
    url: '/sales-orders',
    action,
    icon,
    textKey: `reservations:bulk.${action}`,
    ignoresVersion: true,
  });

export default {
  salesOrderNotices: [
    {component: OrderQueueNotices, permission: 'viewSalesOrders'},
  ],
  salesOrderActions: [
    {component: HoldOrderButton, permission: 'sell'},
    {component: PrioritizeButton, permission: 'manage'},
  ],
  SalesOrdersBulkActions: [
    {
      component: createBulkButton('prioritize', 'flag-outline'),
      permission: 'manage',
    },
    {component: createBulkButton('hold', 'pause'), permission: 'sell'},
    {component: createBulkButton('resume', 'play'), permission: 'sell'},
  ],
};
