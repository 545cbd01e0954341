import {OPEN_QUOTE_STATUSES} from '@aisleworks/domain/features/sales/quotes.js';
import {UNSHIPPED_STATUSES} from '@aisleworks/domain/features/sales/salesOrders.js';
import {createStatusColumn} from '../../../components/lists/columns.jsx';
import {listOrderColumns} from '../../../components/panels/listOrderColumns.js';

const permission = 'sell';

const NUMBER_COLUMN = {name: 'number', type: 'code', width: 90};
const CUSTOMER_COLUMN = {name: 'customerName'};
const getOrderRoute = ({id}) => ['SalesOrder', {id}];

export default {
  homeActions: [
    {
      label: 'sales:order.new',
      icon: 'plus',
      screen: 'SalesOrderForm',
      permission,
    },
    {
      label: 'sales:quote.new',
      icon: 'plus',
      screen: 'QuoteForm',
      isSecondary: true,
      permission,
    },
    {
      label: 'sales:opportunity.new',
      icon: 'plus',
      screen: 'OpportunityForm',
      isSecondary: true,
      permission,
    },
  ],
  homeFigures: [
    {
      name: 'unshippedOrders',
      screen: 'SalesOrders',
      params: {filter: 'unshipped'},
    },
    {name: 'lateOrders', screen: 'SalesOrders', params: {filter: 'late'}},
    {name: 'openQuotes', screen: 'Quotes'},
  ].map(({name, ...figure}) => ({
    ...figure,
    label: `home:figures.${name}`,
    getCount: ({workCounts}) => workCounts[name],
    permission: 'viewSales',
  })),
  homePanels: [
    {
      textKey: 'home:panels.orders',
      position: 10,
      icon: 'clipboard-text-outline',
      url: '/sales-orders',
      params: {status: UNSHIPPED_STATUSES.join(), sort: 'dueDate'},
      listColumns: () => listOrderColumns('customerName', UNSHIPPED_STATUSES),
      getRoute: getOrderRoute,
      listRoute: ['SalesOrders', {filter: 'unshipped'}],
      permission,
    },
    {
      textKey: 'home:panels.quotes',
      position: 50,
      icon: 'file-document-outline',
      url: '/quotes',
      params: {status: OPEN_QUOTE_STATUSES.join(), sort: 'validUntil'},
      listColumns: () => [
        NUMBER_COLUMN,
        CUSTOMER_COLUMN,
        {name: 'validUntil', type: 'date'},
        createStatusColumn(OPEN_QUOTE_STATUSES),
        {name: 'total', type: 'money', width: 100},
      ],
      getRoute: ({id}) => ['Quote', {id}],
      listRoute: ['Quotes'],
      permission,
    },
    {
      textKey: 'home:panels.opportunities',
      position: 70,
      isSecondary: true,
      icon: 'bullseye-arrow',
      url: '/opportunities',
      params: {status: 'open'},
      listColumns: () => [
        {name: 'name', isBold: true},
        CUSTOMER_COLUMN,
        {name: 'stage', width: 100},
        {name: 'amount', type: 'money'},
      ],
      getRoute: ({id}) => ['Opportunity', {id}],
      listRoute: ['Opportunities'],
      permission,
    },
    {
      textKey: 'home:panels.shipped',
      position: 80,
      isSecondary: true,
      icon: 'truck-check-outline',
      url: '/sales-orders',
      params: {status: 'shipped', sort: '-shippedAt'},
      listColumns: () => [
        NUMBER_COLUMN,
        CUSTOMER_COLUMN,
        {name: 'shippedAt', type: 'timestamp'},
        {name: 'trackingNo'},
      ],
      getRoute: getOrderRoute,
      listRoute: ['SalesOrders', {filter: 'shipped'}],
      permission: 'viewSales',
    },
  ],
};
