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
    },
  ],
};
