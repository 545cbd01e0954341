import AdjustScreen from './AdjustScreen.jsx';
import CountMoveScreen from './CountMoveScreen.jsx';
import CountScreen from './CountScreen.jsx';
import homeEntries from './homeEntries.js';
import MoveScreen from './MoveScreen.jsx';

const permission = 'moveStock';

export default {
  ...homeEntries,
  screens: [
    {name: 'CountMove', component: CountMoveScreen, permission},
    {
      name: 'Move',
      component: MoveScreen,
      parentScreen: 'CountMove',
      permission,
    },
    {
      name: 'Count',
      component: CountScreen,
      parentScreen: 'CountMove',
      permission,
    },
    {
      name: 'AddStock',
      component: AdjustScreen,
      parentScreen: 'CountMove',
      permission,
    },
    {
      name: 'RemoveStock',
      component: AdjustScreen,
      parentScreen: 'CountMove',
      permission,
    },
  ],
  menuEntries: [
    {
      section: 'floor',
      label: 'inventory:title',
      icon: 'swap-horizontal',
      screen: 'CountMove',
      permission,
    },
  ],
};
