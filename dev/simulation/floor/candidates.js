import {getBalanceQty} from '@aisleworks/domain/ledger/availability.js';

/** Ends an action for which the worker finds nothing to do. */
export class NoCandidateError extends Error {}

export function drawCandidate({random}, candidates) {
  if (candidates.length === 0) {
    throw new NoCandidateError();
  }
  return random.drawElement(candidates);
}

/** Draws a record that the device shows. */
export function drawRecord(device, collection, isCandidate = Boolean) {
  return drawCandidate(
    device,
    device.state.list(collection).filter(isCandidate),
  );
}

export function drawStorageBin({random, warehouse}) {
  return random.drawElement(warehouse.storageBins);
}

export function drawPortion({random}, stock, maxQty = 6) {
  return {...stock, qty: Math.min(stock.qty, maxQty, random.drawInteger(1, 6))};
}

/** Returns `{bin, stock}` for the goods in `bins` that are physically there and that the device shows there too. */
export function listReachableStock(
  {model, state},
  bins,
  isCandidate = Boolean,
) {
  return bins.flatMap(bin =>
    model
      .listStock(bin.id)
      .filter(isCandidate)
      .flatMap(stock => {
        const qty = Math.min(
          stock.qty,
          getBalanceQty(state, {...stock, binId: bin.id}),
        );
        return qty > 0 ? {bin, stock: {...stock, qty}} : [];
      }),
  );
}

export function isSameStock(left, right) {
  return (
    left.itemId === right.itemId &&
    (left.lotOrSerial || '') === (right.lotOrSerial || '')
  );
}
