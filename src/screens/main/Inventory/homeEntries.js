import {defineBinStockPanel} from '../../../components/panels/binStockPanel.js';

export const PUT_AWAY_PANEL = {
  ...defineBinStockPanel('receiving'),
  textKey: 'home:panels.putAway',
  position: 70,
  isSecondary: true,
  icon: 'dolly',
  getRoute: () => ['PutAway'],
  getListRoute: () => ['PutAway'],
  permission: 'moveStock',
};

export default {homePanels: [PUT_AWAY_PANEL]};
