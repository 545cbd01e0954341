import {
  hasStockToSend,
  OPEN_TRANSFER_STATUSES,
} from '@aisleworks/domain/features/transfers/transferOrders.js';
import {sortByDueDate} from '../../../utils/sortByDueDate.js';

export const TRANSFER_ICON = 'home-switch-outline';

/** A replica holds only its own warehouse. */
export const isInbound = (state, order) =>
  Boolean(state.get('warehouses', order.toWarehouseId));

/** Returns the floor task that `order` has in the device's warehouse, if any. */
export function getTaskScreen(state, order) {
  if (isInbound(state, order)) {
    return OPEN_TRANSFER_STATUSES.includes(order.status) && 'ReceiveTransfer';
  }
  return (
    Boolean(state.get('warehouses', order.warehouseId)) &&
    hasStockToSend(order) &&
    'SendTransfer'
  );
}

/** Goods can arrive on a cancelled order, when its source sent them offline. */
export function getTransferRoute(state, order) {
  const isReceivable = isInbound(state, order) && order.isCancelled;
  return [
    isReceivable
      ? 'ReceiveTransfer'
      : getTaskScreen(state, order) || 'TransferOrder',
    {id: order.id},
  ];
}

export function listOpenTransfers(state) {
  return sortByDueDate(
    state
      .list('transferOrders')
      .filter(order => OPEN_TRANSFER_STATUSES.includes(order.status)),
  );
}

/** Returns true when goods of `order` wait to be sent from the device's warehouse or are on their way to it. */
export function hasFloorWork(state, order) {
  return isInbound(state, order)
    ? order.status === 'in_transit'
    : hasStockToSend(order);
}

export function describeTransferRoute({warehouseName, toWarehouseName}) {
  return `${warehouseName} → ${toWarehouseName}`;
}
