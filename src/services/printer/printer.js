import {parsePrinterAddress} from '@aisleworks/domain/features/labels/printerSettings.js';
import {createPrintError} from '@aisleworks/domain/features/labels/printJobs.js';
import {chunk} from 'es-toolkit';

const PRINTER_TIMEOUT_MS = 5000;

const FORMATS_PER_WRITE = 10;

/**
 * Sends `zplFormats` to `address` over one TCP connection. It resolves when all data is written,
 * which does not prove that it was printed, and otherwise rejects with PRINTER_UNREACHABLE. One
 * timeout covers the connection and the first write, and restarts for each later write, because a
 * printer reads a long job only as fast as it prints.
 *
 * @param createSocket has the signature of `net.createConnection(options, onConnect)`.
 */
export function sendToPrinter(createSocket, address, zplFormats) {
  return new Promise((resolve, reject) => {
    const endpoint = parsePrinterAddress(address);
    if (!endpoint) {
      throw new RangeError(
        `address must be host or host:port, received ${address}`,
      );
    }
    const batches = chunk(zplFormats, FORMATS_PER_WRITE);
    let hasFailed = false;
    const socket = createSocket(
      {...endpoint, connectTimeout: PRINTER_TIMEOUT_MS},
      writeNextBatch,
    );
    socket.on('error', handleFailure);
    let timer = setTimeout(handleFailure, PRINTER_TIMEOUT_MS);

    function handleFailure() {
      hasFailed = true;
      clearTimeout(timer);
      socket.destroy();
      reject(createPrintError('PRINTER_UNREACHABLE'));
    }

    function writeNextBatch() {
      // react-native-tcp-socket can connect after destroy(), and write() then throws.
      if (!hasFailed) {
        socket.write(batches.shift().join(''), 'utf8', handleWriteResult);
      }
    }

    function handleWriteResult(error) {
      clearTimeout(timer);
      if (error || hasFailed) {
        handleFailure();
      } else if (batches.length > 0) {
        timer = setTimeout(handleFailure, PRINTER_TIMEOUT_MS);
        writeNextBatch();
      } else {
        // On Android, end() discards pending writes, so it must follow the last write's callback.
        socket.end();
        resolve();
      }
    }
  });
}
