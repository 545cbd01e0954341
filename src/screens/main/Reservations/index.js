import createBulkButton from './createBulkButton.jsx';
import HoldOrderButton from './HoldOrderButton.jsx';
import OrderQueueNotices from './OrderQueueNotices.jsx';
import PrioritizeButton from './PrioritizeButton.jsx';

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
