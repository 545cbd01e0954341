import createBulkAction from '../../../components/lists/createBulkAction.jsx';
import homeEntries from './homeEntries.js';
import OpportunityFormScreen from './OpportunityFormScreen.jsx';
import OpportunityListScreen from './OpportunityListScreen.jsx';
import OpportunityScreen from './OpportunityScreen.jsx';
import QuoteFormScreen from './QuoteFormScreen.jsx';
import QuoteListScreen from './QuoteListScreen.jsx';
import QuoteRevisionListScreen from './QuoteRevisionListScreen.jsx';
import QuoteRevisionScreen from './QuoteRevisionScreen.jsx';
import QuoteScreen from './QuoteScreen.jsx';
import SalesOrderFormScreen from './SalesOrderFormScreen.jsx';
import SalesOrderListScreen from './SalesOrderListScreen.jsx';
import SalesOrderScreen from './SalesOrderScreen.jsx';
import searchKinds from './searchKinds.js';

const permission = 'viewSales';

export default {
  ...homeEntries,
  searchKinds,
  screens: [
    {name: 'Opportunities', component: OpportunityListScreen, permission},
    {
      name: 'Opportunity',
      component: OpportunityScreen,
      permission,
      fallbackScreen: 'Opportunities',
    },
    {
      name: 'OpportunityForm',
      component: OpportunityFormScreen,
      parentScreen: 'Opportunities',
      permission: 'sell',
    },
    {name: 'Quotes', component: QuoteListScreen, permission},
    {
      name: 'Quote',
      component: QuoteScreen,
      permission,
      fallbackScreen: 'Quotes',
    },
    {
      name: 'QuoteForm',
      component: QuoteFormScreen,
      parentScreen: 'Quotes',
      permission: 'sell',
    },
    {
      name: 'QuoteRevisions',
      component: QuoteRevisionListScreen,
      permission,
      fallbackScreen: 'Quotes',
    },
    {
      name: 'QuoteRevision',
      component: QuoteRevisionScreen,
      permission,
      fallbackScreen: 'Quotes',
      requiredParams: ['id', 'revision'],
    },
    {name: 'SalesOrders', component: SalesOrderListScreen, permission},
    {
      name: 'SalesOrder',
      component: SalesOrderScreen,
      permission,
      fallbackScreen: 'SalesOrders',
    },
    {
      name: 'SalesOrderForm',
      component: SalesOrderFormScreen,
      parentScreen: 'SalesOrders',
      permission: 'sell',
    },
  ],
  SalesOrdersBulkActions: [
    {
      component: createBulkAction({
        url: '/sales-orders',
        action: 'cancel',
        icon: 'cancel',
        textKey: 'sales:order.cancelSelected',
        ignoresVersion: true,
      }),
      permission: 'sell',
    },
  ],
  menuEntries: [
    {screen: 'Opportunities', icon: 'bullseye-arrow'},
    {
      screen: 'Quotes',
      icon: 'file-document-outline',
      getCount: ({workCounts}) => workCounts.openQuotes,
    },
    {
      screen: 'SalesOrders',
      icon: 'clipboard-text-outline',
      getCount: ({workCounts}) => workCounts.unshippedOrders,
    },
  ].map(entry => ({
    ...entry,
    section: 'sell',
    label: `sales:lists.${entry.screen}`,
    permission,
  })),
};
