import {getRemainder, sumDecimals} from '../../common/decimal.js';
import {listUsableStock} from '../../ledger/availability.js';
import {getLinePricing} from './totals.js';

/** Returns the stock that a sales `line` can expect, when other orders still need `promisedQty` of its item. */
export function getLineAvailability({state, today}, line, promisedQty) {
  const availableQty = getRemainder(
    sumDecimals(listUsableStock(state, line.itemId, today)),
    promisedQty,
  );
  return {
    availableQty,
    isShort: availableQty === 0 || getLinePricing(line).qty > availableQty,
  };
}
