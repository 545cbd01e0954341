import DeviceCheckScreen from './DeviceCheckScreen.jsx';
import ScannerSettingsScreen from './ScannerSettingsScreen.jsx';
import ScannerStatusChip from './ScannerStatusChip.jsx';

const permission = 'lookup';

export default {
  screens: [
    {name: 'ScannerSettings', component: ScannerSettingsScreen, permission},
    {name: 'DeviceCheck', component: DeviceCheckScreen, permission},
  ],
  homeStatus: [{component: ScannerStatusChip, permission}],
};
