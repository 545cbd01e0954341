import {getObservationId} from '@aisleworks/domain/ledger/observations.js';
import {observationRecord} from '@aisleworks/domain/ledger/records.js';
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
