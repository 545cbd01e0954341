import ManageScreen from './ManageScreen.jsx';

const permission = 'manage';

export default {
  screens: [{name: 'Manage', component: ManageScreen, permission}],
  tiles: [
    {
      label: 'manage:title',
      icon: 'tune-variant',
      screen: 'Manage',
      permission,
      isCountUrgent: true,
      getCount: ({workCounts: {approvals = 0, discards = 0}}) =>
        approvals + discards,
    },
  ],
};
