import ExportFilesScreen from './ExportFilesScreen.jsx';
import ExportHistoryScreen from './ExportHistoryScreen.jsx';

const permission = 'account';

export default {
  screens: [
    {
      name: 'AccountingExports',
      component: ExportHistoryScreen,
      parentScreen: 'Reports',
      permission,
    },
    {
      name: 'AccountingExportFiles',
      component: ExportFilesScreen,
      fallbackScreen: 'AccountingExports',
      permission,
    },
  ],
  reportEntries: [
    {
      section: 'monthEnd',
      name: 'accountingExports',
      icon: 'file-export-outline',
      screen: 'AccountingExports',
      permission,
    },
  ],
};
