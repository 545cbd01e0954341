import {createSearchSource} from '../../records/searchSource.js';
import {purchaseOrderRepository} from './repository.js';

export default createSearchSource({
  repository: purchaseOrderRepository,
  permission: 'receive',
  columns: ['number'],
  fields: ['status', 'supplierName'],
});
