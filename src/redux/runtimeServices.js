const servicesByPlatform = new WeakMap();

/** Adds `retainSyncLoop`, which runs the loop until every caller has called the function that it returns. */
function addSyncLoopRetention(services) {
  let referenceCount = 0;
  return Object.assign(services, {
    retainSyncLoop() {
      referenceCount += 1;
      if (referenceCount === 1) {
        services.syncEngine.startSyncLoop();
      }
      return () => {
        referenceCount -= 1;
        if (referenceCount === 0) {
          services.syncEngine.stopSyncLoop();
        }
      };
    },
  });
}

/**
 * Resolves with the result of `createServices(platform)`, which runs again only after it has failed.
 * Android can recreate the activity, and so mount the app again, in the same JavaScript runtime. A
 * second store would have its queue overwritten by a sync that the first one still has in flight.
 */
export function getRuntimeServices(platform, createServices) {
  if (!servicesByPlatform.has(platform)) {
    const promise = createServices(platform).then(addSyncLoopRetention);
    promise.catch(() => servicesByPlatform.delete(platform));
    servicesByPlatform.set(platform, promise);
  }
  return servicesByPlatform.get(platform);
}
