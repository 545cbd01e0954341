import BinScreen from './BinScreen.jsx';
import EditItemsButton from './EditItemsButton.jsx';
import ItemFormScreen from './ItemFormScreen.jsx';
import ItemListScreen from './ItemListScreen.jsx';
import ItemScreen from './ItemScreen.jsx';
import ItemSearchScreen from './ItemSearchScreen.jsx';

function getScanRoute({kind, item, bin, lotOrSerial}) {
  if (kind === 'bin') {
    return ['Bin', {id: bin.id}];
  }
  return (
    kind === 'item' && [
      'Item',
      {id: item.id, ...(lotOrSerial && {lotOrSerial})},
    ]
  );
}

export default {
  screens: [
    {name: 'ItemSearch', component: ItemSearchScreen, permission: 'lookup'},
    {
      name: 'Item',
      component: ItemScreen,
      permission: 'lookup',
      fallbackScreen: 'ItemSearch',
    },
    {
      name: 'Bin',
      component: BinScreen,
      permission: 'lookup',
      fallbackScreen: 'Home',
    },
    {name: 'Items', component: ItemListScreen, permission: 'lookup'},
    {name: 'ItemForm', component: ItemFormScreen, permission: 'manage'},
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
