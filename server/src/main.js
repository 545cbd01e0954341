import {fileURLToPath} from 'node:url';
import closeWithGrace from 'close-with-grace';
import {loadEnvironment, parseConfig} from './config.js';
import {createServer} from './createServer.js';
import {connectDatabase} from './database/connection.js';
import {migrateDatabase} from './database/migrate.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Returns the live Set of sockets that have not sent a request yet, such as a browser's preconnections. */
function trackUnusedSockets({server, config}) {
  const sockets = new Set();
  server.on(
    config.TLS_CERT_FILE ? 'secureConnection' : 'connection',
    socket => {
      sockets.add(socket);
      socket.once('close', () => sockets.delete(socket));
    },
  );
  server.on('request', ({socket}) => sockets.delete(socket));
  return sockets;
}

async function startServer() {
  const config = parseConfig(loadEnvironment());
  const db = connectDatabase(config.DATABASE_URL);
  await migrateDatabase(db);
  const app = await createServer({
    config,
    db,
    webRoot: fileURLToPath(new URL('../../dist', import.meta.url)),
  });
  const unusedSockets = trackUnusedSockets(app);
  await app.listen({host: config.HOST, port: config.PORT});
  closeWithGrace(
    {delay: SHUTDOWN_TIMEOUT_MS, logger: app.log},
    async ({signal, err: error}) => {
      app.log[error ? 'error' : 'info'](
        {signal, stack: error?.stack},
        'shutting down',
      );
      // close() ends only connections that are idle after a request. Those with a running one must end after it.
      app.server.keepAliveTimeout = 1;
      unusedSockets.forEach(socket => socket.destroy());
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
