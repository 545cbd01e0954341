import {
  addDays,
  countCalendarDays,
  getEarlierDate,
} from '@aisleworks/domain/common/dates.js';
import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {RENTAL_PERIOD_DAY_COUNT} from '@aisleworks/domain/features/rentals/rates.js';
import {groupBy, noop, pick, uniq} from 'es-toolkit';
import {lockItems} from '../ledger/queries/lockItems.js';
import {listWarehouseScopes} from '../warehouses/scope.js';
import {
  buildRentCharge,
  getRentalSource,
  invoiceRentalCharges,
  selectUnitRentals,
} from './rentalCharges.js';

/** Returns the rentals with a whole period that has ended by `through`, and by today: later days may not be used. */
async function findDueRentals(db, through, modifyQuery = noop) {
  const lastDates = Object.fromEntries(
    (await listWarehouseScopes(db)).map(({warehouseId, today}) => [
      warehouseId,
      getEarlierDate(through, today),
    ]),
  );
  const rentals = await selectUnitRentals(db)
    .where(anyWarehouse =>
      Object.entries(lastDates).forEach(([warehouseId, lastDate]) =>
        anyWarehouse.orWhere(condition =>
          condition
            .where({warehouseId})
            .where(
              'firstUnbilledDate',
              '<=',
              addDays(lastDate, 1 - RENTAL_PERIOD_DAY_COUNT),
            ),
        ),
      ),
    )
    .modify(modifyQuery);
  return rentals.map(rental => ({
    ...rental,
    periodCount: Math.floor(
      countCalendarDays(
        rental.firstUnbilledDate,
        lastDates[rental.warehouseId],
      ) / RENTAL_PERIOD_DAY_COUNT,
    ),
  }));
}

/** The units of one check-out share their periods and their invoices. */
const groupByCheckout = rentals =>
  Object.values(groupBy(rentals, rental => rental.checkoutId));

function buildPeriodCharge(rental, periodCount) {
  const periodStart = rental.firstUnbilledDate;
  return buildRentCharge(
    rental,
    periodStart,
    addDays(periodStart, periodCount * RENTAL_PERIOD_DAY_COUNT - 1),
  );
}

/** See service.js. */
export const RENTAL_BILLING = {
  async listDueRows(db, through) {
    return groupByCheckout(await findDueRentals(db, through)).map(rentals => {
      const [{checkoutId, customerName, periodCount}] = rentals;
      const charges = rentals.map(rental =>
        buildPeriodCharge(rental, periodCount),
      );
      return {
        id: checkoutId,
        ...getRentalSource(rentals[0]),
        ...pick(charges[0], ['periodStart', 'periodEnd']),
        customerName,
        invoiceCount: periodCount,
        total: sumDecimals(charges, charge => charge.amount),
      };
    });
  },

  async listDueIds(db, through, limit) {
    const rentals = await findDueRentals(db, through, query =>
      query.limit(limit),
    );
    return uniq(rentals.map(rental => rental.checkoutId));
  },

  async invoiceNextPeriods(trx, user, checkoutIds, through) {
    await lockItems(
      trx,
      await trx('unit_rentals')
        .whereIn('checkoutId', checkoutIds)
        .pluck('itemId'),
    );
    const rentals = await findDueRentals(trx, through, query =>
      query.whereIn('checkoutId', checkoutIds),
    );
    await trx('unit_rentals')
      .whereIn(
        'id',
        rentals.map(({id}) => id),
      )
      .update({
        firstUnbilledDate: trx.raw('firstUnbilledDate + INTERVAL ? DAY', [
          RENTAL_PERIOD_DAY_COUNT,
        ]),
      });
    return invoiceRentalCharges(
      trx,
      user,
      groupByCheckout(rentals).map(group => ({
        sourceKey: `rentalPeriod:${group[0].checkoutId}:${group[0].firstUnbilledDate}`,
        charges: group.map(rental => buildPeriodCharge(rental, 1)),
      })),
    );
  },
};
