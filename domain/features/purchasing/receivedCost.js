import {
  addDecimals,
  getRemainder,
  prorateDecimal,
  subtractDecimals,
} from '../../common/decimal.js';
import {getEntryCost} from '../../ledger/entries.js';

// A unit's share of a pack's cost need not have 4 digits, so the cumulative received quantity is valued, and
// a movement costs the difference. A reversal takes its original's cost instead; the line's `costRemainder` is
// what the ledger then holds above the cumulative value, and the line's next movement settles it.

/** Returns the cost of the last `qty` of the line's `qtyReceived`. */
function getLastUnitsCost({qtyReceived, packCost, packQty}, qty) {
  return subtractDecimals(
    prorateDecimal(packCost, qtyReceived, packQty),
    prorateDecimal(packCost, subtractDecimals(qtyReceived, qty), packQty),
  );
}

/**
 * Returns the cost fields of a receipt, or for a negative `qtyChange` of a return, and clears the line's
 * `costRemainder`. The line's `qtyReceived` must include the moved quantity.
 */
export function settleMovementCost(line, qtyChange) {
  const {unitCost, packCost, costRemainder = 0} = line;
  if (!packCost) {
    return {unitCost};
  }
  line.costRemainder = 0;
  return {
    unitCost,
    totalCost: getRemainder(
      getLastUnitsCost(line, Math.abs(qtyChange)),
      Math.sign(qtyChange) * costRemainder,
    ),
  };
}

/** Takes the receipt's ledger `entry` off its order `line`. */
export function reverseReceivedEntry(line, entry) {
  if (line.packCost) {
    line.costRemainder = addDecimals(
      line.costRemainder ?? 0,
      subtractDecimals(getLastUnitsCost(line, entry.qty), getEntryCost(entry)),
    );
  }
  line.qtyReceived = subtractDecimals(line.qtyReceived, entry.qty);
}
