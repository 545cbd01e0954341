import {createError} from '@aisleworks/domain/common/errors.js';
import {codeField, idField} from '@aisleworks/domain/common/fields.js';
import {resolveWarehouseId} from '@aisleworks/domain/common/roles.js';
import {pick} from 'es-toolkit';
import {defineWarehouseListRoute} from '../../records/listRoute.js';
import {createPageSchema, pageQuerySchema} from '../../records/paging.js';
import {idParamsSchema} from '../../records/recordRoutes.js';
import {registerPostingRoutes} from './postingRoutes.js';
import {BALANCE_LIST} from './queries/balanceList.js';
import {listItemHistory} from './queries/itemHistory.js';
import {MOVEMENT_LIST} from './queries/movementList.js';
import {
  findTransactionsWithEntries,
  listTransactions,
  presentTransaction,
} from './queries/transactions.js';
import {ledgerEntrySchema, storedTransactionSchema} from './schemas.js';

const warehousePageQuerySchema = pageQuerySchema.extend({
  warehouseId: idField.optional(),
});

function getFilters({user, query}) {
  return {...query, warehouseId: resolveWarehouseId(user, query.warehouseId)};
}

export default function registerLedgerRoutes(app) {
  const {db} = app;
  registerPostingRoutes(app);

  app.get('/stock-balances', defineWarehouseListRoute(db, BALANCE_LIST));
  app.get('/stock-movements', defineWarehouseListRoute(db, MOVEMENT_LIST));

  app.get('/ledger-entries', {
    config: {permission: 'lookup'},
    schema: {
      summary: "List an item's movements with the running balance",
      querystring: warehousePageQuerySchema.extend({
        itemId: idField,
        lotOrSerial: codeField.optional(),
      }),
      response: {200: createPageSchema(ledgerEntrySchema)},
    },
    handler: async request => listItemHistory(db, getFilters(request)),
  });

  app.get('/stock-txns', {
    config: {permission: 'audit'},
    schema: {
      summary: 'List stock transactions; status=held lists the approvals',
      querystring: warehousePageQuerySchema.extend({
        status: storedTransactionSchema.shape.status.default('posted'),
        type: storedTransactionSchema.shape.type.optional(),
        refId: idField.optional(),
      }),
      response: {200: createPageSchema(storedTransactionSchema)},
    },
    handler: async request =>
      listTransactions(
        db,
        pick(getFilters(request), ['warehouseId', 'status', 'type', 'refId']),
        request.query,
      ),
  });

  app.get('/stock-txns/:id', {
    config: {permission: 'audit'},
    schema: {
      summary: 'Read one stock transaction with its ledger entries',
      params: idParamsSchema,
      response: {200: storedTransactionSchema},
    },
    async handler({params}) {
      const [storedTransaction] = await findTransactionsWithEntries(db, [
        params.id,
      ]);
      if (!storedTransaction) {
        throw createError('NOT_FOUND', {label: 'stock action'});
      }
      return {
        ...presentTransaction(storedTransaction),
        entries: storedTransaction.entries,
      };
    },
  });
}
