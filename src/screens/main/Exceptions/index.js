import {createMenuEntry} from '../Manage/menuEntries.js';
import ApprovalListScreen from './ApprovalListScreen.jsx';
import DiscardListScreen from './DiscardListScreen.jsx';

const permission = 'manage';

export default {
  screens: [
    {name: 'Approvals', component: ApprovalListScreen, permission},
    {name: 'Discards', component: DiscardListScreen, permission},
  ],
  manageEntries: [
    {
      ...createMenuEntry('decisions', 'approvals', 'Approvals'),
      countName: 'approvals',
    },
    {
      ...createMenuEntry('decisions', 'discards', 'Discards'),
      countName: 'discards',
    },
  ],
};
