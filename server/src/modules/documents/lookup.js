import {foldCase} from '@aisleworks/domain/common/codes.js';
import {
  canSpanWarehouses,
  hasReadPermission,
} from '@aisleworks/domain/common/roles.js';
import {transferOrderRecord} from '@aisleworks/domain/features/transfers/transferOrders.js';
import {warrantyClaimRecord} from '@aisleworks/domain/features/warranties/claims.js';
import {whereInWarehouse} from '../../records/recordWarehouses.js';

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
  {...transferOrderRecord, permission: 'transfer'},
  // An order's number opens the order, not its invoice.
  {
    collection: 'invoices',
    table: 'invoices',
    permission: 'sell',
    statusColumn: 'kind',
    conditionSql: 'NOT (number <=> sourceNumber)',
  },
  {...warrantyClaimRecord, permission: 'viewClaims'},
];

export const NUMBERED_COLLECTIONS = NUMBERED_RECORDS.map(
  ({collection}) => collection,
);

/** Returns the records with `number` that `user` may read. The code of a carton or tote finds its sales order. */
export async function findDocumentsByNumber(db, user, number) {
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
      hasReadPermission(user, permission),
    ).map(async definition => {
      const {
        collection,
        table,
        statusColumn = 'status',
        conditionSql = 'TRUE',
      } = definition;
      const rows = await db(table)
        .select('id', 'number', {status: statusColumn})
        .whereRaw(conditionSql)
        .where(
          filter =>
            canSpanWarehouses(user) ||
            whereInWarehouse(filter, definition, user.warehouseId),
        )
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
