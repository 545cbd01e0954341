import {idField} from '@aisleworks/domain/common/fields.js';
import {canSpanWarehouses} from '@aisleworks/domain/common/roles.js';
import {creditNoteInputSchema} from '@aisleworks/domain/features/invoices/creditNotes.js';
import {INVOICE_KINDS} from '@aisleworks/domain/features/invoices/invoices.js';
import {z} from 'zod';
import {runInTransaction} from '../../database/transactions.js';
import {
  CODE_FILTER,
  createDateFilters,
  createEnumFilter,
  createLineItemFilter,
  defineFilters,
  ID_FILTER,
} from '../../records/filters.js';
import {
  idParamsSchema,
  registerRecordRoutes,
} from '../../records/recordRoutes.js';
import {creditInvoice} from './creditNotes.js';
import {
  applyAmountSigns,
  invoiceSchema,
  presentInvoices,
} from './presentation.js';
import {invoiceRepository} from './repository.js';

export default function registerInvoiceRoutes(app) {
  registerRecordRoutes(app, {
    path: '/invoices',
    repository: invoiceRepository,
    readPermission: 'sell',
    recordSchema: invoiceSchema,
    ...defineFilters({
      kind: createEnumFilter(INVOICE_KINDS),
      number: CODE_FILTER,
      customerId: ID_FILTER,
      sourceId: ID_FILTER,
      exportId: ID_FILTER,
      itemId: createLineItemFilter(invoiceRepository),
      isExported: {
        schema: z.stringbool(),
        applyFilter: (query, isExported) =>
          isExported
            ? query.whereNotNull('exportId')
            : query.whereNull('exportId'),
      },
      ...createDateFilters('date', 'invoiceDate'),
      ...createDateFilters('due', 'dueDate'),
    }),
    spansWarehouses: (user, {warehouseId, customerId, sourceId, exportId}) =>
      canSpanWarehouses(user) &&
      Boolean(sourceId || exportId || (customerId && !warehouseId)),
    presentRecords: (db, user, invoices, {format}) =>
      format ? invoices.map(applyAmountSigns) : presentInvoices(db, invoices),
  });

  app.post('/invoices/:id/credit-notes', {
    config: {permission: 'account'},
    schema: {
      summary:
        'Credit quantities, amounts or freight of one invoice, without goods',
      description:
        'Amounts are before tax. Repeating a request with its `id` issues no second credit note.',
      params: idParamsSchema,
      body: creditNoteInputSchema.extend({id: idField.optional()}),
      response: {200: invoiceSchema, 201: invoiceSchema},
    },
    async handler({user, params, body}, reply) {
      const {id, isNew} = await runInTransaction(app.db, trx =>
        creditInvoice(trx, user, params.id, body),
      );
      const [creditNote] = await presentInvoices(
        app.db,
        await invoiceRepository.findByIds(app.db, [id]),
      );
      reply.code(isNew ? 201 : 200);
      return creditNote;
    },
  });
}
