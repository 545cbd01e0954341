import {defineErrors} from '../common/errors.js';

export const createStockError = defineErrors({
  INSUFFICIENT_STOCK: [
    409,
    'Only {{availableQty}} of {{stockName}} left in {{binCode}}.',
  ],
  NOT_IN_BIN: [409, 'There is no {{stockName}} in {{binCode}}.'],
  PALLET_EMPTY: [
    409,
    'Pallet {{palletCode}} holds no stock in this warehouse.',
  ],
  PALLET_IN_OTHER_BIN: [409, 'Pallet {{palletCode}} is in {{binCode}}.'],
  PALLET_IN_OTHER_WAREHOUSE: [
    409,
    'Pallet {{palletCode}} is in another warehouse.',
  ],
  SERIAL_IN_OTHER_WAREHOUSE: [
    409,
    'Serial {{lotOrSerial}} is already in stock in another warehouse.',
  ],
  SERIAL_IN_TRANSIT: [
    409,
    'Serial {{lotOrSerial}} is on its way between warehouses. Receive it under Transfers.',
  ],
  CUSTOMER_PROPERTY: [
    409,
    'Serial {{lotOrSerial}} is a customer’s unit, in on claim {{number}}. It is not stock.',
  ],
  SERIAL_IN_STOCK: [
    409,
    'Serial {{lotOrSerial}} is already in stock, in {{binCode}}.',
  ],
  EXPIRY_CONFLICT: [
    409,
    'Lot {{lotOrSerial}} is already recorded with the expiry date {{expiryDate}}.',
  ],
  LOT_EXPIRED: [409, '{{stockName}} expired on {{expiryDate}}.'],
  LOT_HELD: [409, '{{stockName}} is on hold: {{holdReason}}'],
  FLEET_UNIT: [409, '{{stockName}} belongs to the rental fleet.'],
  STOCK_RESERVED: [
    409,
    '{{sku}} is reserved for {{number}}. Only {{availableQty}} can be taken for this order.',
  ],
  RECOUNT_NEEDED: [
    409,
    '{{stockName}} in {{binCode}} was moved while it was being counted. Count it again.',
  ],
  ORDER_EDITED: [
    409,
    '{{number}} was edited before this action reached the server.',
  ],
  TRANSACTION_ID_REUSED: [409, 'This id belongs to a different stock action.'],
  TRANSACTION_DECLINED: [409, 'A manager declined this. {{reason}}'],
  TRANSACTION_DISCARDED: [
    409,
    'This action has already been discarded and reported to the managers.',
  ],
  POSTED_BEFORE_DISCARD: [
    409,
    'This action was already posted when it was discarded. Check that nobody entered it again.',
  ],
  ALREADY_DECIDED: [409, 'This action has already been {{status}}.'],
  ALREADY_REVERSED: [409, 'This action has already been reversed.'],
  ALREADY_CORRECTED: [
    409,
    'This receipt has been corrected, so it cannot be reversed. Correct its lines to 0 instead.',
  ],
  NOT_REVERSIBLE: [409, 'This kind of action cannot be reversed.'],
  DEPENDENCY_NOT_POSTED: [
    424,
    'An earlier action on the same order or stock has not posted.',
  ],
  NOT_ON_ORDER: [422, '{{sku}} is not on {{number}}.'],
  SERVICE_ITEM: [422, '{{sku}} is a service, so it has no stock.'],
  LOT_REQUIRED: [422, '{{sku}} needs a lot number.'],
  SERIAL_REQUIRED: [422, '{{sku}} needs a serial number.'],
  NOT_TRACKED: [422, '{{sku}} is not tracked by lot or serial number.'],
  SERIAL_QUANTITY: [422, 'The quantity of a serial number is always 1.'],
  DUPLICATE_SERIAL: [422, 'Serial {{lotOrSerial}} was already scanned.'],
  DUPLICATE_COUNT_LINE: [422, '{{stockName}} is counted twice in {{binCode}}.'],
  SAME_BIN: [422, 'The stock is already in {{binCode}}. Choose another bin.'],
  BIN_NOT_MANUAL: [
    422,
    'Stock in {{binCode}} belongs to orders or rentals and cannot be changed by hand.',
  ],
  BIN_NOT_PICKABLE: [422, 'Stock in {{binCode}} is not available to take.'],
  STOCK_LIMIT: [
    422,
    'The quantity or value of {{sku}} in stock would exceed {{limit}}.',
  ],
});

/** Returns the error details that identify an item and its lot or serial, on `palletCode` if given. */
export function describeStock(item, lotOrSerial, palletCode) {
  const lotName = lotOrSerial
    ? `${item.sku} (${item.tracking} ${lotOrSerial})`
    : item.sku;
  return {
    sku: item.sku,
    lotOrSerial,
    stockName: palletCode ? `${lotName} on pallet ${palletCode}` : lotName,
  };
}
