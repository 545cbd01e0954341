import {UNSHIPPED_STATUSES} from '@aisleworks/domain/features/sales/salesOrders.js';
import {listOrderColumns} from '../../../components/panels/listOrderColumns.js';
import {sortByDueDate} from '../../../utils/sortByDueDate.js';
import {getStageRoutes, LIST_ICONS, listStageOrders} from './stages.js';

const permission = 'fulfil';

function listOpenOrders(state) {
  return state
    .list('salesOrders')
    .filter(order => UNSHIPPED_STATUSES.includes(order.status));
}

function createDueFigure(name, isMatch) {
  return {
    label: `home:figures.${name}`,
    screen: 'Pick',
    isSecondary: true,
    getCount: ({state, today}) =>
      listStageOrders(state, 'Pick').filter(
        ({dueDate}) => dueDate && isMatch(dueDate, today),
      ).length,
    permission,
  };
}

export default {
  homeFigures: [
    createDueFigure('picksDue', (date, today) => date === today),
    createDueFigure('latePicks', (date, today) => date < today),
  ],
  homePanels: [
    {
      textKey: 'home:panels.orders',
      position: 10,
      isSecondary: true,
      icon: LIST_ICONS.Pick,
      listRecords: ({state}) => sortByDueDate(listOpenOrders(state)),
      listColumns: () => listOrderColumns('customerName', UNSHIPPED_STATUSES),
      getRoute: order => [getStageRoutes(order).screen, {id: order.id}],
      listRoute: ['Pick'],
      permission,
    },
  ],
};
