import StockHistoryScreen from './StockHistoryScreen.jsx';
import StockListScreen from './StockListScreen.jsx';

const HISTORY_ENTRY = {
  label: 'items:movements.title',
  icon: 'history',
  screen: 'StockHistory',
  permission: 'audit',
};

export default {
  screens: [
    {name: 'Stock', component: StockListScreen, permission: 'lookup'},
    {name: 'StockHistory', component: StockHistoryScreen, permission: 'audit'},
  ],
  menuEntries: [
    {
      section: 'warehouse',
      label: 'items:stockList.title',
      icon: 'view-grid-outline',
      screen: 'Stock',
      permission: 'lookup',
    },
    {...HISTORY_ENTRY, section: 'warehouse', isWideOnly: true},
  ],
  manageEntries: [
    {
      ...HISTORY_ENTRY,
      section: 'work',
      description: 'items:movements.description',
    },
  ],
};
