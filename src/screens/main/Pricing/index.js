import {createMenuEntry} from '../Manage/menuEntries.js';
import PriceListFormScreen from './PriceListFormScreen.jsx';
import PriceListScreen from './PriceListScreen.jsx';
import PriceListsScreen from './PriceListsScreen.jsx';
import TaxCodeFormScreen from './TaxCodeFormScreen.jsx';
import TaxCodeListScreen from './TaxCodeListScreen.jsx';

const permission = 'audit';

export default {
  screens: [
    {
      name: 'PriceLists',
      component: PriceListsScreen,
      parentScreen: 'Manage',
      permission,
    },
    {
      name: 'PriceListForm',
      component: PriceListFormScreen,
      parentScreen: 'PriceLists',
      permission: 'manage',
    },
    {
      name: 'PriceList',
      component: PriceListScreen,
      fallbackScreen: 'PriceLists',
      permission,
    },
    {
      name: 'TaxCodes',
      component: TaxCodeListScreen,
      parentScreen: 'Manage',
      permission,
    },
    {
      name: 'TaxCodeForm',
      component: TaxCodeFormScreen,
      parentScreen: 'TaxCodes',
      permission: 'manage',
    },
  ],
  manageEntries: [
    createMenuEntry('records', 'priceLists', 'PriceLists'),
    createMenuEntry('settings', 'taxCodes', 'TaxCodes'),
  ],
};
