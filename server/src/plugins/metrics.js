import {defineErrors} from '@aisleworks/domain/common/errors.js';
import {Histogram, Registry} from 'prom-client';
import {hashSecret} from '../modules/auth/tokens.js';
import {renderDatabaseGauges} from '../modules/metrics/databaseGauges.js';
import {getBearerToken} from './accessControl.js';

const createMetricsError = defineErrors({
  METRICS_KEY_REQUIRED: [
    401,
    'Send the value of METRICS_KEY as a bearer token.',
  ],
});

const DURATION_BUCKETS_SECONDS = [
  0.005, 0.01, 0.025, 0.05, 0.1, 0.2, 0.5, 1, 2.5, 5, 15, 60,
];

/** Times every request, and serves Prometheus metrics at `/metrics` to the bearer of `metricsKey`. */
export function registerMetrics(app, metricsKey) {
  const registry = new Registry();

  const requestDurations = new Histogram({
    name: 'aisleworks_http_request_duration_seconds',
    help: 'Time from receiving a request to the end of its response.',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });

  app.addHook('onResponse', (request, reply, done) => {
    requestDurations.observe(
      {
        method: request.method,
        // The route's pattern, unlike the URL, has few values and no data.
        route: request.routeOptions.url ?? 'unmatched',
        status: reply.statusCode,
      },
      reply.elapsedTime / 1000,
    );
    done();
  });

  app.get('/metrics', {logLevel: 'warn'}, async (request, reply) => {
    // The duration of comparing digests reveals nothing about the key.
    if (hashSecret(getBearerToken(request) ?? '') !== hashSecret(metricsKey)) {
      reply.header('www-authenticate', 'Bearer');
      throw createMetricsError('METRICS_KEY_REQUIRED');
    }
    const sections = await Promise.all([
      registry.metrics(),
      renderDatabaseGauges(app),
    ]);
    reply.type(registry.contentType).header('cache-control', 'no-store');
    return sections.join('\n');
  });
}
