import {isEqual, pick} from 'es-toolkit';
import {z} from 'zod';
import {getLotId} from '../../common/codes.js';
import {
  addDecimals,
  multiplyDecimals,
  prorateDecimal,
  subtractDecimals,
  sumDecimals,
} from '../../common/decimal.js';
import {createError, defineErrors} from '../../common/errors.js';
import {
  codeField,
  decimalField,
  idField,
  makeOptional,
  noteField,
} from '../../common/fields.js';
import {MAX_DECIMAL, MAX_DECIMAL_SUM} from '../../common/limits.js';
import {
  createRestrictionError,
  getBalanceQty,
} from '../../ledger/availability.js';
import {createStockError, describeStock} from '../../ledger/errors.js';
import {copyOrder, distributeQty} from '../../ledger/lines.js';
import {
  changeStockValue,
  getEntryCost,
  postMovement,
} from '../../ledger/movements.js';
import {
  createReferenceShape,
  createTransactionSchema,
} from '../../ledger/schemas.js';
import {assertTracking, matchLotSpellings} from '../../ledger/tracking.js';
import {
  getAverageCost,
  getValuation,
  getValueAtAverage,
  replayWithoutMistakes,
} from '../../ledger/valuation.js';
import {createPricingError} from '../pricing/errors.js';
import {assertTotalInRange} from '../sales/totals.js';
import {
  PURCHASE_ORDER_STATUSES,
  updateReceiptStatus,
} from './purchaseOrders.js';
import {assertNothingReturned} from './receipt.js';
import {listReceiptLocations} from './receiptLocations.js';
import {updateReceivedStock} from './receivedStock.js';
import {trimUnorderedLines} from './unorderedGoods.js';

const createCorrectionError = defineErrors({
  NOTHING_TO_CORRECT: [422, 'The receipt line already has these values.'],
  PACK_COST_UNUSABLE: [
    422,
    'Give either a unit cost or, for a line that was ordered in packs, a pack cost.',
  ],
  RECEIVED_GOODS_GONE: [
    409,
    'This correction takes {{qty}} of {{stockName}} out of stock, but only {{availableQty}} can be found. Choose the bin that holds the goods.',
  ],
});

export const receiptCorrectionSchema = z.object({
  qty: decimalField.optional(),
  lotOrSerial: makeOptional(codeField),
  unitCost: decimalField.optional(),
  // In place of `unitCost`, for an order line in packs.
  packCost: decimalField.optional(),
  // The bin that holds the goods now, when it is not the one to which the ledger traces them.
  binId: makeOptional(idField),
  reason: noteField,
});

