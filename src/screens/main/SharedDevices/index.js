import LockChip from './LockChip.jsx';
import SharedDeviceListScreen from './SharedDeviceListScreen.jsx';
import UserBadgeCard from './UserBadgeCard.jsx';

const permission = 'manage';

export default {
  screens: [
    {
      name: 'SharedDevices',
      component: SharedDeviceListScreen,
      parentScreen: 'Manage',
      permission,
    },
  ],
  homeStatus: [{component: LockChip, permission: 'lookup'}],
  userSections: [{component: UserBadgeCard, permission}],
  manageEntries: [
    {
      section: 'settings',
      label: 'badges:devices.title',
      description: 'badges:devices.description',
      icon: 'cellphone-key',
      screen: 'SharedDevices',
      permission,
    },
  ],
};
