import {pruneDeliveries, sendDueDeliveries} from './deliveries.js';
import {fanOutEvents} from './fanOut.js';

export default [
  {
    name: 'deliverWebhooks',
    intervalMs: 2000,
    async run(app) {
      await fanOutEvents(app.db);
      // Runs outside this job's lease, so that the next run does not wait for a slow endpoint.
      app.runInBackground('sendDueDeliveries', () => sendDueDeliveries(app));
    },
  },
  {
    name: 'pruneWebhookDeliveries',
    intervalMs: 3_600_000,
    run: ({db}) => pruneDeliveries(db),
  },
];
