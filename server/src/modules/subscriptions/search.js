import {createSearchSource} from '../../records/searchSource.js';
import {subscriptionRepository} from './repository.js';

export default createSearchSource({
  repository: subscriptionRepository,
  permission: 'viewSales',
  columns: ['number'],
  fields: ['status', 'customerName'],
});
