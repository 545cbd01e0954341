import createReportScreen from '../Reports/createReportScreen.jsx';
import AccountCodesScreen from './AccountCodesScreen.jsx';
import JournalEntriesScreen from './JournalEntriesScreen.jsx';
import journalReport from './journalReport.js';
import LandedCostScreen from './LandedCostScreen.jsx';
import PeriodsScreen from './PeriodsScreen.jsx';
import RevalueButton from './RevalueButton.jsx';

const TASKS = [
  {
    name: 'periods',
    screen: 'Periods',
    component: PeriodsScreen,
    icon: 'lock-outline',
    permission: 'account',
  },
  {
    name: 'accountCodes',
    screen: 'AccountCodes',
    component: AccountCodesScreen,
    icon: 'pound',
    permission: 'account',
  },
  {
    name: 'landedCost',
    screen: 'LandedCost',
    component: LandedCostScreen,
    icon: 'ferry',
    permission: 'manage',
  },
];

export default {
  screens: [
    createReportScreen(journalReport),
    {
      name: 'JournalEntries',
      component: JournalEntriesScreen,
      parentScreen: 'Journal',
      permission: 'account',
    },
    ...TASKS.map(({screen, component, permission}) => ({
      name: screen,
      component,
      parentScreen: 'Reports',
      permission,
    })),
  ],
  reportEntries: [
    journalReport,
    ...TASKS.map(task => ({...task, section: 'monthEnd'})),
  ],
  homeActions: [journalReport, TASKS[0]].map(
    ({name, icon, screen, permission}) => ({
      label: `reports:reports.${name}.title`,
      icon,
      screen,
      permission,
      isSecondary: true,
    }),
  ),
  itemActions: [{component: RevalueButton, permission: 'manage'}],
};
