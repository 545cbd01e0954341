import {createSearchSource} from '../../records/searchSource.js';
import {transferOrderRepository} from './repository.js';

export default createSearchSource({
  repository: transferOrderRepository,
  permission: 'transfer',
  columns: ['number'],
  fields: ['status', 'toWarehouseName'],
});
