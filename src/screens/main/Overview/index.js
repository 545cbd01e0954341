import DayActivityScreen from './DayActivityScreen.jsx';
import DeviceListScreen from './DeviceListScreen.jsx';
import OverviewScreen from './OverviewScreen.jsx';
import ValuationScreen from './ValuationScreen.jsx';

const permission = 'audit';

export default {
  screens: [
    {name: 'Overview', component: OverviewScreen, permission},
    {
      name: 'DayActivity',
      component: DayActivityScreen,
      parentScreen: 'Overview',
      permission,
    },
    {
      name: 'Devices',
      component: DeviceListScreen,
      parentScreen: 'Overview',
      permission,
    },
    {
      name: 'Valuation',
      component: ValuationScreen,
      parentScreen: 'Overview',
      permission,
    },
  ],
  menuEntries: [
    {
      section: 'top',
      label: 'overview:title',
      icon: 'chart-donut',
      screen: 'Overview',
      permission,
    },
  ],
};
