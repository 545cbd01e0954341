import {idField} from '@aisleworks/domain/common/fields.js';
import {
  reorderRuleInputSchema,
  reorderRuleRecord,
} from '@aisleworks/domain/features/planning/reorderRules.js';
import {z} from 'zod';
import {
  runInSnapshot,
  runInTransaction,
} from '../../../database/transactions.js';
import {createPageSchema} from '../../../records/paging.js';
import {idParamsSchema} from '../../../records/recordRoutes.js';
import {ITEM_FIGURES_SHAPE} from '../../reservations/itemFigures.js';
import {listItemWarehouses, putReorderRule} from './service.js';

const itemWarehouseSchema = z.object({
  itemId: idField,
  warehouseId: idField,
  warehouseName: z.string(),
  onHand: z.number(),
  ...ITEM_FIGURES_SHAPE,
  inTransitQty: z
    .number()
    .describe('The part of `incomingQty` that another warehouse has sent'),
  reorderPoint: z.number().describe('As planning applies it'),
  maxQty: z.number().nullable(),
  rule: reorderRuleRecord.inputSchema.describe(
    'The levels that are set for this warehouse',
  ),
});

export default function registerReorderRuleRoutes(app) {
  const {db} = app;
  const readWarehouses = itemId =>
    runInSnapshot(db, trx => listItemWarehouses(trx, itemId));

  app.get('/items/:id/warehouses', {
    config: {permission: 'viewAllWarehouses'},
    schema: {
      summary: "List an item's quantities and reorder point in every warehouse",
      params: idParamsSchema,
      response: {200: createPageSchema(itemWarehouseSchema)},
    },
    handler: async ({params}) => ({
      data: await readWarehouses(params.id),
      nextCursor: null,
    }),
  });

  app.put('/items/:id/warehouses/:warehouseId', {
    config: {permission: 'manage'},
    schema: {
      summary: "Set an item's reorder point and maximum in one warehouse",
      description: "An absent or null value falls back on the item's own.",
      params: idParamsSchema.extend({warehouseId: idField}),
      body: reorderRuleInputSchema,
      response: {200: itemWarehouseSchema},
    },
    async handler({user, params: {id: itemId, warehouseId}, body}) {
      await runInTransaction(db, trx =>
        putReorderRule(trx, user, {itemId, warehouseId}, body),
      );
      return (await readWarehouses(itemId)).find(
        row => row.warehouseId === warehouseId,
      );
    },
  });
}
