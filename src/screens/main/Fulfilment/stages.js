import {canPackAndShip} from '@aisleworks/domain/features/fulfilment/packAndShip.js';
import {hasPutBacks} from '@aisleworks/domain/features/fulfilment/putBacks.js';
import {hasOnlyServices} from '@aisleworks/domain/features/sales/services.js';
import {sortBy} from 'es-toolkit';
import {sortByDueDate} from '../../../utils/sortByDueDate.js';

const PUT_BACK_ROUTES = {list: 'Pick', screen: 'UnpickOrder'};

/** The work list that shows each order status, and the screen that continues the order. */
const ROUTES_BY_STATUS = {
  open: {list: 'Pick', screen: 'PickOrder'},
  picking: {list: 'Pick', screen: 'PickOrder'},
  cancelled: PUT_BACK_ROUTES,
  packing: {list: 'Pack', screen: 'PackOrder'},
  packed: {list: 'Ship', screen: 'ShipOrder'},
};

export const LIST_ICONS = {
  Pick: 'cart-outline',
  Pack: 'package-variant',
  Ship: 'truck-fast-outline',
};

export function getStageRoutes(order) {
  if (hasPutBacks(order)) {
    return PUT_BACK_ROUTES;
  }
  if (order.toteCode && canPackAndShip(order)) {
    return {list: 'Pack', screen: 'PackAndShip'};
  }
  const isFinished =
    order.status === 'cancelled' && order.pickedStock.length === 0;
  return isFinished || hasOnlyServices(order)
    ? undefined
    : ROUTES_BY_STATUS[order.status];
}

export function listStageOrders(state, listName) {
  return state
    .list('salesOrders')
    .filter(order => getStageRoutes(order)?.list === listName);
}

/** Sorts prioritized orders first and held ones last, each by due date. */
export function sortStageOrders(orders) {
  return sortBy(sortByDueDate(orders), [
    order => order.isHeld,
    order => !order.isPrioritized,
  ]);
}
