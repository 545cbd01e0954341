// Workers of node:cluster share a port, so the one that receives a scrape asks the primary for the sum of all.
import cluster from 'node:cluster';
import {on} from 'node:events';
import {attemptAsync, noop} from 'es-toolkit';
import {AggregatorRegistry} from 'prom-client';

const REQUEST_TYPE = 'aisleworks:metricsRequest';
const RESPONSE_TYPE = 'aisleworks:metricsResponse';
const RESPONSE_TIMEOUT_MS = 8000;

/** Answers the workers' requests for their summed metrics. The primary process must call it once. */
export function serveClusterMetrics() {
  const aggregator = new AggregatorRegistry();
  cluster.on('message', async (worker, message) => {
    if (message.type === REQUEST_TYPE) {
      const [error, text] = await attemptAsync(() =>
        aggregator.clusterMetrics(),
      );
      // The callback receives the error when the worker has exited meanwhile.
      worker.send({type: RESPONSE_TYPE, text, error: error?.message}, noop);
    }
  });
}

async function requestClusterMetrics() {
  const messages = on(process, 'message', {
    signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS),
  });
  process.send({type: REQUEST_TYPE});
  for await (const [{type, text, error}] of messages) {
    if (type === RESPONSE_TYPE) {
      if (error) {
        throw new Error(`The workers' metrics could not be summed: ${error}`);
      }
      return text;
    }
  }
}

/** Returns `renderMetrics()`, which resolves with the exposition text of `registry`, summed over a cluster's workers. */
export function createMetricsRenderer(registry) {
  if (!cluster.isWorker) {
    return () => registry.metrics();
  }
  AggregatorRegistry.setRegistries(registry);
  // eslint-disable-next-line no-new -- The constructor makes this worker answer the primary.
  new AggregatorRegistry();
  return requestClusterMetrics;
}
