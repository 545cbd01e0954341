import {defineBinStockPanel} from '../../../components/panels/binStockPanel.js';
import {QUARANTINE_ICON} from './QuarantineScreen.jsx';

const permission = 'receive';

export const QUARANTINE_PANEL = {
  ...defineBinStockPanel('quarantine'),
  textKey: 'home:panels.quarantine',
  position: 80,
  isSecondary: true,
  icon: QUARANTINE_ICON,
  getRoute: () => ['Quarantine'],
  listRoute: ['Quarantine'],
  permission,
};

export default {
  homeActions: [
    {
      label: 'returns:title',
      icon: 'keyboard-return',
      screen: 'Returns',
      isSecondary: true,
      permission,
    },
  ],
  homePanels: [QUARANTINE_PANEL],
};
