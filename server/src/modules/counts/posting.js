import {groupBy} from 'es-toolkit';
import {deleteBinCounts, insertBinCounts} from '../ledger/queries/binCounts.js';
import {binRepository} from '../warehouses/bins/repository.js';

async function loadRecords(trx, {transactions}) {
  return {
    bins: await binRepository.findByIds(
      trx,
      transactions.flatMap(({completedBinId}) => completedBinId ?? []),
    ),
  };
}

async function writeRecords(trx, {postings}) {
  const {count: counts = [], reversal: reversals = []} = groupBy(
    postings.map(posting => posting.storedTransaction),
    ({type}) => type,
  );
  // A count with a `refId` corrects another one.
  await insertBinCounts(
    trx,
    counts.filter(({refId}) => !refId),
  );
  await deleteBinCounts(
    trx,
    reversals.map(({refId}) => refId),
  );
}

export default {loadRecords, writeRecords};
