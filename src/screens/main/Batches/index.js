import {createOrderSearchKind} from '../../../utils/orderSearchKind.js';
import BatchListScreen from './BatchListScreen.jsx';
import BatchScreen from './BatchScreen.jsx';
import NextBatchButton from './NextBatchButton.jsx';
import OwnBatches from './OwnBatches.jsx';
import PickBatchScreen from './PickBatchScreen.jsx';
import PlanButton from './PlanButton.jsx';

const LIST_ENTRY = {
  label: 'batches:title',
  icon: 'map-marker-path',
  screen: 'PickBatches',
  permission: 'viewSupervision',
};

export default {
  screens: [
    {
      name: 'PickBatch',
      component: PickBatchScreen,
      permission: 'fulfil',
      fallbackScreen: 'Pick',
    },
    {
      name: 'PickBatches',
      component: BatchListScreen,
      permission: 'viewSupervision',
    },
    {
      name: 'Batch',
      component: BatchScreen,
      permission: 'viewSupervision',
      fallbackScreen: 'PickBatches',
    },
  ],
  menuEntries: [
    {
      ...LIST_ENTRY,
      section: 'warehouse',
      position: 1,
      isWideOnly: true,
      getCount: ({state}) => state.list('pickBatches').length,
    },
  ],
  manageEntries: [
    {...LIST_ENTRY, section: 'work', description: 'batches:description'},
  ],
  scanTargets: [
    {
      permission: 'fulfil',
      getRoute: ({collection, record}) =>
        collection === 'pickBatches' && ['PickBatch', {id: record.id}],
    },
    {
      permission: 'viewSupervision',
      getRoute: ({collection, record}) =>
        collection === 'pickBatches' && ['Batch', {id: record.id}],
    },
  ],
  searchKinds: [
    createOrderSearchKind({
      kind: 'pickBatches',
      position: 57,
      icon: LIST_ENTRY.icon,
      permission: 'viewBatches',
      screen: 'Batch',
      screenPermission: 'viewSupervision',
      detailField: 'pickerName',
    }),
  ],
  pickListHeader: [{component: OwnBatches, permission: 'fulfil'}],
  pickListActions: [{component: NextBatchButton, permission: 'fulfil'}],
  SalesOrdersBulkActions: [{component: PlanButton, permission: 'supervise'}],
};
