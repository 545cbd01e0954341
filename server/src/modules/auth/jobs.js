import {deleteOldMailFailures} from './mailStatus.js';
import {deleteExpiredTokens} from './tokens.js';

export default {
  name: 'deleteExpiredCredentials',
  intervalMs: 3_600_000,
  async run({db}) {
    await db('rate_limits').where('expiresAt', '<', new Date()).delete();
    await db('sign_in_codes').where('expiresAt', '<', new Date()).delete();
    await deleteExpiredTokens(db);
    await deleteOldMailFailures(db);
  },
};
