import {userRecord} from '@aisleworks/domain/features/company/company.js';
import Repository from '../../../records/Repository.js';

export const userRepository = new Repository(userRecord, {
  searchColumns: ['email', 'name'],
  sortColumn: 'email',
});
