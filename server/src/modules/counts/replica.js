import {countScheduleRecord} from '@aisleworks/domain/features/counts/dueBins.js';
import {
  createReplicaSource,
  forceIndexes,
} from '../../records/replicaSource.js';
import {fetchWithLastCount} from '../ledger/queries/binCounts.js';
import {countProgrammeRepository} from './repository.js';

export default [
  createReplicaSource({
    repository: countProgrammeRepository,
    applyFilter: query => query.where({status: 'open'}),
  }),
  ({warehouseId}) => ({
    definition: countScheduleRecord,
    keyColumns: ['id'],
    getKey: id => [id],
    findRecords: (db, modifyQuery) =>
      fetchWithLastCount(
        db,
        forceIndexes(db.queryBuilder(), 'bins')
          .joinRaw(
            'LEFT JOIN bin_schedules FORCE INDEX (PRIMARY) ON binId = id',
          )
          .select('id', 'countClass', 'startDate', 'phase')
          .where({warehouseId})
          .whereRaw(
            '(countClass IS NOT NULL OR (SELECT 1 FROM bin_counts FORCE INDEX (PRIMARY) WHERE bin_counts.binId = bins.id LIMIT 1))',
          )
          .modify(modifyQuery),
      ),
  }),
];
