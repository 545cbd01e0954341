import {getLotId} from '@aisleworks/domain/common/codes.js';
import {getDateInZone, getLaterDate} from '@aisleworks/domain/common/dates.js';
import {
  hasRentalRates,
  RATE_FIELDS,
} from '@aisleworks/domain/features/rentals/rates.js';
import {RETURN_CHARGE_FIELDS} from '@aisleworks/domain/features/rentals/rentalIn.js';
import {matchLotSpellings} from '@aisleworks/domain/ledger/tracking.js';
import {groupBy, keyBy, pick, uniq} from 'es-toolkit';
import {insertRows} from '../../database/bulk.js';
import {issueOrDeferDocuments} from '../invoices/deferral.js';
import {CHECK_IN_ISSUER} from './checkInDocuments.js';
import {buildRentCharge, selectUnitRentals} from './rentalCharges.js';

function buildRentalRow(state, {occurredAt}, unit) {
  const rates = unit.bookingId
    ? state
        .get('rentalBookings', unit.bookingId)
        .lines.find(line => line.itemId === unit.itemId)
    : state.get('items', unit.itemId);
  const isBillable = unit.rentalType === 'rental' && hasRentalRates(rates);
  const startDate = getDateInZone(
    occurredAt,
    state.get('warehouses', unit.warehouseId).timeZone,
  );
  return {
    ...pick(unit, [
      'checkoutId',
      'itemId',
      'serial',
      'warehouseId',
      'customerId',
      'bookingId',
    ]),
    ...Object.fromEntries(
      RATE_FIELDS.map(field => [field, isBillable ? rates[field] : null]),
    ),
    startDate,
    firstUnbilledDate: isBillable ? startDate : null,
  };
}

function listReturnCharges(rental, line) {
  const {firstUnbilledDate, returnDate} = rental;
  return [
    ...(firstUnbilledDate
      ? [buildRentCharge(rental, firstUnbilledDate, returnDate)]
      : []),
    ...RETURN_CHARGE_FIELDS.map(kind => ({
      rental,
      kind,
      periodStart: returnDate,
      periodEnd: returnDate,
      amount: line[kind],
    })),
  ].filter(charge => charge.amount > 0);
}

const getUnitKey = ({itemId, serial}) =>
  getLotId({itemId, lotOrSerial: serial});

/** Ends and invoices the rentals of the units that one `rentalIn` transaction has `revisions` of. */
async function endRentals(trx, state, {transaction, revisions, original}) {
  const [{user}] = revisions;
  const linesByUnitKey = keyBy(
    matchLotSpellings(state, transaction.payload.lines),
    getLotId,
  );
  const getRentalKey = record => record.checkoutId + getUnitKey(record);
  const rentalsByKey = keyBy(
    await selectUnitRentals(trx).whereIn(
      'checkoutId',
      uniq(revisions.map(({before}) => before.checkoutId)),
    ),
    getRentalKey,
  );
  const rentals = revisions.map(({before, after}) => {
    const rental = rentalsByKey[getRentalKey(before)];
    return {
      ...rental,
      returnDate: getLaterDate(rental.startDate, after.returnDate),
    };
  });

  for (const [returnDate, group] of Object.entries(
    groupBy(rentals, rental => rental.returnDate),
  )) {
    await trx('unit_rentals')
      .whereIn(
        'id',
        group.map(({id}) => id),
      )
      .update({returnDate, firstUnbilledDate: null});
  }
  const overbilledRentals = rentals.filter(
    ({firstUnbilledDate, returnDate}) => firstUnbilledDate > returnDate,
  );
  const charges = rentals.flatMap(rental =>
    listReturnCharges(rental, linesByUnitKey[getUnitKey(rental)]),
  );
  if (overbilledRentals.length > 0 || charges.length > 0) {
    await issueOrDeferDocuments(trx, CHECK_IN_ISSUER, [
      {
        transaction,
        user,
        details: {
          overbilledRentals,
          charges,
          originalNumbers: original?.checkInNumbers,
        },
      },
    ]);
  }
}

function listUnitPostings(postings, type) {
  return postings
    .filter(({storedTransaction}) => storedTransaction.type === type)
    .map(({storedTransaction, revisions, original}) => ({
      transaction: storedTransaction,
      original,
      revisions: revisions.filter(
        ({collection}) => collection === 'rentalUnits',
      ),
    }));
}

export default {
  async writeRecords(trx, {state, postings}) {
    await insertRows(
      trx,
      'unit_rentals',
      listUnitPostings(postings, 'rentalOut').flatMap(
        ({transaction, revisions}) =>
          revisions.map(({after}) => buildRentalRow(state, transaction, after)),
      ),
    );
    for (const posting of listUnitPostings(postings, 'rentalIn')) {
      await endRentals(trx, state, posting);
    }
  },
};
