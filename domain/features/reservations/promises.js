import {
  addDecimals,
  getRemainder,
  subtractDecimals,
} from '../../common/decimal.js';
import {distributeQty} from '../../ledger/lines.js';

/** Returns `supply` (`[{date, qty}]`, by date) without its first `qty` units. */
export function skipSupply(supply, qty) {
  let remainingQty = qty;
  return supply.flatMap(arrival => {
    const leftQty = getRemainder(arrival.qty, remainingQty);
    remainingQty = getRemainder(remainingQty, arrival.qty);
    return leftQty > 0 ? {...arrival, qty: leftQty} : [];
  });
}

/**
 * Returns `{qtyNow, qtyLater, availableDate}` for each of a document's `lines` (`[{itemId, qty}]`), which
 * share an item's stock in their order. `getOutlook(itemId)` returns `{qtyNow, supply}`: what the document
 * can have now, and the arrivals that no order ahead of it needs. `availableDate` is null when no supply
 * covers the line.
 */
export function listLinePromises(lines, getOutlook, today) {
  const takenQtyByItemId = new Map();
  return lines.map(({itemId, qty}) => {
    const outlook = getOutlook(itemId);
    const takenQty = addDecimals(takenQtyByItemId.get(itemId) ?? 0, qty);
    takenQtyByItemId.set(itemId, takenQty);

    const missingQty = getRemainder(takenQty, outlook.qtyNow);
    const qtyLater = Math.min(qty, missingQty);
    const {portions, excessQty} = distributeQty(
      qtyLater && missingQty,
      outlook.supply,
      arrival => arrival.qty,
    );
    return {
      qtyNow: subtractDecimals(qty, qtyLater),
      qtyLater,
      availableDate:
        excessQty > 0 ? null : (portions.at(-1)?.target.date ?? today),
    };
  });
}
