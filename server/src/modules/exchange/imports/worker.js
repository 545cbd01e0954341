import {connectDatabase} from '../../../database/connection.js';
import {buildFailure} from '../../../workers/failures.js';
import {runImport} from './runImport.js';

/** `runImport` on connections of its own. */
export default async function runTask({databaseUrl, user, request}) {
  const db = connectDatabase(databaseUrl);
  try {
    return await runImport(db, user, request).catch(buildFailure);
  } finally {
    await db.destroy();
  }
}
