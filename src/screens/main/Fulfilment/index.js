import ClaimablePickOrder from './ClaimablePickOrder.jsx';
import createStageScreen from './createStageScreen.jsx';
import homeEntries from './homeEntries.js';
import NextStageButton from './NextStageButton.jsx';
import PackAndShipScreen from './PackAndShipScreen.jsx';
import PackOrder from './PackOrder.jsx';
import RestrictedStockNotice from './RestrictedStockNotice.jsx';
import ShipOrder from './ShipOrder.jsx';
import StageListScreen from './StageListScreen.jsx';
import {getStageRoutes, LIST_ICONS, listStageOrders} from './stages.js';
import UnpickOrder from './UnpickOrder.jsx';

const permission = 'fulfil';

function getScanRoute({
  collection,
  record,
  order = collection === 'salesOrders' && record,
}) {
  const screen = order && getStageRoutes(order)?.screen;
  return screen && [screen, {id: order.id}];
}

export default {
  ...homeEntries,
  screens: [
    ...Object.keys(LIST_ICONS).map(name => ({
      name,
      component: StageListScreen,
      permission,
    })),
    {
      name: 'PickOrder',
      component: createStageScreen('pick', ClaimablePickOrder),
      permission,
      fallbackScreen: 'Pick',
    },
    {
      name: 'UnpickOrder',
      component: createStageScreen('unpick', UnpickOrder),
      permission,
      fallbackScreen: 'Pick',
    },
    // A packed order stays open here, for its carton labels and for unpacking.
    {
      name: 'PackOrder',
      component: createStageScreen('pack', PackOrder, ['packing', 'packed']),
      permission,
      fallbackScreen: 'Pack',
    },
    {
      name: 'PackAndShip',
      component: PackAndShipScreen,
      permission,
      fallbackScreen: 'Pack',
      requiredParams: [],
    },
    {
      name: 'ShipOrder',
      component: createStageScreen('shipment', ShipOrder),
      permission,
      fallbackScreen: 'Ship',
    },
  ],
  menuEntries: Object.entries(LIST_ICONS).map(([screen, icon]) => ({
    section: 'floor',
    label: `fulfilment:lists.${screen}.title`,
    icon,
    screen,
    permission,
    getCount: ({state}) => listStageOrders(state, screen).length,
  })),
  salesOrderNotices: [
    {component: RestrictedStockNotice, permission: 'viewSalesOrders'},
  ],
  salesOrderActions: [{component: NextStageButton, permission}],
  scanTargets: [{permission, getRoute: getScanRoute}],
};
