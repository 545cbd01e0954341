import {hasPermission} from '@aisleworks/domain/common/roles.js';

const NUMBERED_RECORDS = [
  {collection: 'quotes', table: 'quotes', permission: 'sell'},
  {
    collection: 'salesOrders',
    table: 'sales_orders',
    permission: 'viewSalesOrders',
  },
  {
    collection: 'purchaseOrders',
    table: 'purchase_orders',
    permission: 'receive',
  },
  {collection: 'workOrders', table: 'work_orders', permission: 'produce'},
];

export const NUMBERED_COLLECTIONS = NUMBERED_RECORDS.map(
  ({collection}) => collection,
);

/** Returns the records with `number` that `user` may read. A carton's number finds its sales order. */
export async function findDocumentsByNumber(db, user, number) {
  const scope = hasPermission(user, 'manage')
    ? {}
    : {warehouseId: user.warehouseId};
  const carton = await db('cartons').where({number}).first('orderId');
  const results = await Promise.all(
    NUMBERED_RECORDS.filter(({permission}) =>
      hasPermission(user, permission),
    ).map(async ({collection, table}) => {
      const rows = await db(table)
        .select('id', 'number', 'status')
        .where(scope)
        .where(
          carton && collection === 'salesOrders'
            ? {id: carton.orderId}
            : {number},
        );
      return rows.map(row => ({collection, ...row}));
    }),
  );
  return results.flat();
}
