import {
  codeField,
  createLinesField,
  idField,
} from '@aisleworks/domain/common/fields.js';
import {z} from 'zod';
import {createPageSchema} from '../../records/paging.js';
import {findSerials} from './repository.js';

export default function registerSerialRoutes(app) {
  app.post('/serials/lookup', {
    config: {permission: 'lookup'},
    schema: {
      summary:
        'Find serials, in stock or not, and the order on which a customer holds each',
      body: z.object({serials: createLinesField(codeField)}),
      response: {
        200: createPageSchema(
          z.object({
            itemId: idField,
            lotOrSerial: z.string(),
            orderNumber: z.string().nullable(),
          }),
        ),
      },
    },
    handler: async ({body}) => ({
      data: await findSerials(app.db, body.serials),
      nextCursor: null,
    }),
  });
}
