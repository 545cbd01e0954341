import cluster from 'node:cluster';
import {loadEnvironment, parseConfig} from './config.js';

// The imports are dynamic, because a cluster's primary process needs none of the server's modules.
async function startProcess() {
  const config = parseConfig(loadEnvironment());
  if (cluster.isPrimary && config.PROCESS_COUNT > 1) {
    const {startCluster} = await import('./startCluster.js');
    startCluster(config.PROCESS_COUNT);
  } else {
    const {startServer} = await import('./startServer.js');
    await startServer(config);
  }
}

startProcess().catch(error => {
  console.error(`The server could not start. ${error.message || error.code}`);
  if (/^HANDSHAKE_.*SSL/.test(error.code)) {
    console.error(
      'DATABASE_URL needs a server with TLS and a trusted certificate; see docs/deployment.md.',
    );
  }
  process.exit(1);
});
