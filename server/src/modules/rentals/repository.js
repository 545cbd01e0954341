import Repository from '../../records/Repository.js';
import {LINE_ITEM_LOOKUPS} from '../../records/rows.js';

const CUSTOMER_LOOKUPS = {customerName: ['customerId', 'customers', 'name']};

/** Every row is in the fleet: removing a unit deletes its row. Writers hold the item's lock. */
export const rentalUnitRepository = new Repository({
  collection: 'rentalUnits',
  table: 'rental_units',
  label: 'rental unit',
  isWarehouseScoped: true,
  columns: [
    'itemId',
    'serial',
    'warehouseId',
    'state',
    'checkoutId',
    'customerId',
    'rentalType',
    'dueDate',
    'returnBinId',
    'conditionNote',
    'warrantyEnd',
    'subscriptionEnd',
  ],
  lookups: {
    ...CUSTOMER_LOOKUPS,
    sku: LINE_ITEM_LOOKUPS.sku,
    itemName: LINE_ITEM_LOOKUPS.itemName,
  },
  searchColumns: ['serial', 'sku', 'itemName', 'customerName'],
  sortColumn: 'serial',
  listPlannedLines: unit => [unit],
});

/** A check-out as it was agreed. Its id is that of the `rentalOut` transaction. */
export const rentalCheckoutRepository = new Repository({
  collection: 'rentalCheckouts',
  table: 'rental_checkouts',
  label: 'check-out',
  isWarehouseScoped: true,
  columns: [
    'warehouseId',
    'customerId',
    'rentalType',
    'dueDate',
    'note',
    'units',
  ],
  columnTypes: {units: 'json'},
  lookups: CUSTOMER_LOOKUPS,
});
