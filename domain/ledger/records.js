import {defineRecord} from '../common/defineRecord.js';
import {STOCK_FIELDS} from '../common/sharedFields.js';

/** The status of a transaction that waits for a manager. Its value is part of the HTTP API. */
export const AWAITING_APPROVAL = 'held';

export const TRANSACTION_STATUSES = [
  'posted',
  AWAITING_APPROVAL,
  'declined',
  'discarded',
  // A count that awaited approval until a newer count replaced it.
  'superseded',
];

/** The transaction types that amend the record of an earlier transaction, and move no goods. */
export const AMENDING_TYPES = ['reversal', 'receiptCorrection'];

/** What a ledger entry means to reports. A reversal has the category of the entry that it reverses. */
export const ENTRY_CATEGORIES = [
  'opening',
  'purchase',
  'supplierReturn',
  'landedCost',
  'revaluation',
  'sale',
  'customerReturn',
  'warranty',
  'paidRepair',
  'consumption',
  'production',
  'count',
  'adjustment',
  'move',
  'rental',
];

/** Each side is a location: a warehouse, a bin and an optional pallet. An absent side is outside the company. */
export const entryRecord = defineRecord({
  collection: 'ledgerEntries',
  label: 'ledger entry',
  fields: {
    txnId: {},
    type: {},
    category: {},
    // Where the transaction was posted.
    warehouseId: {},
    itemId: {},
    lotOrSerial: {type: 'optionalCode'},
    fromWarehouseId: {},
    fromBinId: {},
    fromPalletCode: {type: 'optionalCode'},
    toWarehouseId: {},
    toBinId: {},
    toPalletCode: {type: 'optionalCode'},
    qty: {},
    unitCost: {permission: 'viewCosts'},
    valueChange: {permission: 'viewCosts'},
    priceVariance: {permission: 'viewCosts'},
    refType: {},
    refId: {},
    refLineId: {},
    userId: {},
    deviceId: {},
    // As submitted, as limited by the server, and when it was stored.
    createdAt: {type: 'timestamp'},
    occurredAt: {type: 'timestamp'},
    postedAt: {type: 'timestamp'},
  },
});

/** An item's quantity and value across all warehouses. Its id is the item's. */
export const valuationRecord = defineRecord({
  collection: 'valuations',
  label: 'valuation',
  fields: {
    qty: {},
    stockValue: {permission: 'viewCosts'},
    averageCost: {permission: 'viewCosts'},
  },
});

/**
 * An order's position in the queue for an item. Of the `qtyNeeded` that it has still to take, `qty` is
 * kept for it. `qtyWithdrawn` is the part of the difference that it once had.
 */
export const reservationRecord = defineRecord({
  collection: 'reservations',
  label: 'reservation',
  isWarehouseScoped: true,
  replicaPermission: 'lookup',
  fields: {
    warehouseId: {replica: true},
    itemId: {replica: true},
    refType: {replica: false},
    refId: {replica: true},
    refNumber: {replica: true},
    sortKey: {replica: true},
    qtyNeeded: {replica: true},
    qty: {replica: true},
    qtyWithdrawn: {replica: false},
  },
});

export const balanceRecord = defineRecord({
  collection: 'balances',
  label: 'balance',
  replicaPermission: 'lookup',
  fields: {
    ...STOCK_FIELDS,
    binId: {replica: true},
    palletCode: {type: 'optionalCode', replica: true},
  },
});

export const lotRecord = defineRecord({
  collection: 'lots',
  label: 'lot',
  replicaPermission: 'lookup',
  fields: {
    itemId: {replica: true},
    lotOrSerial: {replica: true},
    expiryDate: {replica: true},
    holdReason: {replica: true},
  },
});

/** One line of a posted count. `unitCost` values its variance and any later correction of it. */
export const observationRecord = defineRecord({
  collection: 'observations',
  label: 'count',
  fields: {
    txnId: {},
    warehouseId: {},
    deviceId: {},
    itemId: {},
    lotOrSerial: {type: 'optionalCode'},
    binId: {},
    palletCode: {type: 'optionalCode'},
    countedQty: {},
    unitCost: {permission: 'viewCosts'},
    startedAt: {type: 'timestamp'},
    occurredAt: {type: 'timestamp'},
    postedAt: {type: 'timestamp'},
  },
});
