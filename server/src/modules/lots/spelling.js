import {matchStoredLotSpellings} from '../ledger/queries/balances.js';

/** Replaces the `lotOrSerial` of each request to the routes of `app` with its recorded spelling. */
export function addLotSpellingHook(app) {
  app.addHook('preHandler', async ({body, query}) => {
    const input = body ?? query;
    const [stock] = await matchStoredLotSpellings(app.db, [input]);
    Object.assign(input, stock);
  });
}
