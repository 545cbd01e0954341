import {
  BOOKING_STATUSES,
  listBookingDemands,
  rentalBookingRecord,
} from '@aisleworks/domain/features/rentals/bookings.js';
import {
  rentalCheckoutRecord,
  rentalUnitRecord,
  UNIT_STATES,
} from '@aisleworks/domain/features/rentals/units.js';
import {uniqBy} from 'es-toolkit';
import {deleteRowsByKey, insertRows} from '../../database/bulk.js';
import {publishChanges} from '../../records/changeFeed.js';
import Repository from '../../records/Repository.js';
import {createEnumSort} from '../../records/sorting.js';
import {requestAllocation} from '../ledger/queries/allocation.js';

/** Lets a posting tell whether a device could know the fleets of the items of `records`. */
function publishFleetChanges(trx, records) {
  return publishChanges(
    trx,
    uniqBy(records, ({warehouseId, itemId}) => warehouseId + itemId).map(
      ({warehouseId, itemId}) => ({
        warehouseId,
        collection: 'fleetItems',
        id: itemId,
      }),
    ),
  );
}

/** Keeps `booking_demands` equal to `listBookingDemands`, so that availability is one range scan per item. */
async function writeBookingDemands(trx, revisions) {
  const keyColumns = ['itemId', 'endDate', 'bookingId'];
  await deleteRowsByKey(
    trx,
    'booking_demands',
    keyColumns,
    revisions
      .flatMap(({before}) => (before ? listBookingDemands(before) : []))
      .map(demand => keyColumns.map(column => demand[column])),
  );
  const demands = revisions.flatMap(({after}) => listBookingDemands(after));
  await insertRows(trx, 'booking_demands', demands);
  await publishFleetChanges(trx, demands);
}

/** Every row is in the fleet: removing a unit deletes its row. Writers hold the item's lock. */
export const rentalUnitRepository = new Repository(rentalUnitRecord, {
  searchColumns: ['serial', 'sku', 'itemName', 'customerName'],
  sortColumn: 'serial',
  async beforeWrite(trx, revisions) {
    await requestAllocation(
      trx,
      revisions.flatMap(({before, after}) => (before ? [] : after.itemId)),
    );
    await publishFleetChanges(
      trx,
      revisions.map(({after}) => after),
    );
  },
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

/** A writer that adds demand holds the locks of the lines' items. */
export const rentalBookingRepository = new Repository(rentalBookingRecord, {
  children: {
    lines: {
      table: 'rental_booking_lines',
      parentColumn: 'bookingId',
      historyLabel: 'sku',
    },
  },
  searchColumns: ['number', 'customerName'],
  beforeWrite: writeBookingDemands,
  sorts: {
    number: {},
    customerName: {},
    status: createEnumSort('status', BOOKING_STATUSES),
    startDate: {},
    endDate: {},
    total: {},
    createdAt: {},
  },
  sums: {total: 'total'},
});
