import {getCheckInSourceKey} from '@aisleworks/domain/features/invoices/invoices.js';
import {groupBy} from 'es-toolkit';
import {
  creditDaysAfterReturn,
  getRentalSource,
  invoiceRentalCharges,
} from './rentalCharges.js';

async function issueCheckInDocuments(trx, {transaction, user, details}) {
  const {overbilledRentals, charges, originalNumbers} = details;
  for (const rental of overbilledRentals) {
    await creditDaysAfterReturn(trx, user, rental);
  }
  const chargesBySourceKey = groupBy(charges, ({rental}) =>
    getCheckInSourceKey(transaction.id, getRentalSource(rental).sourceId),
  );
  await invoiceRentalCharges(
    trx,
    user,
    Object.entries(chargesBySourceKey).map(([sourceKey, group]) => ({
      sourceKey,
      originalNumber: originalNumbers?.[sourceKey],
      occurredOn: group[0].periodEnd,
      charges: group,
    })),
  );
}

/** See invoices/deferral.js. A check-in has an invoice for each booking or walk-in check-out of its units. */
export const CHECK_IN_ISSUER = {
  types: ['rentalIn'],
  listItemLines: ({transaction}) => transaction.entries,
  async issueDocuments(trx, sources) {
    for (const source of sources) {
      await issueCheckInDocuments(trx, source);
    }
  },
};
