import {getObservationId} from '@aisleworks/domain/ledger/observations.js';
import {observationRecord} from '@aisleworks/domain/ledger/records.js';
import {queryInChunks} from '../../../database/bulk.js';
import {
  describeColumns,
  readRow,
  selectColumns,
} from '../../../records/rows.js';

export const OBSERVATION_TABLE = {
  table: 'stock_counts',
  ...describeColumns(observationRecord),
};

export async function findObservations(db, modifyQuery) {
  const rows = await selectColumns(db, OBSERVATION_TABLE).modify(modifyQuery);
  return rows.map(row => ({
    id: getObservationId(row.txnId, row),
    ...readRow(row, OBSERVATION_TABLE.columnTypes),
  }));
}

/** Returns `[{itemId, lotOrSerial, binId, occurredAt}]` for the pallets with `itemIds` that have left a bin after `time`. */
export function findPalletDepartures(db, itemIds, time) {
  return queryInChunks(new Set(itemIds), ids =>
    db('ledger_entries')
      .select('itemId', 'lotOrSerial', 'occurredAt', {binId: 'fromBinId'})
      .whereIn('itemId', ids)
      .where('occurredAt', '>', new Date(time))
      .whereRaw(
        "fromPalletCode <> '' AND fromPalletCode = toPalletCode AND fromBinId <> toBinId",
      ),
  );
}
