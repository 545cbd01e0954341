import OpportunityFormScreen from './OpportunityFormScreen.jsx';
import OpportunityListScreen from './OpportunityListScreen.jsx';
import OpportunityScreen from './OpportunityScreen.jsx';
import QuoteFormScreen from './QuoteFormScreen.jsx';
import QuoteListScreen from './QuoteListScreen.jsx';
import QuoteRevisionListScreen from './QuoteRevisionListScreen.jsx';
import QuoteRevisionScreen from './QuoteRevisionScreen.jsx';
import QuoteScreen from './QuoteScreen.jsx';
import SalesMenuScreen from './SalesMenuScreen.jsx';
import SalesOrderFormScreen from './SalesOrderFormScreen.jsx';
import SalesOrderListScreen from './SalesOrderListScreen.jsx';
import SalesOrderScreen from './SalesOrderScreen.jsx';

const permission = 'sell';

export default {
  screens: [
    {name: 'Sales', component: SalesMenuScreen, permission},
    {name: 'Opportunities', component: OpportunityListScreen, permission},
    {
      name: 'Opportunity',
      component: OpportunityScreen,
      permission,
      fallbackScreen: 'Opportunities',
    },
    {name: 'OpportunityForm', component: OpportunityFormScreen, permission},
    {name: 'Quotes', component: QuoteListScreen, permission},
    {
      name: 'Quote',
      component: QuoteScreen,
      permission,
      fallbackScreen: 'Quotes',
    },
    {name: 'QuoteForm', component: QuoteFormScreen, permission},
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
    {name: 'SalesOrderForm', component: SalesOrderFormScreen, permission},
  ],
  tiles: [
    {
      label: 'sales:menu.Quotes.label',
      icon: 'file-document-outline',
      screen: 'Sales',
      permission,
      getCount: ({workCounts}) => workCounts.openQuotes,
    },
  ],
  manageEntries: [
    {
      section: 'work',
      label: 'sales:menu.SalesOrders.label',
      description: 'sales:menu.SalesOrders.description',
      icon: 'clipboard-text-outline',
      screen: 'SalesOrders',
      permission,
    },
  ],
};
