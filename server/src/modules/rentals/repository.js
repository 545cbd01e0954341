import {
  rentalCheckoutRecord,
  rentalUnitRecord,
  UNIT_STATES,
} from '@aisleworks/domain/features/rentals/units.js';
import Repository from '../../records/Repository.js';
import {createEnumSort} from '../../records/sorting.js';
import {requestAllocation} from '../ledger/queries/allocation.js';

/** Every row is in the fleet: removing a unit deletes its row. Writers hold the item's lock. */
export const rentalUnitRepository = new Repository(rentalUnitRecord, {
  searchColumns: ['serial', 'sku', 'itemName', 'customerName'],
  sortColumn: 'serial',
  beforeWrite: (trx, revisions) =>
    requestAllocation(
      trx,
      revisions.flatMap(({before, after}) => (before ? [] : after.itemId)),
    ),
  sorts: {
    serial: {},
    sku: {},
    itemName: {},
    state: createEnumSort('state', UNIT_STATES),
    customerName: {isNullable: true},
    dueDate: {isNullable: true},
    warrantyEnd: {isNullable: true},
    subscriptionEnd: {isNullable: true},
  },
  listPlannedLines: unit => [unit],
});

export const rentalCheckoutRepository = new Repository(rentalCheckoutRecord);
