import {listDueBins} from '@aisleworks/domain/features/counts/dueBins.js';
import AdjustmentReasonsScreen from './AdjustmentReasonsScreen.jsx';
import CountProgrammeFormScreen from './CountProgrammeFormScreen.jsx';
import CountsDueScreen from './CountsDueScreen.jsx';
import CountSettingsScreen from './CountSettingsScreen.jsx';
import CountsScreen from './CountsScreen.jsx';
import ItemClassListScreen from './ItemClassListScreen.jsx';

const permission = 'viewSupervision';

const officeEntry = {
  label: 'counts:title',
  icon: 'clipboard-check-outline',
  screen: 'Counts',
  permission,
};

export default {
  screens: [
    {name: 'CountsDue', component: CountsDueScreen, permission: 'moveStock'},
    {name: 'Counts', component: CountsScreen, permission},
    ...[
      {
        name: 'CountProgrammeForm',
        component: CountProgrammeFormScreen,
        permission: 'supervise',
      },
      {name: 'ItemClasses', component: ItemClassListScreen, permission},
      {
        name: 'CountSettings',
        component: CountSettingsScreen,
        permission: 'manage',
      },
      {
        name: 'AdjustmentReasons',
        component: AdjustmentReasonsScreen,
        permission: 'manage',
      },
    ].map(screen => ({...screen, parentScreen: 'Counts'})),
  ],
  menuEntries: [
    {
      section: 'floor',
      label: 'counts:due.title',
      icon: 'clipboard-clock-outline',
      screen: 'CountsDue',
      permission: 'moveStock',
      getCount: ({state, today}) => listDueBins(state, today).length,
    },
    {...officeEntry, section: 'warehouse', position: 35, isWideOnly: true},
  ],
  manageEntries: [
    {...officeEntry, section: 'work', description: 'counts:description'},
  ],
};
