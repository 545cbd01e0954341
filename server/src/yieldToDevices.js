import {setImmediate, setTimeout as delay} from 'node:timers/promises';

const BUSY_REQUEST_COUNT = 20;
const BUSY_PERIOD_MS = 500;
const PAUSE_MS = 20;

const requestTimes = [];

export function recordDeviceRequest() {
  requestTimes.push(performance.now());
  if (requestTimes.length > BUSY_REQUEST_COUNT) {
    requestTimes.shift();
  }
}

/**
 * Long work calls this between its slices. A posting takes many turns of the event loop, each of which
 * would wait for a slice, so the work also pauses while devices send many requests.
 */
export function yieldToDevices() {
  const isBusy =
    performance.now() - requestTimes.at(-BUSY_REQUEST_COUNT) < BUSY_PERIOD_MS;
  return isBusy ? delay(PAUSE_MS) : setImmediate();
}
