import {getLotId} from '@aisleworks/domain/common/codes.js';
import {MAX_DATE} from '@aisleworks/domain/common/dates.js';
import {getOverbookingError} from '@aisleworks/domain/features/rentals/fleet.js';
import {isUnitOverdue} from '@aisleworks/domain/features/rentals/units.js';
import {getLotRestriction} from '@aisleworks/domain/ledger/availability.js';
import {compact, groupBy, keyBy} from 'es-toolkit';
import {loadWarehouseScope} from '../warehouses/scope.js';

/** Returns the lots of the units of `itemIds` that can be restricted, with the `id` that a RecordStore needs. */
export async function findRestrictableLots(db, itemIds) {
  const lots = await db
    .fromRaw(
      'rental_units AS unit STRAIGHT_JOIN lots ON lots.itemId = unit.itemId AND lotOrSerial = serial',
    )
    .select('lots.itemId', 'lotOrSerial', 'expiryDate', 'holdReason')
    .whereIn('unit.itemId', itemIds)
    .whereRaw('(holdReason IS NOT NULL OR expiryDate IS NOT NULL)');
  return lots.map(lot => ({...lot, id: getLotId(lot)}));
}

/**
 * Returns the fleets (domain/features/rentals/fleet.js) of `itemIds` in the warehouse, by item id.
 * `lastDate` omits the bookings that start later, and `hasNames` adds each `customerName`.
 */
export async function loadFleets(
  db,
  {warehouseId, today},
  itemIds,
  {lastDate = MAX_DATE, hasNames} = {},
) {
  const selectRows = (table, columns) =>
    db(table)
      .select(['itemId', ...columns].map(column => `${table}.${column}`))
      .where(`${table}.warehouseId`, warehouseId)
      .whereIn('itemId', itemIds);
  const addCustomerName = query =>
    hasNames &&
    query
      .leftJoin('customers', 'customers.id', 'customerId')
      .select({customerName: 'customers.name'});

  const items = await db('items')
    .select('id', 'turnaroundDays')
    .whereIn('id', itemIds);
  const lotsById = keyBy(
    await findRestrictableLots(db, itemIds),
    lot => lot.id,
  );
  const units = await selectRows('rental_units', [
    'id',
    'serial',
    'state',
    'dueDate',
    'returnDate',
  ]).modify(addCustomerName);
  const demands = await selectRows('booking_demands', [
    'bookingId',
    'number',
    'startDate',
    'endDate',
    'qty',
  ])
    .where('booking_demands.endDate', '>=', today)
    .where('booking_demands.startDate', '<=', lastDate)
    .modify(
      query =>
        hasNames &&
        query.leftJoin('rental_bookings', 'rental_bookings.id', 'bookingId'),
    )
    .modify(addCustomerName);
  const [unitsByItemId, demandsByItemId] = [units, demands].map(rows =>
    groupBy(rows, row => row.itemId),
  );

  const buildFleet = ({id: itemId, turnaroundDays}) => ({
    today,
    units: (unitsByItemId[itemId] ?? []).map(unit => ({
      ...unit,
      turnaroundDays,
      isRestricted: Boolean(
        getLotRestriction(
          lotsById[getLotId({itemId, lotOrSerial: unit.serial})],
          today,
        ),
      ),
    })),
    demands: demandsByItemId[itemId] ?? [],
  });
  return Object.fromEntries(items.map(item => [item.id, buildFleet(item)]));
}

/** Throws a 409 when a booking needs the locked `unit`, which is to become `changedUnit` or, with null, to leave. */
export async function assertUnitNotBooked(trx, user, unit, changedUnit) {
  const scope = await loadWarehouseScope(trx, user, unit.warehouseId);
  const {[unit.itemId]: fleet} = await loadFleets(trx, scope, [unit.itemId]);
  const changeUnit = changes => ({
    ...fleet,
    units: compact(
      fleet.units.map(other =>
        other.id === unit.id ? changes && {...other, ...changes} : other,
      ),
    ),
  });
  // An overdue unit blocks every date, so any extension would look like an improvement on it.
  const error = getOverbookingError(
    changeUnit(isUnitOverdue(unit, scope.today) ? {dueDate: scope.today} : {}),
    changeUnit(changedUnit),
    unit.sku,
  );
  if (error) {
    throw error;
  }
}
