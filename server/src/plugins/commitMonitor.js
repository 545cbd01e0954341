import CommitMonitor from '../database/CommitMonitor.js';

/**
 * Adds `app.commitMonitor`. While commits stall, authentication refuses new requests. A route with
 * `config.failsOnStall` also answers its running requests with 503, so it must be safe to repeat.
 */
export function registerCommitMonitor(app) {
  const monitor = new CommitMonitor(app);
  app.decorate('commitMonitor', monitor);

  app.addHook('onListen', async () => monitor.startProbing());
  app.addHook('onClose', async () => monitor.stopProbing());
  app.addHook('onError', async (request, reply, error) =>
    monitor.reportError(error),
  );
  app.addHook('onRoute', route => {
    const {config, handler} = route;
    if (config?.failsOnStall) {
      route.handler = (request, reply) =>
        monitor.runUnlessStalled(() => handler(request, reply));
    }
  });
}
