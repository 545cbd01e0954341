import createReportScreen from './createReportScreen.jsx';
import {REPORTS} from './reports.js';
import ReportsScreen from './ReportsScreen.jsx';

const permission = 'viewReports';

export default {
  screens: [
    {name: 'Reports', component: ReportsScreen, permission},
    ...REPORTS.map(createReportScreen),
  ],
  menuEntries: [
    {
      section: 'top',
      label: 'reports:title',
      icon: 'chart-bar',
      screen: 'Reports',
      permission,
    },
  ],
  reportEntries: REPORTS,
};
