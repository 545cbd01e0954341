import {
  dateField,
  idField,
  idListField,
} from '@aisleworks/domain/common/fields.js';
import {sumQtyBy} from '@aisleworks/domain/ledger/lines.js';
import {uniq} from 'es-toolkit';
import {z} from 'zod';
import {createPageSchema} from '../../records/paging.js';
import {findStockTotals} from '../ledger/queries/stockTotals.js';
import {loadWarehouseScope} from '../warehouses/scope.js';
import {ITEM_FIGURES_SHAPE} from './itemFigures.js';
import {listItemOutlooks} from './outlook.js';

const outlookSchema = z.object({
  itemId: idField,
  onHand: z.number(),
  ...ITEM_FIGURES_SHAPE,
  qtyNow: z
    .number()
    .describe('`availableQty` plus the unpicked reservation of `orderId`'),
  supply: z
    .array(z.object({date: dateField, qty: z.number()}))
    .describe('The arrivals that no order ahead waits for'),
});

export default function registerAvailabilityRoutes(app) {
  const {db} = app;

  app.get('/availability', {
    config: {permission: 'lookup'},
    schema: {
      summary: 'Read how much of some items an order can have, now and later',
      querystring: z.object({
        itemIds: idListField,
        orderId: idField.optional(),
        warehouseId: idField.optional(),
      }),
      response: {200: createPageSchema(outlookSchema)},
    },
    async handler({user, query}) {
      const scope = await loadWarehouseScope(db, user, query.warehouseId);
      const itemIds = uniq(query.itemIds);
      const [outlooks, balances] = await Promise.all([
        listItemOutlooks(db, scope, {itemIds, refId: query.orderId}),
        findStockTotals(db, itemIds),
      ]);
      const onHandByItemId = sumQtyBy(
        balances.filter(row => row.warehouseId === scope.warehouseId),
        row => row.itemId,
      );
      return {
        data: outlooks.map(outlook => ({
          ...outlook,
          onHand: onHandByItemId.get(outlook.itemId) ?? 0,
        })),
        nextCursor: null,
      };
    },
  });
}
