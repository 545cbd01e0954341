import i18n from '../../../locales/i18n.js';
import {formatDate, joinDetails} from '../../../utils/format.js';
import createBulkEmailButton from '../Documents/createBulkEmailButton.jsx';
import createBulkPrintButton from '../Documents/createBulkPrintButton.jsx';
import InvoiceListScreen from './InvoiceListScreen.jsx';
import InvoiceScreen from './InvoiceScreen.jsx';
import InvoiceTable from './InvoiceTable.jsx';

const permission = 'viewSales';
const icon = 'invoice-text-outline';

export default {
  screens: [
    {name: 'Invoices', component: InvoiceListScreen, permission},
    {
      name: 'Invoice',
      component: InvoiceScreen,
      permission,
      fallbackScreen: 'Invoices',
    },
  ],
  menuEntries: [
    {
      section: 'sell',
      label: 'invoices:title',
      icon,
      screen: 'Invoices',
      permission,
    },
  ],
  searchKinds: [
    {
      kind: 'invoices',
      position: 35,
      icon,
      permission,
      describeRecord: ({number, kind, customerName, invoiceDate}) => ({
        title: number,
        detail: joinDetails(
          i18n.t(`invoices:kinds.${kind}`),
          customerName,
          formatDate(invoiceDate),
        ),
      }),
      getRoute: ({id}) => ['Invoice', {id}],
    },
  ],
  invoiceTables: [{component: InvoiceTable, permission}],
  InvoicesBulkActions: [
    {
      component: createBulkPrintButton('/invoices', {pdf: 'invoices'}),
      permission,
    },
    {
      component: createBulkEmailButton('/invoices', 'invoice'),
      permission: 'sell',
    },
  ],
};
