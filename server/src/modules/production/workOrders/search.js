import {createSearchSource} from '../../../records/searchSource.js';
import {workOrderRepository} from './repository.js';

export default createSearchSource({
  repository: workOrderRepository,
  permission: 'produce',
  columns: ['number'],
  fields: ['status', 'itemName'],
});
