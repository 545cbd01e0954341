import {foldCase} from '@aisleworks/domain/codes.js';
import {
  codeField,
  createRecordSchema,
  createTextField,
} from '@aisleworks/domain/fields.js';
import {itemInputSchema} from '@aisleworks/domain/masterData/schemas.js';
import {z} from 'zod';
import {registerRecordRoutes} from '../../records/recordRoutes.js';
import {deleteRecord} from '../../records/saveRecords.js';
import {balanceSchema} from '../ledger/balances.js';
import {itemRepository} from './repository.js';
import {findItemsByScan} from './scanLookup.js';
import {addItemStock, createItem, updateItem} from './service.js';

export default function registerItemRoutes(app) {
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
      balances: z.array(balanceSchema),
    }),
    filterShape: {
      barcode: createTextField(2000).optional(),
      sku: codeField.optional(),
    },
    findRecords(db, user, {barcode, sku}) {
      if (sku) {
        return itemRepository.findByColumn(db, 'skuKey', [foldCase(sku)]);
      }
      return barcode && findItemsByScan(db, barcode);
    },
    present: addItemStock,
    create: createItem,
    update: updateItem,
    remove: (trx, user, item) => deleteRecord(trx, user, itemRepository, item),
  });
}
