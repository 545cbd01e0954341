import {createError} from '@aisleworks/domain/common/errors.js';
import {idField, palletCodeField} from '@aisleworks/domain/common/fields.js';
import {resolveWarehouseId} from '@aisleworks/domain/common/roles.js';
import {omit} from 'es-toolkit';
import {z} from 'zod';
import {balanceSchema, findPalletContents} from '../ledger/queries/balances.js';

const LOCATION_FIELDS = ['warehouseId', 'binId', 'binCode'];

const palletSchema = z.object({
  code: z.string(),
  warehouseId: idField
    .nullable()
    .describe('Null while the pallet is in transit'),
  binId: idField,
  binCode: z.string(),
  contents: z.array(
    balanceSchema.omit({binId: true, binCode: true}).extend({
      sku: z.string(),
      itemName: z.string(),
      uom: z.string(),
      holdReason: z.string().nullable(),
    }),
  ),
});

export default function registerPalletRoutes(app) {
  app.get('/pallets/:code', {
    config: {permission: 'lookup'},
    schema: {
      summary: 'Read the bin and contents of a pallet that holds stock',
      params: z.object({code: palletCodeField}),
      response: {200: palletSchema},
    },
    async handler({user, params: {code}}) {
      const balances = await findPalletContents(app.db, code);
      if (balances.length === 0) {
        throw createError('NOT_FOUND', {label: 'pallet'});
      }
      const [{warehouseId, binId, binCode}] = balances;
      return {
        code,
        warehouseId: warehouseId && resolveWarehouseId(user, warehouseId),
        binId,
        binCode,
        contents: balances.map(balance => omit(balance, LOCATION_FIELDS)),
      };
    },
  });
}
