import {groupBy, pick, sortBy} from 'es-toolkit';
import {prorateDecimal, sumDecimals} from '../../common/decimal.js';
import {listLotEntries} from '../../ledger/balanceHistory.js';
import {TRANSIT_BIN} from '../../ledger/bins.js';
import {getEntryCost} from '../../ledger/entries.js';
import {distributeQty} from '../../ledger/lines.js';
import {getQtyChange} from '../../ledger/valuation.js';
import {getSentStockKey} from './transferOrders.js';
import {createTransitError} from './transitStock.js';

/** Takes `line` back from what a manager wrote off while its receipt was queued, at the cost of that write-off. */
export function recoverWrittenOffStock(progress, line) {
  const {posting, order} = progress;
  const error = createTransitError(posting, order, line);
  const {qtyWrittenOff = 0, writtenOffCost = 0} =
    progress.stockByKey.get(getSentStockKey({...line, palletCode: null})) ?? {};
  if (line.qty > qtyWrittenOff || posting.isApproved) {
    throw error;
  }
  posting.refuseUnlessLate(error, {
    collection: 'transferOrders',
    id: order.id,
    ...pick(line, ['itemId', 'lotOrSerial']),
  });
  progress.moveStock({
    ...line,
    toPalletCode: line.palletCode,
    category: 'adjustment',
    totalCost: prorateDecimal(writtenOffCost, line.qty, qtyWrittenOff),
  });
}

/** Returns `[{occurredAt, qty, cost}]`: what receipts after the posting's time took back from write-offs of `stock`, and still keep. */
function listLaterRecoveries({posting, order}, stock) {
  const entries = listLotEntries(posting.state, stock).filter(
    entry =>
      entry.refId === order.id &&
      entry.category === 'adjustment' &&
      ['transferIn', 'transferOut'].includes(entry.type) &&
      !entry.reversedById &&
      entry.occurredAt > posting.occurredAt,
  );
  return sortBy(
    Object.entries(groupBy(entries, entry => entry.occurredAt)).map(
      ([occurredAt, group]) => ({
        occurredAt,
        qty: sumDecimals(group, getQtyChange),
        cost: sumDecimals(group, getEntryCost),
      }),
    ),
    ['occurredAt'],
  ).filter(({qty}) => qty > 0);
}

/**
 * A receipt that arrived before its dispatch found nothing in transit, and took back written-off goods. This
 * writes them off again from the dispatched `line`, at that receipt's time and cost.
 */
export function restoreWriteOffs(progress, line) {
  const {portions} = distributeQty(
    line.qty,
    listLaterRecoveries(progress, line),
    recovery => recovery.qty,
  );
  for (const {target, qty} of portions) {
    progress.moveStock({
      ...pick(line, ['itemId', 'lotOrSerial']),
      qty,
      fromBinId: TRANSIT_BIN.id,
      fromPalletCode: line.toPalletCode,
      category: 'adjustment',
      totalCost: prorateDecimal(target.cost, qty, target.qty),
      entryTime: target.occurredAt,
    });
  }
}
