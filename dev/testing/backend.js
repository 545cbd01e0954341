import {parseConfig} from '../../server/src/config.js';
import {createServer} from '../../server/src/createServer.js';
import {connectDatabase} from '../../server/src/database/connection.js';
import {migrateDatabase} from '../../server/src/database/migrate.js';
import {runInTransaction} from '../../server/src/database/transactions.js';
import {issueToken} from '../../server/src/modules/auth/tokens.js';
import {userRepository} from '../../server/src/modules/company/users/repository.js';
import {createManager} from '../../server/src/modules/company/users/service.js';
import {startMailbox} from '../fakes/mailbox.js';
import {createApiClient} from './apiClient.js';
import {createDatabase} from './database.js';
import {TEST_LOGINS} from './testLogins.js';

async function findUser(db, email) {
  const [user] = await userRepository.findByColumn(db, 'email', [email]);
  return user;
}

/**
 * Creates the real server on `databaseUrl`, with a local mailbox and the test manager. It does not
 * listen yet. `environment` overrides the server's configuration.
 */
export async function createBackend({
  databaseUrl,
  timeZone = 'America/Chicago',
  environment,
  ...serverOptions
}) {
  await createDatabase(databaseUrl);
  const mailbox = await startMailbox();
  const config = parseConfig({
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Aisleworks <no-reply@aisleworks.test>',
    LOG_LEVEL: 'error',
    ...environment,
  });
  const db = connectDatabase(databaseUrl);
  await migrateDatabase(db);
  const app = await createServer({config, db, ...serverOptions});

  const createClient = async user =>
    createApiClient(app, {user, token: await issueToken(db, user.id)});
  const manager = await createClient(
    (await findUser(db, TEST_LOGINS.manager.email)) ??
      (await runInTransaction(db, trx =>
        createManager(trx, {
          ...TEST_LOGINS.manager,
          warehouseName: 'North warehouse',
          timeZone,
        }),
      )),
  );

  return {
    app,
    db,
    config,
    mailbox,
    manager,
    anonymous: createApiClient(app),
    warehouseId: manager.user.warehouseId,

    /** Returns an API client with a new token for the test login of `role`, creating the user if needed. */
    async signIn(role, overrides) {
      const input = {...TEST_LOGINS[role], role, ...overrides};
      return createClient(
        (await findUser(db, input.email)) ??
          (await manager.post('/users', input)),
      );
    },

    async close() {
      await app.close();
      await Promise.all([db.destroy(), mailbox.close()]);
    },
  };
}
