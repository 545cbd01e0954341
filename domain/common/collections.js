import {foldCase, getBalanceId, getBinStockId, getLotId} from './codes.js';
import {ORDER_COLLECTIONS} from './orderKinds.js';

const getNumberKey = document => foldCase(document.number);

const listBarcodes = item => [
  item.barcode,
  ...(item.barcodes ?? []).map(entry => entry.barcode),
];

/** Omits the codes that folding does not change, because their exact index already has that key. */
function listFoldedKeys(codes) {
  const keys = codes.filter(code => code && code !== foldCase(code));
  return keys.length > 0 && keys.map(foldCase);
}

/**
 * The secondary indexes of each collection. An index function returns a key, an array of keys, or
 * a falsy value for a record that the index omits.
 */
export const COLLECTION_INDEXES = {
  items: {
    barcode: listBarcodes,
    foldedBarcode: item => listFoldedKeys(listBarcodes(item)),
    rfidEpc: item => item.rfidEpc,
    sku: item => foldCase(item.sku),
    productId: item => item.currentRevision > 0 && item.id,
  },
  bins: {
    barcode: bin => bin.barcode,
    foldedBarcode: bin => listFoldedKeys([bin.barcode]),
    code: bin => foldCase(bin.code),
    usage: bin =>
      bin.kind === 'storage' &&
      !bin.deleted &&
      bin.usage === 'bulk' &&
      bin.usage,
    systemKind: bin =>
      bin.kind !== 'storage' && `${bin.warehouseId}|${bin.kind}`,
  },
  balances: {
    itemId: balance => balance.itemId,
    binId: balance => balance.binId,
    lotOrSerial: balance => balance.lotOrSerial,
    palletCode: balance => balance.palletCode,
    palletizedStock: balance => balance.palletCode && getBinStockId(balance),
  },
  lots: {
    lotOrSerial: lot => lot.lotOrSerial,
    foldedCode: lot => foldCase(lot.lotOrSerial),
  },
  ...Object.fromEntries(
    Object.values(ORDER_COLLECTIONS).map(collection => [
      collection,
      {number: getNumberKey},
    ]),
  ),
  salesOrders: {
    number: getNumberKey,
    cartonNumber: order => order.cartons.map(getNumberKey),
    toteCode: ({toteCode}) => toteCode && foldCase(toteCode),
    trackingNo: order =>
      [order, ...order.cartons].flatMap(({trackingNo}) => trackingNo ?? []),
    shippedCode: order =>
      order.status === 'shipped' &&
      order.pickedStock.flatMap(({lotOrSerial}) =>
        lotOrSerial ? foldCase(lotOrSerial) : [],
      ),
  },
  warrantyClaims: {
    number: getNumberKey,
    foldedSerial: claim => foldCase(claim.serial),
  },
  pickBatches: {
    number: getNumberKey,
    orderId: batch => batch.pendingOrders.map(({orderId}) => orderId),
  },
  ledgerEntries: {
    itemId: entry => entry.itemId,
    // A move between bins changes neither the item's quantity nor its value.
    valuedItemId: entry => !(entry.fromBinId && entry.toBinId) && entry.itemId,
    lotId: getLotId,
  },
  observations: {
    balanceId: getBalanceId,
    lotId: getLotId,
    txnId: observation => observation.txnId,
  },
  orderEdits: {refId: edit => edit.refId},
  reorderRules: {itemId: rule => rule.itemId},
  reservations: {itemId: reservation => reservation.itemId},
  serialTotals: {itemId: total => total.itemId},
  stockExceptions: {refId: exception => exception.refId},
  rentalBookings: {
    itemId: booking => booking.lines.map(line => line.itemId),
    number: getNumberKey,
  },
  rentalUnits: {
    itemId: unit => unit.itemId,
    lotId: unit => getLotId({itemId: unit.itemId, lotOrSerial: unit.serial}),
  },
};
