import {foldCase} from '@aisleworks/domain/common/codes.js';
import {
  codeField,
  createRecordSchema,
  timestampField,
} from '@aisleworks/domain/common/fields.js';
import {resolveWarehouseId} from '@aisleworks/domain/common/roles.js';
import {binRangeSchema} from '@aisleworks/domain/features/warehouses/binRange.js';
import {binInputSchema} from '@aisleworks/domain/features/warehouses/warehouses.js';
import {BIN_KINDS} from '@aisleworks/domain/ledger/bins.js';
import {keyBy} from 'es-toolkit';
import {z} from 'zod';
import {runInTransaction} from '../../../database/transactions.js';
import {createEnumFilter, defineFilters} from '../../../records/filters.js';
import {registerRecordRoutes} from '../../../records/recordRoutes.js';
import {countBinItems} from '../../ledger/queries/balances.js';
import {fetchWithLastCount} from '../../ledger/queries/binCounts.js';
import {binRepository} from './repository.js';
import {createBin, createBinRange, deleteBin, updateBin} from './service.js';

export default function registerBinRoutes(app) {
  registerRecordRoutes(app, {
    path: '/bins',
    repository: binRepository,
    readPermission: 'lookup',
    writePermission: 'manage',
    inputSchema: binInputSchema,
    recordSchema: createRecordSchema(binInputSchema, {
      kind: z.enum(BIN_KINDS),
      deleted: z.boolean(),
      itemCount: z.int(),
      countedAt: timestampField.nullable(),
    }),
    ...defineFilters({
      code: {
        schema: codeField,
        applyFilter: (query, code) => query.where({codeKey: foldCase(code)}),
      },
      kind: createEnumFilter(BIN_KINDS),
    }),
    async presentRecords(db, user, bins) {
      const ids = bins.map(bin => bin.id);
      const countsByBinId = await countBinItems(db, ids);
      const lastCountsById = keyBy(
        await fetchWithLastCount(
          db,
          db('bins').select('id').whereIn('id', ids),
        ),
        bin => bin.id,
      );
      return bins.map(bin => ({
        ...bin,
        countedAt: lastCountsById[bin.id]?.countedAt ?? null,
        itemCount: countsByBinId.get(bin.id) ?? 0,
      }));
    },
    createRecord: createBin,
    updateRecord: updateBin,
    deleteRecord: deleteBin,
  });

  app.post('/bins/range', {
    config: {permission: 'manage'},
    schema: {
      summary: 'Create the missing bins of a range, such as A-01-1 to A-20-4',
      body: binRangeSchema,
      response: {
        200: z.object({createdCount: z.int(), unchangedCount: z.int()}),
      },
    },
    handler: ({user, body}) =>
      runInTransaction(app.db, trx =>
        createBinRange(trx, user, {
          ...body,
          warehouseId: resolveWarehouseId(user, body.warehouseId),
        }),
      ),
  });
}
