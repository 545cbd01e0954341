import {idField} from '@aisleworks/domain/common/fields.js';
import {ORDER_KINDS} from '@aisleworks/domain/common/orderKinds.js';
import {z} from 'zod';
import {itemRepository} from '../../items/repository.js';
import {defineScopedRoute} from '../../warehouses/scopedRoute.js';
import {readProjection} from './service.js';

const rowSchema = z.object({
  refType: z.enum(Object.keys(ORDER_KINDS)),
  refId: idField.optional(),
  refLineId: idField.nullish(),
  number: z.string().optional(),
  status: z.string().optional(),
  partnerName: z.string().nullish(),
  dueDate: z.iso.date().nullable(),
  date: z.iso.date(),
  qtyChange: z.number(),
  qtyShort: z
    .number()
    .optional()
    .describe('The part of a demand that is neither reserved nor picked'),
  projectedQty: z.number(),
});

export default function registerProjectionRoutes(app) {
  app.get(
    '/items/:id/projection',
    defineScopedRoute({
      summary:
        "Read an item's open supply and demand, with its projected stock",
      permission: 'lookup',
      repository: itemRepository,
      responseSchema: z.object({
        openingQty: z.number(),
        points: z.array(z.object({date: z.iso.date(), qty: z.number()})),
        rowCount: z.int(),
        rows: z.array(rowSchema),
      }),
      readReport: readProjection,
    }),
  );
}
