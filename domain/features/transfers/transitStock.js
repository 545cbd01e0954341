import {compact, omit, sortBy} from 'es-toolkit';
import {getLotId} from '../../common/codes.js';
import {subtractDecimals, sumDecimals} from '../../common/decimal.js';
import {indexRecords} from '../../common/indexRecords.js';
import {TRANSIT_BIN} from '../../ledger/bins.js';
import {describeStock} from '../../ledger/errors.js';
import {distributeQty} from '../../ledger/lines.js';
import {assertTracking} from '../../ledger/tracking.js';
import {createTransferError} from './errors.js';
import {assertOnTransfer, listTransitStock} from './transferOrders.js';

/**
 * Matches `lines` with the stock that `order` has in transit: a line's own pallet first, then loose stock, then
 * other pallets. Returns the `movements` out of transit, the `missingLines` that it lacks, and the `remainingStock`.
 */
export function allocateTransitStock(order, lines) {
  const stocks = listTransitStock(order);
  const stocksByLotId = indexRecords(stocks, getLotId);
  const movements = [];
  const missingLines = [];
  for (const line of sortBy(lines, [({palletCode}) => !palletCode])) {
    const sources = sortBy(stocksByLotId.get(getLotId(line)) ?? [], [
      stock => stock.palletCode !== line.palletCode,
      stock => Boolean(stock.palletCode),
    ]);
    const {portions, excessQty} = distributeQty(
      line.qty,
      sources,
      stock => stock.qty,
    );
    for (const {target, qty} of portions) {
      target.qty = subtractDecimals(target.qty, qty);
      movements.push({
        ...omit(line, ['palletCode']),
        qty,
        fromBinId: TRANSIT_BIN.id,
        fromPalletCode: target.palletCode,
        toPalletCode: (line.toBinId && line.palletCode) ?? null,
      });
    }
    if (excessQty > 0) {
      missingLines.push({...line, qty: excessQty});
    }
  }
  return {
    movements,
    missingLines,
    remainingStock: stocks.filter(({qty}) => qty > 0),
  };
}

/** Returns the refusal of a `line` that exceeds what `order` has in transit. */
export function createTransitError(posting, order, line) {
  const item = posting.getItem(line.itemId);
  assertOnTransfer(order, item);
  const remainingQty = sumDecimals(
    listTransitStock(order).filter(stock => getLotId(stock) === getLotId(line)),
  );
  return createTransferError(
    remainingQty > 0 ? 'EXCEEDS_TRANSIT' : 'NOT_IN_TRANSIT',
    {
      ...describeStock(item, line.lotOrSerial),
      number: order.number,
      remainingQty,
    },
  );
}

/** `allocateTransitStock` for `lines` that enter the posting's warehouse, by default in RECEIVING. */
export function allocateArrival({posting, order}, lines) {
  const placedLines = lines.map(line => ({
    ...line,
    toBinId: line.toBinId ?? posting.getSystemBin('receiving').id,
  }));
  for (const line of placedLines) {
    assertTracking(posting.getItem(line.itemId), line);
    posting.assertManualBin(line.toBinId);
  }
  return allocateTransitStock(order, placedLines);
}

/**
 * Posts an `allocateArrival` result. A pallet that arrives whole in one bin stays a pallet. When a line names a
 * pallet that is incomplete, what is missing stays in transit as loose stock, because a pallet has one location.
 */
export function postArrival(progress, {movements, remainingStock}) {
  const namedCodes = new Set(
    compact(movements.map(movement => movement.toPalletCode)),
  );
  for (const {palletCode, ...stock} of remainingStock.filter(other =>
    namedCodes.has(other.palletCode),
  )) {
    progress.moveStock({
      ...stock,
      fromBinId: TRANSIT_BIN.id,
      fromPalletCode: palletCode,
      toBinId: TRANSIT_BIN.id,
      toPalletCode: null,
    });
  }
  const incompleteCodes = new Set(
    remainingStock.map(stock => stock.palletCode),
  );
  for (const [code, group] of indexRecords(
    movements,
    movement => movement.fromPalletCode,
  )) {
    const isWhole =
      !incompleteCodes.has(code) &&
      group.every(({toBinId}) => toBinId === group[0].toBinId);
    for (const movement of group) {
      progress.moveStock({
        ...movement,
        toPalletCode: movement.toPalletCode ?? (isWhole ? code : null),
      });
    }
  }
}

/** The `listImpliedLines` of an arrival, which can change the rest of a pallet. */
export function listTransitPalletLines(state, {refId}) {
  const order = state.get('transferOrders', refId);
  return order ? listTransitStock(order).filter(stock => stock.palletCode) : [];
}
