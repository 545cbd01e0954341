import {createError} from '@aisleworks/domain/common/errors.js';
import {
  canSpanWarehouses,
  resolveWarehouseId,
  ROLES,
} from '@aisleworks/domain/common/roles.js';
import {userInputSchema} from '@aisleworks/domain/features/company/company.js';
import {
  BOOLEAN_FILTER,
  createEnumFilter,
  defineFilters,
} from '../../../records/filters.js';
import {registerRecordRoutes} from '../../../records/recordRoutes.js';
import {userRepository} from './repository.js';
import {createUser, deleteUser, updateUser} from './service.js';

const {filterShape, applyFilters} = defineFilters({
  role: {
    ...createEnumFilter(ROLES),
    applyFilter: (query, roles) =>
      query.where(condition => {
        condition.whereIn('role', roles);
        roles.forEach(role =>
          condition.orWhere('additionalRoles', 'like', `%"${role}"%`),
        );
      }),
  },
  active: BOOLEAN_FILTER,
});

export default function registerUserRoutes(app) {
  registerRecordRoutes(app, {
    path: '/users',
    repository: userRepository,
    readPermission: 'viewSupervision',
    writePermission: 'manage',
    inputSchema: userInputSchema,
    filterShape,
    applyFilters: (query, filters, user) =>
      applyFilters(
        query.where({
          kind: 'person',
          ...(!canSpanWarehouses(user) && {warehouseId: user.warehouseId}),
        }),
        filters,
      ),
    assertAccess(user, account) {
      if (account.kind !== 'person') {
        throw createError('NOT_FOUND', {label: userRepository.label});
      }
      resolveWarehouseId(user, account.warehouseId);
    },
    createRecord: createUser,
    updateRecord: updateUser,
    deleteRecord: deleteUser,
  });
}
