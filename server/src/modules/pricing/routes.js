import {createRecordSchema} from '@aisleworks/domain/common/fields.js';
import {createPricingError} from '@aisleworks/domain/features/pricing/errors.js';
import {priceListInputSchema} from '@aisleworks/domain/features/pricing/priceLists.js';
import {z} from 'zod';
import {registerRecordRoutes} from '../../records/recordRoutes.js';
import {assertUnique} from '../../records/references.js';
import {deleteRecord, saveRecords} from '../../records/saveRecords.js';
import {priceListRepository, taxCodeRepository} from './repository.js';
import {completePriceList} from './service.js';

function registerNamedCollection(
  app,
  {path, repository, readPermission, inUseCode, completeRecord, recordSchema},
) {
  async function saveRecord(trx, user, before, changes) {
    const record = {...before, ...changes};
    await assertUnique(trx, repository, record, {
      field: 'name',
      label: 'The name',
    });
    const after = (await completeRecord?.(trx, record, before)) ?? record;
    const [savedRecord] = await saveRecords(trx, repository, [
      {before, after, user},
    ]);
    return savedRecord;
  }

  registerRecordRoutes(app, {
    path,
    repository,
    readPermission,
    writePermission: 'manage',
    inputSchema: repository.inputSchema,
    recordSchema,
    createRecord: (trx, user, input) => saveRecord(trx, user, null, input),
    updateRecord: saveRecord,
    deleteRecord: (trx, user, record) =>
      deleteRecord(trx, user, repository, record, {
        inUseError: createPricingError(inUseCode),
      }),
  });
}

export default function registerPricingRoutes(app) {
  registerNamedCollection(app, {
    path: '/tax-codes',
    repository: taxCodeRepository,
    readPermission: 'editCustomers',
    inUseCode: 'TAX_CODE_IN_USE',
  });
  registerNamedCollection(app, {
    path: '/price-lists',
    repository: priceListRepository,
    readPermission: 'sell',
    inUseCode: 'PRICE_LIST_IN_USE',
    completeRecord: completePriceList,
    recordSchema: createRecordSchema(priceListInputSchema, {
      priceCount: z.int(),
    }),
  });
}
