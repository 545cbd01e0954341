import {omit, without} from 'es-toolkit';
import {foldCase} from '../common/codes.js';
import {getRemainder} from '../common/decimal.js';
import {findLineByKey, getPendingScan} from './draft.js';
import {isLabel, isProductLabel, readLabelFields} from './labelFields.js';
import {isBinOrItemCode} from './readLotCode.js';

// One unit or pallet often has several barcodes. `draft.lastScan`, `{stock, lineKey, isLotInferred}`,
// lets the next one complete the scan before it instead of counting again.

/** A barcode without a product continues the last scan when it adds to it and repeats no quantity. */
function isFurtherBarcode(item, {stock, isLotInferred}, fields) {
  const {lotOrSerial, expiryDate, hasLabelQty} = readLabelFields(
    {item},
    fields,
  );
  const hasConflict =
    (hasLabelQty && stock.hasLabelQty) ||
    (expiryDate && stock.expiryDate && expiryDate !== stock.expiryDate) ||
    (lotOrSerial &&
      !isLotInferred &&
      foldCase(lotOrSerial) !== foldCase(stock.lotOrSerial));
  return (
    !hasConflict &&
    (hasLabelQty ||
      (expiryDate && !stock.expiryDate) ||
      (lotOrSerial && isLotInferred) ||
      (fields.lot && item.tracking === 'none'))
  );
}

function isContinuation(item, lastScan, resolution) {
  if (isLabel(resolution) && !isProductLabel(resolution)) {
    return isFurtherBarcode(item, lastScan, resolution.fields);
  }
  const lotCode = isBinOrItemCode(resolution)
    ? resolution.item?.id === item.id && resolution.lotOrSerial
    : resolution.value;
  return (
    lastScan.isLotInferred &&
    lotCode &&
    foldCase(lotCode) === foldCase(lastScan.stock.lotOrSerial)
  );
}

/**
 * When `resolution` describes the goods of the last scan, returns the draft with that scan taken
 * off its line and waiting at the prompt. Otherwise returns null.
 */
export function reopenLastScan({state, draft}, resolution) {
  const {lastScan} = draft;
  const item = lastScan && state.get('items', lastScan.stock.itemId);
  if (
    !item ||
    getPendingScan(draft) ||
    !isContinuation(item, lastScan, resolution)
  ) {
    return null;
  }
  return revertLastScan(draft);
}

/** Returns the draft with its last scan taken off its line and waiting at the prompt, or null when that line is gone. */
export function revertLastScan(draft) {
  const {stock, lineKey, isLotInferred} = draft.lastScan;
  const line = findLineByKey(draft.lines, lineKey);
  if (!line) {
    return null;
  }
  const qty = getRemainder(line.qty, stock.qty);
  return {
    ...draft,
    lines:
      qty > 0
        ? draft.lines.map(other => (other === line ? {...line, qty} : other))
        : without(draft.lines, line),
    prompt: isLotInferred ? omit(stock, ['lotOrSerial']) : stock,
  };
}
