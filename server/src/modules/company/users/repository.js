import {ROLES} from '@aisleworks/domain/common/roles.js';
import {userRecord} from '@aisleworks/domain/features/company/company.js';
import Repository from '../../../records/Repository.js';
import {createEnumSort} from '../../../records/sorting.js';

export const userRepository = new Repository(userRecord, {
  searchColumns: ['email', 'name'],
  sortColumn: 'email',
  sorts: {
    email: {isNullable: true},
    name: {isNullable: true},
    role: createEnumSort('role', ROLES),
    warehouseName: {},
    active: {},
    createdAt: {},
  },
});
