import {prorateDecimal} from '@aisleworks/domain/common/decimal.js';
import {idField, timestampField} from '@aisleworks/domain/common/fields.js';
import {keyBy} from 'es-toolkit';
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
  refLineId: idField,
  packName: z.string().nullable(),
  packQty: z.number().nullable(),
  packCost: z.number().nullable(),
  isCorrected: z.boolean(),
  occurredAt: timestampField,
});

/** A receipt line has its order line's pack, and that line's exact pack cost unless its own cost differs. */
function addPackFields({totalCost, ...line}, orderLine = {}) {
  const {
    packName = null,
    packQty = null,
    packCost = null,
    unitCost,
  } = orderLine;
  const hasOwnCost = packQty && line.qty > 0 && line.unitCost !== unitCost;
  return {
    ...line,
    packName,
    packQty,
    packCost: hasOwnCost
      ? prorateDecimal(totalCost, packQty, line.qty)
      : packCost,
  };
}

export default function registerReceiptLineRoutes(app) {
  app.get('/purchase-orders/:id/receipt-lines', {
    config: {permission: 'audit'},
    schema: {
      summary:
        "List the lines of an order's receipts, as corrected, newest first",
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: {200: createPageSchema(receiptLineSchema)},
    },
    async handler({params, query}) {
      const {id, lines} = await purchaseOrderRepository.getById(
        app.db,
        params.id,
      );
      const page = await listReceiptLines(app.db, id, query);
      const linesById = keyBy(lines, line => line.id);
      return {
        ...page,
        data: page.data.map(line =>
          addPackFields(line, linesById[line.refLineId]),
        ),
      };
    },
  });
}
