import DraftSelectionButton from './DraftSelectionButton.jsx';
import homeEntries from './homeEntries.js';
import PlanningScreen from './PlanningScreen.jsx';
import TransferSelectionButton from './TransferSelectionButton.jsx';

const permission = 'viewPurchasing';

export default {
  ...homeEntries,
  screens: [{name: 'Planning', component: PlanningScreen, permission}],
  PlanningBulkActions: [DraftSelectionButton, TransferSelectionButton].map(
    component => ({component, permission: 'purchase'}),
  ),
  menuEntries: [
    {
      section: 'supply',
      label: 'planning:title',
      icon: 'chart-timeline-variant',
      screen: 'Planning',
      permission,
      // This count can wait for an index rebuild, so it must not delay the other tiles' counts.
      countsUrl: '/overview/shortages',
      getCount: ({workCounts}) => workCounts.itemCount,
    },
  ],
};
