import {foldCase} from '@aisleworks/domain/common/codes.js';
import {
  codeField,
  createRecordSchema,
  createTextField,
  idListField,
} from '@aisleworks/domain/common/fields.js';
import {resolveWarehouseId} from '@aisleworks/domain/common/roles.js';
import {
  itemInputSchema,
  TRACKING_MODES,
} from '@aisleworks/domain/features/items/items.js';
import {z} from 'zod';
import {createBatchLoader} from '../../database/batching.js';
import {
  CODE_FILTER,
  createEnumFilter,
  defineFilters,
  ID_FILTER,
} from '../../records/filters.js';
import {ITEM_USAGES} from '../../records/openWork.js';
import {registerRecordRoutes} from '../../records/recordRoutes.js';
import {deleteRecord} from '../../records/saveRecords.js';
import {balanceSchema} from '../ledger/queries/balances.js';
import {ITEM_FIGURES_SHAPE} from '../reservations/itemFigures.js';
import {registerCategoryRoute} from './categoryRoute.js';
import {itemRepository} from './repository.js';
import {lookUpScans} from './scanLookup.js';
import {addItemStock, createItem, updateItem} from './service.js';

const {filterShape, applyFilters} = defineFilters({
  category: CODE_FILTER,
  supplierId: ID_FILTER,
  tracking: createEnumFilter(TRACKING_MODES),
});

export default function registerItemRoutes(app) {
  const lookUpScan = createBatchLoader(lookups => lookUpScans(app.db, lookups));

  registerCategoryRoute(app);

  registerRecordRoutes(app, {
    path: '/items',
    repository: itemRepository,
    readPermission: 'lookup',
    writePermission: 'manage',
    inputSchema: itemInputSchema,
    recordSchema: createRecordSchema(itemInputSchema, {
      currentRevision: z.int(),
      deleted: z.boolean(),
      averageCost: z.number().optional(),
      onHand: z.number(),
      ...z.object(ITEM_FIGURES_SHAPE).partial().shape,
      balances: z.array(balanceSchema),
      hasMoreBalances: z
        .boolean()
        .describe(
          '`balances` is incomplete. Page through `/stock-balances?itemId=`.',
        ),
    }),
    applyFilters,
    filterShape: {
      ...filterShape,
      barcode: createTextField(2000).optional(),
      sku: codeField.optional(),
      ids: idListField.optional(),
    },
    async findRecords(db, user, filters) {
      const {barcode, sku, ids} = filters;
      if (ids) {
        return addItemStock(
          db,
          user,
          await itemRepository.findByIds(db, ids),
          filters,
        );
      }
      if (sku) {
        const items = await itemRepository.findByColumn(db, 'skuKey', [
          foldCase(sku),
        ]);
        return addItemStock(db, user, items, filters);
      }
      const warehouseId = resolveWarehouseId(user, filters.warehouseId);
      return barcode && lookUpScan({barcode, user, warehouseId});
    },
    presentRecords: addItemStock,
    usages: ITEM_USAGES,
    createRecord: createItem,
    updateRecord: updateItem,
    deleteRecord: (trx, user, item) =>
      deleteRecord(trx, user, itemRepository, item),
  });
}
