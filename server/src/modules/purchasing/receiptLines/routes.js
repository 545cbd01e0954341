import {idField, timestampField} from '@aisleworks/domain/common/fields.js';
import {z} from 'zod';
import {createPageSchema, pageQuerySchema} from '../../../records/paging.js';
import {idParamsSchema} from '../../../records/recordRoutes.js';
import {listReceiptLines} from '../../ledger/queries/receipts.js';
import {purchaseOrderRepository} from '../repository.js';

const receiptLineSchema = z.object({
  id: z.int(),
  txnId: idField,
  itemId: idField,
  sku: z.string(),
  itemName: z.string(),
  uom: z.string(),
  lotOrSerial: z.string().nullable(),
  palletCode: z.string().nullable(),
  qty: z.number(),
  unitCost: z.number(),
  isCorrected: z.boolean(),
  occurredAt: timestampField,
});

export default function registerReceiptLineRoutes(app) {
  app.get('/purchase-orders/:id/receipt-lines', {
    config: {permission: 'purchase'},
    schema: {
      summary:
        "List the lines of an order's receipts, as corrected, newest first",
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: {200: createPageSchema(receiptLineSchema)},
    },
    async handler({params, query}) {
      const {id} = await purchaseOrderRepository.getById(app.db, params.id);
      return listReceiptLines(app.db, id, query);
    },
  });
}
