import {hasPermission} from '@aisleworks/domain/common/roles.js';
import {createSearchSource} from '../../../records/searchSource.js';
import {opportunityRepository} from './repository.js';

export default createSearchSource({
  repository: opportunityRepository,
  permission: 'sell',
  columns: ['name', 'externalId'],
  fields: ['stage', 'customerName'],
  applyFilter: (query, user) =>
    query.where(hasPermission(user, 'audit') ? {} : {ownerId: user.id}),
});
