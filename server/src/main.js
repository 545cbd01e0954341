import {fileURLToPath} from 'node:url';
import closeWithGrace from 'close-with-grace';
import {loadEnvironment, parseConfig} from './config.js';
import {createServer} from './createServer.js';
import {connectDatabase} from './database/connection.js';
import {migrateDatabase} from './database/migrate.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function startServer() {
  const config = parseConfig(loadEnvironment());
  const db = connectDatabase(config.DATABASE_URL);
  await migrateDatabase(db);
  const app = await createServer({
    config,
    db,
    webRoot: fileURLToPath(new URL('../../dist', import.meta.url)),
  });
  await app.listen({host: config.HOST, port: config.PORT});
  closeWithGrace(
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
}

startServer().catch(error => {
  console.error(`The server could not start. ${error.message || error.code}`);
  if (/^HANDSHAKE_.*SSL/.test(error.code)) {
    console.error(
      'DATABASE_URL needs a server with TLS and a trusted certificate; see docs/deployment.md.',
    );
  }
  process.exit(1);
});
