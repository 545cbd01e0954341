import {isEqual} from 'es-toolkit';
import {multiplyDecimals, prorateDecimal} from '../../common/decimal.js';
import {MAX_DECIMAL, MAX_DECIMAL_SUM} from '../../common/limits.js';
import {getEntryCost} from '../../ledger/entries.js';
import {createStockError} from '../../ledger/errors.js';
import {assertTracking, matchLotSpellings} from '../../ledger/tracking.js';
import {createPricingError} from '../pricing/errors.js';
import {createCorrectionError} from './errors.js';

/** Returns the receipt's ledger entry with the values of its latest correction, or undefined. */
export function findReceiptLine(state, {refId, entryId}) {
  const receipt = state.get('stockTxns', refId);
  const entry =
    receipt?.type === 'receipt' &&
    receipt.entries.find(({id}) => id === entryId);
  return entry
    ? {
        ...entry,
        totalCost: getEntryCost(entry),
        ...state.get('entryCorrections', entryId),
      }
    : undefined;
}

function findOrderLine(state, line) {
  return state
    .get('purchaseOrders', line.refId)
    ?.lines.find(({id}) => id === line.refLineId);
}

/** Returns the cost of `qty` at the rate of the receipt `line`. A pack's cost is more exact than that of a small receipt. */
function getCostOfQty(state, line, qty) {
  const orderLine = findOrderLine(state, line);
  return qty !== line.qty &&
    orderLine?.packCost &&
    orderLine.unitCost === line.unitCost
    ? prorateDecimal(orderLine.packCost, qty, orderLine.packQty)
    : prorateDecimal(line.totalCost, qty, line.qty);
}

function buildCorrectedCosts(state, line, transaction) {
  const {qty = line.qty, unitCost = line.unitCost, packCost} = transaction;
  if (packCost === undefined) {
    return {
      unitCost,
      totalCost:
        unitCost === line.unitCost && line.qty > 0
          ? getCostOfQty(state, line, qty)
          : multiplyDecimals(qty, unitCost),
    };
  }
  const packQty = findOrderLine(state, line)?.packQty;
  if (!packQty || transaction.unitCost !== undefined) {
    throw createCorrectionError('PACK_COST_UNUSABLE');
  }
  const packUnitCost = prorateDecimal(packCost, 1, packQty);
  if (packUnitCost > MAX_DECIMAL) {
    throw createPricingError('PACK_OUT_OF_RANGE', {field: 'packCost', packQty});
  }
  return {
    unitCost: packUnitCost,
    totalCost: prorateDecimal(packCost, qty, packQty),
  };
}

export function buildCorrectedLine(posting, line, transaction) {
  const {qty = line.qty} = transaction;
  const [correctedLine] = matchLotSpellings(posting.state, [
    {
      ...line,
      qty,
      lotOrSerial: transaction.lotOrSerial ?? line.lotOrSerial,
      ...buildCorrectedCosts(posting.state, line, transaction),
    },
  ]);
  if (isEqual(correctedLine, line)) {
    throw createCorrectionError('NOTHING_TO_CORRECT');
  }
  const item = posting.getItem(line.itemId);
  assertTracking(item, {...correctedLine, qty: qty || 1});
  if (correctedLine.totalCost > MAX_DECIMAL_SUM) {
    throw createStockError('STOCK_LIMIT', {
      sku: item.sku,
      limit: MAX_DECIMAL_SUM,
    });
  }
  return correctedLine;
}
