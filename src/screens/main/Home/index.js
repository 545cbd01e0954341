import AccountButton from './AccountButton.jsx';
import HomeScreen from './HomeScreen.jsx';
import QueueChip from './QueueChip.jsx';
import QueueScreen from './QueueScreen.jsx';
import RecordHistoryScreen from './RecordHistoryScreen.jsx';

export default {
  screens: [
    {name: 'Home', component: HomeScreen, permission: 'lookup'},
    {name: 'Queue', component: QueueScreen, permission: 'lookup'},
    {
      name: 'RecordHistory',
      component: RecordHistoryScreen,
      permission: 'lookup',
      fallbackScreen: 'Home',
      requiredParams: ['collection', 'id'],
    },
  ],
  menuEntries: [
    {
      section: 'top',
      label: 'home',
      icon: 'home-outline',
      screen: 'Home',
      isWideOnly: true,
      permission: 'lookup',
    },
  ],
  headerItems: [
    {component: QueueChip, permission: 'lookup'},
    {component: AccountButton, permission: 'lookup'},
  ],
};
