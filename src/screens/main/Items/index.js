import {getStockRoute} from '../../../components/pages/itemRoutes.js';
import BinScreen from './BinScreen.jsx';
import EditItemsButton from './EditItemsButton.jsx';
import ItemFormScreen from './ItemFormScreen.jsx';
import ItemListScreen from './ItemListScreen.jsx';
import ItemScreen from './ItemScreen.jsx';
import searchKinds from './searchKinds.js';

function getScanRoute({kind, item, bin, lotOrSerial}) {
  if (kind === 'bin') {
    return ['Bin', {id: bin.id}];
  }
  return kind === 'item' && getStockRoute({itemId: item.id, lotOrSerial});
}

export default {
  searchKinds,
  screens: [
    {
      name: 'Item',
      component: ItemScreen,
      permission: 'lookup',
      fallbackScreen: 'Items',
    },
    {
      name: 'Bin',
      component: BinScreen,
      parentScreen: 'Bins',
      permission: 'lookup',
      fallbackScreen: 'Home',
    },
    {name: 'Items', component: ItemListScreen, permission: 'lookup'},
    {
      name: 'ItemForm',
      component: ItemFormScreen,
      parentScreen: 'Items',
      permission: 'manage',
    },
  ],
  ItemsBulkActions: [{component: EditItemsButton, permission: 'manage'}],
  menuEntries: [
    {
      section: 'warehouse',
      label: 'items:title',
      icon: 'cube-outline',
      screen: 'Items',
      permission: 'lookup',
    },
  ],
  scanTargets: [{permission: 'lookup', priority: 10, getRoute: getScanRoute}],
};
