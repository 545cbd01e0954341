import HomeScreen from './HomeScreen.jsx';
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
};
