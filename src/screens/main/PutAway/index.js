import {hasStorageBins} from '@aisleworks/domain/features/company/featureUsage.js';
import {listWaitingLoads} from '@aisleworks/domain/features/putAway/loads.js';
import PutAwayScreen from './PutAwayScreen.jsx';

const permission = 'moveStock';

export default {
  screens: [{name: 'PutAway', component: PutAwayScreen, permission}],
  menuEntries: [
    {
      section: 'floor',
      label: 'inventory:PutAway.title',
      icon: 'dolly',
      screen: 'PutAway',
      permission,
      isVisible: state =>
        listWaitingLoads(state).length > 0 && hasStorageBins(state),
      getCount: ({state}) => listWaitingLoads(state).length,
    },
  ],
};
