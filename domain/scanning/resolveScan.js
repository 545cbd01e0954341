import {foldCase} from '../codes.js';
import {ORDER_COLLECTIONS} from '../stock/schemas.js';

function matchBins(state, indexName, key) {
  return state
    .find('bins', indexName, key)
    .filter(bin => !bin.deleted)
    .map(bin => ({kind: 'bin', bin}));
}

function matchItems(state, indexName, key) {
  return state.find('items', indexName, key).map(item => ({
    kind: 'item',
    item,
    qty: item.barcodes.find(entry => entry.barcode === key)?.packQty ?? 1,
  }));
}

function matchLots(state, tracking, value) {
  return state
    .find('lots', 'lotOrSerial', value)
    .map(lot => ({
      kind: 'item',
      item: state.get('items', lot.itemId),
      qty: 1,
      lotOrSerial: value,
      isLotMatch: true,
    }))
    .filter(match => match.item?.tracking === tracking);
}

function matchDocuments(state, key) {
  return Object.values(ORDER_COLLECTIONS).flatMap(collection =>
    state
      .find(collection, 'number', key)
      .map(record => ({kind: 'document', collection, record})),
  );
}

function matchCartons(state, key) {
  return state.find('salesOrders', 'cartonNumber', key).map(order => ({
    kind: 'carton',
    order,
    carton: order.cartons.find(carton => foldCase(carton.number) === key),
  }));
}

const MATCHERS = [
  (state, value) => matchBins(state, 'barcode', value),
  (state, value) => matchItems(state, 'barcode', value),
  (state, value) => matchItems(state, 'rfidEpc', foldCase(value)),
  (state, value) => matchLots(state, 'serial', value),
  (state, value) => matchLots(state, 'lot', value),
  (state, value) => matchItems(state, 'sku', foldCase(value)),
  (state, value) => matchBins(state, 'code', foldCase(value)),
  (state, value) => matchDocuments(state, foldCase(value)),
  (state, value) => matchCartons(state, foldCase(value)),
];

/**
 * Resolves a ScanEvent against `state`. Every result has the trimmed `value` and a `kind`:
 * - `bin`: `bin`
 * - `item`: `item`, `qty`, and `lotOrSerial` and `expiryDate` when the code carries them;
 *   `isLotMatch` when the code is only a known lot or serial and does not name the item itself;
 *   `epc` when the code is an RFID tag
 * - `document`: `collection`, `record`
 * - `carton`: `order`, `carton`
 * - `ambiguous`: `matches`, a list of the above
 * - `unknown`: `epc` when the code is an RFID tag
 */
export function resolveScan(state, scanEvent) {
  const value = scanEvent.value.trim();
  for (const findMatches of MATCHERS) {
    const matches = findMatches(state, value).map(match => ({...match, value}));
    if (matches.length > 0) {
      return matches.length === 1
        ? matches[0]
        : {kind: 'ambiguous', value, matches};
    }
  }
  return {kind: 'unknown', value};
}
