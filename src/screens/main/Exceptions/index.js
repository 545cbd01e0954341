import ExceptionCountCard from './ExceptionCountCard.jsx';
import ExceptionListScreen, {EXCEPTIONS_ICON} from './ExceptionListScreen.jsx';
import RestoreNotice from './RestoreNotice.jsx';

const permission = 'viewSupervision';

export default {
  screens: [{name: 'Exceptions', component: ExceptionListScreen, permission}],
  homeNotices: [
    {component: RestoreNotice, permission: 'manage'},
    {component: ExceptionCountCard, permission: 'supervise'},
  ],
  menuEntries: [
    {
      section: 'top',
      label: 'exceptions:title',
      icon: EXCEPTIONS_ICON,
      screen: 'Exceptions',
      getCount: ({workCounts}) => workCounts.exceptions,
      isWideOnly: true,
      permission,
    },
  ],
  manageEntries: [
    {
      section: 'decisions',
      label: 'exceptions:title',
      description: 'exceptions:description',
      icon: EXCEPTIONS_ICON,
      screen: 'Exceptions',
      countName: 'exceptions',
      permission,
    },
  ],
};
