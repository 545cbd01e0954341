import {once} from 'es-toolkit';
import {getLotId} from '../../common/codes.js';
import {mergeLines} from '../../ledger/lines.js';

// A purchase order's `receivedStock` is the net of its ledger entries:
// `[{refLineId, itemId, lotOrSerial, qty}]`. It is not stored. The server derives it for replicas,
// supplier returns and reversals, and the handlers keep it current for the transactions that follow.

/** Returns `order` with the ledger `entries` of a receipt, reversal or return in its `receivedStock`. */
export function updateReceivedStock(order, entries) {
  const changes = entries.map(
    ({refLineId, itemId, lotOrSerial, toBinId, qty}) => ({
      refLineId,
      itemId,
      lotOrSerial,
      qty: toBinId ? qty : -qty,
    }),
  );
  const lineIds = new Set(entries.map(entry => entry.refLineId));
  const mergeStock = () =>
    mergeLines(
      [...(order.receivedStock ?? []), ...changes],
      // The stock of other lines is already merged, so it is keyed by identity, which is faster.
      stock =>
        lineIds.has(stock.refLineId)
          ? stock.refLineId + getLotId(stock)
          : stock,
    );
  // The validation of a scan never reads the list, which has a row per received serial.
  return Object.defineProperty({...order}, 'receivedStock', {
    enumerable: true,
    get: once(mergeStock),
  });
}
