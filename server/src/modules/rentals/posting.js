import {compact, groupBy, uniq} from 'es-toolkit';
import {queryInChunks} from '../../database/bulk.js';
import {customerRepository} from '../partners/repository.js';
import {binRepository} from '../warehouses/bins/repository.js';
import {findRestrictableLots} from './fleets.js';
import {
  rentalBookingRepository,
  rentalCheckoutRepository,
  rentalUnitRepository,
} from './repository.js';

/** The shared lock keeps a record from being deleted before the posting commits. */
function findWithSharedLock(trx, repository, ids) {
  return queryInChunks(uniq(compact(ids)), part =>
    repository.findWhere(trx, query => query.whereIn('id', part).forShare()),
  );
}

/** Units are loaded for the serials of all lines and loaded balances, since a fleet unit is never usable stock. */
async function loadRecords(trx, {state, transactions, lines}) {
  const serials = [...lines, ...state.list('balances')]
    .filter(line => state.get('items', line.itemId)?.tracking === 'serial')
    .map(line => line.lotOrSerial);
  const rentalUnits = await rentalUnitRepository.findByColumn(
    trx,
    'serial',
    uniq(compact(serials)),
  );
  return {
    rentalUnits,
    bins: await findWithSharedLock(
      trx,
      binRepository,
      rentalUnits.map(unit => unit.returnBinId),
    ),
    customers: await findWithSharedLock(
      trx,
      customerRepository,
      transactions.map(transaction => transaction.customerId),
    ),
  };
}

/** Returns the open bookings of the items that go out, and all units of the items that have one. */
async function loadBookedFleets(trx, checkouts) {
  const demands = await queryInChunks(
    uniq(checkouts.flatMap(({lines}) => lines.map(line => line.itemId))),
    ids =>
      trx('booking_demands')
        .select('itemId', 'bookingId')
        .whereIn('itemId', ids),
  );
  const itemIds = uniq(demands.map(demand => demand.itemId));
  return {
    rentalUnits: await rentalUnitRepository.findByColumn(
      trx,
      'itemId',
      itemIds,
    ),
    lots: await queryInChunks(itemIds, ids => findRestrictableLots(trx, ids)),
    rentalBookings: await rentalBookingRepository.findByIds(
      trx,
      demands.map(demand => demand.bookingId),
    ),
  };
}

/** Only the bookings that a check-out or check-in changes are locked. */
async function loadBookings(trx, {state, transactions}) {
  const {rentalOut: checkouts = [], rentalIn: checkins} = groupBy(
    transactions,
    ({type}) => type,
  );
  const bookingIds = [
    ...checkouts,
    ...(checkins ? state.list('rentalUnits') : []),
  ].map(record => record.bookingId);
  const lockedBookings = await rentalBookingRepository.findByIds(
    trx,
    compact(bookingIds),
    {lock: true},
  );
  const records = await loadBookedFleets(trx, checkouts);
  return {
    ...records,
    rentalBookings: [...records.rentalBookings, ...lockedBookings],
  };
}

export default [
  {repository: rentalCheckoutRepository},
  {repository: rentalUnitRepository, loadRecords},
  {repository: rentalBookingRepository, loadRecords: loadBookings},
];
