import {createError} from '@aisleworks/domain/common/errors.js';
import {userInputSchema} from '@aisleworks/domain/features/company/company.js';
import {registerRecordRoutes} from '../../../records/recordRoutes.js';
import {userRepository} from './repository.js';
import {createUser, deleteUser, updateUser} from './service.js';

export default function registerUserRoutes(app) {
  registerRecordRoutes(app, {
    path: '/users',
    repository: userRepository,
    readPermission: 'manage',
    writePermission: 'manage',
    inputSchema: userInputSchema,
    applyFilters: query => query.where({kind: 'person'}),
    assertAccess(user, account) {
      if (account.kind !== 'person') {
        throw createError('NOT_FOUND', {label: userRepository.label});
      }
    },
    createRecord: createUser,
    updateRecord: updateUser,
    deleteRecord: deleteUser,
  });
}
