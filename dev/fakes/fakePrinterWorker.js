// Listens and then blocks its thread, because a running event loop accepts every connection.
import {createServer} from 'node:net';
import {parentPort, workerData} from 'node:worker_threads';

createServer().listen({...workerData, backlog: 1}, () => {
  parentPort.postMessage('listening');
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
});
