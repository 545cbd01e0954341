import {createGroupCommit} from '../database/groupCommit.js';
import {runFinalTasks} from '../database/transactions.js';
import {storeEditId} from './edits.js';

/** Returns `createRecord({user, input, editId})`, which resolves with the presented record. See `registerRecordRoutes`. */
export function createCreationQueue(
  db,
  {repository, createRecords, listLockedIds, presentNewRecords},
) {
  return createGroupCommit(db, {
    async work(trx, requests) {
      const records = await createRecords(trx, requests);
      await Promise.all(
        requests.map(({editId}, index) =>
          storeEditId(trx, repository, records[index], {editId}),
        ),
      );
      await runFinalTasks(trx);
      return presentNewRecords(
        trx,
        records.map(record => repository.normalizeRecord(record)),
      );
    },
    listRowIds: ({input}) => listLockedIds(input),
  });
}
