import {
  formatDate,
  formatMoney,
  formatQty,
} from '@aisleworks/domain/common/format.js';
import {priceBooking} from '@aisleworks/domain/features/rentals/bookings.js';
import {
  hasRentalRates,
  RATE_FIELDS,
} from '@aisleworks/domain/features/rentals/rates.js';
import {compact, uniqBy} from 'es-toolkit';
import {selectUnitRentals} from '../billing/rentalCharges.js';
import {customerRepository} from '../partners/repository.js';
import {
  buildAddress,
  buildItemCell,
  createNumberColumn,
  ITEM_COLUMN,
} from './content.js';

const RATE_COLUMNS = ['Per day', 'Per week', 'Per 28 days'].map(label =>
  createNumberColumn(label, 66),
);

const BILLING_TERMS =
  'Rent is charged for each calendar day that a unit is out, at the cheapest combination of its rates, plus any tax. It is invoiced every 28 days and at the return.';

const formatOptionalAmount = ({company}, amount) =>
  amount > 0 ? formatMoney(amount, company.currency) : '';

const listRateCells = (context, rates) =>
  RATE_FIELDS.map(field => formatOptionalAmount(context, rates[field]));

export function buildDepositDetail(context, {depositAmount}) {
  return ['Deposit', formatOptionalAmount(context, depositAmount)];
}

/** Returns the table of the rates of a check-out, or no table when it is free. */
export async function listRateTables(context, checkoutId) {
  const rentals = await selectUnitRentals(context.db).where({checkoutId});
  const rows = uniqBy(
    rentals.filter(hasRentalRates),
    rental => rental.itemId,
  ).map(rental => [rental.itemName, ...listRateCells(context, rental)]);
  return rows.length > 0
    ? [
        {
          title: 'Rates per unit, before tax',
          columns: [ITEM_COLUMN, ...RATE_COLUMNS],
          rows,
        },
      ]
    : [];
}

/** The agreement that the customer signs for a booking. */
export async function buildRentalAgreement(context, booking) {
  const {db, company, warehouse} = context;
  const customer = await customerRepository.getById(db, booking.customerId);
  const {lines, dayCount, total} = priceBooking(booking);
  return {
    title: 'Rental agreement',
    addresses: [buildAddress('Customer', customer.name, customer.address)],
    details: [
      ['Status', booking.status === 'cancelled' && 'Cancelled'],
      ['First day', formatDate(booking.startDate)],
      ['Last day', formatDate(booking.endDate)],
      ['Days', formatQty(dayCount)],
      ['Pick up at', warehouse.name],
      buildDepositDetail(context, booking),
    ],
    tables: [
      {
        columns: [
          ITEM_COLUMN,
          createNumberColumn('Units', 36),
          ...RATE_COLUMNS,
          createNumberColumn('Amount', 78),
        ],
        rows: lines.map(line => [
          buildItemCell(line),
          formatQty(line.qty),
          ...listRateCells(context, line),
          formatMoney(line.amount, company.currency),
        ]),
      },
    ],
    totals: [['Total before tax', formatMoney(total, company.currency)]],
    note: compact([booking.note, total > 0 && BILLING_TERMS]).join('\n'),
    signatures: ['For the company', 'Customer'],
  };
}