/** Returns the receipt's ledger entry with the values of its latest correction, or undefined. */
function findReceiptLine(state, {refId, entryId}) {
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

function buildCorrectedLine(posting, line, transaction) {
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

function listRemovals(posting, line, qty, locations) {
  const {portions, excessQty} = distributeQty(
    qty,
    locations,
    location => location.qty,
  );
  if (excessQty > 0) {
    throw createCorrectionError('RECEIVED_GOODS_GONE', {
      ...describeStock(posting.getItem(line.itemId), line.lotOrSerial),
      qty,
      availableQty: subtractDecimals(qty, excessQty),
    });
  }
  return portions.map(portion => ({...portion.target, qty: portion.qty}));
}

/** Returns `{additions, removals}`: locations, each with its `qty`. Another lot replaces the old one where that lies. */
function planStockChanges(posting, line, correctedLine, binId) {
  const {state, now} = posting;
  const locations = listReceiptLocations(posting, line, binId);
  const isRelabelled = correctedLine.lotOrSerial !== line.lotOrSerial;
  if (isRelabelled && state.get('lots', getLotId(line))?.holdReason) {
    throw createRestrictionError(state, line, 'LOT_HELD');
  }
  const keptQty = isRelabelled ? 0 : Math.min(line.qty, correctedLine.qty);
  const removals = listRemovals(
    posting,
    line,
    subtractDecimals(line.qty, keptQty),
    locations,
  ).map(
    // A count that kept the wrong lot did not check it, and must not bring it back.
    removal =>
      isRelabelled && getBalanceQty(state, removal) >= removal.qty
        ? {...removal, observedAfter: now}
        : removal,
  );
  const defaultLocation = locations[0] ?? {
    binId: binId ?? posting.getSystemBin('receiving').id,
  };
  const surplusLocation =
    !isRelabelled && locations.find(location => location.surplusQty > 0);
  const preferredLocations = surplusLocation
    ? [{...surplusLocation, qty: surplusLocation.surplusQty}]
    : removals;
  const {portions} = distributeQty(
    subtractDecimals(correctedLine.qty, keptQty),
    [
      ...preferredLocations,
      {...(removals[0] ?? defaultLocation), qty: Infinity},
    ],
    location => location.qty,
  );
  return {
    removals,
    additions: portions.map(({target, qty}) => ({...target, qty})),
  };
}

function correctStock(posting, line, correctedLine, binId) {
  const {additions, removals} = planStockChanges(
    posting,
    line,
    correctedLine,
    binId,
  );
  const getExpiryDate = stock =>
    posting.state.get('lots', getLotId(stock))?.expiryDate;
  const postChange = (side, stock, location) =>
    postMovement(posting, {
      ...pick(stock, ['itemId', 'lotOrSerial', 'unitCost', 'refLineId']),
      ...pick(location, ['qty', 'observedAfter']),
      expiryDate: getExpiryDate(stock) ?? getExpiryDate(line),
      [`${side}BinId`]: location.binId,
      [`${side}PalletCode`]: location.palletCode,
    });
  additions.forEach(location => postChange('to', correctedLine, location));
  removals.forEach(location => postChange('from', line, location));
}

/** Gives the stock the average that it would have had without the mistake. The rest of `costChange` is a price variance. */
function correctValue(posting, itemId, costChange) {
  const {state} = posting;
  const intendedValuation = replayWithoutMistakes(state, itemId);
  const {qty, stockValue} = getValuation(state, itemId);
  const valueChange = subtractDecimals(
    getValueAtAverage(intendedValuation, {}, qty),
    stockValue,
  );
  const priceVariance = subtractDecimals(
    costChange,
    addDecimals(sumDecimals(posting.entries, getEntryCost), valueChange),
  );
  if (valueChange !== 0 || priceVariance !== 0) {
    changeStockValue(posting, {itemId, valueChange, priceVariance});
  }
  if (qty === 0) {
    state.put('valuations', {
      ...getValuation(state, itemId),
      averageCost: getAverageCost(intendedValuation, {}),
    });
  }
}

/** The order line takes a corrected cost when it has no other receipt, because supplier returns are valued by it. */
function correctOrder(posting, line, correctedLine, packCost) {
  const order = updateReceivedStock(
    copyOrder(posting.getOrder(line, PURCHASE_ORDER_STATUSES)),
    posting.entries,
  );
  assertNothingReturned(order);
  const orderLine = order.lines.find(({id}) => id === line.refLineId);
  if (!orderLine) {
    throw createStockError('NOT_ON_ORDER', {
      sku: posting.getItem(line.itemId).sku,
      number: order.number,
    });
  }
  const otherQty = subtractDecimals(orderLine.qtyReceived, line.qty);
  orderLine.qtyReceived = addDecimals(otherQty, correctedLine.qty);
  if (
    otherQty === 0 &&
    (correctedLine.unitCost !== line.unitCost || packCost !== undefined)
  ) {
    orderLine.unitCost = correctedLine.unitCost;
    orderLine.packCost =
      packCost ??
      (orderLine.packQty &&
        multiplyDecimals(orderLine.unitCost, orderLine.packQty));
    assertTotalInRange(order.lines);
  }
  posting.state.put(
    'purchaseOrders',
    updateReceiptStatus(trimUnorderedLines(order, line.txnId)),
  );
}

export default {
  schema: createTransactionSchema('receiptCorrection', {
    ...createReferenceShape('stockTxn'),
    entryId: z.int().positive(),
    ...receiptCorrectionSchema.shape,
  }),
  permission: 'manage',
  category: 'purchase',
  readsValueHistory: true,

  listImpliedLines(state, transaction) {
    const line = findReceiptLine(state, transaction);
    return line
      ? [
          line,
          {...line, lotOrSerial: transaction.lotOrSerial ?? line.lotOrSerial},
        ]
      : [];
  },

  applyEffects(posting, transaction) {
    const {refId, entryId, binId} = transaction;
    const receipt = posting.getWarehouseRecord('stockTxns', refId, 'receipt');
    const line = findReceiptLine(posting.state, transaction);
    if (!line) {
      throw createError('UNKNOWN_REFERENCE', {
        label: 'receipt line',
        id: entryId,
      });
    }
    if (receipt.reversedById) {
      throw createStockError('ALREADY_REVERSED');
    }
    if (binId) {
      posting.assertManualBin(binId);
    }
    const correctedLine = buildCorrectedLine(posting, line, transaction);
    posting.state.put(
      'entryCorrections',
      pick(correctedLine, [
        'id',
        'itemId',
        'lotOrSerial',
        'qty',
        'unitCost',
        'totalCost',
      ]),
    );
    correctStock(posting, line, correctedLine, binId);
    correctOrder(posting, line, correctedLine, transaction.packCost);
    correctValue(
      posting,
      line.itemId,
      subtractDecimals(correctedLine.totalCost, line.totalCost),
    );
    // The entries belong to the order, so that its returns and the trace include them.
    posting.entries.forEach(entry =>
      Object.assign(entry, pick(line, ['refType', 'refId'])),
    );
  },
};
