import AccountingExportScreen from './AccountingExportScreen.jsx';
import ExportScreen from './ExportScreen.jsx';
import ImportFileScreen from './ImportFileScreen.jsx';
import ImportScreen from './ImportScreen.jsx';

const permission = 'manage';

export default {
  screens: [
    {name: 'Import', component: ImportScreen, permission},
    {
      name: 'ImportFile',
      component: ImportFileScreen,
      parentScreen: 'Import',
      permission,
    },
    {name: 'Export', component: ExportScreen, permission: 'audit'},
    {
      name: 'AccountingExport',
      component: AccountingExportScreen,
      parentScreen: 'Export',
      permission: 'audit',
    },
  ],
  homeActions: [
    {
      label: 'exchange:export.title',
      icon: 'file-export-outline',
      screen: 'Export',
      isSecondary: true,
      permission: 'audit',
    },
  ],
  manageEntries: [
    {
      section: 'data',
      label: 'exchange:import.title',
      description: 'exchange:import.description',
      icon: 'file-import-outline',
      screen: 'Import',
      permission,
    },
    {
      section: 'data',
      label: 'exchange:export.title',
      description: 'exchange:export.description',
      icon: 'file-export-outline',
      screen: 'Export',
      permission: 'audit',
    },
  ],
};
