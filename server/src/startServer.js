import cluster from 'node:cluster';
import {fileURLToPath} from 'node:url';
import closeWithGrace from 'close-with-grace';
import {SHUTDOWN_TIMEOUT_MS} from './config.js';
import {createServer} from './createServer.js';
import {connectDatabase} from './database/connection.js';
import {migrateDatabase} from './database/migrate.js';

/** Migrates the database, and serves requests until a signal arrives. */
export async function startServer(config) {
  const db = connectDatabase(config.DATABASE_URL);
  await migrateDatabase(db);
  const app = await createServer({
    config,
    db,
    webRoot: fileURLToPath(new URL('../../dist', import.meta.url)),
  });
  await app.listen({host: config.HOST, port: config.PORT});
  const {close} = closeWithGrace(
    {delay: SHUTDOWN_TIMEOUT_MS, logger: app.log},
    async ({signal, err: error}) => {
      app.log[error ? 'error' : 'info'](
        {signal, stack: error?.stack},
        'shutting down',
      );
      // close() ends only idle connections. Those with a running request must end after it.
      app.server.keepAliveTimeout = 1;
      await app.close();
      await db.destroy();
    },
  );
  cluster.worker?.on('message', message => message === 'shutDown' && close());
}
