import {createBatchLoader} from '../database/batching.js';
import {createGroupCommit} from '../database/groupCommit.js';
import {storeEditId} from './edits.js';

/** Returns `createRecord({user, input, editId})`, which resolves with the presented record. See `registerRecordRoutes`. */
export function createCreationQueue(
  db,
  {repository, createRecords, listLockedIds, presentRecords},
) {
  const commitRequest = createGroupCommit(db, {
    async work(trx, requests) {
      const records = await createRecords(trx, requests);
      for (const [index, {editId}] of requests.entries()) {
        await storeEditId(trx, repository, records[index], {editId});
      }
      return records;
    },
    listRowIds: ({input}) => listLockedIds(input),
  });
  const presentRecord = createBatchLoader(records =>
    presentRecords(db, null, records),
  );
  return async request =>
    presentRecord(repository.normalizeRecord(await commitRequest(request)));
}
