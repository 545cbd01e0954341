import {createMenuEntry} from '../Manage/menuEntries.js';
import CompanyScreen from './CompanyScreen.jsx';
import MailFailureNotice from './MailFailureNotice.jsx';
import UserFormScreen from './UserFormScreen.jsx';
import UserListScreen from './UserListScreen.jsx';

const permission = 'manage';

export default {
  screens: [
    {name: 'Users', component: UserListScreen, permission},
    {
      name: 'UserForm',
      component: UserFormScreen,
      parentScreen: 'Users',
      permission,
    },
    {name: 'Company', component: CompanyScreen, permission},
  ],
  homeNotices: [{component: MailFailureNotice, permission}],
  manageEntries: [
    createMenuEntry('settings', 'users', 'Users'),
    createMenuEntry('settings', 'company', 'Company'),
  ],
};
