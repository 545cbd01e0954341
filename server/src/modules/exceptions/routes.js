import {
  codeField,
  createRecordSchema,
  idField,
  makeOptional,
  noteField,
} from '@aisleworks/domain/common/fields.js';
import {
  EXCEPTION_ACTIONS,
  EXCEPTION_STATUSES,
  exceptionRecord,
} from '@aisleworks/domain/features/exceptions/exceptions.js';
import {uniq} from 'es-toolkit';
import {z} from 'zod';
import {runInTransaction} from '../../database/transactions.js';
import {
  createEnumFilter,
  defineFilters,
  ID_FILTER,
} from '../../records/filters.js';
import {
  idParamsSchema,
  registerRecordRoutes,
} from '../../records/recordRoutes.js';
import {retryLostWork} from './lostWork.js';
import {exceptionRepository, whereListedFor} from './repository.js';
import {presentExceptions, resolveException} from './service.js';

const KINDS = Object.keys(EXCEPTION_ACTIONS);
const actionField = z.enum(uniq(Object.values(EXCEPTION_ACTIONS).flat()));
const {filterShape, applyFilters} = defineFilters({
  kind: createEnumFilter(KINDS),
  refId: ID_FILTER,
});

export default function registerExceptionRoutes(app) {
  registerRecordRoutes(app, {
    path: '/stock-exceptions',
    repository: exceptionRepository,
    readPermission: 'supervise',
    writePermission: 'supervise',
    inputSchema: exceptionRecord.inputSchema,
    recordSchema: createRecordSchema(exceptionRecord.inputSchema, {
      kind: z.enum(KINDS),
      status: z.enum(EXCEPTION_STATUSES),
      actions: z.array(actionField),
      txnId: idField.nullable(),
      postedTxnId: idField.nullable(),
      refNumber: z.string().nullable(),
      details: z.looseObject({}),
    }),
    filterShape: {
      ...filterShape,
      status: z.enum(EXCEPTION_STATUSES).default('open'),
    },
    applyFilters: (query, filters, user) =>
      applyFilters(
        query.where({status: filters.status}).modify(whereListedFor, user),
        filters,
      ),
    presentRecords: presentExceptions,
  });

  app.post('/stock-exceptions/:id/resolve', {
    config: {permission: 'supervise'},
    schema: {
      summary: 'Resolve an exception with one of its actions',
      params: idParamsSchema,
      body: z.object({
        action: actionField,
        reason: makeOptional(noteField),
        orderNumber: makeOptional(codeField).describe(
          'For `lostWork`, the order that replaces one that the backup lacks.',
        ),
      }),
      response: {
        200: z.looseObject({
          id: idField,
          resolution: actionField,
          postedTxnId: idField.nullable(),
        }),
      },
    },
    async handler({user, params: {id}, body}) {
      await runInTransaction(app.db, trx =>
        resolveException(trx, user, id, body),
      );
      const [exception] = await presentExceptions(app.db, user, [
        await exceptionRepository.getById(app.db, id),
      ]);
      if (exception.kind === 'lostWork' && body.action === 'post') {
        await retryLostWork(app);
      }
      return exception;
    },
  });
}
