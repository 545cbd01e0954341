import {addDays, getDateInZone} from '@aisleworks/domain/common/dates.js';
import {range} from 'es-toolkit';
import {createRentalFixtures} from './rentalFixtures.js';

export const RENTAL_RATES = {dayRate: 40, weekRate: 150, monthRate: 400};

/** Extends `createRentalFixtures` with priced fleets and bookings, for a warehouse in America/Chicago. */
export function createBookingFixtures(backend) {
  const rentalFixtures = createRentalFixtures(backend);
  const getDate = dayOffset =>
    addDays(getDateInZone(Date.now(), 'America/Chicago'), dayOffset);
  return {
    ...rentalFixtures,
    getDate,

    /** Returns `unitCount` units of a new item with RENTAL_RATES and `itemOverrides`. */
    async createFleet(unitCount, itemOverrides) {
      const item = await backend.fixtures.createItem({
        tracking: 'serial',
        ...RENTAL_RATES,
        ...itemOverrides,
      });
      const units = [];
      for (const index of range(unitCount)) {
        units.push(
          await rentalFixtures.createUnit(`${item.sku}-${index + 1}`, {item}),
        );
      }
      return units;
    },

    buildBooking: ({itemId}, customer, [startOffset, endOffset], qty = 1) => ({
      customerId: customer.id,
      startDate: getDate(startOffset),
      endDate: getDate(endOffset),
      lines: [{itemId, qty}],
    }),
  };
}
