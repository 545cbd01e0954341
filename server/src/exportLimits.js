import {once} from 'node:events';
import {noop} from 'es-toolkit';
import {createDisconnectSignal} from './createDisconnectSignal.js';
import {createLimiter} from './createLimiter.js';
import {yieldToDevices} from './yieldToDevices.js';

const ROWS_PER_CHUNK = 100;
const STALL_TIMEOUT_MS = 5 * 60_000;

const runLimited = createLimiter({
  concurrency: 4,
  maxQueueLength: 20,
  maxWaitMs: 30_000,
});

/** Calls `sendFile(signal)`, which returns `reply`, once few other exports run. `signal` aborts when the client leaves. */
export function runExport(reply, sendFile) {
  const signal = createDisconnectSignal(reply);
  // A client that stops reading would keep its turn.
  reply.raw.setTimeout(STALL_TIMEOUT_MS, () => reply.raw.destroy());
  // A reply whose client has left never settles.
  return runLimited(
    () => Promise.race([once(signal, 'abort').then(noop), sendFile(signal)]),
    {signal},
  );
}

/** Yields the sync or async iterable `rows` in arrays, between which other requests are served. */
export async function* generateRowChunks(rows) {
  const chunk = [];
  for await (const row of rows) {
    if (chunk.push(row) === ROWS_PER_CHUNK) {
      yield chunk.splice(0);
      await yieldToDevices();
    }
  }
  if (chunk.length > 0) {
    yield chunk;
  }
}
