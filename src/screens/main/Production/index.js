import createBulkAction from '../../../components/lists/createBulkAction.jsx';
import BomButton from './BomButton.jsx';
import BomFormScreen from './BomFormScreen.jsx';
import BomListScreen from './BomListScreen.jsx';
import BomScreen from './BomScreen.jsx';
import createTaskScreen from './createTaskScreen.jsx';
import homeEntries from './homeEntries.js';
import IssueComponents from './IssueComponents.jsx';
import ReportOutput from './ReportOutput.jsx';
import ReturnComponents from './ReturnComponents.jsx';
import searchKinds from './searchKinds.js';
import WorkOrderFormScreen from './WorkOrderFormScreen.jsx';
import WorkOrderListScreen, {
  listOpenWorkOrders,
} from './WorkOrderListScreen.jsx';
import WorkOrderScreen from './WorkOrderScreen.jsx';

const permission = 'produce';

export default {
  ...homeEntries,
  searchKinds,
  screens: [
    {
      name: 'WorkOrders',
      component: WorkOrderListScreen,
      permission: 'viewProduction',
    },
    {
      name: 'WorkOrder',
      component: WorkOrderScreen,
      permission: 'viewProduction',
      fallbackScreen: 'WorkOrders',
    },
    {
      name: 'IssueComponents',
      component: createTaskScreen(IssueComponents),
      permission,
      fallbackScreen: 'WorkOrders',
    },
    {
      name: 'ReturnComponents',
      component: createTaskScreen(ReturnComponents),
      permission,
      fallbackScreen: 'WorkOrders',
    },
    {
      name: 'ReportOutput',
      component: createTaskScreen(ReportOutput),
      permission,
      fallbackScreen: 'WorkOrders',
    },
    {
      name: 'Boms',
      component: BomListScreen,
      parentScreen: 'WorkOrders',
      permission: 'viewProduction',
    },
    {
      name: 'Bom',
      component: BomScreen,
      permission: 'viewProduction',
      fallbackScreen: 'Boms',
      requiredParams: ['itemId'],
    },
    {
      name: 'WorkOrderForm',
      component: WorkOrderFormScreen,
      parentScreen: 'WorkOrders',
      permission: 'manage',
    },
    {
      name: 'BomForm',
      component: BomFormScreen,
      permission: 'manage',
      fallbackScreen: 'Boms',
      requiredParams: ['itemId'],
    },
  ],
  menuEntries: [
    {
      section: 'supply',
      feature: 'production',
      position: 30,
      label: 'production:title',
      icon: 'cog-outline',
      screen: 'WorkOrders',
      permission: 'viewProduction',
      getCount: ({state}) => listOpenWorkOrders(state).length,
    },
  ],
  manageEntries: [
    {
      section: 'records',
      feature: 'production',
      label: 'production:bom.listTitle',
      description: 'production:bom.description',
      icon: 'file-tree-outline',
      screen: 'Boms',
      permission: 'viewProduction',
    },
  ],
  scanTargets: [
    {
      permission: 'viewProduction',
      getRoute: ({collection, record}) =>
        collection === 'workOrders' && ['WorkOrder', {id: record.id}],
    },
  ],
  WorkOrdersBulkActions: [
    {action: 'release', icon: 'flag-outline'},
    {action: 'unrelease', icon: 'undo'},
  ].map(entry => ({
    component: createBulkAction({
      ...entry,
      url: '/work-orders',
      textKey: `production:bulk.${entry.action}`,
    }),
    permission: 'manage',
  })),
  itemActions: [{component: BomButton, permission: 'viewProduction'}],
};
