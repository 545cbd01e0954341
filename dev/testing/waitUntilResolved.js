import {setTimeout as delay} from 'node:timers/promises';
import {attemptAsync} from 'es-toolkit';

const POLL_INTERVAL_MS = 200;

/** Repeats the async `check()` until it resolves, and returns its result. After `timeoutMs`, throws its last error. */
export async function waitUntilResolved(check, timeoutMs = 60_000) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const [error, result] = await attemptAsync(check);
    if (!error) {
      return result;
    }
    if (performance.now() > deadline) {
      throw error;
    }
    await delay(POLL_INTERVAL_MS);
  }
}
