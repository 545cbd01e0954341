import cluster from 'node:cluster';
import {once} from 'node:events';
import closeWithGrace from 'close-with-grace';
import {noop} from 'es-toolkit';
import {SHUTDOWN_TIMEOUT_MS} from './config.js';
import {serveClusterMetrics} from './modules/metrics/clusterMetrics.js';

/** Runs `processCount` servers on one port. When one of them exits, all do, so that the service manager restarts them. */
export function startCluster(processCount) {
  serveClusterMetrics();
  const workers = Array.from({length: processCount}, () => cluster.fork());
  const exits = workers.map(worker => once(worker, 'exit'));
  const {close} = closeWithGrace(
    {delay: SHUTDOWN_TIMEOUT_MS},
    async ({signal}) => {
      // The workers may have got the signal too, and a second one would end them abruptly.
      workers.forEach(
        worker => worker.isConnected() && worker.send('shutDown', noop),
      );
      const results = await Promise.all(exits);
      if (!signal && results.some(([code]) => code !== 0)) {
        process.exit(1);
      }
    },
  );
  cluster.once('exit', () => close());
}
