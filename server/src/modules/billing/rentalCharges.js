import {countCalendarDays} from '@aisleworks/domain/common/dates.js';
import {subtractDecimals} from '@aisleworks/domain/common/decimal.js';
import {formatDate} from '@aisleworks/domain/common/format.js';
import {calculateRentalPrice} from '@aisleworks/domain/features/rentals/rates.js';
import {getHandoverNumber} from '@aisleworks/domain/features/rentals/units.js';
import {pick, zip} from 'es-toolkit';
import {insertRows} from '../../database/bulk.js';
import {selectColumns} from '../../records/rows.js';
import {creditInvoice} from '../invoices/creditNotes.js';
import {issueInvoices} from '../invoices/service.js';

// A rental is one unit on one check-out, with the rates agreed then. Its writers hold the item's lock.
// `firstUnbilledDate` is null once it is returned, and for one without rates.
// A charge is `{rental, kind, periodStart, periodEnd, amount}`.

const CHARGE_LABELS = {
  rent: 'Rental of',
  damageCharge: 'Damage to',
  lossCharge: 'Loss of',
};

export function selectUnitRentals(db) {
  return selectColumns(db, {
    table: 'unit_rentals',
    columns: ['*'],
    lookups: {
      itemName: ['itemId', 'items', 'name'],
      bookingNumber: ['bookingId', 'rentalBookings', 'number'],
      customerName: ['customerId', 'customers', 'name'],
    },
  }).orderBy('id');
}

/** Returns the record that the invoices of `rental` refer to. */
export function getRentalSource({bookingId, bookingNumber, checkoutId}) {
  return bookingId
    ? {
        sourceType: 'rentalBooking',
        sourceId: bookingId,
        sourceNumber: bookingNumber,
      }
    : {
        sourceType: 'rentalCheckout',
        sourceId: checkoutId,
        sourceNumber: getHandoverNumber(checkoutId),
      };
}

export function buildRentCharge(rental, periodStart, periodEnd) {
  const amount = calculateRentalPrice(
    rental,
    countCalendarDays(periodStart, periodEnd),
  );
  return {rental, kind: 'rent', periodStart, periodEnd, amount};
}

function describeCharge({rental, kind, periodStart, periodEnd}) {
  const subject = `${CHARGE_LABELS[kind]} ${rental.itemName}, serial ${rental.serial}`;
  const dayCount = countCalendarDays(periodStart, periodEnd);
  if (kind !== 'rent') {
    return subject;
  }
  return dayCount === 1
    ? `${subject}, ${formatDate(periodStart)} (1 day)`
    : `${subject}, ${formatDate(periodStart)} to ${formatDate(periodEnd)} (${dayCount} days)`;
}

function buildInvoiceDraft({charges, ...header}) {
  const [{rental}] = charges;
  const listDates = field => charges.map(charge => charge[field]).sort();
  return {
    ...header,
    ...getRentalSource(rental),
    ...pick(rental, ['customerId', 'warehouseId']),
    periodStart: listDates('periodStart')[0],
    periodEnd: listDates('periodEnd').at(-1),
    lines: charges.map(charge => ({
      itemId: charge.rental.itemId,
      description: describeCharge(charge),
      qty: 1,
      unitPrice: charge.amount,
    })),
  };
}

/** Issues and returns an invoice for each of `groups`, `[{sourceKey, occurredOn, charges}]`, whose charges share a source. */
export async function invoiceRentalCharges(trx, user, groups) {
  const invoices = await issueInvoices(
    trx,
    user,
    groups.map(buildInvoiceDraft),
  );
  const rows = zip(groups, invoices).flatMap(([{charges}, invoice]) =>
    charges.map(({rental, ...charge}, index) => ({
      ...charge,
      rentalId: rental.id,
      invoiceId: invoice.id,
      invoiceLineId: invoice.lines[index].id,
    })),
  );
  await insertRows(trx, 'rental_charges', rows);
  return invoices;
}

/** Credits `amount` of a stored `charge`, or what earlier credit notes have left of it. */
async function creditCharge(trx, user, charge, {amount, reason}) {
  if (amount <= 0) {
    return;
  }
  try {
    await creditInvoice(trx, user, charge.invoiceId, {
      reason,
      lines: [{id: charge.invoiceLineId, amount}],
    });
  } catch (error) {
    if (error.code !== 'CREDIT_LIMIT') {
      throw error;
    }
    await creditCharge(trx, user, charge, {
      amount: error.details.remainder,
      reason,
    });
  }
}

/** Credits the days after `rental.returnDate` that a billing run invoiced before the check-in reached the server. */
export async function creditDaysAfterReturn(trx, user, rental) {
  const {id: rentalId, serial, returnDate} = rental;
  const charges = await trx('rental_charges')
    .where({rentalId, kind: 'rent'})
    .where('periodEnd', '>', returnDate);
  for (const charge of charges) {
    const {amount} = buildRentCharge(rental, charge.periodStart, returnDate);
    await creditCharge(trx, user, charge, {
      amount: subtractDecimals(charge.amount, amount),
      reason: `Serial ${serial} was returned on ${formatDate(returnDate)}`,
    });
    await trx('rental_charges')
      .where({id: charge.id})
      .update({amount, periodEnd: returnDate});
  }
}
