import {createSearchSource} from '../../../records/searchSource.js';
import {quoteRepository} from './repository.js';

export default createSearchSource({
  repository: quoteRepository,
  permission: 'sell',
  columns: ['number', 'customerReference'],
  fields: ['status', 'customerName'],
});
