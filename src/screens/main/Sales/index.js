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

const SCREENS = {
  Sales: SalesMenuScreen,
  Opportunities: OpportunityListScreen,
  Opportunity: OpportunityScreen,
  OpportunityForm: OpportunityFormScreen,
  Quotes: QuoteListScreen,
  Quote: QuoteScreen,
  QuoteForm: QuoteFormScreen,
  QuoteRevisions: QuoteRevisionListScreen,
  QuoteRevision: QuoteRevisionScreen,
  SalesOrders: SalesOrderListScreen,
  SalesOrder: SalesOrderScreen,
  SalesOrderForm: SalesOrderFormScreen,
};

export default {
  screens: Object.entries(SCREENS).map(([name, component]) => ({
    name,
    component,
    permission,
  })),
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
