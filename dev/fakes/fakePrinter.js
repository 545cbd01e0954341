import {EventEmitter, once} from 'node:events';
import {createConnection, createServer} from 'node:net';
import {Worker} from 'node:worker_threads';
import {range} from 'es-toolkit';

const HOST = '127.0.0.1';
const BACKLOG_CONNECTION_COUNT = 4;

/**
 * Occupies `port` with a listener whose accept queue is full, so that connection attempts get no
 * answer, as from a printer that is powered off. Resolves with a function that frees the port.
 */
async function startUnresponsiveListener(port) {
  const worker = new Worker(
    new URL('./fakePrinterWorker.js', import.meta.url),
    {workerData: {host: HOST, port}},
  );
  await once(worker, 'message');
  const sockets = range(BACKLOG_CONNECTION_COUNT).map(() =>
    createConnection({host: HOST, port}).on('error', () => {}),
  );
  await once(sockets[0], 'connect');
  return () => {
    sockets.forEach(socket => socket.destroy());
    return worker.terminate();
  };
}

/**
 * Starts a ZPL printer on a loopback TCP port. It appends each received format to `labels` as
 * `{id, zpl, copyCount}`. Its mode is `accept`, `hang` or `refuse`.
 */
export async function startFakePrinter({port = 0} = {}) {
  const events = new EventEmitter();
  const labels = [];

  function receiveFormats(socket) {
    let incompleteFormat = '';
    socket.setEncoding('utf8');
    socket.on('error', () => socket.destroy());
    socket.on('data', text => {
      const parts = (incompleteFormat + text).split('^XZ');
      incompleteFormat = parts.pop();
      for (const part of parts) {
        labels.push({
          id: crypto.randomUUID(),
          zpl: `${part.trimStart()}^XZ\n`,
          copyCount: Number(/\^PQ(\d+)/.exec(part)?.[1] ?? 1),
        });
        events.emit('label', labels.at(-1));
      }
    });
  }

  const modeStarters = {
    async accept() {
      const server = createServer(receiveFormats);
      await once(server.listen(port, HOST), 'listening');
      port = server.address().port;
      return () => server.close();
    },
    hang: () => startUnresponsiveListener(port),
    refuse: () => undefined,
  };

  let mode = 'accept';
  let stopListener = await modeStarters.accept();
  let lastModeChange = Promise.resolve();

  function setMode(nextMode) {
    async function applyMode() {
      await stopListener?.();
      stopListener = await modeStarters[nextMode]();
      mode = nextMode;
    }
    lastModeChange = lastModeChange.then(applyMode, applyMode);
    return lastModeChange;
  }

  return {
    address: `${HOST}:${port}`,
    labels,
    getMode: () => mode,
    setMode,
    close: () => setMode('refuse'),

    /** Resolves with the first `count` labels once they have arrived, and removes them. */
    async takeLabels(count) {
      while (labels.length < count) {
        await once(events, 'label', {signal: AbortSignal.timeout(30_000)});
      }
      return labels.splice(0, count);
    },
  };
}
