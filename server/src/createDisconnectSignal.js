/**
 * Returns a signal that aborts when the client disconnects before `reply` is sent. Fastify's
 * `request.signal` follows the request stream, which also closes when its body has been read.
 */
export function createDisconnectSignal({raw: response}) {
  const controller = new AbortController();
  if (response.destroyed) {
    controller.abort();
  }
  response.once('close', () => response.writableEnded || controller.abort());
  return controller.signal;
}
