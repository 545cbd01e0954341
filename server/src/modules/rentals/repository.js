import {
  rentalCheckoutRecord,
  rentalUnitRecord,
} from '@aisleworks/domain/features/rentals/units.js';
import Repository from '../../records/Repository.js';

/** Every row is in the fleet: removing a unit deletes its row. Writers hold the item's lock. */
export const rentalUnitRepository = new Repository(rentalUnitRecord, {
  searchColumns: ['serial', 'sku', 'itemName', 'customerName'],
  sortColumn: 'serial',
  listPlannedLines: unit => [unit],
});

export const rentalCheckoutRepository = new Repository(rentalCheckoutRecord);
