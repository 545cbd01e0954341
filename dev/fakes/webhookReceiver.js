import {EventEmitter, once} from 'node:events';
import {createServer} from 'node:http';
import {text as readText} from 'node:stream/consumers';

/** The server configuration that lets webhooks reach a receiver. */
export const RECEIVER_ENVIRONMENT = {WEBHOOK_ALLOWED_ADDRESSES: '127.0.0.1'};

/** Starts a loopback server that records its `requests`. Replace `sendResponse` to change its answer. */
export async function startWebhookReceiver() {
  const emitter = new EventEmitter();
  const server = createServer(async (request, response) => {
    const body = await readText(request);
    receiver.requests.push({path: request.url, headers: request.headers, body});
    receiver.sendResponse(response);
    emitter.emit('request');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const receiver = {
    url: `http://127.0.0.1:${server.address().port}/events`,
    requests: [],
    sendResponse: response => response.end(),
    setStatus(status, headers) {
      receiver.sendResponse = response =>
        response.writeHead(status, headers).end();
    },
    async waitForRequests(count) {
      while (receiver.requests.length < count) {
        await once(emitter, 'request');
      }
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  return receiver;
}
