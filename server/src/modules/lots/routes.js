import {
  expiryInputSchema,
  holdInputSchema,
  lotKeySchema,
} from '@aisleworks/domain/features/lots/lots.js';
import {z} from 'zod';
import {runInTransaction} from '../../database/transactions.js';
import {defineWarehouseListRoute} from '../../records/listRoute.js';
import {createPageSchema, pageQuerySchema} from '../../records/paging.js';
import {listLotHistory, lotHistoryEntrySchema} from './history.js';
import {getDescribedLot, LOT_LIST} from './repository.js';
import {lotSchema} from './schemas.js';
import {setExpiryDate, setHolds} from './service.js';
import {addLotSpellingHook} from './spelling.js';

const readConfig = {permission: 'audit'};
const config = {permission: 'manage'};

const HOLD_ROUTES = [
  {url: '/lots/hold', isHeld: true, summary: 'Put a lot or serial on hold'},
  {
    url: '/lots/release',
    isHeld: false,
    summary: 'Lift the hold on a lot or serial',
  },
];

export default function registerLotRoutes(app) {
  const {db} = app;
  addLotSpellingHook(app);

  app.get('/lots', defineWarehouseListRoute(db, {...readConfig, ...LOT_LIST}));

  app.get('/lots/history', {
    config: readConfig,
    schema: {
      summary: 'List the movements, holds and rentals of a lot or serial',
      querystring: pageQuerySchema.extend(lotKeySchema.shape),
      response: {200: createPageSchema(lotHistoryEntrySchema)},
    },
    handler: ({query: {itemId, lotOrSerial, ...pageQuery}}) =>
      listLotHistory(db, {itemId, lotOrSerial}, pageQuery),
  });

  app.post('/lots/expiry', {
    config,
    schema: {
      summary: 'Correct the expiry date of a lot or serial',
      body: expiryInputSchema,
      response: {200: lotSchema},
    },
    async handler({user, body}) {
      await runInTransaction(db, trx => setExpiryDate(trx, user, body));
      return getDescribedLot(db, body);
    },
  });

  for (const {url, isHeld, summary} of HOLD_ROUTES) {
    app.post(url, {
      config,
      schema: {
        summary,
        body: holdInputSchema,
        response: {200: lotSchema.extend({changedCount: z.int()})},
      },
      async handler({user, body: {reason, ...stock}}) {
        const changedCount = await runInTransaction(db, trx =>
          setHolds(trx, user, [stock], {isHeld, reason}),
        );
        return {...(await getDescribedLot(db, stock)), changedCount};
      },
    });
  }
}
