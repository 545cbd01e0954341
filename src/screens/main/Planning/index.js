import PlanningScreen from './PlanningScreen.jsx';

const permission = 'manage';

export default {
  screens: [{name: 'Planning', component: PlanningScreen, permission}],
  tiles: [
    {
      label: 'planning:title',
      icon: 'chart-timeline-variant',
      screen: 'Planning',
      permission,
      getCount: ({workCounts}) => workCounts.shortfalls,
    },
  ],
};
