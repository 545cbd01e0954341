// Starts two cluster workers that count 1 and 2 events, and prints the metrics that the first one renders.
import cluster from 'node:cluster';
import {once} from 'node:events';
import {Counter, Registry} from 'prom-client';
import {
  createMetricsRenderer,
  serveClusterMetrics,
} from '../../server/src/modules/metrics/clusterMetrics.js';

if (cluster.isPrimary) {
  serveClusterMetrics();
  const workers = [cluster.fork(), cluster.fork()];
  await Promise.all(workers.map(worker => once(worker, 'message')));
  workers[0].send('render');
  await once(workers[0], 'exit');
  cluster.disconnect();
} else {
  const registry = new Registry();
  const renderMetrics = createMetricsRenderer(registry);
  new Counter({name: 'events', help: 'Events', registers: [registry]}).inc(
    cluster.worker.id,
  );
  process.once('message', async message => {
    if (message === 'render') {
      console.log(await renderMetrics());
      cluster.worker.disconnect();
    }
  });
  process.send('ready');
}
