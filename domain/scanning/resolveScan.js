import {uniqBy} from 'es-toolkit';
import {foldCase, normalizePalletCode} from '../common/codes.js';
import {ORDER_COLLECTIONS} from '../common/orderKinds.js';
import {isGeneratedPalletCode} from '../common/shortCodes.js';
import {isToteLabel, occupiesTote} from '../common/totes.js';
import {findPalletBinId} from '../ledger/pallets.js';
import {listAddOnGtins, listGtinForms} from './gtin.js';
import {readLabelFields} from './labelFields.js';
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

function addPackQty(match, isScannedBarcode) {
  const {packQty = 1} =
    match.item.barcodes.find(entry => isScannedBarcode(entry.barcode)) ?? {};
  return packQty === 1 ? match : {...match, qty: packQty, packQty};
}

function matchItemBarcodes(state, barcode) {
  return matchItems(state, 'barcode', barcode).map(match =>
    addPackQty(match, other => other === barcode),
  );
}

function matchFoldedBarcodes(state, key) {
  const matches = ['barcode', 'foldedBarcode'].flatMap(indexName => [
    ...matchBins(state, indexName, key),
    ...matchItems(state, indexName, key).map(match =>
      addPackQty(match, barcode => foldCase(barcode) === key),
    ),
  ]);
  return uniqBy(matches, ({bin, item}) => bin ?? item);
}

function matchGtins(state, gtins) {
  return uniqBy(
    gtins
      .flatMap(listGtinForms)
      .flatMap(barcode => matchItemBarcodes(state, barcode)),
    match => match.item.id,
  );
}

function addEpc(matches, epc) {
  return epc ? matches.map(match => ({...match, epc})) : matches;
}

function matchParsedFields(state, {format, fields, gtins, epc}) {
  const {itemId, itemCodes = []} = fields;
  const labelledItem = itemId && state.get('items', itemId);
  const matches = [
    labelledItem ? [{kind: 'item', item: labelledItem, qty: 1}] : [],
    matchGtins(state, gtins),
    ...itemCodes.flatMap(code => [
      matchItemBarcodes(state, code),
      matchItems(state, 'sku', foldCase(code)),
    ]),
  ].find(candidates => candidates.length > 0);
  return addEpc(matches ?? [], epc).map(match => ({
    ...match,
    ...readLabelFields(match, fields),
    format,
    fields,
  }));
}

function matchLots(state, tracking, key, indexName = 'lotOrSerial') {
  return state
    .find('lots', indexName, key)
    .map(lot => ({
      kind: 'item',
      item: state.get('items', lot.itemId),
      qty: 1,
      lotOrSerial: lot.lotOrSerial,
      isLotMatch: true,
    }))
    .filter(match => match.item?.tracking === tracking);
}

/** Returns the orders and pick batches whose case-folded number is `key`. */
export function matchDocuments(state, key) {
  return [...Object.values(ORDER_COLLECTIONS), 'pickBatches'].flatMap(
    collection =>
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

function matchTotes(state, key) {
  const orders = state.find('salesOrders', 'toteCode', key);
  const matches = orders.filter(occupiesTote).map(record => ({
    kind: 'document',
    collection: 'salesOrders',
    record,
    isTote: true,
  }));
  return matches.length === 0 && (orders.length > 0 || isToteLabel(key))
    ? [{kind: 'tote', isTote: true}]
    : matches;
}

/** Returns the resolution of a scan of `palletCode`. */
export function resolvePallet(state, palletCode) {
  const palletBin = state.get('bins', findPalletBinId(state, palletCode));
  return {kind: 'pallet', palletCode, palletBin, fields: {}};
}

/** The label of an empty pallet that also names a product resolves to that item. */
function matchPallet(state, {value, format, fields}) {
  // A bulk read would report the tags of neighbouring pallets.
  if (format === 'epc') {
    return [];
  }
  const match = resolvePallet(state, fields.sscc ?? normalizePalletCode(value));
  return match.palletBin ||
    (fields.sscc && !fields.gtin) ||
    isGeneratedPalletCode(value)
    ? [{...match, format, fields}]
    : [];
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
  (state, {key}) => matchTotes(state, key),
  matchPallet,
  matchParsedFields,
  (state, {key}) => matchFoldedBarcodes(state, key),
  (state, {key, epc}) =>
    addEpc(matchLots(state, 'serial', key, 'foldedCode'), epc),
  (state, {key}) => matchLots(state, 'lot', key, 'foldedCode'),
  (state, {value}) => matchGtins(state, listAddOnGtins(value)),
];

/**
 * Resolves a ScanEvent against `state`; `options` are those of `parseScan`. Every result has a
 * `kind`, the trimmed `value` without its symbology prefix, and `isTyped` for manual entry:
 * - `bin`: `bin`
 * - `item`: `item`, `qty`, and for a label its `format`, `fields` and the result of `readLabelFields`;
 *   `packQty` when the code is a pack's barcode;
 *   `isLotMatch` when the code is only a known lot or serial and does not name the item itself;
 *   `epc` when the code is an RFID tag
 * - `document`: `collection`, `record`; `isTote` when the code is that of the tote that holds the order
 * - `tote`: an empty tote, with `isTote`
 * - `carton`: `order`, `carton`
 * - `pallet`: `palletCode`, `palletBin` (null for an empty pallet), and its label's `format` and `fields`
 * - `ambiguous`: `matches`, a list of the above
 * - `unknown`: the parsed `format`, `symbology` and `fields`; `epc` when the code is an RFID tag,
 *   with `isEpcAssumed` when only its format says so
 */
export function resolveScan(state, scanEvent, options) {
  const {source} = scanEvent;
  const parsedScan = parseScan(scanEvent, options);
  const {value, format, symbology, fields, epc} = parsedScan;
  const code = {...parsedScan, key: foldCase(value)};
  const sharedValues = {
    value,
    ...(source === 'rfid' && {epc}),
    ...(source === 'manual' && {isTyped: true}),
    ...(fields.linkCharacter && {linkCharacter: fields.linkCharacter}),
  };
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
    format,
    symbology,
    fields,
    ...sharedValues,
    ...(isEpcAssumed && {epc, isEpcAssumed}),
  };
}
