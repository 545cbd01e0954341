import {yieldToDevices} from './yieldToDevices.js';

/** A posting needs about ten turns of the event loop, and waits for one slice in each. */
const SLICE_DURATION_MS = 2;

/** Resolves with the results of `mapValue`, called for one of `values` at a time. Other requests are served in between. */
export async function mapInSlices(values, mapValue) {
  const results = [];
  let startTime = performance.now();
  for (const value of values) {
    const result = mapValue(value);
    results.push(result instanceof Promise ? await result : result);
    if (performance.now() - startTime > SLICE_DURATION_MS) {
      await yieldToDevices();
      startTime = performance.now();
    }
  }
  return results;
}
