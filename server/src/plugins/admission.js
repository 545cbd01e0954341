import {createError} from '@aisleworks/domain/common/errors.js';
import {createDisconnectSignal} from '../createDisconnectSignal.js';
import {createLimiter} from '../createLimiter.js';

const LIMITS = {concurrency: 32, maxQueueLength: 500, maxWaitMs: 5000};
/** A request that runs longer, such as an import or one that waits for a lock, stops counting. */
const MAX_PERMIT_AGE_MS = 1000;
const MAX_CONNECTION_WAITER_COUNT = 300;

/**
 * Bounds the requests that run at a time. The others wait here, where one that is abandoned never starts, or
 * get a 503. A route with `config.limitsItself` is exempt.
 */
export function registerAdmissionControl(app) {
  const runLimited = createLimiter(LIMITS);

  app.addHook('onRoute', route => {
    const {config, handler} = route;
    if (config?.limitsItself) {
      return;
    }
    route.handler = async (request, reply) => {
      let result;
      async function startHandler() {
        if (
          app.db.client.pool.numPendingAcquires() > MAX_CONNECTION_WAITER_COUNT
        ) {
          throw createError('SERVER_BUSY');
        }
        return handler(request, reply);
      }
      const holdPermit = () =>
        new Promise(resolve => {
          const timer = setTimeout(resolve, MAX_PERMIT_AGE_MS);
          const releasePermit = () => resolve(clearTimeout(timer));
          result = startHandler();
          result.then(releasePermit, releasePermit);
        });
      await runLimited(holdPermit, {signal: createDisconnectSignal(reply)});
      return result;
    };
  });
}
