import AdjustScreen from './AdjustScreen.jsx';
import CountMoveScreen from './CountMoveScreen.jsx';
import CountScreen from './CountScreen.jsx';
import MoveScreen from './MoveScreen.jsx';

const permission = 'moveStock';

export default {
  screens: [
    {name: 'CountMove', component: CountMoveScreen, permission},
    {name: 'Move', component: MoveScreen, permission},
    {name: 'Count', component: CountScreen, permission},
    {name: 'AddStock', component: AdjustScreen, permission},
    {name: 'RemoveStock', component: AdjustScreen, permission},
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
