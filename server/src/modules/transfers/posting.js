import {getLotId} from '@aisleworks/domain/common/codes.js';
import {uniq} from 'es-toolkit';
import {publishChanges} from '../../records/changeFeed.js';
import {resolveExceptions} from '../exceptions/repository.js';
import {transferOrderRepository} from './repository.js';

/** Sends the destination's devices the lots that enter or leave transit, and resolves receipts that waited. */
async function writeRecords(trx, {postings}) {
  for (const {storedTransaction, revisions} of postings) {
    const revision = revisions.find(
      ({collection}) => collection === transferOrderRepository.collection,
    );
    if (!revision) {
      continue;
    }
    const {id: txnId, type, entries} = storedTransaction;
    await publishChanges(
      trx,
      uniq(entries.filter(entry => entry.lotOrSerial).map(getLotId)).map(
        id => ({
          warehouseId: revision.after.toWarehouseId,
          collection: 'lots',
          id,
        }),
      ),
    );
    if (type === 'transferIn') {
      await resolveExceptions(
        trx,
        revision.user,
        {txnId, kind: 'earlyReceipt'},
        'dispatch',
      );
    }
  }
}

export default {repository: transferOrderRepository, writeRecords};
