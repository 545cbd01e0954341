import {createSearchSource} from '../../records/searchSource.js';
import {warrantyClaimRepository} from './repository.js';

export default createSearchSource({
  repository: warrantyClaimRepository,
  permission: 'viewClaims',
  columns: ['number', 'serial'],
  fields: ['status'],
});
