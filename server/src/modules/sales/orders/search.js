import {createSearchSource} from '../../../records/searchSource.js';
import {salesOrderRepository} from './repository.js';

export default createSearchSource({
  repository: salesOrderRepository,
  permission: 'viewSalesOrders',
  columns: ['number', 'customerReference', 'trackingNo'],
  fields: ['status', 'customerName'],
});
