import {noop} from 'es-toolkit';
import {requestDevApi} from './requestDevApi.js';

/**
 * The dev page's socket factory. A browser has no TCP, so each write goes to the dev server, which
 * forwards it to the fake printer's listener. Failures arrive through the write callback.
 */
export function createFakePrinterSocket({host, port}, onConnect) {
  queueMicrotask(onConnect);
  return {
    write(data, encoding, onWritten) {
      const address = `${host}:${port}`;
      requestDevApi('/printer/data', {address, data}).then(
        ({isSent}) =>
          onWritten(
            isSent ? null : new Error(`Connection to ${address} failed`),
          ),
        onWritten,
      );
    },
    on: noop,
    end: noop,
    destroy: noop,
  };
}
