import http from 'node:http';
import https from 'node:https';
import {Webhook} from 'standardwebhooks';
import {resolveTarget} from './targets.js';

const RESPONSE_TIMEOUT_MS = 10_000;

function buildHeaders(secret, {id, body}) {
  const now = new Date();
  return {
    'content-type': 'application/json',
    'user-agent': 'Aisleworks',
    'webhook-id': id,
    'webhook-timestamp': Math.floor(now / 1000),
    'webhook-signature': new Webhook(secret).sign(id, now, body),
  };
}

/**
 * Posts a signed delivery and resolves with `{responseStatus}` or `{failureReason}`. Redirects are
 * not followed and the response body is not read.
 */
export async function sendDelivery(
  endpoint,
  delivery,
  {allowedAddresses, lookup, timeoutMs = RESPONSE_TIMEOUT_MS},
) {
  const url = new URL(endpoint.url);
  const {addresses, failureReason} = await resolveTarget(
    url,
    allowedAddresses,
    lookup,
  );
  if (failureReason) {
    return {failureReason};
  }
  const signal = AbortSignal.timeout(timeoutMs);
  const request = (url.protocol === 'https:' ? https : http).request(url, {
    method: 'POST',
    headers: buildHeaders(endpoint.secret, delivery),
    signal,
    agent: false,
    // The socket gets the checked addresses, because a second lookup could return different ones.
    autoSelectFamily: true,
    lookup: (host, options, done) => setImmediate(done, null, addresses),
  });
  return new Promise(resolve => {
    const reportFailure = () =>
      resolve({failureReason: signal.aborted ? 'timeout' : 'connectionFailed'});
    request
      .on('response', response => {
        resolve({responseStatus: response.statusCode});
        response.destroy();
      })
      .on('error', reportFailure)
      .on('close', reportFailure)
      .end(delivery.body);
  });
}
