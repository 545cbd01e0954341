import {listReplenishmentMoves} from '@aisleworks/domain/features/replenishment/moves.js';
import {hasBulkBins} from '@aisleworks/domain/features/replenishment/pickFaces.js';
import PickFaceButton from './PickFaceButton.jsx';
import PickFaceFormScreen from './PickFaceFormScreen.jsx';
import PickFaceListScreen from './PickFaceListScreen.jsx';
import ReplenishScreen from './ReplenishScreen.jsx';

const limitsAction = {component: PickFaceButton, permission: 'manage'};

export default {
  screens: [
    {name: 'Replenish', component: ReplenishScreen, permission: 'moveStock'},
    {name: 'PickFaces', component: PickFaceListScreen, permission: 'manage'},
    {
      name: 'PickFaceForm',
      component: PickFaceFormScreen,
      parentScreen: 'PickFaces',
      permission: 'manage',
    },
  ],
  menuEntries: [
    {
      section: 'floor',
      label: 'replenishment:title',
      icon: 'forklift',
      screen: 'Replenish',
      permission: 'moveStock',
      isVisible: hasBulkBins,
      getCount: ({state, today}) => listReplenishmentMoves(state, today).length,
    },
  ],
  manageEntries: [
    {
      section: 'records',
      label: 'replenishment:pickFaces.title',
      description: 'replenishment:pickFaces.description',
      icon: 'arrow-expand-vertical',
      screen: 'PickFaces',
      permission: 'manage',
      isVisible: hasBulkBins,
    },
  ],
  binActions: [limitsAction],
  itemActions: [limitsAction],
};
