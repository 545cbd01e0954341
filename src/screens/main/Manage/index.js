import ManageScreen from './ManageScreen.jsx';

const permission = 'audit';

export default {
  screens: [{name: 'Manage', component: ManageScreen, permission}],
  menuEntries: [
    {
      section: 'company',
      position: 90,
      label: 'manage:title',
      icon: 'tune-variant',
      screen: 'Manage',
      permission,
    },
  ],
};
