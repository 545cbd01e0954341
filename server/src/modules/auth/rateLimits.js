import {hashSecret} from './tokens.js';

const WINDOW_MS = 15 * 60_000;

export function getWindowEnd() {
  return new Date((Math.floor(Date.now() / WINDOW_MS) + 1) * WINDOW_MS);
}

/** Counts one request for `key` in the current window, and returns true while within `maxCount`. */
export async function consumeRateLimit(trx, key, maxCount) {
  const window = {
    keyHash: hashSecret(key),
    expiresAt: getWindowEnd(),
  };
  await trx('rate_limits')
    .insert({...window, requestCount: 1})
    .onConflict()
    .merge({requestCount: trx.raw('requestCount + 1')});
  const {requestCount} = await trx('rate_limits')
    .where(window)
    .first('requestCount');
  return requestCount <= maxCount;
}
