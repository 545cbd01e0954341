import {getLotId} from '@aisleworks/domain/common/codes.js';
import {groupBy, partition, uniq, uniqBy} from 'es-toolkit';
import {deleteRowsByKey, insertRows} from '../../../database/bulk.js';
import {publishChanges} from '../../../records/changeFeed.js';
import {buildRow} from '../../../records/rows.js';
import {saveRecords} from '../../../records/saveRecords.js';
import {OBSERVATION_TABLE} from '../queries/observations.js';
import {
  listRegroupedSerials,
  writeWithSerialTotals,
} from '../queries/serialTotals.js';
import {updateStockTotals} from '../queries/stockTotals.js';
import {POSTING_PARTICIPANTS} from './participants.js';
import {reportStockChanges} from './reportStockChanges.js';
import {writeBalances} from './writeBalances.js';
import {insertTransactions} from './writeTransactions.js';

function listFeedChanges({storedTransaction, revisions}) {
  const {id, type, status, warehouseId, refType, refId, entries} =
    storedTransaction;
  if (status !== 'posted') {
    return [];
  }
  return [
    {
      warehouseId,
      id,
      event: {type: 'stockTxns.posted', data: {id, type, refType, refId}},
    },
    ...revisions
      .filter(({collection}) => collection === 'balances')
      .map(revision => ({
        warehouseId,
        collection: 'balances',
        id: revision.id,
      })),
    // A lot's fields are shared by all warehouses.
    ...revisions
      .filter(({collection, before}) => collection === 'lots' && before)
      .map(revision => ({collection: 'lots', id: revision.id})),
    // A replica holds a lot while its warehouse has stock of it, so every movement republishes it.
    ...entries
      .filter(entry => entry.lotOrSerial)
      .map(entry => ({warehouseId, collection: 'lots', id: getLotId(entry)})),
  ];
}

/** Stores evaluated `postings`: `[{storedTransaction, revisions}]`. `state` is the overlay of their net changes. */
export async function writePostings(trx, state, postings) {
  const {
    balances = [],
    lots = [],
    valuations = [],
    observations = [],
    entryCorrections = [],
  } = groupBy(state.getChanges(), change => change.collection);
  const revisionsByCollection = groupBy(
    postings.flatMap(posting => posting.revisions),
    ({collection}) => collection,
  );

  await insertTransactions(
    trx,
    postings.map(posting => posting.storedTransaction),
  );
  for (const {id, after} of revisionsByCollection.stockTxns ?? []) {
    await trx('stock_txns')
      .where({id})
      .update({reversedById: after.reversedById});
  }
  const entries = postings.flatMap(
    posting => posting.storedTransaction.entries,
  );
  await updateStockTotals(trx, entries);
  const lotRows = lots.map(({record: {itemId, lotOrSerial, expiryDate}}) => ({
    itemId,
    lotOrSerial,
    expiryDate,
  }));
  await reportStockChanges(trx, state, {entries, lots: lotRows});
  await writeWithSerialTotals(
    trx,
    listRegroupedSerials(state, entries, lotRows),
    async () => {
      await writeBalances(trx, state, balances);
      await insertRows(trx, 'lots', lotRows, ['expiryDate']);
    },
  );
  await insertRows(
    trx,
    'item_valuations',
    valuations.map(change => change.record),
    ['qty', 'stockValue', 'averageCost'],
  );
  await insertRows(
    trx,
    'entry_corrections',
    entryCorrections.map(change => change.record),
    ['lotOrSerial', 'qty', 'unitCost', 'totalCost'],
  );
  const [addedObservations, removedObservations] = partition(
    observations,
    change => change.record,
  );
  await insertRows(
    trx,
    OBSERVATION_TABLE.table,
    addedObservations.map(({record}) => buildRow(record, OBSERVATION_TABLE)),
  );
  await deleteRowsByKey(
    trx,
    OBSERVATION_TABLE.table,
    ['txnId'],
    uniq(removedObservations.map(({id}) => id.split('|')[0])).map(txnId => [
      txnId,
    ]),
  );
  for (const {repository, writeRecords} of POSTING_PARTICIPANTS) {
    const revisions = revisionsByCollection[repository?.collection];
    if (revisions) {
      await saveRecords(trx, repository, revisions);
    }
    await writeRecords?.(trx, {state, postings});
  }
  await publishChanges(
    trx,
    uniqBy(
      postings.flatMap(listFeedChanges),
      change => change.warehouseId + change.id,
    ),
  );
}
