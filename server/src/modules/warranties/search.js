import {createSearchSource} from '../../records/searchSource.js';
import {warrantyClaimRepository} from './repository.js';

export default createSearchSource({
  repository: warrantyClaimRepository,
  permission: 'handleClaims',
  columns: ['number', 'serial'],
  fields: ['status'],
});
