import {countScheduleRecord} from '@aisleworks/domain/features/counts/dueBins.js';
import {createReplicaSource} from '../../records/replicaSource.js';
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
        db('bins')
          .leftJoin('bin_schedules', 'binId', 'id')
          .select('id', 'countClass', 'startDate', 'phase')
          .where({warehouseId})
          .whereRaw(
            '(countClass IS NOT NULL OR EXISTS (SELECT 1 FROM bin_counts WHERE bin_counts.binId = bins.id))',
          )
          .modify(modifyQuery),
      ),
  }),
];
