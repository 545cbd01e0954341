import {uniqBy} from 'es-toolkit';
import {foldCase} from '../common/codes.js';
import {multiplyDecimals} from '../common/decimal.js';
import {ORDER_COLLECTIONS} from '../common/orderKinds.js';
import {listGtinForms} from './gtin.js';
import {parseScan} from './parseScan.js';

function matchBins(state, indexName, key) {
  return state
    .find('bins', indexName, key)
    .filter(bin => !bin.deleted)
    .map(bin => ({kind: 'bin', bin}));
}

function matchItems(state, indexName, key) {
  return state
    .find('items', indexName, key)
    .map(item => ({kind: 'item', item, qty: 1}));
}

function matchItemBarcodes(state, barcode) {
  return matchItems(state, 'barcode', barcode).map(match => {
    const {packQty = 1} =
      match.item.barcodes.find(entry => entry.barcode === barcode) ?? {};
    return packQty === 1 ? match : {...match, qty: packQty, packQty};
  });
}

function addEpc(matches, epc) {
  return epc ? matches.map(match => ({...match, epc})) : matches;
}

/** Returns the `lotOrSerial` and `expiryDate` in parsed `fields` that apply to the tracking of `item`. */
export function getTrackingFields(item, fields) {
  if (item.tracking === 'none') {
    return {};
  }
  const {expiryDate, lotOrSerial = fields[item.tracking]} = fields;
  return {...(lotOrSerial && {lotOrSerial}), ...(expiryDate && {expiryDate})};
}

function getLabelQty({item, qty}, {count, isVariableCount, measures = []}) {
  const measure = measures.find(({uom}) => uom === foldCase(item.uom));
  if (measure) {
    return measure.qty;
  }
  return isVariableCount ? count : multiplyDecimals(qty, count ?? 1);
}

function matchParsedFields(state, {fields, gtins, epc}) {
  const labelledItem = fields.itemId && state.get('items', fields.itemId);
  const matches = labelledItem
    ? [{kind: 'item', item: labelledItem, qty: 1}]
    : gtins
        .flatMap(listGtinForms)
        .flatMap(barcode => matchItemBarcodes(state, barcode));
  return addEpc(
    uniqBy(matches, match => match.item.id),
    epc,
  ).map(match => ({
    ...match,
    // The serial beside a pack's GTIN identifies the pack, not a unit in it.
    ...getTrackingFields(
      match.item,
      match.packQty ? {...fields, serial: undefined} : fields,
    ),
    qty: getLabelQty(match, fields),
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
  (state, {value}) => matchBins(state, 'barcode', value),
  (state, {value}) => matchItemBarcodes(state, value),
  (state, {key}) => addEpc(matchItems(state, 'rfidEpc', key), key),
  (state, {value, epc}) => addEpc(matchLots(state, 'serial', value), epc),
  (state, {value}) => matchLots(state, 'lot', value),
  (state, {key}) => matchItems(state, 'sku', key),
  (state, {key}) => matchBins(state, 'code', key),
  (state, {key}) => matchDocuments(state, key),
  (state, {key}) => matchCartons(state, key),
  matchParsedFields,
];

/**
 * Resolves a ScanEvent against `state`; `options` are those of `parseScan`. Every result has a
 * `kind`, and the trimmed `value` without its symbology prefix:
 * - `bin`: `bin`
 * - `item`: `item`, `qty`, and `lotOrSerial` and `expiryDate` when the code carries them;
 *   `packQty` when the code is a pack's barcode;
 *   `isLotMatch` when the code is only a known lot or serial and does not name the item itself;
 *   `epc` when the code is an RFID tag
 * - `document`: `collection`, `record`
 * - `carton`: `order`, `carton`
 * - `ambiguous`: `matches`, a list of the above
 * - `unknown`: the parsed `fields`; `epc` when the code is an RFID tag, with `isEpcAssumed` when
 *   only its format says so
 */
export function resolveScan(state, scanEvent, options) {
  const {source} = scanEvent;
  const parsedScan = parseScan(scanEvent, options);
  const {value, fields, epc} = parsedScan;
  const code = {...parsedScan, key: foldCase(value)};
  const sharedValues = source === 'rfid' ? {value, epc} : {value};
  for (const findMatches of MATCHERS) {
    const matches = findMatches(state, code).map(match => ({
      ...match,
      ...sharedValues,
    }));
    if (matches.length > 0) {
      return matches.length === 1
        ? matches[0]
        : {kind: 'ambiguous', matches, ...sharedValues};
    }
  }
  const isEpcAssumed = epc && !['rfid', 'camera', 'manual'].includes(source);
  return {
    kind: 'unknown',
    fields,
    ...sharedValues,
    ...(isEpcAssumed && {epc, isEpcAssumed}),
  };
}
