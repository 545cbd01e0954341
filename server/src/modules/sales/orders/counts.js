import {UNSHIPPED_STATUSES} from '@aisleworks/domain/features/sales/salesOrders.js';

const selectUnshippedOrders = (db, {warehouseId}) =>
  db('sales_orders').where({warehouseId}).whereIn('status', UNSHIPPED_STATUSES);

export default [
  {
    name: 'heldOrders',
    permission: 'sell',
    selectRows: (db, user) =>
      selectUnshippedOrders(db, user).where({isHeld: true}),
  },
  {
    name: 'shortOrders',
    permission: 'sell',
    selectRows: (db, {warehouseId}) =>
      db('reservations')
        .distinct('refId')
        .where({warehouseId, refType: 'salesOrder'})
        .whereRaw('qty < qtyNeeded'),
  },
  {
    name: 'unshippedOrders',
    permission: 'sell',
    selectRows: selectUnshippedOrders,
  },
  {
    name: 'lateOrders',
    permission: 'sell',
    selectRows: (db, user, today) =>
      selectUnshippedOrders(db, user).where('dueDate', '<', today),
  },
];
