import {pick} from 'es-toolkit';
import {getLotId} from '../../common/codes.js';
import {subtractDecimals} from '../../common/decimal.js';
import {
  createRestrictionError,
  getBalanceQty,
} from '../../ledger/availability.js';
import {describeStock} from '../../ledger/errors.js';
import {distributeQty} from '../../ledger/lines.js';
import {postMovement} from '../../ledger/movements.js';
import {createCorrectionError} from './errors.js';
import {listReceiptLocations} from './receiptLocations.js';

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

export function correctStock(posting, line, correctedLine, binId) {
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
