import {getLotId} from '@aisleworks/domain/common/codes.js';
import {listIncomingSerials} from '@aisleworks/domain/features/serials/shippedSerials.js';
import {findSerialBalance} from '@aisleworks/domain/ledger/tracking.js';
import {issueOrDeferDocuments} from '../invoices/deferral.js';
import {REPLACEMENT_ISSUER} from './billing.js';
import {findSerialClaims, warrantyClaimRepository} from './repository.js';
import {recordReplacement, recordSales} from './soldUnits.js';

export default {
  repository: warrantyClaimRepository,

  /** Only a known serial that is not in stock can be on a claim, so other lines cost no query. */
  async loadRecords(trx, {state, lines}) {
    const stocks = listIncomingSerials(state, lines).filter(
      line =>
        state.get('lots', getLotId(line)) && !findSerialBalance(state, line),
    );
    return {warrantyClaims: await findSerialClaims(trx, stocks)};
  },

  async writeRecords(trx, {state, postings}) {
    for (const {
      storedTransaction: transaction,
      revisions,
      original,
    } of postings) {
      if (transaction.type === 'claimReplacement') {
        const claim = state.get('warrantyClaims', transaction.refId);
        if (!claim.isCovered) {
          await issueOrDeferDocuments(trx, REPLACEMENT_ISSUER, [
            {
              transaction,
              user: revisions[0].user,
              originalNumber: original?.documentNumber,
              details: {claim},
            },
          ]);
        }
        await recordReplacement(trx, state, transaction, claim);
      } else if (['shipment', 'return'].includes(transaction.type)) {
        await recordSales(trx, state, transaction);
      }
    }
  },
};
