import {
  getQtyToIssue,
  OPEN_WORK_ORDER_STATUSES,
} from '@aisleworks/domain/features/production/workOrders.js';
import {getAvailableQty} from '@aisleworks/domain/ledger/availability.js';
import {orderBy} from 'es-toolkit';
import {listOrderColumns} from '../../../components/panels/listOrderColumns.js';
import {formatQty} from '../../../utils/format.js';
import {sortByDueDate} from '../../../utils/sortByDueDate.js';
import {listOpenWorkOrders} from './WorkOrderListScreen.jsx';

const permission = 'produce';
const feature = 'production';

const getRoute = ({id}) => ['WorkOrder', {id}];
const listRoute = ['WorkOrders'];

function listUnissuedComponents({state}) {
  return sortByDueDate(listOpenWorkOrders(state)).flatMap(order =>
    order.components
      .map(component => ({
        order,
        itemId: component.itemId,
        qty: getQtyToIssue(component),
      }))
      .filter(({qty}) => qty > 0),
  );
}

function createFigure(name, isMatch, overrides) {
  return {
    label: `home:figures.${name}`,
    feature,
    position: 40,
    screen: 'WorkOrders',
    isSecondary: true,
    getCount: ({state, today}) =>
      listOpenWorkOrders(state).filter(order => isMatch(order, today)).length,
    permission,
    ...overrides,
  };
}

export default {
  homeActions: [
    {label: 'production:title', icon: 'cog-outline', screen: 'WorkOrders'},
    {
      label: 'production:bom.listTitle',
      icon: 'file-tree-outline',
      screen: 'Boms',
    },
  ].map(action => ({...action, isSecondary: true, permission})),
  homeFigures: [
    createFigure('notStarted', order => order.status === 'released'),
    createFigure('inProgress', order => order.status === 'in_progress'),
    createFigure('workOrdersDue', (order, today) => order.dueDate === today),
    createFigure('lateWorkOrders', (order, today) => order.dueDate < today, {
      isSecondary: false,
    }),
  ],
  homePanels: [
    {
      textKey: 'home:panels.workOrders',
      feature,
      position: 40,
      icon: 'cog-outline',
      listRecords: ({state}) => sortByDueDate(listOpenWorkOrders(state)),
      listColumns: () => listOrderColumns('itemName', OPEN_WORK_ORDER_STATUSES),
      getRoute,
      listRoute,
      permission,
    },
    {
      textKey: 'home:panels.components',
      position: 45,
      isSecondary: true,
      icon: 'tray-arrow-up',
      listRecords: listUnissuedComponents,
      listColumns: ({t, state, today}) => [
        {
          name: 'order.number',
          label: t('fields.number'),
          type: 'code',
          width: 90,
        },
        {
          name: 'itemName',
          width: 200,
          render: ({itemId}) => state.get('items', itemId).name,
        },
        {name: 'qty', label: t('home:columns.toIssue'), type: 'number'},
        {
          name: 'availableQty',
          type: 'number',
          render: ({itemId, order}) =>
            formatQty(getAvailableQty(state, {itemId, refId: order.id}, today)),
        },
      ],
      getRoute: ({order}) => ['IssueComponents', {id: order.id}],
      listRoute,
      permission,
    },
    {
      textKey: 'home:panels.completed',
      position: 80,
      isSecondary: true,
      icon: 'check-circle-outline',
      listRecords: ({state}) =>
        orderBy(
          state
            .list('workOrders')
            .filter(order => order.status === 'completed'),
          ['number'],
          ['desc'],
        ),
      listColumns: () => [
        {name: 'number', type: 'code', width: 90},
        {name: 'itemName', width: 200},
        {name: 'qtyPlanned', type: 'number'},
        {name: 'qtyCompleted', type: 'number'},
      ],
      getRoute,
      listRoute,
      permission,
    },
  ],
};
