import LotActions from './LotActions.jsx';
import LotListScreen from './LotListScreen.jsx';
import TraceScreen from './TraceScreen.jsx';

const permission = 'audit';

function createListEntry(filter, icon, countName) {
  return {
    section: 'work',
    feature: 'lots',
    label: `lots:lists.${filter}.title`,
    description: `lots:lists.${filter}.description`,
    icon,
    screen: 'Lots',
    params: {filter},
    countName,
    permission,
  };
}

export default {
  screens: [
    {name: 'Lots', component: LotListScreen, permission},
    {
      name: 'Trace',
      component: TraceScreen,
      permission,
      fallbackScreen: 'Lots',
      requiredParams: ['itemId', 'lotOrSerial'],
    },
  ],
  manageEntries: [
    createListEntry('expiring', 'calendar-alert-outline', 'expiringLots'),
    createListEntry('held', 'lock-outline', 'heldLots'),
    createListEntry('all', 'source-branch'),
  ],
  lotActions: [{permission, component: LotActions}],
};
