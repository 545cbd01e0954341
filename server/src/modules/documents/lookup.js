import {foldCase} from '@aisleworks/domain/common/codes.js';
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

/** Returns the records with `number` that `user` may read. The code of a carton or tote finds its sales order. */
export async function findDocumentsByNumber(db, user, number) {
  const scope = hasPermission(user, 'manage')
    ? {}
    : {warehouseId: user.warehouseId};
  const container =
    (await db('cartons').where({number}).first('orderId')) ??
    (await db('sales_orders')
      .where({
        warehouseId: user.warehouseId,
        status: 'packing',
        toteCode: foldCase(number),
      })
      .first({orderId: 'id'}));
  const results = await Promise.all(
    NUMBERED_RECORDS.filter(({permission}) =>
      hasPermission(user, permission),
    ).map(async ({collection, table}) => {
      const rows = await db(table)
        .select('id', 'number', 'status')
        .where(scope)
        .where(
          container && collection === 'salesOrders'
            ? {id: container.orderId}
            : {number},
        );
      return rows.map(row => ({collection, ...row}));
    }),
  );
  return results.flat();
}
