import {allowsCustomerReturn} from '@aisleworks/domain/features/returns/customerReturn.js';
import {
  customerReturnTask,
  supplierReturnTask,
} from '@aisleworks/domain/features/returns/returnTasks.js';
import {allowsSupplierReturn} from '@aisleworks/domain/features/returns/supplierReturn.js';
import {formatTotalQty} from '../../../utils/describeStock.js';

// What differs between the two returns. `name` is the task's screen, its draft name and its section
// of the locale file. Quantities are keyed by their labels under `quantities` there.

export const CUSTOMER_RETURN = {
  name: 'CustomerReturn',
  listScreen: 'CustomerReturns',
  searchScreen: 'CustomerReturnSearch',
  icon: 'package-down',
  collection: 'salesOrders',
  url: '/sales-orders',
  statuses: ['shipped'],
  task: customerReturnTask,
  allowsReturn: allowsCustomerReturn,
  getTimestamp: order => order.shippedAt,
  getOrderQuantities: (order, state) => ({
    shipped: formatTotalQty(order.pickedStock, state),
    returned: formatTotalQty(order.returns, state),
  }),
  getRowQuantities: row => ({
    shipped: row.qtyShipped,
    returned: row.qtyReturned,
  }),
};

export const SUPPLIER_RETURN = {
  name: 'SupplierReturn',
  listScreen: 'SupplierReturns',
  searchScreen: 'SupplierReturnSearch',
  icon: 'package-up',
  collection: 'purchaseOrders',
  url: '/purchase-orders',
  statuses: ['partial', 'received', 'closed'],
  task: supplierReturnTask,
  allowsReturn: allowsSupplierReturn,
  getTimestamp: order => order.createdAt,
  getOrderQuantities: (order, state) => ({
    ordered: formatTotalQty(order.lines, state, line => line.qtyOrdered),
    received: formatTotalQty(order.lines, state, line => line.qtyReceived),
  }),
  getRowQuantities: row => ({received: row.qtyReceived, inBin: row.binQty}),
};

export const RETURN_KINDS = [CUSTOMER_RETURN, SUPPLIER_RETURN];
