import {loadModuleExports} from '../../../loadModules.js';

/**
 * Each module's `posting.js`, for records that transaction handlers read or write:
 * - `repository` saves the changes to its collection, and loads the orders that `refId` names.
 * - `loadRecords(trx, {state, transactions, lines})` returns `{collection: records}` to add to the
 *   state. It runs after orders and items are locked.
 * - `prefetchRecords(trx, {state, transactions})` may read only the state's orders and items, and so needs no round
 *   trip of its own. It returns records likewise, or nothing when it fills a memo of the transaction.
 * - `writeRecords(trx, {state, postings})` stores other effects. It runs after lots are written.
 */
export const POSTING_PARTICIPANTS = await loadModuleExports('posting.js');
