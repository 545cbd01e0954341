import {loadModuleExports} from '../../../loadModules.js';

/**
 * Each module's `posting.js`, for records that transaction handlers read or write:
 * - `repository` saves the changes to its collection, and loads the orders that `refId` names.
 * - `loadRecords(trx, {state, transactions, lines})` returns `{collection: records}` to add to the
 *   state. It runs after orders and items are locked. `prefetchRecords(trx, {state, transactions})` does the same
 *   when the state has only those, and so needs no round trip of its own.
 * - `writeRecords(trx, {state, postings})` stores other effects. It runs after lots are written.
 */
export const POSTING_PARTICIPANTS = await loadModuleExports('posting.js');
