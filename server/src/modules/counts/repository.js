import {countProgrammeRecord} from '@aisleworks/domain/features/counts/countProgrammes.js';
import Repository from '../../records/Repository.js';

export const countProgrammeRepository = new Repository(countProgrammeRecord, {
  searchColumns: ['name', 'zone'],
});
